package schedule

import (
	"github.com/google/uuid"

	"tentpole/internal/api"
)

// Capacity is a shift's staffing, as far as the quota rule needs it.
type Capacity struct {
	Required      int
	AssignedCount int
	// ReservedCount is the number of unfilled positions within the quotas of all companies.
	ReservedCount int
	// Quotas must include the quota of each company that is checked against it.
	Quotas []api.ShiftQuota
}

// NewCapacity returns the capacity of shift, given the result of count_reserved_positions.
func NewCapacity(shift api.Shift, reservedCount int) Capacity {
	return Capacity{Required: shift.Required, AssignedCount: shift.AssignedCount, ReservedCount: reservedCount, Quotas: shift.Quotas}
}

// CapacityOutcome is the result of CheckCapacity.
type CapacityOutcome int

// The results of CheckCapacity. Only a planner or admin may accept ExceedsRequired, and nobody
// the two after it.
const (
	Fits CapacityOutcome = iota
	ExceedsRequired
	ExceedsQuota
	TakesReservedPosition
)

// CheckCapacity applies the quota rule to adding one person for each of companyIDs, in which nil
// is the organizer's own staff. With ExceedsQuota it also returns that quota.
func CheckCapacity(capacity Capacity, companyIDs []*uuid.UUID) (CapacityOutcome, api.ShiftQuota) {
	addedByCompany := countByCompany(companyIDs)
	withinQuotaCount := 0
	for _, quota := range capacity.Quotas {
		addedCount := addedByCompany[quota.CompanyID]
		if addedCount > 0 && quota.AssignedCount+addedCount > quota.Quota {
			return ExceedsQuota, quota
		}
		withinQuotaCount += addedCount
	}

	assignedCount := capacity.AssignedCount + len(companyIDs)
	reservedCount := capacity.ReservedCount - withinQuotaCount
	switch {
	case withinQuotaCount < len(companyIDs) && isOverbooked(capacity.Required, assignedCount, reservedCount):
		return TakesReservedPosition, api.ShiftQuota{}
	case assignedCount > capacity.Required:
		return ExceedsRequired, api.ShiftQuota{}
	default:
		return Fits, api.ShiftQuota{}
	}
}

// isOverbooked reports whether the reserved positions no longer fit within required.
func isOverbooked(required, assignedCount, reservedCount int) bool {
	return reservedCount > 0 && assignedCount+reservedCount > required
}

func countByCompany(companyIDs []*uuid.UUID) map[uuid.UUID]int {
	counts := map[uuid.UUID]int{}
	for _, companyID := range companyIDs {
		if companyID != nil {
			counts[*companyID]++
		}
	}
	return counts
}
