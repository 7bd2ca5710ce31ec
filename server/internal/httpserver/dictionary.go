package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) ListDailyWords(
	ctx context.Context, _ api.ListDailyWordsRequestObject,
) (api.ListDailyWordsResponseObject, error) {
	words, err := h.DailyWords.ListUpcoming(ctx)
	return api.ListDailyWords200JSONResponse(words), err
}

func (h handlers) ListWordRequests(
	ctx context.Context, _ api.ListWordRequestsRequestObject,
) (api.ListWordRequestsResponseObject, error) {
	requests, err := h.WordRequests.List(ctx, getCaller(ctx).User.ID)
	return api.ListWordRequests200JSONResponse(requests), err
}

func (h handlers) CreateWordRequest(
	ctx context.Context, request api.CreateWordRequestRequestObject,
) (api.CreateWordRequestResponseObject, error) {
	result, err := h.WordRequests.Create(ctx, getCaller(ctx).User.ID, *request.Body)
	if result.ExistingWordID != "" {
		return api.CreateWordRequest200JSONResponse{WordID: result.ExistingWordID}, err
	}
	return api.CreateWordRequest201JSONResponse(result.Request), err
}
