package httpserver

import (
	"context"
	"encoding/json"

	"moyna/server/internal/api"
)

func (h handlers) SubmitAttempts(
	ctx context.Context, request api.SubmitAttemptsRequestObject,
) (api.SubmitAttemptsResponseObject, error) {
	items := make([]json.RawMessage, len(request.Body.Attempts))
	for index, item := range request.Body.Attempts {
		if item != nil {
			items[index] = *item
		}
	}
	response, err := h.Progress.SubmitAttempts(ctx, getCaller(ctx).User.ID, items)
	return api.SubmitAttempts200JSONResponse(response), err
}

func (h handlers) SyncRecords(
	ctx context.Context, request api.SyncRecordsRequestObject,
) (api.SyncRecordsResponseObject, error) {
	response, err := h.DeviceSync.Sync(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.SyncRecords200JSONResponse(response), err
}
