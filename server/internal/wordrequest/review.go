package wordrequest

import (
	"context"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"moyna/server/internal/account"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
)

// RequestedWord groups the requests for one word. DraftID is an unpublished entry with that headword.
type RequestedWord struct {
	Word            string
	RequestCount    int
	Notes           []string `gorm:"serializer:json"`
	LastRequestedAt time.Time
	DraftID         *string
	LinkedWordID    *string
}

// ListByDemand returns a page of the words that contain text and have requests of status, and their
// total count. Those that the most signed-in learners requested come first.
func (service *Service) ListByDemand(ctx context.Context, status, text string, offset, limit int) ([]RequestedWord, int, error) {
	query := service.DB.WithContext(ctx).Table("word_requests").
		Select(`word, count(*) AS request_count, max(created_at) AS last_requested_at, min(entries.id) AS draft_id,
			min(linked_word_id) AS linked_word_id,
			to_json(coalesce((array_agg(note ORDER BY created_at DESC) FILTER (WHERE note <> ''))[:20], '{}')) AS notes`).
		Joins(`LEFT JOIN (
			SELECT lower(title) AS headword, min(id) AS id FROM editor_items
			WHERE kind = 'word' AND NOT is_published GROUP BY 1) AS entries ON headword = word`).
		Where("status = ? AND strpos(word, ?) > 0", status, norm.NFC.String(strings.ToLower(strings.TrimSpace(text)))).
		Group("word").Order(account.SignedInUserCountSQL + " DESC, request_count DESC, last_requested_at DESC, word")
	return database.ReadPage[RequestedWord](query, offset, limit)
}

// Reject resolves the pending requests for word without an entry.
func (service *Service) Reject(ctx context.Context, word string) error {
	return service.DB.WithContext(ctx).Table("word_requests").Where("word = ? AND status = ?", word, StatusPending).
		Update("status", StatusRejected).Error
}

// AnswerWithEntry resolves the requests for word with a published entry, such as its base word.
func (service *Service) AnswerWithEntry(ctx context.Context, word, wordID string) error {
	db := service.DB.WithContext(ctx)
	var entryCount int64
	if err := content.SelectPublished(db, catalog.KindWord).Where("id = ?", wordID).Count(&entryCount).Error; err != nil {
		return err
	}
	if entryCount == 0 {
		return apperror.New(apperror.NotFound, "wordId %q is not a published entry", wordID)
	}
	return LinkEntry(db, word, wordID)
}
