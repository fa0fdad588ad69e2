package export

import (
	"encoding/json"
	"io"
	"os"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
)

const spoolBatchSize = 5000

// exportedEntry holds the columns of exported_entries that differ between rows.
type exportedEntry struct {
	TimeEntryID uuid.UUID  `json:"time_entry_id"`
	CompanyID   *uuid.UUID `json:"company_id"`
	ClockIn     time.Time  `json:"clock_in"`
	Minutes     int        `json:"minutes"`
}

// entrySpool remembers what a file says about each entry until the file has been sent. Full
// batches go to a temporary file as JSON arrays.
type entrySpool struct {
	batch []exportedEntry
	file  *os.File
}

// addRow skips an open entry, whose row states no minutes.
func (s *entrySpool) addRow(row api.ExportRow) (err error) {
	if row.Minutes == nil {
		return nil
	}
	s.batch = append(s.batch, exportedEntry{row.ID, row.CompanyID, row.ClockIn, *row.Minutes})
	if len(s.batch) < spoolBatchSize {
		return nil
	}
	if s.file == nil {
		if s.file, err = createTemporaryFile(); err != nil {
			return err
		}
	}
	err = json.NewEncoder(s.file).Encode(s.batch)
	s.batch = s.batch[:0]
	return err
}

// forEachBatch calls visit with each batch as a JSON array, in the order of the rows.
func (s *entrySpool) forEachBatch(visit func(batchJSON []byte) error) error {
	if s.file != nil {
		if err := s.forEachStoredBatch(visit); err != nil {
			return err
		}
	}
	if len(s.batch) == 0 {
		return nil
	}
	batchJSON, err := json.Marshal(s.batch)
	if err != nil {
		return err
	}
	return visit(batchJSON)
}

func (s *entrySpool) forEachStoredBatch(visit func(batchJSON []byte) error) error {
	if _, err := s.file.Seek(0, io.SeekStart); err != nil {
		return err
	}
	var batchJSON json.RawMessage
	for decoder := json.NewDecoder(s.file); decoder.More(); {
		if err := decoder.Decode(&batchJSON); err != nil {
			return err
		}
		if err := visit(batchJSON); err != nil {
			return err
		}
	}
	return nil
}
