CREATE TABLE albums (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  search_words tsvector NOT NULL DEFAULT '',
  place_name text NOT NULL DEFAULT '',
  place_lat double precision,
  place_lon double precision,
  custom_start_date date,
  custom_end_date date,
  audience text NOT NULL CHECK (audience IN ('everyone', 'private', 'members')),
  member_ids uuid[] NOT NULL DEFAULT '{}',
  chosen_cover_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),

  -- Maintained by refresh_album_summaries.
  photo_count integer NOT NULL DEFAULT 0,
  first_photo_date date,
  last_photo_date date,
  covers json NOT NULL DEFAULT '[]',

  CHECK (audience = 'members' OR member_ids = '{}')
);

-- The columns that a search filters and groups by come first: a scan decodes
-- each row only up to the last column that it reads.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,

  -- Maintained by refresh_photo_audiences.
  is_visible_to_everyone boolean NOT NULL DEFAULT false,
  viewer_ids uuid[] NOT NULL DEFAULT '{}',
  album_ids uuid[] NOT NULL DEFAULT '{}',

  search_words tsvector NOT NULL DEFAULT '',
  people text[] COLLATE "C" NOT NULL DEFAULT '{}',
  -- Wall-clock time at the place of capture.
  taken_at timestamp(3),
  place_name text COLLATE "C",
  camera text COLLATE "C",
  kind text NOT NULL CHECK (kind IN ('image', 'video')),
  utc_offset_minutes smallint,
  lat double precision,
  lon double precision,
  country text,
  width integer NOT NULL,
  height integer NOT NULL,
  duration_sec double precision,
  thumb_hash text NOT NULL,
  is_display_ready boolean NOT NULL DEFAULT true,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes bigint NOT NULL,
  sha256 bytea NOT NULL,
  -- Relative to DATA_DIR.
  original_path text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),

  UNIQUE (uploader_id, sha256)
);

-- The included columns let a search count visible photos from the index alone.
CREATE INDEX ON photos (taken_at, id)
  INCLUDE (is_visible_to_everyone, uploader_id, viewer_ids);
CREATE INDEX ON photos (place_name, taken_at, id)
  INCLUDE (is_visible_to_everyone, uploader_id, viewer_ids);
CREATE INDEX ON photos (camera, taken_at, id)
  INCLUDE (is_visible_to_everyone, uploader_id, viewer_ids);
CREATE INDEX photos_in_no_album_idx ON photos (uploader_id, taken_at, id)
  WHERE NOT is_visible_to_everyone AND uploader_id <> ALL (viewer_ids);
CREATE INDEX ON photos USING gin (people);
CREATE INDEX ON photos USING gin (search_words);
CREATE INDEX ON photos USING gin (album_ids);

CREATE TABLE album_photos (
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  -- A copy of photos.taken_at, so that one index gives an album's order.
  taken_at timestamp(3),
  PRIMARY KEY (photo_id, album_id)
);
CREATE INDEX ON album_photos (album_id, taken_at, photo_id);
