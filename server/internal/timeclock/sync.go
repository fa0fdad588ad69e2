// Package timeclock applies the clock records that devices send. docs/clocking.md has its rules.
package timeclock

import (
	"bytes"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

// recordsPerTransaction bounds the person locks that one transaction holds.
const recordsPerTransaction = 50

// Batch is one sync request.
type Batch struct {
	input   api.ClockSyncInput
	now     time.Time
	records []record
	// Results has an item for each record, in the order of the request.
	Results []api.ClockRecordResult
	// ProjectIDs holds the projects whose entries the batch may have changed.
	ProjectIDs map[uuid.UUID]bool
}

// NewBatch parses the records of input, each on its own.
func NewBatch(input api.ClockSyncInput, now time.Time) *Batch {
	records := make([]record, len(input.Entries))
	nextClockOutByUser := map[uuid.UUID]*time.Time{}
	for index, raw := range slices.Backward(input.Entries) {
		parsed := parseRecord(raw)
		parsed.nextClockOut = nextClockOutByUser[parsed.UserID]
		nextClockOutByUser[parsed.UserID] = parsed.ClockOut
		records[index] = parsed
	}
	return &Batch{
		input: input, now: now, records: records,
		Results: make([]api.ClockRecordResult, len(records)), ProjectIDs: map[uuid.UUID]bool{},
	}
}

// TransactionRunner commits work in a transaction under the row policies of the sender.
type TransactionRunner func(work func(tx *gorm.DB, sender *model.Viewer) error) error

// Apply stores and applies every record. After an error the device sends the batch again, and the
// records that were committed are answered as replays.
func (b *Batch) Apply(runTransaction TransactionRunner) error {
	if len(b.records) == 0 {
		return runTransaction(b.saveDevice)
	}
	for indexes := range slices.Chunk(b.listIndexesByPerson(), recordsPerTransaction) {
		err := b.applyRecords(runTransaction, indexes, situation.decide)
		if isCausedByRecord(err) {
			err = b.applyEachAlone(runTransaction, indexes)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// listIndexesByPerson sorts the records by person, so that concurrent batches lock people in the
// same order and cannot deadlock. The records of one person keep their order.
func (b *Batch) listIndexesByPerson() []int {
	indexes := make([]int, len(b.records))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(first, second int) int {
		return bytes.Compare(b.records[first].UserID[:], b.records[second].UserID[:])
	})
	return indexes
}

// HasOnlyConflicts reports whether the batch has records and each is a double clock-in.
func (b *Batch) HasOnlyConflicts() bool {
	return len(b.Results) > 0 && !slices.ContainsFunc(b.Results, func(result api.ClockRecordResult) bool {
		return result.Outcome != api.ClockRecordOutcomeConflict
	})
}

// applyEachAlone keeps a record that the database refuses from blocking those behind it. A
// transient error, such as a lost connection or a deadlock, fails the request instead.
func (b *Batch) applyEachAlone(runTransaction TransactionRunner, indexes []int) error {
	for single := range slices.Chunk(indexes, 1) {
		err := b.applyRecords(runTransaction, single, situation.decide)
		if isCausedByRecord(err) {
			// A shift, post or entry changed after the load; the second load sees that.
			err = b.applyRecords(runTransaction, single, situation.decide)
		}
		if isRefusedByDatabase(err) {
			err = b.applyRecords(runTransaction, single, situation.refuseInvalid)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// applyRecords applies the records at indexes in one transaction.
func (b *Batch) applyRecords(runTransaction TransactionRunner, indexes []int, decide func(situation) decision) error {
	return runTransaction(func(tx *gorm.DB, sender *model.Viewer) error {
		for _, index := range indexes {
			result, err := b.applyRecord(tx, sender, b.records[index], decide)
			if err != nil {
				return err
			}
			result.ID = b.records[index].sentID
			b.Results[index] = result
		}
		return b.saveDevice(tx, sender)
	})
}

func (b *Batch) applyRecord(tx *gorm.DB, sender *model.Viewer, r record, decide func(situation) decision) (api.ClockRecordResult, error) {
	state, err := loadState(tx, r)
	if err != nil {
		return api.ClockRecordResult{}, err
	}
	if state.zone != nil {
		b.ProjectIDs[r.ProjectID] = true
	}
	if state.StoredResult != nil {
		return addOpenEntry(*state.StoredResult, state), nil
	}

	s := situation{record: r, state: state, sender: sender, now: b.now, sentAt: b.input.SentAt}
	d := decide(s)
	if d.changedEntry != nil {
		b.ProjectIDs[d.changedEntry.ProjectID] = true
	}
	result := api.ClockRecordResult{Outcome: d.outcome, NeedsReview: d.needsReview}
	return addOpenEntry(result, state), writeDecision(tx, s, d, b.input.DeviceID)
}

func addOpenEntry(result api.ClockRecordResult, state personState) api.ClockRecordResult {
	if open := state.findOpenEntry(); open != nil && result.Outcome == api.ClockRecordOutcomeConflict {
		result.OpenEntryID, result.OpenEntryClockIn = &open.ID, new(open.ClockIn.UTC())
	}
	return result
}

func isCausedByRecord(err error) bool {
	return errors.Is(err, errEntryChanged) || isRefusedByDatabase(err)
}

// isRefusedByDatabase reports whether err comes from the record's values, and not from the state
// of the connection or the server.
func isRefusedByDatabase(err error) bool {
	const dataExceptionClass, constraintViolationClass = "22", "23"
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError &&
		(strings.HasPrefix(postgresError.Code, dataExceptionClass) || strings.HasPrefix(postgresError.Code, constraintViolationClass))
}
