-- What is known of each chart, as versioned JSON: its issues, the files seen at its source, and its last check.
CREATE TABLE chart_records (
  demo boolean NOT NULL,
  chart_id text NOT NULL,
  record text NOT NULL,
  PRIMARY KEY (demo, chart_id)
);

CREATE TABLE host_pauses (
  demo boolean NOT NULL,
  host text NOT NULL,
  until timestamptz NOT NULL,
  PRIMARY KEY (demo, host)
);

CREATE TABLE leases (
  name text PRIMARY KEY,
  holder text NOT NULL,
  until timestamptz NOT NULL
);
