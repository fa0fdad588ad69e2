package realtime

import (
	"sync"
	"time"
)

const (
	// Under constant demand a key would keep one core busy. This factor limits it to a quarter.
	queryPauseFactor = 3
	maxPause         = time.Second
)

// ReadGroup lets concurrent identical reads share a result. A caller never joins a read that is
// already running, because that read may predate the change that the caller is fetching. It waits
// for the next one, together with everybody else who arrives meanwhile. The zero value is ready.
type ReadGroup struct {
	// pauseFactor is the pause between two reads of a key, in durations of the first.
	pauseFactor time.Duration

	mutex sync.Mutex
	// latestByKey holds the newest read of each key, running or waiting.
	latestByKey map[string]*sharedRead
}

type sharedRead struct {
	hasStarted   bool
	done         chan struct{}
	hasSucceeded bool
	result       any
	duration     time.Duration
}

// ShareRead returns the result of a load that started after this call. Calls with the same key
// must be entitled to the same result, and must not modify it.
func ShareRead[Result any](group *ReadGroup, key string, load func() (Result, error)) (Result, error) {
	read, previous, isOwner := group.joinRead(key)
	if !isOwner {
		<-read.done
		if read.hasSucceeded {
			return read.result.(Result), nil
		}
		// The failure may be the owner's alone, such as a canceled request or an ended session.
		return load()
	}

	defer group.finishRead(key, read)
	if previous != nil {
		<-previous.done
		time.Sleep(min(group.pauseFactor*previous.duration, maxPause))
	}
	group.startRead(read)
	startedAt := time.Now()
	result, err := load()
	read.result, read.hasSucceeded, read.duration = result, err == nil, time.Since(startedAt)
	return result, err
}

func (g *ReadGroup) joinRead(key string) (read, previous *sharedRead, isOwner bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	previous = g.latestByKey[key]
	if previous != nil && !previous.hasStarted {
		return previous, nil, false
	}
	if g.latestByKey == nil {
		g.latestByKey = map[string]*sharedRead{}
	}
	read = &sharedRead{done: make(chan struct{})}
	g.latestByKey[key] = read
	return read, previous, true
}

func (g *ReadGroup) startRead(read *sharedRead) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	read.hasStarted = true
}

func (g *ReadGroup) finishRead(key string, read *sharedRead) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.latestByKey[key] == read {
		delete(g.latestByKey, key)
	}
	close(read.done)
}
