package httpapi_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
)

// stalledBacklogCount exceeds the size of the fixture's database pool.
const stalledBacklogCount = 40

func TestSync_StalledBacklogsLeaveAConnectionForATap(t *testing.T) {
	f := newSyncFixture(t)
	var backlog []any
	for hour := range 5 {
		backlog = append(backlog, addClockOut(f.createClockIn(fmt.Sprintf("%02d:00", hour)), fmt.Sprintf("%02d:30", hour)))
	}
	f.CrewA.GetAccessToken(t)
	var senders sync.WaitGroup
	defer senders.Wait()
	lockHolder := f.OwnerPool.Begin()
	defer lockHolder.Rollback()
	require.NoError(t, lockHolder.Exec("SELECT lock_person(?)", f.CrewA.User.ID).Error)
	for range stalledBacklogCount {
		senders.Go(func() { f.postRecords(t, f.CrewA, f.Now(), backlog...) })
	}
	require.Eventually(t, func() bool {
		var waiterCount int64
		f.OwnerPool.Table("pg_stat_activity").Where("datname = current_database() AND wait_event = 'advisory'").Count(&waiterCount)
		return waiterCount > 0
	}, time.Minute, 10*time.Millisecond)

	result := f.sendRecord(t, f.CrewB, f.createRecord(f.CrewB, "self", "clock_in", f.Now()))

	assert.Equal(t, api.ClockRecordOutcomeApplied, result.Outcome)
}
