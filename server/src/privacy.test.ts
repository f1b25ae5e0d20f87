import { existsSync, readFileSync } from 'node:fs';
import { ApiClient, newBatch, newProof, outcome } from './testing/api-client';
import { query } from './testing/postgres-cluster';
import { describeEachDatabase, testServers } from './testing/suite-resources';

const startServer = testServers();

/** Every row of every table on PostgreSQL; every byte of the files on SQLite. */
async function contentsOf(database: string) {
  if (!database.startsWith('postgres:')) {
    const files = [database, `${database}-wal`].filter(existsSync);
    return files.map((file) => readFileSync(file, 'latin1')).join();
  }
  const tables = await query(database, "select tablename from pg_tables where schemaname = 'public'");
  const rows = tables.map(({ tablename }) => query(database, `select * from ${tablename}`));
  return JSON.stringify(await Promise.all(rows));
}

describeEachDatabase('what is kept', (newDatabase) => {
  test('the database holds no proof or token, and the log no body either', async () => {
    const server = await startServer({ env: { DATABASE_URL: await newDatabase() } });
    const api = new ApiClient(server.url);
    const [proof, wrongProof, batch] = [newProof(), newProof(), newBatch()];
    const token = await api.create(proof);
    await api.push(token, null, batch);
    await outcome(api.push(token, null, batch));
    await outcome(api.join(wrongProof));
    await outcome(api.call('token', `{"proof":"${proof}",`));
    await server.stop();

    const stored = await contentsOf(server.database);
    expect(stored).toContain(batch.data);
    for (const secret of [proof, wrongProof, token]) expect(stored + server.output()).not.toContain(secret);
    expect(server.output()).not.toContain(batch.data);
  });

  test('nothing of an erased batch is left', async () => {
    const server = await startServer({ env: { DATABASE_URL: await newDatabase() } });
    const api = new ApiClient(server.url);
    const [token, batch] = [await api.create(), { format: 1, data: 'SeAl'.repeat(20_000) }];
    const head = await api.push(token, null, batch);
    const sample = 'SeAlSeAlSeAl';
    expect(await contentsOf(server.database)).toContain(sample);

    await api.erase(token, head);
    await server.stop();
    expect(await contentsOf(server.database)).not.toContain(sample);
  });
});
