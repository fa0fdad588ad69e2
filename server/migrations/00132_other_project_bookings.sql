-- +goose Up
DROP FUNCTION list_booked_periods;

-- Returns when the viewer, or members whom the viewer staffs, are assigned in this project and in their
-- other real projects. It returns only the times, because the viewer may have no access to those.
-- Without includes_target it leaves this project out.
-- +goose StatementBegin
CREATE FUNCTION list_booked_periods(target_project_id uuid, user_ids uuid[], includes_target boolean DEFAULT true)
RETURNS TABLE (user_id uuid, starts_at timestamptz, ends_at timestamptz, is_in_project boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT member.user_id, starts_at, ends_at, shifts.project_id = target_project_id
  FROM project_members member
  JOIN projects target ON target.id = member.project_id
  JOIN assignments ON assignments.user_id = member.user_id
  JOIN shifts ON shifts.id = assignments.shift_id AND NOT shifts.is_archived
  JOIN projects booked ON booked.id = shifts.project_id
  WHERE member.project_id = target_project_id AND member.user_id IN (SELECT unnest(user_ids))
    AND (includes_target OR assignments.project_id <> target_project_id)
    AND (booked.id = target.id OR NOT (booked.is_practice OR target.is_practice))
    AND (member.user_id = (SELECT viewer_id()) OR (SELECT viewer_can('schedule.staff')) AND (
      member.project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
      OR member.company_id = ANY ((SELECT viewer_company_ids())::uuid[])
    ))
$$;
-- +goose StatementEnd
