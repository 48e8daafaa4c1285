-- Lets a repeated import find the albums that it made, even after a rename.
CREATE TABLE imported_albums (
  album_id uuid PRIMARY KEY REFERENCES albums ON DELETE CASCADE,
  -- The source directory's title, or the album's id in the exporting library.
  source_title text,
  source_album_id uuid,
  CHECK (num_nonnulls(source_title, source_album_id) = 1)
);
