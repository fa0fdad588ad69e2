-- +goose Up
CREATE TABLE project_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  project_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- NULL for the organizer's own staff.
  company_id uuid,
  can_clock_all_companies boolean NOT NULL DEFAULT false,
  -- Copies from users, kept by trigger.
  display_name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  active boolean NOT NULL,
  app_role text NOT NULL,
  UNIQUE (user_id, project_id),
  FOREIGN KEY (project_id, org_id) REFERENCES projects (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, org_id) REFERENCES users (id, org_id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, project_id) REFERENCES crew_companies (id, project_id),
  CONSTRAINT project_members_clock_all_check CHECK (company_id IS NULL OR NOT can_clock_all_companies)
);
CREATE INDEX project_members_name_index ON project_members (project_id, search_name, user_id);
CREATE INDEX project_members_company_index ON project_members (company_id, search_name, user_id);

-- The posts of a lead or kiosk.
CREATE TABLE member_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL,
  user_id uuid NOT NULL,
  post_id uuid NOT NULL,
  UNIQUE (user_id, post_id),
  FOREIGN KEY (user_id, project_id) REFERENCES project_members (user_id, project_id) ON DELETE CASCADE,
  FOREIGN KEY (post_id, project_id) REFERENCES posts (id, project_id)
);
CREATE INDEX member_posts_post_index ON member_posts (post_id);

-- +goose StatementBegin
CREATE FUNCTION copy_user_to_member() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT org_id, display_name, search_name, active, app_role
  INTO NEW.org_id, NEW.display_name, NEW.search_name, NEW.active, NEW.app_role
  FROM users WHERE id = NEW.user_id;
  RETURN NEW;
END $$;

CREATE FUNCTION propagate_user_to_members() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE project_members
  SET display_name = NEW.display_name, search_name = NEW.search_name,
      active = NEW.active, app_role = NEW.app_role
  WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

-- An admin sees every project; any other creator needs a membership to see the new one.
CREATE FUNCTION add_project_creator() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF viewer_role() <> 'admin' THEN
    INSERT INTO project_members (project_id, user_id) VALUES (NEW.id, viewer_id());
  END IF;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER copy_user BEFORE INSERT ON project_members
  FOR EACH ROW EXECUTE FUNCTION copy_user_to_member();
CREATE TRIGGER propagate_to_members AFTER UPDATE ON users FOR EACH ROW
  WHEN ((OLD.display_name, OLD.active, OLD.app_role) <> (NEW.display_name, NEW.active, NEW.app_role))
  EXECUTE FUNCTION propagate_user_to_members();
CREATE TRIGGER add_creator AFTER INSERT ON projects
  FOR EACH ROW WHEN (NOT NEW.is_practice) EXECUTE FUNCTION add_project_creator();

ALTER TABLE project_members ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON project_members TO tentpole_app;
CREATE POLICY read ON project_members FOR SELECT USING (
  project_id = ANY ((SELECT viewer_unrestricted_project_ids())::uuid[])
  OR (company_id = ANY ((SELECT viewer_company_ids())::uuid[]) AND (SELECT viewer_can('schedule.view')))
  OR user_id = (SELECT viewer_id())
  OR (user_id = (SELECT clock_subject_id()) AND project_id = ANY ((SELECT viewer_project_ids())::uuid[]))
);
CREATE POLICY manage ON project_members USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('users.manage'))
);

ALTER TABLE member_posts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON member_posts TO tentpole_app;
CREATE POLICY read ON member_posts FOR SELECT USING (user_id = (SELECT viewer_id()));
CREATE POLICY manage ON member_posts USING (
  project_id = ANY ((SELECT viewer_project_ids())::uuid[]) AND (SELECT viewer_can('users.manage'))
);

-- The subquery is itself filtered by the policy of project_members.
CREATE POLICY read_contact ON users FOR SELECT USING (
  org_id = (SELECT viewer_org_id()) AND (SELECT viewer_can('people.contact'))
  AND EXISTS (SELECT FROM project_members WHERE user_id = users.id)
);
