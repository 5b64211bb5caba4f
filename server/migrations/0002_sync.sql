CREATE TABLE sync_spaces (
  id uuid PRIMARY KEY,
  key_hash bytea NOT NULL UNIQUE,
  position integer NOT NULL DEFAULT 0
);

CREATE TABLE sync_members (
  space uuid NOT NULL REFERENCES sync_spaces ON DELETE CASCADE,
  install text NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (space, install)
);

CREATE TABLE sync_history (
  space uuid NOT NULL REFERENCES sync_spaces ON DELETE CASCADE,
  position integer NOT NULL,
  tag text NOT NULL,
  PRIMARY KEY (space, position)
);

CREATE TABLE reports (
  space uuid NOT NULL REFERENCES sync_spaces ON DELETE CASCADE,
  id text NOT NULL,
  position integer NOT NULL,
  deleted boolean NOT NULL,
  -- JSON as text, since jsonb refuses a NUL or half a surrogate pair in a note.
  change text NOT NULL,
  PRIMARY KEY (space, id),
  UNIQUE (space, position)
);

CREATE TABLE report_files (
  space uuid NOT NULL REFERENCES sync_spaces ON DELETE CASCADE,
  report text NOT NULL,
  name text NOT NULL,
  size integer NOT NULL,
  -- Null once a stored report names the file.
  loose_since timestamptz DEFAULT now(),
  bytes bytea NOT NULL,
  PRIMARY KEY (space, report, name)
);

ALTER TABLE report_files ALTER COLUMN bytes SET STORAGE EXTERNAL;

CREATE INDEX report_files_loose ON report_files (space) WHERE loose_since IS NOT NULL;
