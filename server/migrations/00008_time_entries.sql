-- +goose Up
CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL,
  is_practice boolean NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  display_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  -- Company, role and day are recorded at clock-in, so later changes do not rewrite past hours.
  company_id uuid,
  job_role_id uuid,
  day date NOT NULL,
  shift_id uuid,
  post_id uuid,
  clock_in timestamptz NOT NULL,
  clock_out timestamptz CHECK (clock_out >= clock_in),
  worked_minutes integer GENERATED ALWAYS AS (
    floor((extract(epoch FROM clock_out - clock_in) + 30) / 60)
  ) STORED,
  source text NOT NULL CHECK (source IN ('self', 'kiosk', 'lead', 'manual')),
  device_id text NOT NULL DEFAULT '',
  photo_key text,
  status text NOT NULL CHECK (status IN ('open', 'closed', 'corrected', 'approved', 'rejected')),
  -- The reason of the latest correction, addition, rejection or reopening.
  corrected_reason text,
  has_device_clock_offset boolean NOT NULL DEFAULT false,
  has_late_upload boolean NOT NULL DEFAULT false,
  has_replaced_clock_out boolean NOT NULL DEFAULT false,
  has_forced_clock_out boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  -- The device's time of the latest applied payload; "newer wins" compares against it.
  updated_at timestamptz NOT NULL,
  CHECK (status <> 'open' OR clock_out IS NULL),
  CHECK (status NOT IN ('closed', 'approved') OR clock_out IS NOT NULL),
  UNIQUE (id, project_id),
  FOREIGN KEY (project_id, is_practice) REFERENCES projects (id, is_practice) ON DELETE CASCADE,
  FOREIGN KEY (company_id, project_id) REFERENCES crew_companies (id, project_id),
  FOREIGN KEY (job_role_id, project_id) REFERENCES job_roles (id, project_id),
  FOREIGN KEY (shift_id, project_id) REFERENCES shifts (id, project_id),
  FOREIGN KEY (post_id, project_id) REFERENCES posts (id, project_id),
  -- A person has at most one practice project, so is_practice separates it from all real ones.
  CONSTRAINT time_entries_approved_overlap
    EXCLUDE USING gist (user_id WITH =, is_practice WITH =, tstzrange(clock_in, clock_out) WITH &&)
    WHERE (status = 'approved')
);
CREATE UNIQUE INDEX time_entries_open_key ON time_entries (user_id, is_practice)
  WHERE clock_out IS NULL AND status <> 'rejected';
CREATE INDEX time_entries_presence_index ON time_entries (project_id, post_id)
  WHERE clock_out IS NULL AND status <> 'rejected';
CREATE INDEX time_entries_user_index ON time_entries (user_id, clock_in);
CREATE INDEX time_entries_day_index ON time_entries (project_id, day, search_name, id);
CREATE INDEX time_entries_company_index ON time_entries (company_id, day, search_name, id);
CREATE INDEX time_entries_shift_index ON time_entries (shift_id);

-- +goose StatementBegin
CREATE FUNCTION copy_practice_flag() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT is_practice INTO NEW.is_practice FROM projects WHERE id = NEW.project_id;
  RETURN NEW;
END $$;

CREATE FUNCTION increment_entry_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'approved'
    AND (NEW.clock_in, NEW.clock_out) IS DISTINCT FROM (OLD.clock_in, OLD.clock_out) THEN
    RAISE EXCEPTION 'time entry % is approved: clock_in and clock_out are locked', OLD.id;
  END IF;
  NEW.version := OLD.version + 1;
  RETURN NEW;
END $$;

-- Serializes every write to one person's time entries until the transaction ends.
CREATE FUNCTION lock_person(person_id uuid) RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtextextended(person_id::text, 0))
$$;

-- Returns whether the viewer may clock this person in this project. If so, it locks the person
-- and opens their rows to the viewer, until the next call or the end of the transaction. A kiosk
-- or lead therefore reaches time entries only while a clock record is being applied.
CREATE FUNCTION set_clock_subject(subject_project_id uuid, subject_id uuid) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_allowed boolean;
BEGIN
  is_allowed := coalesce(subject_project_id = ANY (viewer_project_ids()) AND (
    CASE WHEN subject_id = viewer_id() THEN viewer_can('clock.self')
    ELSE viewer_can('clock.others') AND EXISTS (
      SELECT FROM project_members
      WHERE project_id = subject_project_id AND user_id = subject_id AND app_role <> 'kiosk'
        AND (project_id = ANY (viewer_clock_all_project_ids()) OR company_id = ANY (viewer_company_ids()))
    ) END
  ), false);
  PERFORM set_config('tentpole.clock_subject_id', CASE WHEN is_allowed THEN subject_id::text ELSE '' END, true);
  IF is_allowed THEN
    PERFORM lock_person(subject_id);
  END IF;
  RETURN is_allowed;
END $$;
-- +goose StatementEnd

CREATE TRIGGER copy_name BEFORE INSERT ON time_entries
  FOR EACH ROW EXECUTE FUNCTION copy_user_name();
CREATE TRIGGER copy_practice_flag BEFORE INSERT ON time_entries
  FOR EACH ROW EXECUTE FUNCTION copy_practice_flag();
CREATE TRIGGER increment_version BEFORE UPDATE ON time_entries FOR EACH ROW WHEN (
  (OLD.clock_in, OLD.clock_out, OLD.status, OLD.shift_id, OLD.post_id, OLD.day, OLD.corrected_reason)
  IS DISTINCT FROM
  (NEW.clock_in, NEW.clock_out, NEW.status, NEW.shift_id, NEW.post_id, NEW.day, NEW.corrected_reason)
) EXECUTE FUNCTION increment_entry_version();
CREATE TRIGGER propagate_name_to_time_entries AFTER UPDATE ON users FOR EACH ROW
  WHEN (OLD.display_name <> NEW.display_name) EXECUTE FUNCTION propagate_user_name('time_entries');

ALTER TABLE time_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON time_entries TO tentpole_app;
CREATE POLICY read ON time_entries FOR SELECT USING (
  ((SELECT viewer_can('hours.view')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
    OR company_id = ANY ((SELECT viewer_company_ids())::uuid[])
  ))
  OR user_id = (SELECT viewer_id())
);
CREATE POLICY clock ON time_entries USING (user_id = (SELECT clock_subject_id()));
CREATE POLICY review ON time_entries USING (
  project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
  AND (SELECT viewer_can('hours.correct') OR viewer_can('hours.approve'))
);
