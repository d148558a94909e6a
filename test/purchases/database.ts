import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

/** The PostgreSQL in which tests make and drop databases of their own. */
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres';

export async function query(url, text, values = []) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(adminUrl = DATABASE_URL) {
  const name = `lanterm_test_${randomBytes(8).toString('hex')}`;
  await query(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    query: (text, values = []) => query(url.href, text, values),
    drop: () => query(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
