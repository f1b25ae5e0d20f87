import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import Database from 'libsql';

const lockTimeoutMs = 5000;
const lockRetryMs = 20;

/** Makes Kysely migrate inside a transaction, which also keeps out other processes that start with this one. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Of two processes that switch a new file at once, SQLite fails one without waiting for the lock. */
async function switchToWriteAheadLog(database: Database.Database): Promise<void> {
  for (let waited = 0; ; waited += lockRetryMs) {
    try {
      database.exec('pragma journal_mode = wal');
      return;
    } catch (error) {
      const busy = error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';
      if (!busy || waited >= lockTimeoutMs) throw error;
      await sleep(lockRetryMs);
    }
  }
}

/**
 * Takes the write lock at once: a transaction that reads first fails, without waiting, if another one writes.
 * It goes through `exec` because libsql leaves a prepared statement running when it times out on a lock, and
 * then no commit succeeds. So every write has to be in a transaction.
 */
function beginStatement(database: Database.Database): SqliteStatement {
  return {
    reader: false,
    all: () => [],
    *iterate() {},
    run() {
      database.exec('begin immediate');
      return { changes: 0, lastInsertRowid: 0 };
    },
  };
}

async function openFile(file: string): Promise<SqliteDatabase> {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file, { timeout: lockTimeoutMs });
  // Holds for a new file only. A full batch is written a quarter faster than in 4 KB pages, and a small one as fast.
  database.exec('pragma page_size = 16384');
  await switchToWriteAheadLog(database);
  // A commit waits for the disk (fullfsync is how on macOS), and an erased batch is overwritten.
  database.exec('pragma synchronous = full; pragma fullfsync = on; pragma secure_delete = on');

  // Kysely prepares each query anew, and the server has only a dozen.
  const statements = new Map([['begin', beginStatement(database)]]);
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(sql) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
    close() {
      // libsql keeps the file open while any statement lives, so closing alone would leave commits in the log.
      database.exec('pragma wal_checkpoint(truncate)');
      database.close();
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const dialect = new SqliteDialect({ database: () => openFile(file) });
  return Object.assign(dialect, { createAdapter: () => new TransactionalAdapter() });
}
