-- One row for each tus upload. Its bytes are in DATA_DIR/uploads/<id>, and the
-- size of that file is the upload's offset.
CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  size_bytes bigint NOT NULL CHECK (size_bytes >= 0),
  -- Set on completion, so that a repeated completion returns the same photo.
  photo_id uuid REFERENCES photos ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX uploads_photo_id_index ON uploads (photo_id);
