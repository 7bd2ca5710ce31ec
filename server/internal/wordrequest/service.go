// Package wordrequest stores learners' requests for words that the dictionary lacks.
package wordrequest

import (
	"context"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"moyna/server/internal/api"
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
	api.WordRequest
	UserID uuid.UUID
}

// Result holds the id of the entry that already has the word, or else the request.
type Result struct {
	ExistingWordID string
	Request        api.WordRequest
}

// Create stores a request. Repeating a word returns the earlier request and consumes no quota.
func (service *Service) Create(ctx context.Context, userID uuid.UUID, input api.WordRequestInput) (Result, error) {
	word := norm.NFC.String(strings.ToLower(strings.Join(strings.Fields(input.Word), " ")))
	if length := utf8.RuneCountInString(word); length < 1 || length > maxWordLength {
		return Result{}, apperror.New(apperror.InvalidRequest, "word has %d characters, expected 1 to %d", length, maxWordLength)
	}
	if strings.ContainsFunc(word, unicode.IsControl) {
		return Result{}, apperror.New(apperror.InvalidRequest, "word contains a control character")
	}
	wordID, err := content.FindWordID(service.DB.WithContext(ctx), word)
	if err != nil || wordID != "" {
		return Result{ExistingWordID: wordID}, err
	}
	var row wordRequest
	err = database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		if result := tx.Find(&row, "user_id = ? AND word = ?", userID, word); result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
		row = wordRequest{UserID: userID, WordRequest: api.WordRequest{
			ID: uuid.Must(uuid.NewV7()), Word: word, Status: api.WordRequestStatusPending, CreatedAt: service.Clock(),
		}}
		if input.Note != nil {
			row.Note = strings.TrimSpace(*input.Note)
		}
		if err := dailyQuota.Consume(tx, userID, row.CreatedAt); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return Result{}, fmt.Errorf("create word request of user_id=%s: %w", userID, err)
	}
	return Result{Request: row.WordRequest}, nil
}

// List returns the user's latest requests, newest first.
func (service *Service) List(ctx context.Context, userID uuid.UUID) ([]api.WordRequest, error) {
	requests := []api.WordRequest{}
	err := service.DB.WithContext(ctx).Order("created_at DESC, id DESC").Limit(maxListLength).
		Find(&requests, "user_id = ?", userID).Error
	return requests, err
}

// MarkAdded resolves the requests whose words are now published.
func (service *Service) MarkAdded(ctx context.Context) error {
	return MarkAdded(service.DB.WithContext(ctx))
}

// MarkAdded resolves, through db, the requests for a published headword or American spelling.
func MarkAdded(db *gorm.DB) error {
	// The literal kind lets PostgreSQL use the partial indexes.
	return db.Model(&wordRequest{}).Where(`status <> ? AND EXISTS (
		SELECT FROM content_items WHERE kind = 'word' AND is_published
			AND (lower(body ->> 'headword') = word OR lower(body ->> 'americanSpelling') = word))`,
		api.WordRequestStatusAdded).Update("status", api.WordRequestStatusAdded).Error
}

// MergeGuest moves the guest's requests for the words that the account has not requested.
func MergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	return database.MoveUserRows(tx, &wordRequest{}, "word", guestID, accountID)
}
