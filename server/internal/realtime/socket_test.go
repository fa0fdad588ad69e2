package realtime

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tentpole/internal/model"
)

// addIdleSocket registers a socket whose writer never runs, like that of a stalled client.
func addIdleSocket(broker *Broker, projectID uuid.UUID, appRole string) *socket {
	idle := &socket{subscription: Subscription{ProjectID: projectID, AppRole: appRole}, unsent: newCoalescingQueue[Topic]()}
	broker.sockets.addSocket(idle)
	return idle
}

func TestPublish_StalledSocketHoldsEachTopicOnceAndBlocksNobody(t *testing.T) {
	broker, projectID := NewBroker(nil), uuid.New()
	stalled := addIdleSocket(broker, projectID, model.RolePlanner)

	for range 10_000 {
		broker.Publish(Change{ProjectID: projectID, Topic: TopicPresence})
		broker.Publish(Change{ProjectID: projectID, Topic: TopicHours})
	}

	assert.Equal(t, []Topic{TopicPresence, TopicHours}, stalled.unsent.takeAll())
}

func TestPublish_SkipsSocketsOfOtherProjects(t *testing.T) {
	broker := NewBroker(nil)
	other := addIdleSocket(broker, uuid.New(), model.RolePlanner)

	broker.Publish(Change{ProjectID: uuid.New(), Topic: TopicSchedule})

	assert.Empty(t, other.unsent.takeAll())
}

func TestPublish_CrewDoNotHearOfPresence(t *testing.T) {
	broker, projectID := NewBroker(nil), uuid.New()
	crew := addIdleSocket(broker, projectID, model.RoleCrew)

	broker.Publish(Change{ProjectID: projectID, Topic: TopicPresence})
	broker.Publish(Change{ProjectID: projectID, Topic: TopicSchedule})

	assert.Equal(t, []Topic{TopicSchedule}, crew.unsent.takeAll())
}

func TestGetSendDelay_StaffHearOfTheFirstChangeAtOnce(t *testing.T) {
	assert.Zero(t, getSendDelay(model.RoleLead, time.Minute, 5000))
}

func TestGetSendDelay_StaffWaitOutTheIntervalAfterAMessage(t *testing.T) {
	assert.Equal(t, 300*time.Millisecond, getSendDelay(model.RoleLead, 100*time.Millisecond, 0))
}

func TestGetSendDelay_StaffIntervalGrowsWithTheirNumber(t *testing.T) {
	assert.Equal(t, 600*time.Millisecond, getSendDelay(model.RolePlanner, 0, 500))
}

func TestGetSendDelay_FewOfManyCrewRefetchInTheFirstSecond(t *testing.T) {
	const crewCount = 5000
	earlyCount := 0

	for range crewCount {
		if getSendDelay(model.RoleCrew, time.Hour, crewCount) < time.Second {
			earlyCount++
		}
	}

	assert.Less(t, earlyCount, 150)
}
