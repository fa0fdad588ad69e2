package database_test

import (
	"testing"

	"tentpole/internal/testutil"
)

func TestMain(m *testing.M) { testutil.RunWithDatabase(m) }
