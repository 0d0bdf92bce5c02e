export * from './analyze-set';
export { getCogAt, type Point } from './cog';
export type { ZoneFlag } from './flags';
export * from './phases';
export * from './share-metrics';
export type { LoadDistribution } from './shares';
