-- +goose Up
-- The latest invitation or password reset of each user. A queued row is the durable record of
-- pending work, so mail survives outages of Redis and SMTP.
CREATE TABLE account_mails (
  user_id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('invitation', 'password_reset')),
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'failed')),
  requested_at timestamptz NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  last_error text,
  FOREIGN KEY (user_id, org_id) REFERENCES users (id, org_id) ON DELETE CASCADE
);
CREATE INDEX account_mails_due_index ON account_mails (next_attempt_at) WHERE state = 'queued';
CREATE INDEX account_mails_org_index ON account_mails (org_id, state);

-- A token is generated when its mail is sent, so only its hash is ever stored.
CREATE TABLE password_links (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX password_links_user_index ON password_links (user_id);

ALTER TABLE account_mails ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON account_mails TO tentpole_app;
CREATE POLICY manage ON account_mails
  USING (org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can('users.manage')));

ALTER TABLE password_links ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny ON password_links USING (false);

-- +goose StatementBegin
-- Argument: the column that holds the user's id.
CREATE FUNCTION revoke_password_links() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_user_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  DELETE FROM account_mails WHERE user_id = target_user_id;
  DELETE FROM password_links WHERE user_id = target_user_id;
  RETURN NULL;
END $$;

-- Returns NULL unless the viewer is an admin of the user's organization.
CREATE FUNCTION get_sign_in_state(target_user_id uuid) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT CASE
      WHEN email IS NULL THEN 'badge_only'
      WHEN EXISTS (SELECT FROM user_credentials WHERE user_id = users.id) THEN 'has_password'
      WHEN mail.state = 'queued' THEN 'invitation_queued'
      WHEN mail.state = 'failed' THEN 'invitation_failed'
      WHEN mail.state = 'sent' THEN 'invited'
      ELSE 'not_invited' END
    FROM users LEFT JOIN account_mails mail ON mail.user_id = users.id
    WHERE users.id = target_user_id AND users.org_id = viewer_org_id() AND viewer_can('users.manage')
  );
END $$;

-- The remaining functions serve signed-out requests and the mail job. Inside a user's request
-- context they match no row.

CREATE FUNCTION queue_password_reset(reset_email text, request_time timestamptz, minimum_interval interval)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO account_mails (user_id, org_id, kind, requested_at, next_attempt_at)
  SELECT id, org_id, 'password_reset', request_time, request_time FROM users
  WHERE lower(email) = lower(reset_email) AND active AND viewer_id() IS NULL
  ON CONFLICT (user_id) DO UPDATE
  SET kind = excluded.kind, state = 'queued', requested_at = request_time,
    next_attempt_at = request_time, attempt_count = 0, last_error = NULL
  WHERE account_mails.state <> 'queued'
    AND (account_mails.kind = 'invitation' OR account_mails.requested_at <= request_time - minimum_interval)
$$;

-- Someone is waiting for a password reset, so resets precede a bulk invitation.
CREATE FUNCTION list_due_mails(request_time timestamptz, row_limit integer) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT user_id FROM account_mails
  WHERE state = 'queued' AND next_attempt_at <= request_time AND viewer_id() IS NULL
  ORDER BY kind = 'invitation', next_attempt_at, user_id LIMIT row_limit
$$;

-- Reserves a due mail until lease_end and stores its link. It returns no row when the mail is not
-- due, which makes a repeated job harmless.
CREATE FUNCTION claim_mail(
  target_user_id uuid, request_time timestamptz, lease_end timestamptz, new_token_hash text,
  invitation_lifetime interval, reset_lifetime interval
) RETURNS TABLE (kind text, attempt_count integer, email text, display_name text, organization_name text)
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH claimed AS (
    UPDATE account_mails SET next_attempt_at = lease_end, attempt_count = attempt_count + 1
    WHERE user_id = target_user_id AND state = 'queued' AND next_attempt_at <= request_time
      AND viewer_id() IS NULL
    RETURNING user_id, kind, attempt_count
  ), expired AS (
    DELETE FROM password_links WHERE user_id IN (SELECT user_id FROM claimed) AND expires_at < request_time
  ), link AS (
    INSERT INTO password_links
    SELECT new_token_hash, user_id,
      request_time + CASE kind WHEN 'invitation' THEN invitation_lifetime ELSE reset_lifetime END
    FROM claimed
  )
  SELECT kind, attempt_count, email, display_name, organizations.name
  FROM claimed JOIN users ON users.id = user_id JOIN organizations ON organizations.id = org_id
$$;

-- The lease identifies the attempt: a mail that was requested again meanwhile stays queued.
CREATE FUNCTION record_mail_attempt(
  target_user_id uuid, lease_end timestamptz, new_state text, error_text text, retry_time timestamptz
) RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE account_mails SET state = new_state, last_error = error_text, next_attempt_at = retry_time
  WHERE user_id = target_user_id AND next_attempt_at = lease_end AND viewer_id() IS NULL
$$;

CREATE FUNCTION find_password_link(link_hash text, request_time timestamptz)
RETURNS TABLE (user_id uuid, email text, display_name text, organization_name text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT user_id, email, display_name, organizations.name
  FROM password_links JOIN users ON users.id = user_id JOIN organizations ON organizations.id = org_id
  WHERE token_hash = link_hash AND expires_at > request_time AND active AND viewer_id() IS NULL
$$;

-- Returns the link's user, or no row when the link is unknown, expired or used.
CREATE FUNCTION consume_password_link(link_hash text, request_time timestamptz) RETURNS SETOF uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM password_links
  WHERE token_hash = link_hash AND expires_at > request_time AND viewer_id() IS NULL
  RETURNING user_id
$$;
-- +goose StatementEnd

CREATE TRIGGER revoke_links AFTER INSERT OR UPDATE ON user_credentials
  FOR EACH ROW EXECUTE FUNCTION revoke_password_links('user_id');
CREATE TRIGGER revoke_links AFTER UPDATE ON users FOR EACH ROW
  WHEN (lower(OLD.email) IS DISTINCT FROM lower(NEW.email) OR (OLD.active AND NOT NEW.active))
  EXECUTE FUNCTION revoke_password_links('id');
