package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/wordrequest"
)

func (h handlers) ListWordRequests(
	ctx context.Context, _ api.ListWordRequestsRequestObject,
) (api.ListWordRequestsResponseObject, error) {
	requests, err := h.WordRequests.List(ctx, getCaller(ctx).User.ID)
	response := make(api.ListWordRequests200JSONResponse, len(requests))
	for index, request := range requests {
		response[index] = convertWordRequest(request)
	}
	return response, err
}

func (h handlers) CreateWordRequest(
	ctx context.Context, request api.CreateWordRequestRequestObject,
) (api.CreateWordRequestResponseObject, error) {
	result, err := h.WordRequests.Create(ctx, getCaller(ctx).User.ID, request.Body.Word, request.Body.Note)
	if result.WordID != "" {
		return api.CreateWordRequest200JSONResponse{WordID: result.WordID}, err
	}
	return api.CreateWordRequest201JSONResponse(convertWordRequest(result)), err
}

func convertWordRequest(request wordrequest.Request) api.WordRequest {
	return api.WordRequest{
		ID: request.ID, Word: request.Word, Note: request.Note, Status: api.WordRequestStatus(request.Status),
		WordID: request.WordID, CreatedAt: request.CreatedAt,
	}
}
