package main

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"tentpole/internal/media"
)

// diskStorage stands in for S3: one file an object.
type diskStorage struct {
	directory string
}

func (s diskStorage) Put(_ context.Context, key string, content io.ReadSeeker) error {
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return err
	}
	data, err := io.ReadAll(content)
	if err != nil {
		return err
	}
	return os.WriteFile(s.getPath(key), data, 0o600)
}

func (s diskStorage) Open(_ context.Context, key string) (io.ReadCloser, error) {
	file, err := os.Open(s.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, media.ErrObjectNotFound
	}
	return file, err
}

func (s diskStorage) Delete(_ context.Context, key string) error {
	return os.RemoveAll(s.getPath(key))
}

func (s diskStorage) getPath(key string) string {
	return filepath.Join(s.directory, "object-"+url.PathEscape(key))
}
