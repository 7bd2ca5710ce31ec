package editor

import (
	"context"
	"fmt"
	"slices"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/wordrequest"
)

// The values of Publication.Action.
const (
	actionPublish   = "publish"
	actionUnpublish = "unpublish"
	actionRevert    = "revert"
	actionImport    = "import"
)

// replacement is the next stored form of the item in state, and its next draft or nil.
type replacement struct {
	state itemState
	item  content.Item
	draft *content.Draft
}

// Publish validates body, makes it what learners see and removes the draft.
func (service *Service) Publish(ctx context.Context, change Change, body []byte) (Item, error) {
	return service.changeItem(ctx, change, func(t transaction) (itemState, error) {
		state, value, err := t.readEdit(body)
		if err != nil {
			return state, err
		}
		item, err := t.buildValidItem(ctx, state, value)
		if err != nil {
			return state, err
		}
		return state, t.replaceItem(actionPublish, replacement{state: state, item: item})
	})
}

// Unpublish removes the item from the app and keeps it for editors.
func (service *Service) Unpublish(ctx context.Context, change Change) (Item, error) {
	return service.changeItem(ctx, change, func(t transaction) (itemState, error) {
		state, err := t.readChangedState()
		if err != nil {
			return state, err
		}
		return state, t.unpublishItem(actionUnpublish, state)
	})
}

func (t transaction) buildValidItem(ctx context.Context, state itemState, value catalog.Item) (content.Item, error) {
	mediaProblems, err := t.checkMedia(ctx, value)
	if err != nil {
		return content.Item{}, err
	}
	problemsByID, err := findConflicts(t.tx, catalog.GetKind(value), []catalog.Item{value})
	if err != nil {
		return content.Item{}, err
	}
	var problems []apperror.FieldProblem
	for _, problem := range catalog.Validate(value) {
		problems = append(problems, apperror.FieldProblem{Field: problem.Field, Message: problem.Message})
	}
	if problems = slices.Concat(problems, problemsByID[state.ID], mediaProblems); len(problems) > 0 {
		return content.Item{}, newProblemError(slices.Compact(problems))
	}
	return buildItem(value)
}

func (t transaction) unpublishItem(action string, state itemState) error {
	kind, err := findKind(state.Kind)
	switch {
	case err != nil:
		return err
	case kind.IsPermanent:
		return apperror.New(apperror.InvalidRequest, "a %s cannot be unpublished, since learners' progress depends on it", state.Kind)
	case !state.IsPublished && state.IsRetry:
		return nil
	case !state.IsPublished:
		return apperror.New(apperror.InvalidRequest, "%s %q is not published", state.Kind, state.ID)
	}
	next := replacement{state: state}
	if err := t.tx.Take(&next.item, "kind = ? AND id = ?", state.Kind, state.ID).Error; err != nil {
		return fmt.Errorf("read %s id=%s: %w", state.Kind, state.ID, err)
	}
	next.item.IsPublished, next.item.IsEditorChanged = false, true
	if state.HasDraft {
		next.draft = &content.Draft{Kind: state.Kind, ID: state.ID, Body: &state.Body, Summary: state.Summary}
	}
	return t.replaceItem(action, next)
}

// replaceItem records no second publication for the retry of one that was applied.
func (t transaction) replaceItem(action string, next replacement) error {
	if state := next.state; state.IsRetry && state.IsPublished == next.item.IsPublished && state.StoredBody == next.item.Body {
		return t.writeDrafts(next.getDraft())
	}
	if err := t.updateAnswerReports(next); err != nil {
		return err
	}
	return t.replaceItems(action, []replacement{next}, nil)
}

// replaceItems stores the items and records who changed each. onProgress may be nil.
func (t transaction) replaceItems(action string, replacements []replacement, onProgress content.ProgressFunc) error {
	var items []content.Item
	var drafts []content.Draft
	var publications []content.Publication
	for _, next := range replacements {
		record := content.Publication{Kind: next.item.Kind, ItemID: next.item.ID, Action: action, EditorID: &t.change.EditorID, CreatedAt: t.now}
		if next.state.IsPublished {
			record.PreviousBody = &next.state.StoredBody
		}
		items, drafts, publications = append(items, next.item), append(drafts, next.getDraft()), append(publications, record)
	}
	if err := t.writeDrafts(drafts...); err != nil {
		return err
	}
	if err := t.tx.Create(publications).Error; err != nil {
		return fmt.Errorf("record publications: %w", err)
	}
	if err := t.content.WriteItemsWithProgress(t.tx, items, onProgress); err != nil {
		return err
	}
	return wordrequest.MarkAdded(t.tx)
}

func (next replacement) getDraft() content.Draft {
	if next.draft != nil {
		return *next.draft
	}
	return content.Draft{Kind: next.item.Kind, ID: next.item.ID}
}
