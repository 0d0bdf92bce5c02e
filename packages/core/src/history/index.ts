export * from './sessions';
export * from './sets';
export * from './totals';
