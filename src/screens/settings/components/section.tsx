import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    title: { marginTop: theme.space(2), paddingHorizontal: theme.space(1) },
    card: { gap: 0, paddingVertical: theme.space(3) },
    footnote: { paddingHorizontal: theme.space(5) },
}));

interface SectionProps extends PropsWithChildren {
    title?: string;
    footnote?: string;
}

export const Section: FC<SectionProps> = ({ title, footnote, children }) => (
    <>
        {title ? <Heading style={styles.title}>{title}</Heading> : null}
        <Card style={styles.card}>{children}</Card>
        {footnote ? (
            <Text variant="caption" tone="muted" style={styles.footnote}>
                {footnote}
            </Text>
        ) : null}
    </>
);
