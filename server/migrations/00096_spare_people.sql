-- +goose Up
-- +goose StatementBegin
-- The clocked-in people whom the viewer may see by name, with the totals of the post that each is
-- at. staying_count leaves out people who are due at another post, so that a post cannot give the
-- same surplus away twice before the first person has checked in elsewhere.
CREATE FUNCTION list_people_on_site(target_project_id uuid, request_time timestamptz) RETURNS TABLE (
  user_id uuid, post_id uuid, clock_in timestamptz, is_due_elsewhere boolean,
  staying_count bigint, required bigint
) LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH running AS MATERIALIZED (
    SELECT id, post_id, required FROM shifts
    WHERE project_id = target_project_id AND NOT is_archived
      AND starts_at BETWEEN request_time - interval '24 hours' AND request_time AND ends_at > request_time
  ), present AS (
    SELECT person.user_id, person.post_id, person.is_named, count(*) FILTER (
      WHERE duty.user_id IS NOT NULL AND NOT coalesce(duty.post_id = person.post_id, false)
    ) > 0 AS is_due_elsewhere
    FROM list_present_people(target_project_id) person
    LEFT JOIN (
      SELECT user_id, post_id FROM running JOIN assignments ON shift_id = running.id
    ) AS duty USING (user_id)
    GROUP BY person.user_id, person.post_id, person.is_named
  ), counted AS (
    SELECT *, count(*) FILTER (WHERE NOT is_due_elsewhere) OVER (PARTITION BY post_id) AS staying_count
    FROM present
  )
  SELECT counted.user_id, counted.post_id, entry.clock_in, is_due_elsewhere, staying_count,
    coalesce(demand.required, 0)
  FROM counted
  JOIN time_entries entry ON entry.user_id = counted.user_id AND entry.project_id = target_project_id
    AND entry.clock_out IS NULL AND entry.status <> 'rejected'
  LEFT JOIN (SELECT post_id, sum(required) AS required FROM running GROUP BY post_id) AS demand
    ON demand.post_id = counted.post_id
  WHERE is_named AND can_view_presence(target_project_id) AND viewer_can('schedule.staff')
$$;
-- +goose StatementEnd
