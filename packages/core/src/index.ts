export * from './contract';

export { type FrameChannels, mapZones, toFrameChannels, toFrames } from './frames/channels';
export { decodeFrames, encodeFrames, FrameDecodeError } from './frames/codec';
export { getFrameIndexAt, getSetSpan, type TimeSpan } from './frames/frame-ranges';

export * from './analysis/analyze-set';
export { getCogAt, type Point } from './analysis/cog';
export type { ZoneFlag } from './analysis/flags';
export * from './analysis/phases';
export * from './analysis/share-metrics';
export type { LoadDistribution } from './analysis/shares';

export * from './insights/cog-directions';
export * from './insights/earlier-sets';
export * from './insights/one-foot-flags';
export * from './insights/rep-change';
export * from './insights/set-comparison';
export * from './insights/trends';

export * from './playback/cog-path';
export * from './playback/downsample-series';
export * from './playback/position';
export * from './playback/share-series';

export * from './calendar/days';
export * from './calendar/months';
export * from './calendar/periods';
export * from './history/sessions';
export * from './history/sets';
export * from './history/totals';

export * from './units/mass';
export * from './units/parse-mass';

export { groupItems } from './group-items';
export { clampValue, getMean, getQuantile, sumValues } from './statistics';
