-- +goose Up
-- A company manager reads the history of their own people's entries, but neither the audit log
-- nor clock_submissions. Each function returns nothing for an entry outside the viewer's scope.
-- +goose StatementBegin
CREATE FUNCTION viewer_can_view_hours(entry time_entries) RETURNS boolean LANGUAGE sql STABLE
RETURN viewer_can('hours.view') AND (
  entry.project_id = ANY (viewer_unrestricted_project_ids()) OR entry.company_id = ANY (viewer_company_ids())
);

-- Another company's lead or kiosk can appear in an entry's history: their record was refused, or
-- the person has moved to their company. It has the caller's privileges, so it finds such an actor
-- only inside the two functions below.
CREATE FUNCTION get_visible_actor_name(entry time_entries, actor_id uuid, actor_name text) RETURNS text
LANGUAGE sql STABLE RETURN CASE
  WHEN entry.project_id <> ALL (viewer_unrestricted_project_ids()) AND EXISTS (
    SELECT FROM project_members member
    WHERE member.user_id = actor_id AND member.project_id = entry.project_id
      AND member.company_id <> entry.company_id
  ) THEN 'Another company' ELSE actor_name END;

CREATE FUNCTION list_entry_changes(entry_id uuid)
RETURNS TABLE (at timestamptz, actor_name text, action text, diff jsonb)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT audit.at, get_visible_actor_name(entry, audit.actor_id, audit.actor_name), audit.action, audit.diff
  FROM time_entries entry
  JOIN audit_entries audit ON audit.entity_id = entry.id AND audit.entity = 'time_entry'
  WHERE entry.id = entry_id AND viewer_can_view_hours(entry)
$$;

CREATE FUNCTION list_entry_clock_events(entry_id uuid)
RETURNS TABLE (
  id uuid, received_at timestamptz, sender_name text, kind text, source text, clock_in timestamptz,
  clock_out timestamptz, outcome text, needs_review boolean, resolution text, reason text,
  resolved_by_name text, resolved_at timestamptz
)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT submission.id, received_at, get_visible_actor_name(entry, sender_id, sender_name), kind,
    submission.source, submission.clock_in, submission.clock_out, outcome, needs_review, resolution,
    reason, resolved_by_name, resolved_at
  FROM time_entries entry
  CROSS JOIN LATERAL (
    SELECT id FROM clock_submissions WHERE record_id = entry.id OR time_entry_id = entry.id
    UNION
    SELECT candidate.id FROM clock_submissions candidate
    LEFT JOIN clock_resolutions ON submission_id = candidate.id
    WHERE needs_review AND user_id = entry.user_id AND (
      clock_resolutions.time_entry_id = entry.id
      OR coalesce(clock_out, clock_in) <@ tstzrange(entry.clock_in, entry.clock_out, '[]')
    )
  ) AS related
  JOIN clock_submissions submission ON submission.id = related.id
    AND submission.user_id = entry.user_id AND submission.project_id = entry.project_id
  LEFT JOIN clock_resolutions ON submission_id = submission.id
  WHERE entry.id = entry_id AND viewer_can_view_hours(entry)
$$;

-- Whether the entry's person has an open entry, also in a project that the viewer cannot see.
CREATE FUNCTION has_other_open_entry(entry_id uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT EXISTS (
    SELECT FROM time_entries entry
    JOIN time_entries other ON other.user_id = entry.user_id AND other.is_practice = entry.is_practice
    WHERE entry.id = entry_id AND viewer_can_view_hours(entry)
      AND other.id <> entry.id AND other.clock_out IS NULL AND other.status <> 'rejected'
  )
$$;
-- +goose StatementEnd
