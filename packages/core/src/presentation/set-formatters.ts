import type { LoadDistribution } from '../analysis';
import {
    type Foot,
    type SessionSet,
    type TrainingSession,
    ZONE_NAMES,
    type Zones,
} from '../contract';
import type { Totals } from '../history';
import { findOneFootFlags, type RepChange } from '../insights';
import { roundShareForDisplay, toPercentage } from '../units';
import { joinFacts } from './join-facts';
import type { Translate } from './messages';
import { NO_VALUE, type NumberFormatters } from './number-formatters';

export interface SetFormatters {
    /** "60 kg × 5", or "Body weight × 5" for a set with no load. */
    formatSetTitle: (set: Pick<SessionSet, 'loadKg' | 'reps'>) => string;
    /** The volume, or the rep count of sets that had no load. */
    formatVolumeOrReps: (totals: Totals) => string;
    /** "PT", or else the exercises of the sets, which a correction can make differ from the mode. */
    formatSessionTitle: (session: Pick<TrainingSession, 'mode' | 'sets'>) => string;
    /** One line on where the load went: the first flag, else a flag of one foot. */
    formatSetHeadline: (set: LoadDistribution & Pick<SessionSet, 'flags'>) => string;
    /** "Left 48% · Right 52%". */
    formatBalance: (leftShare: number | null) => string;
    /** "48 / 52". */
    formatShortBalance: (leftShare: number | null) => string;
    /** "Left share rose from 52% to 57% over 5 reps". */
    formatRepChange: (change: RepChange) => string;
    /** The spoken form of a sole heatmap. */
    formatSoleSummary: (foot: Foot, shares: Zones | null) => string;
}

/** Each foot's share in whole percentage points, so that the two add up to 100%. */
export const splitBalance = (leftShare: number | null): Record<Foot, number | null> => {
    if (leftShare === null) return { left: null, right: null };
    const left = roundShareForDisplay(leftShare);
    return { left, right: 1 - left };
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

    formatSetHeadline: (set) => {
        if (set.leftShare === null) return t('set.noLoad');
        if (set.flags[0] === 'asymmetry') {
            return t(`heavierFoot.${set.leftShare > 0.5 ? 'left' : 'right'}`);
        }
        if (set.flags.length > 0) return t(`flag.${set.flags[0]}`);
        const [footFlag] = findOneFootFlags(set);
        return footFlag
            ? t(`footFlag.${footFlag.flag}`, { foot: t(`foot.${footFlag.foot}`) })
            : t('set.noFlags');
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

    formatRepChange: ({ metric, direction, first, last, repCount }) => {
        const formatValue = metric === 'durationMs' ? formatSeconds : formatPercent;
        return t(`repChange.${direction}`, {
            metric: t(`repMetric.${metric}`),
            first: formatValue(first.value),
            last: formatValue(last.value),
            repCount,
        });
    },

    formatSoleSummary: (foot, shares) => {
        const zones =
            shares &&
            ZONE_NAMES.map((zone) => `${t(`zone.${zone}`)} ${formatPercent(shares[zone])}`);
        return `${t(`foot.${foot}`)}: ${zones?.join(', ') ?? t('foot.off')}`;
    },
});
