import { FEET, ZONE_NAMES } from '@solemap/core';
import * as z from 'zod';

export const SAMPLE_RATE_RANGE_HZ = { min: 40, max: 2000 } as const;
export const DEFAULT_BAUD_RATE = 115_200;

const TIME_UNITS = ['s', 'ms', 'us'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];
export const MS_PER_TIME_UNIT: Record<TimeUnit, number> = { s: 1000, ms: 1, us: 0.001 };

const columnSchema = z.int().min(0);

const describeRateIssue = ({ input }: { input?: unknown }): string =>
    `Is ${input} samples a second, but the kiosk needs ${SAMPLE_RATE_RANGE_HZ.min} to ${SAMPLE_RATE_RANGE_HZ.max}`;

// A z.union would report "Invalid input" for the whole object, without the field.
const timeSchema = z
    .object({
        column: columnSchema.optional(),
        unit: z.enum(TIME_UNITS).optional(),
        sampleRateHz: z
            .number()
            .min(SAMPLE_RATE_RANGE_HZ.min, { error: describeRateIssue })
            .max(SAMPLE_RATE_RANGE_HZ.max, { error: describeRateIssue })
            .optional(),
    })
    .transform(({ column, unit, sampleRateHz }, context): PlatformTime => {
        if (column === undefined && sampleRateHz !== undefined) return { sampleRateHz };
        if (column === undefined || sampleRateHz !== undefined) {
            context.addIssue('Must have either column and unit, or sampleRateHz');
        } else if (unit === undefined) {
            context.addIssue({ code: 'custom', path: ['unit'], message: 'Must be s, ms or us' });
        } else {
            return { column, unit };
        }
        return z.NEVER;
    });
export type PlatformTime = { column: number; unit: TimeUnit } | { sampleRateHz: number };

const sensorSchema = z.object({
    column: columnSchema,
    foot: z.enum(FEET),
    zone: z.enum(ZONE_NAMES).optional(),
    xMm: z.number(),
    yMm: z.number(),
    newtonsPerUnit: z.number().refine((gain) => gain !== 0, 'Must not be 0'),
    zeroValue: z.number(),
});
export type PlatformSensor = z.infer<typeof sensorSchema>;

const fieldsSchema = z.object({
    formatVersion: z.literal(1),
    baudRate: z.int().positive().optional(),
    time: timeSchema,
    heelLineYMm: z.number().optional(),
    sensors: z.array(sensorSchema),
});
export type Platform = z.infer<typeof fieldsSchema>;

interface LayoutError {
    path: (string | number)[];
    message: string;
}

export const hasZoneSensors = ({ sensors }: Platform): boolean =>
    sensors.some(({ zone }) => zone !== undefined);

export const getMeanPosition = (sensors: PlatformSensor[], axis: 'xMm' | 'yMm'): number =>
    sensors.reduce((sum, sensor) => sum + sensor[axis], 0) / sensors.length;

const findColumnError = ({ time, sensors }: Platform): LayoutError | null => {
    const owners = new Map('column' in time ? [[time.column, 'time']] : []);
    for (const [index, { column }] of sensors.entries()) {
        if (owners.has(column)) {
            const message = `Column ${column} is already used by ${owners.get(column)}`;
            return { path: ['sensors', index, 'column'], message };
        }
        owners.set(column, `sensors[${index}]`);
    }
    return null;
};

const findFootError = ({ sensors }: Platform): LayoutError | null => {
    const missingFoot = FEET.find((foot) => !sensors.some((sensor) => sensor.foot === foot));
    if (missingFoot) {
        return { path: ['sensors'], message: `Has no sensor whose foot is "${missingFoot}"` };
    }
    const [left, right] = FEET.map((foot) => sensors.filter((sensor) => sensor.foot === foot));
    return getMeanPosition(left, 'xMm') < getMeanPosition(right, 'xMm')
        ? null
        : { path: ['sensors'], message: 'xMm must be greater for the right foot than the left' };
};

const findZoneError = ({ sensors }: Platform): LayoutError | null => {
    const index = sensors.findIndex(({ zone }) => zone === undefined);
    if (index >= 0) {
        return { path: ['sensors', index, 'zone'], message: 'Must be set on all sensors or none' };
    }
    for (const foot of FEET) {
        const selectSensors = (zone: string): PlatformSensor[] =>
            sensors.filter((sensor) => sensor.foot === foot && sensor.zone === zone);
        const missingZone = ZONE_NAMES.find((zone) => selectSensors(zone).length === 0);
        if (missingZone) {
            const message = `The ${foot} foot has no sensor whose zone is "${missingZone}"`;
            return { path: ['sensors'], message };
        }
        const toeYMm = getMeanPosition(selectSensors('toe'), 'yMm');
        if (toeYMm <= getMeanPosition(selectSensors('heel'), 'yMm')) {
            const message = `yMm must be greater for the ${foot} toe than the ${foot} heel`;
            return { path: ['sensors'], message };
        }
    }
    return null;
};

const findPlateError = ({ sensors, heelLineYMm }: Platform): LayoutError | null => {
    if (heelLineYMm === undefined) {
        return { path: ['heelLineYMm'], message: 'Is required unless every sensor has a zone' };
    }
    for (const foot of FEET) {
        const positions = sensors.filter((sensor) => sensor.foot === foot).map(({ yMm }) => yMm);
        const maxYMm = Math.max(...positions);
        if (Math.min(...positions) === maxYMm) {
            return { path: ['sensors'], message: `yMm must differ within the ${foot} plate` };
        }
        if (heelLineYMm >= maxYMm) {
            const message = `Must be less than the yMm of the front sensors, ${maxYMm}`;
            return { path: ['heelLineYMm'], message };
        }
    }
    return null;
};

export const platformSchema = fieldsSchema.superRefine((platform, context) => {
    const error =
        findColumnError(platform) ??
        findFootError(platform) ??
        (hasZoneSensors(platform) ? findZoneError(platform) : findPlateError(platform));
    if (error) context.addIssue({ code: 'custom', ...error });
});
