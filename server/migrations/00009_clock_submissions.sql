-- +goose Up
-- Every payload that a device sent, with its outcome. The columns from kind to clock_out are
-- parsed from payload, and are NULL where it is malformed.
CREATE TABLE clock_submissions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  sender_id uuid NOT NULL REFERENCES users,
  sender_name text NOT NULL,
  device_id text NOT NULL,
  received_at timestamptz NOT NULL,
  payload text NOT NULL,
  payload_hash text NOT NULL,
  kind text,
  record_id uuid,
  -- NULL when the payload names a project outside the sender's scope.
  project_id uuid REFERENCES projects ON DELETE CASCADE,
  user_id uuid,
  shift_id uuid,
  post_id uuid,
  source text,
  clock_in timestamptz,
  clock_out timestamptz,
  -- The project day of the first tapped time.
  day date,
  -- The entry that the payload changed or was refused against.
  time_entry_id uuid,
  outcome text NOT NULL
    CHECK (outcome IN ('applied', 'stale', 'locked', 'conflict', 'unmatched', 'invalid')),
  -- Whether the payload was refused or unmatched and could change pay. It then awaits a resolution.
  needs_review boolean NOT NULL DEFAULT false,
  UNIQUE (sender_id, payload_hash)
);
CREATE INDEX clock_submissions_record_index ON clock_submissions (record_id);
CREATE INDEX clock_submissions_entry_index ON clock_submissions (time_entry_id);
CREATE INDEX clock_submissions_project_index ON clock_submissions (project_id, needs_review, day);
CREATE INDEX clock_submissions_review_index ON clock_submissions (user_id)
  WHERE needs_review OR outcome = 'conflict';

CREATE TABLE clock_resolutions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  submission_id uuid NOT NULL UNIQUE REFERENCES clock_submissions ON DELETE CASCADE,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  -- A checker applies or dismisses; the server pairs or supersedes when a later payload settles it.
  resolution text NOT NULL CHECK (resolution IN ('applied', 'dismissed', 'paired', 'superseded')),
  time_entry_id uuid,
  reason text NOT NULL DEFAULT '',
  resolved_by_name text NOT NULL,
  resolved_at timestamptz NOT NULL
);
CREATE INDEX clock_resolutions_project_index ON clock_resolutions (project_id);

-- A lead's confirmation that a person is at a post. It counts until the person clocks out.
CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  time_entry_id uuid NOT NULL,
  post_id uuid NOT NULL,
  shift_id uuid,
  checked_in_at timestamptz NOT NULL,
  is_undone boolean NOT NULL DEFAULT false,
  -- The state that an undo gives back to the person's assignment on shift_id.
  previous_assignment_state text,
  FOREIGN KEY (time_entry_id, project_id) REFERENCES time_entries (id, project_id) ON DELETE CASCADE,
  FOREIGN KEY (post_id, project_id) REFERENCES posts (id, project_id) ON DELETE CASCADE,
  FOREIGN KEY (shift_id, project_id) REFERENCES shifts (id, project_id) ON DELETE SET NULL (shift_id)
);
CREATE INDEX check_ins_entry_index ON check_ins (time_entry_id, checked_in_at);

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON clock_submissions
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON clock_submissions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

ALTER TABLE clock_submissions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON clock_submissions TO tentpole_app;
CREATE POLICY read ON clock_submissions FOR SELECT USING (
  (project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[]) AND (SELECT viewer_can('hours.view')))
  OR sender_id = (SELECT viewer_id())
  OR (user_id = (SELECT clock_subject_id()) AND org_id = (SELECT viewer_org_id()))
);
CREATE POLICY add ON clock_submissions FOR INSERT WITH CHECK (
  sender_id = (SELECT viewer_id()) AND org_id = (SELECT viewer_org_id())
  AND (project_id IS NULL OR project_id = ANY ((SELECT viewer_project_ids())::uuid[]))
);

-- The subqueries are themselves filtered by the policy of clock_submissions.
ALTER TABLE clock_resolutions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON clock_resolutions TO tentpole_app;
CREATE POLICY read ON clock_resolutions FOR SELECT
  USING (EXISTS (SELECT FROM clock_submissions WHERE id = submission_id));
CREATE POLICY add ON clock_resolutions FOR INSERT WITH CHECK (
  (SELECT viewer_can('hours.correct') OR clock_subject_id() IS NOT NULL)
  AND EXISTS (SELECT FROM clock_submissions WHERE id = submission_id)
);

ALTER TABLE check_ins ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON check_ins TO tentpole_app;
CREATE POLICY clock ON check_ins USING (user_id = (SELECT clock_subject_id()));
