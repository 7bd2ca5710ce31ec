package teacher

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/recordsync"
	"moyna/server/internal/teacher/engine"
)

const historyExchangeCount = 100

// Exchange is a question with its reply.
type Exchange struct {
	UserID     uuid.UUID
	ID         uuid.UUID
	Question   string
	ReplyID    uuid.UUID
	ReplyType  string
	ReplyText  string
	ReplyLinks []engine.Link `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// TableName implements gorm's Tabler.
func (Exchange) TableName() string {
	return "chat_exchanges"
}

// GetHistory returns the user's latest and saved exchanges, oldest first, and how many messages are left today.
func (service *Service) GetHistory(ctx context.Context, userID uuid.UUID) ([]Exchange, int, error) {
	db := service.DB.WithContext(ctx)
	var exchanges []Exchange
	latestIDs := db.Model(&Exchange{}).Select("reply_id").Where("user_id = ?", userID).Order("reply_id DESC").Limit(historyExchangeCount)
	savedKeys := recordsync.SelectKeys(db, userID, "bookmarks")
	err := db.Where("user_id = ? AND (reply_id IN (?) OR 'teacher_reply/' || reply_id IN (?))", userID, latestIDs, savedKeys).
		Order("reply_id").Find(&exchanges).Error
	if err != nil {
		return nil, 0, fmt.Errorf("read chat of user_id=%s: %w", userID, err)
	}
	dailyQuota, err := service.getQuota(ctx, userID)
	if err != nil {
		return nil, 0, err
	}
	remainingCount, err := dailyQuota.GetRemainingCount(db, userID, service.Clock())
	return exchanges, remainingCount, err
}

// HasReply reports whether replyID identifies a reply to the user.
func HasReply(db *gorm.DB, userID uuid.UUID, replyID string) (bool, error) {
	var rowCount int64
	err := db.Model(&Exchange{}).Where("user_id = ? AND reply_id::text = ?", userID, replyID).Count(&rowCount).Error
	return rowCount > 0, err
}

// findExchange returns nil if the user has not asked a question with this id.
func findExchange(db *gorm.DB, userID, id uuid.UUID) (*Exchange, error) {
	var exchanges []Exchange
	if err := db.Find(&exchanges, "user_id = ? AND id = ?", userID, id).Error; err != nil || len(exchanges) == 0 {
		return nil, err
	}
	return &exchanges[0], nil
}
