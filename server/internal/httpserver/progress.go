package httpserver

import (
	"context"
	"encoding/json"

	"moyna/server/internal/api"
	"moyna/server/internal/progress"
)

func (h handlers) SubmitAttempts(
	ctx context.Context, request api.SubmitAttemptsRequestObject,
) (api.SubmitAttemptsResponseObject, error) {
	body := request.Body
	batch := progress.Batch{
		Items: make([]json.RawMessage, len(body.Attempts)), Cursor: body.Cursor, SentAt: body.SentAt, LastAttemptID: body.LastAttemptID,
	}
	for index, item := range body.Attempts {
		if item != nil {
			batch.Items[index] = *item
		}
	}
	result, err := h.Progress.SubmitAttempts(ctx, getCaller(ctx).User.ID, batch)
	if err != nil {
		return nil, err
	}
	response := api.SubmitAttempts200JSONResponse{
		Results: make([]api.AttemptResult, len(result.Results)), Progress: convertTotals(result.Totals, result.WeeklyXP),
		Cursor: result.Totals.Cursor, ClockOffsetMs: result.ClockOffsetMs, IsLastAttemptMissing: result.IsLastAttemptMissing,
	}
	for index, item := range result.Results {
		response.Results[index] = api.AttemptResult{
			ID: item.ID, Status: api.AttemptResultStatus(item.Status), XPEarned: item.XPEarned, Reason: item.Reason, CorrectedAt: item.CorrectedAt,
		}
	}
	return response, nil
}

func convertTotals(totals progress.Totals, weeklyXP int) api.Progress {
	converted := api.Progress{
		TotalXP: totals.TotalXP, WeeklyXP: weeklyXP,
		DailyTotals: make([]api.DailyTotal, len(totals.DailyTotals)), BestResults: make([]api.BestResult, len(totals.BestResults)),
	}
	for index, day := range totals.DailyTotals {
		converted.DailyTotals[index] = api.DailyTotal{Date: day.Date, XP: day.XP, DailyGoalXP: day.DailyGoalXP}
	}
	for index, result := range totals.BestResults {
		converted.BestResults[index] = api.BestResult{
			LessonID: result.LessonID, Correct: result.Correct, Total: result.Total, AttemptCount: result.AttemptCount,
		}
	}
	return converted
}
