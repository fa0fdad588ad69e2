-- +goose Up
-- uuid_generate_v5 gives each copied row an id that the other copied rows can derive.
CREATE EXTENSION IF NOT EXISTS "uuid-ossp";

-- What a change of dates or time zone must respect. Managing a project does not imply reading its
-- hours, so this bypasses their policy; it names no person.
-- +goose StatementBegin
CREATE FUNCTION summarize_project_hours(target_project_id uuid)
RETURNS TABLE (first_day date, last_day date, has_approved boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT min(day) FILTER (WHERE day BETWEEN start_date AND end_date),
    max(day) FILTER (WHERE day BETWEEN start_date AND end_date),
    coalesce(bool_or(status = 'approved'), false)
  FROM time_entries JOIN projects ON projects.id = project_id
  WHERE project_id = target_project_id
    AND project_id = ANY (viewer_project_ids()) AND viewer_can('projects.manage')
$$;
-- +goose StatementEnd

-- A copied project shows the map image of its source, also to people who are not in the source.
-- The subquery is itself filtered by the policy of projects.
CREATE POLICY read_copied_map ON media_objects FOR SELECT
  USING (purpose = 'site_map' AND key IN (SELECT map_image_key FROM projects));
