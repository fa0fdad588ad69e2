-- +goose Up
-- These tables have no grants: the application role reaches them through the functions below.
CREATE TABLE user_credentials (
  user_id uuid PRIMARY KEY REFERENCES users,
  password_hash text NOT NULL
);

-- A session exists while it has a token. A token stays valid until one of its children is used,
-- so a refresh whose response was lost can be repeated.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  parent_hash text,
  session_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_session_index ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_user_index ON refresh_tokens (user_id);

CREATE TABLE login_failures (
  throttle_key text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX login_failures_key_index ON login_failures (throttle_key);
CREATE INDEX login_failures_expiry_index ON login_failures (expires_at);

ALTER TABLE user_credentials ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny ON user_credentials USING (false);
ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny ON refresh_tokens USING (false);
ALTER TABLE login_failures ENABLE ROW LEVEL SECURITY;
CREATE POLICY deny ON login_failures USING (false);

-- +goose StatementBegin
-- Serves signed-out requests. Inside a user's request context it matches no row.
CREATE FUNCTION find_credentials(login_email text)
RETURNS TABLE (user_id uuid, auth_subject text, active boolean, password_hash text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT users.id, auth_subject, active, password_hash
  FROM users JOIN user_credentials ON user_credentials.user_id = users.id
  WHERE lower(email) = lower(login_email) AND viewer_id() IS NULL
$$;

CREATE FUNCTION count_login_failures(failure_key text, request_time timestamptz) RETURNS bigint
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT count(*) FROM login_failures WHERE throttle_key = failure_key AND expires_at > request_time
$$;

CREATE FUNCTION record_login_failure(
  failure_key text, request_time timestamptz, failure_expires_at timestamptz
) RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM login_failures WHERE expires_at < request_time - interval '1 day';
  INSERT INTO login_failures VALUES (failure_key, failure_expires_at);
$$;

CREATE FUNCTION create_session(
  new_session_id uuid, new_hash text, request_time timestamptz, new_expires_at timestamptz
) RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM refresh_tokens WHERE user_id = viewer_id() AND expires_at < request_time;
  INSERT INTO refresh_tokens VALUES (new_hash, NULL, new_session_id, viewer_id(), new_expires_at);
$$;

-- Returns false, and ends the session, when used_hash was superseded: two parties hold its tokens.
CREATE FUNCTION rotate_refresh_token(
  used_session_id uuid, used_hash text, new_hash text, new_expires_at timestamptz
) RETURNS boolean LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM users WHERE id = viewer_id() FOR NO KEY UPDATE;
  IF NOT EXISTS (SELECT FROM refresh_tokens WHERE token_hash = used_hash AND user_id = viewer_id()) THEN
    DELETE FROM refresh_tokens WHERE session_id = used_session_id AND user_id = viewer_id();
    RETURN false;
  END IF;
  DELETE FROM refresh_tokens WHERE session_id = used_session_id AND user_id = viewer_id()
    AND token_hash <> used_hash AND parent_hash IS DISTINCT FROM used_hash;
  INSERT INTO refresh_tokens VALUES (new_hash, used_hash, used_session_id, viewer_id(), new_expires_at);
  RETURN true;
END $$;

-- Serves sign-out, which has a refresh token and no request context.
CREATE FUNCTION delete_session(ended_session_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM refresh_tokens WHERE session_id = ended_session_id AND viewer_id() IS NULL
$$;

-- Ends a user's sessions other than kept_session_id, for that user or an admin of their organization.
CREATE FUNCTION delete_user_sessions(target_user_id uuid, kept_session_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  -- Waits for a running rotate_refresh_token, whose new token the next statement must see.
  SELECT FROM users WHERE id = target_user_id AND org_id = viewer_org_id() FOR NO KEY UPDATE;
  DELETE FROM refresh_tokens USING users
  WHERE user_id = target_user_id AND session_id IS DISTINCT FROM kept_session_id
    AND users.id = user_id AND org_id = viewer_org_id()
    AND (user_id = viewer_id() OR viewer_can('users.manage'));
$$;

-- Maps a token's subject to its user and sets the request context while the session exists.
CREATE FUNCTION authenticate_session(token_subject text, token_session_id uuid,
  OUT is_deactivated boolean, OUT viewer json)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account_id uuid;
BEGIN
  SELECT id, NOT active INTO account_id, is_deactivated FROM users WHERE auth_subject = token_subject;
  is_deactivated := coalesce(is_deactivated, false);
  IF EXISTS (SELECT FROM refresh_tokens WHERE session_id = token_session_id AND user_id = account_id) THEN
    viewer := set_request_context(account_id);
  END IF;
END $$;

CREATE FUNCTION record_password_change(target_user_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE users SET password_changed_at = now()
  WHERE id = target_user_id AND org_id = viewer_org_id() AND (id = viewer_id() OR viewer_can('users.manage'))
$$;

-- Returns false when the viewer is neither that user nor an admin of their organization.
CREATE FUNCTION set_password_hash(target_user_id uuid, new_hash text) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO user_credentials
  SELECT id, new_hash FROM users
  WHERE id = target_user_id AND org_id = viewer_org_id() AND practice_project_id IS NULL
    AND (id = viewer_id() OR viewer_can('users.manage'))
  ON CONFLICT (user_id) DO UPDATE SET password_hash = excluded.password_hash;
  RETURN FOUND;
END $$;
-- +goose StatementEnd
