package httpserver

import (
	"embed"
	"html/template"
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"moyna/server/internal/account"
	"moyna/server/internal/apperror"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

//go:embed pages/*.html
var pageFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*.html"))

// pageData's Step is the state of the deletion form: "", "code" or "done".
type pageData struct {
	Config
	Step      string
	Email     string
	ErrorCode apperror.Code
}

func (h handlers) registerPages(router *fiber.App) {
	for _, name := range []string{"privacy", "terms", "delete-account"} {
		router.Get("/"+name, func(c fiber.Ctx) error { return h.sendPage(c, name, pageData{}) })
	}
	router.Post("/delete-account", h.submitDeletionForm)
}

func (h handlers) submitDeletionForm(c fiber.Ctx) error {
	data := pageData{Step: "code", Email: c.FormValue("email")}
	attempt := account.CodeAttempt{Email: data.Email, Code: c.FormValue("code"), Network: getClientNetwork(c.Context())}
	var err error
	if attempt.Code == "" {
		if err = h.Accounts.RequestCode(c.Context(), attempt.Email, attempt.Network); err != nil {
			data.Step = ""
		}
	} else if err = h.Accounts.DeleteWithCode(c.Context(), attempt); err == nil {
		data.Step = "done"
	}
	if err != nil {
		data.ErrorCode = convertError(err).Code
		c.Status(statusesByCode[data.ErrorCode])
		if statusesByCode[data.ErrorCode] >= fiber.StatusInternalServerError {
			slog.Error("deletion form failed", "error", err)
		}
	}
	return h.sendPage(c, "delete-account", data)
}

func (h handlers) sendPage(c fiber.Ctx, name string, data pageData) error {
	data.Config = h.config
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, pageSecurityPolicy)
	return pageTemplates.ExecuteTemplate(c, name+".html", data)
}
