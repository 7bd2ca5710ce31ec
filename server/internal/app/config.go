package app

import (
	"fmt"

	"moyna/server/internal/httpserver"
	"moyna/server/internal/storage"
)

const (
	minSecretLength = 32
	// minPoolSize leaves connections for requests while both job workers hold two.
	minPoolSize = 6
)

// Config holds the settings that every entry point supplies. docs/deployment.md describes them.
type Config struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	TokenSecret      string `env:"TOKEN_SECRET,notEmpty"`
	TeacherModelURL  string `env:"TEACHER_MODEL_URL"`
	TeacherModelName string `env:"TEACHER_MODEL_NAME"`
	HTTP             httpserver.Config
	Storage          storage.Config
}

func (config Config) validate() error {
	if len(config.TokenSecret) < minSecretLength {
		return fmt.Errorf("TOKEN_SECRET has %d bytes, expected at least %d", len(config.TokenSecret), minSecretLength)
	}
	if config.DatabasePoolSize < minPoolSize {
		return fmt.Errorf("DATABASE_POOL_SIZE is %d, expected at least %d", config.DatabasePoolSize, minPoolSize)
	}
	return nil
}
