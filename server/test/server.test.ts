import { buildEnvelope, readAllChanges, setUpTestDatabase } from './testServer';
import { SHARE_LIMITS } from '../../src/domain/sharing/protocol';
import { createHttpShareApi } from '../../src/services/shareApi/httpShareApi';
import { parseConfig } from '../src/config';
import type { ServerOptions } from '../src/server';
import { spawnServer } from '../support/serverProcess';

const database = setUpTestDatabase();

async function startWithList(options?: Partial<ServerOptions>) {
  const server = await database.startInstance(options);
  const api = createHttpShareApi(server.url);
  const owner = await api.createList();
  const postBody = (body: string) =>
    fetch(`${server.url}/lists/${owner.shareId}/changes`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': 'application/json' },
      body,
    });
  return { server, api, owner, postBody };
}

describe('several instances', () => {
  test('migrate one database at the same time', async () => {
    await Promise.all([database.startInstance(), database.startInstance(), database.startInstance()]);

    expect((await database.schema.client.query('SELECT * FROM migrations')).rowCount).toBe(1);
  });

  test('let a cursor skip nothing under concurrent writers', async () => {
    const { api, owner } = await startWithList({ limits: { ...SHARE_LIMITS, changesPerPage: 7 } });
    const apis = [api, createHttpShareApi((await database.startInstance()).url)];
    const batches = Array.from({ length: 100 }, () => [buildEnvelope(), buildEnvelope()]);
    let isWriting = true;
    const writes = Promise.all(batches.map((batch, index) => apis[index % 2].postChanges(owner, batch)));
    void writes.finally(() => (isWriting = false));

    const receivedKeys: string[] = [];
    let cursor = null;
    for (let isLastRead = false; !isLastRead;) {
      isLastRead = !isWriting;
      const result = await readAllChanges(api, owner, cursor);
      receivedKeys.push(...result.changes.map(({ key }) => key));
      cursor = result.cursor;
    }

    expect(receivedKeys.sort()).toEqual(
      batches
        .flat()
        .map(({ key }) => key)
        .sort(),
    );
  });
});

describe('refusals', () => {
  test('an oversized body gets 413 with the limit', async () => {
    const { postBody } = await startWithList({ limits: { ...SHARE_LIMITS, bodyBytes: 100 } });

    const response = await postBody(JSON.stringify({ changes: [buildEnvelope({ payload: 'x'.repeat(100) })] }));

    expect(response.status).toBe(413);
    expect(await response.json()).toEqual({ error: 'bodyTooLarge', message: 'A body has at most 100 bytes' });
  });

  test('malformed JSON gets 400', async () => {
    const { postBody } = await startWithList();

    expect((await postBody('{"changes":')).status).toBe(400);
  });

  test('too many requests get 429 with the time to wait', async () => {
    const { api, owner } = await startWithList({ requestsPerMinute: 1 });
    await api.getList(owner, null);

    const error = await api.getList(owner, null).catch((reason) => reason);

    expect(error.code).toBe('rateLimited');
    expect(error.retryAfterMs).toBeGreaterThan(0);
  });

  test('creating lists has its own rate limit', async () => {
    const { api } = await startWithList({ listCreationsPerHour: 1 });

    await expect(api.createList()).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

test('the log holds no token and no list identifier', async () => {
  const lines: string[] = [];
  const logStream = { write: (line: string) => void lines.push(line) };
  const { server, api, owner, postBody } = await startWithList({ logLevel: 'info', logStream });

  await api.getList(owner, null);
  await postBody(`{${owner.token}`);
  await fetch(`${server.url}/unknown/${owner.token}`);
  await server.close();

  expect(lines.join()).toContain('/lists/:shareId');
  expect(lines.join()).not.toContain(owner.token);
  expect(lines.join()).not.toContain(owner.shareId);
});

test('the invitation page links to the app and may make no request', async () => {
  const { url } = await database.startInstance();

  const response = await fetch(`${url}/join`, { headers: { 'Accept-Language': 'de-DE' } });

  expect(await response.text()).toMatch(/In Rondo öffnen[^]*'rondo:\/\/join' \+ location\.hash/);
  expect(response.headers.get('Content-Security-Policy')).toMatch(/^default-src 'none';/);
});

test('only a configured origin passes the browser preflight', async () => {
  const corsOrigin = 'http://localhost:8081';
  const servers = [await database.startInstance({ corsOrigin }), await database.startInstance()];

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/lists`, { method: 'OPTIONS' })));

  expect(responses.map(({ ok, headers }) => [ok, headers.get('Access-Control-Allow-Origin')])).toEqual([
    [true, corsOrigin],
    [false, null],
  ]);
});

test('closing finishes a running request', async () => {
  const { server, api, owner } = await startWithList();
  const { client } = database.schema;
  await client.query('BEGIN');
  await client.query('SELECT FROM lists WHERE id = $1 FOR UPDATE', [owner.shareId]);
  const write = api.postChanges(owner, [buildEnvelope()]);
  const blockedSql = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  while ((await client.query(blockedSql)).rowCount === 0);

  const closing = server.close();
  await client.query('COMMIT');

  await expect(write).resolves.toBeUndefined();
  await closing;
});

describe('the entry point', () => {
  test('reports its health and exits cleanly on SIGTERM', async () => {
    const server = spawnServer({ DATABASE_URL: database.schema.databaseUrl });
    try {
      expect(await (await fetch(`${await server.ready}/health`)).json()).toEqual({ status: 'ok' });
    } finally {
      server.terminate();
    }

    expect((await server.exit).exitCode).toBe(0);
  });

  test('stops when DATABASE_URL is missing', async () => {
    const { exitCode, errorOutput } = await spawnServer({}).exit;

    expect([exitCode, errorOutput]).toEqual([1, expect.stringMatching(/^DATABASE_URL is not set/)]);
  });

  test('stops when DATABASE_URL is unreachable, without printing its password', async () => {
    const closedServer = await database.startInstance();
    await closedServer.close();
    const databaseUrl = `postgres://user:hunter2@${new URL(closedServer.url).host}/rondo`;

    const { exitCode, errorOutput } = await spawnServer({ DATABASE_URL: databaseUrl }).exit;

    expect([exitCode, errorOutput]).toEqual([1, expect.stringContaining('DATABASE_URL is unreachable')]);
    expect(errorOutput).not.toContain('hunter2');
  });

  test('names an invalid variable', () => {
    expect(() => parseConfig({ DATABASE_URL: database.schema.databaseUrl, PORT: 'http' })).toThrow('PORT');
  });
});
