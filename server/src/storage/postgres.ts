import { CompiledQuery, PostgresDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

/** What the queries rely on, whatever the database's own defaults are. */
const sessionSetup = CompiledQuery.raw(`
  set default_transaction_isolation = 'read committed';
  set idle_in_transaction_session_timeout = '10s';
  select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off'
`);

export function postgresDialect(connectionString: string): Dialect {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000, keepAlive: true });
  // A lost connection fails the query that meets it, and the pool opens another. It also emits an event,
  // which would end the process if nothing listened.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return new PostgresDialect({
    pool,
    onCreateConnection: async (connection) => {
      await connection.executeQuery(sessionSetup);
    },
  });
}
