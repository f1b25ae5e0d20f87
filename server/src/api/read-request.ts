import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod/mini';
import { Refusal } from '../refusal';

export function limitBody(maxSize: number): MiddlewareHandler {
  const refuse = (): never => {
    throw new Refusal('too_large', `A request holds at most ${maxSize} bytes.`);
  };
  const limitStream = bodyLimit({ maxSize, onError: refuse });
  // Hono's limit opens a web stream even when the length is declared, and Node's adapter is far slower with one.
  return (c, next) => {
    const declared = c.req.header('content-length');
    if (declared === undefined) return limitStream(c, next);
    return Number(declared) > maxSize ? refuse() : next();
  };
}

export function bearerToken(c: Context): string {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized', 'This call needs a bearer token.');
  return token;
}

export async function readBody<Body>(c: Context, schema: z.ZodMiniType<Body>): Promise<Body> {
  const json = await c.req.json<unknown>().catch(() => {
    throw new Refusal('bad_request', 'The body is not JSON.');
  });
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;

  const fields = new Set(parsed.error.issues.map(({ path }) => path.join('.') || 'the body'));
  throw new Refusal('bad_request', `Missing or malformed: ${[...fields].join(', ')}.`);
}
