export * from './calendar';
export * from './days';
export * from './pace';
export * from './plan.schema';
export type { Obstacle } from './slot';
