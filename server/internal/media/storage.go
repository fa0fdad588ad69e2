// Package media stores clock photos and site map images.
package media

import (
	"context"
	"errors"
	"io"
)

// ErrObjectNotFound means that the storage has no object under a key.
var ErrObjectNotFound = errors.New("media object not found")

// Storage holds objects by key. Delete succeeds for a missing key.
type Storage interface {
	Put(ctx context.Context, key string, content io.ReadSeeker) error
	Open(ctx context.Context, key string) (io.ReadCloser, error)
	Delete(ctx context.Context, key string) error
}
