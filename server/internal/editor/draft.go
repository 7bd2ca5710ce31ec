package editor

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// maxIDLength is the longest id that a bookmark or a report can name.
const maxIDLength = 120

// SaveDraft stores body without validating it or changing what learners see.
func (service *Service) SaveDraft(ctx context.Context, change Change, body []byte) (Item, error) {
	return service.changeItem(ctx, change, func(t transaction) (itemState, error) {
		state, value, err := t.readEdit(body)
		if err != nil {
			return state, err
		}
		return state, t.saveDraft(state, value)
	})
}

// DiscardDraft deletes the item's draft.
func (service *Service) DiscardDraft(ctx context.Context, change Change) error {
	return service.runTransaction(ctx, change, func(t transaction) error {
		state, err := t.readChangedState()
		if err != nil || state.ID == "" {
			return err
		}
		return t.writeDrafts(content.Draft{Kind: state.Kind, ID: state.ID})
	})
}

// readEdit returns the edited item and its new value. An item that was never published moves to the
// id that its fields now give.
func (t transaction) readEdit(body []byte) (itemState, catalog.Item, error) {
	state, err := t.readChangedState()
	if err != nil {
		return state, nil, err
	}
	value, err := decodeInput(state.Kind, body)
	if err != nil {
		return state, nil, err
	}
	if word, isWord := value.(*catalog.Word); isWord {
		if err := prepareWord(t.tx, word); err != nil {
			return state, nil, err
		}
	}
	if err := deriveFields(value, state); err != nil {
		return state, nil, err
	}
	if id := value.Locate().ID; id != state.ID {
		return itemState{Kind: state.Kind, ID: id}, value, t.moveDraft(state, value)
	}
	return state, value, nil
}

func deriveFields(value catalog.Item, state itemState) error {
	idField, publishedID := catalog.GetKind(value).IDField, ""
	if state.WasPublished {
		publishedID = state.ID
	}
	if err := value.DeriveFields(publishedID); err != nil {
		return newFieldError(idField, "%v", err)
	}
	switch id := value.Locate().ID; {
	case len(id) > maxIDLength:
		return newFieldError(idField, "gives an id of %d bytes, expected at most %d", len(id), maxIDLength)
	case state.WasPublished && id != state.ID:
		return newFieldError(idField, "cannot change once published, since learners' records refer to %q", state.ID)
	}
	return nil
}

// moveDraft removes the draft of state, provided that no item has the id of value.
func (t transaction) moveDraft(state itemState, value catalog.Item) error {
	_, err := readState(t.tx, state.Kind, value.Locate().ID)
	if err == nil {
		return newFieldError(catalog.GetKind(value).IDField, "%q already exists; search for it and edit it instead", value.Locate().ID)
	}
	if !apperror.HasCode(err, apperror.NotFound) {
		return err
	}
	if state.ID == "" {
		return nil
	}
	// A retry must find the draft under its new id only.
	t.change.ChangeID = nil
	return t.writeDrafts(content.Draft{Kind: state.Kind, ID: state.ID})
}

func (t transaction) saveDraft(state itemState, value catalog.Item) error {
	item, err := buildItem(value)
	if err != nil {
		return err
	}
	return t.writeDrafts(buildDraft(item, state.StoredBody))
}

// buildDraft keeps no draft that equals the stored item.
func buildDraft(edited content.Item, storedBody string) content.Draft {
	draft := content.Draft{Kind: edited.Kind, ID: edited.ID}
	if edited.Body != storedBody {
		draft.Body, draft.Summary = &edited.Body, edited.Summary
	}
	return draft
}

// writeDrafts advances each item's revision. A nil Body removes the draft.
func (t transaction) writeDrafts(drafts ...content.Draft) error {
	for index := range drafts {
		draft := &drafts[index]
		draft.Version, draft.EditorID, draft.ChangeID, draft.UpdatedAt = 1, &t.change.EditorID, t.change.ChangeID, t.now
	}
	columns := []string{"body", "editor_id", "change_id", "updated_at", "title", "subtitle", "category", "search_text"}
	err := t.tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "kind"}, {Name: "id"}},
		DoUpdates: append(clause.AssignmentColumns(columns),
			clause.Assignment{Column: clause.Column{Name: "version"}, Value: gorm.Expr("content_drafts.version + 1")}),
	}).Create(drafts).Error
	if err != nil {
		return fmt.Errorf("write drafts: %w", err)
	}
	return nil
}

func buildItem(value catalog.Item) (content.Item, error) {
	item, err := content.NewItem(value)
	if err != nil {
		return content.Item{}, apperror.New(apperror.InvalidRequest, "%v", err)
	}
	item.IsEditorChanged = true
	return item, nil
}
