-- +goose Up
-- A row means that the user has answered the offer of the tour.
CREATE TABLE practice_tours (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  clock_method text NOT NULL DEFAULT 'self' CHECK (clock_method IN ('self', 'kiosk', 'lead'))
);

-- A step without a row is pending, and one with done = false was skipped.
CREATE TABLE practice_progress (
  user_id uuid NOT NULL REFERENCES projects (practice_owner_id) ON DELETE CASCADE,
  step text NOT NULL CHECK (step IN ('add_role', 'add_shift', 'assign', 'clock_in', 'approve_hours')),
  done boolean NOT NULL,
  PRIMARY KEY (user_id, step)
);

ALTER TABLE practice_tours ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON practice_tours TO tentpole_app;
CREATE POLICY own ON practice_tours USING (user_id = (SELECT viewer_id()));

ALTER TABLE practice_progress ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON practice_progress TO tentpole_app;
CREATE POLICY read ON practice_progress FOR SELECT USING (user_id = (SELECT viewer_id()));
CREATE POLICY skip ON practice_progress USING (user_id = (SELECT viewer_id()) AND NOT done);

-- Argument: the step that the viewer completes by writing this row in their practice project.
-- +goose StatementBegin
CREATE FUNCTION complete_practice_step() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (SELECT FROM projects WHERE id = NEW.project_id AND practice_owner_id = viewer_id()) THEN
    INSERT INTO practice_progress VALUES (viewer_id(), TG_ARGV[0], true)
    ON CONFLICT (user_id, step) DO UPDATE SET done = true;
  END IF;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER practice_add_role AFTER INSERT ON job_roles
  FOR EACH ROW EXECUTE FUNCTION complete_practice_step('add_role');
CREATE TRIGGER practice_add_shift AFTER INSERT ON shifts
  FOR EACH ROW EXECUTE FUNCTION complete_practice_step('add_shift');
CREATE TRIGGER practice_assign AFTER INSERT ON assignments
  FOR EACH ROW EXECUTE FUNCTION complete_practice_step('assign');
CREATE TRIGGER practice_clock_in AFTER INSERT ON time_entries
  FOR EACH ROW WHEN (NEW.is_practice AND NEW.source <> 'manual')
  EXECUTE FUNCTION complete_practice_step('clock_in');
CREATE TRIGGER practice_check_in AFTER INSERT ON check_ins
  FOR EACH ROW EXECUTE FUNCTION complete_practice_step('clock_in');
CREATE TRIGGER practice_approve_hours AFTER UPDATE OF status ON time_entries
  FOR EACH ROW WHEN (NEW.is_practice AND NEW.status = 'approved')
  EXECUTE FUNCTION complete_practice_step('approve_hours');
