package crewimport

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/account"
	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const batchSize = 1000

// Options describes where a list goes.
type Options struct {
	ProjectID uuid.UUID
	// DefaultCompanyID is the company of rows that name none, or uuid.Nil.
	DefaultCompanyID uuid.UUID
	IsDryRun         bool
	// ReportProgress is called between batches.
	ReportProgress func(api.ImportProgress)
}

// Import returns the outcome of every row and, unless it is a dry run, saves the rows without a fault.
func Import(editor account.Editor, list *List, options Options) (api.ImportResult, error) {
	if err := admitImport(editor, options); err != nil {
		return api.ImportResult{}, err
	}
	existing, err := loadDirectory(editor.Tx, editor.Viewer.OrgID, options.ProjectID, list.records)
	if err != nil {
		return api.ImportResult{}, err
	}
	planned := newPlan(list, existing, options.DefaultCompanyID)

	result := api.ImportResult{
		Rows: planned.rows, NewCompanies: []string{},
		IgnoredColumns: list.header.ignoredColumns, IgnoredSheets: append([]string{}, list.ignoredSheets...),
	}
	for _, company := range planned.newCompanies {
		result.NewCompanies = append(result.NewCompanies, company.Name)
	}
	if options.IsDryRun {
		return result, nil
	}
	err = savePlan(editor, planned, options)
	if database.ViolatesConstraint(err, "users_email_key") || database.ViolatesConstraint(err, "users_badge_code_key") {
		err = apperror.Conflict("import_outdated", "Someone changed an account meanwhile, so nothing was imported. Try again.")
	}
	return result, err
}

// admitImport allows one saving import at a time in an organization: two at once could each add
// the same badge-only person.
func admitImport(editor account.Editor, options Options) error {
	if err := account.RequireRealProject(editor.Tx, options.ProjectID); err != nil {
		return err
	}
	if options.DefaultCompanyID != uuid.Nil {
		if err := account.RequireCompany(editor.Tx, options.ProjectID, options.DefaultCompanyID); err != nil {
			return err
		}
	}
	if options.IsDryRun {
		return nil
	}
	var isLocked bool
	err := editor.Tx.Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "import:"+editor.Viewer.OrgID.String()).Scan(&isLocked).Error
	if err == nil && !isLocked {
		return apperror.Conflict("import_running", "Another import is running. Try again when it has finished.")
	}
	return err
}

func savePlan(editor account.Editor, planned *plan, options Options) error {
	for companies := range slices.Chunk(planned.newCompanies, batchSize) {
		if err := saveCompanies(editor.Tx, options.ProjectID, companies); err != nil {
			return err
		}
	}
	progress := api.ImportProgress{TotalCount: len(planned.writes)}
	defer options.ReportProgress(api.ImportProgress{})
	for writes := range slices.Chunk(planned.writes, batchSize) {
		options.ReportProgress(progress)
		if err := saveUsers(editor, writes); err != nil {
			return err
		}
		if err := saveMemberships(editor, options.ProjectID, writes); err != nil {
			return err
		}
		progress.SavedCount += len(writes)
	}
	return nil
}

func saveCompanies(tx *gorm.DB, projectID uuid.UUID, companies []company) error {
	records := make([]model.CrewCompany, len(companies))
	for index, company := range companies {
		records[index] = model.CrewCompany{ID: company.ID, ProjectID: projectID, Name: company.Name}
	}
	return tx.Create(&records).Error
}

func saveUsers(editor account.Editor, writes []write) error {
	people := make([]person, len(writes))
	for index, planned := range writes {
		people[index] = planned.next
	}
	peopleJSON, err := json.Marshal(people)
	if err != nil {
		return err
	}
	return editor.Tx.Exec(`
		INSERT INTO users (id, org_id, display_name, email, phone, employee_number, badge_code, app_role)
		SELECT id, ?, display_name, email, phone, employee_number, badge_code, app_role
		FROM json_populate_recordset(NULL::users, ?)
		ON CONFLICT (id) DO UPDATE SET display_name = excluded.display_name, email = excluded.email,
			phone = excluded.phone, employee_number = excluded.employee_number, badge_code = excluded.badge_code`,
		editor.Viewer.OrgID, string(peopleJSON)).Error
}

func saveMemberships(editor account.Editor, projectID uuid.UUID, writes []write) error {
	var members []model.ProjectMember
	var movedUserIDs []uuid.UUID
	for _, planned := range writes {
		if planned.isCompanyMove() {
			movedUserIDs = append(movedUserIDs, planned.next.ID)
		} else if planned.stored != nil && planned.stored.IsMember {
			continue
		}
		members = append(members, model.ProjectMember{ProjectID: projectID, UserID: planned.next.ID, CompanyID: toOptional(planned.next.CompanyID)})
	}
	if members == nil {
		return nil
	}
	if err := editor.RemoveUpcomingAssignments(movedUserIDs, []uuid.UUID{projectID}); err != nil {
		return err
	}
	return account.SaveMembers(editor.Tx, members)
}

// SaveProgress stores the progress of the viewer's import.
func SaveProgress(tx *gorm.DB, progress api.ImportProgress) error {
	return tx.Exec(`INSERT INTO import_progress VALUES (viewer_id(), ?, ?) ON CONFLICT (user_id)
		DO UPDATE SET saved_count = excluded.saved_count, total_count = excluded.total_count`,
		progress.SavedCount, progress.TotalCount).Error
}

// GetProgress returns the progress of the viewer's import.
func GetProgress(tx *gorm.DB) (api.ImportProgress, error) {
	var progress api.ImportProgress
	err := tx.Table("import_progress").Scan(&progress).Error
	return progress, err
}
