-- +goose Up
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  -- NULL for users and permissions, which belong to the organization.
  project_id uuid REFERENCES projects ON DELETE CASCADE,
  company_id uuid,
  -- NULL for changes made by a command or a background job.
  actor_id uuid,
  actor_name text NOT NULL,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  action text NOT NULL CHECK (action IN ('create', 'update', 'delete')),
  -- {"<column>": {"from": <value>, "to": <value>}} for each changed column.
  diff jsonb NOT NULL,
  -- The records whose names identify the changed one, such as an assignment's person and shift.
  subject_ids uuid[] NOT NULL DEFAULT '{}',
  -- The day, app_role and permission of the changed record, where these identify it.
  subject_fields jsonb NOT NULL DEFAULT '{}'
);
CREATE INDEX audit_entries_project_index ON audit_entries (project_id, at, id);
CREATE INDEX audit_entries_org_index ON audit_entries (org_id, at, id) WHERE project_id IS NULL;
CREATE INDEX audit_entries_entity_index ON audit_entries (entity_id, at);
CREATE INDEX audit_entries_deleted_index ON audit_entries (project_id)
  WHERE action = 'delete' AND entity IN ('company', 'job_role', 'post', 'show', 'shift');

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- +goose StatementBegin
CREATE FUNCTION list_audit_subject_ids(entity text, subject jsonb) RETURNS uuid[]
LANGUAGE sql IMMUTABLE RETURN array_remove(ARRAY[
  CASE WHEN entity = 'user' OR subject ? 'name' THEN subject ->> 'id'
    ELSE coalesce(subject ->> 'user_id', subject ->> 'company_id', subject ->> 'job_role_id') END,
  coalesce(subject ->> 'post_id', subject ->> 'shift_id')
], NULL)::uuid[];

-- Arguments: the entity name, then columns to leave out of the diff.
CREATE FUNCTION write_audit_entry() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  old_row jsonb := to_jsonb(OLD);
  new_row jsonb := to_jsonb(NEW);
  subject jsonb := coalesce(new_row, old_row);
  subject_project_id uuid := CASE WHEN TG_TABLE_NAME = 'projects' THEN subject ->> 'id'
    ELSE coalesce(subject ->> 'project_id', subject ->> 'practice_project_id') END;
  subject_org_id uuid := subject ->> 'org_id';
  changes jsonb;
BEGIN
  SELECT jsonb_object_agg(key, jsonb_build_object('from', old_row -> key, 'to', new_row -> key))
  INTO changes
  FROM jsonb_object_keys(
    subject - '{id,org_id,project_id,search_name,version,updated_at}'::text[] - TG_ARGV[1:]
  ) AS key
  WHERE (old_row ->> key) IS DISTINCT FROM (new_row ->> key);
  IF changes IS NULL THEN
    RETURN NULL;
  END IF;

  -- A checker's reason belongs to each change, also when it repeats the previous reason.
  IF TG_OP = 'UPDATE' AND new_row ->> 'corrected_reason' IS NOT NULL
    AND new_row ->> 'status' <> 'approved' AND clock_subject_id() IS NULL THEN
    changes := changes || jsonb_build_object('corrected_reason',
      jsonb_build_object('from', old_row -> 'corrected_reason', 'to', new_row -> 'corrected_reason'));
  END IF;

  IF subject_project_id IS NOT NULL THEN
    SELECT org_id INTO subject_org_id FROM projects WHERE id = subject_project_id;
    -- The row is part of a practice project that is being deleted.
    IF NOT FOUND THEN
      RETURN NULL;
    END IF;
  END IF;

  INSERT INTO audit_entries (
    org_id, project_id, company_id, actor_id, actor_name, entity, entity_id, action, diff,
    subject_ids, subject_fields
  ) VALUES (
    subject_org_id, subject_project_id, (subject ->> 'company_id')::uuid,
    viewer_id(), coalesce(viewer_name(), 'Tentpole'), TG_ARGV[0], (subject ->> 'id')::uuid,
    CASE TG_OP WHEN 'INSERT' THEN 'create' ELSE lower(TG_OP) END, changes,
    list_audit_subject_ids(TG_ARGV[0], subject),
    jsonb_strip_nulls(jsonb_build_object(
      'day', subject -> 'day', 'permission', subject -> 'permission',
      'app_role', CASE WHEN subject ? 'permission' THEN subject -> 'app_role' END
    ))
  );
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('user', 'auth_subject', 'practice_project_id');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON role_permissions
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('permission');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON projects
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('project', 'is_practice', 'practice_owner_id');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON project_days
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('project_day');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON project_members
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('membership', 'display_name', 'active', 'app_role');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON member_posts
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('member_post');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON crew_companies
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('company');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON job_roles
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('job_role');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON posts
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('post');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON shows
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('show');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON shifts
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('shift', 'assigned_count');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON shift_quotas
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('shift_quota');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON assignments
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('assignment', 'display_name');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON time_entries
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('time_entry', 'display_name', 'is_practice', 'device_id');

ALTER TABLE audit_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON audit_entries TO tentpole_app;
CREATE POLICY read ON audit_entries FOR SELECT USING (
  (SELECT viewer_can('audit.view')) AND (
    (project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
      AND ((SELECT viewer_role() <> 'hours_checker') OR entity IN ('time_entry', 'export')))
    OR (project_id IS NULL AND org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can('users.manage')))
  )
);
