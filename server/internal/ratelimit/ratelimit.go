// Package ratelimit limits request rates across replicas with fixed windows in Redis.
package ratelimit

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

// Limiter allows Limit requests per key in each Window.
type Limiter struct {
	Redis  database.Redis
	Clock  calendar.Clock
	Limit  int64
	Window time.Duration
}

// CountRequest returns a RateLimited error past the limit. It allows requests while Redis is down.
func (limiter Limiter) CountRequest(ctx context.Context, key string) error {
	now := limiter.Clock()
	windowStart := now.Truncate(limiter.Window)
	redisKey := limiter.Redis.BuildKey(fmt.Sprintf("rate:%s:%d", key, windowStart.Unix()))

	pipeline := limiter.Redis.TxPipeline()
	requestCount := pipeline.Incr(ctx, redisKey)
	pipeline.ExpireNX(ctx, redisKey, limiter.Window)
	if err := database.ExecutePipeline(ctx, pipeline); err != nil {
		slog.WarnContext(ctx, "rate limit not checked", "error", err)
		return nil
	}
	if requestCount.Val() > limiter.Limit {
		return apperror.New(apperror.RateLimited, "more than %d requests in %s", limiter.Limit, limiter.Window).
			WithRetryAfter(windowStart.Add(limiter.Window).Sub(now))
	}
	return nil
}
