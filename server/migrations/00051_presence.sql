-- +goose Up
CREATE INDEX time_entries_company_presence_index ON time_entries (company_id, project_id)
  WHERE clock_out IS NULL AND status <> 'rejected';

-- Totals count every company, so these functions bypass the row policies. Each checks the viewer's
-- scope with can_view_presence, and names only the people of list_named_company_ids.
-- +goose StatementBegin
CREATE FUNCTION can_view_presence(target_project_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN coalesce(viewer_can('presence.view') AND target_project_id = ANY (viewer_project_ids()), false);

-- Returns NULL when the viewer sees every name in the project.
CREATE FUNCTION list_named_company_ids(target_project_id uuid) RETURNS uuid[] LANGUAGE sql STABLE
RETURN CASE WHEN target_project_id = ANY (viewer_clock_all_project_ids()) THEN NULL
  ELSE coalesce(viewer_company_ids(), '{}') END;

CREATE FUNCTION is_named_company(company_id uuid, named_company_ids uuid[]) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN named_company_ids IS NULL OR coalesce(company_id = ANY (named_company_ids), false);

-- One row for each person who is clocked in, at the post of their latest check-in or clock-in.
-- It has the caller's privileges, so it is complete only inside the functions below.
CREATE FUNCTION list_present_people(target_project_id uuid) RETURNS TABLE (
  user_id uuid, display_name text, search_name text, company_id uuid, job_role_id uuid,
  post_id uuid, shift_id uuid, check_in_id uuid, arrived_at timestamptz, is_named boolean
) LANGUAGE sql STABLE AS $$
  SELECT entry.user_id, entry.display_name, entry.search_name, entry.company_id,
    coalesce((SELECT job_role_id FROM shifts WHERE id = check_in.shift_id), entry.job_role_id),
    coalesce(check_in.post_id, entry.post_id), coalesce(check_in.shift_id, entry.shift_id),
    check_in.id, greatest(check_in.checked_in_at, entry.clock_in),
    is_named_company(entry.company_id, (SELECT list_named_company_ids(target_project_id)))
  FROM time_entries entry
  LEFT JOIN check_ins check_in ON check_in.time_entry_id = entry.id AND NOT check_in.is_undone
    AND check_in.id = (
      SELECT id FROM check_ins WHERE time_entry_id = check_in.time_entry_id AND NOT is_undone
      ORDER BY checked_in_at DESC LIMIT 1
    )
  WHERE entry.project_id = target_project_id AND entry.clock_out IS NULL AND entry.status <> 'rejected'
$$;

-- The result is the same for every viewer who may see it.
CREATE FUNCTION count_presence_by_post(target_project_id uuid)
RETURNS TABLE (post_id uuid, present_count bigint)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT post_id, count(*) FROM list_present_people(target_project_id)
  WHERE can_view_presence(target_project_id)
  GROUP BY post_id
$$;

-- The first three people at each post whom the viewer may see by name. The two branches let a
-- company's viewer read only that company's entries, by index.
CREATE FUNCTION list_first_arrivals(target_project_id uuid)
RETURNS TABLE (post_id uuid, user_id uuid, display_name text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT post_id, user_id, display_name
  FROM (
    SELECT *, row_number() OVER (PARTITION BY post_id ORDER BY arrived_at, user_id) AS arrival_rank
    FROM (
      SELECT post_id, user_id, display_name, arrived_at FROM list_present_people(target_project_id)
      WHERE list_named_company_ids(target_project_id) IS NULL
      UNION ALL
      SELECT post_id, user_id, display_name, arrived_at FROM list_present_people(target_project_id)
      WHERE company_id = ANY ((SELECT list_named_company_ids(target_project_id))::uuid[])
    ) AS named
  ) AS ranked
  WHERE arrival_rank <= 3 AND post_id IS NOT NULL AND can_view_presence(target_project_id)
  ORDER BY arrival_rank
$$;

-- One row for each post and company with people whom the viewer may see by name, and one row
-- without names for everybody else.
CREATE FUNCTION list_roll_call_groups(target_project_id uuid)
RETURNS TABLE (post_id uuid, company_id uuid, present_count bigint, users json)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT CASE WHEN is_named THEN post_id END, CASE WHEN is_named THEN company_id END, count(*),
    json_agg(json_build_object('user_id', user_id, 'display_name', display_name)
      ORDER BY search_name COLLATE "C") FILTER (WHERE is_named)
  FROM list_present_people(target_project_id)
  WHERE can_view_presence(target_project_id)
  GROUP BY 1, 2, is_named
$$;

-- One row for each assignment to shift_ids, and one for each other person present at the post.
-- A person is present on exactly one row: that of their most current shift. People outside the
-- viewer's scope appear only while present, with nothing but shift_id and status.
CREATE FUNCTION list_post_crew(
  target_project_id uuid, target_post_id uuid, shift_ids uuid[],
  request_time timestamptz, includes_presence boolean
) RETURNS TABLE (
  shift_id uuid, status text, user_id uuid, display_name text, search_name text, company_id uuid,
  assignment_id uuid, is_confirmed boolean, due_at timestamptz, current_post_id uuid,
  check_in_id uuid, arrived_at timestamptz, left_at timestamptz
) LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH present AS MATERIALIZED (
    SELECT * FROM list_present_people(target_project_id) WHERE includes_presence
  ), planned AS (
    SELECT assignment.*, shift.starts_at, shift.ends_at,
      is_named_company(assignment.company_id, (SELECT list_named_company_ids(target_project_id))) AS is_named
    FROM shifts shift JOIN assignments assignment ON assignment.shift_id = shift.id
    WHERE shift.id = ANY (shift_ids) AND shift.project_id = target_project_id
  ), crew AS (
    SELECT planned.shift_id,
      CASE
        WHEN present.post_id = target_post_id AND row_number() OVER (
          PARTITION BY user_id ORDER BY planned.ends_at <= request_time,
            planned.shift_id IS DISTINCT FROM present.shift_id, planned.starts_at, planned.id
        ) = 1 THEN 'present'
        WHEN worked.left_at IS NOT NULL THEN 'clocked_out'
        WHEN planned.state = 'no_show' AND present.user_id IS NULL THEN 'no_show'
        ELSE 'coming'
      END AS status,
      user_id, coalesce(planned.display_name, present.display_name) AS display_name,
      coalesce(planned.search_name, present.search_name COLLATE "C") AS search_name,
      CASE WHEN planned.id IS NULL THEN present.company_id ELSE planned.company_id END AS company_id,
      planned.id AS assignment_id, planned.state = 'coming' AS is_confirmed, planned.starts_at,
      present.post_id, present.check_in_id, present.arrived_at, worked.left_at,
      coalesce(planned.is_named, present.is_named) AS is_named
    FROM planned FULL JOIN present USING (user_id)
    LEFT JOIN LATERAL (
      SELECT max(clock_out) AS left_at FROM time_entries entry
      WHERE entry.user_id = planned.user_id AND entry.project_id = target_project_id
        AND entry.status <> 'rejected' AND (
          entry.shift_id = planned.shift_id
          OR (entry.clock_in < planned.ends_at AND EXISTS (
            SELECT FROM check_ins WHERE time_entry_id = entry.id
              AND check_ins.shift_id = planned.shift_id AND NOT is_undone
          ))
        )
    ) AS worked ON true
    WHERE planned.id IS NOT NULL OR present.post_id = target_post_id
  )
  SELECT shift_id, status, user_id, display_name, search_name, company_id, assignment_id,
    coalesce(is_confirmed, false), starts_at, post_id, check_in_id, arrived_at, left_at
  FROM crew WHERE is_named AND can_view_presence(target_project_id)
  UNION ALL
  SELECT shift_id, status, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL
  FROM crew WHERE NOT is_named AND status = 'present' AND can_view_presence(target_project_id)
$$;

-- Returns the assignment's project, or no row when it is outside the viewer's scope or posts.
-- has_arrived means that the person was checked in or clocked for the shift, and nothing changed.
CREATE FUNCTION set_no_show(target_assignment_id uuid, is_no_show boolean)
RETURNS TABLE (project_id uuid, has_arrived boolean)
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH target AS (
    SELECT assignment.id, assignment.project_id, is_no_show AND (
      assignment.state = 'checked_in' OR EXISTS (
        SELECT FROM time_entries entry
        WHERE entry.user_id = assignment.user_id AND entry.shift_id = shift.id AND entry.status <> 'rejected'
      )
    ) AS has_arrived
    FROM assignments assignment JOIN shifts shift ON shift.id = assignment.shift_id
    WHERE assignment.id = target_assignment_id
      AND viewer_can('clock.others') AND can_view_presence(assignment.project_id)
      AND is_named_company(assignment.company_id, list_named_company_ids(assignment.project_id))
      AND (
        SELECT count(*) = 0 OR bool_or(post_id = shift.post_id) FROM member_posts
        WHERE user_id = viewer_id() AND member_posts.project_id = assignment.project_id
      )
    FOR UPDATE OF assignment
  ), changed AS (
    UPDATE assignments SET state = CASE WHEN is_no_show THEN 'no_show' ELSE 'assigned' END
    FROM target
    WHERE assignments.id = target.id AND NOT has_arrived AND (state = 'no_show') <> is_no_show
  )
  SELECT project_id, has_arrived FROM target
$$;
-- +goose StatementEnd
