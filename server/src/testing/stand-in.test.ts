import { ApiClient, newBatch, newProof, outcome } from './api-client';
import { createStandIn, type StandInOptions } from './stand-in';

function connect(options?: StandInOptions) {
  const standIn = createStandIn(options);
  return { standIn, api: new ApiClient('http://stand-in', standIn.fetch) };
}

test.each([
  ['fail', 'server_error'],
  ['refuse', 'unauthorized'],
] as const)('set to %s, it answers %s and stores nothing', async (fault, code) => {
  const { standIn, api } = connect();
  const token = await api.create();
  standIn.fault = fault;
  expect(await outcome(api.push(token, null))).toBe(code);
  standIn.fault = undefined;
  expect((await api.pull(token, null)).batches).toEqual([]);
});

test('set to time out, it is silent until the caller gives up', async () => {
  const { standIn, api } = connect();
  standIn.fault = 'timeout';
  await expect(api.request('/health', { signal: AbortSignal.timeout(20) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('restored and refilled, it does not take an old cursor for the new history', async () => {
  const { standIn, api } = connect();
  const token = await api.create();
  const kept = await api.push(token, null);
  const backup = standIn.snapshot();
  const repeated = newBatch();
  const [, lost] = await api.pushAll(token, [newBatch(), repeated], kept);

  standIn.restore(backup);
  await api.pushAll(token, [newBatch(), repeated, newBatch()], kept);
  expect(await outcome(api.pull(token, lost!))).toBe('reset');
  expect((await api.pull(token, kept)).batches).toHaveLength(3);
});

test('having forgotten its tokens, it still knows the proof', async () => {
  const { standIn, api } = connect();
  const proof = newProof();
  const token = await api.create(proof);
  standIn.forgetTokens();
  expect(await outcome(api.pull(token, null))).toBe('unauthorized');
  expect(await outcome(api.pull(await api.join(proof), null))).toBe('ok');
});

test('the same randomness gives the same id, token and cursor', async () => {
  const [proof, batch] = [newProof(), newBatch()];
  async function run() {
    let draws = 0;
    const { api } = connect({ randomBytes: (length) => new Uint8Array(length).fill(++draws) });
    const token = await api.create(proof);
    return [await api.serverId(), token, await api.push(token, null, batch)];
  }
  expect(await run()).toEqual(await run());
});
