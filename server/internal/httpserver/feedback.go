package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) CreateReport(
	ctx context.Context, request api.CreateReportRequestObject,
) (api.CreateReportResponseObject, error) {
	return api.CreateReport204Response{}, h.Reports.Create(ctx, getCaller(ctx).User.ID, *request.Body)
}

func (h handlers) RecordAdEvents(
	ctx context.Context, request api.RecordAdEventsRequestObject,
) (api.RecordAdEventsResponseObject, error) {
	return api.RecordAdEvents204Response{}, h.Ads.RecordEvents(ctx, request.Body.Events)
}
