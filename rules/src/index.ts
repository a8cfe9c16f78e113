export * from './api';
export * from './input';
export * from './profile';
export * from './time';
export * from './uv';
