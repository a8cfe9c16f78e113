export * from './bands';
export * from './curve';
export * from './day';
export * from './outlook';
