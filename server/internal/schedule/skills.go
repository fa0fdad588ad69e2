package schedule

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// ListMemberSkills returns a page of the people in the viewer's scope, with their skills.
func ListMemberSkills(tx *gorm.DB, viewer *model.Viewer, params api.ListMemberSkillsParams) (api.MemberSkillsPage, error) {
	if !viewer.HasProject(params.ProjectID) {
		return api.MemberSkillsPage{}, apperror.NotFound("project")
	}
	query := filterMembers(tx, viewer, params.ProjectID, params.Company, params.Search)
	rows, nextCursor, err := database.FindPage(query, MembersByName, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return api.MemberSkillsPage{}, err
	}
	skillsByUser, err := loadSkills(tx, params.ProjectID, ListUserIDs(rows))
	items := make([]api.MemberSkills, len(rows))
	for index, row := range rows {
		items[index] = api.MemberSkills{
			UserID: row.UserID, DisplayName: row.DisplayName, CompanyID: row.CompanyID,
			JobRoleIds: append([]uuid.UUID{}, skillsByUser[row.UserID]...),
		}
	}
	return api.MemberSkillsPage{Items: items, NextCursor: nextCursor}, err
}

// ReplaceMemberSkills keeps the rows of unchanged skills, so that the audit log shows only real changes.
func ReplaceMemberSkills(tx *gorm.DB, input api.MemberSkillsInput) error {
	if _, err := loadMemberCompanyIDs(tx, input.ProjectID, database.UUIDArray{input.UserID}); err != nil {
		return err
	}
	values := map[string]any{"project": input.ProjectID, "user": input.UserID, "roles": database.UUIDArray(input.JobRoleIds)}
	err := tx.Exec("DELETE FROM member_skills WHERE project_id = @project AND user_id = @user AND job_role_id <> ALL(@roles)", values).Error
	if err != nil {
		return err
	}
	err = tx.Exec(`
		INSERT INTO member_skills (project_id, user_id, job_role_id)
		SELECT @project, @user, unnest(CAST(@roles AS uuid[])) ON CONFLICT DO NOTHING`, values).Error
	if database.ViolatesForeignKey(err) {
		return apperror.InvalidField("job_role_ids", "One of these roles no longer exists.")
	}
	return err
}

func hasSkill(skills []uuid.UUID, jobRoleID uuid.UUID) bool {
	return len(skills) == 0 || slices.Contains(skills, jobRoleID)
}

func loadSkills(tx *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray) (map[uuid.UUID][]uuid.UUID, error) {
	var rows []struct{ UserID, JobRoleID uuid.UUID }
	err := tx.Table("member_skills").Select("user_id, job_role_id").
		Where("project_id = ? AND user_id = ANY(?)", projectID, userIDs).Scan(&rows).Error
	skillsByUser := map[uuid.UUID][]uuid.UUID{}
	for _, row := range rows {
		skillsByUser[row.UserID] = append(skillsByUser[row.UserID], row.JobRoleID)
	}
	return skillsByUser, err
}
