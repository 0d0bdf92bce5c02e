export * from './actors';
export * from './client';
export * from './test-server';
export { STORAGE_KINDS } from './test-storage';
