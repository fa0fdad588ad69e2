package httpapi

import (
	"context"
	"runtime/debug"

	"golang.org/x/sync/semaphore"
)

// importGCPercent replaces GOGC during an import. The largest list keeps about 70 MB live, which
// the usual setting lets grow to three times that.
const importGCPercent = 50

var importSlot = semaphore.NewWeighted(1)

// acquireImportSlot bounds the memory of imports, each of which holds its whole list. A waiting
// import holds only a temporary file.
func acquireImportSlot(ctx context.Context) (release func(), err error) {
	if err := importSlot.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	previousPercent := debug.SetGCPercent(importGCPercent)
	return func() {
		debug.SetGCPercent(previousPercent)
		importSlot.Release(1)
	}, nil
}
