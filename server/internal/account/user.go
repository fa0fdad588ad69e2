package account

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/session"
)

// Editor changes accounts on behalf of an admin, within one transaction.
type Editor struct {
	Tx     *gorm.DB
	Viewer *model.Viewer
	// SessionID is the admin's own session, which a change of their own password keeps.
	SessionID uuid.UUID
	Now       time.Time
}

// CreateUser adds a user and returns their id. passwordHash is empty without a password.
func (e Editor) CreateUser(input api.UserInput, passwordHash string) (uuid.UUID, error) {
	user := model.User{
		ID: uuid.New(), OrgID: e.Viewer.OrgID, DisplayName: strings.TrimSpace(input.DisplayName),
		Email: trimOrNil(input.Email), Phone: trimOrNil(input.Phone), EmployeeNumber: trimOrNil(input.EmployeeNumber),
		AppRole: string(input.AppRole), BadgeCode: trimOrNil(input.BadgeCode), Active: true,
	}
	if isTrue(input.GenerateBadgeCode) {
		user.BadgeCode = new(generateBadgeCode())
	}
	if err := ValidateSignIn(user, passwordHash != "" || isTrue(input.SendInvitation)); err != nil {
		return uuid.Nil, err
	}
	if err := e.Tx.Create(&user).Error; err != nil {
		return uuid.Nil, convertDuplicateError(err)
	}

	membership := membershipChanges{projectID: input.ProjectID, canClockAllCompanies: input.CanClockAllCompanies, postIDs: input.PostIds}
	if input.CompanyID != nil {
		membership.companyID.Set(*input.CompanyID)
	}
	if err := e.saveMembership(user, membership); err != nil {
		return uuid.Nil, err
	}
	if passwordHash != "" {
		return user.ID, session.StorePassword(e.Tx, user.ID, passwordHash)
	}
	if isTrue(input.SendInvitation) {
		return user.ID, e.SendPasswordLink(user.ID)
	}
	return user.ID, nil
}

// UpdateUser applies changes. passwordHash is empty when the password stays.
func (e Editor) UpdateUser(userID uuid.UUID, changes api.UserChanges, passwordHash string) error {
	stored, err := findUser(e.Tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID)
	if err != nil {
		return err
	}
	user := applyChanges(stored, changes)
	if err := ValidateSignIn(user, passwordHash != ""); err != nil {
		return err
	}
	if isActiveAdmin(stored) && !isActiveAdmin(user) {
		if err := e.requireAnotherAdmin(userID); err != nil {
			return err
		}
	}
	err = e.Tx.Select("display_name", "email", "phone", "employee_number", "app_role", "badge_code", "active").Updates(&user).Error
	if err != nil {
		return convertDuplicateError(err)
	}
	if err := e.revokeLostAccess(stored, user); err != nil {
		return err
	}
	err = e.saveMembership(user, membershipChanges{
		projectID: changes.ProjectID, companyID: changes.CompanyID,
		canClockAllCompanies: changes.CanClockAllCompanies, postIDs: changes.PostIds,
	})
	if err != nil || passwordHash == "" {
		return err
	}
	return session.ReplacePassword(e.Tx, userID, passwordHash, e.SessionID)
}

// EndSessions signs a user out on every device. Setting signed_out_at writes the audit entry.
func (e Editor) EndSessions(userID uuid.UUID) error {
	result := e.Tx.Table("users").Where(isRealUser, userID).Update("signed_out_at", gorm.Expr("now()"))
	if err := database.RequireAffectedRow(result, userRecordName); err != nil {
		return err
	}
	return session.EndAll(e.Tx, userID)
}

// ValidateSignIn refuses a user without an e-mail address unless they are badge-only crew.
func ValidateSignIn(user model.User, getsPassword bool) error {
	if user.Email == nil && (getsPassword || user.AppRole != model.RoleCrew) {
		return apperror.InvalidField("email", "Enter an e-mail address. Only crew who clock with a badge can do without one.")
	}
	return nil
}

func applyChanges(user model.User, changes api.UserChanges) model.User {
	if changes.DisplayName != nil {
		user.DisplayName = strings.TrimSpace(*changes.DisplayName)
	}
	if changes.AppRole != nil {
		user.AppRole = string(*changes.AppRole)
	}
	if changes.Active != nil {
		user.Active = *changes.Active
	}
	user.Email = applyText(user.Email, changes.Email)
	user.Phone = applyText(user.Phone, changes.Phone)
	user.EmployeeNumber = applyText(user.EmployeeNumber, changes.EmployeeNumber)
	user.BadgeCode = applyText(user.BadgeCode, changes.BadgeCode)
	if isTrue(changes.GenerateBadgeCode) {
		user.BadgeCode = new(generateBadgeCode())
	}
	return user
}

func applyText(stored *string, change nullable.Nullable[string]) *string {
	if !change.IsSpecified() {
		return stored
	}
	// Get returns the empty string for null.
	value, _ := change.Get()
	return trimOrNil(&value)
}

// revokeLostAccess removes the sessions, posts and shifts that the changed user can no longer have.
func (e Editor) revokeLostAccess(stored, user model.User) error {
	if !user.Active || user.Email == nil {
		if err := session.EndAll(e.Tx, user.ID); err != nil {
			return err
		}
	}
	if servesPosts(stored) && !servesPosts(user) {
		if err := e.clearPostSettings(user.ID); err != nil {
			return err
		}
	}
	if canWorkShifts(stored) && !canWorkShifts(user) {
		return e.RemoveUpcomingAssignments([]uuid.UUID{user.ID}, e.Viewer.ProjectIDs)
	}
	return nil
}

// requireAnotherAdmin locks the organization first, so that two admins cannot remove each other.
func (e Editor) requireAnotherAdmin(userID uuid.UUID) error {
	if err := e.Tx.Exec("SELECT FROM organizations WHERE id = ? FOR NO KEY UPDATE", e.Viewer.OrgID).Error; err != nil {
		return err
	}
	var adminCount int64
	err := e.Tx.Table("users").
		Where("org_id = ? AND app_role = ? AND active AND id <> ?", e.Viewer.OrgID, model.RoleAdmin, userID).
		Count(&adminCount).Error
	if err == nil && adminCount == 0 {
		return apperror.Conflict("last_admin", "This is the last active admin. Make someone else an admin first.")
	}
	return err
}

func convertDuplicateError(err error) error {
	switch {
	case database.ViolatesConstraint(err, "users_email_key"):
		return newDuplicateError("email", "An account with this e-mail address already exists.")
	case database.ViolatesConstraint(err, "users_badge_code_key"):
		return newDuplicateError("badge_code", "Someone else already has this badge code.")
	default:
		return err
	}
}

func newDuplicateError(field, message string) error {
	refusal := apperror.Conflict("duplicate_"+field, message)
	refusal.Fields = map[string]string{field: message}
	return refusal
}

func isActiveAdmin(user model.User) bool { return user.Active && user.AppRole == model.RoleAdmin }

func canWorkShifts(user model.User) bool { return user.Active && user.AppRole != model.RoleKiosk }

func servesPosts(user model.User) bool {
	return user.AppRole == model.RoleLead || user.AppRole == model.RoleKiosk
}

func isTrue(value *bool) bool { return value != nil && *value }
