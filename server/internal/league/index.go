package league

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const (
	// completeMarker is a member of the sorted set, so it cannot outlive a flush or an eviction.
	// Its score is the negated Unix time of the last reconciliation, which ranks below every user.
	completeMarker = "complete"
	changeChannel  = "league:changed"
	indexLifetime  = 15 * calendar.Day
)

func (service *Service) buildIndexKey(weekID string) string {
	return service.Redis.BuildKey("league:" + weekID)
}

// encodeMember returns the id's bytes, which Redis orders as PostgreSQL orders the uuid.
func encodeMember(userID uuid.UUID) string {
	return string(userID[:])
}

// addToIndex writes absolute scores. Scores only rise, so GT makes the order of writes irrelevant.
func (service *Service) addToIndex(ctx context.Context, pipeline redis.Pipeliner, weekID string, rows []WeeklyScore) {
	members := make([]redis.Z, len(rows))
	for index, row := range rows {
		members[index] = redis.Z{Score: float64(row.Score), Member: encodeMember(row.UserID)}
	}
	pipeline.ZAddGT(ctx, service.buildIndexKey(weekID), members...)
	pipeline.ExpireNX(ctx, service.buildIndexKey(weekID), indexLifetime)
}

// PublishScore indexes a committed score and notifies every replica.
func (service *Service) PublishScore(ctx context.Context, row WeeklyScore) {
	if row.IsExcluded {
		return
	}
	pipeline := service.Redis.Pipeline()
	service.addToIndex(ctx, pipeline, row.WeekID, []WeeklyScore{row})
	service.executeAndAnnounce(ctx, pipeline)
}

// RemoveUser removes a deleted or excluded user from the index and notifies every replica.
func (service *Service) RemoveUser(ctx context.Context, userID uuid.UUID) {
	pipeline := service.Redis.Pipeline()
	for _, week := range service.listIndexedWeeks() {
		pipeline.ZRem(ctx, service.buildIndexKey(week.ID), encodeMember(userID))
	}
	service.executeAndAnnounce(ctx, pipeline)
}

// AnnounceChange makes every replica refresh its live connections.
func (service *Service) AnnounceChange(ctx context.Context) {
	service.executeAndAnnounce(ctx, service.Redis.Pipeline())
}

// executeAndAnnounce only logs a failure: the change is committed, and Reconcile repairs the index.
func (service *Service) executeAndAnnounce(ctx context.Context, pipeline redis.Pipeliner) {
	pipeline.Publish(ctx, service.Redis.BuildKey(changeChannel), "")
	if err := database.ExecutePipeline(ctx, pipeline); err != nil {
		slog.WarnContext(ctx, "league index not updated", "error", err)
	}
}

func (service *Service) listIndexedWeeks() []calendar.Week {
	week := calendar.GetWeek(service.Clock())
	return []calendar.Week{week, week.GetPrevious()}
}
