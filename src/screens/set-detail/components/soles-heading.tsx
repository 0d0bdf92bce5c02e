import {
    FLAG_ZONES,
    getHeadline,
    getUsualRange,
    type RepSpan,
    type SessionSet,
    splitBalance,
} from '@solemap/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '@/components/primitives/heading';
import { Icon } from '@/components/primitives/icon';
import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePlayback, usePlaybackActions } from '../playback/playback-context';
import { getRepPosition, isAtBottom } from '../playback/playback-store';

const styles = StyleSheet.create((theme) => {
    const touchPadding = (theme.size.touchTarget - theme.typography.caption.lineHeight) / 2;
    return {
        titles: (minHeight: number) => ({ minHeight, gap: theme.space(0.5) }),
        averageButton: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: theme.space(1),
            marginVertical: -touchPadding,
            paddingVertical: touchPadding,
        },
        averageLabel: { flexShrink: 1 },
    };
});

interface FindingProps {
    /** The set, with the overview of the selected rep if there is one. */
    selection: SessionSet;
    earlierSets: SessionSet[];
}

/** The numbers behind the set's headline, or what is usual for the user. */
const EvidenceText: FC<FindingProps> = ({ selection, earlierSets }) => {
    const { t } = useTranslation(['setDetail', 'common']);
    const { formatPercent, formatRepChange } = useFormat();
    const headline = getHeadline(selection);
    if (headline.kind === 'repChange') return formatRepChange(headline.change);
    if (headline.kind === 'sensorFault') return t('soles.sensorFault');
    if (headline.kind === 'noReps') return t('soles.noReps');

    const metric = headline.kind === 'zone' ? FLAG_ZONES[headline.flag] : 'leftShare';
    const range = getUsualRange(selection, earlierSets, metric);
    if (!range || headline.kind === 'noLoad') return t('soles.setAverage');
    const isRightShare = headline.kind === 'heavierFoot' && headline.foot === 'right';
    return t('soles.usualRange', {
        metric: isRightShare ? t('common:repMetric.rightShare') : t(`common:share.${metric}`),
        min: formatPercent(isRightShare ? splitBalance(range.max).right : range.min),
        max: formatPercent(isRightShare ? splitBalance(range.min).right : range.max),
    });
};

const MeansHeading: FC<FindingProps> = (props) => {
    const { t } = useTranslation('setDetail');
    const { formatSetHeadline } = useFormat();
    const index = usePlayback((state) => state.selectedRep?.repIndex);
    return (
        <>
            <Heading>{formatSetHeadline(props.selection)}</Heading>
            <Text variant="caption" tone="muted">
                {index ? t('soles.repAverage', { index }) : <EvidenceText {...props} />}
            </Text>
        </>
    );
};

const InstantText: FC<{ repBoundaries: RepSpan[] }> = ({ repBoundaries }) => {
    const { t } = useTranslation('setDetail');
    const index = usePlayback((state) => getRepPosition(state, repBoundaries)?.repIndex);
    const hasBottomLabel = usePlayback(isAtBottom);
    if (index === undefined) return t('soles.outsideReps');
    return t(hasBottomLabel ? 'soles.repBottom' : 'rep', { index });
};

const InstantHeading: FC<{ repBoundaries: RepSpan[] }> = ({ repBoundaries }) => {
    const { t } = useTranslation('setDetail');
    const { showMeans } = usePlaybackActions();
    return (
        <>
            <Heading>
                <InstantText repBoundaries={repBoundaries} />
            </Heading>
            <Pressable style={styles.averageButton} onPress={showMeans}>
                <Icon source={RotateCcw} size={14} tone="accent" />
                <Text variant="caption" tone="accent" style={styles.averageLabel}>
                    {t('soles.showAverage')}
                </Text>
            </Pressable>
        </>
    );
};

/** Describes what the soles show: the finding of their means, or the instant of playback. */
export const SolesHeading: FC<FindingProps & { repBoundaries: RepSpan[] }> = ({
    repBoundaries,
    ...props
}) => {
    const isShowingMeans = usePlayback((state) => state.timeMs === null);
    // An instant keeps the height of the finding, so that the soles stay in place.
    const [meansHeight, setMeansHeight] = useState(0);
    return (
        <View
            style={styles.titles(isShowingMeans ? 0 : meansHeight)}
            onLayout={({ nativeEvent }) => {
                if (isShowingMeans) setMeansHeight(nativeEvent.layout.height);
            }}
        >
            {isShowingMeans ? (
                <MeansHeading {...props} />
            ) : (
                <InstantHeading repBoundaries={repBoundaries} />
            )}
        </View>
    );
};
