package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/dailyword"
)

func (h handlers) ListDailyWords(
	ctx context.Context, _ api.ListDailyWordsRequestObject,
) (api.ListDailyWordsResponseObject, error) {
	words, err := h.DailyWords.ListUpcoming(ctx)
	return api.ListDailyWords200JSONResponse(convertList(words, convertDailyWord)), err
}

func (h handlers) ListScheduledWords(
	ctx context.Context, _ api.ListScheduledWordsRequestObject,
) (api.ListScheduledWordsResponseObject, error) {
	words, err := h.DailyWords.ListScheduled(ctx)
	return api.ListScheduledWords200JSONResponse(convertList(words, convertDailyWord)), err
}

func (h handlers) ScheduleWord(
	ctx context.Context, request api.ScheduleWordRequestObject,
) (api.ScheduleWordResponseObject, error) {
	body := request.Body
	return api.ScheduleWord204Response{}, h.DailyWords.Schedule(ctx, body.Date, body.WordID, body.ReplacedWordID)
}

func convertDailyWord(daily dailyword.DailyWord) api.DailyWord {
	return api.DailyWord{Date: daily.Date, Word: daily.Word}
}
