import { scanResultSchema } from '@apricate/rules';
import { createRoute } from '@hono/zod-openapi';
import { ProblemError } from '../lib/problem';
import { createRouter, type Router } from '../lib/router';
import { rateLimit } from '../middleware/rate-limit';
import { commonProblems, jsonResponse, problemResponse } from '../schemas/common.schema';
import { scanFormSchema } from '../schemas/scan.schema';
import type { Quota } from '../services/quota.service';
import type { ScanService } from '../services/scan/scan.service';
import { readUpload } from '../services/scan/upload';

const route = createRoute({
  method: 'post',
  path: '/scan',
  summary: 'Tan, evenness, visible spots and apparent age from a selfie, which is not kept',
  request: { body: { required: true, content: { 'multipart/form-data': { schema: scanFormSchema } } } },
  responses: {
    200: jsonResponse(scanResultSchema, 'The scores and a comment. They are not a medical finding.'),
    ...commonProblems,
    408: problemResponse('The upload stalled.'),
    413: problemResponse('The photo has too many bytes or pixels.'),
    422: problemResponse('The photo cannot be measured. `reason` says why.'),
    503: problemResponse('The analyser is busy. `Retry-After` gives the seconds to wait.'),
  },
});

export function scanRouter(scans: ScanService, quota: Quota): Router {
  const router = createRouter();
  // Documented apart from its handler, since `router.openapi` would read the whole body by itself.
  router.openAPIRegistry.registerPath(route);
  // The queue comes before the quota, so that a busy server costs nobody one of their scans.
  router.post(
    route.path,
    (_c, next) => scans.withPlace(next),
    rateLimit(quota),
    async (c) => {
      const { data, error } = scanFormSchema.safeParse(await readUpload(c.env.incoming));
      if (data) return c.json(await scans.analyse(data.image));
      const field = String(error.issues[0]?.path);
      throw new ProblemError(400, `${field}: ${error.issues[0]?.message}`, { field });
    },
  );
  return router;
}
