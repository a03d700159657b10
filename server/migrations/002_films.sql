-- Up Migration

CREATE TABLE films (
  id text COLLATE "C" PRIMARY KEY,
  -- Insertion order. The films with the lowest ordinals open everyone's feed.
  ordinal integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  title text NOT NULL,
  -- The title as normalizeTitle() returns it.
  search_title text COLLATE "C" NOT NULL,
  year integer NOT NULL,
  genres text[] NOT NULL DEFAULT '{}',
  synopsis text NOT NULL DEFAULT '',
  director text,
  runtime integer CHECK (runtime > 0),
  rating text,
  fame smallint CHECK (fame BETWEEN 1 AND 5),
  -- An imported poster address. Without one, the server draws poster_design.
  poster_url text,
  poster_design jsonb NOT NULL,
  poster_key text GENERATED ALWAYS AS (md5(title || poster_design::text)) STORED
);
CREATE INDEX ON films (poster_key);

-- Rendered posters by films.poster_key. A row outlives its key, because cached cards still use it.
CREATE TABLE posters (
  key text PRIMARY KEY,
  image bytea NOT NULL
);

-- Where the first films came from. The unique index allows one row.
CREATE TABLE catalogue_origin (
  origin text NOT NULL CHECK (origin IN ('starter', 'import'))
);
CREATE UNIQUE INDEX ON catalogue_origin ((true));
