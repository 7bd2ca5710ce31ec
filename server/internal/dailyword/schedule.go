package dailyword

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
)

// editableDayCount covers today and the following year.
const editableDayCount = 366

// ListScheduled returns the upcoming words, and those that editors set for later dates.
func (service *Service) ListScheduled(ctx context.Context) ([]DailyWord, error) {
	if _, err := service.ListUpcoming(ctx); err != nil {
		return nil, err
	}
	return readSchedule(service.DB.WithContext(ctx), listDates(service.Clock(), editableDayCount))
}

// Schedule sets the word of a future date to any published entry, unless its word is no longer replacedWordID.
func (service *Service) Schedule(ctx context.Context, date, wordID, replacedWordID string) error {
	dates := listDates(service.Clock(), editableDayCount)[1:]
	if !slices.Contains(dates, date) {
		return apperror.New(apperror.InvalidRequest, "date is %s, expected %s to %s", date, dates[0], dates[len(dates)-1])
	}
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, scheduleLockKey); err != nil {
			return err
		}
		current, err := readSchedule(tx, []string{date})
		if err != nil {
			return err
		}
		if len(current) > 0 && current[0].Word.ID != replacedWordID {
			return apperror.New(apperror.Conflict, "the word of %s has changed to %q", date, current[0].Word.Headword)
		}
		row := scheduleRow{Date: date, WordID: wordID}
		err = content.SelectPublished(tx, catalog.KindWord).Select("body ->> 'headword'").
			Where("id = ?", wordID).Scan(&row.Headword).Error
		if err != nil {
			return err
		}
		if row.Headword == "" {
			return apperror.New(apperror.NotFound, "wordId %q is not a published entry", wordID)
		}
		return writeSchedule(tx, []scheduleRow{row})
	})
}
