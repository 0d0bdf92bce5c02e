import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { InlineError } from '@/components/feedback/inline-error';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.space(1.5) },
    caption: { paddingHorizontal: theme.space(1) },
}));

export interface FieldTexts {
    label: string;
    /** Shown under the field until there is an error. */
    hint?: string;
    errorMessage?: string;
}

/** The texts around a control. The control itself carries the accessible name. */
export const FieldFrame: FC<PropsWithChildren<FieldTexts>> = ({
    label,
    hint,
    errorMessage,
    children,
}) => (
    <View style={styles.field}>
        <Text aria-hidden variant="label" style={styles.caption}>
            {label}
        </Text>
        {children}
        <InlineError message={errorMessage} />
        {hint && !errorMessage ? (
            <Text variant="caption" tone="muted" style={styles.caption}>
                {hint}
            </Text>
        ) : null}
    </View>
);
