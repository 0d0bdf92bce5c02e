export * from './live-frame';
export * from './protocol';
