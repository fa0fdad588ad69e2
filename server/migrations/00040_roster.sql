-- +goose Up
-- The roster pages by user id, so a rename during a download cannot skip a person.
CREATE INDEX project_members_roster_index ON project_members (project_id, user_id);

-- +goose StatementBegin
-- The people whom the viewer may clock. The planner inlines it into the functions below; called
-- directly, it is subject to the policies of project_members.
CREATE FUNCTION list_clockable_members(roster_project_id uuid) RETURNS SETOF project_members
LANGUAGE sql STABLE AS $$
  SELECT * FROM project_members
  WHERE project_id = roster_project_id AND active AND app_role <> 'kiosk'
    AND (SELECT viewer_can('clock.others'))
    AND (project_id = ANY ((SELECT viewer_clock_all_project_ids())::uuid[])
      OR company_id = ANY ((SELECT viewer_company_ids())::uuid[]))
$$;

CREATE FUNCTION list_roster_people(
  roster_project_id uuid, after_id uuid, row_limit integer, period_start timestamptz, period_end timestamptz
) RETURNS TABLE (user_id uuid, display_name text, company_id uuid, badge_code text, shift_ids json)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT member.user_id, member.display_name, member.company_id,
    (SELECT badge_code FROM users WHERE id = member.user_id),
    (SELECT coalesce(json_agg(shifts.id ORDER BY starts_at), '[]')
     FROM assignments JOIN shifts ON shifts.id = shift_id
     WHERE assignments.user_id = member.user_id AND assignments.project_id = roster_project_id
       AND NOT is_archived AND ends_at > period_start AND starts_at < period_end)
  FROM list_clockable_members(roster_project_id) AS member
  WHERE member.user_id > after_id
  ORDER BY member.user_id LIMIT row_limit
$$;

CREATE FUNCTION list_roster_shifts(
  roster_project_id uuid, after_id uuid, row_limit integer, period_start timestamptz, period_end timestamptz
) RETURNS TABLE (id uuid, job_role_id uuid, post_id uuid, starts_at timestamptz, ends_at timestamptz)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, job_role_id, post_id, starts_at, ends_at FROM shifts
  WHERE project_id = roster_project_id AND id > after_id
    AND NOT is_archived AND ends_at > period_start AND starts_at < period_end
    AND EXISTS (
      SELECT FROM assignments JOIN list_clockable_members(roster_project_id) USING (user_id)
      WHERE shift_id = shifts.id
    )
  ORDER BY id LIMIT row_limit
$$;

-- An open entry in another real project counts too, because it refuses a clock-in in this one.
CREATE FUNCTION list_roster_open_entries(roster_project_id uuid, after_id uuid, row_limit integer)
RETURNS TABLE (user_id uuid, clock_in timestamptz)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT entry.user_id, clock_in
  FROM time_entries entry JOIN list_clockable_members(roster_project_id) AS member USING (user_id)
  WHERE clock_out IS NULL AND status <> 'rejected'
    AND entry.user_id > after_id AND member.user_id > after_id
    AND is_practice = (SELECT is_practice FROM projects WHERE id = roster_project_id)
  ORDER BY entry.user_id LIMIT row_limit
$$;
-- +goose StatementEnd
