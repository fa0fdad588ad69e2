-- +goose Up
-- +goose StatementBegin
-- Returns what is stored about a person in real projects, or NULL unless the viewer is an admin of
-- their organization. Changes that the person made are listed without values, which describe others.
CREATE FUNCTION export_personal_data(person_id uuid) RETURNS json
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH real_projects AS (
    SELECT id AS project_id, name AS project FROM projects WHERE org_id = viewer_org_id() AND NOT is_practice
  )
  SELECT json_build_object(
    'account', to_jsonb(users) - '{auth_subject,search_name,practice_project_id}'::text[],
    'memberships', (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT project, crew_companies.name AS company, can_clock_all_companies
      FROM project_members JOIN real_projects USING (project_id)
      LEFT JOIN crew_companies ON crew_companies.id = company_id WHERE user_id = person_id
    ) AS item),
    'shifts', (SELECT coalesce(json_agg(item ORDER BY starts_at), '[]') FROM (
      SELECT project, job_roles.name AS role, posts.name AS post, starts_at, ends_at, state
      FROM assignments JOIN real_projects USING (project_id) JOIN shifts ON shifts.id = shift_id
      JOIN job_roles ON job_roles.id = job_role_id LEFT JOIN posts ON posts.id = post_id
      WHERE user_id = person_id
    ) AS item),
    'shift_offers', (SELECT coalesce(json_agg(item ORDER BY starts_at), '[]') FROM (
      SELECT project, starts_at, shift_offers.status FROM shift_offers JOIN real_projects USING (project_id)
      JOIN shifts ON shifts.id = shift_id
      WHERE assignment_id IN (SELECT id FROM assignments WHERE user_id = person_id)
    ) AS item),
    'handover_requests', (SELECT coalesce(json_agg(item ORDER BY starts_at), '[]') FROM (
      SELECT project, starts_at FROM handovers JOIN real_projects USING (project_id)
      JOIN shifts ON shifts.id = shift_id WHERE user_id = person_id
    ) AS item),
    'time_entries', (SELECT coalesce(json_agg(item ORDER BY clock_in), '[]') FROM (
      SELECT time_entries.id, project, posts.name AS post, day, clock_in, clock_out, worked_minutes,
        status, source, device_id, corrected_reason, photo_key
      FROM time_entries JOIN real_projects USING (project_id) LEFT JOIN posts ON posts.id = post_id
      WHERE user_id = person_id
    ) AS item),
    'check_ins', (SELECT coalesce(json_agg(item ORDER BY checked_in_at), '[]') FROM (
      SELECT project, posts.name AS post, checked_in_at, is_undone
      FROM check_ins JOIN real_projects USING (project_id) JOIN posts ON posts.id = post_id
      WHERE user_id = person_id
    ) AS item),
    'clock_submissions', (SELECT coalesce(json_agg(item ORDER BY received_at), '[]') FROM (
      SELECT project, received_at, kind, source, device_id, clock_in, clock_out, outcome
      FROM clock_submissions JOIN real_projects USING (project_id) WHERE user_id = person_id
    ) AS item),
    'time_off', (SELECT coalesce(json_agg(item ORDER BY starts_at), '[]') FROM (
      SELECT project, starts_at, ends_at FROM unavailable_periods JOIN real_projects USING (project_id)
      WHERE user_id = person_id
    ) AS item),
    'skills', (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT project, job_roles.name AS role FROM member_skills JOIN real_projects USING (project_id)
      JOIN job_roles ON job_roles.id = job_role_id WHERE user_id = person_id
    ) AS item),
    'devices', (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT project, device_id, last_sync_at FROM devices JOIN real_projects USING (project_id)
      WHERE user_id = person_id
    ) AS item),
    'photos', (SELECT coalesce(json_agg(item), '[]') FROM (
      SELECT key, content_type FROM media_objects JOIN real_projects USING (project_id)
      WHERE key IN (SELECT photo_key FROM time_entries WHERE user_id = person_id)
    ) AS item),
    'changes_about', (SELECT coalesce(json_agg(item ORDER BY at), '[]') FROM (
      SELECT at, actor_name, entity, action, diff FROM audit_entries
      WHERE entity_id IN (
          SELECT person_id
          UNION ALL SELECT id FROM project_members WHERE user_id = person_id
          UNION ALL SELECT id FROM assignments WHERE user_id = person_id
          UNION ALL SELECT id FROM time_entries WHERE user_id = person_id
        ) AND (project_id IS NULL OR project_id IN (SELECT project_id FROM real_projects))
    ) AS item),
    'changes_made', (SELECT coalesce(json_agg(item ORDER BY at), '[]') FROM (
      SELECT at, entity, action FROM audit_entries
      WHERE org_id = users.org_id AND actor_id = person_id
        AND (project_id IS NULL OR project_id IN (SELECT project_id FROM real_projects))
    ) AS item)
  )
  FROM users
  WHERE id = person_id AND org_id = viewer_org_id() AND viewer_can('users.manage') AND practice_project_id IS NULL
$$;
-- +goose StatementEnd
