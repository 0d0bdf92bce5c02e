import {
    BODY_WEIGHT_RANGE_KG,
    LOAD_RANGE_KG,
    type MassRange,
    roundMassForDisplay,
} from '@solemap/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useFormat } from '@/hooks/use-format';

import { type MassInput, resolveMassInput } from './mass-input';

interface MassSchemas {
    loadSchema: z.ZodType<number, MassInput>;
    /** An empty field gives `null`. */
    bodyWeightSchema: z.ZodType<number | null, MassInput>;
}

/**
 * Schemas that turn the value of a `MassField` into kilograms, or into a translated message. A mass
 * that is displayed like `storedKg` gives `storedKg`: retyping 132.3 lb leaves 60 kg as it is.
 */
export const useMassSchemas = (storedKg: number | null = null): MassSchemas => {
    const { t } = useTranslation();
    const { unit, formatMass, formatMassValue, formatNumber } = useFormat();

    const snapToStored = (kg: number): number =>
        storedKg !== null && roundMassForDisplay(kg, unit) === roundMassForDisplay(storedKg, unit)
            ? storedKg
            : kg;

    const readKg = (input: MassInput, rangeKg: MassRange, context: z.RefinementCtx): number => {
        const mass = resolveMassInput(input, unit, rangeKg);
        if ('kg' in mass) return snapToStored(mass.kg);
        context.addIssue(
            t(`mass.error.${mass.error}`, {
                unit,
                example: formatNumber(62.5, 1),
                min: formatMassValue(rangeKg.min),
                max: formatMass(rangeKg.max),
            }),
        );
        return z.NEVER;
    };

    const isEmpty = (input: MassInput): boolean =>
        'kg' in input ? input.kg === null : input.text.trim() === '';

    return {
        loadSchema: z.transform((input: MassInput, context) =>
            readKg(input, LOAD_RANGE_KG, context),
        ),
        bodyWeightSchema: z.transform((input: MassInput, context) =>
            isEmpty(input) ? null : readKg(input, BODY_WEIGHT_RANGE_KG, context),
        ),
    };
};
