export * from './calendar';
export * from './labels';
export * from './time.schema';
