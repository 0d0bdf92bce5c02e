import type { Unit } from '../contract';
import { SPEED_DECIMAL_COUNT } from '../insights/rep-speeds';
import { MASS_DECIMALS, roundForDisplay, roundMassForDisplay, toPercentage } from '../units';
import type { Translate } from './messages';

/** Stands for a value that was not measured. */
export const NO_VALUE = '–';

/** Users of pounds read inches. */
const LENGTH_UNITS: Record<Unit, { symbol: string; perMeter: number }> = {
    kg: { symbol: 'cm', perMeter: 100 },
    lb: { symbol: 'in', perMeter: 1 / 0.0254 },
};

export interface NumberFormatters {
    formatNumber: (value: number | null, decimalCount?: number) => string;
    /** A share from 0 to 1 as a whole percentage. */
    formatPercent: (share: number | null) => string;
    /** A mass in the user's unit, without the unit: "60", "61.25" or "225.0". */
    formatMassValue: (kg: number) => string;
    formatMass: (kg: number) => string;
    formatSeconds: (milliseconds: number | null, decimalCount?: number) => string;
    formatLength: (meters: number) => string;
    formatSpeed: (metersPerSecond: number) => string;
    /** A difference with its sign, such as "+5 kg" or "−3". */
    formatChange: (difference: number, formatMagnitude: (magnitude: number) => string) => string;
}

export const createNumberFormatters = (
    t: Translate,
    locale: string,
    unit: Unit,
): NumberFormatters => {
    // On Hermes each Intl call crosses into native code, so formats and percentages are cached.
    const decimalFormats: Intl.NumberFormat[] = [];
    const percentTexts: Record<number, string> = {};
    const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
    const massFormat = new Intl.NumberFormat(locale, {
        minimumFractionDigits: unit === 'lb' ? MASS_DECIMALS.lb : 0,
        maximumFractionDigits: MASS_DECIMALS[unit],
    });

    const formatNumber = (value: number | null, decimalCount = 0): string => {
        if (value === null) return NO_VALUE;
        decimalFormats[decimalCount] ??= new Intl.NumberFormat(locale, {
            minimumFractionDigits: decimalCount,
            maximumFractionDigits: decimalCount,
        });
        // Rounding here avoids "-0" and the half-to-even rounding of Android's formatter.
        return decimalFormats[decimalCount].format(roundForDisplay(value, decimalCount));
    };
    const formatMassValue = (kg: number): string =>
        massFormat.format(roundMassForDisplay(kg, unit));

    return {
        formatNumber,
        formatPercent: (share) => {
            if (share === null) return NO_VALUE;
            const percentage = toPercentage(share);
            return (percentTexts[percentage] ??= percentFormat.format(percentage / 100));
        },
        formatMassValue,
        formatMass: (kg) => `${formatMassValue(kg)}\u00a0${unit}`,
        formatSeconds: (milliseconds, decimalCount = 1) =>
            milliseconds === null
                ? NO_VALUE
                : t('format.seconds', { value: formatNumber(milliseconds / 1000, decimalCount) }),
        formatLength: (meters) =>
            `${formatNumber(meters * LENGTH_UNITS[unit].perMeter)}\u00a0${LENGTH_UNITS[unit].symbol}`,
        formatSpeed: (metersPerSecond) =>
            `${formatNumber(metersPerSecond, SPEED_DECIMAL_COUNT)}\u00a0m/s`,
        formatChange: (difference, formatMagnitude) => {
            const sign = difference > 0 ? '+' : difference < 0 ? '−' : '';
            return `${sign}${formatMagnitude(Math.abs(difference))}`;
        },
    };
};
