import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';

const styles = StyleSheet.create((theme) => ({
    title: { marginTop: theme.space(2), paddingHorizontal: theme.space(1) },
    card: { gap: 0, paddingVertical: theme.space(3) },
}));

export const Section: FC<PropsWithChildren<{ title?: string }>> = ({ title, children }) => (
    <>
        {title ? <Heading style={styles.title}>{title}</Heading> : null}
        <Card style={styles.card}>{children}</Card>
    </>
);
