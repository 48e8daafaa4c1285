-- Albums and photos store values derived from each other, so that reads do not
-- depend on the size of the library. Triggers keep them exact for every writer.

-- One lock, held until commit, serializes all writes to albums, photos,
-- album_photos and events. Writers therefore cannot deadlock on these tables,
-- and each recomputes derived columns from everything committed before it.
CREATE FUNCTION lock_library() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('homeroll.library'));
$$;

CREATE FUNCTION lock_library_before_write() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_library();
  RETURN NULL;
END $$;

CREATE TRIGGER lock_library BEFORE INSERT OR UPDATE OR DELETE ON albums
  EXECUTE FUNCTION lock_library_before_write();
CREATE TRIGGER lock_library BEFORE INSERT OR UPDATE OR DELETE ON photos
  EXECUTE FUNCTION lock_library_before_write();
CREATE TRIGGER lock_library BEFORE INSERT OR UPDATE OR DELETE ON album_photos
  EXECUTE FUNCTION lock_library_before_write();

-- Returns up to 4 covers: chosen_ids first, then photos spread evenly through
-- the album, because consecutive photos often show the same scene.
CREATE FUNCTION select_album_covers(
  target_album_id uuid, chosen_ids uuid[], photo_count integer
) RETURNS json LANGUAGE sql AS $$
  WITH candidates AS (
    SELECT photo_id, array_position(chosen_ids, photo_id) AS rank
    FROM album_photos
    WHERE album_id = target_album_id AND photo_id = ANY (chosen_ids)
    UNION ALL
    SELECT spread.photo_id, 10 + quarter
    FROM generate_series(0, 3) AS quarter, LATERAL (
      SELECT photo_id FROM album_photos WHERE album_id = target_album_id
      ORDER BY taken_at, photo_id OFFSET photo_count * quarter / 4 LIMIT 1
    ) AS spread
  ), covers AS (
    SELECT photo_id, min(rank) AS rank FROM candidates
    GROUP BY photo_id ORDER BY rank LIMIT 4
  )
  SELECT coalesce(
    json_agg(json_build_object('id', id, 'thumbHash', thumb_hash) ORDER BY rank),
    '[]'
  )
  FROM covers JOIN photos ON photos.id = covers.photo_id;
$$;

CREATE FUNCTION refresh_album_summaries(target_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE albums
  SET (photo_count, first_photo_date, last_photo_date, covers) = (
      SELECT count(*), min(taken_at), max(taken_at),
        select_album_covers(albums.id, albums.chosen_cover_ids, count(*)::int)
      FROM album_photos WHERE album_id = albums.id
    ),
    updated_at = clock_timestamp()
  WHERE id = ANY (target_ids);
END $$;

-- A photo's audience is the union of the audiences of its albums. viewer_ids
-- lists the owners and members of those albums that are not for everyone.
CREATE FUNCTION refresh_photo_audiences(target_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE photos
  SET (album_ids, is_visible_to_everyone, viewer_ids) = (
    SELECT coalesce(array_agg(DISTINCT albums.id), '{}'),
      coalesce(bool_or(audience = 'everyone'), false),
      coalesce(
        array_agg(DISTINCT viewer_id) FILTER (WHERE audience <> 'everyone'),
        '{}'
      )
    FROM album_photos
    JOIN albums ON albums.id = album_id
    CROSS JOIN unnest(member_ids || owner_id) AS viewer_id
    WHERE photo_id = photos.id
  )
  WHERE id = ANY (target_ids);
END $$;

CREATE FUNCTION handle_album_photos_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_album_summaries(array_agg(DISTINCT album_id)),
    refresh_photo_audiences(array_agg(DISTINCT photo_id))
  FROM changed_rows;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_after_insert AFTER INSERT ON album_photos
  REFERENCING NEW TABLE AS changed_rows
  EXECUTE FUNCTION handle_album_photos_change();
CREATE TRIGGER refresh_after_delete AFTER DELETE ON album_photos
  REFERENCING OLD TABLE AS changed_rows
  EXECUTE FUNCTION handle_album_photos_change();

CREATE FUNCTION handle_album_audience_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_photo_audiences(array_agg(photo_id))
  FROM album_photos WHERE album_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_after_audience_change
  AFTER UPDATE OF owner_id, audience, member_ids ON albums FOR EACH ROW
  WHEN (
    (OLD.owner_id, OLD.audience, OLD.member_ids) <>
    (NEW.owner_id, NEW.audience, NEW.member_ids)
  )
  EXECUTE FUNCTION handle_album_audience_change();

CREATE FUNCTION handle_album_cover_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_album_summaries(ARRAY[NEW.id]);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_after_cover_change
  AFTER UPDATE OF chosen_cover_ids ON albums FOR EACH ROW
  WHEN (OLD.chosen_cover_ids <> NEW.chosen_cover_ids)
  EXECUTE FUNCTION handle_album_cover_change();

CREATE FUNCTION handle_photo_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE album_photos SET taken_at = NEW.taken_at WHERE photo_id = NEW.id;
  PERFORM refresh_album_summaries(NEW.album_ids);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_after_change
  AFTER UPDATE OF taken_at, thumb_hash ON photos FOR EACH ROW
  WHEN (
    (OLD.taken_at, OLD.thumb_hash) IS DISTINCT FROM
    (NEW.taken_at, NEW.thumb_hash)
  )
  EXECUTE FUNCTION handle_photo_change();
