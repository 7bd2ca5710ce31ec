// Package apperror defines the coded errors that clients may see. Any other error is internal.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code identifies a failure to clients.
type Code string

// The codes are listed with their HTTP statuses in docs/api.md.
const (
	InvalidRequest       Code = "invalid_request"
	InvalidCode          Code = "invalid_code"
	InvalidPurchase      Code = "invalid_purchase"
	Unauthorized         Code = "unauthorized"
	AccountRequired      Code = "account_required"
	EditorRequired       Code = "editor_required"
	Conflict             Code = "conflict"
	InvalidContent       Code = "invalid_content"
	NotFound             Code = "not_found"
	MethodNotAllowed     Code = "method_not_allowed"
	PurchasePending      Code = "purchase_pending"
	PurchaseOwned        Code = "purchase_owned"
	PayloadTooLarge      Code = "payload_too_large"
	UnsupportedMediaType Code = "unsupported_media_type"
	InvalidRange         Code = "invalid_range"
	QuotaExceeded        Code = "quota_exceeded"
	RateLimited          Code = "rate_limited"
	Internal             Code = "internal"
	Unavailable          Code = "unavailable"
	StoreUnavailable     Code = "store_unavailable"
)

// Reason refines a Code, for a client that has a specific response to it.
type Reason string

// The reasons are listed in docs/api.md.
const (
	AccountDeleted Reason = "account_deleted"
	NameBlocked    Reason = "name_blocked"
)

// Error has a message for the client. Cause is only logged.
type Error struct {
	Code       Code
	Reason     Reason
	Message    string
	RetryAfter time.Duration
	Cause      error
	Problems   []FieldProblem
}

// FieldProblem is a failure at a dotted path in an edited item. Field is empty for the whole item.
type FieldProblem struct {
	Field   string `json:"field"`
	Message string `json:"message"`
}

// New formats a coded error.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// WithReason sets the reason.
func (e *Error) WithReason(reason Reason) *Error {
	e.Reason = reason
	return e
}

// WithRetryAfter sets the delay after which the request may succeed.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return e
}

// WithProblems sets the failures by field.
func (e *Error) WithProblems(problems []FieldProblem) *Error {
	e.Problems = problems
	return e
}

// WithCause sets the underlying error.
func (e *Error) WithCause(cause error) *Error {
	e.Cause = cause
	return e
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Message, e.Cause)
	}
	return e.Message
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code Code) bool {
	codedError, isCoded := errors.AsType[*Error](err)
	return isCoded && codedError.Code == code
}
