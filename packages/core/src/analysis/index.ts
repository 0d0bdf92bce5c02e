export * from './analyze-set';
export { getCogAt, type Point } from './cog';
export * from './phases';
export * from './share-metrics';
export type { LoadDistribution } from './shares';
export { getRepSpeedMps } from './speed';
