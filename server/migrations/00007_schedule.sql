-- +goose Up
CREATE TABLE shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  job_role_id uuid NOT NULL,
  post_id uuid,
  show_id uuid,
  day date NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  required integer NOT NULL CHECK (required BETWEEN 1 AND 500),
  note text NOT NULL DEFAULT '',
  assigned_count integer NOT NULL DEFAULT 0,
  finalized_by uuid REFERENCES users,
  status text GENERATED ALWAYS AS (
    CASE WHEN finalized_by IS NOT NULL THEN 'finalized'
         WHEN assigned_count = 0 THEN 'open'
         ELSE 'partial' END
  ) STORED,
  is_archived boolean NOT NULL DEFAULT false,
  -- Counts edits of the plan. Staffing leaves it unchanged, so it does not invalidate an open editor.
  version integer NOT NULL DEFAULT 1,
  CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
  CHECK (finalized_by IS NULL OR assigned_count >= required),
  UNIQUE (id, project_id),
  FOREIGN KEY (job_role_id, project_id) REFERENCES job_roles (id, project_id),
  FOREIGN KEY (post_id, project_id) REFERENCES posts (id, project_id),
  FOREIGN KEY (show_id, project_id) REFERENCES shows (id, project_id) ON DELETE SET NULL (show_id)
);
CREATE INDEX shifts_day_index ON shifts (project_id, day, starts_at, id);
CREATE INDEX shifts_start_index ON shifts (project_id, starts_at);
CREATE INDEX shifts_role_index ON shifts (job_role_id);
CREATE INDEX shifts_post_index ON shifts (post_id, day);
CREATE INDEX shifts_show_index ON shifts (show_id) WHERE show_id IS NOT NULL;

CREATE TABLE shift_quotas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  company_id uuid NOT NULL,
  quota integer NOT NULL CHECK (quota BETWEEN 0 AND 500),
  UNIQUE (shift_id, company_id),
  FOREIGN KEY (shift_id, project_id) REFERENCES shifts (id, project_id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, project_id) REFERENCES crew_companies (id, project_id)
);
CREATE INDEX shift_quotas_company_index ON shift_quotas (company_id);

CREATE TABLE assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  user_id uuid NOT NULL,
  company_id uuid,
  state text NOT NULL DEFAULT 'assigned'
    CHECK (state IN ('assigned', 'coming', 'checked_in', 'no_show')),
  display_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  UNIQUE (shift_id, user_id),
  FOREIGN KEY (shift_id, project_id) REFERENCES shifts (id, project_id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, project_id) REFERENCES project_members (user_id, project_id),
  FOREIGN KEY (company_id, project_id) REFERENCES crew_companies (id, project_id)
);
CREATE INDEX assignments_user_index ON assignments (user_id, project_id);
CREATE INDEX assignments_company_index ON assignments (company_id, shift_id);

CREATE TRIGGER copy_name BEFORE INSERT ON assignments
  FOR EACH ROW EXECUTE FUNCTION copy_user_name();
CREATE TRIGGER propagate_name_to_assignments AFTER UPDATE ON users FOR EACH ROW
  WHEN (OLD.display_name <> NEW.display_name) EXECUTE FUNCTION propagate_user_name('assignments');

-- +goose StatementBegin
-- Locks shifts of the viewer's projects in id order and returns their ids. SELECT FOR UPDATE
-- would need the UPDATE policy, which a company manager does not pass.
CREATE FUNCTION lock_shifts(shift_ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id FROM shifts
  WHERE id = ANY (shift_ids) AND project_id = ANY (viewer_project_ids())
  ORDER BY id FOR NO KEY UPDATE
$$;

CREATE FUNCTION update_assigned_count() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE shifts
  SET assigned_count = assigned_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END,
      finalized_by = CASE TG_OP WHEN 'INSERT' THEN finalized_by END
  FROM (SELECT shift_id, count(*) AS row_count FROM changed_rows GROUP BY shift_id) AS changed
  WHERE shifts.id = changed.shift_id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER count_inserted AFTER INSERT ON assignments REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_assigned_count();
CREATE TRIGGER count_deleted AFTER DELETE ON assignments REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_assigned_count();

ALTER TABLE assignments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (state), DELETE ON assignments TO tentpole_app;
CREATE POLICY read ON assignments FOR SELECT USING (
  project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
  OR (company_id = ANY ((SELECT viewer_company_ids())::uuid[]) AND (SELECT viewer_can('schedule.view')))
  OR (user_id IN ((SELECT viewer_id()), (SELECT clock_subject_id()))
      AND project_id = ANY ((SELECT viewer_project_ids())::uuid[]))
);
CREATE POLICY staff ON assignments USING (
  (SELECT viewer_can('schedule.staff')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
    OR company_id = ANY ((SELECT viewer_company_ids())::uuid[])
  )
);
CREATE POLICY change_state ON assignments FOR UPDATE
  USING (user_id IN ((SELECT viewer_id()), (SELECT clock_subject_id())));

ALTER TABLE shifts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON shifts TO tentpole_app;
-- The subquery is itself filtered by the policy of assignments.
CREATE POLICY read ON shifts FOR SELECT USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (
    (SELECT viewer_can('schedule.view') OR clock_subject_id() IS NOT NULL)
    OR id IN (SELECT shift_id FROM assignments WHERE user_id = (SELECT viewer_id()))
  )
);
CREATE POLICY edit ON shifts USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('schedule.edit'))
);
CREATE POLICY finalize ON shifts FOR UPDATE USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('schedule.finalize'))
);

ALTER TABLE shift_quotas ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON shift_quotas TO tentpole_app;
CREATE POLICY read ON shift_quotas FOR SELECT USING (
  project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
  OR (company_id = ANY ((SELECT viewer_company_ids())::uuid[]) AND (SELECT viewer_can('schedule.view')))
);
CREATE POLICY edit ON shift_quotas USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('schedule.edit'))
);
