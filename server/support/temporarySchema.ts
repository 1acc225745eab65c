import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

const DEFAULT_TEST_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface TemporarySchema {
  /** A value for `DATABASE_URL` whose connections see only this schema. */
  databaseUrl: string;
  client: Client;
  drop: () => Promise<void>;
}

/** Creates an empty schema for a test or a benchmark in the database at `TEST_DATABASE_URL`. */
export async function createTemporarySchema(): Promise<TemporarySchema> {
  const schemaName = `rondo_${randomBytes(8).toString('hex')}`;
  const url = new URL((process.env.TEST_DATABASE_URL as string | undefined) ?? DEFAULT_TEST_DATABASE_URL);
  url.searchParams.set('options', `-c search_path=${schemaName}`);
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(`PostgreSQL at ${url.host} is unreachable; start it or set TEST_DATABASE_URL`, { cause: error });
  }
  await client.query(`CREATE SCHEMA ${schemaName}`);
  return {
    databaseUrl: url.href,
    client,
    async drop() {
      await client.query(`DROP SCHEMA ${schemaName} CASCADE`);
      await client.end();
    },
  };
}
