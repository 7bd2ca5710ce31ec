package content

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

const (
	// maxPatchWordCount keeps a patch within the 300 KB that the app downloads unasked on mobile data.
	maxPatchWordCount = 1500
	patchPageSize     = 100
)

// WordChange is the current state of one word. Without a Body and a ChunkID, it is unpublished.
type WordChange struct {
	ID      string
	ChunkID string
	Body    string
}

// WordPatch is one page of changes, ordered by id.
type WordPatch struct {
	Changes []WordChange
	HasMore bool
}

// GetWordPatch returns the words that were written after sinceVersion and whose ids follow afterID.
// It has no changes if there are more than maxPatchWordCount, for which the app downloads whole chunks.
func (service *Service) GetWordPatch(ctx context.Context, sinceVersion int, afterID string) (WordPatch, error) {
	db := service.DB.WithContext(ctx)
	// The literal kind lets PostgreSQL use the partial index.
	changed := db.Model(&Item{}).Where("kind = 'word' AND changed_version > ?", sinceVersion).Session(&gorm.Session{})
	var ids []string
	if err := changed.Limit(maxPatchWordCount+1).Pluck("id", &ids).Error; err != nil {
		return WordPatch{}, fmt.Errorf("count words changed since version=%d: %w", sinceVersion, err)
	}
	if len(ids) > maxPatchWordCount {
		return WordPatch{}, nil
	}
	var words []Item
	if err := changed.Order("id").Limit(patchPageSize+1).Find(&words, "id > ?", afterID).Error; err != nil {
		return WordPatch{}, fmt.Errorf("read words changed since version=%d: %w", sinceVersion, err)
	}
	var chunkIDs []string
	collection := catalog.GetKind(&catalog.Word{}).Collection
	if err := db.Model(&chunk{}).Where("collection = ? AND replaced_at IS NULL", collection).Pluck("id", &chunkIDs).Error; err != nil {
		return WordPatch{}, fmt.Errorf("read word chunk ids: %w", err)
	}
	patch := WordPatch{HasMore: len(words) > patchPageSize}
	for _, word := range words[:min(len(words), patchPageSize)] {
		change := WordChange{ID: word.ID}
		if word.IsPublished {
			change.ChunkID, change.Body = findWordChunkID(word, chunkIDs), word.Body
		}
		patch.Changes = append(patch.Changes, change)
	}
	return patch, nil
}
