package content

import (
	"context"
	"database/sql"
	"strings"

	"moyna/server/internal/catalog"
)

// LookUpWords returns the published entries that have spelling as their headword, American spelling
// or inflected form, in any letter case. With includesPhrases, the phrases that begin with a verb
// among them follow.
func (service *Service) LookUpWords(ctx context.Context, spelling string, includesPhrases bool) ([]catalog.Word, error) {
	db := service.DB.WithContext(ctx)
	// The literal kind lets PostgreSQL use the partial indexes.
	words, err := ListPublished[catalog.Word](db.Where(`kind = 'word' AND (lower(body ->> 'headword') = @spelling
		OR lower(body ->> 'americanSpelling') = @spelling
		OR lower(body ->> 'inflectedForms')::jsonb @> jsonb_build_array(CAST(@spelling AS text)))`,
		sql.Named("spelling", strings.ToLower(spelling))), catalog.KindWord)
	if err != nil || !includesPhrases {
		return words, err
	}
	entries := words
	for _, word := range words {
		if word.POS != "verb" {
			continue
		}
		// An id begins with its headword, and "!" is the character after the space.
		phrases, err := ListPublished[catalog.Word](db.Where("id > ? AND id < ?", word.Headword+" ", word.Headword+"!"), catalog.KindWord)
		if err != nil {
			return nil, err
		}
		entries = append(entries, phrases...)
	}
	return entries, nil
}
