export * from './bands';
export * from './chart';
export * from './clear-sky';
export * from './curve';
export * from './day';
export * from './outlook';
