package httpapi

import (
	"cmp"
	"context"

	"tentpole/internal/api"
	"tentpole/internal/practice"
)

func (s *server) GetPracticeTour(ctx context.Context, _ api.GetPracticeTourRequestObject) (api.GetPracticeTourResponseObject, error) {
	scope := getScope(ctx)
	tour, err := practice.GetTour(scope.tx, scope.viewer)
	return api.GetPracticeTour200JSONResponse(tour), err
}

func (s *server) StartPracticeTour(ctx context.Context, request api.StartPracticeTourRequestObject) (api.StartPracticeTourResponseObject, error) {
	scope := getScope(ctx)
	input := *cmp.Or(request.Body, &api.PracticeInput{})
	started, isNew, err := practice.Start(scope.tx, scope.viewer, input, scope.now)
	if isNew {
		return api.StartPracticeTour201JSONResponse(started), err
	}
	return api.StartPracticeTour200JSONResponse(started), err
}

func (s *server) DeletePracticeProject(ctx context.Context, _ api.DeletePracticeProjectRequestObject) (api.DeletePracticeProjectResponseObject, error) {
	scope := getScope(ctx)
	return api.DeletePracticeProject204Response{}, practice.DeleteProject(scope.tx, scope.viewer)
}

func (s *server) DeclinePracticeTour(ctx context.Context, _ api.DeclinePracticeTourRequestObject) (api.DeclinePracticeTourResponseObject, error) {
	scope := getScope(ctx)
	return api.DeclinePracticeTour204Response{}, practice.RecordOfferAnswer(scope.tx, scope.viewer)
}

func (s *server) SkipPracticeStep(ctx context.Context, request api.SkipPracticeStepRequestObject) (api.SkipPracticeStepResponseObject, error) {
	scope := getScope(ctx)
	return api.SkipPracticeStep204Response{}, practice.SetStepSkipped(scope.tx, scope.viewer, request.Body.Step, request.Body.IsSkipped)
}
