-- +goose Up
-- Written outside the import's transaction, so that any server process can report it.
CREATE TABLE import_progress (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  saved_count integer NOT NULL,
  total_count integer NOT NULL
);

ALTER TABLE import_progress ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON import_progress TO tentpole_app;
CREATE POLICY own ON import_progress USING (user_id = (SELECT viewer_id()));

-- E-mail addresses are unique across organizations, whose users the policies hide.
-- +goose StatementBegin
CREATE FUNCTION list_foreign_emails(lowercase_emails text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT lower(email) FROM users
  WHERE lower(email) = ANY (lowercase_emails) AND org_id <> viewer_org_id() AND viewer_can('users.manage')
$$;
-- +goose StatementEnd
