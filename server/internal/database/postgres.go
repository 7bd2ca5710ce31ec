// Package database connects to PostgreSQL and Redis and applies the migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"moyna/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	// insertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 1000
)

// ParsePostgresURL returns an error that omits databaseURL, which may hold a password.
func ParsePostgresURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL URL")
	}
	config.ConnectTimeout = connectTimeout
	return config, nil
}

// WrapConnectionError returns a one-line error that names the address without the password.
func WrapConnectionError(config *pgx.ConnConfig, err error) error {
	return fmt.Errorf("DATABASE_URL: cannot connect to PostgreSQL at %s:%d: %s",
		config.Host, config.Port, strings.Join(strings.Fields(err.Error()), " "))
}

// OpenPostgres returns a connection pool whose timestamps are read in UTC.
func OpenPostgres(ctx context.Context, databaseURL string, poolSize int) (*gorm.DB, error) {
	config, err := ParsePostgresURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(time.Minute)
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, WrapConnectionError(config, err)
	}
	return gorm.Open(dialector{&postgres.Dialector{Config: &postgres.Config{Conn: pool}}}, &gorm.Config{
		// Callers log errors. GORM's logger would print parameter values, which hold learners' text.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
		CreateBatchSize:        insertBatchSize,
	})
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	registerUUIDCodec(connection.TypeMap())
	registerUTCTimestamps(connection.TypeMap())
	return nil
}

func registerUTCTimestamps(typeMap *pgtype.Map) {
	typeMap.RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
}

// ClosePostgres closes the pool of db.
func ClosePostgres(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. A session lock serializes replicas that start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// FormatUUIDArray returns an array literal, so that any number of ids takes one parameter.
func FormatUUIDArray(ids []uuid.UUID) string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}
