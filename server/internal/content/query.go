package content

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// SelectPublished starts a query over the published items of kind.
func SelectPublished(db *gorm.DB, kind Kind) *gorm.DB {
	return db.Model(&Item{}).Where("kind = ? AND is_published", kind)
}

// ListPublished decodes every published item of kind, in serving order.
func ListPublished[Value any](db *gorm.DB, kind Kind) ([]Value, error) {
	var bodies []string
	if err := SelectPublished(db, kind).Order("sort_order, id").Pluck("body", &bodies).Error; err != nil {
		return nil, fmt.Errorf("read published items of kind=%s: %w", kind, err)
	}
	values := make([]Value, len(bodies))
	for index, body := range bodies {
		if err := json.Unmarshal([]byte(body), &values[index]); err != nil {
			return nil, fmt.Errorf("decode published item of kind=%s: %w", kind, err)
		}
	}
	return values, nil
}

// FindWordID returns the most basic published entry whose headword or American spelling is the
// lower-case spelling, or "" if there is none.
func FindWordID(db *gorm.DB, spelling string) (string, error) {
	var wordID string
	// The literal kind lets PostgreSQL use the partial indexes.
	err := db.Raw(`
		SELECT id FROM content_items
		WHERE kind = 'word' AND is_published
			AND (lower(body ->> 'headword') = @spelling OR lower(body ->> 'americanSpelling') = @spelling)
		ORDER BY body ->> 'headword' = @spelling DESC, body ->> 'cefr', id LIMIT 1`,
		sql.Named("spelling", spelling)).Scan(&wordID).Error
	if err != nil {
		return "", fmt.Errorf("find word by spelling: %w", err)
	}
	return wordID, nil
}

// ReadVersion returns a number that rises with every change to the published content.
func ReadVersion(db *gorm.DB) (int, error) {
	var version int
	if err := db.Raw("SELECT version FROM content_version").Scan(&version).Error; err != nil {
		return 0, fmt.Errorf("read content version: %w", err)
	}
	return version, nil
}
