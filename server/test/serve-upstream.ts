// `PORT=8790 tsx server/test/serve-upstream.ts` serves a clear sky with a steady UV of 5, or of `UV`.
import { startUpstream, steadySky } from './upstream';

const { url } = await startUpstream({
  port: Number(process.env.PORT ?? 0),
  value: steadySky(Number(process.env.UV ?? 5)),
});
console.log(`Open-Meteo protocol at ${url}`);
