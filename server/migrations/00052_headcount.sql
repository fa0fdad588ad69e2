-- +goose Up
-- +goose StatementBegin
-- Counts the requested and the present people of each post at each of sample_times, which ascend.
-- slot_index is zero-based. Slots before current_index use the clocked times, that slot uses live
-- presence, and later ones have no present count. A NULL filter matches everything.
CREATE FUNCTION count_headcount(
  target_project_id uuid, target_day date, sample_times timestamptz[], current_index integer,
  filter_company_id uuid, filter_job_role_id uuid
) RETURNS TABLE (post_id uuid, slot_index integer, required bigint, present_count bigint)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH entry AS (
    SELECT id, user_id, company_id, job_role_id, post_id, clock_in, clock_out FROM time_entries
    WHERE project_id = target_project_id AND status <> 'rejected' AND current_index > 0
      AND (day BETWEEN target_day - 1 AND target_day + 1 OR clock_out IS NULL)
      AND clock_in <= sample_times[cardinality(sample_times)]
      AND coalesce(clock_out, 'infinity') > sample_times[1]
  ), arrival AS (
    SELECT user_id, company_id, job_role_id, post_id, clock_in AS arrived_at, clock_out, false AS is_check_in
    FROM entry
    UNION ALL
    SELECT entry.user_id, entry.company_id, coalesce(shift.job_role_id, entry.job_role_id),
      check_in.post_id, greatest(check_in.checked_in_at, entry.clock_in), entry.clock_out, true
    FROM entry JOIN check_ins check_in ON check_in.time_entry_id = entry.id AND NOT check_in.is_undone
    LEFT JOIN shifts shift ON shift.id = check_in.shift_id
  ), stay AS (
    -- The person's next arrival ends a stay, so nobody counts at two posts.
    SELECT *, least(
      clock_out, lead(arrived_at) OVER (PARTITION BY user_id ORDER BY arrived_at, is_check_in), 'infinity'
    ) AS left_at
    FROM arrival
  ), span AS (
    -- width_bucket gives the number of samples before an instant, so each row covers the slots
    -- from first_index up to, not including, end_index.
    SELECT post_id, width_bucket(arrived_at - interval '1 microsecond', sample_times) AS first_index,
      least(current_index, width_bucket(left_at - interval '1 microsecond', sample_times)) AS end_index,
      0 AS required, count(*) AS present_count
    FROM stay
    WHERE (filter_company_id IS NULL OR company_id = filter_company_id)
      AND (filter_job_role_id IS NULL OR job_role_id = filter_job_role_id)
    GROUP BY 1, 2, 3
    UNION ALL
    SELECT post_id, current_index, current_index + 1, 0, count(*)
    FROM list_present_people(target_project_id)
    WHERE current_index BETWEEN 0 AND cardinality(sample_times) - 1
      AND (filter_company_id IS NULL OR company_id = filter_company_id)
      AND (filter_job_role_id IS NULL OR job_role_id = filter_job_role_id)
    GROUP BY post_id
    UNION ALL
    SELECT post_id, width_bucket(starts_at - interval '1 microsecond', sample_times),
      width_bucket(ends_at - interval '1 microsecond', sample_times),
      CASE WHEN filter_company_id IS NULL THEN required ELSE coalesce(
        (SELECT quota FROM shift_quotas WHERE shift_id = shift.id AND company_id = filter_company_id),
        (SELECT count(*) FROM assignments WHERE shift_id = shift.id AND company_id = filter_company_id)
      ) END, 0
    FROM shifts shift
    WHERE project_id = target_project_id AND NOT is_archived
      AND starts_at BETWEEN sample_times[1] - interval '24 hours' AND sample_times[cardinality(sample_times)]
      AND (filter_job_role_id IS NULL OR job_role_id = filter_job_role_id)
  )
  SELECT post_id, slot_index, sum(required)::bigint, sum(present_count)::bigint
  FROM span, generate_series(first_index, end_index - 1) AS slot_index
  WHERE post_id IS NOT NULL AND required + present_count > 0 AND can_view_presence(target_project_id)
    AND (filter_company_id IS NULL
      OR is_named_company(filter_company_id, list_named_company_ids(target_project_id)))
  GROUP BY post_id, slot_index
$$;
-- +goose StatementEnd
