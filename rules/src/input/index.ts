export * from './typed-number';
export * from './typed-time';
