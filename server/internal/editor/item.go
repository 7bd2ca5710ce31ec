package editor

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

const maxListedPublicationCount = 50

// Item is an item with its latest publications. Body is the draft, or else StoredBody, which is empty
// for an item that was never published.
type Item struct {
	ItemSummary
	Revision     string
	Body         string
	StoredBody   string
	IsPermanent  bool
	EditorEmail  *string
	Publications []Publication
}

// Publication is one entry of an item's history. EditorEmail is nil once the account is deleted.
type Publication struct {
	ID                 int
	Action             string
	EditorEmail        *string
	HasPreviousVersion bool
	CreatedAt          time.Time
}

// itemState is a row of the editor_items view.
type itemState struct {
	Kind         string
	ID           string
	Body         string
	StoredBody   string
	IsPublished  bool
	WasPublished bool
	HasDraft     bool
	Revision     string
	EditorID     *uuid.UUID
	UpdatedAt    *time.Time
	content.Summary
	// IsRetry is set if the item's latest change has the ChangeID of the current one.
	IsRetry bool `gorm:"-"`
}

func (itemState) TableName() string {
	return "editor_items"
}

// GetItem returns an item with its latest publications.
func (service *Service) GetItem(ctx context.Context, kindName, id string) (Item, error) {
	return readItem(service.DB.WithContext(ctx), kindName, id)
}

func readItem(db *gorm.DB, kindName, id string) (Item, error) {
	kind, err := findKind(kindName)
	if err != nil {
		return Item{}, err
	}
	state, err := readState(db, kindName, id)
	if err != nil {
		return Item{}, err
	}
	item := Item{
		ItemSummary: state.summarize(), Revision: state.Revision, Body: state.Body, StoredBody: state.StoredBody, IsPermanent: kind.IsPermanent,
	}
	if err := db.Table("users").Select("max(email)").Where("id = ?", state.EditorID).Row().Scan(&item.EditorEmail); err != nil {
		return Item{}, fmt.Errorf("read last editor of %s id=%s: %w", kindName, id, err)
	}
	err = db.Model(&content.Publication{}).
		Select("publications.id, action, email AS editor_email, previous_body IS NOT NULL AS has_previous_version, publications.created_at").
		Joins("LEFT JOIN users ON users.id = editor_id").Where("kind = ? AND item_id = ?", kindName, id).
		Order("publications.id DESC").Limit(maxListedPublicationCount).Scan(&item.Publications).Error
	return item, err
}

func (state itemState) summarize() ItemSummary {
	return ItemSummary{
		Kind: state.Kind, ID: state.ID, Title: state.Title, Subtitle: state.Subtitle, Category: state.Category,
		IsPublished: state.IsPublished, WasPublished: state.WasPublished, HasDraft: state.HasDraft, UpdatedAt: state.UpdatedAt,
	}
}

func readState(db *gorm.DB, kindName, id string) (itemState, error) {
	var state itemState
	err := db.Take(&state, "kind = ? AND id = ?", kindName, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return itemState{}, apperror.New(apperror.NotFound, "%s %q does not exist", kindName, id)
	}
	return state, err
}

func findKind(name string) (*catalog.Kind, error) {
	kind, err := catalog.FindKind(name)
	if err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "%v", err)
	}
	return kind, nil
}
