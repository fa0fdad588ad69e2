-- +goose Up
-- The latest sync of each device on which a kiosk or lead is signed in.
CREATE TABLE devices (
  user_id uuid NOT NULL REFERENCES users,
  device_id text NOT NULL,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  last_sync_at timestamptz NOT NULL,
  queue_length integer NOT NULL,
  PRIMARY KEY (user_id, device_id)
);
CREATE INDEX devices_project_index ON devices (project_id);

ALTER TABLE devices ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON devices TO tentpole_app;
CREATE POLICY read ON devices FOR SELECT USING (
  project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
  AND (SELECT viewer_role() IN ('admin', 'hours_checker'))
);
CREATE POLICY report ON devices USING (user_id = (SELECT viewer_id())) WITH CHECK (
  user_id = (SELECT viewer_id()) AND project_id = ANY ((SELECT viewer_project_ids())::uuid[])
);
