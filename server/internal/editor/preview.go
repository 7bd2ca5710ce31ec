package editor

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/spreadsheet"
)

// These limits bound the memory that the rows' problems and changes take.
const (
	maxInvalidRowCount = 1000
	maxListedRowCount  = 5000
)

// ImportPreview lists what a spreadsheet would change. Hash identifies those changes. Rows holds the
// first maxListedRowCount rows that are not unchanged, invalid ones first.
type ImportPreview struct {
	Hash           string      `json:"hash"`
	AddedCount     int         `json:"addedCount"`
	ChangedCount   int         `json:"changedCount"`
	UnchangedCount int         `json:"unchangedCount"`
	InvalidCount   int         `json:"invalidCount"`
	IgnoredColumns []string    `json:"ignoredColumns"`
	Rows           []importRow `json:"rows"`

	replacements []replacement
}

type importRow struct {
	RowNumber int                     `json:"rowNumber"`
	Headword  string                  `json:"headword"`
	Status    string                  `json:"status"`
	Changes   []cellChange            `json:"changes"`
	Problems  []apperror.FieldProblem `json:"problems"`

	state itemState
	word  catalog.Word
}

type cellChange struct {
	Column string `json:"column"`
	Before string `json:"before"`
	After  string `json:"after"`
}

func (row *importRow) addProblem(field, format string, arguments ...any) {
	if index := slices.Index(catalog.DictionaryFields, field); index >= 0 {
		field = catalog.DictionaryColumns[index]
	}
	row.Problems = append(row.Problems, apperror.FieldProblem{Field: field, Message: fmt.Sprintf(format, arguments...)})
}

func buildPreview(db *gorm.DB, table spreadsheet.Table) (ImportPreview, error) {
	rows, err := compareRows(db, table)
	if err != nil {
		return ImportPreview{}, err
	}
	if err := findRowConflicts(db, rows); err != nil {
		return ImportPreview{}, err
	}
	preview := ImportPreview{IgnoredColumns: table.IgnoredColumns, UnchangedCount: len(table.Rows) - len(rows)}
	hash := sha256.New()
	for index := range rows {
		row := &rows[index]
		item, err := buildItem(&row.word)
		if err != nil {
			return ImportPreview{}, err
		}
		hash.Write([]byte(row.state.Revision + item.BodyHash))
		preview.replacements = append(preview.replacements, replacement{state: row.state, item: item})
		switch {
		case len(row.Problems) > 0:
			row.Status, preview.InvalidCount = "invalid", preview.InvalidCount+1
		case row.state.IsPublished:
			row.Status, preview.ChangedCount = "changed", preview.ChangedCount+1
		default:
			row.Status, preview.AddedCount = "added", preview.AddedCount+1
		}
	}
	preview.Hash = hex.EncodeToString(hash.Sum(nil))
	slices.SortStableFunc(rows, func(a, b importRow) int { return cmp.Compare(min(len(b.Problems), 1), min(len(a.Problems), 1)) })
	preview.Rows = slices.Clone(rows[:min(len(rows), maxListedRowCount)])
	return preview, nil
}

// compareRows returns the rows that differ from the published entries or cannot be applied.
func compareRows(db *gorm.DB, table spreadsheet.Table) ([]importRow, error) {
	var states []itemState
	if err := db.Omit("body", "search_text").Find(&states, "kind = ?", catalog.KindWord).Error; err != nil {
		return nil, fmt.Errorf("read dictionary entries: %w", err)
	}
	statesByID := make(map[string]itemState, len(states))
	for _, state := range states {
		statesByID[state.ID] = state
	}
	rarestBand, err := readRarestBand(db)
	if err != nil {
		return nil, err
	}
	rows, rowNumbersByID, invalidCount := []importRow{}, map[string]int{}, 0
	for _, tableRow := range table.Rows {
		row := parseRow(tableRow)
		if earlierNumber, isRepeated := rowNumbersByID[row.word.ID]; isRepeated {
			row.addProblem("headword", "row %d has the same headword and part of speech", earlierNumber)
		}
		rowNumbersByID[row.word.ID] = row.RowNumber
		if err := row.compareWith(statesByID[row.word.ID], rarestBand, table.MissingColumns); err != nil {
			return nil, err
		}
		if len(row.Changes) == 0 && len(row.Problems) == 0 {
			continue
		}
		if len(row.Problems) == 0 {
			for _, problem := range catalog.Validate(&row.word) {
				row.addProblem(problem.Field, "%s", problem.Message)
			}
		}
		rows, invalidCount = append(rows, row), invalidCount+min(len(row.Problems), 1)
		if invalidCount > maxInvalidRowCount {
			return nil, newInvalidRowsError(rows)
		}
	}
	return rows, nil
}

func newInvalidRowsError(rows []importRow) error {
	first := rows[slices.IndexFunc(rows, func(row importRow) bool { return len(row.Problems) > 0 })]
	problem := catalog.Problem{Row: fmt.Sprintf("row %d", first.RowNumber), Field: first.Problems[0].Field, Message: first.Problems[0].Message}
	return apperror.New(apperror.InvalidRequest, "more than %d rows have errors; the first is %s", maxInvalidRowCount, problem)
}

func parseRow(tableRow spreadsheet.Row) importRow {
	cells := make([]string, len(tableRow.Cells))
	for index, cell := range tableRow.Cells {
		cells[index] = normalizeText(cell)
		// Spreadsheet programs take the words true and false for truth values, which they save in capitals.
		if cells[index] == "TRUE" || cells[index] == "FALSE" {
			cells[index] = strings.ToLower(cells[index])
		}
	}
	word := catalog.ParseWordCells(cells)
	straightenApostrophes(&word)
	word.POS, word.CEFR = strings.ToLower(word.POS), strings.ToUpper(word.CEFR)
	word.ID = catalog.BuildWordID(word.Headword, word.POS)
	row := importRow{
		RowNumber: tableRow.Number, Headword: word.Headword, Changes: []cellChange{}, Problems: []apperror.FieldProblem{}, word: word,
	}
	if tableRow.HasExtraCells {
		row.addProblem("", "has text outside the header's columns; a cell that contains the separator needs quotes")
	}
	if len(word.ID) > maxIDLength {
		row.addProblem("headword", "gives an id of %d bytes, expected at most %d", len(word.ID), maxIDLength)
	}
	return row
}

// compareWith keeps what the spreadsheet does not hold: the entry's recording, its frequency band
// and the cells of missingColumns.
func (row *importRow) compareWith(state itemState, rarestBand int, missingColumns []string) error {
	current := catalog.Word{FrequencyBand: rarestBand}
	if state.WasPublished {
		if err := json.Unmarshal([]byte(state.StoredBody), &current); err != nil {
			return fmt.Errorf("decode word id=%s: %w", state.ID, err)
		}
	}
	cells, currentCells := catalog.FormatWordCells(row.word), catalog.FormatWordCells(current)
	for index, column := range catalog.DictionaryColumns {
		if slices.Contains(missingColumns, column) {
			cells[index] = currentCells[index]
		} else if cells[index] != normalizeText(currentCells[index]) {
			row.Changes = append(row.Changes, cellChange{column, currentCells[index], cells[index]})
		}
	}
	row.state, row.word = state, catalog.ParseWordCells(cells)
	row.word.AudioURL, row.word.FrequencyBand = current.AudioURL, current.FrequencyBand
	switch {
	case state.WasPublished && !state.IsPublished:
		row.addProblem("headword", "this entry was unpublished; publish it from its own page or remove the row")
	case state.HasDraft && len(row.Changes) > 0:
		row.addProblem("headword", "this entry has a draft; publish or discard the draft first")
	}
	return nil
}

// findRowConflicts checks the valid rows against each other and the published entries.
func findRowConflicts(db *gorm.DB, rows []importRow) error {
	var candidates []catalog.Item
	var checkedRows []*importRow
	for index := range rows {
		if row := &rows[index]; len(row.Problems) == 0 {
			candidates, checkedRows = append(candidates, &row.word), append(checkedRows, row)
		}
	}
	problemsByID, err := findConflicts(db, catalog.GetKind(&catalog.Word{}), candidates)
	for _, row := range checkedRows {
		for _, problem := range problemsByID[row.word.ID] {
			row.addProblem(problem.Field, "%s", problem.Message)
		}
	}
	return err
}
