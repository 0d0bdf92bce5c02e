import {
    type FootSelection,
    type FrameChannels,
    getShareSeries,
    type RepSpan,
    smoothShares,
    ZONE_NAMES,
} from '@solemap/core';
import { type FC, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { ChartFrame } from '@/components/charts/chart-frame';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePlayback } from '../playback/playback-context';
import { getAverageRepGraphData, getZoneGraphData } from '../zone-graph-data';
import { SectionCard } from './section-card';
import { ZONE_GRAPH_HEIGHT, ZoneGraph } from './zone-graph';

const styles = StyleSheet.create({
    emptyGraph: { minHeight: ZONE_GRAPH_HEIGHT, justifyContent: 'center' },
});

interface ZoneGraphCardProps {
    channels: FrameChannels;
    /** The counted reps. */
    reps: RepSpan[];
}

export const ZoneGraphCard: FC<ZoneGraphCardProps> = ({ channels, reps }) => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { formatPercent, formatSeconds } = useFormat();
    const selectedRep = usePlayback((state) => state.selectedRep);
    const [feet, setFeet] = useState<FootSelection>('both');
    const [view, setView] = useState<'set' | 'averageRep'>('set');
    const hasAverageRep = !selectedRep && reps.length > 1;

    // This reads every frame, so selecting a rep must not repeat it.
    const series = useMemo(
        () => smoothShares(channels, getShareSeries(channels, feet)),
        [channels, feet],
    );
    const data =
        hasAverageRep && view === 'averageRep'
            ? getAverageRepGraphData(channels, series, reps)
            : getZoneGraphData(channels, series, reps, selectedRep);

    const rangeTexts = ZONE_NAMES.flatMap((zone) => {
        const { shareRange } = data.lines[zone];
        if (!shareRange) return [];
        const [min, max] = shareRange.map(formatPercent);
        return t('graph.zoneRange', { zone: t(`common:zone.${zone}`), min, max });
    });
    const summary = t('graph.summary', {
        duration: formatSeconds(data.span.endT - data.span.startT),
        feet: feet === 'both' ? t('graph.bothFeet') : t(`common:foot.${feet}`),
        ranges: rangeTexts.join(', '),
    });

    return (
        <SectionCard followsSelection title={t('graph.title')} testID="zone-graph-card">
            {hasAverageRep ? (
                <SegmentedControl
                    isOnCard
                    label={t('graph.view')}
                    options={[
                        { value: 'set', label: t('wholeSet') },
                        { value: 'averageRep', label: t('graph.averageRep') },
                    ]}
                    value={view}
                    onChange={setView}
                />
            ) : null}
            {rangeTexts.length > 0 ? (
                <ChartFrame summary={summary} height={ZONE_GRAPH_HEIGHT}>
                    {(width) => <ZoneGraph data={data} width={width} />}
                </ChartFrame>
            ) : (
                <View style={styles.emptyGraph}>
                    <Text isCentered tone="muted">
                        {t('common:headline.noLoad')}
                    </Text>
                </View>
            )}
            {data.isAveraged && rangeTexts.length > 0 ? (
                <Text isCentered variant="caption" tone="muted">
                    {t('graph.averaged')}
                </Text>
            ) : null}
            <SegmentedControl
                isOnCard
                label={t('graph.feet')}
                options={[
                    { value: 'left', label: t('common:side.left') },
                    { value: 'both', label: t('graph.both') },
                    { value: 'right', label: t('common:side.right') },
                ]}
                value={feet}
                onChange={setFeet}
            />
        </SectionCard>
    );
};
