package content

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/database"
)

// lookupBatchSize keeps a query under PostgreSQL's limit of 65,535 parameters.
const lookupBatchSize = 10_000

// Lock serializes changes to the content until the transaction ends.
func Lock(tx *gorm.DB) error {
	return database.LockKey(tx, "content")
}

// WriteItems stores items, published or not, and rebuilds only the chunks that they enter or leave.
// tx must be a transaction. The keys of items must be distinct.
func (service *Service) WriteItems(tx *gorm.DB, items []Item) error {
	if len(items) == 0 {
		return nil
	}
	if err := Lock(tx); err != nil {
		return err
	}
	chunkKinds, err := findAffectedChunks(tx, items)
	if err != nil {
		return err
	}
	err = tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "kind"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns(
			[]string{"chunk_id", "sort_order", "body", "body_hash", "is_published", "is_editor_changed"}),
	}).Create(items).Error
	if err != nil {
		return fmt.Errorf("write content items: %w", err)
	}
	if err := service.rebuildChunks(tx, chunkKinds); err != nil {
		return err
	}
	return tx.Exec("UPDATE content_version SET version = version + 1").Error
}

// findAffectedChunks returns the kind of each chunk that items enter or leave, by chunk id.
func findAffectedChunks(tx *gorm.DB, items []Item) (map[string]Kind, error) {
	chunkKinds := map[string]Kind{}
	for batch := range slices.Chunk(items, lookupBatchSize) {
		ids := make([]string, len(batch))
		for index, item := range batch {
			ids[index] = item.ID
		}
		storedItems, err := loadItemHeaders(tx.Where("id IN ?", ids))
		if err != nil {
			return nil, err
		}
		for _, item := range batch {
			chunkKinds[item.ChunkID] = item.Kind
			chunkKinds[storedItems[item.getKey()].ChunkID] = item.Kind
		}
	}
	delete(chunkKinds, "")
	return chunkKinds, nil
}

func (service *Service) rebuildChunks(tx *gorm.DB, chunkKinds map[string]Kind) error {
	now := service.Clock()
	isKindChanged := map[Kind]bool{}
	for chunkID, kind := range chunkKinds {
		isKindChanged[kind] = true
		if err := rebuildItemChunk(tx, kind, chunkID, now); err != nil {
			return err
		}
	}
	if isKindChanged[KindUnit] {
		if err := rebuildSummaryChunk(tx, KindUnit, outlineChunkID, summarizeUnit, now); err != nil {
			return err
		}
	}
	if isKindChanged[KindGrammarTopic] {
		return rebuildSummaryChunk(tx, KindGrammarTopic, grammarIndexChunkID, summarizeGrammarTopic, now)
	}
	return nil
}

type itemKey struct {
	kind Kind
	id   string
}

func (item Item) getKey() itemKey {
	return itemKey{item.Kind, item.ID}
}

// loadItemHeaders returns the items that tx selects, without their bodies.
func loadItemHeaders(tx *gorm.DB) (map[itemKey]Item, error) {
	var items []Item
	if err := tx.Omit("body").Find(&items).Error; err != nil {
		return nil, fmt.Errorf("read content items: %w", err)
	}
	itemsByKey := make(map[itemKey]Item, len(items))
	for _, item := range items {
		itemsByKey[item.getKey()] = item
	}
	return itemsByKey, nil
}
