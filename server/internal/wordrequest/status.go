package wordrequest

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Status is the outcome of a request.
type Status string

// A request is StatusAdded exactly while a published entry answers it.
const (
	StatusPending  Status = "pending"
	StatusAdded    Status = "added"
	StatusRejected Status = "rejected"
)

// The literal kind lets PostgreSQL use the partial indexes. With min(id) or ORDER BY id LIMIT 1, it
// walks the primary key instead, which reads the whole dictionary for each request.
const (
	wordIDSQL = `(SELECT (array_agg(entry.id ORDER BY entry.id))[1] FROM content_items AS entry
		WHERE kind = 'word' AND is_published
		AND (lower(body ->> 'headword') = word OR lower(body ->> 'americanSpelling') = word OR entry.id = linked_word_id))`
	currentStatusSQL = `CASE WHEN ` + wordIDSQL + ` IS NOT NULL THEN 'added' WHEN status = 'added' THEN 'pending' ELSE status END`
)

// selectRequests reads Request values. Their status follows the dictionary without waiting for MarkAdded.
func selectRequests(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&wordRequest{}).Where("user_id = ?", userID).
		Select("id, word, note, created_at, " + currentStatusSQL + " AS status, " + wordIDSQL + " AS word_id")
}

// MarkAdded is the periodic form of the function MarkAdded.
func (service *Service) MarkAdded(ctx context.Context) error {
	return MarkAdded(service.DB.WithContext(ctx))
}

// MarkAdded stores StatusAdded for the requests that a published entry answers, and returns those
// whose entry is no longer published to the editors' queue.
func MarkAdded(db *gorm.DB) error {
	return db.Model(&wordRequest{}).Where("status <> "+currentStatusSQL).Update("status", gorm.Expr(currentStatusSQL)).Error
}

// LinkEntry answers the requests for word with the entry wordID, such as "doxxed" with "dox:verb".
// They are StatusAdded while that entry is published.
func LinkEntry(db *gorm.DB, word, wordID string) error {
	if err := db.Model(&wordRequest{}).Where("word = ?", word).Update("linked_word_id", wordID).Error; err != nil {
		return err
	}
	return MarkAdded(db.Where("word = ?", word))
}
