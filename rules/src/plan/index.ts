export * from './calendar';
export * from './days';
export * from './pace';
export * from './plan.schema';
export type { PlannedSession } from './slot';
