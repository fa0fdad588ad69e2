package realtime

import (
	"slices"
	"sync"
)

// coalescingQueue holds each value at most once. Its length is bounded by the number of distinct
// values, so adding never blocks and never drops a change, however slow the consumer is.
type coalescingQueue[Value comparable] struct {
	// ready receives a signal after every add.
	ready  chan struct{}
	mutex  sync.Mutex
	values []Value
}

func newCoalescingQueue[Value comparable]() *coalescingQueue[Value] {
	return &coalescingQueue[Value]{ready: make(chan struct{}, 1)}
}

func (q *coalescingQueue[Value]) add(values ...Value) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, value := range values {
		if !slices.Contains(q.values, value) {
			q.values = append(q.values, value)
		}
	}
	select {
	case q.ready <- struct{}{}:
	default:
	}
}

func (q *coalescingQueue[Value]) takeAll() []Value {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	select {
	case <-q.ready:
	default:
	}
	values := q.values
	q.values = nil
	return values
}
