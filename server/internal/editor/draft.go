package editor

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

type contentDraft struct {
	Kind      content.Kind
	ID        string
	Body      *string
	Version   int
	EditorID  uuid.UUID
	UpdatedAt time.Time
}

// SaveDraft stores the edit without validating it or changing what learners see.
func (service *Service) SaveDraft(ctx context.Context, editorID uuid.UUID, edit api.ItemEdit) (api.EditorItem, error) {
	return service.changeItem(ctx, editorID, func(t transaction) (content.Kind, string, error) {
		state, value, err := t.readEdit(edit)
		if err != nil {
			return "", "", err
		}
		return state.Kind, state.ID, t.saveDraft(state, value)
	})
}

// DiscardDraft deletes the item's draft.
func (service *Service) DiscardDraft(ctx context.Context, editorID uuid.UUID, reference api.ItemReference) error {
	return service.runTransaction(ctx, editorID, func(t transaction) error {
		state, err := t.readRevision(reference)
		if err != nil {
			return err
		}
		return t.writeDrafts(contentDraft{Kind: state.Kind, ID: state.ID})
	})
}

// readEdit returns the edited item and its new value. An item that was never published moves to the
// id that its fields now give.
func (t transaction) readEdit(edit api.ItemEdit) (state itemState, value itemValue, err error) {
	state.Kind = content.Kind(edit.Kind)
	if edit.ID != "" {
		if state, err = t.readRevision(api.ItemReference{Kind: edit.Kind, ID: edit.ID, Revision: edit.Revision}); err != nil {
			return state, nil, err
		}
	}
	if value, err = decodeInput(state.Kind, edit.Body); err != nil {
		return state, nil, err
	}
	if word, isWord := value.(catalog.Word); isWord && word.FrequencyBand < 1 {
		if word.FrequencyBand, err = readRarestBand(t.tx); err != nil {
			return state, nil, err
		}
		value = word
	}
	fixedID := ""
	if state.WasPublished {
		fixedID = state.ID
	}
	value, assigned, err := assignID(value, fixedID)
	if err != nil || assigned.id == state.ID {
		return state, value, err
	}
	return itemState{Kind: state.Kind, ID: assigned.id}, value, t.claimID(state, assigned)
}

func (t transaction) claimID(state itemState, assigned identity) error {
	_, err := readState(t.tx, state.Kind, assigned.id)
	if err == nil {
		return newFieldError(assigned.field, "%q already exists; search for it and edit it instead", assigned.id)
	}
	if !apperror.HasCode(err, apperror.NotFound) {
		return err
	}
	if state.ID == "" {
		return nil
	}
	return t.writeDrafts(contentDraft{Kind: state.Kind, ID: state.ID})
}

// saveDraft keeps no draft that equals the stored item.
func (t transaction) saveDraft(state itemState, value itemValue) error {
	item, err := buildItem(value)
	if err != nil {
		return err
	}
	draft := contentDraft{Kind: state.Kind, ID: state.ID}
	if item.Body != state.StoredBody {
		draft.Body = &item.Body
	}
	return t.writeDrafts(draft)
}

// writeDrafts advances each item's revision. A nil Body removes the draft.
func (t transaction) writeDrafts(drafts ...contentDraft) error {
	for index := range drafts {
		drafts[index].Version, drafts[index].EditorID, drafts[index].UpdatedAt = 1, t.editorID, t.now
	}
	err := t.tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "kind"}, {Name: "id"}},
		DoUpdates: append(clause.AssignmentColumns([]string{"body", "editor_id", "updated_at"}),
			clause.Assignment{Column: clause.Column{Name: "version"}, Value: gorm.Expr("content_drafts.version + 1")}),
	}).Create(drafts).Error
	if err != nil {
		return fmt.Errorf("write drafts: %w", err)
	}
	return nil
}

func buildItem(value itemValue) (content.Item, error) {
	item, err := content.NewItem(value)
	if err != nil {
		return content.Item{}, apperror.New(apperror.InvalidRequest, "%v", err)
	}
	item.IsEditorChanged = true
	return item, nil
}
