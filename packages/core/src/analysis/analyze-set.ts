import type { Analysis, RepAnalysis, RepMetrics, RepSpan, SetMeasurement } from '../contract';
import type { FrameChannels } from '../frames/channels';
import { getDisjointFrameRanges, getFrameRange } from '../frames/frame-ranges';
import { sumValues } from '../statistics';
import { getCogPathLength, getCogShift, getCogSpread } from './cog';
import { FLAG_NOTES, getFlags } from './flags';
import { getPhaseSpan } from './phases';
import { getShareValue } from './share-metrics';
import { getLeftShare, getLoadDistribution, type LoadDistribution } from './shares';
import { getMeanSpeedMps } from './speed';

interface AnalysisOptions extends Pick<SetMeasurement, 'zoneSource' | 'hasSensorFault'> {
    excludedRepIndexes?: readonly number[];
}

const getRepDistribution = (channels: FrameChannels, rep: RepSpan): LoadDistribution =>
    getLoadDistribution(channels, [getFrameRange(channels, rep)]);

const analyzeRep = (channels: FrameChannels, rep: RepSpan): RepAnalysis => {
    const descent = getPhaseSpan(rep, 'descent');
    const shift = descent && getCogShift(channels, descent);
    return {
        repIndex: rep.repIndex,
        heelShare: getShareValue(getRepDistribution(channels, rep), 'heel'),
        apShift: shift && shift.y,
        mlShift: shift && shift.x,
        durationMs: rep.endT - rep.startT,
    };
};

const getRepMetrics = (channels: FrameChannels, rep: RepSpan): RepMetrics => {
    const range = getFrameRange(channels, rep);
    const descent = getPhaseSpan(rep, 'descent');
    const ascent = getPhaseSpan(rep, 'ascent');
    const ascentShift = ascent && getCogShift(channels, ascent);
    return {
        repIndex: rep.repIndex,
        leftShare: getLeftShare(channels, [range]),
        descentMs: rep.bottomT - rep.startT,
        ascentMs: rep.endT - rep.bottomT,
        descentLeftShare: descent && getLeftShare(channels, [getFrameRange(channels, descent)]),
        ascentLeftShare: ascent && getLeftShare(channels, [getFrameRange(channels, ascent)]),
        ascentApShift: ascentShift && ascentShift.y,
        ascentMlShift: ascentShift && ascentShift.x,
        cogPathLength: getCogPathLength(channels, range),
    };
};

/** `repBoundaries` must be ordered and must not overlap. Each rep keeps its `repIndex`. */
export const analyzeSet = (
    channels: FrameChannels,
    repBoundaries: readonly RepSpan[],
    { zoneSource, hasSensorFault, excludedRepIndexes = [] }: AnalysisOptions = {},
): Analysis => {
    const reps = repBoundaries.filter(({ repIndex }) => !excludedRepIndexes.includes(repIndex));
    const ranges = getDisjointFrameRanges(channels, reps);
    const distribution = getLoadDistribution(channels, ranges);
    const { meanShares, ...footMetrics } = distribution;
    const flags = hasSensorFault ? [] : getFlags(distribution, zoneSource);
    const repMetrics = reps.map((rep) => getRepMetrics(channels, rep));
    const pathLengths = repMetrics.flatMap((rep) => rep.cogPathLength ?? []);
    return {
        meanShares,
        perRep: reps.map((rep) => analyzeRep(channels, rep)),
        flags,
        notes: flags.map((flag) => FLAG_NOTES[flag]),
        metrics: {
            ...footMetrics,
            cogPathLength: pathLengths.length === 0 ? null : sumValues(pathLengths),
            ...getCogSpread(channels, ranges),
            meanSpeedMps: hasSensorFault ? null : getMeanSpeedMps(reps),
            perRep: repMetrics,
        },
    };
};
