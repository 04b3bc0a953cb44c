import { Client, escapeIdentifier, escapeLiteral } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export function getDatabaseName(databaseUrl: URL): string {
  return decodeURIComponent(databaseUrl.pathname.slice(1));
}

/** Runs `sql` in the maintenance database of the server that holds `databaseUrl`. */
async function runQuery(databaseUrl: URL, sql: string): Promise<Record<string, string | null>[]> {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  const client = new Client({
    connectionString: maintenanceUrl.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${databaseUrl.host} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    );
  });
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

async function findDatabase(databaseUrl: URL): Promise<{ comment?: string | null } | undefined> {
  const [row] = await runQuery(
    databaseUrl,
    `SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database
     WHERE datname = ${escapeLiteral(getDatabaseName(databaseUrl))}`,
  );
  return row;
}

function quoteName(databaseUrl: URL): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  if (await findDatabase(databaseUrl)) return;
  await runQuery(databaseUrl, `CREATE DATABASE ${quoteName(databaseUrl)}`);
}

export async function dropDatabase(databaseUrl: URL): Promise<void> {
  await runQuery(databaseUrl, `DROP DATABASE IF EXISTS ${quoteName(databaseUrl)} WITH (FORCE)`);
}

export async function readDatabaseComment(databaseUrl: URL): Promise<string | null> {
  return (await findDatabase(databaseUrl))?.comment ?? null;
}

export async function writeDatabaseComment(databaseUrl: URL, comment: string): Promise<void> {
  const sql = `COMMENT ON DATABASE ${quoteName(databaseUrl)} IS ${escapeLiteral(comment)}`;
  await runQuery(databaseUrl, sql);
}
