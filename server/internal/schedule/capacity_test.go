package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tentpole/internal/api"
	"tentpole/internal/schedule"
)

func TestCheckCapacity(t *testing.T) {
	withQuota, withoutQuota := new(uuid.New()), new(uuid.New())
	// Four are required: two of the quota of three are assigned, and one position is unallocated.
	capacity := schedule.Capacity{
		Required: 4, AssignedCount: 2, ReservedCount: 1,
		Quotas: []api.ShiftQuota{{CompanyID: *withQuota, Quota: 3, AssignedCount: 2}},
	}
	testCases := map[string]struct {
		companyIDs []*uuid.UUID
		expected   schedule.CapacityOutcome
	}{
		"the quota's last position fits":                             {[]*uuid.UUID{withQuota}, schedule.Fits},
		"a company with a quota cannot use the remainder":            {[]*uuid.UUID{withQuota, withQuota}, schedule.ExceedsQuota},
		"another company gets the remainder":                         {[]*uuid.UUID{withoutQuota}, schedule.Fits},
		"own staff cannot take a reserved position":                  {[]*uuid.UUID{withoutQuota, nil}, schedule.TakesReservedPosition},
		"an extra person after the quota is filled exceeds required": {[]*uuid.UUID{withQuota, withoutQuota, nil}, schedule.ExceedsRequired},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			outcome, _ := schedule.CheckCapacity(capacity, testCase.companyIDs)

			assert.Equal(t, testCase.expected, outcome)
		})
	}
}
