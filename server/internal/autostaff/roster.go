// Package autostaff proposes people for empty positions, stores the proposal and applies it.
// plan.go and roster.go hold the algorithm, which does no I/O.
package autostaff

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/schedule"
)

// The obstacles that concern a position or a membership rather than a person's commitments.
const (
	obstacleQuota         schedule.Obstacle = "quota"
	obstacleShiftFull     schedule.Obstacle = "shift_full"
	obstacleShiftChanged  schedule.Obstacle = "shift_changed"
	obstacleNotAssignable schedule.Obstacle = "not_assignable"
)

// Person is someone who may be proposed. CompanyID is nil for the organizer's own staff.
type Person struct {
	ID        uuid.UUID
	CompanyID *uuid.UUID
	schedule.Commitments
}

// Problem is the input of Plan. Shifts are in order of time.
type Problem struct {
	Shifts      []schedule.VacantShift
	People      []Person
	MinimumRest time.Duration
}

// personState is a person whose Commitments include proposedShifts.
type personState struct {
	Person
	// companyIndex is the same for people of one company.
	companyIndex   int
	proposedShifts []*shiftState
	// timeObstacle caches FindTimeObstacle for checkedPeriod until Booked changes. Shifts are
	// checked in order of time, and many share a period.
	checkedPeriod schedule.Period
	timeObstacle  schedule.Obstacle
}

// shiftState is a shift with the people proposed for it.
type shiftState struct {
	schedule.VacantShift
	proposedPeople []*personState
	// outcomeByCompany caches checkCapacity until proposedPeople changes.
	outcomeByCompany map[int]schedule.CapacityOutcome
	// isSearched keeps fillByMoving from searching a shift twice.
	isSearched bool
}

// roster is a Problem with the assignments proposed so far.
type roster struct {
	shifts      []*shiftState
	people      []*personState
	minimumRest time.Duration
}

func createRoster(problem Problem) *roster {
	r := &roster{minimumRest: problem.MinimumRest}
	for _, shift := range problem.Shifts {
		r.shifts = append(r.shifts, &shiftState{VacantShift: shift, outcomeByCompany: map[int]schedule.CapacityOutcome{}})
	}
	indexByCompany := map[uuid.UUID]int{}
	for _, person := range problem.People {
		person.Booked = slices.Clone(person.Booked)
		state := &personState{Person: person}
		if companyID := person.CompanyID; companyID != nil {
			if indexByCompany[*companyID] == 0 {
				indexByCompany[*companyID] = len(indexByCompany) + 1
			}
			state.companyIndex = indexByCompany[*companyID]
		}
		r.people = append(r.people, state)
	}
	return r
}

// findObstacle returns the first rule that adding person to shift would break.
func (r *roster) findObstacle(person *personState, shift *shiftState) schedule.Obstacle {
	switch {
	case shift.countUnfilled() == 0:
		return obstacleShiftFull
	case shift.checkCapacity(person) != schedule.Fits:
		return obstacleQuota
	case !person.HasSkill(shift.JobRoleID):
		return schedule.ObstacleMissingSkill
	}
	if person.checkedPeriod != shift.Period {
		person.checkedPeriod, person.timeObstacle = shift.Period, person.FindTimeObstacle(shift.Period, r.minimumRest)
	}
	return person.timeObstacle
}

func (s *shiftState) countUnfilled() int {
	return s.Capacity.Required - s.Capacity.AssignedCount - len(s.proposedPeople)
}

func (s *shiftState) checkCapacity(person *personState) schedule.CapacityOutcome {
	outcome, isCached := s.outcomeByCompany[person.companyIndex]
	if !isCached {
		companyIDs := []*uuid.UUID{person.CompanyID}
		for _, proposed := range s.proposedPeople {
			companyIDs = append(companyIDs, proposed.CompanyID)
		}
		outcome, _ = schedule.CheckCapacity(s.Capacity, companyIDs)
		s.outcomeByCompany[person.companyIndex] = outcome
	}
	return outcome
}

func (s *shiftState) addPerson(person *personState) {
	s.proposedPeople = append(s.proposedPeople, person)
	clear(s.outcomeByCompany)
	person.proposedShifts = append(person.proposedShifts, s)
	person.Booked, person.checkedPeriod = append(person.Booked, s.Period), schedule.Period{}
	person.PlannedTime += s.Period.End.Sub(s.Period.Start)
}

func (s *shiftState) removePerson(person *personState) {
	s.proposedPeople = copyWithout(s.proposedPeople, person)
	clear(s.outcomeByCompany)
	person.proposedShifts = copyWithout(person.proposedShifts, s)
	person.Booked, person.checkedPeriod = copyWithout(person.Booked, s.Period), schedule.Period{}
	person.PlannedTime -= s.Period.End.Sub(s.Period.Start)
}

// copyWithout leaves values unchanged, because a caller may be iterating over it.
func copyWithout[Value comparable](values []Value, removed Value) []Value {
	index := slices.Index(values, removed)
	return slices.Concat(values[:index], values[index+1:])
}
