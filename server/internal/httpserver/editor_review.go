package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) GetDashboard(
	ctx context.Context, _ api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	dashboard, err := h.Editor.GetDashboard(ctx)
	return api.GetDashboard200JSONResponse(dashboard), err
}

func (h handlers) ListRequestedWords(
	ctx context.Context, request api.ListRequestedWordsRequestObject,
) (api.ListRequestedWordsResponseObject, error) {
	page, err := h.WordRequests.ListByDemand(ctx, request.Params)
	return api.ListRequestedWords200JSONResponse(page), err
}

func (h handlers) RejectRequestedWord(
	ctx context.Context, request api.RejectRequestedWordRequestObject,
) (api.RejectRequestedWordResponseObject, error) {
	return api.RejectRequestedWord204Response{}, h.WordRequests.Reject(ctx, request.Body.Word)
}

func (h handlers) ListReportGroups(
	ctx context.Context, request api.ListReportGroupsRequestObject,
) (api.ListReportGroupsResponseObject, error) {
	page, err := h.Editor.ListReportGroups(ctx, request.Params)
	return api.ListReportGroups200JSONResponse(page), err
}

func (h handlers) ResolveReports(
	ctx context.Context, request api.ResolveReportsRequestObject,
) (api.ResolveReportsResponseObject, error) {
	return api.ResolveReports204Response{}, h.Editor.ResolveReports(ctx, *request.Body)
}

func (h handlers) AcceptAnswer(
	ctx context.Context, request api.AcceptAnswerRequestObject,
) (api.AcceptAnswerResponseObject, error) {
	item, err := h.Editor.AcceptAnswer(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.AcceptAnswer200JSONResponse(item), err
}
