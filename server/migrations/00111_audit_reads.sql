-- +goose Up
-- Serves the changes that a person made, in export_personal_data.
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id);

-- Without these attributes the planner inlines the function into its SECURITY DEFINER callers,
-- whose conditions then use the indexes of shifts. Called directly, it is subject to the policies.
ALTER FUNCTION list_audit_shifts SECURITY INVOKER RESET search_path;

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION search_audit_ids(audited_project_id uuid, search text) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH matches AS (
    SELECT id FROM list_audit_record_names(audited_project_id)
    WHERE strpos(normalize_search(name), (SELECT normalize_search(search))) > 0
  )
  SELECT id FROM matches
  UNION ALL
  SELECT id FROM list_audit_shifts(audited_project_id)
  WHERE job_role_id = ANY (ARRAY(SELECT id FROM matches)) OR post_id = ANY (ARRAY(SELECT id FROM matches))
  UNION ALL
  SELECT id FROM users
  WHERE org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can_audit(audited_project_id))
    AND strpos(search_name, (SELECT normalize_search(search))) > 0
$$;
-- +goose StatementEnd
