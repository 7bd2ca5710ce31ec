package content

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

// Import makes the published items equal to the validated source. An item that an editor changed
// only gains the fields that are new in the source. Import rewrites the media fields of source, and
// returns the number of changed items.
func (service *Service) Import(ctx context.Context, directory fs.FS, source catalog.Catalog) (changedCount int, err error) {
	if len(source) == 0 {
		return 0, errors.New("the content directory has no items, and importing it would unpublish everything")
	}
	if err := service.uploadMedia(ctx, directory, source); err != nil {
		return 0, err
	}
	items := make([]Item, len(source))
	for index, entry := range source {
		if items[index], err = NewItem(entry.Item); err != nil {
			return 0, err
		}
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := Lock(tx); err != nil {
			return err
		}
		storedItems, err := loadItems(tx)
		if err != nil {
			return err
		}
		editedBodies, err := upgradeEditedItems(tx, items, storedItems)
		if err != nil {
			return err
		}
		changedItems, err := findChangedItems(items, storedItems, editedBodies)
		if err != nil {
			return err
		}
		changedCount = len(changedItems)
		return service.WriteItems(tx, changedItems)
	})
	return changedCount, err
}

// findChangedItems returns the new and modified items, and unpublished copies of the removed ones.
func findChangedItems(items []Item, storedItems map[itemKey]Item, editedBodies map[itemKey]string) ([]Item, error) {
	var changedItems []Item
	isInSource := map[itemKey]bool{}
	for _, item := range items {
		isInSource[item.getKey()] = true
		if stored := storedItems[item.getKey()]; !stored.IsEditorChanged && stored != item {
			changedItems = append(changedItems, item)
		}
	}
	for key, stored := range storedItems {
		next := stored
		if stored.IsEditorChanged {
			var err error
			if next, err = rebuildEditedItem(stored, editedBodies[key]); err != nil {
				return nil, err
			}
		} else if !isInSource[key] {
			next.IsPublished = false
		}
		if next != stored {
			changedItems = append(changedItems, next)
		}
	}
	return changedItems, nil
}

// rebuildEditedItem derives the item's chunk and summary again, since its kind's rules may have changed.
func rebuildEditedItem(stored Item, upgradedBody string) (Item, error) {
	if upgradedBody == "" {
		upgradedBody = stored.Body
	}
	value, err := DecodeBody(stored.Kind, upgradedBody)
	if err != nil {
		return Item{}, fmt.Errorf("item id=%s: %w", stored.ID, err)
	}
	item, err := NewItem(value)
	item.IsPublished, item.IsEditorChanged = stored.IsPublished, true
	return item, err
}
