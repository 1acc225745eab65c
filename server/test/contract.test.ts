import { buildEnvelope, readAllChanges, setUpTestDatabase, SMALL_LIMITS } from './testServer';
import { createFakeShareApi } from '../../dev/fakes/fakeShareApi';
import type { Grant } from '../../src/domain/sharing/protocol';
import { createHttpShareApi } from '../../src/services/shareApi/httpShareApi';
import type { ShareApi } from '../../src/services/shareApi/shareApi';

const database = setUpTestDatabase();

async function expectFailure(request: Promise<unknown>, code: string) {
  await expect(request).rejects.toMatchObject({ code });
}

describe.each([
  ['the server', async () => createHttpShareApi((await database.startInstance({ limits: SMALL_LIMITS })).url)],
  ['the fake', async () => createFakeShareApi(SMALL_LIMITS)],
])('%s', (_name, createApi) => {
  let api: ShareApi;
  let owner: Grant;

  beforeAll(async () => {
    api = await createApi();
  });
  beforeEach(async () => {
    owner = await api.createList();
  });

  test('creates an empty list with its owner', async () => {
    const members = [{ id: owner.memberId, isOwner: true, profile: null }];

    const page = await api.getList(owner, null);

    expect(page).toEqual({ changes: [], cursor: '0', hasMore: false, memberId: owner.memberId, members });
  });

  test('returns the changes in order, in pages', async () => {
    const changes = Array.from({ length: 12 }, () => buildEnvelope());

    await api.postChanges(owner, changes);

    expect(await api.getList(owner, null)).toMatchObject({ changes: changes.slice(0, 5), hasMore: true });
    expect((await readAllChanges(api, owner)).changes).toEqual(changes);
  });

  test('ends a page at its size limit', async () => {
    await api.postChanges(
      owner,
      Array.from({ length: 3 }, () => buildEnvelope({ payload: 'x'.repeat(5_000) })),
    );

    expect((await api.getList(owner, null)).changes).toHaveLength(2);
  });

  test('ignores a repeated change', async () => {
    const changes = [buildEnvelope()];
    await api.postChanges(owner, changes);
    const { cursor } = await api.getList(owner, null);

    await api.postChanges(owner, changes);

    expect(await api.getList(owner, cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
  });

  test('keeps only the bytewise greatest version of a record', async () => {
    const { key } = buildEnvelope();

    for (const version of ['1-A', '1-a', '1-B']) await api.postChanges(owner, [buildEnvelope({ key, version })]);

    expect((await readAllChanges(api, owner)).changes).toMatchObject([{ version: '1-a' }]);
  });

  test('delivers a replaced record to a reader who has passed it', async () => {
    const first = buildEnvelope();
    await api.postChanges(owner, [first, buildEnvelope()]);
    const { cursor } = await api.getList(owner, null);

    await api.postChanges(owner, [{ ...first, version: '2' }]);

    expect((await api.getList(owner, cursor)).changes).toEqual([{ ...first, version: '2' }]);
  });

  test('refuses a cursor beyond the log', () => expectFailure(api.getList(owner, '7'), 'cursorExpired'));

  test('refuses a malformed token', () => expectFailure(api.getList({ ...owner, token: 'x' }, null), 'unauthorized'));

  test.each([
    ['no change', []],
    ['a malformed key', [buildEnvelope({ key: 'short' })]],
    ['one key twice', Array(2).fill(buildEnvelope())],
    ['too many changes', Array.from({ length: 201 }, () => buildEnvelope())],
  ])('refuses a request with %s', (_description, changes) =>
    expectFailure(api.postChanges(owner, changes), 'invalidRequest'),
  );

  test('stores nothing of a request that would overfill the list', async () => {
    const changes = [buildEnvelope(), buildEnvelope({ payload: 'x'.repeat(20_000) })];

    await expectFailure(api.postChanges(owner, changes), 'listFull');

    expect((await api.getList(owner, null)).changes).toEqual([]);
  });

  test('frees the space of a replaced record', async () => {
    const large = buildEnvelope({ payload: 'x'.repeat(15_000) });
    await api.postChanges(owner, [large]);

    await api.postChanges(owner, [buildEnvelope({ key: large.key, version: '2' })]);

    await expect(api.postChanges(owner, [buildEnvelope({ payload: large.payload })])).resolves.toBeUndefined();
  });

  test('opens no other list with the token of one list', async () => {
    const other = await api.createList();
    const invitee = await api.createInvitation(other);
    const access = { shareId: other.shareId, token: owner.token };

    await expectFailure(api.getList(access, null), 'forbidden');
    await expectFailure(api.postChanges(access, [buildEnvelope()]), 'forbidden');
    await expectFailure(api.saveProfile(access, 'profile'), 'forbidden');
    await expectFailure(api.createInvitation(access), 'forbidden');
    await expectFailure(api.removeMember(access, invitee.memberId), 'forbidden');
    await expectFailure(api.deleteList(access), 'forbidden');
  });

  test('lets an invitee write changes and a profile', async () => {
    const invitee = await api.createInvitation(owner);

    await api.postChanges(invitee, [buildEnvelope()]);
    await api.saveProfile(invitee, 'sealed');

    const members = [{ profile: null }, { id: invitee.memberId, isOwner: false, profile: 'sealed' }];
    expect(await api.getList(owner, null)).toMatchObject({ cursor: '1', members });
  });

  test('reserves inviting, removing others and deleting for the owner', async () => {
    const [first, second] = [await api.createInvitation(owner), await api.createInvitation(owner)];

    await expectFailure(api.createInvitation(first), 'forbidden');
    await expectFailure(api.removeMember(first, second.memberId), 'forbidden');
    await expectFailure(api.removeMember(first, owner.memberId), 'forbidden');
    await expectFailure(api.deleteList(first), 'forbidden');
  });

  test('revokes one token and keeps the others', async () => {
    const [revoked, kept] = [await api.createInvitation(owner), await api.createInvitation(owner)];

    await api.removeMember(owner, revoked.memberId);

    await expectFailure(api.getList(revoked, null), 'forbidden');
    expect((await api.getList(kept, null)).members).toHaveLength(2);
  });

  test('lets a member leave, but not the owner', async () => {
    const invitee = await api.createInvitation(owner);

    await api.removeMember(invitee, invitee.memberId);

    await expectFailure(api.getList(invitee, null), 'forbidden');
    await expectFailure(api.removeMember(owner, owner.memberId), 'forbidden');
  });

  test('limits the members of a list', async () => {
    await Promise.all([api.createInvitation(owner), api.createInvitation(owner)]);

    await expectFailure(api.createInvitation(owner), 'tooManyMembers');
  });

  test('ends all access when the list is deleted', async () => {
    const invitee = await api.createInvitation(owner);

    await api.deleteList(owner);

    await expectFailure(api.getList(invitee, null), 'forbidden');
  });
});
