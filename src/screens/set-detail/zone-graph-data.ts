import {
    averageSeries,
    downsampleSeries,
    type FrameChannels,
    getAverageRep,
    getExtent,
    getMeanProfile,
    getRepProfile,
    getSetSpan,
    type Interval,
    mapZones,
    type Point,
    type RepSpan,
    type ShareSeries,
    type TimeSpan,
    toProfilePolylines,
    type ZoneName,
} from '@solemap/core';

import { MAX_DISTINCT_REP_COUNT } from './layout';

/** About one column per two points of the plot, which is the width of a line. */
const COLUMN_COUNT = 160;
const BACKGROUND_COLUMN_COUNT = 30;
const MAX_MEAN_COUNT = 25;

/** In each polyline, `x` is milliseconds since the start of the set and `y` is a share. */
interface ZoneLine {
    polylines: Point[][];
    /** Drawn faintly: the nearest other reps, aligned at the bottom, or the peaks behind means. */
    backgroundPolylines: Point[][];
    /** `null` if no selected foot was on the platform. */
    shareRange: Interval | null;
}

export interface ZoneGraphData {
    span: TimeSpan;
    reps: RepSpan[];
    lines: Record<ZoneName, ZoneLine>;
    /** The lines are means, because the set has too many reps to tell apart. */
    isAveraged: boolean;
    /** Present when `span` is the average rep, onto which each of `reps` maps. */
    alignment?: { reps: RepSpan[]; axisRep: RepSpan };
}

const getShareRange = (polylines: Point[][]): Interval | null =>
    polylines.length === 0 ? null : getExtent(polylines.flat().map((point) => point.y));

const alignRep = (
    channels: FrameChannels,
    shares: Float32Array,
    rep: RepSpan,
    selectedRep: RepSpan,
): Point[][] => {
    const offsetMs = rep.bottomT - selectedRep.bottomT;
    const visibleSpan = {
        startT: Math.max(rep.startT, selectedRep.startT + offsetMs),
        endT: Math.min(rep.endT, selectedRep.endT + offsetMs),
    };
    return downsampleSeries(channels, shares, visibleSpan, BACKGROUND_COLUMN_COUNT).map((points) =>
        points.map(({ x, y }) => ({ x: x - offsetMs, y })),
    );
};

const isBackgroundRep = (rep: RepSpan, selectedRep: RepSpan): boolean => {
    const distance = Math.abs(rep.repIndex - selectedRep.repIndex);
    return distance > 0 && distance <= MAX_DISTINCT_REP_COUNT / 2;
};

export const getZoneGraphData = (
    channels: FrameChannels,
    series: ShareSeries,
    repBoundaries: RepSpan[],
    selectedRep: RepSpan | null,
): ZoneGraphData => {
    const span = selectedRep ?? getSetSpan(channels);
    const isAveraged = !selectedRep && repBoundaries.length > MAX_DISTINCT_REP_COUNT;

    const lines = mapZones((zone): ZoneLine => {
        const polylines = downsampleSeries(channels, series[zone], span, COLUMN_COUNT);
        const shareRange = getShareRange(polylines);
        if (isAveraged) {
            const means = averageSeries(channels, series[zone], repBoundaries, MAX_MEAN_COUNT);
            return { polylines: [means], backgroundPolylines: polylines, shareRange };
        }
        const backgroundPolylines = repBoundaries.flatMap((rep) =>
            selectedRep && isBackgroundRep(rep, selectedRep)
                ? alignRep(channels, series[zone], rep, selectedRep)
                : [],
        );
        return { polylines, backgroundPolylines, shareRange };
    });
    return { span, reps: selectedRep ? [selectedRep] : repBoundaries, lines, isAveraged };
};

/** The mean of `reps`, phase by phase, over the length of their average rep. */
export const getAverageRepGraphData = (
    channels: FrameChannels,
    series: ShareSeries,
    reps: RepSpan[],
): ZoneGraphData => {
    const axisRep = getAverageRep(reps);
    const lines = mapZones((zone): ZoneLine => {
        const profiles = reps.map((rep) => getRepProfile(channels, series[zone], rep));
        const polylines = toProfilePolylines(getMeanProfile(profiles), axisRep);
        return { polylines, backgroundPolylines: [], shareRange: getShareRange(polylines) };
    });
    return {
        span: axisRep,
        reps: [axisRep],
        lines,
        isAveraged: false,
        alignment: { reps, axisRep },
    };
};
