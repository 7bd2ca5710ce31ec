package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// byteOrderMark makes Excel open the file as UTF-8.
const byteOrderMark = "\uFEFF"

var (
	separators = []rune{',', ';', '\t', '|'}
	// Excel's Macintosh format ends lines with CR alone, which encoding/csv does not accept.
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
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

func readCSV(file []byte, columns []string) ([]Row, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), file)
	if err != nil {
		return nil, newFileError("the file is not UTF-8 text; save it as CSV UTF-8 or .xlsx")
	}
	text := lineEndReplacer.Replace(string(decoded))
	for _, separator := range separators {
		// An error below the header recurs in the full pass. One above it means another separator.
		leadingRows, _ := parseCSV(text, separator, maxHeaderIndex+1)
		headerIndex := findHeader(leadingRows, columns)
		if headerIndex < 0 {
			continue
		}
		rows, err := parseCSV(text, separator, maxRowCount+1)
		return rows[headerIndex:], err
	}
	return nil, newHeaderError(columns)
}

// parseCSV returns the first rowLimit rows that are not empty, or those before an error.
func parseCSV(text string, separator rune, rowLimit int) ([]Row, error) {
	// encoding/csv has no limit of its own, and takes about 100 bytes of memory for each cell of a row.
	source := &io.LimitedReader{R: strings.NewReader(text)}
	reader := csv.NewReader(source)
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.TrimLeadingSpace = separator, -1, true, separator != '\t'
	reader.ReuseRecord = true
	var list rowList
	cellLineBreakCount := 0
	for len(list.rows) < rowLimit {
		source.N = maxRowByteCount
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return list.rows, newFileError("the file is not valid CSV: %v", err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - cellLineBreakCount
		if source.N == 0 {
			return list.rows, newFileError("row %d is longer than %d bytes; a quotation mark in it may lack its pair", rowNumber, maxRowByteCount)
		}
		if err := list.addRow(rowNumber, cells); err != nil {
			return list.rows, err
		}
		for _, cell := range cells {
			cellLineBreakCount += strings.Count(cell, "\n")
		}
	}
	return list.rows, nil
}
