import { createHash } from 'node:crypto';
import { limits as protocolLimits, type CallReply, type CallRequest } from '@lifting/protocol';
import { batchCount, cursorAfter } from './cursor';
import type { Limits } from './limits';
import { Refusal } from './refusal';
import type { Storage, Vault } from './storage/storage';

export type RandomBytes = (length: number) => Uint8Array;

/** What a batch costs beside its data, in a row or a reply. Without it, tiny batches would escape the limits. */
const batchOverheadBytes = 150;
/** Bounds the rows that one pull looks at. */
const batchesPerPage = 500;

/** Proofs and tokens are 256 random bits, so a plain hash is as hard to reverse as a slow one. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

const notTheHead = (): Refusal => new Refusal('conflict', 'The vault has changed. Pull, then try again.');

/** The rules of sync, apart from HTTP and from any one database. */
export class Vaults {
  constructor(
    private readonly storage: Storage,
    private readonly limits: Limits,
    private readonly randomBytes: RandomBytes,
  ) {}

  async issueToken({ proof, create }: CallRequest<'token'>): Promise<CallReply<'token'>> {
    const vaultId = hashSecret(proof);
    if (create) await this.storage.createVault(vaultId);

    const token = Buffer.from(this.randomBytes(32)).toString('base64url');
    const outcome = await this.storage.addToken(vaultId, hashSecret(token), this.limits.tokensPerVault);
    if (outcome === 'unknown') throw new Refusal('unknown_vault', 'No vault has this proof.');
    if (outcome === 'erased') throw new Refusal('erased', 'This vault was erased.');
    return { token };
  }

  async pull(token: string, request: CallRequest<'pull'>): Promise<CallReply<'pull'>> {
    const { since, pageBytes = protocolLimits.pageBytes } = request;
    const vault = await this.open(token);
    if (since === vault.head) return { batches: [], cursor: since, remaining: 0 };

    const seen = batchCount(since);
    const total = batchCount(vault.head);
    const range = {
      first: seen + 1,
      last: Math.min(total, seen + batchesPerPage),
      bytes: Math.min(pageBytes, protocolLimits.largestPageBytes),
    };
    const page = seen < total ? await this.storage.readPage(vault.id, range) : [];
    const last = page.at(-1);
    if (!last || page[0]?.previous !== since) {
      // An erase since the vault was read also leaves no page, and must not look like a restored server.
      await this.open(token);
      throw new Refusal('reset', 'This cursor is not part of the vault. Pull from the start.');
    }
    return {
      batches: page.map(({ previous, format, data }) => ({ previous, format, data })),
      cursor: last.cursor,
      remaining: total - last.number,
    };
  }

  async push(token: string, { since, batch }: CallRequest<'push'>): Promise<CallReply<'push'>> {
    const vault = await this.open(token);
    // Node's decoder skips what it cannot read, so only real base64 comes back the same.
    if (Buffer.from(batch.data, 'base64').toString('base64') !== batch.data) {
      throw new Refusal('bad_request', 'batch.data is not standard, padded base64.');
    }
    if (since !== vault.head) throw notTheHead();

    const size = batch.data.length + batchOverheadBytes;
    if (vault.bytes + size > this.limits.vaultBytes) {
      throw new Refusal('vault_full', `A vault holds at most ${this.limits.vaultBytes} bytes.`);
    }

    const cursor = cursorAfter(since, batch);
    const stored = { ...batch, number: batchCount(cursor), previous: since, cursor, size };
    if (!(await this.storage.append(vault, stored))) throw notTheHead();
    return { cursor };
  }

  async erase(token: string, { since }: CallRequest<'erase'>): Promise<CallReply<'erase'>> {
    const vault = await this.open(token);
    if (since !== vault.head || !(await this.storage.erase(vault))) throw notTheHead();
    return { erased: true };
  }

  private async open(token: string): Promise<Vault> {
    const vault = await this.storage.vaultOfToken(hashSecret(token));
    if (!vault) throw new Refusal('unauthorized', 'This token is not known. Ask for a new one.');
    return vault;
  }
}
