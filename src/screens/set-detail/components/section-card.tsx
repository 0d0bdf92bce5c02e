import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';

import { usePlayback } from '../playback/playback-context';

const styles = StyleSheet.create((theme) => ({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.space(3),
    },
    title: { maxWidth: '100%' },
    finding: { width: '100%', marginTop: theme.space(1) },
}));

interface SectionCardProps extends PropsWithChildren {
    title: string;
    /** The sentence that the content supports. */
    finding?: string | null;
    /** The content follows the rep selector, so the header names the selected rep. */
    followsSelection?: boolean;
    testID: string;
}

export const SectionCard: FC<SectionCardProps> = ({
    title,
    finding,
    followsSelection = false,
    testID,
    children,
}) => {
    const { t } = useTranslation('setDetail');
    const rep = usePlayback((state) => (followsSelection ? state.selectedRep : null));
    return (
        <Card testID={testID}>
            <View style={styles.header}>
                <Heading style={styles.title}>{title}</Heading>
                {rep ? (
                    <Text variant="label" tone="accent">
                        {t('rep', { index: rep.repIndex })}
                    </Text>
                ) : null}
                {finding ? (
                    <Text testID={`${testID}-finding`} style={styles.finding}>
                        {finding}
                    </Text>
                ) : null}
            </View>
            {children}
        </Card>
    );
};
