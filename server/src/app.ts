import { health, type HealthReply } from '@lifting/protocol';
import { Hono } from 'hono';
import { anyOrigin } from './api/any-origin';
import { errorResponse } from './api/error-response';
import { syncRoutes, type RouteOptions } from './api/sync-routes';
import { Refusal } from './refusal';
import type { Storage } from './storage/storage';
import { Vaults, type RandomBytes } from './vaults';

interface AppOptions extends RouteOptions {
  storage: Storage;
  randomBytes: RandomBytes;
  /** Told of failures that are the server's own, never of refusals. */
  onFailure: (error: Error, path: string) => void;
}

/** The sync API. It holds no socket: serve it, or call its `fetch`. */
export function createApp(options: AppOptions): Hono {
  const { storage, limits, randomBytes, onFailure } = options;
  const app = new Hono();

  app.use(health.path, anyOrigin).use('/sync/*', anyOrigin);
  app.get(health.path, async (c) => {
    c.header('Cache-Control', 'no-store');
    return c.json({ serverId: await storage.serverId() } satisfies HealthReply);
  });
  app.route('/', syncRoutes(new Vaults(storage, limits, randomBytes), options));

  app.notFound((c) => errorResponse(c, 'not_found', 'There is nothing at this address.'));
  app.onError((error, c) => {
    if (error instanceof Refusal) return errorResponse(c, error.code, error.message);
    onFailure(error, c.req.path);
    return errorResponse(c, 'server_error', 'The server failed. Try again later.');
  });
  return app;
}
