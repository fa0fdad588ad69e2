package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/session"
)

// JSON is a request body.
type JSON = map[string]any

// HTTPClient has its own transport, because closing any httptest.Server closes the connections of
// the default one, also while a parallel test is about to use them.
var HTTPClient = &http.Client{Transport: &http.Transport{ExpectContinueTimeout: time.Minute}}

// largeBodyBytes is the size above which the server may refuse a body unread. Writing it regardless
// would race with the closing of the connection.
const largeBodyBytes = 1 << 20

// Client calls the API as one user. Every response is checked against openapi.yaml.
type Client struct {
	User      model.User
	CompanyID *uuid.UUID

	fixture     *Fixture
	mutex       sync.Mutex
	accessToken string
	signedInAt  time.Time
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// Send sends a request with body as JSON, or without a body when it is nil.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	var content []byte
	if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	return c.SendRaw(t, method, path, http.Header{"Content-Type": {"application/json"}}, content)
}

// Upload posts a multipart form with fields and one part named "file".
func (c *Client) Upload(t testing.TB, path string, fields map[string]string, fileName string, content []byte) Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.SendRaw(t, http.MethodPost, path, http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

// SendRaw sends content as it is, with header.
func (c *Client) SendRaw(t testing.TB, method, path string, header http.Header, content []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.fixture.ServerURL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = header
	if len(content) > largeBodyBytes {
		request.Header.Set("Expect", "100-continue")
	}
	if c.User.ID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.GetAccessToken(t))
	}

	httpResponse, err := HTTPClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	requireContract(t, request, response)
	return response
}

// GetAccessToken signs the user in at first use, and again after the fixture's clock has moved.
func (c *Client) GetAccessToken(t testing.TB) string {
	t.Helper()
	c.mutex.Lock()
	defer c.mutex.Unlock()
	f := c.fixture
	if !c.signedInAt.Equal(f.Now()) {
		sessions := session.Service{Pool: f.ApplicationPool, Secret: []byte(f.Dependencies.Settings.TokenSecret), Now: f.Now}
		started, err := sessions.Start(t.Context(), c.User.ID, Load[model.User](t, f, c.User.ID).AuthSubject)
		require.NoError(t, err)
		c.accessToken, c.signedInAt = started.Tokens.Access, f.Now()
	}
	return c.accessToken
}

// Decode requires the expected status and returns the JSON body.
func Decode[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails with the response body when the status differs.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "response body: %s", response.Body)
}

// RequireError requires the expected status and error code, and returns the error.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode string) api.Error {
	t.Helper()
	refusal := Decode[api.Error](t, response, expectedStatus)
	require.Equal(t, expectedCode, refusal.Code, "message: %s", refusal.Message)
	return refusal
}
