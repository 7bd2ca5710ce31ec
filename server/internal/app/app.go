// Package app wires the services together. Each entry point passes in its own adapters.
package app

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"moyna/server/internal/account"
	"moyna/server/internal/ads"
	"moyna/server/internal/calendar"
	"moyna/server/internal/content"
	"moyna/server/internal/dailyword"
	"moyna/server/internal/database"
	"moyna/server/internal/editor"
	"moyna/server/internal/httpserver"
	"moyna/server/internal/league"
	"moyna/server/internal/legacysync"
	"moyna/server/internal/progress"
	"moyna/server/internal/quota"
	"moyna/server/internal/ratelimit"
	"moyna/server/internal/recordsync"
	"moyna/server/internal/report"
	"moyna/server/internal/storage"
	"moyna/server/internal/subscription"
	"moyna/server/internal/teacher"
	"moyna/server/internal/teacher/engine"
	"moyna/server/internal/wordrequest"
	"moyna/server/internal/writing"
)

const (
	// A mobile carrier puts thousands of learners behind one address.
	addressRequestsPerHour = 20_000
	adBatchesPerHour       = 100_000
	userRequestsPerMinute  = 1200
)

// Adapters are the dependencies that differ between production, development and tests.
type Adapters struct {
	Clock      calendar.Clock
	CodeSender account.CodeSender
	Stores     map[subscription.StoreName]subscription.Store
}

// App is one replica.
type App struct {
	httpserver.Services
	DB    *gorm.DB
	Redis database.Redis

	config Config
	clock  calendar.Clock
}

// Open connects to PostgreSQL and Redis, migrates, and builds the services.
func Open(ctx context.Context, config Config, adapters Adapters) (*App, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	db, err := database.OpenPostgres(ctx, config.DatabaseURL, config.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	app := &App{DB: db, config: config, clock: adapters.Clock}
	if err = database.Migrate(ctx, db); err == nil {
		app.Redis, err = database.OpenRedis(ctx, config.RedisURL, db)
	}
	if err != nil {
		return nil, errors.Join(err, database.ClosePostgres(db))
	}
	app.Services = app.buildServices(adapters)
	return app, nil
}

// Close releases the connections.
func (app *App) Close() error {
	return errors.Join(app.Redis.Close(), database.ClosePostgres(app.DB))
}

func (app *App) buildServices(adapters Adapters) httpserver.Services {
	db, clock := app.DB, adapters.Clock
	leagueService := &league.Service{DB: db, Redis: app.Redis, Clock: clock}
	subscriptions := &subscription.Service{DB: db, Clock: clock, Stores: adapters.Stores}
	accounts := &account.Service{
		DB: db, Clock: clock, Secret: []byte(app.config.TokenSecret), CodeSender: adapters.CodeSender, League: leagueService,
		GuestMergers: []account.GuestMerger{
			quota.MergeGuest, report.MergeGuest, subscription.MergeGuest, teacher.MergeGuest, wordrequest.MergeGuest,
		},
	}
	contentService := &content.Service{DB: db, Clock: clock, Bucket: storage.New(app.config.Storage)}
	engineOptions := engine.Options{ModelURL: app.config.TeacherModelURL, ModelName: app.config.TeacherModelName}
	buildLimiter := func(limit int64, window time.Duration) ratelimit.Limiter {
		return ratelimit.Limiter{Redis: app.Redis, Clock: clock, Limit: limit, Window: window}
	}
	return httpserver.Services{
		Accounts:       accounts,
		Ads:            &ads.Service{DB: db, Clock: clock, Limiter: buildLimiter(adBatchesPerHour, time.Hour)},
		Content:        contentService,
		Editor:         &editor.Service{DB: db, Clock: clock, Content: contentService},
		DailyWords:     &dailyword.Service{DB: db, Clock: clock},
		LegacySync:     &legacysync.Service{DB: db, Clock: clock},
		RecordSync:     &recordsync.Service{DB: db, Clock: clock},
		League:         leagueService,
		LeagueHub:      league.NewHub(leagueService, accounts),
		Progress:       &progress.Service{DB: db, Clock: clock, League: leagueService},
		Reports:        &report.Service{DB: db, Clock: clock},
		Subscriptions:  subscriptions,
		Teacher:        &teacher.Service{DB: db, Clock: clock, Subscriptions: subscriptions, EngineOptions: engineOptions},
		WordRequests:   &wordrequest.Service{DB: db, Clock: clock},
		Writing:        &writing.Service{DB: db, Clock: clock},
		AddressLimiter: buildLimiter(addressRequestsPerHour, time.Hour),
		UserLimiter:    buildLimiter(userRequestsPerMinute, time.Minute),
		CheckReadiness: app.checkReadiness,
	}
}

// checkReadiness ignores Redis. Requests succeed without it, so its failure must not remove every replica from service.
func (app *App) checkReadiness(ctx context.Context) error {
	return app.DB.WithContext(ctx).Exec("SELECT").Error
}
