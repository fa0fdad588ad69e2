-- +goose Up
-- +goose StatementBegin
-- Applying a staffing proposal checks thousands of people against their shifts in every project,
-- which is too many to lock one by one. It holds this advisory lock exclusively instead, and every
-- other write to shifts or assignments shares it through lock_shifts.
CREATE FUNCTION get_schedule_lock_key() RETURNS bigint LANGUAGE sql STABLE AS $$
  SELECT hashtextextended('schedule:' || viewer_org_id(), 0)
$$;

CREATE OR REPLACE FUNCTION lock_shifts(shift_ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT pg_advisory_xact_lock_shared(get_schedule_lock_key());
  SELECT id FROM shifts
  WHERE id = ANY (shift_ids) AND project_id = ANY (viewer_project_ids())
  ORDER BY id FOR NO KEY UPDATE
$$;
-- +goose StatementEnd
