-- +goose Up
CREATE TABLE unavailable_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  user_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  CHECK (ends_at > starts_at),
  FOREIGN KEY (user_id, project_id) REFERENCES project_members (user_id, project_id) ON DELETE CASCADE
);
CREATE INDEX unavailable_periods_user_index ON unavailable_periods (user_id, project_id);
CREATE INDEX unavailable_periods_project_index ON unavailable_periods (project_id, ends_at);

-- A member without rows can do every role; a member with rows can do only those.
CREATE TABLE member_skills (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  user_id uuid NOT NULL,
  job_role_id uuid NOT NULL,
  UNIQUE (project_id, user_id, job_role_id),
  FOREIGN KEY (user_id, project_id) REFERENCES project_members (user_id, project_id) ON DELETE CASCADE,
  -- Without a cascade, a role that is someone's skill is archived instead of deleted. Deleting a
  -- member's last skill would qualify them for every role.
  FOREIGN KEY (job_role_id, project_id) REFERENCES job_roles (id, project_id)
);
CREATE INDEX member_skills_role_index ON member_skills (job_role_id);

-- Each subquery is itself filtered by the policy of project_members.
ALTER TABLE unavailable_periods ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON unavailable_periods TO tentpole_app;
CREATE POLICY read ON unavailable_periods FOR SELECT USING (
  user_id = (SELECT viewer_id()) OR (SELECT viewer_can('schedule.staff')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[]) OR EXISTS (
      SELECT FROM project_members member
      WHERE member.user_id = unavailable_periods.user_id AND member.project_id = unavailable_periods.project_id
    )
  )
);
CREATE POLICY manage_own ON unavailable_periods USING (user_id = (SELECT viewer_id()));

ALTER TABLE member_skills ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON member_skills TO tentpole_app;
CREATE POLICY read ON member_skills FOR SELECT USING (
  user_id = (SELECT viewer_id()) OR (SELECT viewer_can('schedule.staff')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[]) OR EXISTS (
      SELECT FROM project_members member
      WHERE member.user_id = member_skills.user_id AND member.project_id = member_skills.project_id
    )
  )
);
CREATE POLICY staff ON member_skills USING (
  (SELECT viewer_can('schedule.staff')) AND EXISTS (
    SELECT FROM project_members member
    WHERE member.user_id = member_skills.user_id AND member.project_id = member_skills.project_id
  )
);

CREATE TRIGGER audit AFTER INSERT OR DELETE ON unavailable_periods
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('unavailable_period');
CREATE TRIGGER audit AFTER INSERT OR DELETE ON member_skills
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('member_skill');

-- Returns when the viewer, or members whom the viewer staffs, are assigned in this project and in their
-- other real projects. It returns only the times, because the viewer may have no access to those.
-- +goose StatementBegin
CREATE FUNCTION list_booked_periods(target_project_id uuid, user_ids uuid[])
RETURNS TABLE (user_id uuid, starts_at timestamptz, ends_at timestamptz, is_in_project boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT member.user_id, starts_at, ends_at, shifts.project_id = target_project_id
  FROM project_members member
  JOIN projects target ON target.id = member.project_id
  JOIN assignments ON assignments.user_id = member.user_id
  JOIN shifts ON shifts.id = assignments.shift_id AND NOT shifts.is_archived
  JOIN projects booked ON booked.id = shifts.project_id
  WHERE member.project_id = target_project_id AND member.user_id IN (SELECT unnest(user_ids))
    AND (booked.id = target.id OR NOT (booked.is_practice OR target.is_practice))
    AND (member.user_id = (SELECT viewer_id()) OR (SELECT viewer_can('schedule.staff')) AND (
      member.project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
      OR member.company_id = ANY ((SELECT viewer_company_ids())::uuid[])
    ))
$$;
-- +goose StatementEnd
