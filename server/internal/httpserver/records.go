package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/recordsync"
)

// ExchangeRecords also reports what else may have changed, so that an open app polls with one request.
func (h handlers) ExchangeRecords(
	ctx context.Context, request api.ExchangeRecordsRequestObject,
) (api.ExchangeRecordsResponseObject, error) {
	user := getCaller(ctx).User
	exchange := recordsync.Request{DeviceID: request.Body.DeviceID, Cursor: request.Body.Cursor}
	for _, record := range request.Body.Records {
		id := recordsync.RecordID{Collection: record.Collection, Key: record.Key}
		exchange.Records = append(exchange.Records, recordsync.Record{RecordID: id, Value: record.Value})
	}
	result, err := h.RecordSync.ExchangeRecords(ctx, user.ID, exchange)
	if err != nil {
		return nil, err
	}
	totalsCursor, err := h.Progress.GetCursor(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	response := api.ExchangeRecords200JSONResponse{
		Status: api.RecordsResponseStatus(result.Status), Cursor: result.Cursor, HasMore: result.HasMore,
		RejectedIndexes: result.RejectedIndexes, HasOtherDevices: result.HasOtherDevices,
		TotalsCursor: totalsCursor, DisplayName: user.DisplayName, ServerTime: h.RecordSync.Clock(),
	}
	for _, record := range result.Records {
		response.Records = append(response.Records, api.SyncedRecord{Collection: record.Collection, Key: record.Key, Value: record.Value})
	}
	return response, nil
}
