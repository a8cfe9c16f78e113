export * from './breaks';
export * from './lifecycle';
export * from './progress';
export * from './session.schema';
export * from './totals';
export * from './start';
export * from './past';
export * from './shade-trend';
