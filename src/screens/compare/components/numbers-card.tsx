import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';
import { useSet } from '@/queries/sets';

import { listNumberRows } from '../number-rows';
import type { SetPair } from '../set-pair';

const styles = StyleSheet.create((theme) => ({
    row: {
        paddingVertical: theme.space(2),
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: theme.colors.line,
    },
    values: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: theme.space(3),
    },
    change: { marginLeft: 'auto' },
}));

export const NumbersCard: FC<{ sets: SetPair }> = ({ sets }) => {
    const { t } = useTranslation(['compare', 'common']);
    const earlier = useSet(sets.earlier.id).data?.analysis;
    const later = useSet(sets.later.id).data?.analysis;
    const rows = listNumberRows(t, useFormat(), sets, earlier && later && { earlier, later });

    return (
        <Card>
            <Heading>{t('numbers.title')}</Heading>
            <View>
                {rows.map((row) => {
                    const change = row.change ?? t('numbers.same');
                    return (
                        <View
                            key={row.label}
                            accessible
                            role="group"
                            aria-label={t('numbers.row', { ...row, change })}
                            style={styles.row}
                        >
                            <Text variant="caption" tone="muted">
                                {row.label}
                            </Text>
                            <View style={styles.values}>
                                <Text>{`${row.earlier} → ${row.later}`}</Text>
                                <Text
                                    variant={row.change ? 'strong' : 'body'}
                                    tone={row.change ? 'default' : 'muted'}
                                    style={styles.change}
                                >
                                    {change}
                                </Text>
                            </View>
                        </View>
                    );
                })}
            </View>
            {earlier && later ? (
                <Text variant="caption" tone="muted">
                    {t('numbers.hint')}
                </Text>
            ) : null}
        </Card>
    );
};
