-- Up Migration

CREATE VIEW take_snapshots AS
SELECT takes.id AS take_id,
  jsonb_build_object('filmId', film_id, 'text', text, 'spoiler', spoiler) AS snapshot
FROM takes;

-- A copy of the reported take, which outlives the take's deletion.
ALTER TABLE reports ADD take_snapshot jsonb;
UPDATE reports SET take_snapshot = snapshot
FROM take_snapshots WHERE target_type = 'take' AND target_id = take_id;

-- A person has one open report on a target, and can report it again after a decision.
DROP INDEX reports_reporter_id_target_type_target_id_idx;
CREATE UNIQUE INDEX ON reports (reporter_id, target_type, target_id) WHERE state = 'open';
CREATE INDEX ON reports (reported_user_id);
