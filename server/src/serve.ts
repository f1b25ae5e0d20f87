import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getConnInfo } from '@hono/node-server/conninfo';
import { clientAddress } from './api/client-address';
import { createApp } from './app';
import { listen } from './listen';
import type { Settings } from './settings';
import { describeDatabase, openDatabase } from './storage/database';
import { SqlStorage } from './storage/sql-storage';
import { webApp } from './web-app';

/** Serves until it is told to stop. Requests are not logged, and a failure only by its path and stack. */
export async function serve(settings: Settings, untilStopped: () => Promise<unknown>): Promise<void> {
  const { host, port, database, webRoot, trustedProxies, limits } = settings;
  const db = await openDatabase(database);
  try {
    const app = createApp({
      storage: new SqlStorage(db),
      limits,
      randomBytes,
      now: () => performance.now(),
      addressOf: (c) =>
        clientAddress(getConnInfo(c).remote.address ?? '', c.req.header('x-forwarded-for'), trustedProxies),
      // Not the whole error: a database driver attaches the row that it could not write.
      onFailure: (error, path) =>
        console.error(`${new Date().toISOString()} ${encodeURI(path)} failed: ${error.stack}`),
    });
    const hasWebApp = existsSync(join(webRoot, 'index.html'));
    if (hasWebApp) app.route('/', webApp(webRoot));

    const listener = await listen(app, host, port);
    const stopped = untilStopped();
    console.log(`Keeping sync data in ${describeDatabase(database)}`);
    if (!hasWebApp) console.log(`Serving the sync API alone: there is no web app in ${webRoot}`);
    console.log(`Listening on ${listener.url}`);

    await stopped;
    await listener.close();
  } finally {
    await db.destroy();
  }
  console.log('Stopped');
}
