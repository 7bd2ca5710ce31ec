// Package standin holds what development, tests and benchmarks use in place of hosted services.
package standin

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"moyna/server/internal/database"
)

const invalidCatalogName = "3D000"

// GetDatabaseURL returns DATABASE_URL or the local development database.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/moyna_dev")
}

// GetRedisURL returns REDIS_URL or the local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	config, err := database.ParsePostgresURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); !isPostgresError || postgresError.Code != invalidCatalogName {
		return database.WrapConnectionError(config, err)
	}
	return executeOnServer(ctx, config, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// DropDatabase drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	config, err := database.ParsePostgresURL(databaseURL)
	if err != nil {
		return err
	}
	return executeOnServer(ctx, config, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, with the name of config's database, from the maintenance database.
func executeOnServer(ctx context.Context, config *pgx.ConnConfig, statementFormat string) error {
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return database.WrapConnectionError(config, err)
	}
	if _, err = connection.Exec(ctx, statement); err != nil {
		err = fmt.Errorf("DATABASE_URL: %s: %w", statement, err)
	}
	return errors.Join(err, connection.Close(ctx))
}
