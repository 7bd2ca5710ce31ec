package spreadsheet

import (
	"bytes"
	"fmt"

	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedByteCount = 64 << 20
	textNumberFormat     = 49
	columnWidth          = 24
)

// WriteWorkbook stores every cell as text, which is never a formula, a date or a truth value.
func WriteWorkbook(rows [][]string) ([]byte, error) {
	workbook := excelize.NewFile()
	defer func() { _ = workbook.Close() }()
	styleID, err := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return nil, err
	}
	writer, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return nil, err
	}
	if err := writer.SetColWidth(1, len(rows[0]), columnWidth); err != nil {
		return nil, err
	}
	for rowIndex, row := range rows {
		cells := make([]any, len(row))
		for index, text := range row {
			cells[index] = excelize.Cell{StyleID: styleID, Value: text}
		}
		if err := writer.SetRow(fmt.Sprintf("A%d", rowIndex+1), cells); err != nil {
			return nil, err
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, err
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

// readWorkbook reads the one sheet that has the header.
func readWorkbook(file []byte, columns []string) ([]Row, error) {
	if err := checkArchive(file); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(file), excelize.Options{UnzipSizeLimit: maxUnzippedByteCount})
	if err != nil {
		return nil, newWorkbookError(err)
	}
	defer func() { _ = workbook.Close() }()
	var tableRows []Row
	var tableSheet string
	for _, sheet := range workbook.GetSheetList() {
		rows, err := readSheet(workbook, sheet)
		if err != nil {
			return nil, err
		}
		headerIndex := findHeader(rows, columns)
		if headerIndex < 0 {
			continue
		}
		if tableRows != nil {
			return nil, newFileError("the sheets %q and %q both have the header; keep one in each file", tableSheet, sheet)
		}
		tableRows, tableSheet = rows[headerIndex:], sheet
	}
	if tableRows == nil {
		return nil, newHeaderError(columns)
	}
	return tableRows, nil
}

func readSheet(workbook *excelize.File, sheet string) ([]Row, error) {
	iterator, err := workbook.Rows(sheet)
	if err != nil {
		return nil, newFileError("sheet %q is unreadable: %v", sheet, err)
	}
	defer func() { _ = iterator.Close() }()
	var list rowList
	for number := 1; iterator.Next(); number++ {
		cells, err := iterator.Columns()
		if err != nil {
			return nil, newFileError("row %d of sheet %q is unreadable: %v", number, sheet, err)
		}
		if err := list.addRow(number, cells); err != nil {
			return nil, err
		}
	}
	if err := iterator.Error(); err != nil {
		return nil, newFileError("sheet %q is unreadable: %v", sheet, err)
	}
	return list.rows, nil
}
