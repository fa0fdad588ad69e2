-- +goose Up
-- The rows of list_booked_periods that lie in another project and overlap the period. It first looks
-- for any such shift, because most events run alone and reading 40,000 people's shifts takes seconds.
-- +goose StatementBegin
CREATE FUNCTION list_other_project_periods(target_project_id uuid, user_ids uuid[], period tstzrange)
RETURNS TABLE (user_id uuid, starts_at timestamptz, ends_at timestamptz)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT user_id, starts_at, ends_at FROM list_booked_periods(target_project_id, user_ids)
  WHERE NOT is_in_project AND tstzrange(starts_at, ends_at) && period AND EXISTS (
    SELECT FROM shifts
    WHERE starts_at BETWEEN lower(period) - interval '24 hours' AND upper(period) AND project_id = ANY (ARRAY(
      SELECT id FROM projects WHERE org_id = viewer_org_id() AND id <> target_project_id AND NOT is_practice
    ))
  )
$$;
-- +goose StatementEnd
