package httpapi_test

import (
	"flag"
	"testing"

	"tentpole/internal/testutil"
)

func TestMain(m *testing.M) {
	// Property tests are seeded and quick. The command line is parsed later, so it overrides these.
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "40"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	testutil.RunWithDatabase(m)
}
