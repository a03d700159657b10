-- Up Migration

CREATE TABLE photos (
  -- Relative to the server. It holds a random key, which is all that guards the picture.
  url text PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  image bytea NOT NULL
);
CREATE INDEX ON photos (user_id);
-- WebP is already compressed.
ALTER TABLE photos ALTER image SET STORAGE EXTERNAL;

ALTER TABLE users
  ADD FOREIGN KEY (photo_url) REFERENCES photos,
  ADD FOREIGN KEY (banner_url) REFERENCES photos;
CREATE INDEX ON users (photo_url) WHERE photo_url IS NOT NULL;
CREATE INDEX ON users (banner_url) WHERE banner_url IS NOT NULL;
