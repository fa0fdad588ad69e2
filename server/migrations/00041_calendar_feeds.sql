-- +goose Up
CREATE TABLE calendar_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

ALTER TABLE calendar_feeds ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON calendar_feeds TO tentpole_app;
CREATE POLICY manage ON calendar_feeds USING (user_id = (SELECT viewer_id()));

-- Sets the request context to the feed's owner. Returns false for an unknown hash or a
-- deactivated owner.
-- +goose StatementBegin
CREATE FUNCTION authenticate_calendar_feed(feed_token_hash text) RETURNS boolean
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT set_request_context((SELECT user_id FROM calendar_feeds WHERE token_hash = feed_token_hash)) IS NOT NULL
$$;
-- +goose StatementEnd
