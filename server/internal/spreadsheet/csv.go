package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"regexp"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// byteOrderMark makes Excel open the file as UTF-8.
const byteOrderMark = "\uFEFF"

var (
	separators     = []rune{',', ';', '\t', '|'}
	lineEndPattern = regexp.MustCompile(`\r\n?`)
	// Leading apostrophes count too, so that escaping can be undone exactly.
	formulaPattern = regexp.MustCompile(`^'*[=+\-@\t\r]`)
)

// WriteCSV prefixes an apostrophe to each cell that a spreadsheet program would run as a formula.
func WriteCSV(rows [][]string) ([]byte, error) {
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeFormula(cell)
		}
		if err := writer.Write(cells); err != nil {
			return nil, err
		}
	}
	writer.Flush()
	return buffer.Bytes(), writer.Error()
}

func escapeFormula(cell string) string {
	if formulaPattern.MatchString(cell) {
		return "'" + cell
	}
	return cell
}

func unescapeFormula(cell string) string {
	if formulaPattern.MatchString(cell) && cell[0] == '\'' {
		return cell[1:]
	}
	return cell
}

func readCSV(file []byte, columns []string) (Table, error) {
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), file)
	if err != nil {
		return Table{}, newFileError("the file is not UTF-8 text; save it as CSV UTF-8 or .xlsx")
	}
	// Excel's Macintosh format ends lines with CR alone, which encoding/csv does not accept.
	text = lineEndPattern.ReplaceAll(text, []byte("\n"))
	for _, separator := range separators {
		rows, err := parseCSV(text, separator)
		if headerIndex := findHeader(rows, columns); headerIndex >= 0 {
			if err != nil {
				return Table{}, err
			}
			return buildTable(rows[headerIndex:], columns)
		}
	}
	return Table{}, newHeaderError(columns)
}

// parseCSV returns the rows before an error with it, since they show whether separator is the file's.
func parseCSV(text []byte, separator rune) ([]Row, error) {
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.TrimLeadingSpace = separator, -1, true, separator != '\t'
	var rows []Row
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return rows, newFileError("the file is not valid CSV: %v", err)
		}
		lineNumber, _ := reader.FieldPos(0)
		nextRows, err := appendRow(rows, lineNumber, cells)
		if err != nil {
			return rows, err
		}
		rows = nextRows
	}
}
