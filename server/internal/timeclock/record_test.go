package timeclock

import (
	"encoding/json"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const samplePayload = `{"id":"5d0c7a52-6a0e-4f0b-8f43-2f3b8f6f1c11","project_id":"0b6f6c1e-3f0a-4c59-9a55-7d1d1c2f8a02",` +
	`"user_id":"f3a1d9b4-51c7-4e2d-b6a8-90c4e7d25b01","source":"self","clock_in":"2027-07-09T10:00:00+02:00","updated_at":"2027-07-09T08:00:00Z"}`

func TestParseRecord_HashIgnoresKeyOrderAndWhiteSpace(t *testing.T) {
	first, second := parseRecord([]byte(`{"a":1,"b":2}`)), parseRecord([]byte(`{ "b": 2, "a": 1 }`))

	assert.Equal(t, first.hash, second.hash)
}

func TestParseRecord_MalformedRecordKeepsItsSentID(t *testing.T) {
	parsed := parseRecord([]byte(`{"id":"not a uuid"}`))

	assert.True(t, parsed.isMalformed)
	assert.Equal(t, "not a uuid", parsed.sentID)
}

func FuzzParseRecord(f *testing.F) {
	for _, seed := range []string{samplePayload, "null", "[]", `{"id":7}`, "\"\xff\"", `{"id":"\u0000"}`, `{"id":1e999}`} {
		f.Add([]byte(seed))
	}
	for _, field := range []string{`"kind":"check_in"`, `"kind":""`, `"clock_out":"9999-12-31T23:59:59-23:00"`, `"photo_key":"\u0000"`} {
		f.Add([]byte(strings.Replace(samplePayload, "{", "{"+field+",", 1)))
	}

	f.Fuzz(func(t *testing.T, raw []byte) {
		// The request decoder hands over only complete JSON values.
		if !json.Valid(raw) {
			return
		}

		parsed := parseRecord(raw)

		require.True(t, utf8.ValidString(parsed.payload) && !strings.ContainsRune(parsed.payload, 0), "payload is not storable as text")
		require.Equal(t, parsed.hash, parseRecord([]byte(parsed.payload)).hash)
		if parsed.isMalformed {
			require.Zero(t, parsed.ClockRecord)
			return
		}
		require.NotContains(t, []uuid.UUID{parsed.ID, parsed.ProjectID, parsed.UserID}, uuid.Nil)
		require.True(t, parsed.kind.Valid() && parsed.Source.Valid())
		require.True(t, parsed.getFirstTime().Year() >= minYear && parsed.getLastTime().Year() <= maxYear)
	})
}
