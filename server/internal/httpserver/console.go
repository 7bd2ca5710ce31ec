package httpserver

import (
	"os"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/static"
)

// Material UI writes its styles inline. No script runs from anywhere but the build.
const consoleSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; " +
	"object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"

// registerConsole serves the editors' console, whose build names each asset by its hash.
func (h handlers) registerConsole(router *fiber.App) {
	if h.config.ConsoleDirectory == "" {
		return
	}
	router.Use("/console", static.New("", static.Config{
		FS: os.DirFS(h.config.ConsoleDirectory),
		ModifyResponse: func(c fiber.Ctx) error {
			c.Set(fiber.HeaderContentSecurityPolicy, consoleSecurityPolicy)
			if strings.HasPrefix(c.OriginalURL(), "/console/assets/") {
				c.Set(fiber.HeaderCacheControl, immutableCacheControl)
			}
			return nil
		},
	}))
}
