package httpserver

import (
	"context"
	"errors"
	"math"
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/jackc/pgx/v5/pgconn"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/database"
)

var statusesByCode = map[apperror.Code]int{
	apperror.InvalidRequest:       fiber.StatusBadRequest,
	apperror.InvalidCode:          fiber.StatusBadRequest,
	apperror.InvalidPurchase:      fiber.StatusBadRequest,
	apperror.Unauthorized:         fiber.StatusUnauthorized,
	apperror.AccountRequired:      fiber.StatusForbidden,
	apperror.EditorRequired:       fiber.StatusForbidden,
	apperror.Conflict:             fiber.StatusConflict,
	apperror.InvalidContent:       fiber.StatusUnprocessableEntity,
	apperror.NotFound:             fiber.StatusNotFound,
	apperror.MethodNotAllowed:     fiber.StatusMethodNotAllowed,
	apperror.PurchasePending:      fiber.StatusConflict,
	apperror.PurchaseOwned:        fiber.StatusConflict,
	apperror.PayloadTooLarge:      fiber.StatusRequestEntityTooLarge,
	apperror.UnsupportedMediaType: fiber.StatusUnsupportedMediaType,
	apperror.InvalidRange:         fiber.StatusRequestedRangeNotSatisfiable,
	apperror.QuotaExceeded:        fiber.StatusTooManyRequests,
	apperror.RateLimited:          fiber.StatusTooManyRequests,
	apperror.Internal:             fiber.StatusInternalServerError,
	apperror.Unavailable:          fiber.StatusServiceUnavailable,
	apperror.StoreUnavailable:     fiber.StatusServiceUnavailable,
}

// codesByFiberStatus covers Fiber's own errors. Its other client errors are invalid requests.
var codesByFiberStatus = map[int]apperror.Code{
	fiber.StatusNotFound:              apperror.NotFound,
	fiber.StatusMethodNotAllowed:      apperror.MethodNotAllowed,
	fiber.StatusNotImplemented:        apperror.MethodNotAllowed,
	fiber.StatusRequestEntityTooLarge: apperror.PayloadTooLarge,
}

// PostgreSQL's SQLSTATE values.
const (
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
	foreignKeyViolation      = "23503"
)

func writeError(c fiber.Ctx, err error) error {
	codedError := convertError(err)
	if codedError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(codedError.RetryAfter.Seconds()))))
	}
	c.Status(statusesByCode[codedError.Code])
	detail := api.ErrorDetail{Code: string(codedError.Code), Reason: string(codedError.Reason), Message: codedError.Message}
	if len(codedError.Problems) > 0 {
		problems := convertList(codedError.Problems, func(problem apperror.FieldProblem) api.FieldProblem { return api.FieldProblem(problem) })
		return c.JSON(api.EditorErrorResponse{Error: detail, Problems: &problems})
	}
	return c.JSON(api.ErrorResponse{Error: detail})
}

func convertError(err error) *apperror.Error {
	if codedError, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		return codedError
	}
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		if code, isKnown := codesByFiberStatus[fiberError.Code]; isKnown {
			return apperror.New(code, "%s", fiberError.Message)
		}
		if fiberError.Code < fiber.StatusInternalServerError {
			return apperror.New(apperror.InvalidRequest, "%s", fiberError.Message)
		}
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		switch {
		case postgresError.Code == characterNotInRepertoire || postgresError.Code == untranslatableCharacter:
			return apperror.New(apperror.InvalidRequest, "text contains U+0000 or is not UTF-8")
		case postgresError.Code == foreignKeyViolation && strings.HasSuffix(postgresError.ConstraintName, "_user_id_fkey"):
			return apperror.New(apperror.Unauthorized, "the user no longer exists")
		}
	}
	if database.IsOutage(err) || errors.Is(err, context.DeadlineExceeded) {
		return apperror.New(apperror.Unavailable, "the server is temporarily unavailable")
	}
	return apperror.New(apperror.Internal, "internal server error")
}
