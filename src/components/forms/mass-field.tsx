import { BODY_WEIGHT_RANGE_KG, LOAD_RANGE_KG, MASS_DECIMALS } from '@solemap/core';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumericFormat } from 'react-number-format';

import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { getMassInputDisplay, type MassInput } from './mass-input';
import { MassTextInput } from './mass-text-input';
import type { FieldProps } from './text-field';

const RANGES_KG = { load: LOAD_RANGE_KG, bodyWeight: BODY_WEIGHT_RANGE_KG };

interface MassFieldProps<Values extends FieldValues, Output> extends Omit<
    FieldProps<Values, Output>,
    'label'
> {
    kind: keyof typeof RANGES_KG;
}

/** A field whose form value is a `MassInput`. Validate it with `useMassSchemas`. */
export const MassField = <Values extends FieldValues, Output>({
    control,
    name,
    kind,
    ...props
}: MassFieldProps<Values, Output>): ReactNode => {
    const { t } = useTranslation();
    const { unit, formatNumber } = useFormat();
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const display = getMassInputDisplay(value, unit, RANGES_KG[kind]);

    // Typed text bypasses the formatter, which would show one number while the form holds another.
    return (
        <NumericFormat
            displayType="text"
            value={typeof display === 'number' ? display : ''}
            decimalSeparator={formatNumber(0, 1).charAt(1)}
            decimalScale={MASS_DECIMALS[unit]}
            fixedDecimalScale={unit === 'lb'}
            renderText={(formattedValue) => (
                <MassTextInput
                    ref={ref}
                    label={t(`mass.${kind}`)}
                    value={typeof display === 'number' ? formattedValue : display}
                    errorMessage={fieldState.error?.message}
                    accessory={<Text tone="muted">{unit}</Text>}
                    onChangeText={(text) => onChange({ text, unit } satisfies MassInput)}
                    onBlur={onBlur}
                    {...props}
                />
            )}
        />
    );
};
