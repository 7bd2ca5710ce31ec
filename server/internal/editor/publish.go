package editor

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/content"
	"moyna/server/internal/wordrequest"
)

type publication struct {
	ID           int `gorm:"->"`
	Kind         content.Kind
	ItemID       string
	Action       api.PublicationAction
	PreviousBody *string
	EditorID     *uuid.UUID
	CreatedAt    time.Time
}

// replacement is the next stored form of the item in state.
type replacement struct {
	state itemState
	item  content.Item
}

// Publish validates the edit and makes it what learners see.
func (service *Service) Publish(ctx context.Context, editorID uuid.UUID, edit api.ItemEdit) (api.EditorItem, error) {
	return service.changeItem(ctx, editorID, func(t transaction) (content.Kind, string, error) {
		state, value, err := t.readEdit(edit)
		if err != nil {
			return "", "", err
		}
		state.HasDraft = false
		return state.Kind, state.ID, t.publishValue(ctx, api.PublicationActionPublish, state, value)
	})
}

// Unpublish removes the item from the app and keeps it for editors.
func (service *Service) Unpublish(ctx context.Context, editorID uuid.UUID, reference api.ItemReference) (api.EditorItem, error) {
	return service.changeItem(ctx, editorID, func(t transaction) (content.Kind, string, error) {
		state, err := t.readRevision(reference)
		if err != nil {
			return "", "", err
		}
		return state.Kind, state.ID, t.unpublishItem(api.PublicationActionUnpublish, state)
	})
}

// Revert restores what learners saw before a publication, as a new publication.
func (service *Service) Revert(ctx context.Context, editorID uuid.UUID, request api.RevertRequest) (api.EditorItem, error) {
	return service.changeItem(ctx, editorID, func(t transaction) (content.Kind, string, error) {
		state, err := t.readRevision(request.Item)
		if err != nil {
			return "", "", err
		}
		return state.Kind, state.ID, t.revertPublication(ctx, state, request.PublicationID)
	})
}

func (t transaction) revertPublication(ctx context.Context, state itemState, publicationID int) error {
	var reverted publication
	err := t.tx.Take(&reverted, "id = ? AND kind = ? AND item_id = ?", publicationID, state.Kind, state.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.New(apperror.NotFound, "%s %q has no publication %d", state.Kind, state.ID, publicationID)
	}
	if err != nil {
		return fmt.Errorf("read publication_id=%d: %w", publicationID, err)
	}
	if reverted.PreviousBody == nil {
		return t.unpublishItem(api.PublicationActionRevert, state)
	}
	value, err := decodeStoredBody(state.Kind, *reverted.PreviousBody)
	if err != nil {
		return err
	}
	return t.publishValue(ctx, api.PublicationActionRevert, state, value)
}

func (t transaction) publishValue(ctx context.Context, action api.PublicationAction, state itemState, value itemValue) error {
	value, mediaProblems, err := t.checkMedia(ctx, value)
	if err != nil {
		return err
	}
	problemsByID, err := findProblems(t.tx, state.Kind, []candidate{{id: state.ID, value: value}})
	if err != nil {
		return err
	}
	if problems := append(problemsByID[state.ID], mediaProblems...); len(problems) > 0 {
		return newProblemError(slices.Compact(problems))
	}
	item, err := buildItem(value)
	if err != nil {
		return err
	}
	return t.replaceItems(action, []replacement{{state, item}})
}

func (t transaction) unpublishItem(action api.PublicationAction, state itemState) error {
	if state.Kind == content.KindUnit {
		return apperror.New(apperror.InvalidRequest, "a unit cannot be unpublished, since that would lock every later unit")
	}
	if !state.IsPublished {
		return apperror.New(apperror.InvalidRequest, "%s %q is not published", state.Kind, state.ID)
	}
	var item content.Item
	if err := t.tx.Take(&item, "kind = ? AND id = ?", state.Kind, state.ID).Error; err != nil {
		return fmt.Errorf("read %s id=%s: %w", state.Kind, state.ID, err)
	}
	item.IsPublished, item.IsEditorChanged = false, true
	return t.replaceItems(action, []replacement{{state, item}})
}

// replaceItems stores the items and records who changed each. A draft stays if its state has HasDraft.
func (t transaction) replaceItems(action api.PublicationAction, replacements []replacement) error {
	var items []content.Item
	var drafts []contentDraft
	var publications []publication
	for _, next := range replacements {
		draft := contentDraft{Kind: next.item.Kind, ID: next.item.ID}
		if next.state.HasDraft {
			draft.Body = &next.state.Body
		}
		record := publication{Kind: next.item.Kind, ItemID: next.item.ID, Action: action, EditorID: &t.editorID, CreatedAt: t.now}
		if next.state.IsPublished {
			record.PreviousBody = &next.state.StoredBody
		}
		items, drafts, publications = append(items, next.item), append(drafts, draft), append(publications, record)
	}
	if err := t.content.WriteItems(t.tx, items); err != nil {
		return err
	}
	if err := t.writeDrafts(drafts...); err != nil {
		return err
	}
	if err := t.tx.Create(publications).Error; err != nil {
		return fmt.Errorf("record publications: %w", err)
	}
	return wordrequest.MarkAdded(t.tx)
}
