import type { Cursor } from '@lifting/protocol';
import { ApiClient, newBatch, newProof, outcome, Refused } from './testing/api-client';
import { describeEachDatabase, describeWithPostgres, testServers } from './testing/suite-resources';

const startServer = testServers();

/** Three devices for each vault push at once, spread over the servers, and note what was acknowledged. */
function racingDevices(urls: () => string[], tokens: string[]) {
  const acknowledged: { token: string; previous: Cursor; cursor: string; data: string }[] = [];
  const setbacks = { conflicts: 0, cutOff: 0 };
  let attempts = 0;

  async function device(token: string, target: number, onAcknowledged: () => void) {
    while (acknowledged.length < target) {
      if (++attempts > 50_000) throw new Error('The servers are not making progress.');
      const api = new ApiClient(urls()[attempts % urls().length]!);
      const previous = acknowledged.findLast((each) => each.token === token)?.cursor ?? null;
      const batch = newBatch(2000);
      try {
        const head = (await api.pullAll(token, previous)).cursor;
        const cursor = await api.push(token, head, batch);
        acknowledged.push({ token, previous: head, cursor, data: batch.data });
        onAcknowledged();
      } catch (error) {
        // A pull that says "reset" means that an acknowledged batch is gone.
        if (error instanceof Refused && error.code !== 'conflict') throw error;
        setbacks[error instanceof Refused ? 'conflicts' : 'cutOff']++;
      }
    }
  }

  return {
    acknowledged,
    setbacks,
    pushUntil: (target: number, onAcknowledged = () => {}) =>
      Promise.all([...tokens, ...tokens, ...tokens].map((token) => device(token, target, onAcknowledged))),
  };
}

describeEachDatabase('several processes', (newDatabase) => {
  test('starting together on an empty database, they agree on one server id', async () => {
    const env = { DATABASE_URL: await newDatabase() };
    const servers = await Promise.all([1, 2, 3, 4].map(() => startServer({ env })));
    const ids = await Promise.all(servers.map(({ url }) => new ApiClient(url).serverId()));
    expect(new Set(ids).size).toBe(1);
  });

  test('racing pushes and a kill -9 of each process lose no acknowledged batch', async () => {
    const env = { DATABASE_URL: await newDatabase() };
    const running = await Promise.all([startServer({ env }), startServer({ env })]);
    const tokens = await Promise.all([1, 2, 3, 4].map(() => new ApiClient(running[0].url).create()));
    const load = racingDevices(() => running.map(({ url }) => url), tokens);

    for (const index of [0, 1]) {
      const start = load.acknowledged.length;
      await load.pushUntil(start + 150, () => {
        if (load.acknowledged.length === start + 100) void running[index]!.stop('SIGKILL');
      });
      running[index] = await startServer({ env });
    }

    expect(load.setbacks.conflicts).toBeGreaterThan(0);
    expect(load.setbacks.cutOff).toBeGreaterThan(0);
    for (const token of tokens) {
      const { batches, cursor } = await new ApiClient(running[0].url).pullAll(token);
      const stored = batches.map(({ previous, data }, index) => ({
        token,
        previous,
        cursor: batches[index + 1]?.previous ?? cursor,
        data,
      }));
      expect(stored).toEqual(
        expect.arrayContaining(load.acknowledged.filter((each) => each.token === token)),
      );
      expect(new Set(batches.map(({ data }) => data)).size).toBe(batches.length);
    }
  });
});

describeWithPostgres('when PostgreSQL crashes', (cluster) => {
  test('the server says so, logs no secret, and recovers with every acknowledged batch', async () => {
    const DATABASE_URL = await cluster().createDatabase();
    // With this setting PostgreSQL would acknowledge a commit before writing it.
    const careless = `${DATABASE_URL}?options=-c%20synchronous_commit%3Doff`;
    const server = await startServer({ env: { DATABASE_URL: careless } });
    const api = new ApiClient(server.url);
    const [proof, unsent] = [newProof(), newBatch()];
    const token = await api.create(proof);
    const batches = Array.from({ length: 20 }, () => newBatch());
    const cursors = await api.pushAll(token, batches);

    await cluster().crash(async () => {
      expect((await api.request('/health')).status).toBe(500);
      expect(await outcome(api.join(proof))).toBe('server_error');
      expect(await outcome(api.push(token, cursors.at(-1)!, unsent))).toBe('server_error');
    });

    expect((await api.pullAll(token)).batches).toMatchObject(batches);
    expect(server.output()).toContain('/sync/push failed');
    for (const secret of [proof, token, unsent.data, new URL(DATABASE_URL).password]) {
      expect(server.output()).not.toContain(secret);
    }
  });
});
