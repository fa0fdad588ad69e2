package httpapi_test

import (
	"flag"
	"testing"

	"tentpole/internal/testutil"
)

// TestMain gives all tests one database, in which each has its own organization. A test calls
// t.Parallel unless it affects the others or needs a free pool: it changes the schema, a whole
// table or the environment, runs a background task, counts failed sign-ins, fills the pool, or
// stores an import's progress.
func TestMain(m *testing.M) {
	// Property tests are seeded and quick. The command line is parsed later, so it overrides these.
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "40"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	testutil.RunWithDatabase(m)
}
