package testutil

import (
	"bytes"
	"fmt"
	"log/slog"
	"os"
	"sync"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

// logBuffer is locked because a background goroutine may still log while it is printed.
type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

var capturedLogs logBuffer

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}

// captureLogs holds the server's errors back, because many tests inject one on purpose.
func captureLogs() {
	slog.SetDefault(slog.New(slog.NewTextHandler(&capturedLogs, &slog.HandlerOptions{Level: slog.LevelError})))
	redis.SetLogger(&logging.VoidLogger{})
}

func printCapturedLogs() {
	capturedLogs.mutex.Lock()
	defer capturedLogs.mutex.Unlock()
	fmt.Fprintf(os.Stderr, "errors that the server logged, including injected ones:\n%s", &capturedLogs.content)
}
