export * from './advice';
export * from './dose';
export * from './safe-minutes';
export * from './sunbed';
