CREATE TABLE settings (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  -- Null until the first start writes the same id to a file in DATA_DIR.
  library_id uuid,
  site_name text NOT NULL DEFAULT 'Homeroll'
);
INSERT INTO settings DEFAULT VALUES;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Stored in lower case.
  username text NOT NULL UNIQUE,
  display_name text NOT NULL,
  -- Null for a member who signs in only with SSO.
  password_hash text,
  is_admin boolean NOT NULL DEFAULT false,
  is_active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Not hashed: GET /me returns it again, and it grants only map tiles.
  tile_token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  refreshed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- One more than the generation of the refresh token that was exchanged.
  generation integer NOT NULL,
  access_expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);

CREATE TABLE throttles (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL
);
CREATE INDEX ON throttles (window_ends_at);
