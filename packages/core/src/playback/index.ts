export * from './average-series';
export * from './cog-path';
export * from './downsample-series';
export * from './phase-summary';
export * from './position';
export * from './share-series';
export * from './smooth-series';
