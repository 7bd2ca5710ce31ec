package league

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const (
	// reconcileOverlap covers transactions in flight and clock differences between replicas.
	reconcileOverlap = 2 * time.Minute
	indexBatchSize   = 5000
	buildMarker      = "building"
)

// completeIndexScript sets the complete marker only if the index survived since the copy began.
var completeIndexScript = redis.NewScript(`
	if redis.call('ZREM', KEYS[1], ARGV[1]) == 1 then
		redis.call('ZADD', KEYS[1], ARGV[3], ARGV[2])
		redis.call('EXPIRE', KEYS[1], ARGV[4])
	end
	return 0`)

// Reconcile brings the indexes of this week and last week in line with PostgreSQL.
func (service *Service) Reconcile(ctx context.Context) error {
	// The transaction only holds the lock that keeps replicas from copying at the same time.
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "league index"); err != nil {
			return err
		}
		for _, week := range service.listIndexedWeeks() {
			if err := service.reconcileWeek(ctx, week.ID); err != nil {
				return fmt.Errorf("reconcile league index of week_id=%s: %w", week.ID, err)
			}
		}
		return nil
	})
}

// RollOver removes the weeks before last week and indexes the new one. No result depends on it.
func (service *Service) RollOver(ctx context.Context) error {
	lastWeek := calendar.GetWeek(service.Clock()).GetPrevious()
	if err := service.DB.WithContext(ctx).Delete(&WeeklyScore{}, "week_id < ?", lastWeek.ID).Error; err != nil {
		return fmt.Errorf("delete scores before week_id=%s: %w", lastWeek.ID, err)
	}
	if err := service.Redis.Unlink(ctx, service.buildIndexKey(lastWeek.GetPrevious().ID)).Err(); err != nil {
		return fmt.Errorf("delete league index before week_id=%s: %w", lastWeek.ID, err)
	}
	return service.Reconcile(ctx)
}

func (service *Service) reconcileWeek(ctx context.Context, weekID string) error {
	key, startedAt := service.buildIndexKey(weekID), service.Clock()
	if err := service.dropIndexWithDeletedUsers(ctx, weekID); err != nil {
		return err
	}
	if err := service.Redis.ZAdd(ctx, key, redis.Z{Member: buildMarker}).Err(); err != nil {
		return err
	}
	// Without the marker the score is 0, so every row since the Unix epoch is copied.
	markerScore, err := service.Redis.ZScore(ctx, key, completeMarker).Result()
	if err != nil && !errors.Is(err, redis.Nil) {
		return err
	}
	if err := service.copyScores(ctx, weekID, time.Unix(int64(-markerScore), 0).Add(-reconcileOverlap)); err != nil {
		return err
	}
	return completeIndexScript.Run(ctx, service.Redis, []string{key},
		buildMarker, completeMarker, -startedAt.Unix(), int(indexLifetime.Seconds())).Err()
}

// dropIndexWithDeletedUsers forces a rebuild if the index has more users than PostgreSQL.
func (service *Service) dropIndexWithDeletedUsers(ctx context.Context, weekID string) error {
	memberCount, err := service.Redis.ZCount(ctx, service.buildIndexKey(weekID), "(0", "+inf").Result()
	if err != nil {
		return err
	}
	var rowCount int64
	if err := service.selectWeek(ctx, weekID).Count(&rowCount).Error; err != nil {
		return err
	}
	if memberCount > rowCount {
		return service.Redis.Unlink(ctx, service.buildIndexKey(weekID)).Err()
	}
	return nil
}

func (service *Service) copyScores(ctx context.Context, weekID string, reachedSince time.Time) error {
	for lastUserID := uuid.Nil; ; {
		var rows []WeeklyScore
		err := service.selectWeek(ctx, weekID).Select("user_id", "score").
			Where("reached_at >= ? AND user_id > ?", reachedSince, lastUserID).
			Order("user_id").Limit(indexBatchSize).Find(&rows).Error
		if err != nil || len(rows) == 0 {
			return err
		}
		pipeline := service.Redis.Pipeline()
		service.addToIndex(ctx, pipeline, weekID, rows)
		if _, err := pipeline.Exec(ctx); err != nil {
			return err
		}
		lastUserID = rows[len(rows)-1].UserID
	}
}
