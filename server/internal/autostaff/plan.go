package autostaff

import (
	"slices"
	"sort"

	"github.com/google/uuid"

	"tentpole/internal/schedule"
)

// maxSearchCount limits the pairs of person and shift that fillByMoving examines in one Plan. It
// bounds the running time when there are too few people, so that most searches fail.
const maxSearchCount = 2_000_000

// ShiftPlan is what Plan proposes for one shift.
type ShiftPlan struct {
	UserIDs       []uuid.UUID
	UnfilledCount int
	// ObstacleCounts gives, while UnfilledCount is positive, the people that each obstacle excludes.
	ObstacleCounts map[schedule.Obstacle]int
}

type planner struct {
	*roster
	// queue holds every person in order of PlannedTime.
	queue       []*personState
	searchCount int
}

// Plan returns a ShiftPlan for each of problem.Shifts, by index. It first gives each position to
// the free person with the fewest hours, and then fills what is left by moving proposed people.
func Plan(problem Problem) []ShiftPlan {
	p := &planner{roster: createRoster(problem)}
	for _, person := range p.people {
		p.enqueuePerson(person)
	}
	p.fillFromQueue()
	for p.repairShifts() > 0 {
		// A move can free a person for a shift that was searched before it.
		p.fillFromQueue()
	}

	plans := make([]ShiftPlan, len(p.shifts))
	for index, shift := range p.shifts {
		plans[index] = p.describeShift(shift)
	}
	return plans
}

func (p *planner) fillFromQueue() {
	for _, shift := range p.shifts {
		p.addFreePeople(shift, shift.countUnfilled())
	}
}

// addFreePeople adds up to maxCount people to shift, fewest hours first, and returns their number.
func (p *planner) addFreePeople(shift *shiftState, maxCount int) int {
	addedCount := 0
	for index := 0; index < len(p.queue) && addedCount < maxCount; {
		person := p.queue[index]
		if p.findObstacle(person, shift) != schedule.NoObstacle {
			index++
			continue
		}
		// The person moves towards the end of the queue, so index now holds the next one.
		shift.addPerson(person)
		p.requeuePerson(person)
		addedCount++
	}
	return addedCount
}

// repairShifts runs fillByMoving for the unfilled positions, and returns the number that it filled.
func (p *planner) repairShifts() int {
	for _, shift := range p.shifts {
		shift.isSearched = false
	}
	filledCount := 0
	for _, shift := range p.shifts {
		for shift.countUnfilled() > 0 && !shift.isSearched && p.fillByMoving(shift) {
			filledCount++
		}
	}
	return filledCount
}

// fillByMoving fills one position of shift with a free person, or with a person from another shift
// whose position it can fill in turn: an augmenting path, as in bipartite matching. When it fails,
// the assignments are unchanged and the shift stays marked as searched.
func (p *planner) fillByMoving(shift *shiftState) bool {
	if p.searchCount >= maxSearchCount {
		return false
	}
	if p.addFreePeople(shift, 1) > 0 {
		return true
	}
	p.searchCount += len(p.people)
	shift.isSearched = true
	for _, person := range p.people {
		if obstacle := p.findObstacle(person, shift); obstacle != schedule.ObstacleOverlap && obstacle != schedule.ObstacleShortRest {
			continue
		}
		for _, source := range person.proposedShifts {
			if source.isSearched || !p.canMove(person, source, shift) {
				continue
			}
			p.movePerson(person, source, shift)
			if p.fillByMoving(source) {
				shift.isSearched = false
				return true
			}
			p.movePerson(person, shift, source)
			if p.searchCount >= maxSearchCount {
				return false
			}
		}
	}
	return false
}

func (p *planner) canMove(person *personState, source, target *shiftState) bool {
	// Only a shift within one rest of the target can be what prevents working it.
	if !source.Period.Overlaps(target.Period.AddMargin(p.minimumRest)) {
		return false
	}
	commitments := person.Commitments
	commitments.Booked = copyWithout(person.Booked, source.Period)
	return commitments.FindObstacle(target.JobRoleID, target.Period, p.minimumRest) == schedule.NoObstacle
}

func (p *planner) movePerson(person *personState, source, target *shiftState) {
	source.removePerson(person)
	target.addPerson(person)
	p.requeuePerson(person)
}

func (p *planner) requeuePerson(person *personState) {
	index := slices.Index(p.queue, person)
	p.queue = slices.Delete(p.queue, index, index+1)
	p.enqueuePerson(person)
}

func (p *planner) enqueuePerson(person *personState) {
	index := sort.Search(len(p.queue), func(index int) bool { return p.queue[index].PlannedTime > person.PlannedTime })
	p.queue = slices.Insert(p.queue, index, person)
}

func (p *planner) describeShift(shift *shiftState) ShiftPlan {
	plan := ShiftPlan{UnfilledCount: shift.countUnfilled(), ObstacleCounts: map[schedule.Obstacle]int{}}
	for _, person := range shift.proposedPeople {
		plan.UserIDs = append(plan.UserIDs, person.ID)
	}
	if plan.UnfilledCount > 0 {
		for _, person := range p.people {
			plan.ObstacleCounts[p.findObstacle(person, shift)]++
		}
	}
	return plan
}
