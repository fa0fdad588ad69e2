package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/httpapi"
	"tentpole/internal/testutil"
)

const hashedBundleName = "index-0123456789abcdef0123456789abcdef.js"

func getWebFile(t *testing.T, path string) *httptest.ResponseRecorder {
	t.Helper()
	rootDirectory := t.TempDir()
	dependencies := testutil.NewFixture(t).Dependencies
	dependencies.Settings.WebDirectory = filepath.Join(rootDirectory, "dist")
	require.NoError(t, os.Mkdir(dependencies.Settings.WebDirectory, 0o700))
	for name, content := range map[string]string{
		"dist/index.html":          "<!doctype html>",
		"dist/" + hashedBundleName: strings.Repeat("let value;", 1000),
		"settings.env":             "outside the web directory",
	} {
		require.NoError(t, os.WriteFile(filepath.Join(rootDirectory, name), []byte(content), 0o600))
	}
	handler, err := httpapi.NewHandler(dependencies)
	require.NoError(t, err)

	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, request)
	return recorder
}

func TestWebApp_ScreenAddressServesTheRevalidatedIndex(t *testing.T) {
	t.Parallel()
	response := getWebFile(t, "/app/hours/entries")

	assert.Equal(t, "<!doctype html>", response.Body.String())
	assert.Equal(t, "no-cache", response.Header().Get("Cache-Control"))
}

func TestWebApp_AllowsNoOtherHost(t *testing.T) {
	t.Parallel()
	policy := getWebFile(t, "/app/").Header().Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'self'")
	assert.NotRegexp(t, `https?:|\*`, policy)
}

func TestWebApp_HashedFileIsCompressedAndImmutable(t *testing.T) {
	t.Parallel()
	response := getWebFile(t, "/app/"+hashedBundleName)

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	assert.Contains(t, response.Header().Get("Cache-Control"), "immutable")
}

func TestWebApp_MissingFileIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, getWebFile(t, "/app/missing.js").Code)
}

func TestWebApp_FileOutsideTheDirectoryIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, getWebFile(t, "/app/../settings.env").Code)
}

func TestWebApp_RootRedirectsToTheApp(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "/app/", getWebFile(t, "/").Header().Get("Location"))
}
