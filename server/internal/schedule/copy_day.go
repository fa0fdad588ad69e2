package schedule

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

// lineKey identifies shifts that look the same on the board.
type lineKey struct {
	jobRoleID, postID uuid.UUID
	startsAt, endsAt  int64
}

// dayCopier decides what a copy of a day creates.
type dayCopier struct {
	project   model.Project
	targetDay localtime.Date
	// existingCounts lets a repeated request skip the shifts that the first one created.
	existingCounts   map[lineKey]int
	assigneesByShift map[uuid.UUID][]assignee
	// archivedIDs holds roles and posts.
	archivedIDs []uuid.UUID

	copies     []shiftCopy
	placements []placement
	items      []api.BulkItem
}

// CopyDay copies the shifts of one day to another, and optionally their assignees.
func CopyDay(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, input api.CopyDayInput) (api.BulkResult, error) {
	withPeople := getOrDefault(input.WithPeople, false)
	if withPeople && !viewer.HasPermission("schedule.staff") {
		return api.BulkResult{}, apperror.Forbidden()
	}
	if input.SourceDay == input.TargetDay {
		return api.BulkResult{}, apperror.InvalidField("target_day", "Choose another day to copy to.")
	}
	copier, sources, err := loadDayCopier(tx, projectID, input)
	if err != nil {
		return api.BulkResult{}, err
	}
	if withPeople {
		if copier.assigneesByShift, err = loadAssignees(tx, sources); err != nil {
			return api.BulkResult{}, err
		}
	}
	for _, source := range sources {
		copier.planShift(source)
	}
	if err := markConflicts(tx, copier.project, copier.placements, copier.items); err != nil {
		return api.BulkResult{}, err
	}

	result := api.BulkResult{Items: copier.items}
	if getOrDefault(input.DryRun, false) {
		return result, nil
	}
	if err := insertCopies(tx, copier.copies); err != nil {
		return result, err
	}
	return result, copier.insertAssignments(tx)
}

func loadDayCopier(tx *gorm.DB, projectID uuid.UUID, input api.CopyDayInput) (*dayCopier, []api.Shift, error) {
	shiftProject, err := project.Get(tx, projectID)
	if err != nil {
		return nil, nil, err
	}
	// With the source locked, a concurrent copy of it waits and then finds this one's shifts.
	sources, err := loadBulkShifts(tx, input.DryRun, "project_id = ? AND day = ?", projectID, input.SourceDay)
	if err != nil {
		return nil, nil, err
	}
	var existing []model.Shift
	err = tx.Select("job_role_id", "post_id", "starts_at", "ends_at").
		Where("project_id = ? AND day = ? AND NOT is_archived", projectID, input.TargetDay).Find(&existing).Error
	if err != nil {
		return nil, nil, err
	}
	copier := &dayCopier{project: shiftProject, targetDay: input.TargetDay, existingCounts: map[lineKey]int{}, items: []api.BulkItem{}}
	for _, shift := range existing {
		copier.existingCounts[getLineKey(shift.JobRoleID, shift.PostID, Period{shift.StartsAt, shift.EndsAt})]++
	}
	err = tx.Raw(`
		SELECT id FROM job_roles WHERE project_id = @id AND is_archived
		UNION ALL SELECT id FROM posts WHERE project_id = @id AND is_archived`,
		map[string]any{"id": projectID}).Scan(&copier.archivedIDs).Error
	return copier, sources, err
}

func (c *dayCopier) planShift(source api.Shift) {
	planned, outcome := c.decideOutcome(source)
	item := createBulkItem(source, outcome)
	item.AssignedCount = 0
	if outcome == api.BulkOutcomeApplied {
		item.StartsAt, item.EndsAt = planned.StartsAt, planned.EndsAt
		copied, omitted := selectCopiedAssignees(source, c.assigneesByShift[source.ID])
		item.AssignedCount = len(copied)
		for _, person := range omitted {
			item.OmittedNames = append(item.OmittedNames, person.DisplayName)
		}
		c.copies = append(c.copies, planned)
		c.placements = append(c.placements, placement{itemIndex: len(c.items), shiftID: planned.ID, assignees: copied})
	}
	c.items = append(c.items, item)
}

func (c *dayCopier) decideOutcome(source api.Shift) (shiftCopy, api.BulkOutcome) {
	if slices.Contains(c.archivedIDs, source.JobRoleID) || slices.Contains(c.archivedIDs, getOrDefault(source.PostID, uuid.Nil)) {
		return shiftCopy{}, api.BulkOutcomeArchived
	}
	planned, outcome := planCopy(source.ID, getPeriod(source), c.targetDay, c.project.Zone)
	key := getLineKey(source.JobRoleID, source.PostID, Period{planned.StartsAt, planned.EndsAt})
	if c.existingCounts[key] > 0 {
		c.existingCounts[key]--
		return planned, api.BulkOutcomeDuplicate
	}
	return planned, outcome
}

func (c *dayCopier) insertAssignments(tx *gorm.DB) error {
	var shiftIDs, userIDs database.UUIDArray
	for _, placed := range c.placements {
		for _, person := range placed.assignees {
			shiftIDs, userIDs = append(shiftIDs, placed.shiftID), append(userIDs, person.UserID)
		}
	}
	return InsertAssignments(tx, c.project.ID, shiftIDs, userIDs)
}

// selectCopiedAssignees omits people who were deactivated, and those whose present company no
// longer fits the quotas. Nobody is copied above required, which needs a warning of its own.
func selectCopiedAssignees(source api.Shift, assignees []assignee) (copied, omitted []assignee) {
	capacity := createEmptyCapacity(source.Required, listQuotaInputs(source))
	var companyIDs []*uuid.UUID
	for _, person := range assignees {
		withPerson := append(slices.Clip(companyIDs), person.CompanyID)
		if outcome, _ := CheckCapacity(capacity, withPerson); outcome == Fits && person.IsAssignable {
			copied, companyIDs = append(copied, person), withPerson
		} else {
			omitted = append(omitted, person)
		}
	}
	return copied, omitted
}

func getLineKey(jobRoleID uuid.UUID, postID *uuid.UUID, period Period) lineKey {
	return lineKey{jobRoleID, getOrDefault(postID, uuid.Nil), period.Start.Unix(), period.End.Unix()}
}
