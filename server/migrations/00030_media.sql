-- +goose Up
CREATE TABLE media_objects (
  key text PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('clock_photo', 'site_map')),
  content_type text NOT NULL,
  byte_count bigint NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX media_objects_project_index ON media_objects (project_id);
CREATE INDEX time_entries_photo_index ON time_entries (photo_key) WHERE photo_key IS NOT NULL;

ALTER TABLE media_objects ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON media_objects TO tentpole_app;
-- The subquery is itself filtered by the policy of time_entries.
CREATE POLICY read ON media_objects FOR SELECT USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (
    purpose = 'site_map' OR uploader_id = (SELECT viewer_id())
    OR EXISTS (SELECT FROM time_entries WHERE photo_key = key)
  )
);
CREATE POLICY add ON media_objects FOR INSERT WITH CHECK (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND uploader_id = (SELECT viewer_id())
);
