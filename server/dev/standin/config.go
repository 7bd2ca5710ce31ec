package standin

import (
	"moyna/server/internal/app"
	"moyna/server/internal/httpserver"
	"moyna/server/internal/storage"
)

// TokenSecret is public, so it must never sign a real learner's token.
const TokenSecret = "moyna-development-token-secret-0001"

// BuildConfig returns the settings of a local server.
func BuildConfig(databaseURL string, storageConfig storage.Config) app.Config {
	return app.Config{
		DatabaseURL:      databaseURL,
		DatabasePoolSize: 10,
		RedisURL:         GetRedisURL(),
		TokenSecret:      TokenSecret,
		HTTP:             httpserver.Config{OperatorName: "Moyna (development)", SupportEmail: "support@moyna.test"},
		Storage:          storageConfig,
	}
}
