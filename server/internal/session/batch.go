package session

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"gorm.io/gorm"

	"tentpole/internal/database"
	"tentpole/internal/model"
)

const (
	batchTimeout         = 30 * time.Second
	authenticateBatchSQL = `
SELECT is_deactivated, viewer
FROM ROWS FROM (json_to_recordset(?) AS (sub text, sid uuid)) WITH ORDINALITY AS claims (sub, sid, ordinal),
  authenticate_session(sub, sid)
ORDER BY ordinal`
)

// BatchAuthenticator checks the sessions of concurrent requests in one statement, because hundreds
// of viewers refetch after each live message. A statement covers only the requests that arrived
// before it began, so a change of access applies to the very next request.
type BatchAuthenticator struct {
	Pool *gorm.DB

	// running is held while a batch is in the database.
	running sync.Mutex
	mutex   sync.Mutex
	// waiting is the batch that still accepts requests, or nil.
	waiting *batch
}

type batch struct {
	claims  []*Claims
	done    chan struct{}
	results []authentication
	err     error
}

// Authenticate returns the viewer of claims. It scopes no transaction.
func (a *BatchAuthenticator) Authenticate(ctx context.Context, claims *Claims) (*model.Viewer, error) {
	joined, index := a.joinBatch(claims)
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case <-joined.done:
	}
	if joined.err != nil {
		return nil, joined.err
	}
	return joined.results[index].getViewer()
}

func (a *BatchAuthenticator) joinBatch(claims *Claims) (joined *batch, index int) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.waiting == nil {
		a.waiting = &batch{done: make(chan struct{})}
		go a.runBatch(a.waiting)
	}
	a.waiting.claims = append(a.waiting.claims, claims)
	return a.waiting, len(a.waiting.claims) - 1
}

func (a *BatchAuthenticator) runBatch(next *batch) {
	defer close(next.done)
	a.running.Lock()
	defer a.running.Unlock()
	a.mutex.Lock()
	a.waiting = nil
	a.mutex.Unlock()

	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	// Marshal cannot fail for claims that were parsed from JSON.
	claimsJSON, _ := json.Marshal(next.claims)
	query := a.Pool.WithContext(ctx).Raw(authenticateBatchSQL, string(claimsJSON))
	next.results, next.err = database.ScanRows(query, (*authentication).listFields)
}
