import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

const preflight = cors({
  allowMethods: ['GET', 'POST'],
  allowHeaders: ['Authorization', 'Content-Type'],
  maxAge: 86_400,
});

/** Any page may call the API: a caller is known by its token alone, and there are no cookies to ride on. */
export const anyOrigin: MiddlewareHandler = (c, next) => {
  if (c.req.method === 'OPTIONS') return preflight(c, next);
  // Hono's middleware would turn each reply into a web stream to add these, at a cost like the query's own.
  c.header('Access-Control-Allow-Origin', '*');
  c.header('Access-Control-Expose-Headers', 'Retry-After');
  return next();
};
