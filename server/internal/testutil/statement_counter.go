package testutil

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

type countingLogger struct {
	logger.Interface
	statementCount *atomic.Int64
}

func (l countingLogger) Trace(context.Context, time.Time, func() (string, int64), error) {
	l.statementCount.Add(1)
}

// StartCountingStatements points the fixture's clients at a server whose SQL statements add to the
// returned counter.
func (f *Fixture) StartCountingStatements(t testing.TB) *atomic.Int64 {
	t.Helper()
	counter := countingLogger{Interface: logger.Discard, statementCount: &atomic.Int64{}}
	dependencies := f.Dependencies
	dependencies.Pool = dependencies.Pool.Session(&gorm.Session{Logger: counter})
	f.ServerURL = StartServer(t, dependencies)
	return counter.statementCount
}
