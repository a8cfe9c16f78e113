import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import { ProblemError } from './problem';

export interface ServerEnv {
  Bindings: HttpBindings;
}

export type Router = OpenAPIHono<ServerEnv>;

/** A router that answers input which fails its schema with a 400 that names the field. */
export function createRouter(): Router {
  return new OpenAPIHono<ServerEnv>({
    defaultHook: (result) => {
      if (result.success) return;
      const [issue] = result.error.issues;
      const field = issue?.path.join('.') || result.target;
      throw new ProblemError(400, `${field}: ${issue?.message}`, { field });
    },
  });
}
