// A thread does not inherit the TypeScript loader on Node 20.
import { tsImport } from 'tsx/esm/api';

const { coastlineTile } = await tsImport('./coastline-tiles.ts', import.meta.url);

export default coastlineTile;
