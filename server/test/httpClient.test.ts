import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { buildEnvelope } from './testServer';
import { createHttpShareApi, parseServerUrl } from '../../src/services/shareApi/httpShareApi';

const ACCESS = { shareId: 's'.repeat(22), token: 't'.repeat(43) };

let server: Server | undefined;

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
  server = undefined;
});

async function startFaultyServer(listener: RequestListener): Promise<string> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test.each([
  ['https://share.example/', 'https://share.example'],
  ['https://example.test/rondo', 'https://example.test/rondo'],
  ['http://localhost:8787', 'http://localhost:8787'],
  ['http://share.example', null],
  ['http://localhost.example', null],
  ['http://localhost:1@share.example', null],
  [undefined, null],
])('the server address %s is read as %s', (address, expectedUrl) => {
  expect(parseServerUrl(address)).toBe(expectedUrl);
});

test('a server that does not answer is unreachable after the timeout', async () => {
  const api = createHttpShareApi(await startFaultyServer(() => undefined), 50);

  await expect(api.getList(ACCESS, null)).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([200, 502])('an HTML page with status %i acknowledges nothing', async (statusCode) => {
  const api = createHttpShareApi(
    await startFaultyServer((_request, response) => response.writeHead(statusCode).end('<p>')),
  );

  await expect(api.postChanges(ACCESS, [buildEnvelope()])).rejects.toMatchObject({ code: 'serverError' });
  await expect(api.getList(ACCESS, null)).rejects.toMatchObject({ code: 'serverError' });
});
