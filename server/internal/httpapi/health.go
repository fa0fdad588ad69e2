package httpapi

import (
	"context"
	"time"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (s *server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness ignores Redis, storage and mail: sign-in and clocking work without them.
func (s *server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Pool.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.Unavailable("The database can't be reached.")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
