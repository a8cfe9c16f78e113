export * from './day';
export * from './estimate';
export * from './goal';
