import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';
import { ApiClient, newBatch, outcome } from '../testing/api-client';
import { suiteFolder, testServers } from '../testing/suite-resources';
import written from './fixtures/version-1.json';

const path = suiteFolder();
const startServer = testServers();
const serveFile = (name: string) => startServer({ env: { DATABASE_URL: path(name) } });
const copyFixture = (name: string) => copyFileSync(join(__dirname, 'fixtures/version-1.db'), path(name));

function execute(name: string, sql: string) {
  const database = new Database(path(name));
  database.exec(sql);
  database.close();
}

// The fixture is never written again: it stands for the databases that hosts already have.
test('a database of version 1 opens whole', async () => {
  copyFixture('old.db');
  const api = new ApiClient((await serveFile('old.db')).url);
  const { batches, cursor } = written;

  expect(await api.serverId()).toBe(written.serverId);
  for (const token of [written.token, await api.join(written.proof)]) {
    expect(await api.pull(token, null)).toEqual({ batches, cursor, remaining: 0 });
  }
  expect((await api.pull(written.token, batches[2]!.previous)).batches).toEqual(batches.slice(2));
  expect(await outcome(api.push(written.token, cursor))).toBe('ok');
  expect((await api.pull(await api.join(written.emptyProof), null)).batches).toEqual([]);
  expect(await outcome(api.join(written.erasedProof))).toBe('erased');
});

test('a database of a later version is refused', async () => {
  copyFixture('later.db');
  execute('later.db', "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')");
  await expect(serveFile('later.db')).rejects.toThrow('a later version');
});

test('a migration that fails halfway leaves nothing behind', async () => {
  execute('clash.db', 'create table batches (id)');
  await expect(serveFile('clash.db')).rejects.toThrow('already exists');
  execute('clash.db', 'drop table batches');
  expect((await fetch(`${(await serveFile('clash.db')).url}/health`)).status).toBe(200);
});

test('a backup of a running server restores as the same server, which tells devices ahead of it', async () => {
  const live = new ApiClient((await serveFile('live.db')).url);
  const [token, batch] = [await live.create(), newBatch()];
  const backedUp = await live.push(token, null, batch);
  execute('live.db', `vacuum into '${path('backup.db')}'`);
  const later = await live.push(token, backedUp);

  const restored = new ApiClient((await serveFile('backup.db')).url);
  expect(await restored.serverId()).toBe(await live.serverId());
  expect((await restored.pull(token, null)).batches).toMatchObject([batch]);
  expect(await outcome(restored.pull(token, later))).toBe('reset');
});

test('once the server has stopped, its one file holds everything', async () => {
  const server = await serveFile('stopped.db');
  const api = new ApiClient(server.url);
  const token = await api.create();
  const cursor = await api.push(token, null);
  await server.stop();

  copyFileSync(path('stopped.db'), path('copy.db'));
  expect((await new ApiClient((await serveFile('copy.db')).url).pull(token, null)).cursor).toBe(cursor);
});

test('writes work again once another program lets go of the file', async () => {
  const api = new ApiClient((await serveFile('locked.db')).url);
  const token = await api.create();
  const other = new Database(path('locked.db'));

  other.exec('begin immediate');
  expect(await outcome(api.create())).toBe('server_error');
  expect(await outcome(api.pull(token, null))).toBe('ok');
  other.exec('rollback');
  expect(await outcome(api.push(token, null))).toBe('ok');
});
