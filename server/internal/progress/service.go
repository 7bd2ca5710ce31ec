// Package progress stores lesson attempts once each and keeps the totals that derive from them.
package progress

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
	"moyna/server/internal/league"
)

// Service records attempts.
type Service struct {
	DB     *gorm.DB
	Clock  calendar.Clock
	League *league.Service
}

// SubmitAttempts returns one result per item, and the user's totals including the accepted items.
func (service *Service) SubmitAttempts(
	ctx context.Context, userID uuid.UUID, items []json.RawMessage,
) (api.AttemptsResponse, error) {
	now := service.Clock()
	response := api.AttemptsResponse{Results: make([]api.AttemptResult, len(items))}
	var attempts []attempt
	resultIndexes := map[uuid.UUID]int{}
	for index, item := range items {
		result := api.AttemptResult{ID: readAttemptID(item), Status: api.AttemptResultStatusDuplicate}
		parsed, err := parseAttempt(item, userID, now)
		if err != nil {
			result.Status, result.Reason = api.AttemptResultStatusRejected, new(err.Error())
		} else if _, isRepeated := resultIndexes[parsed.ID]; !isRepeated {
			result.XPEarned = parsed.XPEarned
			resultIndexes[parsed.ID] = index
			attempts = append(attempts, parsed)
		}
		response.Results[index] = result
	}

	var score league.WeeklyScore
	var leagueXP int
	err := database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		newAttempts, err := insertNewAttempts(tx, attempts)
		if err != nil {
			return err
		}
		totals, err := loadTotals(tx, userID)
		if err != nil {
			return err
		}
		for _, newAttempt := range newAttempts {
			response.Results[resultIndexes[newAttempt.ID]].Status = api.AttemptResultStatusAccepted
			leagueXP += totals.addAttempt(newAttempt, now)
		}
		if err := totals.saveChanges(tx); err != nil {
			return err
		}
		score, err = league.AddXP(tx, userID, leagueXP, now)
		response.Progress = totals.convertToAPI(score.GetXP())
		return err
	})
	if err != nil {
		return api.AttemptsResponse{}, fmt.Errorf("submit attempts of user_id=%s: %w", userID, err)
	}
	if leagueXP > 0 {
		service.League.PublishScore(ctx, score)
	}
	return response, nil
}

// insertNewAttempts returns the attempts whose ids no user had stored.
func insertNewAttempts(tx *gorm.DB, attempts []attempt) ([]attempt, error) {
	if len(attempts) == 0 {
		return nil, nil
	}
	rows := make([]any, len(attempts))
	// One insertion order prevents a deadlock between users who send the same ids.
	slices.SortFunc(attempts, func(a, b attempt) int { return slices.Compare(a.ID[:], b.ID[:]) })
	for index, row := range attempts {
		rows[index] = []any{
			row.ID, row.UserID, row.Type, row.LessonID, row.Correct, row.Total, row.XPEarned, row.DailyGoalXP, row.CompletedAt,
		}
	}
	// GORM's Create cannot report which rows a conflict skipped.
	var insertedIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO attempts (id, user_id, type, lesson_id, correct, total, xp_earned, daily_goal_xp, completed_at)
		VALUES `+strings.Repeat("?, ", len(rows)-1)+`? ON CONFLICT DO NOTHING RETURNING id`, rows...).
		Scan(&insertedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("insert attempts: %w", err)
	}
	return slices.DeleteFunc(attempts, func(row attempt) bool { return !slices.Contains(insertedIDs, row.ID) }), nil
}
