-- +goose Up
-- A shift with a row here can be claimed by crew.
CREATE TABLE open_shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  shift_id uuid NOT NULL UNIQUE,
  FOREIGN KEY (shift_id, project_id) REFERENCES shifts (id, project_id) ON DELETE CASCADE
);
CREATE INDEX open_shifts_project_index ON open_shifts (project_id);

-- An assignment that its holder offers to their company. It has no user_id, so colleagues may read it.
CREATE TABLE shift_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  assignment_id uuid NOT NULL UNIQUE REFERENCES assignments ON DELETE CASCADE,
  shift_id uuid NOT NULL,
  company_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'offered' CHECK (status IN ('offered', 'taken', 'approved', 'declined')),
  UNIQUE (id, project_id, shift_id, company_id)
);
CREATE INDEX shift_offers_company_index ON shift_offers (company_id);

-- The colleague who took an offer. The offer's author cannot read this row.
CREATE TABLE handovers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  offer_id uuid NOT NULL UNIQUE,
  shift_id uuid NOT NULL,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  FOREIGN KEY (offer_id, project_id, shift_id, company_id)
    REFERENCES shift_offers (id, project_id, shift_id, company_id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, project_id) REFERENCES project_members (user_id, project_id) ON DELETE CASCADE
);
CREATE INDEX handovers_project_index ON handovers (project_id, user_id);

-- +goose StatementBegin
-- Puts an offer back on the list when its taker withdraws or leaves the project.
CREATE FUNCTION reopen_offer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE shift_offers SET status = 'offered' WHERE id = OLD.offer_id AND status = 'taken';
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER reopen_offer AFTER DELETE ON handovers FOR EACH ROW EXECUTE FUNCTION reopen_offer();

CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON open_shifts
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('open_shift');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON shift_offers
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('shift_offer', 'assignment_id');
CREATE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON handovers
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('handover', 'offer_id');

ALTER TABLE open_shifts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON open_shifts TO tentpole_app;
CREATE POLICY read ON open_shifts FOR SELECT USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[])
  AND (SELECT viewer_can('schedule.view') OR viewer_can('shifts.claim'))
);
CREATE POLICY edit ON open_shifts USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('schedule.edit'))
);

CREATE POLICY claim ON assignments FOR INSERT WITH CHECK (
  user_id = (SELECT viewer_id()) AND (SELECT viewer_can('shifts.claim'))
  AND EXISTS (SELECT FROM open_shifts WHERE open_shifts.shift_id = assignments.shift_id)
  AND EXISTS (
    SELECT FROM project_members member
    WHERE member.user_id = assignments.user_id AND member.project_id = assignments.project_id
      AND member.company_id IS NOT DISTINCT FROM assignments.company_id
  )
);

ALTER TABLE shift_offers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (status), DELETE ON shift_offers TO tentpole_app;
CREATE POLICY read ON shift_offers FOR SELECT USING (
  project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
  OR (company_id = ANY ((SELECT viewer_company_ids())::uuid[])
    AND (SELECT viewer_can('shifts.claim') OR viewer_can('schedule.staff')))
);
CREATE POLICY manage_own ON shift_offers USING (
  (SELECT viewer_can('shifts.claim')) AND EXISTS (
    SELECT FROM assignments own
    WHERE own.user_id = (SELECT viewer_id()) AND (own.id, own.project_id, own.shift_id, own.company_id)
      = (shift_offers.assignment_id, shift_offers.project_id, shift_offers.shift_id, shift_offers.company_id)
  )
);
CREATE POLICY take ON shift_offers FOR UPDATE USING (
  company_id = ANY ((SELECT viewer_company_ids())::uuid[]) AND (SELECT viewer_can('shifts.claim'))
  AND status = 'offered'
) WITH CHECK (status = 'taken');
CREATE POLICY decide ON shift_offers FOR UPDATE USING (
  (SELECT viewer_can('schedule.staff')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
    OR company_id = ANY ((SELECT viewer_company_ids())::uuid[])
  )
);

ALTER TABLE handovers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON handovers TO tentpole_app;
CREATE POLICY read ON handovers FOR SELECT USING (
  (SELECT viewer_can('schedule.staff')) AND (
    project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
    OR company_id = ANY ((SELECT viewer_company_ids())::uuid[])
  )
);
CREATE POLICY manage_own ON handovers USING (
  user_id = (SELECT viewer_id()) AND company_id = ANY ((SELECT viewer_company_ids())::uuid[])
  AND (SELECT viewer_can('shifts.claim'))
);

-- +goose StatementBegin
-- The future shifts that the viewer is not on, and that are open or offered within their company.
-- Crew read neither these shifts nor any quota, so it also returns the totals of the quota rule.
-- id is that of the open_shifts or shift_offers row.
CREATE FUNCTION list_claimable_shifts(target_project_id uuid, request_time timestamptz) RETURNS TABLE (
  id uuid, offer_status text, handover_id uuid, shift_id uuid, job_role_id uuid, post_id uuid, day date,
  starts_at timestamptz, ends_at timestamptz, note text, required integer, assigned_count integer,
  reserved_count integer, own_quota integer, own_assigned_count bigint
) LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT listing.id, listing.offer_status, listing.handover_id, shift.id, job_role_id, post_id, day,
    starts_at, ends_at, note, required, assigned_count, count_unfilled_quota_positions(shift.id),
    (SELECT quota FROM shift_quotas WHERE shift_id = shift.id AND company_id = ANY (viewer_company_ids())),
    (SELECT count(*) FROM assignments WHERE shift_id = shift.id AND company_id = ANY (viewer_company_ids()))
  FROM (
    SELECT id, shift_id, NULL AS offer_status, NULL::uuid AS handover_id FROM open_shifts
    WHERE project_id = target_project_id
    UNION ALL
    SELECT offer.id, offer.shift_id, status, handover.id
    FROM shift_offers offer LEFT JOIN handovers handover ON offer_id = offer.id
    WHERE offer.project_id = target_project_id AND offer.company_id = ANY (viewer_company_ids())
      AND (status = 'offered' OR handover.user_id = viewer_id())
  ) AS listing
  JOIN shifts shift ON shift.id = listing.shift_id
  WHERE starts_at > request_time AND NOT is_archived
    AND NOT EXISTS (SELECT FROM assignments WHERE shift_id = shift.id AND user_id = viewer_id())
    AND viewer_can('shifts.claim') AND target_project_id = ANY (viewer_project_ids())
$$;
-- +goose StatementEnd
