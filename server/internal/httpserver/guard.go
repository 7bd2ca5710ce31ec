package httpserver

import (
	"context"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"moyna/server"
	"moyna/server/internal/account"
	"moyna/server/internal/apperror"
)

const bearerSubprotocol = "bearer"

type callerKey struct{}

var fiberPathReplacer = strings.NewReplacer("{", ":", "}", "")

// registerGuards puts authentication, rate limiting and validation before each operation's handler,
// as the contract declares them.
func (h handlers) registerGuards(router *fiber.App) error {
	contract, err := server.LoadContract()
	if err != nil {
		return err
	}
	// The order puts /content/manifest before /content/{collection}.
	for _, path := range contract.Paths.InMatchingOrder() {
		for method, operation := range contract.Paths.Value(path).Operations() {
			security := contract.Security
			if operation.Security != nil {
				security = *operation.Security
			}
			router.Add([]string{method}, fiberPathReplacer.Replace(path), h.buildGuard(operation, security))
		}
	}
	return nil
}

// guardedKey marks a request whose most specific operation has been checked.
type guardedKey struct{}

func (h handlers) buildGuard(operation *openapi3.Operation, security openapi3.SecurityRequirements) fiber.Handler {
	acceptsToken := len(security) > 0
	requiresToken := acceptsToken &&
		!slices.ContainsFunc(security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
	requiresAccount := operation.Extensions["x-requires-account"] == true
	hasOwnRateLimit := operation.Extensions["x-own-rate-limit"] == true
	requiresEditor := slices.Contains(operation.Tags, "editor")

	return func(c fiber.Ctx) error {
		if c.Locals(guardedKey{}) != nil {
			return c.Next()
		}
		c.Locals(guardedKey{}, true)
		if acceptsToken {
			err := h.authenticate(c, requiresAccount)
			if err != nil && (requiresToken || !apperror.HasCode(err, apperror.Unauthorized)) {
				return err
			}
		}
		if requiresEditor && !getCaller(c.Context()).User.IsEditor {
			return apperror.New(apperror.EditorRequired, "the user does not have the editor role")
		}
		if !requiresToken && !hasOwnRateLimit && c.Method() != fiber.MethodGet {
			if err := h.AddressLimiter.CountRequest(c.Context(), operation.OperationID+":"+getClientNetwork(c.Context())); err != nil {
				return err
			}
		}
		if err := validateRequest(c, operation); err != nil {
			return err
		}
		return c.Next()
	}
}

func (h handlers) authenticate(c fiber.Ctx, requiresAccount bool) error {
	caller, err := h.Accounts.Authenticate(c.Context(), readToken(c))
	if err != nil {
		return err
	}
	if requiresAccount && caller.User.IsGuest() {
		return apperror.New(apperror.AccountRequired, "a guest must sign in first")
	}
	c.SetContext(context.WithValue(c.Context(), callerKey{}, &caller))
	return h.UserLimiter.CountRequest(c.Context(), caller.User.ID.String())
}

// readToken also reads the websocket subprotocols, since a browser cannot set a websocket's headers.
func readToken(c fiber.Ctx) string {
	if scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	if protocol, token, _ := strings.Cut(c.Get(fiber.HeaderSecWebSocketProtocol), ","); protocol == bearerSubprotocol {
		return strings.TrimSpace(token)
	}
	return ""
}

// getCaller returns nil only in an operation whose token is optional.
func getCaller(ctx context.Context) *account.Identity {
	caller, _ := ctx.Value(callerKey{}).(*account.Identity)
	return caller
}
