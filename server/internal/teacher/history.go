package teacher

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/recordsync"
)

const historyExchangeCount = 100

// chatExchange is a question with its reply.
type chatExchange struct {
	UserID     uuid.UUID
	ID         uuid.UUID
	Question   string
	ReplyID    uuid.UUID
	ReplyType  string
	ReplyText  string
	ReplyLinks []api.ChatLink `gorm:"serializer:json"`
	CreatedAt  time.Time
}

// GetHistory returns the user's latest messages and every saved reply with its question, oldest first.
func (service *Service) GetHistory(ctx context.Context, userID uuid.UUID) (api.ChatHistory, error) {
	db := service.DB.WithContext(ctx)
	var exchanges []chatExchange
	latestIDs := db.Model(&chatExchange{}).Select("reply_id").Where("user_id = ?", userID).Order("reply_id DESC").Limit(historyExchangeCount)
	savedKeys := recordsync.SelectKeys(db, userID, "bookmarks")
	err := db.Where("user_id = ? AND (reply_id IN (?) OR 'teacher_reply/' || reply_id IN (?))", userID, latestIDs, savedKeys).
		Order("reply_id DESC").Find(&exchanges).Error
	if err != nil {
		return api.ChatHistory{}, fmt.Errorf("read chat of user_id=%s: %w", userID, err)
	}
	history := api.ChatHistory{Messages: []api.ChatMessage{}}
	for _, row := range slices.Backward(exchanges) {
		history.Messages = append(history.Messages,
			api.ChatMessage{ID: row.ID, Role: api.ChatMessageRoleUser, Text: row.Question, Links: []api.ChatLink{}, CreatedAt: row.CreatedAt},
			api.ChatMessage{
				ID: row.ReplyID, Role: api.ChatMessageRoleTeacher, Type: &row.ReplyType,
				Text: row.ReplyText, Links: row.ReplyLinks, CreatedAt: row.CreatedAt,
			})
	}
	dailyQuota, err := service.getQuota(ctx, userID)
	if err != nil {
		return api.ChatHistory{}, err
	}
	history.RemainingMessageCount, err = dailyQuota.GetRemainingCount(db, userID, service.Clock())
	return history, err
}

// HasReply reports whether replyID identifies a reply to the user.
func HasReply(db *gorm.DB, userID uuid.UUID, replyID string) (bool, error) {
	var rowCount int64
	err := db.Model(&chatExchange{}).Where("user_id = ? AND reply_id::text = ?", userID, replyID).Count(&rowCount).Error
	return rowCount > 0, err
}

// findExchange returns nil if the user has not asked a question with this id.
func findExchange(db *gorm.DB, userID, id uuid.UUID) (*chatExchange, error) {
	var exchanges []chatExchange
	if err := db.Find(&exchanges, "user_id = ? AND id = ?", userID, id).Error; err != nil || len(exchanges) == 0 {
		return nil, err
	}
	return &exchanges[0], nil
}
