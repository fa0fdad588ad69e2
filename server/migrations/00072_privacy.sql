-- +goose Up
-- Objects that no row refers to any more, until the job has removed them from storage.
CREATE TABLE media_deletions (key text PRIMARY KEY);
ALTER TABLE media_deletions ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny ON media_deletions USING (false);

CREATE INDEX media_objects_expiry_index ON media_objects (project_id, created_at) WHERE purpose = 'clock_photo';

-- +goose StatementBegin
CREATE FUNCTION queue_media_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- A copied project shares the site map of its source.
  INSERT INTO media_deletions SELECT OLD.key
  WHERE OLD.purpose = 'clock_photo' OR NOT EXISTS (SELECT FROM projects WHERE map_image_key = OLD.key)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

-- The next three functions serve the retention job. Inside a user's request context they match no row.

-- Detaches up to row_limit clock photos that are past their organization's retention period, and
-- returns their number.
CREATE FUNCTION expire_clock_photos(request_time timestamptz, row_limit integer) RETURNS bigint
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH expired AS (
    DELETE FROM media_objects WHERE key IN (
      SELECT key FROM media_objects
      JOIN projects ON projects.id = project_id JOIN organizations ON organizations.id = projects.org_id
      WHERE purpose = 'clock_photo' AND viewer_id() IS NULL
        AND media_objects.created_at <= request_time - photo_retention_days * interval '1 day'
      LIMIT row_limit
    ) RETURNING key
  ), detached AS (
    UPDATE time_entries SET photo_key = NULL WHERE photo_key IN (SELECT key FROM expired)
  )
  SELECT count(*) FROM expired
$$;

CREATE FUNCTION list_media_deletions(row_limit integer) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT key FROM media_deletions WHERE viewer_id() IS NULL LIMIT row_limit
$$;

CREATE FUNCTION complete_media_deletion(deleted_key text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM media_deletions WHERE key = deleted_key AND viewer_id() IS NULL
$$;
-- +goose StatementEnd

CREATE TRIGGER queue_deletion AFTER DELETE ON media_objects
  FOR EACH ROW EXECUTE FUNCTION queue_media_deletion();
