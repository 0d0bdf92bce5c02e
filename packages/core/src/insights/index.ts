export * from './cog-directions';
export * from './earlier-sets';
export * from './one-foot-flags';
export * from './rep-change';
export * from './set-comparison';
export { getMinShareDifference } from './thresholds';
export * from './trend-change';
export * from './trends';
