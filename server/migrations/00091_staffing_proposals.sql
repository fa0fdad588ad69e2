-- +goose Up
CREATE TABLE staffing_proposals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES users,
  -- NULL for the whole project.
  day date,
  applied_at timestamptz
);
CREATE INDEX staffing_proposals_creator_index ON staffing_proposals (project_id, created_by);

-- The shifts that had empty positions when the proposal was made.
CREATE TABLE staffing_proposal_shifts (
  proposal_id uuid NOT NULL REFERENCES staffing_proposals ON DELETE CASCADE,
  shift_id uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
  sort_index integer NOT NULL,
  shift_version integer NOT NULL,
  -- The positions that nobody could take, and the number of people that each obstacle excluded.
  unfilled_count integer NOT NULL,
  obstacle_counts jsonb NOT NULL,
  PRIMARY KEY (shift_id, proposal_id),
  UNIQUE (proposal_id, sort_index)
);

CREATE TABLE proposed_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  proposal_id uuid NOT NULL,
  project_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sort_index integer NOT NULL,
  existing_minutes integer NOT NULL,
  has_marked_skill boolean NOT NULL,
  fills_quota boolean NOT NULL,
  is_removed boolean NOT NULL DEFAULT false,
  -- Set when the recheck refused this assignment.
  obstacle text,
  UNIQUE (proposal_id, sort_index),
  FOREIGN KEY (shift_id, proposal_id) REFERENCES staffing_proposal_shifts ON DELETE CASCADE,
  FOREIGN KEY (user_id, project_id) REFERENCES project_members (user_id, project_id) ON DELETE CASCADE
);
CREATE INDEX proposed_assignments_shift_index ON proposed_assignments (shift_id, proposal_id);
CREATE INDEX proposed_assignments_user_index ON proposed_assignments (user_id, proposal_id);

-- A proposal is private to its creator. Each subquery is itself filtered by that policy.
ALTER TABLE staffing_proposals ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (applied_at), DELETE ON staffing_proposals TO tentpole_app;
CREATE POLICY own ON staffing_proposals USING (
  created_by = (SELECT viewer_id()) AND (SELECT viewer_can('schedule.staff'))
  AND project_id = ANY ((SELECT viewer_project_ids())::uuid[])
);

ALTER TABLE staffing_proposal_shifts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON staffing_proposal_shifts TO tentpole_app;
CREATE POLICY own ON staffing_proposal_shifts USING (proposal_id IN (SELECT id FROM staffing_proposals));

ALTER TABLE proposed_assignments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (is_removed, obstacle) ON proposed_assignments TO tentpole_app;
CREATE POLICY own ON proposed_assignments USING (proposal_id IN (SELECT id FROM staffing_proposals));
