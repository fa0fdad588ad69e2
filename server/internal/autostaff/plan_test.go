package autostaff

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tentpole/internal/schedule"
)

func createShift(jobRoleID uuid.UUID, period schedule.Period) schedule.VacantShift {
	return schedule.VacantShift{ID: uuid.New(), JobRoleID: jobRoleID, Period: period, Capacity: schedule.Capacity{Required: 1}}
}

func createPerson(commitments schedule.Commitments) Person {
	return Person{ID: uuid.New(), Commitments: commitments}
}

func TestPlan_PrefersThePersonWithFewerHours(t *testing.T) {
	busy, idle := createPerson(schedule.Commitments{PlannedTime: time.Hour}), createPerson(schedule.Commitments{})

	plans := Plan(Problem{Shifts: []schedule.VacantShift{createShift(uuid.New(), createPeriod(10, 8))}, People: []Person{busy, idle}})

	assert.Equal(t, []uuid.UUID{idle.ID}, plans[0].UserIDs)
}

func TestPlan_SpreadsEqualShiftsEvenly(t *testing.T) {
	problem := Problem{MinimumRest: minimumRest}
	for day := range 12 {
		problem.Shifts = append(problem.Shifts, createShift(uuid.New(), createPeriod(24*day, 8)))
	}
	expectedCounts := map[uuid.UUID]int{}
	for _, userID := range createIDs(4) {
		problem.People, expectedCounts[userID] = append(problem.People, Person{ID: userID}), 3
	}

	shiftCounts := map[uuid.UUID]int{}
	for _, plan := range Plan(problem) {
		shiftCounts[plan.UserIDs[0]]++
	}

	assert.Equal(t, expectedCounts, shiftCounts)
}

func TestPlan_MovesTheOnlySkilledPersonToWhereTheyAreNeeded(t *testing.T) {
	bar, rigging := uuid.New(), uuid.New()
	allRounder, bartender := createPerson(schedule.Commitments{}), createPerson(schedule.Commitments{JobRoleIDs: []uuid.UUID{bar}})
	shifts := []schedule.VacantShift{createShift(bar, createPeriod(10, 8)), createShift(rigging, createPeriod(12, 8))}

	plans := Plan(Problem{Shifts: shifts, People: []Person{allRounder, bartender}})

	assert.Equal(t, [][]uuid.UUID{{bartender.ID}, {allRounder.ID}}, [][]uuid.UUID{plans[0].UserIDs, plans[1].UserIDs})
}

func TestPlan_CountsThePeopleThatEachObstacleExcludes(t *testing.T) {
	period := createPeriod(10, 8)
	people := []Person{
		createPerson(schedule.Commitments{JobRoleIDs: createIDs(1)}),
		createPerson(schedule.Commitments{Unavailable: []schedule.Period{period}}),
		createPerson(schedule.Commitments{Booked: []schedule.Period{period}}),
		createPerson(schedule.Commitments{Booked: []schedule.Period{createPeriod(0, 8)}}),
	}

	plans := Plan(Problem{Shifts: []schedule.VacantShift{createShift(uuid.New(), period)}, People: people, MinimumRest: minimumRest})

	assert.Equal(t, map[schedule.Obstacle]int{"missing_skill": 1, "unavailable": 1, "overlap": 1, "short_rest": 1}, plans[0].ObstacleCounts)
}

func TestPlan_FillsAtLeast99PercentWhereAFullStaffingExists(t *testing.T) {
	for _, options := range []festivalOptions{
		{personCount: 50, dayCount: 10, positionsPerDay: 40},
		{personCount: 200, dayCount: 5, positionsPerDay: 190},
		{personCount: 1000, dayCount: 3, positionsPerDay: 900},
	} {
		for options.seed = range 10 {
			assert.GreaterOrEqual(t, getFilledShare(Plan(generateFestival(options))), 0.99, "%+v", options)
		}
	}
}

// BenchmarkPlan proposes 40,000 positions, for 5,000 people and for too few.
func BenchmarkPlan(b *testing.B) {
	festival := generateFestival(festivalOptions{seed: 1, personCount: 5000, dayCount: 10, positionsPerDay: 4000})
	for name, personCount := range map[string]int{"5000_people": 5000, "2000_people": 2000} {
		b.Run(name, func(b *testing.B) {
			problem := festival
			problem.People = festival.People[:personCount]
			var plans []ShiftPlan
			for b.Loop() {
				plans = Plan(problem)
			}
			b.ReportMetric(100*getFilledShare(plans), "%filled")
		})
	}
}
