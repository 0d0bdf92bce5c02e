export * from './analyze-set';
export { getCogAt, type Point } from './cog';
export * from './phases';
export * from './share-metrics';
export { getRepSpeedMps } from './speed';
