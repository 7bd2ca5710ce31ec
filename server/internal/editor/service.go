// Package editor holds the editors' work on content: drafts, publications, reports and spreadsheets.
package editor

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/content"
)

const maxListedPublicationCount = 50

// Service reads and changes content for editors.
type Service struct {
	DB      *gorm.DB
	Clock   calendar.Clock
	Content *content.Service
}

// itemState is a row of the editor_items view. Body is the draft, or else StoredBody.
type itemState struct {
	Kind         content.Kind
	ID           string
	Body         string
	StoredBody   string
	IsPublished  bool
	WasPublished bool
	HasDraft     bool
	Revision     string
	EditorID     *uuid.UUID
	UpdatedAt    *time.Time
}

func (itemState) TableName() string {
	return "editor_items"
}

// transaction is one editor's change, made while no other editor or import can write.
type transaction struct {
	tx       *gorm.DB
	content  *content.Service
	editorID uuid.UUID
	now      time.Time
}

func (service *Service) runTransaction(ctx context.Context, editorID uuid.UUID, write func(t transaction) error) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := content.Lock(tx); err != nil {
			return err
		}
		return write(transaction{tx: tx, content: service.Content, editorID: editorID, now: service.Clock()})
	})
}

// changeItem runs change and returns the item that it names, as that same transaction left it.
func (service *Service) changeItem(
	ctx context.Context, editorID uuid.UUID, change func(t transaction) (content.Kind, string, error),
) (item api.EditorItem, err error) {
	err = service.runTransaction(ctx, editorID, func(t transaction) error {
		kind, id, err := change(t)
		if err != nil {
			return err
		}
		item, err = readItem(t.tx, kind, id)
		return err
	})
	return item, err
}

// GetItem returns an item with its latest publications.
func (service *Service) GetItem(ctx context.Context, kind api.ItemKind, id string) (api.EditorItem, error) {
	return readItem(service.DB.WithContext(ctx), content.Kind(kind), id)
}

func readItem(db *gorm.DB, kind content.Kind, id string) (api.EditorItem, error) {
	state, err := readState(db, kind, id)
	if err != nil {
		return api.EditorItem{}, err
	}
	item := api.EditorItem{
		Kind: api.ItemKind(kind), ID: id, Revision: state.Revision, Body: json.RawMessage(state.Body), UpdatedAt: state.UpdatedAt,
		IsPublished: state.IsPublished, WasPublished: state.WasPublished, HasDraft: state.HasDraft, Publications: []api.Publication{},
	}
	if err := db.Raw("SELECT max(email) FROM users WHERE id = ?", state.EditorID).Row().Scan(&item.EditorEmail); err != nil {
		return api.EditorItem{}, fmt.Errorf("read last editor of %s id=%s: %w", kind, id, err)
	}
	err = db.Raw(`
		SELECT publications.id, action, email AS editor_email, previous_body IS NOT NULL AS has_previous_version,
			publications.created_at
		FROM publications LEFT JOIN users ON users.id = editor_id
		WHERE kind = ? AND item_id = ? ORDER BY publications.id DESC LIMIT ?`,
		kind, id, maxListedPublicationCount).Scan(&item.Publications).Error
	return item, err
}

func readState(db *gorm.DB, kind content.Kind, id string) (itemState, error) {
	var state itemState
	err := db.Take(&state, "kind = ? AND id = ?", kind, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return itemState{}, apperror.New(apperror.NotFound, "%s %q does not exist", kind, id)
	}
	return state, err
}

// readRevision returns the item, unless it has changed since the editor read it.
func (t transaction) readRevision(reference api.ItemReference) (itemState, error) {
	state, err := readState(t.tx, content.Kind(reference.Kind), reference.ID)
	if apperror.HasCode(err, apperror.NotFound) || (err == nil && state.Revision != reference.Revision) {
		return itemState{}, apperror.New(apperror.Conflict, "%s %q has changed since revision %q",
			reference.Kind, reference.ID, reference.Revision)
	}
	return state, err
}

func newFieldError(field, format string, arguments ...any) error {
	return newProblemError([]api.FieldProblem{{Field: field, Message: fmt.Sprintf(format, arguments...)}})
}

func newProblemError(problems []api.FieldProblem) error {
	return apperror.New(apperror.InvalidContent, "%s: %s", problems[0].Field, problems[0].Message).WithProblems(problems)
}
