-- +goose Up
-- Loads the user's role, permissions and memberships into transaction-local settings and returns
-- them. For an unknown or deactivated user it sets nothing and returns NULL.
-- +goose StatementBegin
CREATE FUNCTION set_request_context(request_user_id uuid) RETURNS json
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account users;
  permissions text[];
  project_ids uuid[];
  company_ids uuid[];
  clock_all_project_ids uuid[];
  company_by_project json;
  sees_all_companies boolean;
BEGIN
  SELECT * INTO account FROM users WHERE id = request_user_id AND active;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;
  sees_all_companies := account.app_role IN ('admin', 'planner', 'hours_checker');

  SELECT coalesce(array_agg(rule.permission), '{}') INTO permissions
  FROM permission_rules rule
  LEFT JOIN role_permissions override ON override.org_id = account.org_id
    AND override.app_role = rule.app_role AND override.permission = rule.permission
  WHERE rule.app_role = account.app_role
    AND (rule.is_locked OR coalesce(override.allowed, rule.allowed_by_default));

  SELECT coalesce(array_agg(project_id), '{}'),
    coalesce(array_agg(company_id) FILTER (WHERE company_id IS NOT NULL), '{}'),
    coalesce(array_agg(project_id) FILTER (WHERE can_clock_all_companies), '{}'),
    json_object_agg(project_id, company_id) FILTER (WHERE company_id IS NOT NULL)
  INTO project_ids, company_ids, clock_all_project_ids, company_by_project
  FROM project_members WHERE user_id = account.id;

  IF account.app_role = 'admin' THEN
    SELECT coalesce(array_agg(id), '{}') INTO project_ids FROM projects
    WHERE org_id = account.org_id AND (NOT is_practice OR practice_owner_id = account.id);
  END IF;
  IF sees_all_companies THEN
    clock_all_project_ids := project_ids;
  ELSIF account.app_role NOT IN ('lead', 'kiosk') THEN
    clock_all_project_ids := '{}';
  END IF;

  PERFORM set_config('tentpole.user_id', account.id::text, true),
    set_config('tentpole.user_name', account.display_name, true),
    set_config('tentpole.org_id', account.org_id::text, true),
    set_config('tentpole.app_role', account.app_role, true),
    set_config('tentpole.permissions', permissions::text, true),
    set_config('tentpole.project_ids', project_ids::text, true),
    set_config('tentpole.company_ids', company_ids::text, true),
    set_config('tentpole.unrestricted_project_ids',
      CASE WHEN sees_all_companies THEN project_ids::text ELSE '{}' END, true),
    set_config('tentpole.clock_all_project_ids', clock_all_project_ids::text, true);

  RETURN json_build_object(
    'id', account.id, 'org_id', account.org_id, 'display_name', account.display_name,
    'app_role', account.app_role, 'permissions', permissions, 'project_ids', project_ids,
    'sees_all_companies', sees_all_companies, 'company_by_project', company_by_project,
    'clock_all_project_ids', clock_all_project_ids
  );
END $$;
-- +goose StatementEnd
