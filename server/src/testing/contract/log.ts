import { limits } from '@lifting/protocol';
import { newBatch, outcome, type ApiClient } from '../api-client';

export function logContract(api: () => ApiClient) {
  test('an empty vault has no batches and no cursor', async () => {
    expect(await api().pull(await api().create(), null)).toEqual({ batches: [], cursor: null, remaining: 0 });
  });

  test('batches come back as pushed, in order, each with the cursor it was pushed after', async () => {
    const token = await api().create();
    const batches = [newBatch(1), { ...newBatch(2), format: 65_535 }, { format: 1, data: '0001' }];
    const [first, second, head] = await api().pushAll(token, batches);
    const expected = [null, first, second].map((previous, index) => ({ ...batches[index], previous }));

    expect(await api().pull(token, null)).toEqual({ batches: expected, cursor: head, remaining: 0 });
    expect(await api().pull(token, first!)).toEqual({
      batches: expected.slice(1),
      cursor: head,
      remaining: 0,
    });
    expect(await api().pull(token, head!)).toEqual({ batches: [], cursor: head, remaining: 0 });
  });

  test('a page stays within its size, unless it is one larger batch, and says how many follow', async () => {
    const token = await api().create();
    const batches = [100_000, 100_000, 100_000, 400_000, 10, 10].map(newBatch);
    await api().pushAll(token, batches);

    const pulled = await api().pullAll(token);
    expect(pulled.batches).toMatchObject(batches);
    expect(pulled.pages.map((page) => [page.batches.length, page.remaining])).toEqual([
      [2, 4],
      [1, 3],
      [1, 2],
      [2, 0],
    ]);
    expect(JSON.stringify(pulled.pages[0]).length).toBeLessThan(limits.pageBytes);
  });

  test.each([
    [1, 1],
    [600_000, 2],
    [Number.MAX_SAFE_INTEGER, 4],
  ])('a page of %i bytes, or of the most there is, holds %i full batches', async (pageBytes, count) => {
    const token = await api().create();
    await api().pushAll(
      token,
      Array.from({ length: 5 }, () => newBatch(limits.batchBytes)),
    );
    const { batches, remaining } = await api().call('pull', { since: null, pageBytes }, token);
    expect([batches.length, remaining]).toEqual([count, 5 - count]);
  });

  test('a push that is not at the head is refused, so one sent twice is stored once', async () => {
    const token = await api().create();
    const batches = [newBatch(), newBatch()];
    const [first] = await api().pushAll(token, batches);

    for (const since of [null, first!, '2.other', '3.ahead']) {
      expect(await outcome(api().push(token, since, batches[1]))).toBe('conflict');
    }
    expect((await api().pull(token, null)).batches).toMatchObject(batches);
  });

  test('of racing pushes exactly one is stored', async () => {
    const token = await api().create();
    const batches = Array.from({ length: 12 }, () => newBatch());
    const outcomes = await Promise.all(batches.map((batch) => outcome(api().push(token, null, batch))));

    expect(outcomes.filter((each) => each === 'conflict')).toHaveLength(11);
    expect((await api().pull(token, null)).batches).toMatchObject([batches[outcomes.indexOf('ok')]]);
  });

  test.each(['1.other', '2.other', '3.ahead', '0.zero', '-1.x', 'words', `${'9'.repeat(100)}.huge`])(
    'pulling from the unknown cursor %s says to start again',
    async (since) => {
      const token = await api().create();
      expect(await outcome(api().pull(token, since))).toBe('reset');
      await api().pushAll(token, [newBatch(), newBatch()]);
      expect(await outcome(api().pull(token, since))).toBe('reset');
    },
  );

  test('the same batch at the same place has another cursor if the history before it differs', async () => {
    const shared = newBatch();
    const [, one] = await api().pushAll(await api().create(), [newBatch(), shared]);
    const [, other] = await api().pushAll(await api().create(), [newBatch(), shared]);
    expect(one).not.toBe(other);
  });
}
