// Package httpserver maps the API contract to the services. Each handler calls one service.
package httpserver

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/cors"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"moyna/server/internal/account"
	"moyna/server/internal/ads"
	"moyna/server/internal/api"
	"moyna/server/internal/content"
	"moyna/server/internal/dailyword"
	"moyna/server/internal/editor"
	"moyna/server/internal/league"
	"moyna/server/internal/legacysync"
	"moyna/server/internal/progress"
	"moyna/server/internal/ratelimit"
	"moyna/server/internal/recordsync"
	"moyna/server/internal/report"
	"moyna/server/internal/subscription"
	"moyna/server/internal/teacher"
	"moyna/server/internal/wordrequest"
	"moyna/server/internal/writing"
)

const (
	maxBodyByteCount = 512 * 1024
	// requestTimeout is under the app's 15 s, so that the app receives the error.
	requestTimeout = 14 * time.Second
	readTimeout    = 30 * time.Second
	writeTimeout   = 2 * time.Minute
	idleTimeout    = 75 * time.Second
)

// Config holds the HTTP settings. X-Forwarded-For is believed only from TrustedProxies, or from
// loopback and private addresses if that is empty.
type Config struct {
	TrustedProxies   []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins   []string `env:"ALLOWED_ORIGINS"`
	ConsoleDirectory string   `env:"CONSOLE_DIRECTORY" envDefault:"console/dist"`
	OperatorName     string   `env:"OPERATOR_NAME,notEmpty"`
	SupportEmail     string   `env:"SUPPORT_EMAIL,notEmpty"`
}

// Services holds what the handlers call.
type Services struct {
	Accounts       *account.Service
	Ads            *ads.Service
	Content        *content.Service
	DailyWords     *dailyword.Service
	LegacySync     *legacysync.Service
	RecordSync     *recordsync.Service
	Editor         *editor.Service
	League         *league.Service
	LeagueHub      *league.Hub
	Progress       *progress.Service
	Reports        *report.Service
	Subscriptions  *subscription.Service
	Teacher        *teacher.Service
	WordRequests   *wordrequest.Service
	Writing        *writing.Service
	AddressLimiter ratelimit.Limiter
	UserLimiter    ratelimit.Limiter
	CheckReadiness func(ctx context.Context) error
}

type handlers struct {
	Services
	config Config
}

// New returns the Fiber application with every route of the contract.
func New(config Config, services Services) (*fiber.App, error) {
	router := fiber.New(fiber.Config{
		ErrorHandler: writeError,
		Immutable:    true,
		BodyLimit:    maxBodyByteCount,
		ReadTimeout:  readTimeout,
		WriteTimeout: writeTimeout,
		IdleTimeout:  idleTimeout,
		// Only the contract's exact methods and paths exist, so no route escapes its guard.
		CaseSensitive:           true,
		StrictRouting:           true,
		DisableHeadAutoRegister: true,
		TrustProxy:              true,
		TrustProxyConfig:        buildTrustProxyConfig(config.TrustedProxies),
		ProxyHeader:             fiber.HeaderXForwardedFor,
		EnableIPValidation:      true,
	})
	router.Use(requestid.New(), logRequest, recoverer.New(recoverer.Config{EnableStackTrace: true}), applyDefaults)
	if len(config.AllowedOrigins) > 0 {
		router.Use(cors.New(cors.Config{
			AllowOrigins:  config.AllowedOrigins,
			ExposeHeaders: []string{fiber.HeaderETag, fiber.HeaderRetryAfter, fiber.HeaderContentRange},
		}))
	}
	h := handlers{Services: services, config: config}
	if err := h.registerGuards(router); err != nil {
		return nil, err
	}
	router.Get("/media/:name", h.sendMedia)
	router.Get("/league/live", h.watchLeague())
	// Clips and websockets, above, are not compressed. The middleware skips precompressed chunks.
	router.Use(compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	api.RegisterHandlers(router, api.NewStrictHandler(h, nil))
	router.Get("/content/:collection", h.sendContent)
	h.registerPages(router)
	h.registerEditorFiles(router)
	h.registerConsole(router)
	return router, nil
}

func (handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness204Response{}, h.CheckReadiness(ctx)
}
