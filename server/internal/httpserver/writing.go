package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/writing"
)

func (h handlers) CheckWriting(
	ctx context.Context, request api.CheckWritingRequestObject,
) (api.CheckWritingResponseObject, error) {
	result, err := h.Writing.Check(ctx, getCaller(ctx).User.ID, request.Body.Text)
	findings := make([]api.WritingFinding, len(result.Findings))
	for index, finding := range result.Findings {
		findings[index] = api.WritingFinding{
			Start: finding.Start, End: finding.End, Replacement: finding.Replacement,
			RuleID: finding.RuleID, ReasonBn: finding.ReasonBn,
		}
		if finding.TopicID != "" {
			findings[index].TopicID = &finding.TopicID
		}
	}
	return api.CheckWriting200JSONResponse{
		Findings: findings, RemainingCheckCount: result.RemainingCheckCount, DailyCheckLimit: writing.DailyCheckLimit,
	}, err
}
