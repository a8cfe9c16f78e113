export * from './typed-number';
