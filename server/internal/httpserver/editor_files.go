package httpserver

import (
	"io"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/spreadsheet"
)

const (
	mediaUploadPath       = "/editor/media"
	spreadsheetUploadPath = "/editor/dictionary/import"
	formOverheadByteCount = 16 * 1024
)

var fileLimitsByPath = map[string]int{
	mediaUploadPath:       catalog.MaxMediaByteCount,
	spreadsheetUploadPath: spreadsheet.MaxByteCount,
}

func (h handlers) registerEditorFiles(router *fiber.App) {
	// Only the uploads may exceed the application's body limit, or take longer to arrive.
	router.Server().HeaderReceived = func(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
		if limit, isUpload := fileLimitsByPath[string(header.RequestURI())]; isUpload {
			return fasthttp.RequestConfig{MaxRequestBodySize: limit + formOverheadByteCount, ReadTimeout: writeTimeout}
		}
		return fasthttp.RequestConfig{}
	}
	router.Post(mediaUploadPath, h.uploadMedia)
	router.Post(spreadsheetUploadPath, h.importDictionary)
	router.Get("/editor/dictionary/export", h.exportDictionary)
}

func (h handlers) uploadMedia(c fiber.Ctx) error {
	file, err := readUploadedFile(c)
	if err != nil {
		return err
	}
	url, err := h.Content.StoreMedia(c.Context(), c.FormValue("type"), file)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"url": url})
}

func (h handlers) importDictionary(c fiber.Ctx) error {
	file, err := readUploadedFile(c)
	if err != nil {
		return err
	}
	preview, err := h.Editor.ImportDictionary(c.Context(), getCaller(c.Context()).User.ID, file, c.FormValue("previewHash"))
	if err != nil {
		return err
	}
	return c.JSON(preview)
}

func (h handlers) exportDictionary(c fiber.Ctx) error {
	format := c.Query("format")
	file, err := h.Editor.ExportDictionary(c.Context(), format)
	if err != nil {
		return err
	}
	c.Attachment("moyna-dictionary." + format)
	return c.Send(file)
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
	return io.ReadAll(file)
}
