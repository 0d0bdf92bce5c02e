import {
    type Foot,
    type SessionSet,
    type TrainingSession,
    ZONE_NAMES,
    type Zones,
} from '../contract';
import type { Totals } from '../history';
import {
    getHeadline,
    getHeavierFoot,
    type Headline,
    type HeadlineSource,
    type RepChange,
} from '../insights';
import { roundShareForDisplay, toPercentage } from '../units';
import { joinFacts } from './join-facts';
import type { Translate } from './messages';
import { NO_VALUE, type NumberFormatters } from './number-formatters';

interface RepChangeParts {
    metric: string;
    first: string;
    last: string;
    isIncrease: boolean;
}

export interface SetFormatters {
    /** "60 kg × 5", or "Body weight × 5" for a set with no load. */
    formatSetTitle: (set: Pick<SessionSet, 'loadKg' | 'reps'>) => string;
    /** The volume, or the rep count of sets that had no load. */
    formatVolumeOrReps: (totals: Totals) => string;
    /** "PT", or else the exercises of the sets, which a correction can make differ from the mode. */
    formatSessionTitle: (session: Pick<TrainingSession, 'mode' | 'sets'>) => string;
    /** "Set 2" for a `getWorkSetNumber` of 2, and "Warm-up" for `null`. */
    formatSetNumber: (workSetNumber: number | null) => string;
    /** "2" or "W". */
    formatShortSetNumber: (workSetNumber: number | null) => string;
    /** The set's tags, then what keeps it out of trends. Tags past `maxTagCount` read as "+2". */
    formatSetMarks: (
        set: Pick<SessionSet, 'tags' | 'isExcludedFromTrends'>,
        maxTagCount?: number,
    ) => string;
    /** The set's highest-ranked finding, such as "More on the left with each rep". */
    formatSetHeadline: (set: HeadlineSource) => string;
    /** The words under a running rep count, without the number: "reps so far". */
    formatRepsSoFar: (repCount: number) => string;
    /** The text at one end of a balance bar: "Left 55" or "45 Right". */
    formatBalanceLabel: (foot: Foot, leftShare: number | null) => string;
    /** "Left 48% · Right 52%". */
    formatBalance: (leftShare: number | null) => string;
    /** "48 / 52". */
    formatShortBalance: (leftShare: number | null) => string;
    /** "Left share rose from 52% to 57% over 5 reps". It names the last rep's heavier foot. */
    formatRepChange: (change: RepChange) => string;
    /** The words and numbers of `formatRepChange`. */
    formatRepChangeParts: (change: RepChange) => RepChangeParts;
    /** The spoken form of a sole heatmap. */
    formatSoleSummary: (foot: Foot, shares: Zones | null) => string;
}

/** Each foot's share in whole percentage points, so that the two add up to 100%. */
export const splitBalance = (leftShare: number | null): Record<Foot, number | null> => {
    if (leftShare === null) return { left: null, right: null };
    const left = roundShareForDisplay(leftShare);
    return { left, right: 1 - left };
};

/** A drift that stops short of even is described from the foot that still carries more. */
const describeRepChange = (t: Translate, { metric, direction, last }: RepChange): string => {
    if (metric !== 'leftShare') return t(`headline.${metric}.${direction}`);
    const foot = getHeavierFoot(last.value);
    const isGaining = (direction === 'increase') === (foot === 'left');
    return isGaining ? t(`headline.more.${foot}`) : t(`headline.less.${foot}`);
};

const getRepChangeParts = (
    t: Translate,
    { formatPercent, formatSeconds }: Pick<NumberFormatters, 'formatPercent' | 'formatSeconds'>,
    { metric, direction, first, last }: RepChange,
): RepChangeParts => {
    const isRightShare = metric === 'leftShare' && getHeavierFoot(last.value) === 'right';
    const formatValue = (value: number): string =>
        metric === 'durationMs'
            ? formatSeconds(value)
            : formatPercent(isRightShare ? splitBalance(value).right : value);
    return {
        metric: isRightShare ? t('repMetric.rightShare') : t(`repMetric.${metric}`),
        first: formatValue(first.value),
        last: formatValue(last.value),
        isIncrease: (direction === 'increase') !== isRightShare,
    };
};

const describeHeadline = (t: Translate, headline: Headline): string => {
    switch (headline.kind) {
        case 'heavierFoot':
            return t(`heavierFoot.${headline.foot}`);
        case 'zone':
            return headline.foot
                ? t(`footFlag.${headline.flag}`, { foot: t(`foot.${headline.foot}`) })
                : t(`flag.${headline.flag}`);
        case 'repChange':
            return describeRepChange(t, headline.change);
        default:
            return t(`headline.${headline.kind}`);
    }
};

export const createSetFormatters = (
    t: Translate,
    { formatMass, formatNumber, formatPercent, formatSeconds }: NumberFormatters,
): SetFormatters => ({
    formatSetTitle: ({ loadKg, reps }) =>
        t('set.title', { load: loadKg === 0 ? t('set.bodyWeight') : formatMass(loadKg), reps }),

    formatSessionTitle: ({ mode, sets }) =>
        mode === 'pt' || sets.length === 0
            ? t(`mode.${mode}`)
            : joinFacts(...new Set(sets.map((set) => t(`mode.${set.exercise}`)))),

    formatVolumeOrReps: ({ volumeKg, repCount }) =>
        volumeKg > 0 ? formatMass(volumeKg) : t('count.reps', { count: repCount }),

    formatSetNumber: (index) => (index === null ? t('set.warmup') : t('set.number', { index })),

    formatShortSetNumber: (index) => (index === null ? t('set.shortWarmup') : formatNumber(index)),

    formatSetHeadline: (set) => describeHeadline(t, getHeadline(set)),

    formatSetMarks: ({ tags, isExcludedFromTrends }, maxTagCount = tags.length) =>
        joinFacts(
            tags.slice(0, maxTagCount).join(', ') +
                (tags.length > maxTagCount ? `\u00a0+${tags.length - maxTagCount}` : ''),
            isExcludedFromTrends && t('set.excludedFromTrends'),
        ),

    formatRepsSoFar: (count) => t('count.repsSoFar', { count }),

    formatBalanceLabel: (foot, leftShare) => {
        const share = splitBalance(leftShare)[foot];
        return t(`balanceBar.${foot}`, { value: formatNumber(share && toPercentage(share)) });
    },

    formatBalance: (leftShare) => {
        const { left, right } = splitBalance(leftShare);
        return t('set.balance', { left: formatPercent(left), right: formatPercent(right) });
    },

    formatShortBalance: (leftShare) => {
        if (leftShare === null) return NO_VALUE;
        const leftPercentage = toPercentage(leftShare);
        return `${formatNumber(leftPercentage)}\u00a0/\u00a0${formatNumber(100 - leftPercentage)}`;
    },

    formatRepChange: (change) => {
        const { isIncrease, ...parts } = getRepChangeParts(
            t,
            { formatPercent, formatSeconds },
            change,
        );
        return t(isIncrease ? 'repChange.increase' : 'repChange.decrease', {
            ...parts,
            repCount: change.repCount,
        });
    },

    formatRepChangeParts: (change) =>
        getRepChangeParts(t, { formatPercent, formatSeconds }, change),

    formatSoleSummary: (foot, shares) => {
        const zones =
            shares &&
            ZONE_NAMES.map((zone) => `${t(`zone.${zone}`)} ${formatPercent(shares[zone])}`);
        return `${t(`foot.${foot}`)}: ${zones?.join(', ') ?? t('foot.off')}`;
    },
});
