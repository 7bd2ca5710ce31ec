package editor

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/spreadsheet"
)

// ExportDictionary returns the published entries as a file of format "csv" or "xlsx".
func (service *Service) ExportDictionary(ctx context.Context, format string) ([]byte, error) {
	words, err := content.ListPublished[catalog.Word](service.DB.WithContext(ctx), content.KindWord)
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

// ImportDictionary previews file. Given that preview's hash, it publishes every change or none.
func (service *Service) ImportDictionary(
	ctx context.Context, editorID uuid.UUID, file []byte, previewHash string,
) (preview ImportPreview, err error) {
	table, err := spreadsheet.Read(file, catalog.DictionaryColumns)
	if err != nil {
		return ImportPreview{}, err
	}
	err = service.runTransaction(ctx, editorID, func(t transaction) error {
		if preview, err = buildPreview(t.tx, table); err != nil || previewHash == "" {
			return err
		}
		if preview.Hash != previewHash {
			return apperror.New(apperror.Conflict, "the file or its entries have changed since the preview")
		}
		if preview.InvalidCount > 0 {
			return apperror.New(apperror.InvalidRequest, "nothing was imported: invalid row count is %d", preview.InvalidCount)
		}
		if len(preview.replacements) == 0 {
			return nil
		}
		return t.replaceItems(api.PublicationActionImport, preview.replacements)
	})
	return preview, err
}
