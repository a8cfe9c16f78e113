export * from './compare';
export * from './noise';
export * from './scan.schema';
