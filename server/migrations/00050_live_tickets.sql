-- +goose Up
-- Tickets are in PostgreSQL so that a socket opens on any server process, also while Redis is down.
CREATE TABLE live_tickets (
  ticket_hash text PRIMARY KEY,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  app_role text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX live_tickets_user_index ON live_tickets (user_id);

ALTER TABLE live_tickets ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny ON live_tickets USING (false);

-- +goose StatementBegin
-- Returns false for a project outside the viewer's scope.
CREATE FUNCTION create_live_ticket(
  new_hash text, viewer_session_id uuid, target_project_id uuid,
  request_time timestamptz, new_expires_at timestamptz
) RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM live_tickets WHERE user_id = viewer_id() AND expires_at < request_time;
  INSERT INTO live_tickets
  SELECT new_hash, viewer_session_id, viewer_id(), target_project_id, viewer_role(), new_expires_at
  WHERE target_project_id = ANY (viewer_project_ids());
  RETURN FOUND;
END $$;

-- Runs without a request context: knowing the ticket is the authorization.
CREATE FUNCTION redeem_live_ticket(used_hash text, request_time timestamptz)
RETURNS TABLE (session_id uuid, project_id uuid, app_role text)
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM live_tickets WHERE ticket_hash = used_hash AND expires_at >= request_time
  RETURNING session_id, project_id, app_role
$$;

-- Returns the one-based indexes of the pairs whose session has ended, whose user is deactivated,
-- or whose user has left the project. It runs without a request context and reveals no record.
CREATE FUNCTION list_revoked_subscriptions(session_ids uuid[], project_ids uuid[]) RETURNS SETOF bigint
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT pair.ordinal
  FROM unnest(session_ids, project_ids) WITH ORDINALITY AS pair (session_id, project_id, ordinal)
  WHERE NOT EXISTS (
    SELECT FROM refresh_tokens token JOIN users ON users.id = token.user_id
    WHERE token.session_id = pair.session_id AND users.active AND (
      users.app_role = 'admin' OR EXISTS (
        SELECT FROM project_members member
        WHERE member.user_id = users.id AND member.project_id = pair.project_id
      )
    )
  )
$$;
-- +goose StatementEnd
