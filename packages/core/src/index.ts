export * from './analysis';
export * from './calendar';
export * from './contract';
export * from './frames';
export * from './history';
export * from './insights';
export * from './playback';
export * from './units';

export { groupItems } from './group-items';
export { clampValue, getMean, getQuantile, sumValues } from './statistics';
