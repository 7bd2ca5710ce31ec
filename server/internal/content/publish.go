package content

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/catalog"
	"moyna/server/internal/database"
)

// writeBatchSize keeps a query under PostgreSQL's limit of 65,535 parameters.
const writeBatchSize = 2000

// Lock serializes changes to the content until the transaction ends.
func Lock(tx *gorm.DB) error {
	return database.LockKey(tx, "content")
}

// WriteItems stores items, published or not, and rebuilds only the chunks that they enter or leave.
// tx must be a transaction. The keys of items must be distinct.
func (service *Service) WriteItems(tx *gorm.DB, items []Item) error {
	return service.WriteItemsWithProgress(tx, items, nil)
}

// ProgressFunc receives the finished fraction of a write, from 0 to 1.
type ProgressFunc func(fraction float64)

// WriteItemsWithProgress is WriteItems that calls onProgress, unless it is nil.
func (service *Service) WriteItemsWithProgress(tx *gorm.DB, items []Item, onProgress ProgressFunc) error {
	if len(items) == 0 {
		return nil
	}
	if err := Lock(tx); err != nil {
		return err
	}
	var version int
	if err := tx.Raw("UPDATE content_version SET version = version + 1 RETURNING version").Scan(&version).Error; err != nil {
		return fmt.Errorf("raise content version: %w", err)
	}
	chunkKinds, writtenCount := map[string]string{}, 0
	for batch := range slices.Chunk(items, writeBatchSize) {
		if err := writeBatch(tx, batch, version, chunkKinds); err != nil {
			return err
		}
		if writtenCount += len(batch); onProgress != nil {
			onProgress(float64(writtenCount) / float64(len(items)))
		}
	}
	if err := addWordListChunks(tx, items, chunkKinds); err != nil {
		return err
	}
	return service.rebuildChunks(tx, chunkKinds)
}

// versionedItem is an Item with the content version that wrote it.
type versionedItem struct {
	Item
	ChangedVersion int
}

// writeBatch adds to chunkKinds the kind of each chunk that items enter or leave, by chunk id.
func writeBatch(tx *gorm.DB, items []Item, version int, chunkKinds map[string]string) error {
	ids, rows := make([]string, len(items)), make([]versionedItem, len(items))
	for index, item := range items {
		ids[index], rows[index] = item.ID, versionedItem{item, version}
	}
	storedItems, err := loadItems(tx.Where("id IN ?", ids))
	if err != nil {
		return err
	}
	var sources []source
	for _, item := range items {
		stored, isStored := storedItems[item.getKey()]
		chunkKinds[item.ChunkID], chunkKinds[stored.ChunkID] = item.Kind, item.Kind
		if isStored && item.IsEditorChanged && !stored.IsEditorChanged {
			sources = append(sources, source{stored.Kind, stored.ID, stored.Body})
		}
	}
	delete(chunkKinds, "")
	upsert := tx.Clauses(clause.OnConflict{UpdateAll: true}).Session(&gorm.Session{})
	if err := upsert.Create(rows).Error; err != nil {
		return fmt.Errorf("write content items: %w", err)
	}
	if len(sources) == 0 {
		return nil
	}
	return upsert.Create(sources).Error
}

func (service *Service) rebuildChunks(tx *gorm.DB, chunkKinds map[string]string) error {
	now := service.Clock()
	changedKinds := map[*catalog.Kind]bool{}
	for chunkID, kindName := range chunkKinds {
		kind, err := catalog.FindKind(kindName)
		if err != nil {
			return err
		}
		changedKinds[kind] = true
		if err := rebuildItemChunk(tx, kind, chunkID, now); err != nil {
			return err
		}
	}
	for kind := range changedKinds {
		if kind.IndexChunkID == "" {
			continue
		}
		if err := rebuildIndexChunk(tx, kind, now); err != nil {
			return err
		}
	}
	return nil
}

type itemKey struct {
	kind string
	id   string
}

func (item Item) getKey() itemKey {
	return itemKey{item.Kind, item.ID}
}

// loadItems returns the items that tx selects.
func loadItems(tx *gorm.DB) (map[itemKey]Item, error) {
	var items []Item
	if err := tx.Find(&items).Error; err != nil {
		return nil, fmt.Errorf("read content items: %w", err)
	}
	itemsByKey := make(map[itemKey]Item, len(items))
	for _, item := range items {
		itemsByKey[item.getKey()] = item
	}
	return itemsByKey, nil
}
