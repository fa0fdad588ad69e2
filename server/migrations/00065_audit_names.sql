-- +goose Up
-- Audit entries hold ids. These functions give them names, also for a record that was deleted
-- since, whose last state is the diff of its deletion, and for a person who left the project.

-- +goose StatementBegin
CREATE FUNCTION viewer_can_audit(audited_project_id uuid) RETURNS boolean LANGUAGE sql STABLE
RETURN viewer_can('audit.view') AND audited_project_id = ANY (viewer_unrestricted_project_ids());

CREATE FUNCTION list_audit_record_names(audited_project_id uuid) RETURNS TABLE (id uuid, name text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, name FROM (
    SELECT id AS project_id, id, name FROM projects
    UNION ALL SELECT project_id, id, name FROM crew_companies
    UNION ALL SELECT project_id, id, name FROM job_roles
    UNION ALL SELECT project_id, id, name FROM posts
    UNION ALL SELECT project_id, id, name FROM shows
    UNION ALL SELECT project_id, entity_id, diff #>> '{name,from}' FROM audit_entries
      WHERE action = 'delete' AND entity IN ('company', 'job_role', 'post', 'show')
  ) AS records
  WHERE project_id = audited_project_id AND (SELECT viewer_can_audit(audited_project_id))
$$;

CREATE FUNCTION list_audit_shifts(audited_project_id uuid)
RETURNS TABLE (id uuid, job_role_id uuid, post_id uuid, day date)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, job_role_id, post_id, day FROM (
    SELECT project_id, id, job_role_id, post_id, day FROM shifts
    UNION ALL SELECT project_id, entity_id, (diff #>> '{job_role_id,from}')::uuid,
      (diff #>> '{post_id,from}')::uuid, (diff #>> '{day,from}')::date
    FROM audit_entries WHERE action = 'delete' AND entity = 'shift'
  ) AS records
  WHERE project_id = audited_project_id AND (SELECT viewer_can_audit(audited_project_id))
$$;

-- A shift's name is its role and post, and only a shift has a day.
CREATE FUNCTION get_audit_names(audited_project_id uuid, ids uuid[])
RETURNS TABLE (id uuid, name text, day date)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH records AS MATERIALIZED (SELECT * FROM list_audit_record_names(audited_project_id))
  SELECT id, name, NULL::date FROM records WHERE id = ANY (ids)
  UNION ALL
  SELECT shift.id, concat_ws(' · ', job_role.name, post.name), shift.day
  FROM list_audit_shifts(audited_project_id) shift
  LEFT JOIN records job_role ON job_role.id = shift.job_role_id
  LEFT JOIN records post ON post.id = shift.post_id
  WHERE shift.id = ANY (ids)
  UNION ALL
  SELECT id, display_name, NULL FROM users
  WHERE id = ANY (ids) AND org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can_audit(audited_project_id))
$$;

-- Returns the people, records and shifts whose name contains search.
CREATE FUNCTION search_audit_ids(audited_project_id uuid, search text) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH matches AS (
    SELECT id FROM list_audit_record_names(audited_project_id)
    WHERE strpos(normalize_search(name), (SELECT normalize_search(search))) > 0
  )
  SELECT id FROM matches
  UNION ALL
  SELECT id FROM list_audit_shifts(audited_project_id)
  WHERE job_role_id IN (SELECT id FROM matches) OR post_id IN (SELECT id FROM matches)
  UNION ALL
  SELECT id FROM users
  WHERE org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can_audit(audited_project_id))
    AND strpos(search_name, (SELECT normalize_search(search))) > 0
$$;
-- +goose StatementEnd
