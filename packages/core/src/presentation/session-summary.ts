import type { LoadDistribution } from '../analysis/shares';
import { getDayKey } from '../calendar';
import type { RecordedExercise, SessionSet, TrainingSession } from '../contract';
import { groupItems } from '../group-items';
import {
    EVEN_LEFT_SHARE,
    FLAG_ZONES,
    getHeadline,
    getHeavierFoot,
    getMinShareDifference,
    getWorkSetNumber,
} from '../insights';
import {
    compareVisits,
    getMeanDistribution,
    getSessionFinding,
    isSetDescribable,
    LAST_VISIT_WEEK_COUNT,
    listLastVisitSets,
    type SessionFinding,
    type ShareChange,
} from '../insights/session-finding';
import { getLoadKey } from '../units/mass';
import type { Formatters } from './formatters';
import { joinFacts } from './join-facts';
import type { Translate } from './messages';
import { getExtent } from './scale';
import { type ChartedSet, createSetChart, type SetChart } from './set-chart';

/** The average of one visit's sets. */
export interface VisitSummary {
    /** "Last time · 97.5 kg". */
    label: string;
    distribution: LoadDistribution;
    /** The spoken form of the soles and their balance bar. */
    summary: string;
}

/** What the app's summary and the shared page both show for one exercise of a session. */
export interface ExerciseSummary {
    exercise: RecordedExercise;
    /** Names the exercise if the session's title does not, and says if there were only warm-ups. */
    overline: string;
    headline: string;
    detail: string;
    /** `null` with fewer than two sets to draw. */
    chart: SetChart | null;
    /** The last visit, if there is one, and then this one. Empty if no set can be described. */
    visits: VisitSummary[];
    /** The sentence under `visits`. */
    comparison: string;
    /** `earlierSessions` held no last visit for these work sets. */
    isLastVisitMissing: boolean;
}

interface Wording {
    t: Translate;
    format: Formatters;
}

const getDistanceFromEven = (leftShare: number): number => Math.abs(leftShare - EVEN_LEFT_SHARE);

/** A change that ends away from even is described from the foot that then carries more. */
const describeChange = (
    t: Translate,
    { metric, from, to }: ShareChange,
    scope: 'drift' | 'visitChange',
): string => {
    if (metric === 'heel') return t(`summary.${scope}.${to > from ? 'more' : 'less'}.heel`);
    const maxDistance = Math.min(getDistanceFromEven(from), getMinShareDifference(metric));
    if (getDistanceFromEven(to) < maxDistance) return t(`summary.${scope}.even`);
    const foot = getHeavierFoot(to);
    return t(`summary.${scope}.${to > from === (foot === 'left') ? 'more' : 'less'}.${foot}`);
};

const formatChangeValues = (
    { t, format }: Wording,
    { metric, from, to }: ShareChange,
): Record<string, string> => {
    const formatValue = metric === 'heel' ? format.formatPercent : format.formatShortBalance;
    const measure = metric === 'heel' ? t('share.heel') : t('summary.balance');
    return { measure, from: formatValue(from), to: formatValue(to) };
};

const describeAverage = (
    { t, format }: Wording,
    { averageSet, setCount }: Extract<SessionFinding, { kind: 'average' }>,
    sets: SessionSet[],
): string => {
    const headline = getHeadline(averageSet);
    const count = sets.length;
    if (headline.kind === 'repChange') {
        return count === 1
            ? format.formatRepChange(headline.change)
            : t('summary.detail.frequency', { setCount, totalCount: count });
    }
    const distribution = getMeanDistribution(sets);
    const describeValue = (measure: string, value: string): string =>
        t(`summary.detail.${count === 1 ? 'oneSet' : 'average'}`, { measure, value, setCount });
    if (headline.kind !== 'zone') {
        const balance = format.formatShortBalance(distribution.leftShare);
        return describeValue(t('summary.balance'), balance);
    }
    const zone = FLAG_ZONES[headline.flag];
    const shares =
        distribution[headline.foot ? (`${headline.foot}MeanShares` as const) : 'meanShares'];
    return describeValue(t(`share.${zone}`), format.formatPercent(shares?.[zone] ?? null));
};

const describeFinding = (
    wording: Wording,
    sets: SessionSet[],
    chartedSets: ChartedSet[],
): Pick<ExerciseSummary, 'headline' | 'detail'> => {
    const { t } = wording;
    const finding = getSessionFinding(sets);
    switch (finding.kind) {
        case 'drift': {
            const first = chartedSets[0].setNumber;
            const last = chartedSets[chartedSets.length - 1].setNumber;
            const values = formatChangeValues(wording, finding.change);
            return {
                headline: describeChange(t, finding.change, 'drift'),
                detail:
                    first && last
                        ? t('summary.detail.drift', { ...values, first, last })
                        : t('summary.detail.range', values),
            };
        }
        case 'spread': {
            const { minLeftShare: from, maxLeftShare: to } = finding;
            const values = formatChangeValues(wording, { metric: 'leftShare', from, to });
            return { headline: t('summary.spread'), detail: t('summary.detail.range', values) };
        }
        case 'average':
            return {
                headline: wording.format.formatSetHeadline(finding.averageSet),
                detail: describeAverage(wording, finding, sets),
            };
    }
};

const summarizeVisit = ({ t, format }: Wording, name: string, sets: SessionSet[]): VisitSummary => {
    const distribution = getMeanDistribution(sets);
    const [minKg, maxKg] = getExtent(sets.map((set) => set.loadKg));
    const isOneLoad = getLoadKey(minKg) === getLoadKey(maxKg);
    const load = (isOneLoad ? '' : `${format.formatMassValue(minKg)}–`) + format.formatMass(maxKg);
    const label = joinFacts(name, maxKg === 0 ? t('set.bodyWeight') : load);
    const sentences = [
        label,
        format.formatBalance(distribution.leftShare),
        format.formatSoleSummary('left', distribution.leftMeanShares),
        format.formatSoleSummary('right', distribution.rightMeanShares),
    ];
    return { label, distribution, summary: sentences.join('. ') };
};

const describeComparison = (
    wording: Wording,
    lastSets: SessionSet[],
    sets: SessionSet[],
): string => {
    const { t, format } = wording;
    if (sets[0].isWarmup) return t('summary.comparison.warmups');
    if (lastSets.length === 0) {
        return t('summary.comparison.noVisit', { weekCount: LAST_VISIT_WEEK_COUNT });
    }
    const day = format.formatDay(getDayKey(lastSets[0], format.timeZone), 'short');
    const result = compareVisits(lastSets, sets);
    if (typeof result === 'string') return t(`summary.comparison.${result}`, { day });
    const change = describeChange(t, result, 'visitChange');
    return t('summary.comparison.change', { ...formatChangeValues(wording, result), change, day });
};

/**
 * Summarizes each exercise of `session`, in the order of their first sets. A finding rests on the
 * work sets, or on the warm-ups if there is none. `earlierSessions` must cover `getLastVisitRange`.
 */
export const summarizeSession = (
    session: TrainingSession,
    earlierSessions: readonly TrainingSession[],
    wording: Wording,
): ExerciseSummary[] => {
    const { t, format } = wording;
    const setsByExercise = groupItems(session.sets, (set) => set.exercise);
    return [...setsByExercise].map(([exercise, exerciseSets]) => {
        const isWarmupOnly = exerciseSets.every((set) => set.isWarmup);
        const candidates = exerciseSets.filter((set) => set.isWarmup === isWarmupOnly);
        const sets = candidates.filter(isSetDescribable);
        const overline = joinFacts(
            (session.mode === 'pt' || setsByExercise.size > 1) && t(`mode.${exercise}`),
            isWarmupOnly && t('summary.warmupsOnly'),
        );
        if (sets.length === 0) {
            const isFaulty = candidates.every((set) => set.hasSensorFault);
            return {
                exercise,
                overline,
                headline: t(isFaulty ? 'headline.sensorFault' : 'summary.noSets'),
                detail: t(isFaulty ? 'summary.detail.sensorFault' : 'summary.detail.noSets'),
                chart: null,
                visits: [],
                comparison: '',
                isLastVisitMissing: false,
            };
        }

        const chartedSets = sets.map((set) => ({
            setNumber: getWorkSetNumber(set, session.sets),
            leftShare: set.leftShare ?? EVEN_LEFT_SHARE,
        }));
        const lastSets = isWarmupOnly ? [] : listLastVisitSets(session, exercise, earlierSessions);
        const visit = summarizeVisit(wording, format.formatRelativeDay(sets[0]), sets);
        return {
            exercise,
            overline,
            ...describeFinding(wording, sets, chartedSets),
            chart: sets.length > 1 ? createSetChart(chartedSets, format) : null,
            visits:
                lastSets.length > 0
                    ? [summarizeVisit(wording, t('summary.lastTime'), lastSets), visit]
                    : [visit],
            comparison: describeComparison(wording, lastSets, sets),
            isLastVisitMissing: !isWarmupOnly && lastSets.length === 0,
        };
    });
};
