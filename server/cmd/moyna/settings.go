package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"moyna/server/internal/app"
	"moyna/server/internal/calendar"
	"moyna/server/internal/mailer"
	"moyna/server/internal/subscription"
	"moyna/server/internal/subscription/appstore"
	"moyna/server/internal/subscription/playstore"
)

const storeTimeout = 10 * time.Second

type settings struct {
	Host     string     `env:"BIND_ADDRESS"`
	Port     int        `env:"PORT" envDefault:"8080"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	App      app.Config
	Mail     mailer.Config
}

func loadSettings(ctx context.Context) (settings, app.Adapters, error) {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return settings{}, app.Adapters{}, err
	}
	codeSender, err := mailer.New(config.Mail)
	if err != nil {
		return settings{}, app.Adapters{}, err
	}
	stores, err := loadStores(ctx)
	return config, app.Adapters{Clock: calendar.ReadSystemClock, CodeSender: codeSender, Stores: stores}, err
}

// loadStores enables a store whose app id is set, and then requires its other settings.
func loadStores(ctx context.Context) (map[subscription.StoreName]subscription.Store, error) {
	stores := map[subscription.StoreName]subscription.Store{}
	httpClient := &http.Client{Timeout: storeTimeout}
	if os.Getenv("GOOGLE_PLAY_PACKAGE_NAME") != "" {
		config, err := env.ParseAs[playstore.Config]()
		if err != nil {
			return nil, err
		}
		if stores[subscription.Google], err = playstore.New(ctx, config, httpClient); err != nil {
			return nil, err
		}
	}
	if os.Getenv("APP_STORE_BUNDLE_ID") != "" {
		config, err := env.ParseAs[appstore.Config]()
		if err != nil {
			return nil, err
		}
		if stores[subscription.Apple], err = appstore.New(config, httpClient); err != nil {
			return nil, err
		}
	}
	return stores, nil
}
