import { newBatch, newProof, outcome, type ApiClient } from '../api-client';

export function tokenContract(api: () => ApiClient, { tokensPerVault }: { tokensPerVault: number }) {
  test('the health check gives the same id every time', async () => {
    expect(await api().serverId()).toBe(await api().serverId());
  });

  test('joining with a wrong code makes no vault', async () => {
    const proof = newProof();
    expect(await outcome(api().join(proof))).toBe('unknown_vault');
    expect(await outcome(api().join(proof))).toBe('unknown_vault');
  });

  test('joining, or creating again after a lost reply, opens the same vault with a new token', async () => {
    const proof = newProof();
    const first = await api().create(proof);
    const cursor = await api().push(first, null);

    for (const token of [await api().join(proof), await api().create(proof)]) {
      expect(token).not.toBe(first);
      expect((await api().pull(token, null)).cursor).toBe(cursor);
    }
  });

  test('past the limit on tokens, the oldest gives way', async () => {
    const proof = newProof();
    const neighbour = await api().create();
    const tokens = [await api().create(proof)];
    while (tokens.length < tokensPerVault + 2) tokens.push(await api().join(proof));

    const outcomes = await Promise.all(tokens.map((token) => outcome(api().pull(token, null))));
    expect(outcomes).toEqual(['unauthorized', 'unauthorized', ...Array(tokensPerVault).fill('ok')]);
    expect(await outcome(api().pull(neighbour, null))).toBe('ok');
  });

  test('racing to create one vault leaves no more tokens than the limit', async () => {
    const proof = newProof();
    const tokens = await Promise.all(Array.from({ length: 10 }, () => api().create(proof)));
    const outcomes = await Promise.all(tokens.map((token) => outcome(api().pull(token, null))));
    expect(outcomes.filter((each) => each === 'ok')).toHaveLength(tokensPerVault);
  });

  test.each(['pull', 'push', 'erase'] as const)('%s needs a token, and a proof is not one', async (name) => {
    const proof = newProof();
    await api().create(proof);
    for (const token of [undefined, 'made-up', proof]) {
      expect(await outcome(api().call(name, { since: null, batch: newBatch() }, token))).toBe('unauthorized');
    }
  });

  test("one vault's token reads and writes nothing of another's", async () => {
    const [mine, theirs] = [await api().create(), await api().create()];
    const [theirFirst, theirHead] = await api().pushAll(theirs, [newBatch(), newBatch()]);
    const before = await api().pull(theirs, null);
    expect((await api().pull(mine, null)).batches).toEqual([]);

    const myBatches = [newBatch(), newBatch()];
    const [, myHead] = await api().pushAll(mine, myBatches);
    expect(await outcome(api().pull(mine, theirFirst!))).toBe('reset');
    expect(await outcome(api().push(mine, theirHead!))).toBe('conflict');
    expect(await outcome(api().erase(mine, theirHead!))).toBe('conflict');
    expect((await api().pull(mine, null)).batches).toMatchObject(myBatches);

    await api().erase(mine, myHead!);
    expect(await api().pull(theirs, null)).toEqual(before);
  });
}
