// Package jobs runs periodic work through asynq. Every replica schedules every job, and a missed
// run is never replayed, so each job is idempotent and finds its own work in PostgreSQL.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	goredis "github.com/redis/go-redis/v9"

	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const (
	workerCount = 2
	jobTimeout  = 10 * time.Minute
	// uniquePeriod drops the copies that other replicas enqueue for the same run.
	uniquePeriod  = 30 * time.Second
	maxRetryCount = 3
)

// Job is a function with a cron schedule in Dhaka time. It also runs once at start-up.
type Job struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context) error
}

// Run schedules and processes jobs until ctx is cancelled.
func Run(ctx context.Context, redis database.Redis, jobs []Job) error {
	scheduler := asynq.NewScheduler(connector{redis.Options()}, &asynq.SchedulerOpts{Location: calendar.Dhaka, Logger: asynqLogger{}})
	client := asynq.NewClientFromRedisClient(redis.Client)
	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		task := asynq.NewTask(job.Name, nil, asynq.Queue(redis.Namespace),
			asynq.Unique(uniquePeriod), asynq.Timeout(jobTimeout), asynq.MaxRetry(maxRetryCount))
		if _, err := scheduler.Register(job.Schedule, task); err != nil {
			return fmt.Errorf("schedule job name=%s: %w", job.Name, err)
		}
		if _, err := client.Enqueue(task); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue job name=%s: %w", job.Name, err)
		}
	}
	server := asynq.NewServer(connector{redis.Options()}, asynq.Config{
		Concurrency: workerCount,
		Queues:      map[string]int{redis.Namespace: 1},
		Logger:      asynqLogger{},
		BaseContext: func() context.Context { return ctx },
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			if ctx.Err() == nil {
				slog.Error("job failed", "job", task.Type(), "error", err)
			}
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// connector gives asynq clients of its own, which it closes on shutdown.
type connector struct {
	options *goredis.Options
}

func (c connector) MakeRedisClient() any {
	return goredis.NewClient(new(*c.options))
}

// asynqLogger adapts slog. asynq's informational messages only narrate start-up and shutdown.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Info(arguments ...any)  { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (asynqLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
func (asynqLogger) Fatal(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
