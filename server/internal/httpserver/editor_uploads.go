package httpserver

import (
	"context"
	"io"
	"maps"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"moyna/server/internal/account"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/spreadsheet"
)

const (
	mediaUploadPath       = "/editor/media"
	spreadsheetUploadPath = "/editor/dictionary/import"
	formOverheadByteCount = 16 * 1024
	// uploadBudgetByteCount is the total size of the uploads that a replica receives at one time.
	uploadBudgetByteCount = 34 << 20
	uploadTimeout         = 2 * time.Minute
	uploadRetryDelay      = 15 * time.Second
)

var fileLimitsByPath = map[string]int{
	mediaUploadPath:       catalog.MaxMediaByteCount,
	spreadsheetUploadPath: spreadsheet.MaxByteCount,
}

// uploadGate decides from a request's header whether its body is read. fasthttp otherwise buffers the
// whole body before any handler can refuse it.
type uploadGate struct {
	accounts *account.Service

	mutex        sync.Mutex
	reservations map[*fasthttp.RequestHeader]uploadReservation
}

// uploadReservation expires, because no handler runs for an upload that breaks off.
type uploadReservation struct {
	byteCount int
	expiresAt time.Time
}

// inspectHeader lets only an editor's upload exceed the application's body limit and read timeout.
func (gate *uploadGate) inspectHeader(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	path, _, _ := strings.Cut(string(header.RequestURI()), "?")
	fileLimit, isUpload := fileLimitsByPath[path]
	bodyLimit, byteCount := fileLimit+formOverheadByteCount, header.ContentLength()
	// Under the application's limit, fasthttp refuses an oversized upload unread.
	if !isUpload || !header.IsPost() || byteCount > bodyLimit {
		return fasthttp.RequestConfig{}
	}
	// A chunked body has a negative length.
	if byteCount < 0 {
		byteCount = bodyLimit
	}
	if gate.isEditor(header) && gate.reserve(header, byteCount) {
		return fasthttp.RequestConfig{MaxRequestBodySize: bodyLimit, ReadTimeout: uploadTimeout}
	}
	// The request goes on without its body, to the guard's refusal or to requireReservation.
	header.SetContentLength(0)
	header.SetConnectionClose()
	return fasthttp.RequestConfig{}
}

func (gate *uploadGate) isEditor(header *fasthttp.RequestHeader) bool {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	_, token, _ := strings.Cut(string(header.Peek(fiber.HeaderAuthorization)), " ")
	caller, err := gate.accounts.Authenticate(ctx, token)
	return err == nil && caller.User.IsEditor
}

func (gate *uploadGate) reserve(header *fasthttp.RequestHeader, byteCount int) bool {
	gate.mutex.Lock()
	defer gate.mutex.Unlock()
	now := time.Now()
	maps.DeleteFunc(gate.reservations, func(other *fasthttp.RequestHeader, reservation uploadReservation) bool {
		return other == header || now.After(reservation.expiresAt)
	})
	reservedByteCount := 0
	for _, reservation := range gate.reservations {
		reservedByteCount += reservation.byteCount
	}
	if reservedByteCount+byteCount > uploadBudgetByteCount {
		return false
	}
	gate.reservations[header] = uploadReservation{byteCount, now.Add(uploadTimeout + requestTimeout)}
	return true
}

// requireReservation refuses an upload whose body was not read, and otherwise ends its reservation afterwards.
func (gate *uploadGate) requireReservation(c fiber.Ctx) error {
	header := &c.Request().Header
	gate.mutex.Lock()
	_, isReserved := gate.reservations[header]
	gate.mutex.Unlock()
	if !isReserved {
		return apperror.New(apperror.RateLimited, "too many uploads are in progress").WithRetryAfter(uploadRetryDelay)
	}
	defer func() {
		gate.mutex.Lock()
		defer gate.mutex.Unlock()
		delete(gate.reservations, header)
	}()
	return c.Next()
}

func readUploadedFile(c fiber.Ctx) ([]byte, error) {
	header, err := c.FormFile("file")
	if err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "the form has no readable part named file").WithCause(err)
	}
	if limit := fileLimitsByPath[c.Path()]; header.Size > int64(limit) {
		return nil, apperror.New(apperror.PayloadTooLarge, "the file has %d bytes, expected at most %d", header.Size, limit)
	}
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	body := make([]byte, header.Size)
	_, err = io.ReadFull(file, body)
	return body, err
}
