// Brings the record to its second form. The derived tables start empty, and the replay that follows in
// the same transaction fills them.
export const VERSION_2 = `
-- The record.

ALTER TABLE runs RENAME COLUMN begins TO first_position;
ALTER TABLE runs RENAME COLUMN ends TO end_position;

ALTER TABLE snapshots ADD COLUMN answer TEXT;
ALTER TABLE snapshots ADD COLUMN date_set INTEGER NOT NULL DEFAULT 0;
ALTER TABLE snapshots ADD COLUMN unfollows_kept_after INTEGER;
ALTER TABLE snapshots ADD COLUMN outline TEXT; -- derived, as is the verdict

-- Version 1 did not note the list of a skipped entry. Among the followers it accuses nobody.
UPDATE snapshots SET
  answer = iif(all_time, 'allTime', NULL),
  date_set = exported_at <> facts->>'fileDate',
  verdict = NULL,
  facts = json_remove(
    json_set(facts, '$.followers.skipped', facts->>'skipped', '$.following.skipped', 0, '$.namedDate', NULL),
    '$.skipped', '$.headStart');
ALTER TABLE snapshots DROP COLUMN all_time;

-- The entries of an export's side lists that explain the end of a run.
CREATE TABLE own_actions (
  id INTEGER PRIMARY KEY,
  snapshot_id INTEGER NOT NULL REFERENCES snapshots ON DELETE CASCADE,
  action TEXT NOT NULL,
  name TEXT NOT NULL,
  at INTEGER NOT NULL
);

-- Derived from the record by the rules of this version.

CREATE TABLE rules (version INTEGER NOT NULL);
INSERT INTO rules VALUES (1);

DROP TABLE follows;
DROP TABLE aliases;
DROP TABLE accounts;

CREATE TABLE accounts (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  follower_since INTEGER, -- null unless they follow now
  following_since INTEGER, -- null unless the user follows them now
  relation TEXT NOT NULL DEFAULT 'follower',
  you_still_follow INTEGER NOT NULL DEFAULT 0,
  deleted INTEGER NOT NULL DEFAULT 0,
  former_names TEXT -- one a line, latest first
);
CREATE INDEX accounts_by_name ON accounts (name, former_names); -- with all that a search reads
CREATE INDEX accounts_followed ON accounts (relation, following_since) WHERE following_since IS NOT NULL;

CREATE TABLE renames (
  account_id INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  old_name TEXT NOT NULL,
  new_name TEXT NOT NULL,
  old_name_seen INTEGER NOT NULL,
  position INTEGER NOT NULL,
  inferred INTEGER NOT NULL,
  PRIMARY KEY (account_id, seq)
) WITHOUT ROWID;
CREATE INDEX renames_by_name ON renames (old_name);

CREATE TABLE follows (
  account_id INTEGER NOT NULL,
  seq INTEGER NOT NULL DEFAULT 0,
  list INTEGER NOT NULL DEFAULT 0,
  since INTEGER NOT NULL,
  listed_as TEXT, -- null while the list shows the account's current name
  starts_at INTEGER NOT NULL,
  own_start INTEGER NOT NULL DEFAULT 1,
  arrival INTEGER NOT NULL DEFAULT 0,
  first_seen INTEGER NOT NULL DEFAULT 1,
  last_seen INTEGER,
  ended_by INTEGER,
  unclear INTEGER NOT NULL DEFAULT 0,
  gaps TEXT,
  explanation TEXT,
  settled INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (account_id, seq)
) WITHOUT ROWID;
CREATE INDEX follows_by_start ON follows (list, starts_at, own_start);
CREATE INDEX follows_starting_elsewhere ON follows (since) WHERE since <> starts_at;
CREATE INDEX follows_carried ON follows (last_seen) WHERE last_seen IS NOT NULL AND ended_by IS NULL;
CREATE INDEX follows_lagging ON follows (listed_as) WHERE listed_as IS NOT NULL;

-- What the export at position shows of the follow (account_id, seq).
CREATE TABLE events (
  account_id INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  since INTEGER NOT NULL,
  span_after INTEGER,
  span_by INTEGER,
  reason TEXT,
  reason_at INTEGER,
  loss_group INTEGER,
  certain_window INTEGER,
  possible_window INTEGER,
  PRIMARY KEY (account_id, seq, position)
) WITHOUT ROWID;
CREATE INDEX events_by_export ON events (kind, position, span_after, span_by);
CREATE INDEX events_by_window ON events (possible_window) WHERE possible_window IS NOT NULL;
`;
