-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Roles belong to the cluster, so another database may have created or granted this one already,
-- possibly in a concurrent transaction.
-- +goose StatementBegin
DO $$
BEGIN
  BEGIN
    CREATE ROLE tentpole_app NOLOGIN;
  EXCEPTION WHEN duplicate_object OR unique_violation OR insufficient_privilege THEN NULL;
  END;
  BEGIN
    GRANT tentpole_app TO CURRENT_USER;
  EXCEPTION WHEN unique_violation OR insufficient_privilege THEN NULL;
  END;
  IF NOT pg_has_role('tentpole_app', 'MEMBER') THEN
    RAISE EXCEPTION 'role % needs CREATEROLE or membership of tentpole_app', CURRENT_USER;
  END IF;
END $$;
-- +goose StatementEnd

ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;
ALTER DEFAULT PRIVILEGES GRANT EXECUTE ON FUNCTIONS TO tentpole_app;

-- Folds case and accents, so that "lukasz" matches "Łukasz".
CREATE FUNCTION normalize_search(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(public.unaccent('public.unaccent'::regdictionary, value));

-- Readers of the transaction-local settings that set_request_context writes. Each returns NULL
-- without a context, so a policy built on them matches no row. Policies call them inside
-- (SELECT ...), which evaluates once per statement instead of once per row.
CREATE FUNCTION viewer_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.user_id', true), '')::uuid;

CREATE FUNCTION viewer_name() RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.user_name', true), '');

CREATE FUNCTION viewer_org_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.org_id', true), '')::uuid;

CREATE FUNCTION viewer_role() RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.app_role', true), '');

CREATE FUNCTION viewer_can(permission text) RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
RETURN permission = ANY (nullif(current_setting('tentpole.permissions', true), '')::text[]);

CREATE FUNCTION viewer_project_ids() RETURNS uuid[] LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.project_ids', true), '')::uuid[];

CREATE FUNCTION viewer_company_ids() RETURNS uuid[] LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.company_ids', true), '')::uuid[];

-- Projects in which the viewer sees every company: those of an admin, planner or hours checker.
CREATE FUNCTION viewer_unrestricted_project_ids() RETURNS uuid[] LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.unrestricted_project_ids', true), '')::uuid[];

-- The unrestricted projects plus those with can_clock_all_companies. It widens the clocking
-- roster and presence only, never hours or contact details.
CREATE FUNCTION viewer_clock_all_project_ids() RETURNS uuid[] LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.clock_all_project_ids', true), '')::uuid[];

-- The person whose clock record is being applied; see set_clock_subject.
CREATE FUNCTION clock_subject_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('tentpole.clock_subject_id', true), '')::uuid;

-- +goose StatementBegin
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Deleting a practice project cascades to its rows; no other project can be deleted.
  IF TG_OP = 'DELETE' AND pg_trigger_depth() > 1 THEN
    RETURN OLD;
  END IF;
  RAISE EXCEPTION 'table % is append-only: % refused', TG_TABLE_NAME, TG_OP;
END $$;
-- +goose StatementEnd
