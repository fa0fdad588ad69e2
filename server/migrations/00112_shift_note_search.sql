-- +goose Up
-- A search of the board would otherwise normalize the note of every shift.
ALTER TABLE shifts ADD search_note text COLLATE "C" GENERATED ALWAYS AS (normalize_search(note)) STORED;

CREATE OR REPLACE TRIGGER audit AFTER INSERT OR UPDATE OR DELETE ON shifts
  FOR EACH ROW EXECUTE FUNCTION write_audit_entry('shift', 'assigned_count', 'search_note');
