package recordsync

import (
	"encoding/json"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	maxKeyLength      = 200
	maxValueByteCount = 64 << 10
	maxUserByteCount  = 16 << 20
	// rowOverheadByteCount makes maxUserByteCount bound the number of rows too.
	rowOverheadByteCount = 100
)

// RecordID identifies one of a user's records.
type RecordID struct {
	Collection string
	Key        string
}

// Record holds a JSON object that only the app interprets.
type Record struct {
	RecordID
	Value json.RawMessage
}

type syncedRecord struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	Collection string    `gorm:"primaryKey"`
	Key        string    `gorm:"primaryKey"`
	Value      string
	ByteCount  int
	Version    int64
}

func (row syncedRecord) convertToRecord() Record {
	return Record{RecordID{row.Collection, row.Key}, json.RawMessage(row.Value)}
}

type recordLog struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Version   int64
	ByteCount int
}

// Log is one user's records, in the order of their latest change.
type Log struct {
	tx   *gorm.DB
	head recordLog
}

// OpenLog requires that tx holds the user's lock.
func OpenLog(tx *gorm.DB, userID uuid.UUID) (*Log, error) {
	log := &Log{tx: tx, head: recordLog{UserID: userID}}
	if err := tx.Find(&log.head).Error; err != nil {
		return nil, fmt.Errorf("read record log: %w", err)
	}
	return log, nil
}

// GetVersion returns the version of the latest change, or 0.
func (log *Log) GetVersion() int64 {
	return log.head.Version
}

// PageLimit bounds a page, which has at least one record whatever its size.
type PageLimit struct {
	RecordCount int
	ByteCount   int
}

// Page holds consecutive changes. Cursor is where the next page starts.
type Page struct {
	Records []Record
	Cursor  int64
	HasMore bool
}

// ReadPage returns the changes after cursor. With no collections, it reads all of them.
func (log *Log) ReadPage(cursor int64, limit PageLimit, collections ...string) (Page, error) {
	changes := log.selectRecords().Where("version > ?", cursor).Order("version")
	if len(collections) > 0 {
		changes = changes.Where("collection IN ?", collections)
	}
	changes = changes.Session(&gorm.Session{})

	// Sizes are read first, so that values beyond the limit are never loaded.
	var sizes, rows []syncedRecord
	if err := changes.Select("byte_count").Limit(limit.RecordCount + 1).Find(&sizes).Error; err != nil {
		return Page{}, fmt.Errorf("read record sizes after cursor=%d: %w", cursor, err)
	}
	recordCount, byteCount := 0, 0
	for recordCount < min(len(sizes), limit.RecordCount) && byteCount < limit.ByteCount {
		byteCount += sizes[recordCount].ByteCount
		recordCount++
	}
	if err := changes.Limit(recordCount).Find(&rows).Error; err != nil {
		return Page{}, fmt.Errorf("read records after cursor=%d: %w", cursor, err)
	}

	page := Page{Cursor: log.head.Version, HasMore: recordCount < len(sizes)}
	for _, row := range rows {
		page.Records = append(page.Records, row.convertToRecord())
	}
	if page.HasMore {
		page.Cursor = rows[len(rows)-1].Version
	}
	return page, nil
}

// ReadValues returns the values of those ids that are stored.
func (log *Log) ReadValues(ids []RecordID) (map[RecordID]json.RawMessage, error) {
	rows, err := log.readRows(ids, "value")
	values := make(map[RecordID]json.RawMessage, len(rows))
	for id, row := range rows {
		values[id] = json.RawMessage(row.Value)
	}
	return values, err
}

// Write stores records, whose ids are distinct, and returns the indexes of those that exceed a limit.
func (log *Log) Write(records []Record) (rejectedIndexes []int, err error) {
	var ids []RecordID
	for _, record := range records {
		if isWithinLimits(record) {
			ids = append(ids, record.RecordID)
		}
	}
	storedRows, err := log.readRows(ids, "byte_count")
	if err != nil {
		return nil, err
	}
	var rows []syncedRecord
	for index, record := range records {
		byteCount := len(record.Key) + len(record.Value) + rowOverheadByteCount
		addedByteCount := byteCount - storedRows[record.RecordID].ByteCount
		if !isWithinLimits(record) || (addedByteCount > 0 && log.head.ByteCount+addedByteCount > maxUserByteCount) {
			rejectedIndexes = append(rejectedIndexes, index)
			continue
		}
		log.head.Version++
		log.head.ByteCount += addedByteCount
		rows = append(rows, syncedRecord{
			UserID: log.head.UserID, Collection: record.Collection, Key: record.Key,
			Value: string(record.Value), ByteCount: byteCount, Version: log.head.Version,
		})
	}
	if len(rows) == 0 {
		return rejectedIndexes, nil
	}
	if err := upsertRows(log.tx, rows); err != nil {
		return nil, err
	}
	return rejectedIndexes, upsertRows(log.tx, &log.head)
}

func isWithinLimits(record Record) bool {
	return len(record.Value) <= maxValueByteCount && utf8.RuneCountInString(record.Key) <= maxKeyLength &&
		!strings.ContainsRune(record.Key, 0)
}

func (log *Log) selectRecords() *gorm.DB {
	return log.tx.Model(&syncedRecord{}).Where("user_id = ?", log.head.UserID)
}

// readRows reads one column besides the id.
func (log *Log) readRows(ids []RecordID, column string) (map[RecordID]syncedRecord, error) {
	rowsByID := map[RecordID]syncedRecord{}
	if len(ids) == 0 {
		return rowsByID, nil
	}
	pairs := make([][]any, len(ids))
	for index, id := range ids {
		pairs[index] = []any{id.Collection, id.Key}
	}
	var rows []syncedRecord
	if err := log.selectRecords().Select("collection", "key", column).Find(&rows, "(collection, key) IN ?", pairs).Error; err != nil {
		return nil, fmt.Errorf("read %d records: %w", len(ids), err)
	}
	for _, row := range rows {
		rowsByID[RecordID{row.Collection, row.Key}] = row
	}
	return rowsByID, nil
}

func upsertRows(tx *gorm.DB, rows any) error {
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(rows).Error; err != nil {
		return fmt.Errorf("write %T: %w", rows, err)
	}
	return nil
}

// SelectKeys returns a subquery for the keys of a collection's records that are not marked isDeleted.
func SelectKeys(db *gorm.DB, userID uuid.UUID, collection string) *gorm.DB {
	return db.Model(&syncedRecord{}).Select("key").
		Where("user_id = ? AND collection = ? AND value ->> 'isDeleted' IS DISTINCT FROM 'true'", userID, collection)
}
