// Package progress stores attempts once each and keeps the totals that derive from them.
package progress

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
	"moyna/server/internal/league"
)

// Service records attempts.
type Service struct {
	DB     *gorm.DB
	Clock  calendar.Clock
	League *league.Service

	lessons lessonCache
}

// Batch is one upload from a device.
type Batch struct {
	// Items are attempts in the order played. Each is validated by itself.
	Items []json.RawMessage
	// Cursor is that of the totals which the device holds, or 0.
	Cursor int64
	// SentAt is the device's clock. If it is nil, completion times are not corrected.
	SentAt *time.Time
	// LastAttemptID is the latest attempt that was acknowledged to the device, or nil.
	LastAttemptID *uuid.UUID
}

// Status is the outcome of one item.
type Status string

// A duplicate was stored by an earlier item or request.
const (
	StatusAccepted  Status = "accepted"
	StatusDuplicate Status = "duplicate"
	StatusRejected  Status = "rejected"
)

// ItemResult echoes the item's id. CorrectedAt is set if its completion time was changed.
type ItemResult struct {
	ID          string
	Status      Status
	XPEarned    int
	Reason      string
	CorrectedAt *time.Time
}

// BatchResult has one result per item, and totals that include the accepted ones.
type BatchResult struct {
	Results       []ItemResult
	Totals        Totals
	WeeklyXP      int
	ClockOffsetMs int64
	// IsLastAttemptMissing means that the database has gone back, and the device must resend.
	IsLastAttemptMissing bool
}

// SubmitAttempts stores the new attempts of batch.
func (service *Service) SubmitAttempts(ctx context.Context, userID uuid.UUID, batch Batch) (BatchResult, error) {
	now := service.Clock()
	parsed := parseBatch(batch, now)
	result := BatchResult{Results: parsed.results}
	if batch.SentAt != nil {
		result.ClockOffsetMs = measureClockOffsetMs(*batch.SentAt, now)
	}

	var score league.WeeklyScore
	var leagueXP int
	err := database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		totals, err := loadTotals(tx, userID)
		if err != nil {
			return err
		}
		if totals.attemptCount >= maxAttemptCount {
			parsed.rejectAll(fmt.Sprintf("the user has reached the limit of %d attempts", maxAttemptCount))
		}
		newAttempts, err := insertNewAttempts(tx, userID, parsed.attempts)
		if err != nil {
			return err
		}
		if err := service.lessons.loadLessons(tx, newAttempts); err != nil {
			return err
		}
		for _, row := range newAttempts {
			parsed.resultsByID[row.ID].Status = StatusAccepted
			if eligibleXP := totals.addAttempt(row, now); service.lessons.isPublished(row) {
				leagueXP += eligibleXP
			}
		}
		if err := totals.saveChanges(tx); err != nil {
			return err
		}
		if result.IsLastAttemptMissing, err = isAttemptMissing(tx, batch.LastAttemptID); err != nil {
			return err
		}
		score, err = league.AddXP(tx, userID, leagueXP, now)
		result.Totals, result.WeeklyXP = totals.listChanges(batch.Cursor), score.GetXP()
		return err
	})
	if err != nil {
		return BatchResult{}, fmt.Errorf("submit attempts of user_id=%s: %w", userID, err)
	}
	if leagueXP > 0 {
		service.League.PublishScore(ctx, score)
	}
	return result, nil
}

// GetCursor returns the cursor of the user's current totals.
func (service *Service) GetCursor(ctx context.Context, userID uuid.UUID) (cursor int64, err error) {
	err = service.DB.WithContext(ctx).Model(&DailyTotal{}).Where("user_id = ?", userID).
		Select("coalesce(max(version), 0)").Scan(&cursor).Error
	if err != nil {
		return 0, fmt.Errorf("read totals cursor of user_id=%s: %w", userID, err)
	}
	return cursor, nil
}

func isAttemptMissing(tx *gorm.DB, id *uuid.UUID) (bool, error) {
	if id == nil {
		return false, nil
	}
	var rowCount int64
	if err := tx.Model(&attempt{}).Where("id = ?", id).Count(&rowCount).Error; err != nil {
		return false, fmt.Errorf("find attempt id=%s: %w", id, err)
	}
	return rowCount == 0, nil
}

// insertNewAttempts returns the attempts whose ids no user had stored.
func insertNewAttempts(tx *gorm.DB, userID uuid.UUID, attempts []attempt) ([]attempt, error) {
	if len(attempts) == 0 {
		return nil, nil
	}
	rows := make([]any, len(attempts))
	// One insertion order prevents a deadlock between users who send the same ids.
	slices.SortFunc(attempts, func(a, b attempt) int { return slices.Compare(a.ID[:], b.ID[:]) })
	for index, row := range attempts {
		rows[index] = []any{
			row.ID, userID, string(row.Type), row.LessonID, row.Correct, row.Total, row.calculateXP(), row.DailyGoalXP, row.CompletedAt,
		}
	}
	// GORM's Create cannot report which rows a conflict skipped, and its Scan would format the SQL for a log.
	var insertedIDs []uuid.UUID
	err := tx.Raw(`
		INSERT INTO attempts (id, user_id, type, lesson_id, correct, total, xp_earned, daily_goal_xp, completed_at)
		VALUES `+strings.Repeat("?, ", len(rows)-1)+`? ON CONFLICT DO NOTHING RETURNING id`, rows...).
		Find(&insertedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("insert attempts: %w", err)
	}
	return slices.DeleteFunc(attempts, func(row attempt) bool { return !slices.Contains(insertedIDs, row.ID) }), nil
}
