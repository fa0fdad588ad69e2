package media_test

import (
	"io"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/media"
)

func startS3Storage(t *testing.T, bucket string) *media.S3Storage {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return media.NewS3Storage(media.S3Settings{
		Endpoint: server.URL, Region: "us-east-1", Bucket: bucket, AccessKeyID: "test", SecretAccessKey: "test",
	})
}

func TestS3Storage_OpenReturnsWhatPutStored(t *testing.T) {
	storage := startS3Storage(t, "media")
	require.NoError(t, storage.Put(t.Context(), "key", strings.NewReader("image")))

	object, err := storage.Open(t.Context(), "key")

	require.NoError(t, err)
	defer func() { _ = object.Close() }()
	content, err := io.ReadAll(object)
	require.NoError(t, err)
	assert.Equal(t, "image", string(content))
}

func TestS3Storage_DeletedObjectIsNotFound(t *testing.T) {
	storage := startS3Storage(t, "media")
	require.NoError(t, storage.Put(t.Context(), "key", strings.NewReader("image")))

	require.NoError(t, storage.Delete(t.Context(), "key"))

	_, err := storage.Open(t.Context(), "key")
	assert.ErrorIs(t, err, media.ErrObjectNotFound)
}

func TestS3Storage_DeleteOfAMissingKeySucceeds(t *testing.T) {
	assert.NoError(t, startS3Storage(t, "media").Delete(t.Context(), "missing"))
}

func TestS3Storage_MissingBucketIsAFailureAndNotAMissingObject(t *testing.T) {
	_, err := startS3Storage(t, "misspelled").Open(t.Context(), "key")

	require.Error(t, err)
	assert.NotErrorIs(t, err, media.ErrObjectNotFound)
}
