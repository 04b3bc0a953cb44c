import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';

const ENV_FILE = new URL('../.env', import.meta.url);
const fileSettings = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
const SERVER_URL =
  process.env.DATABASE_URL ?? fileSettings.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432';

export function getDatabaseUrl(name) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery(text, values: unknown[] = []) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return (await client.query<Record<string, string>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the new database's name, which is `prefix` with a random suffix. */
export async function createTestDatabase(prefix, template = 'template0') {
  const name = `${prefix}_${randomBytes(4).toString('hex')}`;
  await runAdminQuery(`create database ${name} template ${template}`);
  // The data is disposable, so commits need not wait for the disk.
  await runAdminQuery(`alter database ${name} set synchronous_commit = off`);
  return name;
}

/** Dropping databases concurrently lets PostgreSQL share the checkpoint that each drop forces. */
export async function dropTestDatabases(prefix) {
  const rows = await runAdminQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  const pool = new pg.Pool({ connectionString: getDatabaseUrl('postgres'), max: 4 });
  await Promise.all(rows.map(({ datname }) => pool.query(`drop database ${datname} with (force)`)));
  await pool.end();
}
