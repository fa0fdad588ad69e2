// Package practice runs the practice tour: a private copy of a template festival, and the steps
// that its owner completes in it. Database triggers mark a step done.
package practice

import (
	"slices"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/model"
)

// stepRules lists the steps in order, each with the permission that it needs.
var stepRules = []struct {
	name       api.PracticeStepName
	permission string
}{
	{api.PracticeStepNameAddRole, "schedule.edit"},
	{api.PracticeStepNameAddShift, "schedule.edit"},
	{api.PracticeStepNameAssign, "schedule.staff"},
	{api.PracticeStepNameClockIn, "clock.self"},
	{api.PracticeStepNameApproveHours, "hours.approve"},
}

// GetTour returns the viewer's practice project and progress.
func GetTour(tx *gorm.DB, viewer *model.Viewer) (api.PracticeTour, error) {
	var chosenMethods []api.PracticeClockMethod
	err := tx.Table("practice_tours").Where("user_id = ?", viewer.ID).Pluck("clock_method", &chosenMethods).Error
	if err != nil {
		return api.PracticeTour{}, err
	}
	tour := api.PracticeTour{
		HasAnsweredOffer: len(chosenMethods) > 0,
		ClockMethod:      api.PracticeClockMethodSelf,
		ClockMethods:     listClockMethods(viewer),
	}
	// The permission for the chosen method may have been withdrawn since.
	if tour.HasAnsweredOffer && slices.Contains(tour.ClockMethods, chosenMethods[0]) {
		tour.ClockMethod = chosenMethods[0]
	}
	if tour.Project, err = findProject(tx, viewer); err != nil {
		return tour, err
	}
	tour.Steps, err = listSteps(tx, viewer)
	return tour, err
}

// RecordOfferAnswer stops the offer of the tour for the viewer.
func RecordOfferAnswer(tx *gorm.DB, viewer *model.Viewer) error {
	return tx.Exec("INSERT INTO practice_tours (user_id) VALUES (?) ON CONFLICT DO NOTHING", viewer.ID).Error
}

// SetStepSkipped skips a step or takes it up again. A step that is done stays done.
func SetStepSkipped(tx *gorm.DB, viewer *model.Viewer, step api.PracticeStepName, isSkipped bool) error {
	if isSkipped {
		return tx.Exec("INSERT INTO practice_progress VALUES (?, ?, false) ON CONFLICT DO NOTHING", viewer.ID, step).Error
	}
	return tx.Exec("DELETE FROM practice_progress WHERE user_id = ? AND step = ? AND NOT done", viewer.ID, step).Error
}

func listClockMethods(viewer *model.Viewer) []api.PracticeClockMethod {
	methods := []api.PracticeClockMethod{api.PracticeClockMethodSelf}
	if viewer.HasPermission("clock.others") {
		methods = append(methods, api.PracticeClockMethodKiosk)
	}
	if viewer.HasPermission("clock.others") && viewer.HasPermission("presence.view") {
		methods = append(methods, api.PracticeClockMethodLead)
	}
	return methods
}

func storeClockMethod(tx *gorm.DB, viewer *model.Viewer, method api.PracticeClockMethod) error {
	if !slices.Contains(listClockMethods(viewer), method) {
		return apperror.InvalidField("clock_method", "Your role can't clock other people in.")
	}
	return tx.Exec("UPDATE practice_tours SET clock_method = ? WHERE user_id = ?", method, viewer.ID).Error
}

func listSteps(tx *gorm.DB, viewer *model.Viewer) ([]api.PracticeStep, error) {
	var storedSteps []api.PracticeStep
	err := tx.Table("practice_progress").Select("step AS name, CASE WHEN done THEN 'done' ELSE 'skipped' END AS state").
		Where("user_id = ?", viewer.ID).Find(&storedSteps).Error
	if err != nil {
		return nil, err
	}
	var steps []api.PracticeStep
	for _, rule := range stepRules {
		if !viewer.HasPermission(rule.permission) {
			continue
		}
		step := api.PracticeStep{Name: rule.name, State: api.PracticeStepStatePending}
		if index := slices.IndexFunc(storedSteps, func(stored api.PracticeStep) bool { return stored.Name == rule.name }); index >= 0 {
			step = storedSteps[index]
		}
		steps = append(steps, step)
	}
	return steps, nil
}
