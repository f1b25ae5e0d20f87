import type { Kysely, Updateable } from 'kysely';
import type { PageRange, Storage, StoredBatch, Vault } from './storage';
import type { Tables } from './tables';

/**
 * Every write is a transaction that begins with its vault's row. The lock on that row puts a vault's writes
 * in one order, across all processes.
 */
export class SqlStorage implements Storage {
  constructor(private readonly db: Kysely<Tables>) {}

  async serverId(): Promise<string> {
    const { id } = await this.db.selectFrom('server').select('id').executeTakeFirstOrThrow();
    return id;
  }

  async createVault(id: string): Promise<void> {
    await this.db.transaction().execute((trx) =>
      trx
        .insertInto('vaults')
        .values({ id, head: null, bytes: 0, tokens_issued: 0, erased: 0 })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute(),
    );
  }

  addToken(vaultId: string, tokenHash: string, keep: number): Promise<'added' | 'unknown' | 'erased'> {
    return this.db.transaction().execute(async (trx) => {
      const vault = await trx
        .updateTable('vaults')
        .set((row) => ({ tokens_issued: row('tokens_issued', '+', 1) }))
        .where('id', '=', vaultId)
        .returning(['tokens_issued', 'erased'])
        .executeTakeFirst();
      if (!vault) return 'unknown';
      if (vault.erased) return 'erased';

      const number = vault.tokens_issued;
      await trx.insertInto('tokens').values({ hash: tokenHash, vault_id: vaultId, number }).execute();
      if (number > keep) {
        await trx
          .deleteFrom('tokens')
          .where('vault_id', '=', vaultId)
          .where('number', '<=', number - keep)
          .execute();
      }
      return 'added';
    });
  }

  async vaultOfToken(tokenHash: string): Promise<Vault | undefined> {
    const vault = await this.db
      .selectFrom('tokens')
      .innerJoin('vaults', 'vaults.id', 'tokens.vault_id')
      .select(['id', 'head', 'bytes'])
      .where('hash', '=', tokenHash)
      .executeTakeFirst();
    return vault && { ...vault, bytes: Number(vault.bytes) };
  }

  readPage(vaultId: string, { first, last, bytes }: PageRange): Promise<StoredBatch[]> {
    const batches = this.db.selectFrom('batches').where('vault_id', '=', vaultId);
    const pageEnd = batches
      .where('number', '=', first)
      .select((row) => row('bytes_before', '+', bytes).as('page_end'));
    return batches
      .select(['number', 'size', 'previous', 'cursor', 'format', 'data'])
      .where((row) => row.between('number', first, last))
      .where((row) => row('number', '=', first).or(row('bytes_before', '+', row.ref('size')), '<=', pageEnd))
      .orderBy('number')
      .execute();
  }

  append(vault: Vault, batch: StoredBatch): Promise<boolean> {
    return this.ifUnchanged(vault, { head: batch.cursor, bytes: vault.bytes + batch.size }, async (trx) => {
      await trx
        .insertInto('batches')
        .values({ ...batch, vault_id: vault.id, bytes_before: vault.bytes })
        .execute();
    });
  }

  erase(vault: Vault): Promise<boolean> {
    return this.ifUnchanged(vault, { head: null, bytes: 0, erased: 1 }, async (trx) => {
      await trx.deleteFrom('batches').where('vault_id', '=', vault.id).execute();
      await trx.deleteFrom('tokens').where('vault_id', '=', vault.id).execute();
    });
  }

  /** Changes the vault's row and runs `write` in the same transaction, or does neither. */
  private ifUnchanged(
    { id, head }: Vault,
    change: Updateable<Tables['vaults']>,
    write: (trx: Kysely<Tables>) => Promise<void>,
  ): Promise<boolean> {
    return this.db.transaction().execute(async (trx) => {
      const { numUpdatedRows } = await trx
        .updateTable('vaults')
        .set(change)
        .where('id', '=', id)
        .where('erased', '=', 0)
        .where('head', head === null ? 'is' : '=', head)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) return false;
      await write(trx);
      return true;
    });
  }
}
