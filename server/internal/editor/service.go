// Package editor holds the editors' work on content: drafts, publications, reports and spreadsheets.
package editor

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/content"
)

// Service reads and changes content for editors.
type Service struct {
	DB      *gorm.DB
	Clock   calendar.Clock
	Content *content.Service

	spreadsheetLockOnce sync.Once
	spreadsheetLock     chan struct{}
}

// Change is an editor's request on the Revision that they read. ID is empty for a new item. A
// request that repeats the ChangeID of the item's latest change is a retry after a lost response, and
// is no conflict.
type Change struct {
	EditorID uuid.UUID
	Kind     string
	ID       string
	Revision string
	ChangeID *uuid.UUID
}

// transaction is one editor's change, made while no other editor or import can write.
type transaction struct {
	tx      *gorm.DB
	content *content.Service
	change  Change
	now     time.Time
}

func (service *Service) runTransaction(ctx context.Context, change Change, write func(t transaction) error) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := content.Lock(tx); err != nil {
			return err
		}
		return write(transaction{tx: tx, content: service.Content, change: change, now: service.Clock()})
	})
}

// changeItem runs write and returns the item whose state it returns, as that same transaction left it.
func (service *Service) changeItem(
	ctx context.Context, change Change, write func(t transaction) (itemState, error),
) (item Item, err error) {
	err = service.runTransaction(ctx, change, func(t transaction) error {
		state, err := write(t)
		if err != nil {
			return err
		}
		item, err = readItem(t.tx, state.Kind, state.ID)
		return err
	})
	return item, err
}

// findAppliedChange returns the draft row whose latest change has this transaction's ChangeID.
func (t transaction) findAppliedChange() (draft content.Draft, isApplied bool, err error) {
	if t.change.ChangeID == nil {
		return draft, false, nil
	}
	result := t.tx.Limit(1).Find(&draft, "kind = ? AND change_id = ?", t.change.Kind, t.change.ChangeID)
	return draft, result.RowsAffected > 0, result.Error
}

// readChangedState returns the item that the change names, unless another change came first. The
// state of a new item has no ID.
func (t transaction) readChangedState() (itemState, error) {
	change := t.change
	if _, err := findKind(change.Kind); err != nil {
		return itemState{}, err
	}
	applied, isRetry, err := t.findAppliedChange()
	if err != nil {
		return itemState{}, fmt.Errorf("find change_id=%s: %w", change.ChangeID, err)
	}
	if isRetry {
		change.ID = applied.ID
	}
	if change.ID == "" {
		return itemState{Kind: change.Kind}, nil
	}
	state, err := readState(t.tx, change.Kind, change.ID)
	isDeleted := apperror.HasCode(err, apperror.NotFound)
	switch {
	case isDeleted && isRetry:
		return itemState{Kind: change.Kind, IsRetry: true}, nil
	case isDeleted || (err == nil && !isRetry && state.Revision != change.Revision):
		return itemState{}, apperror.New(apperror.Conflict, "%s %q has changed since revision %q", change.Kind, change.ID, change.Revision)
	}
	state.IsRetry = isRetry
	return state, err
}

func newFieldError(field, format string, arguments ...any) error {
	return newProblemError([]apperror.FieldProblem{{Field: field, Message: fmt.Sprintf(format, arguments...)}})
}

func newProblemError(problems []apperror.FieldProblem) error {
	return apperror.New(apperror.InvalidContent, "%s: %s", problems[0].Field, problems[0].Message).WithProblems(problems)
}
