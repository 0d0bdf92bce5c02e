export * from './analysis';
export * from './calendar';
export * from './contract';
export * from './frames';
export * from './history';
export * from './insights';
export * from './lifetimes';
export * from './live';
export * from './playback';
export * from './presentation';
export * from './settings';
export * from './units';

export { clampValue, getMean, getQuantile, sumValues } from './statistics';
