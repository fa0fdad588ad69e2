package practice

import (
	"time"

	"tentpole/internal/api"
)

// The template festival. Days are offsets from today, and all people are fictional.
const (
	projectName = "Practice festival"
	// Midnight, so that every screen opens on the day of the shift that has just begun.
	dayEndTime = "00:00"
	firstDay   = -2
	lastDay    = 4

	// ownCompany is that of an owner who sees one company only.
	ownCompany   = "Sunrise Crew"
	otherCompany = "Moonlight Staff"

	// currentHour as a line's startHour means the hour in which the tour starts.
	currentHour = -1
)

var phaseByDay = map[int]api.DayPhase{
	-2: api.DayPhaseSetup, -1: api.DayPhaseShow, 0: api.DayPhaseShow, 1: api.DayPhaseShow,
	2: api.DayPhaseShow, 3: api.DayPhaseShow, 4: api.DayPhaseTeardown,
}

// The first step adds the missing role, Bartender.
var templateJobRoles = []api.JobRole{
	{Name: "Bar runner", Color: "#8D6E63"},
	{Name: "Gate crew", Color: "#00897B"},
	{Name: "Stagehand", Color: "#C2185B"},
}

// The positions match the app's bundled site map.
var templatePosts = []api.Post{
	{Name: "Garden Bar", Type: api.PostTypeBar, MapX: new(0.42), MapY: new(0.63)},
	{Name: "Main Gate", Type: api.PostTypeGate, MapX: new(0.47), MapY: new(0.95)},
	{Name: "Main Stage", Type: api.PostTypeStage, MapX: new(0.24), MapY: new(0.34)},
	{Name: "Sunset Bar", Type: api.PostTypeBar, MapX: new(0.77), MapY: new(0.17)},
}

const showStartTime = 20 * time.Hour

var showNameByDay = map[int]string{
	-1: "Opening Night", 0: "The Rehearsals", 1: "Dry Run", 2: "Soundcheck Sisters", 3: "Grand Finale",
}

// Those who are on no line below are free for the step that assigns.
var crewByCompany = map[string][]string{
	ownCompany: {
		"Alex Rivers", "Billie Stone", "Casey Brook", "Dani Fields", "Eli Marsh", "Frankie Hill",
		"Gabi Woods", "Harper Lake", "Izzy Moss", "Jamie Reed", "Kit Meadows",
	},
	otherCompany: {"Lou Frost", "Morgan Vale", "Nico Shore", "Parker Dale", "Robin Heath", "Sasha Glenn"},
}

// templateLine is a shift that repeats from firstDay to lastDay.
type templateLine struct {
	jobRole, post, note  string
	startHour, hourCount int
	firstDay, lastDay    int
	required             int
	crew                 []string
	// presentCount of the crew have clocked in while the shift is running.
	presentCount int
	// hasOwner puts the tour's user on the shift, so that they have one to clock in to.
	hasOwner bool
}

var templateLines = []templateLine{
	{
		jobRole: "Bar runner", post: "Garden Bar", note: "Pick up your wristband at the Main Gate.",
		startHour: currentHour, hourCount: 6, firstDay: -1, lastDay: 4, required: 6,
		crew: []string{"Casey Brook", "Alex Rivers", "Billie Stone"}, presentCount: 1, hasOwner: true,
	},
	{
		jobRole: "Bar runner", post: "Sunset Bar", startHour: 17, hourCount: 6, firstDay: -1, lastDay: 3, required: 3,
		crew: []string{"Lou Frost", "Dani Fields"}, presentCount: 1,
	},
	{
		jobRole: "Gate crew", post: "Main Gate", startHour: 11, hourCount: 8, firstDay: -1, lastDay: 3, required: 2,
		crew: []string{"Eli Marsh", "Morgan Vale"}, presentCount: 2,
	},
	{
		jobRole: "Stagehand", post: "Main Stage", note: "Steel toes and gloves.",
		startHour: 14, hourCount: 9, firstDay: -2, lastDay: 4, required: 3,
		crew: []string{"Frankie Hill", "Nico Shore", "Parker Dale"}, presentCount: 3,
	},
}
