package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"tentpole/internal/testutil"
)

func TestGetPresence_ConcurrentRequestsAreEachAuthorizedAsTheirOwnUser(t *testing.T) {
	t.Parallel()
	f := testutil.NewFixture(t)
	expectedStatusByViewer := map[*testutil.Client]int{
		f.Planner: http.StatusOK, f.ManagerA: http.StatusOK, f.CrewA: http.StatusForbidden, f.ManagerB: http.StatusForbidden,
	}
	for viewer := range expectedStatusByViewer {
		viewer.GetAccessToken(t)
	}
	f.Exec(t, "UPDATE users SET active = false WHERE id = ?", f.ManagerB.User.ID)
	var requests sync.WaitGroup

	for range 20 {
		for viewer, expectedStatus := range expectedStatusByViewer {
			requests.Go(func() {
				assert.Equal(t, expectedStatus, viewer.Get(t, "/posts/presence?project_id="+f.Project.ID.String()).Status)
			})
		}
	}
	requests.Wait()
}
