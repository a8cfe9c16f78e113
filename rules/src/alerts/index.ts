export * from './alert';
export type { MergedAlert } from './merge';
export * from './wanted';
