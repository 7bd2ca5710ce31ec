package content

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// SelectPublished starts a query over the published items of kind.
func SelectPublished(db *gorm.DB, kind string) *gorm.DB {
	return db.Model(&Item{}).Where("kind = ? AND is_published", kind)
}

// ListPublished decodes every published item of kind, in serving order.
func ListPublished[Value any](db *gorm.DB, kind string) ([]Value, error) {
	bodies, err := readBodies(SelectPublished(db, kind))
	if err != nil {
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

// readBodies returns the bodies that query selects, in serving order.
func readBodies(query *gorm.DB) (bodies []string, err error) {
	err = query.Order("sort_order, id").Pluck("body", &bodies).Error
	return bodies, err
}

// FindWordID returns the most basic published entry whose headword or American spelling is the
// lower-case spelling, or "" if there is none.
func FindWordID(db *gorm.DB, spelling string) (string, error) {
	var wordID string
	// The literal kind lets PostgreSQL use the partial indexes.
	err := db.Model(&Item{}).Select("id").Where("kind = 'word' AND is_published").
		Where("lower(body ->> 'headword') = ? OR lower(body ->> 'americanSpelling') = ?", spelling, spelling).
		Order(clause.OrderBy{Expression: gorm.Expr("body ->> 'headword' = ? DESC, body ->> 'cefr', id", spelling)}).
		Limit(1).Scan(&wordID).Error
	if err != nil {
		return "", fmt.Errorf("find word by spelling: %w", err)
	}
	return wordID, nil
}

// ReadVersion returns a number that rises with every change to the published content.
func ReadVersion(db *gorm.DB) (int, error) {
	var version int
	if err := db.Table("content_version").Select("version").Scan(&version).Error; err != nil {
		return 0, fmt.Errorf("read content version: %w", err)
	}
	return version, nil
}
