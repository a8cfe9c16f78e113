import { workerData } from 'piscina';
import { tsImport } from 'tsx/esm/api';

// A thread does not inherit the TypeScript loader on Node 20.
const { cut } = await tsImport(`./${workerData.tileSet}-tiles.ts`, import.meta.url);

export default cut;
