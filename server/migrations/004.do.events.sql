-- One row for each photo added to an album. The row goes when the photo leaves
-- the album, so a notification counts only photos that are still there.
CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  album_id uuid NOT NULL,
  photo_id uuid NOT NULL,
  actor_id uuid NOT NULL REFERENCES users,
  UNIQUE (photo_id, album_id),
  FOREIGN KEY (photo_id, album_id) REFERENCES album_photos (photo_id, album_id)
    ON DELETE CASCADE
);

-- An id is drawn under the lock, which is held until commit, so ids follow
-- commit order and a cursor never skips a transaction that was still open.
CREATE TRIGGER lock_library BEFORE INSERT ON events
  EXECUTE FUNCTION lock_library_before_write();
