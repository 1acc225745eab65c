/** Append only. A script must keep the previous release working, because instances are replaced one at a time. */
export const MIGRATIONS = [
  `
  CREATE TABLE lists (
    id text COLLATE "C" PRIMARY KEY,
    last_sequence bigint NOT NULL DEFAULT 0,
    byte_count bigint NOT NULL DEFAULT 0
  );

  CREATE TABLE members (
    list_id text COLLATE "C" NOT NULL REFERENCES lists ON DELETE CASCADE,
    id text COLLATE "C" NOT NULL,
    position bigint GENERATED ALWAYS AS IDENTITY,
    token_hash bytea NOT NULL UNIQUE,
    is_owner boolean NOT NULL,
    profile text,
    PRIMARY KEY (list_id, id)
  );

  -- The compacted log: one row per record, which moves to the end whenever it is replaced.
  CREATE TABLE changes (
    list_id text COLLATE "C" NOT NULL REFERENCES lists ON DELETE CASCADE,
    key text COLLATE "C" NOT NULL,
    version text COLLATE "C" NOT NULL,
    payload text NOT NULL,
    sequence bigint NOT NULL,
    PRIMARY KEY (list_id, key),
    UNIQUE (list_id, sequence)
  );

  -- The lock on the list's row lasts until the commit, so sequence order is commit order and a cursor skips nothing.
  CREATE FUNCTION append_changes(
    share_id text, caller_hash bytea, keys text[], versions text[], payloads text[], max_bytes bigint
  ) RETURNS boolean LANGUAGE plpgsql AS $$
  DECLARE
    list lists;
    accepted_count bigint;
    added_bytes bigint;
  BEGIN
    SELECT * INTO list FROM lists
    WHERE id = share_id AND EXISTS (SELECT FROM members WHERE list_id = share_id AND token_hash = caller_hash)
    FOR NO KEY UPDATE;
    IF NOT FOUND THEN RETURN false; END IF;

    WITH accepted AS (
      SELECT incoming.key, incoming.version, incoming.payload,
        list.last_sequence + row_number() OVER (ORDER BY incoming.position) AS sequence,
        octet_length(incoming.key) + octet_length(incoming.version) + octet_length(incoming.payload)
          - coalesce(stored.byte_count, 0) AS byte_difference
      FROM unnest(keys, versions, payloads) WITH ORDINALITY AS incoming (key, version, payload, position)
      LEFT JOIN LATERAL (
        SELECT version, octet_length(key) + octet_length(version) + octet_length(payload) AS byte_count
        FROM changes WHERE list_id = share_id AND key = incoming.key LIMIT 1
      ) stored ON true
      WHERE stored.version IS NULL OR stored.version < incoming.version COLLATE "C"
    ), written AS (
      INSERT INTO changes (list_id, key, version, payload, sequence)
      SELECT share_id, key, version, payload, sequence FROM accepted
      ON CONFLICT (list_id, key)
      DO UPDATE SET version = excluded.version, payload = excluded.payload, sequence = excluded.sequence
    )
    SELECT count(*), coalesce(sum(byte_difference), 0) INTO accepted_count, added_bytes FROM accepted;

    IF added_bytes > 0 AND list.byte_count + added_bytes > max_bytes THEN
      RAISE EXCEPTION 'byte_count would exceed max_bytes' USING ERRCODE = 'RD001';
    END IF;
    UPDATE lists SET last_sequence = last_sequence + accepted_count, byte_count = byte_count + added_bytes
    WHERE id = share_id AND accepted_count > 0;
    RETURN true;
  END $$;
  `,
];

/** The SQLSTATE that `append_changes` raises for a full list. */
export const LIST_FULL_STATE = 'RD001';
