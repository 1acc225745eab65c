import { setUpTestDatabase } from './testServer';
import { completeReminder } from '../../src/commands/reminders/completeReminder';
import { loadHistory } from '../../src/commands/reminders/history';
import { createHttpShareApi } from '../../src/services/shareApi/httpShareApi';
import { getChannelState } from '../../src/sync/channels';
import { getStatus, startSharedList, syncDevices } from '../../test/syncHelpers';
import { stopTestApps } from '../../test/testApp';

const database = setUpTestDatabase();

afterEach(stopTestApps);

/** Returns every value of every table as bytes, both as stored and decoded from base64url. */
async function dumpTables(): Promise<Buffer> {
  const { client } = database.schema;
  const { rows: tables } = await client.query('SELECT tablename FROM pg_tables WHERE schemaname = current_schema()');
  const values: unknown[] = [];
  for (const { tablename } of tables) {
    values.push(...(await client.query({ text: `SELECT * FROM ${tablename}`, rowMode: 'array' })).rows.flat());
  }
  return Buffer.concat(
    values.flatMap((value) =>
      Buffer.isBuffer(value) ? [value] : [Buffer.from(String(value)), Buffer.from(String(value), 'base64url')],
    ),
  );
}

test('two apps share a list across a server restart', async () => {
  const server = await database.startInstance();
  const { owner, member, shareId, reminderId } = await startSharedList({ shareApi: createHttpShareApi(server.url) });
  await server.close();
  await completeReminder(member.context, reminderId);
  await member.refresh();
  expect(getStatus(member, shareId)).toBe('waiting');

  await database.startInstance({ port: Number(new URL(server.url).port) });
  await syncDevices(member, owner);

  expect(owner.getReminder(reminderId)).toMatchObject({ title: 'Water filter', nextDue: '2027-02-11' });
  expect(await loadHistory(owner.context, reminderId)).toMatchObject([{ actorName: 'Ben' }]);
});

test('a dump of the tables holds no title, name, key or token', async () => {
  const { url } = await database.startInstance();
  const { owner, member, shareId, reminderId } = await startSharedList({ shareApi: createHttpShareApi(url) });
  await completeReminder(owner.context, reminderId);
  await syncDevices(owner, member);
  const shares = [owner, member].map(({ context }) => getChannelState(context, shareId).share);
  const secrets = shares.flatMap(({ key, token }) => [key, token]);

  const dump = await dumpTables();

  expect(dump.includes(shareId)).toBe(true);
  const rawSecrets = secrets.map((secret) => Buffer.from(secret, 'base64url'));
  const forbiddenValues = ['Water filter', 'Our flat', 'Anna"', '"Ben"', reminderId, ...secrets, ...rawSecrets];
  expect(forbiddenValues.filter((value) => dump.includes(value))).toEqual([]);
});
