export * from './mass';
export * from './parse-mass';
export * from './shares';
