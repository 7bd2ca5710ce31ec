package wordrequest

import (
	"context"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"moyna/server/internal/api"
	"moyna/server/internal/database"
)

type requestedWord struct {
	Word            string
	RequestCount    int
	Notes           []string `gorm:"serializer:json"`
	LastRequestedAt time.Time
	DraftID         *string
}

// ListByDemand groups the requests by word, most requested first.
func (service *Service) ListByDemand(ctx context.Context, params api.ListRequestedWordsParams) (api.RequestedWordPage, error) {
	query := service.DB.WithContext(ctx).Table("word_requests").
		Select(`word, count(*) AS request_count, max(created_at) AS last_requested_at, min(entries.id) AS draft_id,
			to_json(coalesce((array_agg(note ORDER BY created_at DESC) FILTER (WHERE note <> ''))[:20], '{}')) AS notes`).
		Joins(`LEFT JOIN (
			SELECT lower(body ->> 'headword') AS headword, min(id) AS id FROM editor_items
			WHERE kind = 'word' AND NOT is_published GROUP BY 1) AS entries ON headword = word`).
		Where("status = ? AND strpos(word, ?) > 0", params.Status, norm.NFC.String(strings.ToLower(params.Q))).
		Group("word").Order("request_count DESC, last_requested_at DESC, word")
	rows, totalCount, err := database.ReadPage[requestedWord](query, params.Offset, params.Limit)
	page := api.RequestedWordPage{Items: make([]api.RequestedWord, len(rows)), TotalCount: totalCount}
	for index, row := range rows {
		page.Items[index] = api.RequestedWord{
			Word: row.Word, RequestCount: row.RequestCount, Notes: row.Notes, LastRequestedAt: row.LastRequestedAt, DraftID: row.DraftID,
		}
	}
	return page, err
}

// Reject resolves the pending requests for word without an entry.
func (service *Service) Reject(ctx context.Context, word string) error {
	return service.DB.WithContext(ctx).Model(&wordRequest{}).Where("word = ? AND status = ?", word, api.WordRequestStatusPending).
		Update("status", api.WordRequestStatusRejected).Error
}
