-- Two summaries of photos, so that a search need not read the whole table.
-- Triggers update both in the transaction that changes a photo.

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

-- sign is 1 to add changed_photos to the counts, or -1 to subtract them.
CREATE FUNCTION update_photo_counts(changed_photos photos[], sign integer)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  empty_key_hashes bytea[];
BEGIN
  WITH differences AS (
    SELECT uploader_id, is_visible_to_everyone, viewer_ids,
      array_remove(ARRAY[person], NULL) AS people,
      date_trunc('year', taken_at) AS taken_at, place_name, camera,
      sign * count(*) AS photo_count, sign * sum(size_bytes) AS size_bytes
    FROM unnest(changed_photos), unnest(people || NULL::text) AS person
    GROUP BY uploader_id, is_visible_to_everyone, viewer_ids, person,
      date_trunc('year', taken_at), place_name, camera
  ), updated AS (
    INSERT INTO photo_counts
    SELECT sha256(convert_to(json_build_array(
      uploader_id, is_visible_to_everyone, viewer_ids, people, taken_at,
      place_name, camera
    )::text, 'UTF8')), *
    FROM differences
    ON CONFLICT (key_hash) DO UPDATE
    SET photo_count = photo_counts.photo_count + excluded.photo_count,
      size_bytes = photo_counts.size_bytes + excluded.size_bytes
    RETURNING key_hash, photo_count
  )
  SELECT array_agg(key_hash) INTO empty_key_hashes
  FROM updated WHERE photo_count = 0;

  DELETE FROM photo_counts WHERE key_hash = ANY (empty_key_hashes);
END $$;

-- The union of the searchable values of each day's photos. No index of photos
-- holds the matches of a word or a person in time order, so a page of results
-- uses this table to skip the days that have none.
CREATE TABLE photo_days (
  day date PRIMARY KEY,
  search_words tsvector NOT NULL,
  album_ids uuid[] NOT NULL,
  people text[] COLLATE "C" NOT NULL,
  place_names text[] COLLATE "C" NOT NULL,
  cameras text[] COLLATE "C" NOT NULL
);

CREATE FUNCTION refresh_photo_day(target_day date) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM photo_days WHERE day = target_day;

  WITH day_photos AS (
    SELECT search_words, album_ids, people, place_name, camera FROM photos
    WHERE taken_at >= target_day AND taken_at < target_day + 1
  )
  INSERT INTO photo_days
  SELECT target_day,
    array_to_tsvector(ARRAY(
      SELECT DISTINCT unnest(tsvector_to_array(search_words)) FROM day_photos
    )),
    ARRAY(SELECT DISTINCT unnest(album_ids) FROM day_photos),
    ARRAY(SELECT DISTINCT unnest(people) FROM day_photos),
    ARRAY(SELECT DISTINCT place_name FROM day_photos),
    ARRAY(SELECT DISTINCT camera FROM day_photos)
  WHERE EXISTS (SELECT FROM day_photos);
END $$;

CREATE FUNCTION handle_photos_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_photos photos[];
  new_photos photos[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    new_photos := ARRAY(SELECT new_rows::photos FROM new_rows);
    PERFORM update_photo_counts(new_photos, 1);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    old_photos := ARRAY(SELECT old_rows::photos FROM old_rows);
    PERFORM update_photo_counts(old_photos, -1);
  END IF;

  -- A group of two is one photo whose searchable values did not change.
  PERFORM refresh_photo_day(day)
  FROM (
    SELECT taken_at::date AS day FROM unnest(old_photos || new_photos)
    WHERE taken_at IS NOT NULL
    GROUP BY id, day, search_words, album_ids, people, place_name, camera
    HAVING count(*) = 1
  ) AS changes
  GROUP BY day;
  RETURN NULL;
END $$;

CREATE TRIGGER summarize_after_insert AFTER INSERT ON photos
  REFERENCING NEW TABLE AS new_rows
  EXECUTE FUNCTION handle_photos_change();
CREATE TRIGGER summarize_after_update AFTER UPDATE ON photos
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  EXECUTE FUNCTION handle_photos_change();
CREATE TRIGGER summarize_after_delete AFTER DELETE ON photos
  REFERENCING OLD TABLE AS old_rows
  EXECUTE FUNCTION handle_photos_change();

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

-- Summarizes the existing photos. One call for each day keeps the arrays small.
SELECT update_photo_counts(array_agg(photos), 1),
  refresh_photo_day(taken_at::date)
FROM photos GROUP BY taken_at::date;

CREATE INDEX ON photo_counts USING gin (people);
