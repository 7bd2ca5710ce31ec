package dailyword

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
)

// editableDayCount covers today and the following year.
const editableDayCount = 366

// ListScheduled returns the upcoming words, and those that editors set for later dates.
func (service *Service) ListScheduled(ctx context.Context) ([]api.DailyWord, error) {
	if _, err := service.ListUpcoming(ctx); err != nil {
		return nil, err
	}
	return readSchedule(service.DB.WithContext(ctx), listDates(service.Clock(), editableDayCount))
}

// Schedule sets the word of a future date to any published entry.
func (service *Service) Schedule(ctx context.Context, schedule api.WordSchedule) error {
	dates := listDates(service.Clock(), editableDayCount)[1:]
	if !slices.Contains(dates, schedule.Date) {
		return apperror.New(apperror.InvalidRequest, "date is %s, expected %s to %s", schedule.Date, dates[0], dates[len(dates)-1])
	}
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, scheduleLockKey); err != nil {
			return err
		}
		current, err := readSchedule(tx, []string{schedule.Date})
		if err != nil {
			return err
		}
		if len(current) > 0 && current[0].Word.ID != schedule.ReplacedWordID {
			return apperror.New(apperror.Conflict, "the word of %s has changed to %q", schedule.Date, current[0].Word.Headword)
		}
		row := dailyWord{Date: schedule.Date, WordID: schedule.WordID}
		err = content.SelectPublished(tx, content.KindWord).Select("body ->> 'headword'").
			Where("id = ?", schedule.WordID).Scan(&row.Headword).Error
		if err != nil {
			return err
		}
		if row.Headword == "" {
			return apperror.New(apperror.NotFound, "wordId %q is not a published entry", schedule.WordID)
		}
		return writeSchedule(tx, []dailyWord{row})
	})
}
