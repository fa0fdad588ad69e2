-- +goose Up
-- +goose StatementBegin
-- A membership is the only way into a project. A practice project therefore admits only its owner
-- and its fictional crew, and they join no other project.
CREATE FUNCTION check_practice_membership() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (
    SELECT FROM users, projects
    WHERE users.id = NEW.user_id AND projects.id = NEW.project_id
      AND (is_practice OR practice_project_id IS NOT NULL)
      AND practice_project_id IS DISTINCT FROM projects.id AND practice_owner_id IS DISTINCT FROM users.id
  ) THEN
    RAISE foreign_key_violation USING CONSTRAINT = 'project_members_practice_check',
      MESSAGE = format('user %s and project %s mix practice and real data', NEW.user_id, NEW.project_id);
  END IF;
  RETURN NEW;
END $$;

-- Stores the viewer's practice project. content maps each table name to its rows. Most roles may
-- write none of these tables, so the function bypasses the policies and ties every row to the new
-- project itself.
CREATE FUNCTION create_practice_project(content jsonb) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owner_id uuid := viewer_id();
  owner_org_id uuid := viewer_org_id();
  new_id uuid := gen_random_uuid();
BEGIN
  IF viewer_can('clock.self') IS NOT TRUE THEN
    RAISE insufficient_privilege USING MESSAGE = 'create_practice_project needs permission clock.self';
  END IF;
  -- The template is not the owner's work: it completes no step and is audited without an actor.
  PERFORM set_config('tentpole.user_id', '', true), set_config('tentpole.user_name', '', true);

  INSERT INTO projects
    (id, org_id, name, time_zone, start_date, end_date, day_end_time, is_practice, practice_owner_id)
  SELECT new_id, owner_org_id, name, time_zone, start_date, end_date, day_end_time, true, owner_id
  FROM jsonb_populate_record(NULL::projects, content -> 'project');

  INSERT INTO project_days (project_id, day, phase)
  SELECT new_id, day, phase FROM jsonb_populate_recordset(NULL::project_days, content -> 'project_days');

  INSERT INTO crew_companies (id, project_id, name)
  SELECT id, new_id, name FROM jsonb_populate_recordset(NULL::crew_companies, content -> 'crew_companies');

  INSERT INTO job_roles (id, project_id, name, color)
  SELECT id, new_id, name, color FROM jsonb_populate_recordset(NULL::job_roles, content -> 'job_roles');

  INSERT INTO posts (id, project_id, name, type, map_x, map_y)
  SELECT id, new_id, name, type, map_x, map_y FROM jsonb_populate_recordset(NULL::posts, content -> 'posts');

  INSERT INTO shows (id, project_id, day, name, starts_at)
  SELECT id, new_id, day, name, starts_at FROM jsonb_populate_recordset(NULL::shows, content -> 'shows');

  INSERT INTO users (id, org_id, display_name, badge_code, app_role, practice_project_id)
  SELECT id, owner_org_id, display_name, badge_code, 'crew', new_id
  FROM jsonb_populate_recordset(NULL::users, content -> 'users');

  INSERT INTO project_members (project_id, user_id, company_id)
  SELECT new_id, user_id, company_id
  FROM jsonb_populate_recordset(NULL::project_members, content -> 'project_members');

  INSERT INTO shifts (id, project_id, job_role_id, post_id, show_id, day, starts_at, ends_at, required, note)
  SELECT id, new_id, job_role_id, post_id, show_id, day, starts_at, ends_at, required, note
  FROM jsonb_populate_recordset(NULL::shifts, content -> 'shifts');

  INSERT INTO assignments (project_id, shift_id, user_id, company_id)
  SELECT new_id, shift_id, member.user_id, member.company_id
  FROM jsonb_populate_recordset(NULL::assignments, content -> 'assignments') AS assignment
  JOIN project_members member ON (member.project_id, member.user_id) = (new_id, assignment.user_id);

  UPDATE shifts SET finalized_by = owner_id WHERE project_id = new_id AND assigned_count >= required;

  INSERT INTO time_entries (id, project_id, user_id, company_id, job_role_id, day, shift_id, post_id,
    clock_in, clock_out, source, status, updated_at)
  SELECT gen_random_uuid(), new_id, member.user_id, member.company_id, shifts.job_role_id, shifts.day,
    shifts.id, shifts.post_id, clock_in, clock_out, 'self', entry.status, coalesce(clock_out, clock_in)
  FROM jsonb_populate_recordset(NULL::time_entries, content -> 'time_entries') AS entry
  JOIN shifts ON shifts.id = entry.shift_id
  JOIN project_members member ON (member.project_id, member.user_id) = (new_id, entry.user_id);

  PERFORM set_request_context(owner_id);
  RETURN new_id;
END $$;

-- Deletes the viewer's practice project, if any.
CREATE FUNCTION delete_practice_project() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  practice_id uuid;
BEGIN
  SELECT id INTO practice_id FROM projects WHERE practice_owner_id = viewer_id() FOR UPDATE;
  -- These tables protect the rows that they refer to, so the cascade alone would stop at them.
  DELETE FROM time_entries WHERE project_id = practice_id;
  DELETE FROM shifts WHERE project_id = practice_id;
  DELETE FROM project_members WHERE project_id = practice_id;
  DELETE FROM projects WHERE id = practice_id;
END $$;
-- +goose StatementEnd

CREATE TRIGGER check_practice BEFORE INSERT OR UPDATE OF project_id, user_id ON project_members
  FOR EACH ROW EXECUTE FUNCTION check_practice_membership();

-- Deleting the fictional crew and their shifts checks these foreign keys, across all projects.
CREATE INDEX shifts_finalizer_index ON shifts (finalized_by) WHERE finalized_by IS NOT NULL;
CREATE INDEX media_objects_uploader_index ON media_objects (uploader_id);
CREATE INDEX check_ins_person_index ON check_ins (user_id);
CREATE INDEX check_ins_project_shift_index ON check_ins (project_id, shift_id);
