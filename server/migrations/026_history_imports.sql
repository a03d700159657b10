-- Up Migration

-- NOT VALID skips a scan of the log, whose rows already meet the stricter check.
ALTER TABLE swipe_events
  DROP CONSTRAINT swipe_events_source_check,
  ADD CHECK (source IN ('feed', 'session', 'import')) NOT VALID;

-- Each user's last import, which they can undo. `id` is the source_id of its swipe events.
CREATE TABLE history_imports (
  user_id bigint PRIMARY KEY REFERENCES users,
  id bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  summary json NOT NULL
);
