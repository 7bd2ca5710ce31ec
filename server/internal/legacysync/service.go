// Package legacysync serves POST /sync, with which version 1.0 of the app exchanges five fixed
// kinds of record. It keeps them in the same log as current apps do, so both can share an account.
// Since that app does not merge, the server does: per record, the later updatedAt wins.
package legacysync

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
	"moyna/server/internal/recordsync"
)

// The collections, as the app names them.
const (
	Mistakes  = "mistakes"
	Bookmarks = "bookmarks"
	Badges    = "badges"
	Hearts    = "hearts"
	Settings  = "settings"
	Streak    = "streak"
)

// SingleRecordKey is the key in a collection that has one record.
const SingleRecordKey = "current"

// The app asks for the next page at its next sync.
var pageLimit = recordsync.PageLimit{RecordCount: 1000, ByteCount: 320 << 10}

// Service merges records.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

// SyncRecords merges records. It returns a page of the changes after cursor, to which it adds the
// winner of each record sent, and the hearts and settings.
func (service *Service) SyncRecords(
	ctx context.Context, userID uuid.UUID, cursor int64, records []recordsync.Record,
) (page recordsync.Page, err error) {
	err = database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		log, err := recordsync.OpenLog(tx, userID)
		if err != nil {
			return err
		}
		if cursor > log.GetVersion() {
			// The cursor is from before a database restore, so the device needs every record.
			cursor = 0
		}
		winners, err := writeWinners(log, records, service.Clock())
		if err != nil {
			return err
		}
		if page, err = log.ReadPage(cursor, pageLimit, Mistakes, Bookmarks, Badges); err != nil {
			return err
		}
		for _, record := range page.Records {
			delete(winners, record.RecordID)
		}
		for id, value := range winners {
			page.Records = append(page.Records, recordsync.Record{RecordID: id, Value: value})
		}
		return nil
	})
	if err != nil {
		return recordsync.Page{}, fmt.Errorf("sync user_id=%s: %w", userID, err)
	}
	return page, nil
}

func writeWinners(log *recordsync.Log, records []recordsync.Record, now time.Time) (map[recordsync.RecordID]json.RawMessage, error) {
	ids := []recordsync.RecordID{{Collection: Hearts, Key: SingleRecordKey}, {Collection: Settings, Key: SingleRecordKey}}
	for _, record := range records {
		ids = append(ids, record.RecordID)
	}
	winners, err := log.ReadValues(ids)
	if err != nil {
		return nil, err
	}
	changes := map[recordsync.RecordID]recordsync.Record{}
	for _, record := range records {
		value, err := mergeValue(record, winners[record.RecordID], now)
		if err != nil {
			return nil, err
		}
		if value != nil {
			winners[record.RecordID] = value
			changes[record.RecordID] = recordsync.Record{RecordID: record.RecordID, Value: value}
		}
	}
	rejectedIndexes, err := log.Write(slices.Collect(maps.Values(changes)))
	if len(rejectedIndexes) > 0 {
		return nil, apperror.New(apperror.InvalidRequest, "%d records exceed the user's storage limit", len(rejectedIndexes))
	}
	return winners, err
}
