package content

import (
	"encoding/json"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

// addWordListChunks adds to chunkKinds the chunk of each word list that names a word among items.
func addWordListChunks(tx *gorm.DB, items []Item, chunkKinds map[string]string) error {
	isWritten := map[string]bool{}
	for _, item := range items {
		if item.Kind == catalog.KindWord {
			isWritten[item.ID] = true
		}
	}
	if len(isWritten) == 0 {
		return nil
	}
	lists, err := ListPublished[catalog.WordList](tx, catalog.KindWordList)
	if err != nil {
		return err
	}
	for _, list := range lists {
		if slices.ContainsFunc(list.WordIDs, func(wordID string) bool { return isWritten[wordID] }) {
			chunkKinds[list.Locate().ChunkID] = catalog.KindWordList
		}
	}
	return nil
}

// readListedWords returns the bodies of the published words that listBodies name, in that order.
func readListedWords(tx *gorm.DB, listBodies []string) (wordBodies []string, err error) {
	for _, listBody := range listBodies {
		var list catalog.WordList
		if err := json.Unmarshal([]byte(listBody), &list); err != nil {
			return nil, fmt.Errorf("decode word list: %w", err)
		}
		words, err := loadItems(SelectPublished(tx, catalog.KindWord).Where("id IN ?", list.WordIDs))
		if err != nil {
			return nil, err
		}
		for _, wordID := range list.WordIDs {
			if word, isPublished := words[itemKey{catalog.KindWord, wordID}]; isPublished {
				wordBodies = append(wordBodies, word.Body)
			}
		}
	}
	return wordBodies, nil
}
