import { randomBytes } from 'node:crypto';
import { limits } from '@lifting/protocol';
import { defaultLimits } from './limits';
import { newBatch, newProof } from './testing/api-client';
import { MemoryStorage } from './testing/memory-storage';
import { Vaults } from './vaults';

async function newVault(vaultBytes = defaultLimits.vaultBytes) {
  const storage = new MemoryStorage('server');
  const vaults = new Vaults(storage, { ...defaultLimits, vaultBytes }, randomBytes);
  const { token } = await vaults.issueToken({ proof: newProof(), create: true });
  let head: string | null = null;
  async function pushTiny(count: number) {
    while (count-- > 0) head = (await vaults.push(token, { since: head, batch: newBatch(1) })).cursor;
    return head;
  }
  return { storage, vaults, token, pushTiny };
}

test('an erase in the middle of a pull is not reported as a restored server', async () => {
  const { storage, vaults, token, pushTiny } = await newVault();
  const head = await pushTiny(1);
  const readPage = storage.readPage.bind(storage);
  storage.readPage = async (...args) => {
    await vaults.erase(token, { since: head });
    return readPage(...args);
  };
  await expect(vaults.pull(token, { since: null })).rejects.toMatchObject({ code: 'unauthorized' });
});

test('thousands of tiny batches still come in pages of bounded size', async () => {
  const { vaults, token, pushTiny } = await newVault();
  await pushTiny(4000);
  const page = await vaults.pull(token, { since: null });
  expect(JSON.stringify(page).length).toBeLessThan(limits.pageBytes);
  expect(page.batches.length + page.remaining).toBe(4000);
});

test('tiny batches fill a vault by the rows that they take', async () => {
  const { pushTiny } = await newVault(1000);
  await expect(pushTiny(10)).rejects.toMatchObject({ code: 'vault_full' });
});
