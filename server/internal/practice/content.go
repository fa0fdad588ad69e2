package practice

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// row maps the column names of one table row to its values.
type row = map[string]any

// content is the argument of the SQL function create_practice_project.
type content struct {
	Project     row              `json:"project"`
	Days        []api.ProjectDay `json:"project_days"`
	Companies   []api.Company    `json:"crew_companies"`
	JobRoles    []api.JobRole    `json:"job_roles"`
	Posts       []api.Post       `json:"posts"`
	Shows       []api.Show       `json:"shows"`
	Users       []row            `json:"users"`
	Members     []row            `json:"project_members"`
	Shifts      []row            `json:"shifts"`
	Assignments []row            `json:"assignments"`
	TimeEntries []row            `json:"time_entries"`
}

// contentBuilder dates the template around now, and gives its records new ids.
type contentBuilder struct {
	content
	owner     *model.Viewer
	now       time.Time
	zone      *time.Location
	idsByName map[string]uuid.UUID
}

func buildContent(owner *model.Viewer, now time.Time, zone *time.Location) content {
	builder := contentBuilder{owner: owner, now: now, zone: zone, idsByName: map[string]uuid.UUID{}}
	builder.Project = row{
		"name": projectName, "time_zone": zone.String(), "day_end_time": dayEndTime,
		"start_date": builder.getDate(firstDay), "end_date": builder.getDate(lastDay),
	}
	builder.addProgramme()
	builder.addRolesAndPosts()
	builder.addPeople()
	for _, line := range templateLines {
		for day := line.firstDay; day <= line.lastDay; day++ {
			builder.addShift(line, day)
		}
	}
	return builder.content
}

// getID returns the id of the template record with that name; names are unique across its tables.
func (b *contentBuilder) getID(name string) uuid.UUID {
	if _, hasID := b.idsByName[name]; !hasID {
		b.idsByName[name] = uuid.New()
	}
	return b.idsByName[name]
}

func (b *contentBuilder) getDate(day int) localtime.Date {
	return localtime.GetDate(b.now, b.zone).AddDays(day)
}

func (b *contentBuilder) addProgramme() {
	for day, phase := range phaseByDay {
		b.Days = append(b.Days, api.ProjectDay{Day: b.getDate(day), Phase: phase})
	}
	for day, name := range showNameByDay {
		startsAt := localtime.ResolveWallTime(b.getDate(day), showStartTime, b.zone)
		b.Shows = append(b.Shows, api.Show{ID: b.getID(name), Name: name, Day: b.getDate(day), StartsAt: startsAt})
	}
}

func (b *contentBuilder) addRolesAndPosts() {
	for _, jobRole := range templateJobRoles {
		jobRole.ID = b.getID(jobRole.Name)
		b.JobRoles = append(b.JobRoles, jobRole)
	}
	for _, post := range templatePosts {
		post.ID = b.getID(post.Name)
		b.Posts = append(b.Posts, post)
	}
}

func (b *contentBuilder) addPeople() {
	for _, company := range []string{ownCompany, otherCompany} {
		b.Companies = append(b.Companies, api.Company{ID: b.getID(company), Name: company})
		for _, name := range crewByCompany[company] {
			badgeCode := fmt.Sprintf("P%02d", len(b.Users)+1)
			b.Users = append(b.Users, row{"id": b.getID(name), "display_name": name, "badge_code": badgeCode})
			b.Members = append(b.Members, row{"user_id": b.getID(name), "company_id": b.getID(company)})
		}
	}
	ownerMembership := row{"user_id": b.owner.ID}
	if !b.owner.SeesAllCompanies {
		ownerMembership["company_id"] = b.getID(ownCompany)
	}
	b.Members = append(b.Members, ownerMembership)
}

// plannedShift is one day of a templateLine.
type plannedShift struct {
	id               uuid.UUID
	day              int
	startsAt, endsAt time.Time
}

func (b *contentBuilder) addShift(line templateLine, day int) {
	startHour := line.startHour
	if startHour == currentHour {
		startHour = b.now.In(b.zone).Hour()
	}
	startsAt := localtime.ResolveWallTime(b.getDate(day), time.Duration(startHour)*time.Hour, b.zone)
	shift := plannedShift{id: uuid.New(), day: day, startsAt: startsAt, endsAt: startsAt.Add(time.Duration(line.hourCount) * time.Hour)}
	shiftRow := row{
		"id": shift.id, "job_role_id": b.getID(line.jobRole), "post_id": b.getID(line.post), "day": b.getDate(day),
		"starts_at": shift.startsAt, "ends_at": shift.endsAt, "required": line.required, "note": line.note,
	}
	if showName, hasShow := showNameByDay[day]; hasShow {
		shiftRow["show_id"] = b.getID(showName)
	}
	b.Shifts = append(b.Shifts, shiftRow)

	for index, name := range line.crew {
		b.addAssignee(shift, b.getID(name), index < line.presentCount)
	}
	if line.hasOwner {
		b.addAssignee(shift, b.owner.ID, false)
	}
}

func (b *contentBuilder) addAssignee(shift plannedShift, userID uuid.UUID, isPresentWhileRunning bool) {
	b.Assignments = append(b.Assignments, row{"shift_id": shift.id, "user_id": userID})

	// People arrive a few minutes early, each by a different amount.
	earliness := time.Duration(len(b.Assignments)%9) * time.Minute
	entry := row{"shift_id": shift.id, "user_id": userID, "clock_in": shift.startsAt.Add(-earliness)}
	hasEnded := !shift.endsAt.After(b.now)
	switch {
	case hasEnded && shift.day == firstDay:
		entry["clock_out"], entry["status"] = shift.endsAt, model.EntryApproved
	case hasEnded:
		entry["clock_out"], entry["status"] = shift.endsAt, model.EntryClosed
	case isPresentWhileRunning && !shift.startsAt.After(b.now):
		entry["status"] = model.EntryOpen
	default:
		return
	}
	b.TimeEntries = append(b.TimeEntries, entry)
}
