package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/driver/postgres"

	"moyna/server/internal/apperror"
)

// PostgreSQL's SQLSTATE classes.
const (
	connectionExceptionClass   = "08"
	insufficientResourcesClass = "53"
	operatorInterventionClass  = "57"
)

var outageClasses = []string{connectionExceptionClass, insufficientResourcesClass, operatorInterventionClass}

// dialector gives an outage the code Unavailable, in every query and commit.
type dialector struct {
	*postgres.Dialector
}

// Translate implements gorm.ErrorTranslator.
func (dialector) Translate(err error) error {
	if !IsOutage(err) || apperror.HasCode(err, apperror.Unavailable) {
		return err
	}
	return apperror.New(apperror.Unavailable, "PostgreSQL is unavailable").WithCause(err)
}

// IsOutage reports whether err means that PostgreSQL is unreachable, stopping or out of disk, memory
// or connections. GORM translates these itself, except in the rows of Row and Rows.
func IsOutage(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return slices.ContainsFunc(outageClasses, func(class string) bool { return strings.HasPrefix(postgresError.Code, class) })
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed)
}
