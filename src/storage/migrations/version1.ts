// `list` is 0 for followers and 1 for following. A `since` of 0 is unknown. Exports are referred to by
// their position in date order.
export const VERSION_1 = `
-- The record: what each export listed.

CREATE TABLE snapshots (
  id INTEGER PRIMARY KEY,
  position INTEGER NOT NULL,
  exported_at INTEGER NOT NULL,
  imported_at INTEGER NOT NULL,
  all_time INTEGER NOT NULL,
  facts TEXT NOT NULL,
  verdict TEXT
);
CREATE INDEX snapshots_by_position ON snapshots (position, exported_at);

-- A pair is listed from position begins up to but not including ends. Null: up to the latest.
CREATE TABLE runs (
  id INTEGER PRIMARY KEY,
  list INTEGER NOT NULL,
  name TEXT NOT NULL,
  since INTEGER NOT NULL,
  begins INTEGER NOT NULL,
  ends INTEGER
);

-- Derived from the record, and rebuilt by a replay.

CREATE TABLE accounts (id INTEGER PRIMARY KEY, name TEXT NOT NULL, deleted INTEGER NOT NULL DEFAULT 0);
CREATE INDEX accounts_by_name ON accounts (name);

CREATE TABLE aliases (
  account_id INTEGER NOT NULL,
  seq INTEGER NOT NULL,
  name TEXT NOT NULL,
  renamed_to TEXT NOT NULL,
  old_name_seen INTEGER NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (account_id, seq)
) WITHOUT ROWID;
CREATE INDEX aliases_by_name ON aliases (name);

-- The events: a row is one follow and, once ended_by is set, its end.
CREATE TABLE follows (
  account_id INTEGER NOT NULL,
  seq INTEGER NOT NULL DEFAULT 0,
  list INTEGER NOT NULL DEFAULT 0,
  since INTEGER NOT NULL,
  listed_as TEXT, -- null while the list shows the account's current name
  begins_at INTEGER NOT NULL,
  arrival INTEGER NOT NULL DEFAULT 0,
  first_seen INTEGER NOT NULL DEFAULT 1,
  last_seen INTEGER,
  ended_by INTEGER,
  unclear INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (account_id, seq)
) WITHOUT ROWID;
CREATE INDEX follows_by_start ON follows (list, begins_at, arrival, ended_by);
CREATE INDEX follows_by_arrival ON follows (list, first_seen) WHERE arrival IN (1, 2);
CREATE INDEX follows_by_end ON follows (list, ended_by, unclear, last_seen) WHERE last_seen IS NOT NULL;
CREATE INDEX follows_absent ON follows (since) WHERE last_seen IS NOT NULL;
CREATE INDEX follows_lagging ON follows (listed_as) WHERE listed_as IS NOT NULL;

-- The user's own marks. Account ids do not survive a replay, so a mark finds its account by its anchors.

CREATE TABLE marks (id INTEGER PRIMARY KEY, account_id INTEGER, ignored INTEGER NOT NULL DEFAULT 0);
CREATE INDEX marks_by_account ON marks (account_id);

CREATE TABLE anchors (
  id INTEGER PRIMARY KEY,
  mark_id INTEGER NOT NULL REFERENCES marks ON DELETE CASCADE,
  list INTEGER NOT NULL,
  name TEXT NOT NULL,
  since INTEGER NOT NULL,
  UNIQUE (mark_id, list, name, since)
);

CREATE TABLE cleanup_actions (
  id INTEGER PRIMARY KEY,
  mark_id INTEGER NOT NULL REFERENCES marks ON DELETE CASCADE,
  at_ms INTEGER NOT NULL
);
CREATE INDEX cleanup_actions_by_mark ON cleanup_actions (mark_id);

CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), value TEXT NOT NULL);
`;
