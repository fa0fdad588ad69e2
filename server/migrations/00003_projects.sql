-- +goose Up
CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  time_zone text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  day_end_time text NOT NULL DEFAULT '06:00' CHECK (day_end_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  minimum_rest_minutes integer NOT NULL DEFAULT 660 CHECK (minimum_rest_minutes BETWEEN 0 AND 1380),
  map_image_key text,
  is_practice boolean NOT NULL DEFAULT false,
  practice_owner_id uuid UNIQUE REFERENCES users,
  CHECK (end_date - start_date BETWEEN 0 AND 365),
  CHECK (is_practice = (practice_owner_id IS NOT NULL)),
  UNIQUE (id, org_id),
  UNIQUE (id, is_practice)
);
CREATE INDEX projects_org_index ON projects (org_id);
CREATE TRIGGER refuse_delete BEFORE DELETE ON projects
  FOR EACH ROW WHEN (NOT OLD.is_practice) EXECUTE FUNCTION refuse_change();

ALTER TABLE users ADD FOREIGN KEY (practice_project_id) REFERENCES projects ON DELETE CASCADE;

CREATE TABLE project_days (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  day date NOT NULL,
  phase text NOT NULL CHECK (phase IN ('setup', 'show', 'teardown')),
  UNIQUE (project_id, day)
);

CREATE TABLE crew_companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  name text NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (id, project_id)
);
CREATE UNIQUE INDEX crew_companies_name_key ON crew_companies (project_id, lower(name))
  WHERE NOT is_archived;

CREATE TABLE job_roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  name text NOT NULL,
  color text NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (id, project_id)
);
CREATE UNIQUE INDEX job_roles_name_key ON job_roles (project_id, lower(name)) WHERE NOT is_archived;

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('bar', 'gate', 'stage', 'other')),
  map_x double precision CHECK (map_x BETWEEN 0 AND 1),
  map_y double precision CHECK (map_y BETWEEN 0 AND 1),
  is_archived boolean NOT NULL DEFAULT false,
  CONSTRAINT posts_position_check CHECK ((map_x IS NULL) = (map_y IS NULL)),
  UNIQUE (id, project_id)
);
CREATE UNIQUE INDEX posts_name_key ON posts (project_id, lower(name)) WHERE NOT is_archived;

CREATE TABLE shows (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  day date NOT NULL,
  name text NOT NULL,
  starts_at timestamptz NOT NULL,
  UNIQUE (id, project_id)
);
CREATE INDEX shows_project_index ON shows (project_id, starts_at);

ALTER TABLE projects ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON projects TO tentpole_app;
CREATE POLICY read ON projects FOR SELECT USING (id = ANY ((SELECT viewer_project_ids())::uuid[]));
CREATE POLICY add ON projects FOR INSERT WITH CHECK (
  org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can('projects.manage')) AND NOT is_practice
);
-- schedule.edit covers the site map image.
CREATE POLICY change ON projects FOR UPDATE USING (
  id = ANY ((SELECT viewer_project_ids())::uuid[]) AND org_id = (SELECT viewer_org_id())
  AND (SELECT viewer_can('projects.manage') OR viewer_can('schedule.edit'))
);

ALTER TABLE crew_companies ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON crew_companies TO tentpole_app;
CREATE POLICY read ON crew_companies FOR SELECT USING (
  project_id = ANY ((SELECT viewer_clock_all_project_ids())::uuid[])
  OR id = ANY ((SELECT viewer_company_ids())::uuid[])
);
CREATE POLICY manage ON crew_companies USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('projects.manage'))
);

-- Days, roles, posts and shows name no person, so every member of the project reads them.
-- +goose StatementBegin
DO $$
DECLARE
  table_name text;
  permission text;
BEGIN
  FOR table_name, permission IN VALUES
    ('project_days', 'projects.manage'), ('job_roles', 'schedule.edit'),
    ('posts', 'schedule.edit'), ('shows', 'schedule.edit')
  LOOP
    EXECUTE format($ddl$
      ALTER TABLE %1$I ENABLE ROW LEVEL SECURITY;
      GRANT SELECT, INSERT, UPDATE, DELETE ON %1$I TO tentpole_app;
      CREATE POLICY read ON %1$I FOR SELECT
        USING (project_id = ANY ((SELECT viewer_project_ids())::uuid[]));
      CREATE POLICY manage ON %1$I
        USING (project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can(%2$L)));
    $ddl$, table_name, permission);
  END LOOP;
END $$;
-- +goose StatementEnd
