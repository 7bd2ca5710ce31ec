package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/driver/postgres"

	"moyna/server/internal/apperror"
)

// PostgreSQL's SQLSTATE classes.
const (
	connectionExceptionClass  = "08"
	operatorInterventionClass = "57"
)

// dialector gives a lost connection the code Unavailable, in every query and commit.
type dialector struct {
	*postgres.Dialector
}

// Translate implements gorm.ErrorTranslator.
func (dialector) Translate(err error) error {
	if !isConnectionLost(err) || apperror.HasCode(err, apperror.Unavailable) {
		return err
	}
	return apperror.New(apperror.Unavailable, "PostgreSQL is unreachable").WithCause(err)
}

func isConnectionLost(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return strings.HasPrefix(postgresError.Code, connectionExceptionClass) ||
			strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed)
}
