package editor

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
)

// The subquery runs only for the page's rows, whereas the view's updated_at joins every row.
const summaryColumns = `kind, id, title, subtitle, category, is_published, was_published, has_draft,
	(SELECT updated_at FROM content_drafts WHERE kind = editor_items.kind AND id = editor_items.id)`

var conditionsByStatus = map[string]string{
	"":            "true",
	"published":   "is_published",
	"unpublished": "was_published AND NOT is_published",
	"draft":       "has_draft",
}

// ItemQuery selects one page of items. An empty Kind, Status or Text selects all.
type ItemQuery struct {
	Kind   string
	Status string
	Text   string
	Offset int
	Limit  int
}

// ItemSummary is an item's row in a list.
type ItemSummary struct {
	Kind         string
	ID           string
	Title        string
	Subtitle     string
	Category     string
	IsPublished  bool
	WasPublished bool
	HasDraft     bool
	UpdatedAt    *time.Time
}

// ListItems returns a page of the items whose text contains itemQuery.Text, and their total count.
// A title, spelling or form that equals the text comes first, and then a title that starts with it.
func (service *Service) ListItems(ctx context.Context, itemQuery ItemQuery) ([]ItemSummary, int, error) {
	statusCondition, isKnown := conditionsByStatus[itemQuery.Status]
	if !isKnown {
		return nil, 0, apperror.New(apperror.InvalidRequest, "status %q is unknown", itemQuery.Status)
	}
	query := service.DB.WithContext(ctx).Model(&itemState{}).Where(statusCondition)
	if itemQuery.Kind != "" {
		query = query.Where("kind = ?", itemQuery.Kind)
	}
	order := gorm.Expr("has_draft DESC, kind, sort_order, lower(id), id")
	if text := strings.ToLower(normalizeText(itemQuery.Text)); text != "" {
		query = query.Where("strpos(search_text, ?) > 0", text)
		order = gorm.Expr(`lower(title COLLATE "C") = ? DESC, strpos(concat(E'\n', search_text, E'\n'), ?) > 0 DESC,
			starts_with(lower(title COLLATE "C"), ?) DESC, ?`, text, "\n"+text+"\n", text, order)
	}
	query = query.Session(&gorm.Session{})
	var items []ItemSummary
	var totalCount int64
	err := errors.Join(
		query.Count(&totalCount).Error,
		query.Select(summaryColumns).Order(clause.OrderBy{Expression: order}).Offset(itemQuery.Offset).Limit(itemQuery.Limit).Scan(&items).Error,
	)
	if err != nil {
		return nil, 0, fmt.Errorf("list items: %w", err)
	}
	return items, int(totalCount), nil
}
