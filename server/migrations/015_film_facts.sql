-- Up Migration

ALTER TABLE films
  ADD other_titles text[] NOT NULL DEFAULT '{}',
  -- The leads, in billing order.
  ADD cast_names text[] NOT NULL DEFAULT '{}',
  -- NULL for English, and where it is unknown.
  ADD language text,
  -- The film that a sequel directly follows. An import may write that film in a later batch.
  ADD follows_id text COLLATE "C" REFERENCES films ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  -- The percentage of its viewers expected to love the film.
  ADD acclaim smallint CHECK (acclaim BETWEEN 1 AND 99),
  -- A number from 0 to 9 for each name of TONES in rules/films.js.
  ADD tones jsonb;
CREATE INDEX ON films (follows_id);
