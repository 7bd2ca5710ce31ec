package editor

import (
	"context"
	"database/sql"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm/clause"

	"moyna/server/internal/api"
	"moyna/server/internal/database"
)

const (
	titleSQL = `coalesce(body ->> 'headword', body ->> 'titleEn', body ->> 'title', body -> 'lines' ->> 0,
		body -> 'options' ->> least(greatest((body ->> 'answerIndex')::numeric, 0), 3)::integer, '')`
	summarySQL = `kind, id, is_published, was_published, has_draft, updated_at, ` + titleSQL + ` AS title,
		coalesce(body ->> 'meaningBn', body ->> 'titleBn', body ->> 'tipBn', '') AS subtitle,
		coalesce(body ->> 'pos', body ->> 'cefr', body ->> 'category', body ->> 'contrast', body ->> 'sound',
			body ->> 'sponsorName', upper(translate(body ->> 'exams', '[]",', '    ')), '') AS category`
	// An entry's examples would match most searches, so only its headword and meaning count.
	matchSQL = `strpos(lower(body::text), @text) > 0
		AND (kind <> 'word' OR strpos(lower(concat_ws(' ', body ->> 'headword', body ->> 'meaningBn')), @text) > 0)`
)

var statusConditions = map[api.ListItemsParamsStatus]string{
	api.ListItemsParamsStatusPublished:   "is_published",
	api.ListItemsParamsStatusUnpublished: "was_published AND NOT is_published",
	api.ListItemsParamsStatusDraft:       "has_draft",
}

// ListItems returns the items whose text contains params.Q. Ids that start with it come first.
func (service *Service) ListItems(ctx context.Context, params api.ListItemsParams) (api.ItemPage, error) {
	query := service.DB.WithContext(ctx).Table("editor_items").Select(summarySQL).
		Where("kind IN ?", slices.Collect(maps.Keys(decodersByKind)))
	if params.Kind != nil {
		query = query.Where("kind = ?", *params.Kind)
	}
	if params.Status != nil {
		query = query.Where(statusConditions[*params.Status])
	}
	text := strings.ToLower(normalizeText(params.Q))
	if text != "" {
		query = query.Where(matchSQL, sql.Named("text", text))
	}
	query = query.Order(clause.OrderBy{Expression: clause.Expr{
		SQL:  "starts_with(lower(id), ?) DESC, starts_with(lower(id), ?) DESC, has_draft DESC, kind, sort_order, lower(id), id",
		Vars: []any{text + ":", text},
	}})
	items, totalCount, err := database.ReadPage[api.ItemSummary](query, params.Offset, params.Limit)
	return api.ItemPage{Items: items, TotalCount: totalCount}, err
}
