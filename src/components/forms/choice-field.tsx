import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.space(1.5), marginTop: theme.space(1) },
    caption: { paddingHorizontal: theme.space(1) },
}));

type ChoiceFieldProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
    hint?: string;
};

export const ChoiceField = <Value extends string>({
    hint,
    ...props
}: ChoiceFieldProps<Value>): ReactNode => (
    <View style={styles.field}>
        <Text aria-hidden variant="label" style={styles.caption}>
            {props.label}
        </Text>
        <SegmentedControl {...props} />
        {hint ? (
            <Text variant="caption" tone="muted" style={styles.caption}>
                {hint}
            </Text>
        ) : null}
    </View>
);
