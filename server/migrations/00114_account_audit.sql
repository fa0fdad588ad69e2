-- +goose Up
-- Makes "sign out everywhere" visible to the audit log, which never sees refresh_tokens.
ALTER TABLE users ADD signed_out_at timestamptz;

-- write_audit_entry takes the organization from a column org_id, which this table does not have.
-- +goose StatementBegin
CREATE FUNCTION audit_photo_retention() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO audit_entries (org_id, actor_id, actor_name, entity, entity_id, action, diff)
  VALUES (NEW.id, viewer_id(), coalesce(viewer_name(), 'Tentpole'), 'organization', NEW.id, 'update',
    jsonb_build_object('photo_retention_days',
      jsonb_build_object('from', OLD.photo_retention_days, 'to', NEW.photo_retention_days)));
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER audit AFTER UPDATE ON organizations FOR EACH ROW
  WHEN (OLD.photo_retention_days <> NEW.photo_retention_days) EXECUTE FUNCTION audit_photo_retention();
