export * from './mass';
export * from './parse-mass';
