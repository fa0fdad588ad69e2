package account

import (
	"errors"
	"reflect"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// membershipChanges holds the membership fields of a request; an absent field stays as it is.
type membershipChanges struct {
	projectID            *uuid.UUID
	companyID            nullable.Nullable[uuid.UUID]
	canClockAllCompanies *bool
	postIDs              *[]uuid.UUID
}

// RequireRealProject refuses a project outside the viewer's scope, and a practice project, which
// real people never join.
func RequireRealProject(tx *gorm.DB, projectID uuid.UUID) error {
	project, err := database.TakeOne[model.Project](tx.Where("id = ?", projectID), "project")
	if err == nil && project.IsPractice {
		return apperror.InvalidField("project_id", "Real people can't join a practice project. Open a real project first.")
	}
	return err
}

// RequireCompany refuses a company that is archived or belongs to another project.
func RequireCompany(tx *gorm.DB, projectID, companyID uuid.UUID) error {
	company, err := database.TakeOne[model.CrewCompany](tx.Where("id = ? AND project_id = ?", companyID, projectID), "company")
	if err == nil && company.IsArchived {
		return apperror.InvalidField("company_id", company.Name+" is archived. Choose another company.")
	}
	return err
}

func (e Editor) saveMembership(user model.User, changes membershipChanges) error {
	if changes.projectID == nil {
		if changes.companyID.IsSpecified() || changes.canClockAllCompanies != nil || changes.postIDs != nil {
			return apperror.InvalidField("project_id", "Choose the project that this company or post belongs to.")
		}
		return nil
	}
	if err := RequireRealProject(e.Tx, *changes.projectID); err != nil {
		return err
	}
	stored := model.ProjectMember{ProjectID: *changes.projectID, UserID: user.ID}
	if err := e.Tx.Where(&stored).Limit(1).Find(&stored).Error; err != nil {
		return err
	}
	member := applyMembershipChanges(stored, changes)
	if err := validateMembership(user, member, changes.postIDs); err != nil {
		return err
	}
	if !reflect.DeepEqual(stored.CompanyID, member.CompanyID) {
		if err := e.prepareCompanyMove(member); err != nil {
			return err
		}
	}
	if err := SaveMembers(e.Tx, []model.ProjectMember{member}); err != nil || changes.postIDs == nil {
		return err
	}
	return e.replacePosts(member, *changes.postIDs)
}

// SaveMembers inserts memberships, or updates the company settings of existing ones.
func SaveMembers(tx *gorm.DB, members []model.ProjectMember) error {
	return tx.Omit("id").Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "project_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"company_id", "can_clock_all_companies"}),
	}).Create(&members).Error
}

func applyMembershipChanges(member model.ProjectMember, changes membershipChanges) model.ProjectMember {
	if companyID, err := changes.companyID.Get(); err == nil {
		member.CompanyID, member.CanClockAllCompanies = &companyID, false
	} else if changes.companyID.IsNull() {
		member.CompanyID = nil
	}
	if changes.canClockAllCompanies != nil {
		member.CanClockAllCompanies = *changes.canClockAllCompanies
	}
	return member
}

func validateMembership(user model.User, member model.ProjectMember, postIDs *[]uuid.UUID) error {
	if member.CanClockAllCompanies && (member.CompanyID != nil || !servesPosts(user)) {
		return apperror.InvalidField("can_clock_all_companies", "Only the organizer's own leads and kiosks can serve all companies.")
	}
	if postIDs != nil && len(*postIDs) > 0 && !servesPosts(user) {
		return apperror.InvalidField("post_ids", "Only leads and kiosks have posts.")
	}
	return nil
}

// prepareCompanyMove frees the upcoming shifts, which count against the previous company's quota
// and show the person to that company. Past assignments and time entries keep their company.
func (e Editor) prepareCompanyMove(member model.ProjectMember) error {
	if member.CompanyID != nil {
		if err := RequireCompany(e.Tx, member.ProjectID, *member.CompanyID); err != nil {
			return err
		}
	}
	return e.RemoveUpcomingAssignments([]uuid.UUID{member.UserID}, []uuid.UUID{member.ProjectID})
}

// RemoveUpcomingAssignments takes users off the projects' shifts that have not started. It holds
// the lock that lock_shifts shares until the commit, so earlier staffing has ended and later staffing
// sees the caller's change of these users. Someone who is not a member yet needs no lock.
func (e Editor) RemoveUpcomingAssignments(userIDs, projectIDs []uuid.UUID) error {
	values := map[string]any{"users": database.UUIDArray(userIDs), "projects": database.UUIDArray(projectIDs), "now": e.Now}
	err := e.Tx.Exec(`
		SELECT pg_advisory_xact_lock(get_schedule_lock_key())
		WHERE EXISTS (SELECT FROM project_members WHERE user_id = ANY(@users) AND project_id = ANY(@projects))`, values).Error
	if err != nil {
		return err
	}
	return e.Tx.Exec(`
		DELETE FROM assignments USING shifts
		WHERE shifts.id = shift_id AND user_id = ANY(@users) AND assignments.project_id = ANY(@projects) AND starts_at > @now`,
		values).Error
}

func (e Editor) replacePosts(member model.ProjectMember, postIDs []uuid.UUID) error {
	values := map[string]any{"project": member.ProjectID, "user": member.UserID, "posts": database.UUIDArray(postIDs)}
	err := e.Tx.Exec("DELETE FROM member_posts WHERE project_id = @project AND user_id = @user AND post_id <> ALL(@posts)", values).Error
	if err != nil {
		return err
	}
	return e.Tx.Exec(`INSERT INTO member_posts (project_id, user_id, post_id)
		SELECT @project, @user, unnest(CAST(@posts AS uuid[])) ON CONFLICT DO NOTHING`, values).Error
}

func (e Editor) clearPostSettings(userID uuid.UUID) error {
	return errors.Join(
		e.Tx.Exec("DELETE FROM member_posts WHERE user_id = ?", userID).Error,
		e.Tx.Exec("UPDATE project_members SET can_clock_all_companies = false WHERE user_id = ?", userID).Error,
	)
}

// DeleteMembership removes a person from a project in which they have not worked.
func (e Editor) DeleteMembership(userID, projectID uuid.UUID) error {
	if err := RequireRealProject(e.Tx, projectID); err != nil {
		return err
	}
	if err := e.RemoveUpcomingAssignments([]uuid.UUID{userID}, []uuid.UUID{projectID}); err != nil {
		return err
	}
	const ofMember = "user_id = @user AND project_id = @project"
	values := map[string]any{"user": userID, "project": projectID}
	var hasHistory bool
	err := e.Tx.Raw("SELECT EXISTS (SELECT FROM assignments WHERE "+ofMember+") OR EXISTS (SELECT FROM time_entries WHERE "+ofMember+")",
		values).Scan(&hasHistory).Error
	if err != nil {
		return err
	}
	if hasHistory {
		return apperror.Conflict("has_history", "This person has past shifts or hours in this project, so they stay in it. Deactivate them instead.")
	}
	return database.RequireAffectedRow(e.Tx.Exec("DELETE FROM project_members WHERE "+ofMember, values), userRecordName)
}
