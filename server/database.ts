import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Pool, type PoolClient } from 'pg';

export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}

export function openPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    query_timeout: 15_000,
    // Frees the rows of a server that vanished without closing its connections.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Unheard, a lost connection would end the process. Its query fails, and the pool replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

export async function inTransaction<T>(
  pool: Pool,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, even when it is the connection that failed.
    client.release(true);
    throw error;
  }
}
