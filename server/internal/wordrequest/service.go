// Package wordrequest stores learners' requests for words that the dictionary lacks.
package wordrequest

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
	"moyna/server/internal/quota"
)

const (
	maxWordLength = 40
	maxListLength = 200
)

var dailyQuota = quota.Quota{Name: "word request", DailyLimit: 10}

// Service stores word requests.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

type wordRequest struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Word      string
	Note      string
	Status    Status
	CreatedAt time.Time
}

// Request is a request as its author sees it. WordID is the published entry that answers it, if any.
type Request struct {
	ID        uuid.UUID
	Word      string
	Note      string
	Status    Status
	WordID    string
	CreatedAt time.Time
}

// Create returns the pending request for text, or only a WordID if the dictionary has the word.
// Repeating a pending request consumes no quota. Repeating any other one opens it again.
func (service *Service) Create(ctx context.Context, userID uuid.UUID, text, note string) (Request, error) {
	word, err := normalizeWord(text)
	if err != nil {
		return Request{}, err
	}
	wordID, err := content.FindWordID(service.DB.WithContext(ctx), word)
	if err != nil || wordID != "" {
		return Request{WordID: wordID}, err
	}
	var request Request
	err = database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		if err := selectRequests(tx, userID).Where("word = ?", word).Scan(&request).Error; err != nil || request.WordID != "" {
			return err
		}
		if request.Status != StatusPending {
			request.ID = cmp.Or(request.ID, uuid.Must(uuid.NewV7()))
			request.Word, request.Status, request.CreatedAt = word, StatusPending, service.Clock()
			if err := dailyQuota.Consume(tx, userID, request.CreatedAt); err != nil {
				return err
			}
		}
		request.Note = cmp.Or(strings.TrimSpace(note), request.Note)
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"note", "status", "created_at"}),
		}).Create(&wordRequest{request.ID, userID, word, request.Note, request.Status, request.CreatedAt}).Error
	})
	if err != nil {
		return Request{}, fmt.Errorf("create word request of user_id=%s: %w", userID, err)
	}
	return request, nil
}

// List returns the user's latest requests, newest first.
func (service *Service) List(ctx context.Context, userID uuid.UUID) ([]Request, error) {
	var requests []Request
	err := selectRequests(service.DB.WithContext(ctx), userID).Order("created_at DESC, id DESC").Limit(maxListLength).
		Scan(&requests).Error
	return requests, err
}

// MergeGuest moves the guest's requests for the words that the account has not requested.
func MergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	return database.MoveUserRows(tx, &wordRequest{}, "word", guestID, accountID)
}

func normalizeWord(text string) (string, error) {
	word := norm.NFC.String(strings.ToLower(strings.Join(strings.Fields(text), " ")))
	if length := utf8.RuneCountInString(word); length < 1 || length > maxWordLength {
		return "", apperror.New(apperror.InvalidRequest, "word has %d characters, expected 1 to %d", length, maxWordLength)
	}
	if strings.ContainsFunc(word, unicode.IsControl) {
		return "", apperror.New(apperror.InvalidRequest, "word contains a control character")
	}
	return word, nil
}
