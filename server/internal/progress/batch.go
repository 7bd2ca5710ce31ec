package progress

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/calendar"
)

// parsedBatch holds a batch's valid attempts, once each, and a result for every item.
type parsedBatch struct {
	attempts    []attempt
	results     []ItemResult
	resultsByID map[uuid.UUID]*ItemResult
}

// parseBatch marks each valid item as a duplicate, which it is until it has been inserted.
func parseBatch(batch Batch, now time.Time) *parsedBatch {
	parsed := &parsedBatch{results: make([]ItemResult, len(batch.Items)), resultsByID: map[uuid.UUID]*ItemResult{}}
	for index, item := range batch.Items {
		result := &parsed.results[index]
		result.ID, result.Status = readAttemptID(item), StatusDuplicate
		row, err := parseAttempt(item)
		if err != nil {
			result.Status, result.Reason = StatusRejected, err.Error()
		} else if parsed.resultsByID[row.ID] == nil {
			result.XPEarned = row.calculateXP()
			parsed.resultsByID[row.ID] = result
			parsed.attempts = append(parsed.attempts, row)
		}
	}
	parsed.correctTimes(batch.SentAt, now)
	return parsed
}

func (parsed *parsedBatch) correctTimes(sentAt *time.Time, now time.Time) {
	sentAttempts := slices.Clone(parsed.attempts)
	if sentAt != nil {
		correctCompletionTimes(parsed.attempts, *sentAt, now)
	}
	for index, row := range parsed.attempts {
		completedAt := calendar.Clamp(row.CompletedAt, now)
		parsed.attempts[index].CompletedAt = completedAt
		if completedAt.UnixMilli() != sentAttempts[index].CompletedAt.UnixMilli() {
			parsed.resultsByID[row.ID].CorrectedAt = &completedAt
		}
	}
}

func (parsed *parsedBatch) rejectAll(reason string) {
	for _, result := range parsed.resultsByID {
		*result = ItemResult{ID: result.ID, Status: StatusRejected, Reason: reason}
	}
	parsed.attempts = nil
}
