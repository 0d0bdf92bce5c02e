import { FEET, getZonePointChanges, isMetricReported, ZONE_NAMES } from '@solemap/core';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/primitives/card';
import { Heading } from '@/components/primitives/heading';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import type { SetPair } from '../set-pair';
import { ChangeSole } from './change-sole';

const styles = StyleSheet.create((theme) => ({
    feet: { flexDirection: 'row', justifyContent: 'center', gap: theme.space(2) },
    foot: { width: theme.space(30), alignItems: 'center', gap: theme.space(1) },
}));

export const ZoneChangeCard: FC<{ sets: SetPair }> = ({ sets }) => {
    const { t } = useTranslation(['compare', 'common']);
    const { formatChange, formatNumber } = useFormat();
    const zones = ZONE_NAMES.filter(
        (zone) => isMetricReported(sets.earlier, zone) && isMetricReported(sets.later, zone),
    );

    return (
        <Card>
            <Heading>{t('zones.title')}</Heading>
            <View style={styles.feet}>
                {FEET.map((foot) => {
                    const changes = getZonePointChanges(
                        sets.later[`${foot}MeanShares`],
                        sets.earlier[`${foot}MeanShares`],
                    );
                    const description = changes
                        ? zones
                              .map(
                                  (zone) =>
                                      `${t(`common:zone.${zone}`)} ${formatChange(changes[zone], formatNumber)}`,
                              )
                              .join(', ')
                        : t('zones.footOff');
                    return (
                        <View
                            key={foot}
                            accessible
                            role="img"
                            aria-label={`${t(`common:foot.${foot}`)}: ${description}`}
                            style={styles.foot}
                        >
                            <ChangeSole foot={foot} zones={zones} changes={changes} />
                            <Text isCentered variant="label">
                                {changes ? t(`common:side.${foot}`) : description}
                            </Text>
                        </View>
                    );
                })}
            </View>
            <Text isCentered variant="caption" tone="muted">
                {t('zones.hint')}
                {zones.length < ZONE_NAMES.length ? ` ${t('zones.estimated')}` : null}
            </Text>
        </Card>
    );
};
