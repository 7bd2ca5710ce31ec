package editor

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"slices"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/content"
)

// Revert restores what learners saw before a publication, as a new publication. A draft keeps its
// own changes and loses the reverted ones.
func (service *Service) Revert(ctx context.Context, change Change, publicationID int) (Item, error) {
	return service.changeItem(ctx, change, func(t transaction) (itemState, error) {
		state, err := t.readChangedState()
		if err != nil {
			return state, err
		}
		return state, t.revertPublication(ctx, state, publicationID)
	})
}

func (t transaction) revertPublication(ctx context.Context, state itemState, publicationID int) error {
	var reverted content.Publication
	err := t.tx.Take(&reverted, "id = ? AND kind = ? AND item_id = ?", publicationID, state.Kind, state.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.New(apperror.NotFound, "%s %q has no publication %d", state.Kind, state.ID, publicationID)
	}
	if err != nil {
		return fmt.Errorf("read publication_id=%d: %w", publicationID, err)
	}
	if reverted.PreviousBody == nil {
		return t.unpublishItem(actionRevert, state)
	}
	value, err := content.DecodeBody(state.Kind, *reverted.PreviousBody)
	if err != nil {
		return err
	}
	next := replacement{state: state}
	if next.item, err = t.buildValidItem(ctx, state, value); err != nil {
		return err
	}
	if state.HasDraft {
		if next.draft, err = rebaseDraft(state, next.item.Body); err != nil {
			return fmt.Errorf("rebase draft of %s id=%s: %w", state.Kind, state.ID, err)
		}
	}
	return t.replaceItem(actionRevert, next)
}

// rebaseDraft applies the draft's own changes to restoredBody.
func rebaseDraft(state itemState, restoredBody string) (*content.Draft, error) {
	var draftTree, storedTree, restoredTree any
	err := errors.Join(json.Unmarshal([]byte(state.Body), &draftTree), json.Unmarshal([]byte(state.StoredBody), &storedTree),
		json.Unmarshal([]byte(restoredBody), &restoredTree))
	if err != nil {
		return nil, err
	}
	body, err := json.Marshal(rebaseTree(draftTree, storedTree, restoredTree))
	if err != nil {
		return nil, err
	}
	value, err := content.DecodeBody(state.Kind, string(body))
	if err != nil {
		return nil, err
	}
	item, err := buildItem(value)
	return new(buildDraft(item, restoredBody)), err
}

// rebaseTree takes restored wherever draft equals stored. It keeps the draft's version of a list
// whose elements do not correspond.
func rebaseTree(draft, stored, restored any) any {
	if reflect.DeepEqual(draft, stored) {
		return restored
	}
	switch draftNode := draft.(type) {
	case map[string]any:
		storedObject, _ := stored.(map[string]any)
		restoredObject, _ := restored.(map[string]any)
		for _, object := range []map[string]any{storedObject, restoredObject} {
			for name := range object {
				draftNode[name] = rebaseTree(draftNode[name], storedObject[name], restoredObject[name])
			}
		}
	case []any:
		storedList, _ := stored.([]any)
		restoredList, _ := restored.([]any)
		if slices.EqualFunc(draftNode, storedList, hasSameID) && slices.EqualFunc(draftNode, restoredList, hasSameID) {
			for index := range draftNode {
				draftNode[index] = rebaseTree(draftNode[index], storedList[index], restoredList[index])
			}
		}
	}
	return draft
}

// hasSameID reports whether both are objects, with equal ids or none.
func hasSameID(first, second any) bool {
	firstObject, isFirstObject := first.(map[string]any)
	secondObject, isSecondObject := second.(map[string]any)
	return isFirstObject && isSecondObject && reflect.DeepEqual(firstObject["id"], secondObject["id"])
}
