// The worker's entry when the server runs from source, since a thread cannot load TypeScript by itself.
// The build compiles task.ts to a file of this name.
import { register } from 'tsx/esm/api';

register();

export default (await import('./task.ts')).default;
