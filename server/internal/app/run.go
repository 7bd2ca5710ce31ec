package app

import (
	"context"
	"errors"
	"net"
	"os"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/errgroup"

	"moyna/server/internal/checker"
	"moyna/server/internal/httpserver"
	"moyna/server/internal/jobs"
	"moyna/server/internal/quota"
)

// shutdownTimeout exceeds the request timeout, so that requests in flight finish.
const shutdownTimeout = 20 * time.Second

// defaultMemoryLimit makes the collector run before a replica reaches 512 MB. Without a limit, the
// heap grows to twice its live size.
const defaultMemoryLimit = 420 << 20

// Run serves listener and processes jobs until ctx is cancelled.
func (app *App) Run(ctx context.Context, listener net.Listener) error {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}
	if err := app.Teacher.RefreshEngine(ctx); err != nil {
		return err
	}
	checker.Load()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener) })
	group.Go(func() error { return jobs.Run(ctx, app.Redis, app.ListJobs()) })
	return group.Wait()
}

// Serve handles requests and live connections until ctx is cancelled, then drains them.
func (app *App) Serve(ctx context.Context, listener net.Listener) error {
	router, err := httpserver.New(app.config.HTTP, app.Services)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	group.Go(func() error {
		app.Teacher.WatchContent(ctx)
		return nil
	})
	group.Go(func() error {
		app.LeagueHub.Run(ctx)
		// Shutdown does not know the listener if ctx was cancelled before serving began.
		defer func() { _ = listener.Close() }()
		return router.ShutdownWithTimeout(shutdownTimeout)
	})
	return group.Wait()
}

// ListJobs returns the periodic jobs.
func (app *App) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "league:reconcile", Schedule: "* * * * *", Run: app.League.Reconcile},
		{Name: "league:roll-over", Schedule: "0 0 * * 1", Run: app.League.RollOver},
		{Name: "daily-words:fill", Schedule: "0 0 * * *", Run: app.fillDailyWords},
		{Name: "word-requests:mark-added", Schedule: "*/10 * * * *", Run: app.WordRequests.MarkAdded},
		{Name: "purchases:refresh", Schedule: "15 * * * *", Run: app.Subscriptions.RefreshPurchases},
		{Name: "records:clean-up", Schedule: "30 3 * * *", Run: app.deleteExpiredRecords},
	}
}

func (app *App) fillDailyWords(ctx context.Context) error {
	_, err := app.DailyWords.ListUpcoming(ctx)
	return err
}

func (app *App) deleteExpiredRecords(ctx context.Context) error {
	return errors.Join(
		app.Accounts.DeleteExpiredRecords(ctx),
		app.Content.DeleteReplacedChunks(ctx),
		quota.DeletePastUsages(app.DB.WithContext(ctx), app.clock()),
	)
}
