-- Up Migration

ALTER TABLE session_participants
  -- Away for over 60 seconds. A dropped participant without it has left, and is not waited for.
  ADD COLUMN has_timed_out boolean NOT NULL DEFAULT false,
  -- The latest entry of a device's vote queue that replaced or withdrew a vote.
  ADD COLUMN queue_id uuid,
  ADD COLUMN queue_sequence integer;

-- "Seen it": a skip that also marks the film as seen at the finish.
ALTER TABLE session_votes ADD COLUMN is_seen boolean NOT NULL DEFAULT false;
