import { FEET, type Foot, ZONE_NAMES } from '@solemap/core';

import { FOOT_LENGTH_MM } from '../frames/zone-model';
import type { Platform, PlatformSensor } from '../platform/platform';
import { type LengthRange, parseLengthMm, parsePlatformKind } from './answers';
import type { Prompter } from './prompter';

export const SENSOR_COUNT = 8;

const PLATE_RANGE_MM: LengthRange = { min: 100, max: 2000 };

export interface Layout extends Pick<Platform, 'heelLineYMm'> {
    /** In the order of calibration. */
    placements: {
        label: string;
        sensor: Pick<PlatformSensor, 'foot' | 'zone' | 'xMm' | 'yMm'>;
    }[];
}

const getSign = (foot: Foot): number => (foot === 'left' ? -1 : 1);

const askDistance = (
    prompter: Prompter,
    description: string,
    defaultMm: number,
    rangeMm: LengthRange,
): Promise<number> =>
    prompter.askQuestion({
        message: `Distance ${description}?`,
        defaultText: `${defaultMm} mm`,
        parse: (text) => parseLengthMm(text, rangeMm),
    });

const askPlateLayout = async (prompter: Prompter): Promise<Layout> => {
    const widthMm = await askDistance(
        prompter,
        "between one plate's inner and outer sensors",
        700,
        PLATE_RANGE_MM,
    );
    const depthMm = await askDistance(
        prompter,
        'between the front and back sensors',
        600,
        PLATE_RANGE_MM,
    );
    const gapMm = await askDistance(prompter, "between the two plates' inner sensors", 20, {
        min: 0,
        max: 1000,
    });
    const heelMm = await askDistance(
        prompter,
        'from the back sensors to the heel line',
        Math.max(0, Math.round((depthMm - FOOT_LENGTH_MM) / 20) * 10),
        { min: 0, max: Math.floor(depthMm * 0.75) },
    );
    const placements = FEET.flatMap((foot) =>
        (['front', 'back'] as const).flatMap((end) =>
            (['outer', 'inner'] as const).map((edge) => ({
                label: `the ${foot} plate's ${end} ${edge} corner`,
                sensor: {
                    foot,
                    xMm: getSign(foot) * (gapMm / 2 + (edge === 'outer' ? widthMm : 0)),
                    yMm: (end === 'front' ? depthMm : -depthMm) / 2,
                },
            })),
        ),
    );
    return { placements, heelLineYMm: heelMm - depthMm / 2 };
};

const askZoneLayout = async (prompter: Prompter): Promise<Layout> => {
    const lengthMm = await askDistance(prompter, 'between the toe and heel sensors', 190, {
        min: 80,
        max: 600,
    });
    const widthMm = await askDistance(prompter, "between one foot's inner and outer sensors", 75, {
        min: 30,
        max: 400,
    });
    const stanceMm = await askDistance(prompter, 'between the two heel sensors', 400, {
        min: Math.max(widthMm, 100),
        max: 1500,
    });
    const offsetsMm = {
        toe: { outward: 0, forward: lengthMm / 2 },
        heel: { outward: 0, forward: -lengthMm / 2 },
        inner: { outward: -widthMm / 2, forward: 0 },
        outer: { outward: widthMm / 2, forward: 0 },
    };
    const placements = FEET.flatMap((foot) =>
        ZONE_NAMES.map((zone) => ({
            label: `the ${foot} foot's ${zone} sensor`,
            sensor: {
                foot,
                zone,
                xMm: getSign(foot) * (stanceMm / 2 + offsetsMm[zone].outward),
                yMm: offsetsMm[zone].forward,
            },
        })),
    );
    return { placements };
};

export const askLayout = async (prompter: Prompter): Promise<Layout> => {
    const kind = await prompter.askQuestion({
        message: 'Is the platform (1) two plates, or (2) a sensor under each zone of the feet?',
        parse: parsePlatformKind,
    });
    return kind === 'plates' ? askPlateLayout(prompter) : askZoneLayout(prompter);
};
