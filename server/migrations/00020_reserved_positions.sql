-- +goose Up
-- +goose StatementBegin
-- It has the caller's privileges, so it is complete only inside a SECURITY DEFINER function.
CREATE FUNCTION count_unfilled_quota_positions(target_shift_id uuid) RETURNS integer LANGUAGE sql STABLE AS $$
  SELECT coalesce(sum(greatest(0, quota - (
    SELECT count(*) FROM assignments
    WHERE shift_id = shift_quotas.shift_id AND company_id = shift_quotas.company_id
  ))), 0)
  FROM shift_quotas WHERE shift_id = target_shift_id
$$;

-- Returns a shift's unfilled positions within the quotas of all companies. A company manager needs
-- this total to find the unallocated remainder, but cannot read the other companies' quotas.
CREATE FUNCTION count_reserved_positions(target_shift_id uuid) RETURNS integer
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT coalesce((
    SELECT count_unfilled_quota_positions(id) FROM shifts
    WHERE id = target_shift_id AND project_id = ANY (viewer_project_ids()) AND viewer_can('schedule.view')
  ), 0)
$$;
-- +goose StatementEnd
