CREATE TABLE share_links (
  id uuid PRIMARY KEY,
  -- Not hashed: the owner copies the address again, and it opens nothing
  -- without the password.
  token text NOT NULL UNIQUE,
  -- The row outlives its album, so that the address answers 410 and not 404.
  album_id uuid REFERENCES albums ON DELETE SET NULL,
  creator_id uuid NOT NULL REFERENCES users,
  password_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  is_revoked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON share_links (album_id);
