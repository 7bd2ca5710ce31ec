package database

import (
	"fmt"

	"gorm.io/gorm"
)

// ReadPage returns one page of an ordered query, and the row count of the whole query.
func ReadPage[Row any](query *gorm.DB, offset, limit int) ([]Row, int, error) {
	query = query.Session(&gorm.Session{})
	var totalCount int64
	if err := query.Session(&gorm.Session{NewDB: true}).Table("(?) AS rows", query).Count(&totalCount).Error; err != nil {
		return nil, 0, fmt.Errorf("count rows: %w", err)
	}
	rows := []Row{}
	if err := query.Offset(offset).Limit(limit).Scan(&rows).Error; err != nil {
		return nil, 0, fmt.Errorf("read rows at offset=%d: %w", offset, err)
	}
	return rows, int(totalCount), nil
}
