-- +goose Up
-- One row for each export whose file was sent completely.
CREATE TABLE exports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  -- The company of a company manager who exported; NULL for the organizer.
  company_id uuid REFERENCES crew_companies ON DELETE CASCADE,
  exported_by_name text NOT NULL,
  exported_at timestamptz NOT NULL,
  file_name text NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL,
  -- The companies that have rows in the file.
  company_names text NOT NULL,
  is_approved_only boolean NOT NULL,
  row_count integer NOT NULL,
  total_minutes bigint NOT NULL
);
CREATE INDEX exports_project_index ON exports (project_id, exported_at);
CREATE TRIGGER audit AFTER INSERT ON exports
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('export', 'exported_by_name', 'exported_at');

-- What the latest file said about an entry. A company and the organizer run separate payrolls, so
-- each has its own row. time_entry_id has no foreign key: entries are deleted only with their
-- project, and the check would lock every exported entry.
CREATE TABLE exported_entries (
  time_entry_id uuid NOT NULL,
  is_by_company boolean NOT NULL,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  company_id uuid,
  clock_in timestamptz NOT NULL,
  minutes integer NOT NULL,
  PRIMARY KEY (time_entry_id, is_by_company)
);
CREATE INDEX exported_entries_project_index ON exported_entries (project_id);

ALTER TABLE exports ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON exports TO tentpole_app;
CREATE POLICY export ON exports USING (
  (SELECT viewer_can('hours.export')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
    OR company_id = ANY ((SELECT viewer_company_ids())::uuid[])
  )
);

ALTER TABLE exported_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON exported_entries TO tentpole_app;
CREATE POLICY export ON exported_entries USING (
  (SELECT viewer_can('hours.export')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
    OR (is_by_company AND company_id = ANY ((SELECT viewer_company_ids())::uuid[]))
  )
);

-- Payroll needs the number of everyone whose hours it gets, also without people.contact and after
-- the person moved to another company.
-- +goose StatementBegin
CREATE FUNCTION list_employee_numbers(exported_project_id uuid)
RETURNS TABLE (user_id uuid, employee_number text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id, employee_number FROM users
  WHERE org_id = (SELECT viewer_org_id()) AND employee_number IS NOT NULL
    AND (SELECT viewer_can('hours.export')) AND EXISTS (
      SELECT FROM time_entries WHERE user_id = users.id AND project_id = exported_project_id AND (
        project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
        OR company_id = ANY ((SELECT viewer_company_ids())::uuid[])
      )
    )
$$;
-- +goose StatementEnd
