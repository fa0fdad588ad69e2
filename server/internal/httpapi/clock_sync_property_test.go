package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

// simulatedDevice clocks one person as the app does, and knows only its own taps.
type simulatedDevice struct {
	sender      *testutil.Client
	source      string
	clockOffset time.Duration
	openRecord  testutil.JSON
	outbox      []any
	sentRecords []any
	outcomes    []string
}

type clockSimulation struct {
	syncFixture
	t       *testing.T
	person  *testutil.Client
	devices []*simulatedDevice
}

func (s *clockSimulation) drawDevice(rt *rapid.T) *simulatedDevice {
	return s.devices[rapid.IntRange(0, len(s.devices)-1).Draw(rt, "device index")]
}

func (s *clockSimulation) tapButton(rt *rapid.T) {
	s.SetNow(s.Now().Add(time.Duration(rapid.SampledFrom([]int{5, 90, 1800, 14400}).Draw(rt, "seconds")) * time.Second))
	device := s.drawDevice(rt)
	instant := s.Now().Add(device.clockOffset)
	record := s.createRecord(s.person, device.source, "clock_in", instant)
	switch action := rapid.SampledFrom([]string{"in", "out", "forced in"}).Draw(rt, "action"); {
	case action == "out" && device.openRecord != nil:
		record = extendClockRecord(device.openRecord, testutil.JSON{"clock_out": instant, "updated_at": instant})
		device.openRecord = nil
	case action == "out":
		record = s.createRecord(s.person, device.source, "clock_out", instant)
	default:
		device.openRecord = maps.Clone(record)
		record["ends_open_entry"] = action == "forced in"
		if device.source == "lead" {
			record["kind"], record["post_id"] = "check_in", s.Post.ID
		}
	}
	device.outbox = append(device.outbox, record)
}

func (s *clockSimulation) syncDevice(device *simulatedDevice, records []any) []string {
	response := s.postRecords(s.t, device.sender, s.Now().Add(device.clockOffset), records...)
	return listSyncOutcomes(decodeSyncResults(s.t, response))
}

func (s *clockSimulation) deliverOutbox(device *simulatedDevice) {
	device.outcomes = append(device.outcomes, s.syncDevice(device, device.outbox)...)
	device.sentRecords, device.outbox = append(device.sentRecords, device.outbox...), nil
}

// approveEntries dismisses the taps in review, and then tries to approve every entry.
func (s *clockSimulation) approveEntries() {
	s.Exec(s.t, `
		INSERT INTO clock_resolutions (submission_id, project_id, resolution, resolved_by_name, resolved_at)
		SELECT id, project_id, 'dismissed', 'Checker', now() FROM clock_submissions WHERE user_id = ? AND needs_review
		ON CONFLICT DO NOTHING`, s.person.User.ID)
	var references []testutil.JSON
	for _, entry := range s.listEntries(s.t, s.person) {
		references = append(references, testutil.JSON{"id": entry.ID, "version": entry.Version})
	}
	if len(references) > 0 {
		response := s.Checker.Post(s.t, "/time-entries/review", testutil.JSON{"action": "approve", "entries": references})
		testutil.RequireStatus(s.t, response, http.StatusOK)
	}
}

func (s *clockSimulation) runSteps(rt *rapid.T) {
	steps := rapid.SampledFrom([]string{"tap", "tap", "tap", "sync", "sync", "lost response", "approve"})
	for _, step := range rapid.SliceOfN(steps, 8, 24).Draw(rt, "steps") {
		switch step {
		case "tap":
			s.tapButton(rt)
		case "sync":
			s.deliverOutbox(s.drawDevice(rt))
		case "lost response":
			device := s.drawDevice(rt)
			s.syncDevice(device, device.outbox)
		default:
			s.approveEntries()
		}
	}
	for _, device := range rapid.Permutation(s.devices).Draw(rt, "final order") {
		s.deliverOutbox(device)
	}
}

func (s *clockSimulation) requireEveryTapStored(rt *rapid.T) {
	tapCount := 0
	for _, device := range s.devices {
		tapCount += len(device.sentRecords)
		// Every simulated tap is well-formed, so "invalid" would be a decision that a constraint refused.
		require.NotContains(rt, device.outcomes, "invalid")
	}
	require.Len(rt, s.listSubmissions(s.t, "user_id = ?", s.person.User.ID), tapCount)
}

func (s *clockSimulation) requireReplayChangesNothing(rt *rapid.T) {
	expectedEntries := s.listEntries(s.t, s.person)
	for _, device := range s.devices {
		require.True(rt, slices.Equal(device.outcomes, s.syncDevice(device, device.sentRecords)), "outcomes of %s", device.source)
	}
	require.Equal(rt, expectedEntries, s.listEntries(s.t, s.person))
}

func (s *clockSimulation) requireNoApprovedOverlap(rt *rapid.T) {
	var paidUntil time.Time
	for _, entry := range s.listEntries(s.t, s.person) {
		if entry.Status == model.EntryApproved && entry.ClockOut.After(entry.ClockIn) {
			require.False(rt, entry.ClockIn.Before(paidUntil), "entry %s begins inside an approved one", entry.ID)
			paidUntil = *entry.ClockOut
		}
	}
}

// requireEqualRows compares the person's rows in a table that triggers keep with its defining view.
func (s *clockSimulation) requireEqualRows(rt *rapid.T, table, view string) {
	listRows := func(source string) (rows []string) {
		err := s.OwnerPool.Table(source+" AS record").Where("user_id = ?", s.person.User.ID).Pluck("record::text", &rows).Error
		require.NoError(rt, err)
		return rows
	}
	require.ElementsMatch(rt, listRows(view), listRows(table))
}

// checkSimulations runs random simulations, and calls verify at the end of each.
func checkSimulations(t *testing.T, verify func(*rapid.T, *clockSimulation)) {
	f := newSyncFixture(t)
	clockOffsets := rapid.SampledFrom([]time.Duration{0, 0, 90 * time.Second, -time.Hour, 3 * time.Hour})

	rapid.Check(t, func(rt *rapid.T) {
		person := f.CreateUser(t, testutil.UserOptions{CompanyID: &f.CompanyA.ID})
		devices := []*simulatedDevice{{sender: person, source: "self"}, {sender: f.KioskA, source: "kiosk"}, {sender: f.LeadA, source: "lead"}}
		simulation := &clockSimulation{syncFixture: f, t: t, person: person, devices: devices[:rapid.IntRange(2, 3).Draw(rt, "device count")]}
		for _, device := range simulation.devices {
			device.clockOffset = clockOffsets.Draw(rt, "clock offset")
		}
		simulation.runSteps(rt)
		verify(rt, simulation)
	})
}

func TestSync_TapsOfSeveralDevicesInAnyOrderAreStoredAndNeverPaidTwice(t *testing.T) {
	t.Parallel()
	checkSimulations(t, func(rt *rapid.T, simulation *clockSimulation) {
		simulation.approveEntries()

		simulation.requireReplayChangesNothing(rt)
		simulation.requireEveryTapStored(rt)
		simulation.requireNoApprovedOverlap(rt)
	})
}

func TestSync_FlagsAndPresenceFollowTapsInAnyOrder(t *testing.T) {
	t.Parallel()
	checkSimulations(t, func(rt *rapid.T, simulation *clockSimulation) {
		simulation.requireEqualRows(rt, "time_entry_flags", "computed_entry_flags")
		simulation.requireEqualRows(rt, "present_people", "computed_present_people")
	})
}
