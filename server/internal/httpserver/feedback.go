package httpserver

import (
	"context"

	"moyna/server/internal/ads"
	"moyna/server/internal/api"
	"moyna/server/internal/report"
)

func (h handlers) CreateReport(
	ctx context.Context, request api.CreateReportRequestObject,
) (api.CreateReportResponseObject, error) {
	body := request.Body
	return api.CreateReport204Response{}, h.Reports.Create(ctx, getCaller(ctx).User.ID, report.Input{
		ID: body.ID, TargetType: body.TargetType, TargetID: body.TargetID, Reason: body.Reason, AnswerText: body.AnswerText,
	})
}

func (h handlers) RecordAdEvents(
	ctx context.Context, request api.RecordAdEventsRequestObject,
) (api.RecordAdEventsResponseObject, error) {
	events := make([]ads.Event, len(request.Body.Events))
	for index, event := range request.Body.Events {
		events[index] = ads.Event{CampaignID: event.CampaignID, ImpressionCount: event.ImpressionCount, ClickCount: event.ClickCount}
	}
	return api.RecordAdEvents204Response{}, h.Ads.RecordEvents(ctx, getClientNetwork(ctx), events)
}
