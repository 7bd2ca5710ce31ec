package httpserver

import (
	"context"
	"encoding/json"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/editor"
)

// importResponseMargin is the time that is left to respond with a job that is still running.
const importResponseMargin = 3 * time.Second

func (h handlers) registerEditorFiles(router *fiber.App) {
	gate := &uploadGate{accounts: h.Accounts, reservations: map[*fasthttp.RequestHeader]uploadReservation{}}
	router.Server().HeaderReceived = gate.inspectHeader
	router.Post(mediaUploadPath, gate.requireReservation, h.uploadMedia)
	router.Post(spreadsheetUploadPath, gate.requireReservation, h.importDictionary)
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

// importDictionary responds with the job's result if the job ends within the request, and otherwise with the job.
func (h handlers) importDictionary(c fiber.Ctx) error {
	file, err := readUploadedFile(c)
	if err != nil {
		return err
	}
	ctx, editorID := c.Context(), getCaller(c.Context()).User.ID
	jobID, done, err := h.Editor.StartImport(ctx, editorID, file, c.FormValue("previewHash"))
	if err != nil {
		return err
	}
	isAsync := c.Get("Prefer") == "respond-async"
	if deadline, _ := ctx.Deadline(); !isAsync {
		select {
		case <-done:
		case <-time.After(time.Until(deadline) - importResponseMargin):
		}
	}
	job, err := h.Editor.GetImportJob(ctx, editorID, jobID)
	switch {
	case err != nil:
		return err
	case !isAsync && job.Stage == editor.StageDone:
		return c.Type("json").SendString(*job.Preview)
	case !isAsync && job.Stage == editor.StageFailed:
		return apperror.New(job.ErrorCode, "%s", job.ErrorMessage)
	}
	return c.Status(fiber.StatusAccepted).JSON(convertImportJob(job))
}

func (h handlers) GetImportJob(ctx context.Context, request api.GetImportJobRequestObject) (api.GetImportJobResponseObject, error) {
	job, err := h.Editor.GetImportJob(ctx, getCaller(ctx).User.ID, request.Params.ID)
	return api.GetImportJob200JSONResponse(convertImportJob(job)), err
}

func convertImportJob(job editor.ImportJob) api.ImportJob {
	converted := api.ImportJob{ID: job.ID, Stage: api.ImportJobStage(job.Stage), Progress: job.Progress}
	if job.Preview != nil {
		converted.Preview = json.RawMessage(*job.Preview)
	}
	if job.Stage == editor.StageFailed {
		converted.Error = &api.ErrorDetail{Code: string(job.ErrorCode), Message: job.ErrorMessage}
	}
	return converted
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
