-- Each start without an administrator adds a token; setup deletes them all.
CREATE TABLE setup_tokens (
  token_hash bytea PRIMARY KEY
);

CREATE TABLE admin_sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The session is valid only while this equals users.password_hash, so a
  -- password change from the app or the command line ends it too.
  password_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sso_settings (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  is_enabled boolean NOT NULL,
  issuer_url text NOT NULL,
  client_id text NOT NULL,
  client_secret text NOT NULL
);

CREATE TABLE sso_identities (
  id uuid PRIMARY KEY,
  issuer text NOT NULL,
  subject text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'linked', 'rejected')),
  user_id uuid REFERENCES users ON DELETE CASCADE,
  -- The provider's claims. They are shown to administrators, never matched.
  display_name text,
  username text,
  email text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (issuer, subject),
  CHECK ((status = 'linked') = (user_id IS NOT NULL))
);

-- A sign-in between the redirect to the provider and the provider's callback.
CREATE TABLE sso_login_attempts (
  state_hash bytea PRIMARY KEY,
  nonce text NOT NULL,
  code_verifier text NOT NULL,
  app_state text NOT NULL,
  app_code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sso_authorization_codes (
  code_hash bytea PRIMARY KEY,
  identity_id uuid NOT NULL REFERENCES sso_identities ON DELETE CASCADE,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
