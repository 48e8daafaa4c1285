CREATE TABLE journey_stops (
  id uuid PRIMARY KEY,
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  country text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  UNIQUE (album_id, position)
);

CREATE TABLE journey_legs (
  id uuid PRIMARY KEY,
  album_id uuid NOT NULL REFERENCES albums ON DELETE CASCADE,
  from_stop_id uuid NOT NULL UNIQUE REFERENCES journey_stops ON DELETE CASCADE,
  to_stop_id uuid NOT NULL UNIQUE REFERENCES journey_stops ON DELETE CASCADE,
  mode text NOT NULL CHECK (mode IN ('car', 'plane', 'train', 'boat', 'walk')),
  -- [lon, lat] pairs. Clients draw a plane leg as an arc.
  geometry jsonb CHECK ((geometry IS NULL) = (mode = 'plane'))
);

CREATE INDEX journey_legs_album_id ON journey_legs (album_id);

-- The next three tables are a copy of server/geodata. No other table refers to
-- them, so a backup can omit their rows.
CREATE TABLE places (
  id integer PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('town', 'region', 'country', 'airport')),
  name text NOT NULL,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  population integer NOT NULL,
  -- Normalized words of the region and country, for "springfield illinois".
  qualifier_key text NOT NULL,
  -- Approximate built-up area, in degrees. NULL for a place that never names a
  -- photo: a district of a city, or any kind but a town.
  bounds box
);

CREATE INDEX places_bounds ON places USING gist (bounds)
  WHERE bounds IS NOT NULL;

CREATE TABLE place_names (
  -- Byte order lets the B-tree serve a prefix as a range.
  search_key text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  weight real NOT NULL
);

CREATE INDEX place_names_search_key ON place_names (search_key)
  INCLUDE (place_id, weight);

CREATE TABLE place_imports (
  data_version text PRIMARY KEY,
  -- False until the photos uploaded before the import have their place.
  is_complete boolean NOT NULL DEFAULT false
);
