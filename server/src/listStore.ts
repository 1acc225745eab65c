import { createHash, randomBytes } from 'node:crypto';

import { DatabaseError, type Pool, type PoolClient } from 'pg';

import { runInTransaction } from './database';
import { LIST_FULL_STATE } from './migrations';
import { Refusal } from './refusal';
import { ID_BYTES, TOKEN_BYTES, type Envelope, type Grant, type ShareLimits } from '../../src/domain/sharing/protocol';
import type { ShareAccess } from '../../src/services/shareApi/shareApi';

export interface ListStore {
  createList: () => Promise<Grant>;
  /** Returns a `ListPage` as JSON text, which the route sends without parsing it. */
  readPage: (access: ShareAccess, cursor: string) => Promise<string>;
  appendChanges: (access: ShareAccess, changes: readonly Envelope[]) => Promise<void>;
  saveProfile: (access: ShareAccess, profile: string) => Promise<void>;
  addMember: (access: ShareAccess) => Promise<Grant>;
  removeMember: (access: ShareAccess, memberId: string) => Promise<void>;
  deleteList: (access: ShareAccess) => Promise<void>;
}

// In every statement, $1 is the share identifier and $2 the hash of the caller's token.
const CALLER_SQL = 'SELECT id, is_owner FROM members WHERE list_id = $1 AND token_hash = $2';

/** One statement reads one snapshot, so `hasMore` agrees with the page. */
const READ_PAGE_SQL = `
  SELECT $3::bigint > list.last_sequence AS is_expired, json_build_object(
    'changes', page.changes, 'cursor', page.last_sequence::text, 'hasMore', page.last_sequence < list.last_sequence,
    'memberId', caller.id,
    'members', (
      SELECT json_agg(json_build_object('id', id, 'isOwner', is_owner, 'profile', profile) ORDER BY position)
      FROM members WHERE list_id = $1
    )
  )::text AS json
  FROM (${CALLER_SQL}) caller, lists list, LATERAL (
    SELECT coalesce(max(sequence), $3) AS last_sequence, coalesce(
      json_agg(json_build_object('key', key, 'version', version, 'payload', payload) ORDER BY sequence), '[]'
    ) AS changes
    FROM (
      SELECT *, sum(octet_length(payload)) OVER (ORDER BY sequence) - octet_length(payload) AS preceding_bytes
      FROM changes WHERE list_id = list.id AND sequence > $3 ORDER BY sequence LIMIT $4
    ) candidates
    WHERE preceding_bytes < $5
  ) page
  WHERE list.id = $1`;

/** The owner can remove anyone else, and another member only itself. */
const REMOVE_MEMBER_SQL = `
  WITH permitted AS (SELECT FROM (${CALLER_SQL}) caller WHERE is_owner <> (id = $3)),
  removed AS (DELETE FROM members WHERE list_id = $1 AND id = $3 AND EXISTS (SELECT FROM permitted))
  SELECT FROM permitted`;

const OWNED_LIST_CONDITION = `id = $1 AND EXISTS (${CALLER_SQL} AND is_owner)`;

/** A token has 256 random bits, so an unsalted hash cannot be inverted. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function getCallerValues({ shareId, token }: ShareAccess): [string, Buffer] {
  return [shareId, hashToken(token)];
}

function createRandomText(byteCount: number): string {
  return randomBytes(byteCount).toString('base64url');
}

/** An unknown list and a wrong token get the same answer, so that identifiers cannot be probed. */
function requireAccess(isGranted: unknown): asserts isGranted {
  if (!isGranted) throw new Refusal('forbidden', 'The token does not permit this request for this list');
}

async function insertMember(client: PoolClient, shareId: string, isOwner: boolean): Promise<Grant> {
  const grant = { shareId, memberId: createRandomText(ID_BYTES), token: createRandomText(TOKEN_BYTES) };
  const values = [...getCallerValues(grant), grant.memberId, isOwner];
  await client.query('INSERT INTO members (list_id, token_hash, id, is_owner) VALUES ($1, $2, $3, $4)', values);
  return grant;
}

export function createListStore(pool: Pool, limits: ShareLimits): ListStore {
  function translateListFull(error: unknown): never {
    if (!(error instanceof DatabaseError && error.code === LIST_FULL_STATE)) throw error;
    throw new Refusal('listFull', `A list holds at most ${limits.listBytes} bytes`);
  }

  return {
    createList: () =>
      runInTransaction(pool, async (client) => {
        const shareId = createRandomText(ID_BYTES);
        await client.query('INSERT INTO lists (id) VALUES ($1)', [shareId]);
        return insertMember(client, shareId, true);
      }),

    async readPage(access, cursor) {
      const values = [...getCallerValues(access), cursor, limits.changesPerPage, limits.pageBytes];
      const query = { name: 'readPage', text: READ_PAGE_SQL, values };
      const [row] = (await pool.query<{ is_expired: boolean; json: string }>(query)).rows;
      requireAccess(row);
      if (row.is_expired) throw new Refusal('cursorExpired', 'cursor is beyond the end of the log; restart from 0');
      return row.json;
    },

    async appendChanges(access, changes) {
      const columns = (['key', 'version', 'payload'] as const).map((name) => changes.map((change) => change[name]));
      const query = {
        name: 'appendChanges',
        text: 'SELECT append_changes($1, $2, $3, $4, $5, $6) AS is_granted',
        values: [...getCallerValues(access), ...columns, limits.listBytes],
      };
      const { rows } = await pool.query<{ is_granted: boolean }>(query).catch(translateListFull);
      requireAccess(rows[0]?.is_granted);
    },

    async saveProfile(access, profile) {
      const text = 'UPDATE members SET profile = $3 WHERE list_id = $1 AND token_hash = $2';
      requireAccess((await pool.query(text, [...getCallerValues(access), profile])).rowCount);
    },

    addMember: (access) =>
      runInTransaction(pool, async (client) => {
        const lockSql = `SELECT FROM lists WHERE ${OWNED_LIST_CONDITION} FOR NO KEY UPDATE`;
        requireAccess((await client.query(lockSql, getCallerValues(access))).rowCount);
        const { rows: members } = await client.query('SELECT id FROM members WHERE list_id = $1', [access.shareId]);
        if (members.length >= limits.membersPerList) {
          throw new Refusal('tooManyMembers', `A list has at most ${limits.membersPerList} members`);
        }
        return insertMember(client, access.shareId, false);
      }),

    async removeMember(access, memberId) {
      requireAccess((await pool.query(REMOVE_MEMBER_SQL, [...getCallerValues(access), memberId])).rowCount);
    },

    async deleteList(access) {
      const text = `DELETE FROM lists WHERE ${OWNED_LIST_CONDITION}`;
      requireAccess((await pool.query(text, getCallerValues(access))).rowCount);
    },
  };
}
