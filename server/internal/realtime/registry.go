package realtime

import (
	"sync"
	"sync/atomic"
)

// registry holds the open sockets of this process.
type registry struct {
	// isDelayed is true while the process has no Redis subscription.
	isDelayed atomic.Bool
	// The open sockets of crew, and of everybody else.
	crewCount, staffCount atomic.Int64

	mutex     sync.RWMutex
	byChange  map[Change]map[*socket]struct{}
	isClosed  bool
	openGroup sync.WaitGroup
}

func newRegistry() *registry {
	sockets := &registry{byChange: map[Change]map[*socket]struct{}{}}
	sockets.isDelayed.Store(true)
	return sockets
}

// addSocket returns false once the process is shutting down.
func (r *registry) addSocket(added *socket) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isClosed {
		return false
	}
	for _, change := range added.subscription.listChanges() {
		if r.byChange[change] == nil {
			r.byChange[change] = map[*socket]struct{}{}
		}
		r.byChange[change][added] = struct{}{}
	}
	r.getPeerCount(added).Add(1)
	r.openGroup.Add(1)
	return true
}

func (r *registry) removeSocket(removed *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, change := range removed.subscription.listChanges() {
		delete(r.byChange[change], removed)
		if len(r.byChange[change]) == 0 {
			delete(r.byChange, change)
		}
	}
	r.getPeerCount(removed).Add(-1)
	r.openGroup.Done()
}

func (r *registry) getPeerCount(member *socket) *atomic.Int64 {
	if member.subscription.isCrew() {
		return &r.crewCount
	}
	return &r.staffCount
}

func (r *registry) listSockets() []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var all []*socket
	for change, sockets := range r.byChange {
		// Every socket follows TopicProject, so this lists each once.
		if change.Topic == TopicProject {
			for open := range sockets {
				all = append(all, open)
			}
		}
	}
	return all
}

func (r *registry) deliverChange(change Change) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for open := range r.byChange[change] {
		open.unsent.add(change.Topic)
	}
}

// resynchronize records the state of the Redis subscription and makes every socket refetch.
func (r *registry) resynchronize(isDelayed bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isDelayed.Store(isDelayed)
	for change, sockets := range r.byChange {
		for open := range sockets {
			open.unsent.add(change.Topic)
		}
	}
}

// closeAll refuses new sockets, and returns when the open ones are closed.
func (r *registry) closeAll() {
	r.mutex.Lock()
	r.isClosed = true
	r.mutex.Unlock()
	for _, open := range r.listSockets() {
		open.stop(errShuttingDown)
	}
	r.openGroup.Wait()
}
