package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/realtime"
	"tentpole/internal/schedule"
)

func (s *server) ListUnavailablePeriods(ctx context.Context, request api.ListUnavailablePeriodsRequestObject) (api.ListUnavailablePeriodsResponseObject, error) {
	scope := getScope(ctx)
	periods, err := schedule.ListUnavailablePeriods(scope.tx, scope.viewer, request.Params.ProjectID, scope.now)
	return api.ListUnavailablePeriods200JSONResponse{Items: periods}, err
}

func (s *server) CreateUnavailablePeriod(ctx context.Context, request api.CreateUnavailablePeriodRequestObject) (api.CreateUnavailablePeriodResponseObject, error) {
	scope := getScope(ctx)
	period, err := schedule.CreateUnavailablePeriod(scope.tx, scope.viewer, *request.Body, scope.now)
	scope.notifyChange(period.ProjectID, realtime.TopicSchedule)
	return api.CreateUnavailablePeriod201JSONResponse(period), err
}

func (s *server) DeleteUnavailablePeriod(ctx context.Context, request api.DeleteUnavailablePeriodRequestObject) (api.DeleteUnavailablePeriodResponseObject, error) {
	scope := getScope(ctx)
	period, err := schedule.DeleteUnavailablePeriod(scope.tx, scope.viewer, request.ID)
	scope.notifyChange(period.ProjectID, realtime.TopicSchedule)
	return api.DeleteUnavailablePeriod204Response{}, err
}

func (s *server) ListMemberSkills(ctx context.Context, request api.ListMemberSkillsRequestObject) (api.ListMemberSkillsResponseObject, error) {
	scope := getScope(ctx)
	page, err := schedule.ListMemberSkills(scope.tx, scope.viewer, request.Params)
	return api.ListMemberSkills200JSONResponse(page), err
}

func (s *server) ReplaceMemberSkills(ctx context.Context, request api.ReplaceMemberSkillsRequestObject) (api.ReplaceMemberSkillsResponseObject, error) {
	scope := getScope(ctx)
	scope.notifyChange(request.Body.ProjectID, realtime.TopicSchedule)
	return api.ReplaceMemberSkills204Response{}, schedule.ReplaceMemberSkills(scope.tx, *request.Body)
}
