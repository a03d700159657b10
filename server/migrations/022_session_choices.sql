-- Up Migration

ALTER TABLE sessions
  ADD COLUMN rewatches boolean NOT NULL DEFAULT false,
  -- Users whom the host removed. They cannot join again until the host invites them.
  ADD COLUMN removed_user_ids bigint[] NOT NULL DEFAULT '{}',
  ADD COLUMN pick_film_id text COLLATE "C" GENERATED ALWAYS AS (results ->> 'pick') STORED,
  -- When a participant last chose the pick. NULL while the pick is only the best-ranked film.
  ADD COLUMN chosen_at timestamptz,
  ADD CHECK (chosen_at IS NULL OR pick_film_id IS NOT NULL);
