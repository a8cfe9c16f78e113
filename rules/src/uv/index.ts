export * from './bands';
export * from './clear-sky';
export * from './curve';
export * from './day';
export * from './outlook';
