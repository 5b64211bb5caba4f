CREATE TABLE secrets (
  name text PRIMARY KEY,
  value bytea NOT NULL
);

CREATE TABLE chart_images (
  demo boolean NOT NULL,
  chart_id text NOT NULL,
  issue_time timestamptz NOT NULL,
  size text NOT NULL,
  revision text NOT NULL,
  published_at timestamptz NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (demo, chart_id, issue_time, size)
);

-- The images are compressed already.
ALTER TABLE chart_images ALTER COLUMN bytes SET STORAGE EXTERNAL;
