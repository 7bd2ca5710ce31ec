// Package report stores learners' reports of content, teacher replies, ads and league names.
package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
	"moyna/server/internal/quota"
	"moyna/server/internal/teacher"
)

var dailyQuota = quota.Quota{Name: "report", DailyLimit: 50}

// Service stores reports.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

const targetTypeTeacherReply = "teacher_reply"

// Input is a report as its author sends it.
type Input struct {
	ID         uuid.UUID
	TargetType string
	TargetID   string
	Reason     string
	AnswerText *string
}

type report struct {
	Input
	UserID    uuid.UUID
	CreatedAt time.Time
}

// Create stores a report once per id. Only a teacher reply is looked up, since the app may hold an
// older copy of any other target.
func (service *Service) Create(ctx context.Context, userID uuid.UUID, input Input) error {
	err := database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		if result := tx.Find(&report{}, "user_id = ? AND id = ?", userID, input.ID); result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
		if input.TargetType == targetTypeTeacherReply {
			hasReply, err := teacher.HasReply(tx, userID, input.TargetID)
			if err != nil {
				return err
			}
			if !hasReply {
				return apperror.New(apperror.NotFound, "targetId %q is not one of the user's teacher replies", input.TargetID)
			}
		}
		now := service.Clock()
		if err := dailyQuota.Consume(tx, userID, now); err != nil {
			return err
		}
		return tx.Create(&report{Input: input, UserID: userID, CreatedAt: now}).Error
	})
	if err != nil {
		return fmt.Errorf("create report id=%s: %w", input.ID, err)
	}
	return nil
}

// MergeGuest moves the guest's reports.
func MergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	return database.MoveUserRows(tx, &report{}, "id", guestID, accountID)
}
