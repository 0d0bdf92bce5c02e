import type { PlatformSensor } from '../platform/platform';

/** A signed 24-bit converter, such as the HX711, clips at these values. */
export const isConverterLimit = (value: number): boolean =>
    value === 2 ** 23 - 1 || value === -(2 ** 23);

/** What a board reads when the converter's data line stays low or high. */
export const isBusErrorValue = (value: number): boolean => value === 0 || value === -1;

export const isErrorValue = (value: number): boolean =>
    isConverterLimit(value) || isBusErrorValue(value);

export const convertToNewtons = (value: number, sensor: PlatformSensor): number =>
    (value - sensor.zeroValue) * sensor.newtonsPerUnit;
