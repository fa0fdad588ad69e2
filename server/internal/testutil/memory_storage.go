package testutil

import (
	"bytes"
	"context"
	"errors"
	"io"
	"sync"
	"sync/atomic"

	"tentpole/internal/media"
)

var errStorageDown = errors.New("memory storage is marked as down")

// MemoryStorage is a media.Storage for tests.
type MemoryStorage struct {
	// IsDown makes every call fail.
	IsDown  atomic.Bool
	objects sync.Map
}

// NewMemoryStorage returns an empty storage.
func NewMemoryStorage() *MemoryStorage { return &MemoryStorage{} }

// Put implements media.Storage.
func (s *MemoryStorage) Put(_ context.Context, key string, content io.ReadSeeker) error {
	if s.IsDown.Load() {
		return errStorageDown
	}
	data, err := io.ReadAll(content)
	s.objects.Store(key, data)
	return err
}

// Open implements media.Storage.
func (s *MemoryStorage) Open(_ context.Context, key string) (io.ReadCloser, error) {
	if s.IsDown.Load() {
		return nil, errStorageDown
	}
	data, isStored := s.objects.Load(key)
	if !isStored {
		return nil, media.ErrObjectNotFound
	}
	return io.NopCloser(bytes.NewReader(data.([]byte))), nil
}

// Delete implements media.Storage.
func (s *MemoryStorage) Delete(_ context.Context, key string) error {
	if s.IsDown.Load() {
		return errStorageDown
	}
	s.objects.Delete(key)
	return nil
}
