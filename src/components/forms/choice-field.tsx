import type { ComponentProps, ReactNode } from 'react';

import { SegmentedControl } from '@/components/buttons/segmented-control';

import { FieldFrame } from './field-frame';

type ChoiceFieldProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
    hint?: string;
};

export const ChoiceField = <Value extends string>({
    hint,
    ...props
}: ChoiceFieldProps<Value>): ReactNode => (
    <FieldFrame label={props.label} hint={hint}>
        <SegmentedControl {...props} />
    </FieldFrame>
);
