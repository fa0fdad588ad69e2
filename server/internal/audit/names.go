package audit

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
)

type recordName struct {
	ID   uuid.UUID
	Name string
	Day  *localtime.Date
}

// addNames returns the entries with the current names of their subjects and of the ids in their diffs.
func addNames(tx *gorm.DB, projectID uuid.UUID, rows []entryRow) ([]api.AuditEntry, error) {
	var names []recordName
	err := tx.Raw("SELECT * FROM get_audit_names(?, ?)", projectID, collectIDs(rows)).Scan(&names).Error
	if err != nil {
		return nil, err
	}
	nameByID := make(map[uuid.UUID]recordName, len(names))
	for _, name := range names {
		nameByID[name.ID] = name
	}
	getName := func(value nullable.Nullable[any]) *string {
		if record, isKnown := nameByID[parseID(value)]; isKnown {
			return &record.Name
		}
		return nil
	}

	entries := make([]api.AuditEntry, len(rows))
	for index, row := range rows {
		entry := row.AuditEntry
		entry.Subject.Names = []string{}
		for _, id := range row.SubjectIDs {
			if record, isKnown := nameByID[id]; isKnown {
				entry.Subject.Names = append(entry.Subject.Names, record.Name)
				entry.Subject.Day = cmp.Or(entry.Subject.Day, record.Day)
			}
		}
		for column, change := range entry.Diff {
			change.FromName, change.ToName = getName(change.From), getName(change.To)
			entry.Diff[column] = change
		}
		entries[index] = entry
	}
	return entries, nil
}

func collectIDs(rows []entryRow) database.UUIDArray {
	ids := map[uuid.UUID]bool{}
	for _, row := range rows {
		for _, id := range row.SubjectIDs {
			ids[id] = true
		}
		for _, change := range row.Diff {
			ids[parseID(change.From)], ids[parseID(change.To)] = true, true
		}
	}
	return slices.Collect(maps.Keys(ids))
}

// parseID returns uuid.Nil, which names no record, when value is not an id.
func parseID(value nullable.Nullable[any]) uuid.UUID {
	content, _ := value.Get()
	text, _ := content.(string)
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}
