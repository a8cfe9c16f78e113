export * from './forecast.schema';
export * from './place.schema';
export * from './problem.schema';
export * from './scan.schema';
