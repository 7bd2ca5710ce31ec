// Package spreadsheet reads and writes tables of text as CSV and xlsx files.
package spreadsheet

import (
	"regexp"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"moyna/server/internal/apperror"
)

const (
	// MaxByteCount is the size limit of a file.
	MaxByteCount = 16 << 20

	maxRowCount     = 40_000
	maxColumnCount  = 100
	maxRowByteCount = 64 << 10
	// maxTextByteCount limits the text of a workbook, which may be far larger than its file.
	maxTextByteCount = MaxByteCount
	// maxHeaderIndex allows for titles and notes above the header.
	maxHeaderIndex = 20
)

var headerSeparatorPattern = regexp.MustCompile(`[^\pL\pN]`)

// Table holds the non-empty rows below the header. The cells of MissingColumns are empty.
type Table struct {
	Rows           []Row
	MissingColumns []string
	IgnoredColumns []string
}

// Row has one cell per requested column. Number is its row as a spreadsheet program shows it, from 1.
type Row struct {
	Number        int
	Cells         []string
	HasExtraCells bool
}

// Read finds the header that names columns, in any order and letter case, and returns the rows below
// it. The header may lack any column after the first requiredCount.
func Read(file []byte, columns []string, requiredCount int) (Table, error) {
	rows, err := readRows(file, columns)
	if err != nil {
		return Table{}, err
	}
	return buildTable(rows, columns, requiredCount)
}

// readRows returns the header row and the rows below it.
func readRows(file []byte, columns []string) ([]Row, error) {
	switch detected := mimetype.Detect(file); detected.Extension() {
	case ".xlsx", ".zip":
		return readWorkbook(file, columns)
	case ".xls", ".ods", ".pdf":
		return nil, newFileError("the file is of type %s; save it as .xlsx or CSV UTF-8", detected.Extension())
	default:
		return readCSV(file, columns)
	}
}

func newFileError(format string, arguments ...any) error {
	return apperror.New(apperror.InvalidRequest, format, arguments...)
}

func newHeaderError(columns []string) error {
	return newFileError("no header row was found; it must name the columns %s", strings.Join(columns, ", "))
}

func isBlank(cell string) bool {
	return strings.TrimSpace(cell) == ""
}

// rowList collects the rows of one file or sheet, within the limits.
type rowList struct {
	rows          []Row
	textByteCount int
}

// addRow drops trailing blank cells and empty rows.
func (list *rowList) addRow(number int, cells []string) error {
	for len(cells) > 0 && isBlank(cells[len(cells)-1]) {
		cells = cells[:len(cells)-1]
	}
	for _, cell := range cells {
		list.textByteCount += len(cell)
	}
	switch {
	case len(cells) == 0:
		return nil
	case len(cells) > maxColumnCount:
		return newFileError("row %d has %d columns, expected at most %d", number, len(cells), maxColumnCount)
	case len(list.rows) >= maxRowCount:
		return newFileError("the file has more than %d rows; split it into smaller files", maxRowCount)
	case list.textByteCount > maxTextByteCount:
		return newFileError("the file has more than %d bytes of text; split it into smaller files", maxTextByteCount)
	}
	list.rows = append(list.rows, Row{Number: number, Cells: slices.Clone(cells)})
	return nil
}

func buildHeaderKeys(names []string) []string {
	keys := make([]string, len(names))
	for index, name := range names {
		keys[index] = headerSeparatorPattern.ReplaceAllString(strings.ToLower(name), "")
	}
	return keys
}

// findHeader returns the index of the first row that names at least two columns, or -1.
func findHeader(rows []Row, columns []string) int {
	columnKeys := buildHeaderKeys(columns)
	return slices.IndexFunc(rows[:min(len(rows), maxHeaderIndex+1)], func(row Row) bool {
		return len(slices.DeleteFunc(buildHeaderKeys(row.Cells), func(key string) bool { return !slices.Contains(columnKeys, key) })) >= 2
	})
}

// buildTable takes the header row and the rows below it.
func buildTable(rows []Row, columns []string, requiredCount int) (Table, error) {
	header := rows[0]
	cellIndexes, err := locateColumns(header, columns, requiredCount)
	if err != nil {
		return Table{}, err
	}
	if len(rows) == 1 {
		return Table{}, newFileError("the file has no rows below its header in row %d", header.Number)
	}
	table := Table{IgnoredColumns: []string{}}
	for columnIndex, cellIndex := range cellIndexes {
		if cellIndex < 0 {
			table.MissingColumns = append(table.MissingColumns, columns[columnIndex])
		}
	}
	for index, name := range header.Cells {
		if !slices.Contains(cellIndexes, index) && !isBlank(name) {
			table.IgnoredColumns = append(table.IgnoredColumns, name)
		}
	}
	for _, source := range rows[1:] {
		row := Row{Number: source.Number, Cells: make([]string, len(columns)), HasExtraCells: len(source.Cells) > len(header.Cells)}
		for columnIndex, cellIndex := range cellIndexes {
			if cellIndex >= 0 && cellIndex < len(source.Cells) {
				row.Cells[columnIndex] = unescapeFormula(strings.TrimSpace(source.Cells[cellIndex]))
			}
		}
		table.Rows = append(table.Rows, row)
	}
	return table, nil
}

// locateColumns returns the header cell of each column, or -1.
func locateColumns(header Row, columns []string, requiredCount int) ([]int, error) {
	headerKeys := buildHeaderKeys(header.Cells)
	var cellIndexes []int
	var missingColumns []string
	for columnIndex, key := range buildHeaderKeys(columns) {
		cellIndex := slices.Index(headerKeys, key)
		if cellIndex < 0 && columnIndex < requiredCount {
			missingColumns = append(missingColumns, columns[columnIndex])
		} else if slices.Contains(headerKeys[cellIndex+1:], key) {
			return nil, newFileError("the header in row %d has the column %s twice", header.Number, columns[columnIndex])
		}
		cellIndexes = append(cellIndexes, cellIndex)
	}
	if len(missingColumns) > 0 {
		return nil, newFileError("the header in row %d lacks the columns %s", header.Number, strings.Join(missingColumns, ", "))
	}
	return cellIndexes, nil
}
