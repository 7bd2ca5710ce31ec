// Package devicesync merges the records that a user's devices change offline. Per record the later
// updatedAt wins, and the stored record wins a tie. A per-user version number is the cursor.
package devicesync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const maxRequestRecordCount = 500

// Service merges records.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

// progressRow holds the records that a user has one of.
type progressRow struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	SyncVersion int
	Hearts      *api.Hearts   `gorm:"serializer:json"`
	Settings    *api.Settings `gorm:"serializer:json"`
	Streak      *api.Streak   `gorm:"serializer:json"`
}

func (progressRow) TableName() string {
	return "progress"
}

// merger applies one request inside the user's transaction.
type merger struct {
	tx         *gorm.DB
	userID     uuid.UUID
	now        time.Time
	cursor     int
	newVersion int
}

// Sync merges request and returns what the device lacks.
func (service *Service) Sync(ctx context.Context, userID uuid.UUID, request api.SyncRequest) (api.SyncResponse, error) {
	if recordCount := len(request.Mistakes) + len(request.Bookmarks); recordCount > maxRequestRecordCount {
		return api.SyncResponse{}, apperror.New(apperror.InvalidRequest,
			"mistakes and bookmarks have %d records, expected at most %d", recordCount, maxRequestRecordCount)
	}
	var response api.SyncResponse
	err := database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) (err error) {
		row := progressRow{UserID: userID}
		if err := tx.Find(&row).Error; err != nil {
			return err
		}
		m := merger{tx: tx, userID: userID, now: service.Clock(), cursor: request.Cursor, newVersion: row.SyncVersion + 1}
		if request.Cursor > row.SyncVersion {
			// The cursor is from before a database restore, so the device needs every record.
			m.cursor = 0
		}
		if err := m.mergeProgress(&row, request); err != nil {
			return err
		}
		response = api.SyncResponse{Cursor: row.SyncVersion, Hearts: row.Hearts, Settings: row.Settings}
		if response.Mistakes, err = m.mergeMistakes(request.Mistakes); err != nil {
			return err
		}
		if response.Bookmarks, err = m.mergeBookmarks(request.Bookmarks); err != nil {
			return err
		}
		response.Badges, err = m.mergeBadges(request.Badges)
		return err
	})
	if err != nil {
		return api.SyncResponse{}, fmt.Errorf("sync user_id=%s: %w", userID, err)
	}
	return response, nil
}

func (m merger) mergeProgress(row *progressRow, request api.SyncRequest) error {
	if hearts := request.Hearts; hearts != nil {
		hearts.UpdatedAt = calendar.Clamp(hearts.UpdatedAt, m.now)
		if hearts.RefillAt != nil {
			hearts.RefillAt = new(m.clampSchedule(*hearts.RefillAt))
		}
		if row.Hearts == nil || hearts.UpdatedAt.After(row.Hearts.UpdatedAt) {
			row.Hearts = hearts
		}
	}
	if settings := request.Settings; settings != nil {
		settings.UpdatedAt = calendar.Clamp(settings.UpdatedAt, m.now)
		if row.Settings == nil || settings.UpdatedAt.After(row.Settings.UpdatedAt) {
			row.Settings = settings
		}
	}
	if streak := request.Streak; streak != nil {
		if row.Streak != nil {
			streak.LongestStreak = max(streak.LongestStreak, row.Streak.LongestStreak)
		}
		row.Streak = streak
	}
	row.SyncVersion = m.newVersion
	return m.tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"sync_version", "hearts", "settings", "streak"}),
	}).Create(row).Error
}

// clampSchedule bounds an instant that may lie ahead. The app applies the exact limits.
func (m merger) clampSchedule(instant time.Time) time.Time {
	return calendar.Clamp(instant, m.now.AddDate(1, 0, 0))
}
