export * from './backup.schema';
export * from './merge';
export * from './read';
