-- Two summaries of photos, so that a search need not read the whole table.
-- Triggers update both in the transaction that changes a photo, which holds the
-- lock of lock_library.

-- The exact number of photos for each combination of audience and filter
-- values. The columns have the names of those of photos, so one condition
-- selects from either table.
CREATE TABLE photo_counts (
  -- Hash of the next seven columns, which can exceed the size of a B-tree entry.
  key_hash bytea PRIMARY KEY,
  uploader_id uuid NOT NULL,
  is_visible_to_everyone boolean NOT NULL,
  viewer_ids uuid[] NOT NULL,
  -- Empty in the row that counts all photos of a combination. A row with one
  -- name counts those of them that show this person.
  people text[] COLLATE "C" NOT NULL,
  -- Truncated to the year.
  taken_at timestamp,
  place_name text COLLATE "C",
  camera text COLLATE "C",
  photo_count integer NOT NULL,
  size_bytes bigint NOT NULL
);

-- Either array may be null. An updated photo is in both, and writes no row
-- unless a counted value changed.
CREATE FUNCTION update_photo_counts(added photos[], removed photos[])
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  empty_key_hashes bytea[];
BEGIN
  WITH changes AS (
    SELECT *, 1 AS sign FROM unnest(added)
    UNION ALL
    SELECT *, -1 FROM unnest(removed)
  ), differences AS (
    SELECT uploader_id, is_visible_to_everyone, viewer_ids,
      array_remove(ARRAY[person], NULL) AS people,
      date_trunc('year', taken_at) AS taken_at, place_name, camera,
      sum(sign) AS photo_count, sum(sign * size_bytes) AS size_bytes
    FROM changes, unnest(people || NULL::text) AS person
    GROUP BY uploader_id, is_visible_to_everyone, viewer_ids, person,
      date_trunc('year', taken_at), place_name, camera
  ), updated AS (
    INSERT INTO photo_counts
    SELECT sha256(convert_to(json_build_array(
      uploader_id, is_visible_to_everyone, viewer_ids, people, taken_at,
      place_name, camera
    )::text, 'UTF8')), *
    FROM differences WHERE (photo_count, size_bytes) <> (0, 0)
    ON CONFLICT (key_hash) DO UPDATE
    SET photo_count = photo_counts.photo_count + excluded.photo_count,
      size_bytes = photo_counts.size_bytes + excluded.size_bytes
    RETURNING key_hash, photo_count
  )
  SELECT array_agg(key_hash) INTO empty_key_hashes
  FROM updated WHERE photo_count = 0;

  IF empty_key_hashes IS NOT NULL THEN
    DELETE FROM photo_counts WHERE key_hash = ANY (empty_key_hashes);
  END IF;
END $$;

CREATE FUNCTION count_changed_photos() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added photos[];
  removed photos[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    added := ARRAY(SELECT new_rows::photos FROM new_rows);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    removed := ARRAY(SELECT old_rows::photos FROM old_rows);
  END IF;
  PERFORM update_photo_counts(added, removed);
  RETURN NULL;
END $$;

-- Statement triggers, so that a change of an album's audience writes each count
-- once. A trigger with transition tables can name only one event.
CREATE TRIGGER count_after_insert AFTER INSERT ON photos
  REFERENCING NEW TABLE AS new_rows
  EXECUTE FUNCTION count_changed_photos();
CREATE TRIGGER count_after_update AFTER UPDATE ON photos
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  EXECUTE FUNCTION count_changed_photos();
CREATE TRIGGER count_after_delete AFTER DELETE ON photos
  REFERENCING OLD TABLE AS old_rows
  EXECUTE FUNCTION count_changed_photos();

-- A superset of the searchable values of each day's photos. No index of photos
-- holds the matches of a word or a person in time order, so a page of results
-- uses this table to skip the days that have none. A value stays until its day
-- is empty, because removing it would require reading all of the day's photos.
CREATE TABLE photo_days (
  day date PRIMARY KEY,
  -- Null stands for every word, once the day has over 2,000: a tsvector cannot
  -- exceed 1 MB.
  search_words tsvector,
  album_ids uuid[] NOT NULL,
  people text[] COLLATE "C" NOT NULL,
  place_names text[] COLLATE "C" NOT NULL,
  cameras text[] COLLATE "C" NOT NULL
);

CREATE FUNCTION merge_arrays(anyarray, anyarray) RETURNS anyarray
LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY(SELECT DISTINCT unnest($1 || $2));
$$;

CREATE FUNCTION merge_into_photo_day(photo photos) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO photo_days AS stored
  VALUES (
    photo.taken_at::date, photo.search_words, photo.album_ids, photo.people,
    array_remove(ARRAY[photo.place_name], NULL),
    array_remove(ARRAY[photo.camera], NULL)
  )
  ON CONFLICT (day) DO UPDATE
  SET search_words = CASE WHEN length(stored.search_words) <= 2000
      THEN stored.search_words || excluded.search_words END,
    album_ids = merge_arrays(stored.album_ids, excluded.album_ids),
    people = merge_arrays(stored.people, excluded.people),
    place_names = merge_arrays(stored.place_names, excluded.place_names),
    cameras = merge_arrays(stored.cameras, excluded.cameras)
  -- Most photos add no value to their day, and then write no row.
  WHERE NOT (
    stored.search_words = stored.search_words || excluded.search_words
    AND stored.album_ids @> excluded.album_ids
    AND stored.people @> excluded.people
    AND stored.place_names @> excluded.place_names
    AND stored.cameras @> excluded.cameras
  );
END $$;

CREATE FUNCTION update_photo_days() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  -- OLD is null for an insert, and NEW for a delete.
  old_day date := OLD.taken_at;
  new_day date := NEW.taken_at;
BEGIN
  IF new_day IS NOT NULL THEN
    PERFORM merge_into_photo_day(NEW);
  END IF;
  IF old_day IS NOT NULL AND old_day IS DISTINCT FROM new_day THEN
    DELETE FROM photo_days WHERE day = old_day AND NOT EXISTS (
      SELECT FROM photos WHERE taken_at >= old_day AND taken_at < old_day + 1
    );
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_days_after_insert_or_delete
  AFTER INSERT OR DELETE ON photos FOR EACH ROW
  EXECUTE FUNCTION update_photo_days();
CREATE TRIGGER update_days_after_update AFTER UPDATE ON photos FOR EACH ROW
  WHEN (
    (OLD.taken_at, OLD.search_words, OLD.album_ids, OLD.people, OLD.place_name,
      OLD.camera) IS DISTINCT FROM
    (NEW.taken_at, NEW.search_words, NEW.album_ids, NEW.people, NEW.place_name,
      NEW.camera)
  )
  EXECUTE FUNCTION update_photo_days();

-- Counts come from photo_counts, so these indexes need no audience columns.
DROP INDEX photos_taken_at_id_is_visible_to_everyone_uploader_id_viewe_idx,
  photos_place_name_taken_at_id_is_visible_to_everyone_upload_idx,
  photos_camera_taken_at_id_is_visible_to_everyone_uploader_i_idx;
CREATE INDEX ON photos (taken_at, id);
CREATE INDEX ON photos (place_name, taken_at, id);
CREATE INDEX ON photos (camera, taken_at, id);

-- photo_days omits undated photos, which every search's last page must check.
CREATE INDEX photos_undated_idx ON photos
  USING gin (search_words, album_ids, people) WHERE taken_at IS NULL;
CREATE INDEX ON albums USING gin (search_words);

-- Counts the existing photos. One call for each month keeps the arrays small.
SELECT update_photo_counts(array_agg(photos), NULL)
FROM photos GROUP BY date_trunc('month', taken_at);
CREATE INDEX ON photo_counts USING gin (people);

-- Merging each existing photo would leave the table mostly dead row versions.
INSERT INTO photo_days
SELECT taken_at::date,
  CASE WHEN count(DISTINCT word) <= 2000
    THEN array_to_tsvector(array_remove(array_agg(DISTINCT word), NULL)) END,
  array_remove(array_agg(DISTINCT album_id), NULL),
  array_remove(array_agg(DISTINCT person), NULL),
  array_remove(array_agg(DISTINCT place_name), NULL),
  array_remove(array_agg(DISTINCT camera), NULL)
FROM photos
LEFT JOIN unnest(tsvector_to_array(search_words), album_ids, people)
  AS elements (word, album_id, person) ON true
WHERE taken_at IS NOT NULL
GROUP BY taken_at::date;
