import { randomBytes } from 'node:crypto';

import { SHARE_LIMITS, type Envelope } from '../../src/domain/sharing/protocol';
import type { ShareAccess, ShareApi } from '../../src/services/shareApi/shareApi';
import { parseConfig } from '../src/config';
import { startServer, type RunningServer, type ServerOptions } from '../src/server';
import { createTemporarySchema, type TemporarySchema } from '../support/temporarySchema';

export const SMALL_LIMITS = {
  ...SHARE_LIMITS,
  listBytes: 20_000,
  membersPerList: 3,
  changesPerPage: 5,
  pageBytes: 8_000,
};

export interface TestDatabase {
  schema: TemporarySchema;
  /** Starts an instance on a free loopback port. It is closed after the last test of the file. */
  startInstance: (options?: Partial<ServerOptions>) => Promise<RunningServer>;
}

/** Gives the calling test file its own schema. */
export function setUpTestDatabase(): TestDatabase {
  const servers: RunningServer[] = [];
  const database: TestDatabase = {
    schema: undefined,
    async startInstance(options) {
      const config = parseConfig({ DATABASE_URL: database.schema.databaseUrl, PORT: '0', LOG_LEVEL: 'silent' });
      const server = await startServer({ ...config, requestsPerMinute: 1e6, listCreationsPerHour: 1e6, ...options });
      servers.push(server);
      return server;
    },
  };
  beforeAll(async () => {
    database.schema = await createTemporarySchema();
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await database.schema?.drop();
  });
  return database;
}

export function buildEnvelope(fields: Partial<Envelope> = {}): Envelope {
  return { key: randomBytes(16).toString('base64url'), version: '1', payload: 'ciphertext', ...fields };
}

export async function readAllChanges(api: ShareApi, access: ShareAccess, firstCursor: string | null = null) {
  const changes: Envelope[] = [];
  for (let cursor = firstCursor; ;) {
    const page = await api.getList(access, cursor);
    changes.push(...page.changes);
    cursor = page.cursor;
    if (!page.hasMore) return { changes, cursor };
  }
}
