// Package recordsync stores the records that a user's devices share, without interpreting them.
// A device may write only after it has read every change, so merging happens in the app and no
// write overwrites one that its author has not seen.
package recordsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

// pageLimit gives about 8 KB compressed, which is all that a dropped 2G connection wastes.
var pageLimit = PageLimit{RecordCount: 500, ByteCount: 96 << 10}

// Status is the outcome of an exchange.
type Status string

const (
	// StatusStored means that the device had read every change, and its records were written.
	StatusStored Status = "stored"
	// StatusBehind means that nothing was written, and the result holds changes to merge first.
	StatusBehind Status = "behind"
	// StatusReset means that the cursor was never issued to the device, as after a database restore.
	StatusReset Status = "reset"
)

// Service exchanges records.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

// Request holds a device's changed records, and the cursor up to which it has read.
type Request struct {
	DeviceID uuid.UUID
	Cursor   int64
	Records  []Record
}

// Result tells a device what became of its request.
type Result struct {
	Page
	Status          Status
	RejectedIndexes []int
	HasOtherDevices bool
}

// ExchangeRecords returns the next page of changes, or stores request.Records if there are none.
func (service *Service) ExchangeRecords(ctx context.Context, userID uuid.UUID, request Request) (Result, error) {
	if err := validateDistinctIDs(request.Records); err != nil {
		return Result{}, err
	}
	now := service.Clock()
	var result Result
	err := database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) error {
		devices, err := loadDevices(tx, userID, request.DeviceID)
		if err != nil {
			return err
		}
		if request.Cursor > devices.current.IssuedCursor {
			result = Result{Status: StatusReset}
			return nil
		}
		if result, err = readOrWrite(tx, userID, request); err != nil {
			return err
		}
		result.HasOtherDevices = devices.hasActiveOthers(now)
		return devices.saveIssuedCursor(tx, result.Cursor, now)
	})
	if err != nil {
		return Result{}, fmt.Errorf("exchange records of user_id=%s: %w", userID, err)
	}
	return result, nil
}

func readOrWrite(tx *gorm.DB, userID uuid.UUID, request Request) (Result, error) {
	log, err := OpenLog(tx, userID)
	if err != nil {
		return Result{}, err
	}
	if request.Cursor < log.GetVersion() {
		page, err := log.ReadPage(request.Cursor, pageLimit)
		return Result{Status: StatusBehind, Page: page}, err
	}
	rejectedIndexes, err := log.Write(request.Records)
	return Result{Status: StatusStored, Page: Page{Cursor: log.GetVersion()}, RejectedIndexes: rejectedIndexes}, err
}

func validateDistinctIDs(records []Record) error {
	seenIDs := make(map[RecordID]bool, len(records))
	for index, record := range records {
		if seenIDs[record.RecordID] {
			return apperror.New(apperror.InvalidRequest, "records.%d repeats collection=%s key=%q", index, record.Collection, record.Key)
		}
		seenIDs[record.RecordID] = true
	}
	return nil
}
