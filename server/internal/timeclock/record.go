package timeclock

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"strings"
	"time"

	"tentpole/internal/api"
	"tentpole/internal/validation"
)

// Times outside these years come from no clock, and PostgreSQL or JSON may not represent them.
const (
	minYear = 1900
	maxYear = 2200
)

// record is one item of a sync request.
type record struct {
	// ClockRecord is the zero value when isMalformed is set.
	api.ClockRecord
	kind        api.ClockRecordKind
	isMalformed bool
	// sentID is the id as the device wrote it, also in a malformed record.
	sentID  string
	payload string
	// hash is the same for payloads that differ only in key order and white space.
	hash string
	// nextClockOut is the clock_out of the person's next record in the same request.
	nextClockOut *time.Time
}

func parseRecord(raw json.RawMessage) record {
	payload := strings.ToValidUTF8(string(raw), "\uFFFD")
	parsed := record{payload: payload, isMalformed: true}

	canonical := []byte(payload)
	var object map[string]any
	if json.Unmarshal(canonical, &object) == nil {
		parsed.sentID, _ = object["id"].(string)
		// Marshal cannot fail for a value that Unmarshal produced.
		canonical, _ = json.Marshal(object)
	}
	hash := sha256.Sum256(canonical)
	parsed.hash = hex.EncodeToString(hash[:])

	var fields api.ClockRecord
	if json.Unmarshal(canonical, &fields) != nil || validation.ValidateStruct(fields) != nil {
		return parsed
	}
	kind := *cmp.Or(fields.Kind, new(api.ClockRecordKindClock))
	if normalizeTimes(&fields) && hasFieldsOfKind(fields, kind) {
		parsed.ClockRecord, parsed.kind, parsed.isMalformed = fields, kind, false
	}
	return parsed
}

// normalizeTimes converts the times to PostgreSQL's precision, and reports whether all are in range.
func normalizeTimes(fields *api.ClockRecord) bool {
	for _, instant := range []*time.Time{fields.ClockIn, fields.ClockOut, &fields.UpdatedAt} {
		if instant == nil {
			continue
		}
		*instant = instant.UTC().Truncate(time.Microsecond)
		if instant.Year() < minYear || instant.Year() > maxYear {
			return false
		}
	}
	return true
}

func hasFieldsOfKind(fields api.ClockRecord, kind api.ClockRecordKind) bool {
	switch kind {
	case api.ClockRecordKindCheckIn:
		return fields.ClockIn != nil && fields.ClockOut == nil
	case api.ClockRecordKindCheckInUndo:
		return true
	default:
		return fields.ClockIn != nil || fields.ClockOut != nil
	}
}

func (r record) getFirstTime() time.Time {
	return *cmp.Or(r.ClockIn, r.ClockOut, &r.UpdatedAt)
}

func (r record) getLastTime() time.Time {
	return *cmp.Or(r.ClockOut, r.ClockIn, &r.UpdatedAt)
}

func (r record) endsOpenEntry() bool {
	return r.EndsOpenEntry != nil && *r.EndsOpenEntry
}
