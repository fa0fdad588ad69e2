// Package audit reads the audit log. The trigger function write_audit_entry writes it.
package audit

import (
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

const (
	latestFirst = "at DESC, id DESC"
	// matchesSearch reads the common table expression of addSearchMatches.
	matchesSearch = "(actor_id IN (TABLE search_matches) OR subject_ids[1] IN (TABLE search_matches) OR subject_ids[2] IN (TABLE search_matches))"
)

type entryRow struct {
	api.AuditEntry
	SubjectIDs []uuid.UUID `gorm:"column:subject_ids;serializer:json"`
}

// List returns a page of the project's audit entries, latest first. The cursor is the id of the
// previous page's last entry; database.FindPage cannot put its condition inside a union.
func List(tx *gorm.DB, viewer *model.Viewer, params api.ListAuditEntriesParams) (api.AuditEntryPage, error) {
	auditedProject, err := project.Get(tx, params.ProjectID)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	limit := database.PageRequest{Limit: params.Limit}.GetLimit()
	matches, err := applyCursor(applyFilters(tx.Table("audit_entries"), auditedProject, params), params.Cursor)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	matches = matches.Order(latestFirst).Limit(limit + 1).Session(&gorm.Session{})

	// Each branch reads one index in order; a single condition with OR would sort the whole log.
	entries := matches.Where("project_id = ?", auditedProject.ID)
	if !auditedProject.IsPractice && viewer.HasPermission("users.manage") {
		entries = tx.Raw("(?) UNION ALL (?)", entries, matches.Where("project_id IS NULL AND org_id = ?", viewer.OrgID))
	}
	if database.HasSearch(params.Search) {
		entries = addSearchMatches(tx, entries, auditedProject.ID, *params.Search)
	}
	var rows []entryRow
	err = tx.Table("(?) AS entries", entries).
		Select("id, at, actor_id, actor_name, entity, entity_id, action, diff, subject_fields AS subject, to_json(subject_ids) AS subject_ids").
		Order(latestFirst).Limit(limit + 1).Scan(&rows).Error
	if err != nil {
		return api.AuditEntryPage{}, err
	}

	page := api.AuditEntryPage{NextCursor: nullable.NewNullNullable[string]()}
	if len(rows) > limit {
		rows = rows[:limit]
		page.NextCursor.Set(rows[limit-1].ID.String())
	}
	page.Items, err = addNames(tx, auditedProject.ID, rows)
	return page, err
}

func applyFilters(query *gorm.DB, auditedProject model.Project, params api.ListAuditEntriesParams) *gorm.DB {
	if day, zone := params.Day, auditedProject.TimeZone; day != nil {
		query = query.Where("at >= ?::date::timestamp AT TIME ZONE ? AND at < ?::date::timestamp AT TIME ZONE ?",
			*day, zone, day.AddDays(1), zone)
	}
	if params.Person != nil {
		query = query.Where("(actor_id = ? OR subject_ids[1] = ?)", *params.Person, *params.Person)
	}
	if params.Entity != nil {
		query = query.Where("entity = ?", *params.Entity)
	}
	if params.EntityID != nil {
		query = query.Where("entity_id = ?", *params.EntityID)
	}
	if params.Action != nil {
		query = query.Where("action = ?", string(*params.Action))
	}
	if database.HasSearch(params.Search) {
		query = query.Where(matchesSearch)
	}
	return query
}

// addSearchMatches runs the search once for all the conditions in entries.
func addSearchMatches(tx, entries *gorm.DB, projectID uuid.UUID, search string) *gorm.DB {
	return tx.Raw("WITH search_matches AS MATERIALIZED (SELECT * FROM search_audit_ids(?, ?)) ?", projectID, strings.TrimSpace(search), entries)
}

func applyCursor(query *gorm.DB, cursor *string) (*gorm.DB, error) {
	if cursor == nil || *cursor == "" {
		return query, nil
	}
	lastID, err := uuid.Parse(*cursor)
	if err != nil {
		return nil, database.ErrInvalidCursor
	}
	return query.Where("(at, id) < ((SELECT at FROM audit_entries WHERE id = ?), ?)", lastID, lastID), nil
}
