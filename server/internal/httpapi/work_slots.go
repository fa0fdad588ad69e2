package httpapi

import (
	"context"

	"golang.org/x/sync/semaphore"
)

// workSlots limits the requests that arrive in bursts to a part of the database pool, in order of
// arrival. They therefore cannot take every connection from the clock taps.
type workSlots struct {
	// refetches admits the reads of names, one for each company, that follow a live message.
	refetches *semaphore.Weighted
	// backlogs admits the long queues that devices send when coverage returns.
	backlogs *semaphore.Weighted
}

func newWorkSlots(poolSize int) workSlots {
	return workSlots{
		refetches: semaphore.NewWeighted(int64(max(1, poolSize/8))),
		backlogs:  semaphore.NewWeighted(int64(max(1, poolSize/4))),
	}
}

func runInSlot(ctx context.Context, slots *semaphore.Weighted, work func() error) error {
	if err := slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer slots.Release(1)
	return work()
}
