package httpserver

import (
	"context"
	"slices"
	"strings"

	"moyna/server/internal/api"
	"moyna/server/internal/dailyword"
)

func (h handlers) ListDailyWords(
	ctx context.Context, request api.ListDailyWordsRequestObject,
) (api.ListDailyWordsResponseObject, error) {
	words, err := h.DailyWords.ListUpcoming(ctx)
	days := convertList(words, convertDailyWord)
	if known := request.Params.Known; known != nil {
		days = slices.DeleteFunc(days, func(day api.DailyWord) bool { return strings.Contains(*known, *day.Version) })
	}
	return api.ListDailyWords200JSONResponse(days), err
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
	return api.DailyWord{Date: daily.Date, Version: new(daily.BuildVersion()), Word: daily.Word}
}
