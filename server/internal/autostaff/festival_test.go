package autostaff

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/schedule"
)

const minimumRest = 11 * time.Hour

var festivalStart = time.Date(2027, time.July, 5, 0, 0, 0, 0, time.UTC)

func createPeriod(startHour, hourCount int) schedule.Period {
	start := festivalStart.Add(time.Duration(startHour) * time.Hour)
	return schedule.Period{Start: start, End: start.Add(time.Duration(hourCount) * time.Hour)}
}

func createIDs(count int) []uuid.UUID {
	ids := make([]uuid.UUID, count)
	for index := range ids {
		ids[index] = uuid.New()
	}
	return ids
}

type festivalOptions struct {
	seed                                   uint64
	personCount, dayCount, positionsPerDay int
}

// generateFestival builds each shift around people who can work it, so a full staffing exists. It
// then derives skills, quotas and unavailability that this planted staffing satisfies.
func generateFestival(options festivalOptions) Problem {
	random := rand.New(rand.NewPCG(options.seed, 0))
	companyIDs, jobRoleIDs := createIDs(6), createIDs(8)
	people := make([]Person, options.personCount)
	for index := range people {
		people[index] = Person{ID: uuid.New(), CompanyID: &companyIDs[random.IntN(len(companyIDs))]}
		for range random.IntN(4) {
			people[index].JobRoleIDs = append(people[index].JobRoleIDs, jobRoleIDs[random.IntN(len(jobRoleIDs))])
		}
	}

	problem := Problem{People: people, MinimumRest: minimumRest}
	for day := range options.dayCount {
		idleIndexes := random.Perm(len(people))
		for remaining := options.positionsPerDay; remaining > 0; {
			shift := schedule.VacantShift{
				ID: uuid.New(), JobRoleID: jobRoleIDs[random.IntN(len(jobRoleIDs))],
				Period: createPeriod(24*day+8+random.IntN(12), 4+random.IntN(6)),
			}
			idleIndexes = plantStaffing(&shift, people, idleIndexes, min(remaining, 2+random.IntN(17)), random.IntN(3) == 0)
			if shift.Capacity.Required > 0 {
				problem.Shifts = append(problem.Shifts, shift)
			}
			remaining -= shift.Capacity.Required
		}
		for _, index := range idleIndexes[:len(idleIndexes)/2] {
			people[index].Unavailable = append(people[index].Unavailable, createPeriod(24*day+8, 24))
		}
	}
	for index := range people {
		people[index].Booked = nil
	}
	slices.SortStableFunc(problem.Shifts, func(a, b schedule.VacantShift) int { return a.Period.Start.Compare(b.Period.Start) })
	return problem
}

// plantStaffing books up to maxCount of the idle people for shift, and returns the others.
func plantStaffing(shift *schedule.VacantShift, people []Person, idleIndexes []int, maxCount int, hasQuotas bool) []int {
	capacity := &shift.Capacity
	return slices.DeleteFunc(idleIndexes, func(index int) bool {
		person := &people[index]
		if capacity.Required == maxCount || person.FindObstacle(shift.JobRoleID, shift.Period, minimumRest) != schedule.NoObstacle {
			return false
		}
		person.Booked = append(person.Booked, shift.Period)
		capacity.Required++
		if hasQuotas {
			raiseQuota(capacity, *person.CompanyID)
		}
		return true
	})
}

func raiseQuota(capacity *schedule.Capacity, companyID uuid.UUID) {
	capacity.ReservedCount++
	for index := range capacity.Quotas {
		if capacity.Quotas[index].CompanyID == companyID {
			capacity.Quotas[index].Quota++
			return
		}
	}
	capacity.Quotas = append(capacity.Quotas, api.ShiftQuota{CompanyID: companyID, Quota: 1})
}

func getFilledShare(plans []ShiftPlan) float64 {
	filledCount, unfilledCount := 0, 0
	for _, plan := range plans {
		filledCount, unfilledCount = filledCount+len(plan.UserIDs), unfilledCount+plan.UnfilledCount
	}
	return float64(filledCount) / float64(filledCount+unfilledCount)
}
