package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/editor"
	"moyna/server/internal/wordrequest"
)

func (h handlers) GetDashboard(
	ctx context.Context, _ api.GetDashboardRequestObject,
) (api.GetDashboardResponseObject, error) {
	dashboard, err := h.Editor.GetDashboard(ctx)
	convertCount := func(count editor.DailyCount) api.DailyCount { return api.DailyCount(count) }
	return api.GetDashboard200JSONResponse{
		PendingWordCount: dashboard.PendingWordCount, OpenReportCount: dashboard.OpenReportCount, DraftCount: dashboard.DraftCount,
		ActiveLearners: convertList(dashboard.ActiveLearners, convertCount),
	}, err
}

func (h handlers) ListCampaignResults(
	ctx context.Context, _ api.ListCampaignResultsRequestObject,
) (api.ListCampaignResultsResponseObject, error) {
	results, err := h.Editor.ListCampaignResults(ctx)
	return api.ListCampaignResults200JSONResponse(convertList(results, func(result editor.CampaignResult) api.CampaignResult {
		return api.CampaignResult{
			CampaignID: result.CampaignID, State: api.CampaignResultState(result.State), StartsAt: result.StartsAt, EndsAt: result.EndsAt,
			ImpressionCount: result.ImpressionCount, ClickCount: result.ClickCount,
		}
	})), err
}

func (h handlers) ListRequestedWords(
	ctx context.Context, request api.ListRequestedWordsRequestObject,
) (api.ListRequestedWordsResponseObject, error) {
	params := request.Params
	words, totalCount, err := h.WordRequests.ListByDemand(ctx, string(params.Status), params.Q, params.Offset, params.Limit)
	items := convertList(words, func(word wordrequest.RequestedWord) api.RequestedWord {
		return api.RequestedWord{
			Word: word.Word, RequestCount: word.RequestCount, Notes: word.Notes, LastRequestedAt: word.LastRequestedAt,
			DraftID: word.DraftID, LinkedWordID: word.LinkedWordID,
		}
	})
	return api.ListRequestedWords200JSONResponse{Items: items, TotalCount: totalCount}, err
}

func (h handlers) RejectRequestedWord(
	ctx context.Context, request api.RejectRequestedWordRequestObject,
) (api.RejectRequestedWordResponseObject, error) {
	return api.RejectRequestedWord204Response{}, h.WordRequests.Reject(ctx, request.Body.Word)
}

func (h handlers) LinkRequestedWord(
	ctx context.Context, request api.LinkRequestedWordRequestObject,
) (api.LinkRequestedWordResponseObject, error) {
	return api.LinkRequestedWord204Response{}, h.WordRequests.AnswerWithEntry(ctx, request.Body.Word, request.Body.WordID)
}
