package content

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"reflect"
	"slices"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

// source is the body that the last import had for an item that editors have worked on.
type source struct {
	Kind string `gorm:"primaryKey"`
	ID   string `gorm:"primaryKey"`
	Body string
}

func (source) TableName() string {
	return "content_sources"
}

// upgrade is the change of one item between two imports.
type upgrade struct {
	itemKey
	previousBody string
	nextBody     string
}

// upgradeEditedItems adds the fields that are new in items to the drafts and earlier versions that
// editors made, and returns each editor-changed body with those fields.
func upgradeEditedItems(tx *gorm.DB, items []Item, storedItems map[itemKey]Item) (map[itemKey]string, error) {
	previousBodies, err := loadPreviousBodies(tx, storedItems)
	if err != nil {
		return nil, err
	}
	editedBodies := map[itemKey]string{}
	for _, item := range items {
		previousBody, isEdited := previousBodies[item.getKey()]
		if !isEdited || previousBody == item.Body {
			continue
		}
		change := upgrade{item.getKey(), previousBody, item.Body}
		if err := change.applyToHistory(tx); err != nil {
			return nil, fmt.Errorf("upgrade %s id=%s: %w", item.Kind, item.ID, err)
		}
		if stored := storedItems[item.getKey()]; stored.IsEditorChanged {
			if editedBodies[item.getKey()], err = change.applyToBody(stored.Body); err != nil {
				return nil, err
			}
			if err := tx.Save(&source{item.Kind, item.ID, item.Body}).Error; err != nil {
				return nil, fmt.Errorf("write source of %s id=%s: %w", item.Kind, item.ID, err)
			}
		}
	}
	return editedBodies, nil
}

// loadPreviousBodies returns the last imported body of each item that editors have worked on. It is
// "{}" for an item that an editor created.
func loadPreviousBodies(tx *gorm.DB, storedItems map[itemKey]Item) (map[itemKey]string, error) {
	var drafts []Draft
	if err := tx.Select("kind", "id").Find(&drafts, "body IS NOT NULL").Error; err != nil {
		return nil, fmt.Errorf("read drafts: %w", err)
	}
	var sources []source
	if err := tx.Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("read sources: %w", err)
	}
	bodies := map[itemKey]string{}
	for _, draft := range drafts {
		if stored, isStored := storedItems[itemKey{draft.Kind, draft.ID}]; isStored {
			bodies[stored.getKey()] = stored.Body
		}
	}
	for key, stored := range storedItems {
		if stored.IsEditorChanged {
			bodies[key] = "{}"
		}
	}
	for _, row := range sources {
		bodies[itemKey{row.Kind, row.ID}] = row.Body
	}
	return bodies, nil
}

// applyToHistory keeps a later Publish or Revert from removing the new fields again.
func (change upgrade) applyToHistory(tx *gorm.DB) error {
	var drafts []Draft
	if err := tx.Find(&drafts, "kind = ? AND id = ? AND body IS NOT NULL", change.kind, change.id).Error; err != nil {
		return err
	}
	for _, draft := range drafts {
		body, err := change.applyToBody(*draft.Body)
		if err == nil && body != *draft.Body {
			err = tx.Model(&draft).Updates(map[string]any{"body": body, "version": draft.Version + 1}).Error
		}
		if err != nil {
			return err
		}
	}
	var publications []Publication
	if err := tx.Find(&publications, "kind = ? AND item_id = ? AND previous_body IS NOT NULL", change.kind, change.id).Error; err != nil {
		return err
	}
	for _, publication := range publications {
		body, err := change.applyToBody(*publication.PreviousBody)
		if err == nil && body != *publication.PreviousBody {
			err = tx.Model(&publication).Update("previous_body", body).Error
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// applyToBody returns editedBody unchanged if the new fields contradict the editor's text.
func (change upgrade) applyToBody(editedBody string) (string, error) {
	var edited, previous, next any
	for body, tree := range map[*string]*any{&editedBody: &edited, &change.previousBody: &previous, &change.nextBody: &next} {
		if err := json.Unmarshal([]byte(*body), tree); err != nil {
			return "", fmt.Errorf("decode %s id=%s: %w", change.kind, change.id, err)
		}
	}
	addNewFields(edited, previous, next)
	mergedBody, err := json.Marshal(edited)
	if err != nil {
		return "", err
	}
	before, err := DecodeBody(change.kind, editedBody)
	if err != nil {
		return "", err
	}
	after, err := DecodeBody(change.kind, string(mergedBody))
	if err != nil {
		return "", err
	}
	earlierProblems := before.Validate()
	for _, problem := range after.Validate() {
		if !slices.Contains(earlierProblems, problem) {
			slog.Warn("new fields not added to an edited item", "kind", change.kind, "id", change.id, "problem", problem.String())
			return editedBody, nil
		}
	}
	body, err := catalog.Encode(after)
	return string(body), err
}

// addNewFields copies into edited, at any depth, each field of next that is blank in both edited and
// previous. A field that previous had was cleared by an editor, and stays so.
func addNewFields(edited, previous, next any) {
	switch editedNode := edited.(type) {
	case map[string]any:
		previousObject, _ := previous.(map[string]any)
		nextObject, _ := next.(map[string]any)
		for name, nextValue := range nextObject {
			if isBlank(editedNode[name]) && isBlank(previousObject[name]) {
				editedNode[name] = nextValue
			} else {
				addNewFields(editedNode[name], previousObject[name], nextValue)
			}
		}
	case []any:
		for _, element := range editedNode {
			addNewFields(element, findCounterpart(element, previous), findCounterpart(element, next))
		}
	}
}

// findCounterpart returns the object in list that has the id of element. For an element without an
// id, it is the object that has all its values.
func findCounterpart(element, list any) any {
	object, isObject := element.(map[string]any)
	candidates, _ := list.([]any)
	index := slices.IndexFunc(candidates, func(candidate any) bool {
		candidateObject, _ := candidate.(map[string]any)
		if id, hasID := object["id"]; hasID {
			return reflect.DeepEqual(id, candidateObject["id"])
		}
		for name, value := range object {
			if !isBlank(value) && !reflect.DeepEqual(value, candidateObject[name]) {
				return false
			}
		}
		return isObject
	})
	if index < 0 {
		return nil
	}
	return candidates[index]
}

// isBlank does not count false or 0, which an editor may have chosen.
func isBlank(value any) bool {
	list, isList := value.([]any)
	return value == nil || value == "" || (isList && len(list) == 0)
}
