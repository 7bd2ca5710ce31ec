package editor

import (
	"context"
	"slices"
	"time"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/spreadsheet"
)

const (
	spreadsheetLockTimeout = 8 * time.Second
	spreadsheetRetryDelay  = 15 * time.Second
)

// ExportDictionary returns the published entries as a file of format "csv" or "xlsx".
func (service *Service) ExportDictionary(ctx context.Context, format string) ([]byte, error) {
	unlock, err := service.lockSpreadsheets(ctx)
	if err != nil {
		return nil, err
	}
	defer unlock()
	words, err := content.ListPublished[catalog.Word](service.DB.WithContext(ctx), catalog.KindWord)
	if err != nil {
		return nil, err
	}
	rows := [][]string{slices.Clone(catalog.DictionaryColumns)}
	for _, word := range words {
		rows = append(rows, catalog.FormatWordCells(word))
	}
	if format == "csv" {
		return spreadsheet.WriteCSV(rows)
	}
	return spreadsheet.WriteWorkbook(rows)
}

// lockSpreadsheets lets a replica run one import or export at a time, since each holds the whole
// dictionary in memory.
func (service *Service) lockSpreadsheets(ctx context.Context) (unlock func(), err error) {
	service.spreadsheetLockOnce.Do(func() { service.spreadsheetLock = make(chan struct{}, 1) })
	ctx, cancel := context.WithTimeout(ctx, spreadsheetLockTimeout)
	defer cancel()
	select {
	case service.spreadsheetLock <- struct{}{}:
		return func() { <-service.spreadsheetLock }, nil
	case <-ctx.Done():
		return nil, apperror.New(apperror.RateLimited, "another import or export is running").WithRetryAfter(spreadsheetRetryDelay)
	}
}

// importDictionary previews file. Given that preview's hash, it publishes every change or none.
func (service *Service) importDictionary(ctx context.Context, job *runningImport, file []byte, previewHash string) error {
	table, err := spreadsheet.Read(file, catalog.DictionaryColumns, catalog.RequiredDictionaryColumnCount)
	if err != nil {
		return err
	}
	job.setProgress(stageChecking, 0)
	if previewHash == "" {
		db := service.DB.WithContext(ctx)
		preview, err := buildPreview(db, table)
		if err != nil {
			return err
		}
		return job.finish(db, preview)
	}
	return service.runTransaction(ctx, Change{EditorID: job.editorID}, func(t transaction) error {
		preview, err := buildPreview(t.tx, table)
		switch {
		case err != nil:
			return err
		case preview.Hash != previewHash:
			return apperror.New(apperror.Conflict, "the file or its entries have changed since the preview")
		case preview.InvalidCount > 0:
			return apperror.New(apperror.InvalidRequest, "nothing was imported: invalid row count is %d", preview.InvalidCount)
		case len(preview.replacements) == 0:
			return job.finish(t.tx, preview)
		}
		onProgress := func(fraction float64) { job.setProgress(stagePublishing, fraction) }
		onProgress(0)
		if err := t.replaceItems(actionImport, preview.replacements, onProgress); err != nil {
			return err
		}
		return job.finish(t.tx, preview)
	})
}
