package realtime

import (
	"errors"
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

// startBlockedRead starts a read of "key" that returns 1, and returns the function that ends it.
func startBlockedRead(group *ReadGroup) (finishRead func()) {
	released := make(chan struct{})
	go func() {
		_, _ = ShareRead(group, "key", func() (int, error) {
			<-released
			return 1, nil
		})
	}()
	synctest.Wait()
	return func() { close(released) }
}

func TestShareRead_CallersDuringARunningReadShareTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group ReadGroup
		finishRead := startBlockedRead(&group)
		loadCount := 1
		results := make([]int, 3)
		var callers sync.WaitGroup

		for index := range results {
			callers.Go(func() {
				results[index], _ = ShareRead(&group, "key", func() (int, error) {
					loadCount++
					return loadCount, nil
				})
			})
		}
		synctest.Wait()
		finishRead()
		callers.Wait()

		assert.Equal(t, []int{2, 2, 2}, results)
		assert.Empty(t, group.latestByKey)
	})
}

func TestShareRead_AnotherKeyDoesNotWait(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group ReadGroup
		defer startBlockedRead(&group)()

		result, _ := ShareRead(&group, "other key", func() (int, error) { return 7, nil })

		assert.Equal(t, 7, result)
	})
}

func TestShareRead_FailureOfOneCallerDoesNotReachAnother(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group ReadGroup
		finishRead := startBlockedRead(&group)
		go func() { _, _ = ShareRead(&group, "key", func() (int, error) { return 0, errors.New("canceled") }) }()
		synctest.Wait()
		var result int
		go func() { result, _ = ShareRead(&group, "key", func() (int, error) { return 3, nil }) }()
		synctest.Wait()

		finishRead()
		synctest.Wait()

		assert.Equal(t, 3, result)
	})
}
