package autostaff

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tentpole/internal/api"
	"tentpole/internal/schedule"
)

var periodGenerator = rapid.Custom(func(t *rapid.T) schedule.Period {
	return createPeriod(rapid.IntRange(0, 60).Draw(t, "startHour"), rapid.IntRange(1, 14).Draw(t, "hourCount"))
})

func drawCapacity(t *rapid.T, companyIDs []uuid.UUID) schedule.Capacity {
	capacity := schedule.Capacity{AssignedCount: rapid.IntRange(0, 1).Draw(t, "assignedWithoutQuota")}
	for _, companyID := range companyIDs[:rapid.IntRange(0, len(companyIDs)).Draw(t, "quotaCount")] {
		assignedCount, reservedCount := rapid.IntRange(0, 1).Draw(t, "assigned"), rapid.IntRange(0, 2).Draw(t, "reserved")
		capacity.Quotas = append(capacity.Quotas, api.ShiftQuota{CompanyID: companyID, Quota: assignedCount + reservedCount, AssignedCount: assignedCount})
		capacity.AssignedCount += assignedCount
		capacity.ReservedCount += reservedCount
	}
	capacity.Required = capacity.AssignedCount + capacity.ReservedCount + rapid.IntRange(0, 3).Draw(t, "unreserved")
	return capacity
}

func drawProblem(t *rapid.T) Problem {
	companyIDs, jobRoleIDs := createIDs(2), createIDs(3)
	problem := Problem{MinimumRest: time.Duration(rapid.SampledFrom([]int{11, 8, 0}).Draw(t, "restHours")) * time.Hour}
	for range rapid.IntRange(1, 15).Draw(t, "shiftCount") {
		problem.Shifts = append(problem.Shifts, schedule.VacantShift{
			ID: uuid.New(), JobRoleID: rapid.SampledFrom(jobRoleIDs).Draw(t, "role"),
			Period: periodGenerator.Draw(t, "period"), Capacity: drawCapacity(t, companyIDs),
		})
	}
	for range rapid.IntRange(0, 20).Draw(t, "personCount") {
		person := createPerson(schedule.Commitments{
			JobRoleIDs:  rapid.SliceOfN(rapid.SampledFrom(jobRoleIDs), 0, 2).Draw(t, "skills"),
			Unavailable: rapid.SliceOfN(periodGenerator, 0, 1).Draw(t, "unavailable"),
			Booked:      rapid.SliceOfN(periodGenerator, 0, 2).Draw(t, "booked"),
		})
		person.CompanyID = rapid.SampledFrom([]*uuid.UUID{nil, &companyIDs[0], &companyIDs[1]}).Draw(t, "company")
		problem.People = append(problem.People, person)
	}
	return problem
}

func requirePersonConstraints(t *rapid.T, problem Problem, plans []ShiftPlan, person Person) {
	var shifts []schedule.VacantShift
	for index, plan := range plans {
		for _, userID := range plan.UserIDs {
			if userID == person.ID {
				shifts = append(shifts, problem.Shifts[index])
			}
		}
	}
	for index, shift := range shifts {
		others := slices.Clone(person.Booked)
		for _, other := range slices.Concat(shifts[:index], shifts[index+1:]) {
			others = append(others, other.Period)
		}
		for _, period := range slices.Concat(others, person.Unavailable) {
			require.Zero(t, schedule.GetOverlap(shift.Period, period), "overlap with a shift or an unavailable period")
		}
		_, isShort := schedule.FindShortRest(shift.Period, others, problem.MinimumRest)
		require.False(t, isShort, "short rest")
		require.True(t, len(person.JobRoleIDs) == 0 || slices.Contains(person.JobRoleIDs, shift.JobRoleID), "missing skill")
	}
}

func requireShiftConstraints(t *rapid.T, problem Problem, capacity schedule.Capacity, plan ShiftPlan) {
	withoutQuotaCount := len(plan.UserIDs)
	for _, quota := range capacity.Quotas {
		addedCount := 0
		for _, person := range problem.People {
			if person.CompanyID != nil && *person.CompanyID == quota.CompanyID && slices.Contains(plan.UserIDs, person.ID) {
				addedCount++
			}
		}
		require.LessOrEqual(t, quota.AssignedCount+addedCount, quota.Quota, "quota exceeded")
		withoutQuotaCount -= addedCount
	}
	require.LessOrEqual(t, withoutQuotaCount, capacity.Required-capacity.AssignedCount-capacity.ReservedCount, "reserved position taken")
	require.Equal(t, capacity.Required, capacity.AssignedCount+len(plan.UserIDs)+plan.UnfilledCount)
}

// checkSeeded runs property with a fixed seed and 1,000 cases, unless the command line sets either.
func checkSeeded(t *testing.T, property func(*rapid.T)) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "1000"} {
		if option := flag.Lookup(name); option.Value.String() == option.DefValue {
			require.NoError(t, flag.Set(name, value))
		}
	}
	rapid.Check(t, property)
}

func TestPlan_NeverBreaksAConstraint(t *testing.T) {
	checkSeeded(t, func(t *rapid.T) {
		problem := drawProblem(t)

		plans := Plan(problem)

		for _, person := range problem.People {
			requirePersonConstraints(t, problem, plans, person)
		}
		for index, plan := range plans {
			requireShiftConstraints(t, problem, problem.Shifts[index].Capacity, plan)
		}
	})
}

func TestPlan_LeavesNoPositionEmptyThatAFreePersonCouldTake(t *testing.T) {
	checkSeeded(t, func(t *rapid.T) {
		for _, plan := range Plan(drawProblem(t)) {
			require.NotContains(t, plan.ObstacleCounts, schedule.NoObstacle)
		}
	})
}
