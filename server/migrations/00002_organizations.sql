-- +goose Up
CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  photo_retention_days integer NOT NULL DEFAULT 90 CHECK (photo_retention_days BETWEEN 1 AND 3650)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject text NOT NULL UNIQUE DEFAULT gen_random_uuid()::text,
  org_id uuid NOT NULL REFERENCES organizations,
  display_name text NOT NULL,
  search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_search(display_name)) STORED,
  email text CHECK (email <> ''),
  phone text,
  employee_number text,
  app_role text NOT NULL CHECK (
    app_role IN ('admin', 'planner', 'company_manager', 'hours_checker', 'lead', 'crew', 'kiosk')
  ),
  badge_code text CHECK (badge_code <> ''),
  active boolean NOT NULL DEFAULT true,
  -- Makes a password change visible to the audit log, which never sees user_credentials.
  password_changed_at timestamptz,
  -- Set for the fictional crew of a practice project.
  practice_project_id uuid,
  UNIQUE (id, org_id)
);
CREATE UNIQUE INDEX users_email_key ON users (lower(email));
CREATE UNIQUE INDEX users_badge_code_key ON users (org_id, badge_code)
  WHERE practice_project_id IS NULL;
CREATE INDEX users_name_index ON users (org_id, search_name, id);
CREATE INDEX users_practice_index ON users (practice_project_id)
  WHERE practice_project_id IS NOT NULL;

-- The product's permission matrix. A pair of role and permission without a row is never allowed,
-- and a locked pair ignores role_permissions.
CREATE TABLE permission_rules (
  app_role text NOT NULL,
  permission text NOT NULL,
  allowed_by_default boolean NOT NULL,
  is_locked boolean NOT NULL,
  PRIMARY KEY (app_role, permission)
);

INSERT INTO permission_rules (permission, app_role, allowed_by_default, is_locked)
SELECT permission, app_role, app_role <> ALL (grantable), app_role = ANY (locked)
FROM (VALUES
  -- permission, roles that always have it, roles that have it by default, roles that may be given it
  ('users.manage', '{admin}'::text[], '{}'::text[], '{}'::text[]),
  ('projects.manage', '{admin}', '{}', '{planner}'),
  ('schedule.view', '{admin,planner,company_manager,hours_checker,lead}', '{}', '{}'),
  ('schedule.edit', '{admin}', '{planner}', '{}'),
  ('schedule.staff', '{admin}', '{planner,company_manager}', '{lead}'),
  ('schedule.finalize', '{}', '{planner}', '{admin}'),
  ('people.contact', '{admin}', '{planner,company_manager,hours_checker}', '{lead}'),
  ('presence.view', '{admin}', '{planner,company_manager,hours_checker,lead}', '{}'),
  ('clock.self', '{admin,planner,company_manager,hours_checker,lead,crew}', '{}', '{}'),
  ('clock.others', '{admin,kiosk}', '{lead}', '{planner,company_manager}'),
  ('shifts.claim', '{}', '{crew,lead}', '{}'),
  ('hours.view', '{admin,hours_checker}', '{planner,company_manager}', '{}'),
  ('hours.correct', '{admin}', '{hours_checker}', '{}'),
  ('hours.approve', '{admin}', '{hours_checker}', '{}'),
  ('hours.export', '{admin}', '{hours_checker,company_manager}', '{planner}'),
  ('audit.view', '{admin}', '{hours_checker}', '{planner}')
) AS matrix (permission, locked, standard, grantable),
unnest(locked || standard || grantable) AS app_role;

CREATE TABLE role_permissions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  app_role text NOT NULL,
  permission text NOT NULL,
  allowed boolean NOT NULL,
  UNIQUE (org_id, app_role, permission),
  FOREIGN KEY (app_role, permission) REFERENCES permission_rules
);

ALTER TABLE organizations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE ON organizations TO tentpole_app;
CREATE POLICY read ON organizations FOR SELECT USING (id = (SELECT viewer_org_id()));
CREATE POLICY change ON organizations FOR UPDATE
  USING (id = (SELECT viewer_org_id()) AND (SELECT viewer_can('users.manage')));

ALTER TABLE permission_rules ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON permission_rules TO tentpole_app;
CREATE POLICY read ON permission_rules FOR SELECT USING ((SELECT viewer_can('users.manage')));

ALTER TABLE role_permissions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON role_permissions TO tentpole_app;
CREATE POLICY manage ON role_permissions
  USING (org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can('users.manage')));

-- The policy that shows colleagues depends on project_members and is defined with that table.
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON users TO tentpole_app;
CREATE POLICY read_self ON users FOR SELECT USING (id = (SELECT viewer_id()));
CREATE POLICY manage ON users USING (
  org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can('users.manage'))
  AND practice_project_id IS NULL
);

-- Memberships, assignments and time entries carry a copy of the person's name. A viewer who may
-- read such a row then gets the name, sorted by index, without access to the contact details in
-- users.
-- +goose StatementBegin
CREATE FUNCTION copy_user_name() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT display_name, search_name INTO NEW.display_name, NEW.search_name
  FROM users WHERE id = NEW.user_id AND org_id = coalesce(viewer_org_id(), org_id);
  IF NOT FOUND THEN
    RAISE foreign_key_violation
    USING MESSAGE = format('user %s is unknown or outside the viewer''s organization', NEW.user_id);
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION propagate_user_name() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  EXECUTE format('UPDATE %I SET display_name = $1, search_name = $2 WHERE user_id = $3', TG_ARGV[0])
  USING NEW.display_name, NEW.search_name, NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd
