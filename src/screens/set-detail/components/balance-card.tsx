import {
    findBalancePeak,
    type FrameChannels,
    getAverageRep,
    getHeavierFoot,
    getLeftShareSeries,
    getMeanProfile,
    getRepProfile,
    joinFacts,
    PROFILE_PROGRESS,
    type RecordedExercise,
    type RepProfile,
    type RepSpan,
} from '@solemap/core';
import { type FC, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartFrame } from '@/components/charts/chart-frame';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/hooks/use-format';

import { usePlayback } from '../playback/playback-context';
import { BALANCE_CHART_HEIGHT, BalanceChart } from './balance-chart';
import { SectionCard } from './section-card';

interface BalanceCardProps {
    exercise: RecordedExercise;
    channels: FrameChannels;
    /** The counted reps. */
    reps: RepSpan[];
}

/** Of the reps' own peaks on the side of `leftShare`, the one that is furthest from even. */
const findFurthestRep = (
    reps: RepSpan[],
    profiles: RepProfile[],
    leftShare: number,
): { index: number; leftShare: number } => {
    const sign = Math.sign(leftShare - 0.5);
    const peaks = profiles.map((profile) =>
        Math.max(...profile.filter(Number.isFinite).map((share) => sign * share)),
    );
    const peak = Math.max(...peaks);
    return { index: reps[peaks.indexOf(peak)].repIndex, leftShare: sign * peak };
};

/** Every rep's balance on one axis. Renders nothing if the selection has no frame with a load. */
export const BalanceCard: FC<BalanceCardProps> = ({ exercise, channels, reps }) => {
    const { t } = useTranslation('setDetail');
    const { formatShortBalance } = useFormat();
    const selectedRep = usePlayback((state) => state.selectedRep);

    // This reads every frame, so selecting a rep must not repeat it.
    const { series, profiles } = useMemo(() => {
        const leftShares = getLeftShareSeries(channels);
        return {
            series: leftShares,
            profiles: reps.map((rep) => getRepProfile(channels, leftShares, rep)),
        };
    }, [channels, reps]);
    const mainProfile = selectedRep
        ? getRepProfile(channels, series, selectedRep)
        : getMeanProfile(profiles);
    if (!mainProfile.some(Number.isFinite)) return null;

    const isAverage = !selectedRep && reps.length > 1;
    const peak = findBalancePeak(mainProfile);
    const finding = peak
        ? t(`balance.peak.${getHeavierFoot(peak.leftShare)}`, {
              location: t(`balance.location.${peak.location}`),
              balance: formatShortBalance(peak.leftShare),
          })
        : t(isAverage ? 'balance.evenAverage' : 'balance.even');

    const furthestRep = isAverage && peak && findFurthestRep(reps, profiles, peak.leftShare);
    const bottomShare = mainProfile[PROFILE_PROGRESS.indexOf(1)];
    const details = joinFacts(
        isAverage && t('balance.legend'),
        furthestRep &&
            t('balance.furthestRep', {
                index: furthestRep.index,
                balance: formatShortBalance(furthestRep.leftShare),
            }),
        !isAverage &&
            peak?.location !== 'bottom' &&
            Number.isFinite(bottomShare) &&
            t('balance.bottom', { balance: formatShortBalance(bottomShare) }),
    );

    return (
        <SectionCard
            followsSelection
            title={t('balance.title')}
            finding={finding}
            testID="balance-card"
        >
            <ChartFrame summary={t('balance.summary')} height={BALANCE_CHART_HEIGHT}>
                {(width) => (
                    <BalanceChart
                        exercise={exercise}
                        reps={selectedRep ? [selectedRep] : reps}
                        axisRep={getAverageRep(selectedRep ? [selectedRep] : reps)}
                        mainProfile={mainProfile}
                        profiles={profiles}
                        peak={peak}
                        width={width}
                    />
                )}
            </ChartFrame>
            {details ? (
                <Text variant="caption" tone="muted">
                    {details}
                </Text>
            ) : null}
        </SectionCard>
    );
};
