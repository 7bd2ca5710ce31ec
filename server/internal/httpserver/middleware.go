package httpserver

import (
	"context"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"
)

// logRequest logs the route pattern, not the URL, and no address, header or body.
func logRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	handlerError := c.Next()
	if handlerError != nil {
		if err := writeError(c, handlerError); err != nil {
			return err
		}
	}
	status := c.Response().StatusCode()
	level := slog.LevelInfo
	attributes := []any{
		"requestId", requestid.FromContext(c), "method", c.Method(), "route", c.Route().Path,
		"status", status, "durationMs", time.Since(startedAt).Milliseconds(),
	}
	if status >= fiber.StatusInternalServerError {
		level, attributes = slog.LevelError, append(attributes, "error", handlerError)
	}
	slog.Log(context.Background(), level, "request", attributes...)
	return nil
}

// applyDefaults gives the request's context a deadline, which Fiber does not, and the client's network.
// It gives the response safe headers.
func applyDefaults(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	c.SetContext(context.WithValue(ctx, clientNetworkKey{}, formatNetwork(c.IP())))
	return c.Next()
}
