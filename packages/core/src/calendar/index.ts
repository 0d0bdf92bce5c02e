export * from './days';
export * from './local-time';
export * from './months';
export * from './periods';
