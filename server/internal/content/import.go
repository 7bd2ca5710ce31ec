package content

import (
	"context"
	"errors"
	"io/fs"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

// Import makes the published items equal to the validated source, except for those that an editor
// changed. It rewrites the media fields of source, and returns the number of changed items.
func (service *Service) Import(ctx context.Context, directory fs.FS, source catalog.Catalog) (changedCount int, err error) {
	byteCounts, err := service.uploadMedia(ctx, directory, source.ListMediaReferences())
	if err != nil {
		return 0, err
	}
	items, err := buildItems(source, byteCounts)
	if err != nil {
		return 0, err
	}
	if len(items) == 0 {
		return 0, errors.New("the content directory has no items, and importing it would unpublish everything")
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := Lock(tx); err != nil {
			return err
		}
		changedItems, err := findChangedItems(tx, items)
		if err != nil {
			return err
		}
		changedCount = len(changedItems)
		return service.WriteItems(tx, changedItems)
	})
	return changedCount, err
}

// findChangedItems returns the new and modified items, and unpublished copies of the removed ones.
func findChangedItems(tx *gorm.DB, items []Item) ([]Item, error) {
	storedItems, err := loadItemHeaders(tx)
	if err != nil {
		return nil, err
	}
	var changedItems []Item
	for _, item := range items {
		stored := storedItems[item.getKey()]
		if !stored.IsEditorChanged && (stored.BodyHash != item.BodyHash || !stored.IsPublished) {
			changedItems = append(changedItems, item)
		}
		delete(storedItems, item.getKey())
	}
	for _, removed := range storedItems {
		if removed.IsPublished && !removed.IsEditorChanged {
			// removed has its primary key, so Take loads the same row with its body.
			if err := tx.Take(&removed).Error; err != nil {
				return nil, err
			}
			removed.IsPublished = false
			changedItems = append(changedItems, removed)
		}
	}
	return changedItems, nil
}

func buildItems(source catalog.Catalog, byteCounts map[string]int) ([]Item, error) {
	values := appendValues(nil, source.Units)
	values = appendValues(values, source.Words)
	values = appendValues(values, source.ModelAnswers)
	values = appendValues(values, source.GrammarTopics)
	values = appendValues(values, source.TongueTwisters)
	values = appendValues(values, source.TeacherAnswers)
	values = appendValues(values, source.AdCampaigns)
	for _, sourced := range source.ListeningItems {
		values = append(values, ServedListeningItem{sourced.Item, byteCounts[sourced.Item.AudioURL]})
	}
	items := make([]Item, len(values))
	for index, value := range values {
		item, err := NewItem(value)
		if err != nil {
			return nil, err
		}
		items[index] = item
	}
	return items, nil
}

func appendValues[Value any](values []any, sourcedValues []catalog.Sourced[Value]) []any {
	for _, sourced := range sourcedValues {
		values = append(values, sourced.Item)
	}
	return values
}
