package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

// pipelineTimeout leaves a request the time to fall back to PostgreSQL when Redis does not respond.
const pipelineTimeout = time.Second

// Redis is a client with the key prefix of one PostgreSQL database.
type Redis struct {
	*redis.Client
	Namespace string
}

// BuildKey returns name inside the namespace.
func (r Redis) BuildKey(name string) string {
	return r.Namespace + ":" + name
}

// ExecutePipeline runs commands that a request waits for, within pipelineTimeout.
func ExecutePipeline(ctx context.Context, pipeline redis.Pipeliner) error {
	ctx, cancel := context.WithTimeout(ctx, pipelineTimeout)
	defer cancel()
	_, err := pipeline.Exec(ctx)
	return err
}

// redisLogger demotes the client's retry messages, since callers log the final error.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}

func init() {
	redis.SetLogger(redisLogger{})
}

// OpenRedis connects to Redis. db must be migrated, because it holds the namespace.
func OpenRedis(ctx context.Context, redisURL string, db *gorm.DB) (Redis, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return Redis{}, errors.New("REDIS_URL is not a valid Redis URL")
	}
	// Requests fall back to PostgreSQL, so they must not wait long for Redis.
	options.DialTimeout = time.Second
	options.MaxRetries = 1
	options.ContextTimeoutEnabled = true

	var installationID string
	if err := db.WithContext(ctx).Raw("SELECT id FROM installation").Scan(&installationID).Error; err != nil {
		return Redis{}, fmt.Errorf("read installation id: %w", err)
	}
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		_ = client.Close()
		return Redis{}, fmt.Errorf("REDIS_URL: cannot connect to Redis at %s: %w", options.Addr, err)
	}
	return Redis{Client: client, Namespace: "moyna-" + installationID}, nil
}
