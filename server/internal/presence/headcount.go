package presence

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

const slotDuration = time.Hour

type headcountCell struct {
	PostID       uuid.UUID
	SlotIndex    int
	Required     int
	PresentCount int
}

// GetHeadcount returns requested and present people for each post and hour of a festival day.
func GetHeadcount(tx *gorm.DB, filter api.GetHeadcountParams, now time.Time) (api.Headcount, error) {
	currentProject, err := project.Get(tx, filter.ProjectID)
	if err != nil {
		return api.Headcount{}, err
	}
	if filter.Company != nil {
		ofProject := tx.Where("id = ? AND project_id = ?", filter.Company, filter.ProjectID)
		if _, err := database.TakeOne[model.CrewCompany](ofProject, "company"); err != nil {
			return api.Headcount{}, err
		}
	}
	slots := listSlots(getDayStart(currentProject, filter.Day), getDayStart(currentProject, filter.Day.AddDays(1)), now)

	query := tx.Table("count_headcount(?, ?, ?, ?, ?, ?) AS cell",
		filter.ProjectID, filter.Day, formatSampleTimes(slots, now), getCurrentIndex(slots), filter.Company, filter.Role).
		Select("cell.*").Joins("JOIN posts ON posts.id = cell.post_id").Order("lower(posts.name), posts.id")
	if filter.PostType != nil {
		query = query.Where("posts.type = ?", *filter.PostType)
	}
	var cells []headcountCell
	if err := query.Scan(&cells).Error; err != nil {
		return api.Headcount{}, err
	}
	return createHeadcount(slots, cells), nil
}

func listSlots(dayStart, dayEnd, now time.Time) []api.HeadcountSlot {
	var slots []api.HeadcountSlot
	for startsAt := dayStart; startsAt.Before(dayEnd); startsAt = startsAt.Add(slotDuration) {
		phase := api.HeadcountSlotPhaseCurrent
		if now.Before(startsAt) {
			phase = api.HeadcountSlotPhaseFuture
		} else if !now.Before(startsAt.Add(slotDuration)) {
			phase = api.HeadcountSlotPhasePast
		}
		slots = append(slots, api.HeadcountSlot{StartsAt: startsAt, Phase: phase})
	}
	return slots
}

// getCurrentIndex returns -1 for a day in the future, and len(slots) for one in the past.
func getCurrentIndex(slots []api.HeadcountSlot) int {
	for index, slot := range slots {
		switch slot.Phase {
		case api.HeadcountSlotPhaseCurrent:
			return index
		case api.HeadcountSlotPhaseFuture:
			return -1
		}
	}
	return len(slots)
}

// formatSampleTimes returns a timestamptz[] literal. A slot is sampled in its middle, where a
// handover on the hour neither counts both teams nor shows a gap; the current one is sampled now.
func formatSampleTimes(slots []api.HeadcountSlot, now time.Time) string {
	sampleTimes := make([]string, len(slots))
	for index, slot := range slots {
		sampleTime := slot.StartsAt.Add(slotDuration / 2)
		if slot.Phase == api.HeadcountSlotPhaseCurrent {
			sampleTime = now
		}
		sampleTimes[index] = sampleTime.Format(time.RFC3339Nano)
	}
	return "{" + strings.Join(sampleTimes, ",") + "}"
}

// createHeadcount expects cells grouped by post. It drops the empty slots at both ends of the day,
// but keeps the current one.
func createHeadcount(slots []api.HeadcountSlot, cells []headcountCell) api.Headcount {
	headcount := api.Headcount{Slots: []api.HeadcountSlot{}, Rows: []api.HeadcountRow{}}
	if len(cells) == 0 {
		return headcount
	}
	firstIndex, lastIndex := cells[0].SlotIndex, cells[0].SlotIndex
	if currentIndex := getCurrentIndex(slots); currentIndex >= 0 && currentIndex < len(slots) {
		firstIndex, lastIndex = currentIndex, currentIndex
	}
	for _, cell := range cells {
		firstIndex, lastIndex = min(firstIndex, cell.SlotIndex), max(lastIndex, cell.SlotIndex)
	}
	headcount.Slots = slots[firstIndex : lastIndex+1]

	for index, cell := range cells {
		if index == 0 || cells[index-1].PostID != cell.PostID {
			slotCount := len(headcount.Slots)
			headcount.Rows = append(headcount.Rows,
				api.HeadcountRow{PostID: cell.PostID, Required: make([]int, slotCount), Present: make([]int, slotCount)})
		}
		row := headcount.Rows[len(headcount.Rows)-1]
		row.Required[cell.SlotIndex-firstIndex] = cell.Required
		row.Present[cell.SlotIndex-firstIndex] = cell.PresentCount
	}
	return headcount
}
