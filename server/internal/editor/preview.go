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

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/spreadsheet"
)

// ImportPreview lists what a spreadsheet would change. Hash identifies those changes.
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
	RowNumber int                `json:"rowNumber"`
	Headword  string             `json:"headword"`
	Status    string             `json:"status"`
	Changes   []cellChange       `json:"changes"`
	Problems  []api.FieldProblem `json:"problems"`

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
	row.Problems = append(row.Problems, api.FieldProblem{Field: field, Message: fmt.Sprintf(format, arguments...)})
}

func buildPreview(db *gorm.DB, table spreadsheet.Table) (ImportPreview, error) {
	rows, err := compareRows(db, table.Rows)
	if err != nil {
		return ImportPreview{}, err
	}
	if err := validateRows(db, rows); err != nil {
		return ImportPreview{}, err
	}
	preview := ImportPreview{IgnoredColumns: table.IgnoredColumns, UnchangedCount: len(table.Rows) - len(rows), Rows: rows}
	hash := sha256.New()
	for index := range rows {
		row := &rows[index]
		item, err := buildItem(row.word)
		if err != nil {
			return ImportPreview{}, err
		}
		hash.Write([]byte(row.state.Revision + item.BodyHash))
		preview.replacements = append(preview.replacements, replacement{row.state, item})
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
	return preview, nil
}

// compareRows returns the rows that differ from the published entries or cannot be applied.
func compareRows(db *gorm.DB, tableRows []spreadsheet.Row) ([]importRow, error) {
	var states []itemState
	if err := db.Find(&states, "kind = ?", content.KindWord).Error; err != nil {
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
	rows, rowNumbersByID := []importRow{}, map[string]int{}
	for _, tableRow := range tableRows {
		row := parseRow(tableRow)
		if earlierNumber, isRepeated := rowNumbersByID[row.word.ID]; isRepeated {
			row.addProblem("headword", "row %d has the same headword and part of speech", earlierNumber)
		}
		rowNumbersByID[row.word.ID] = row.RowNumber
		if err := row.compareWith(statesByID[row.word.ID], rarestBand); err != nil {
			return nil, err
		}
		if len(row.Changes) > 0 || len(row.Problems) > 0 {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

func parseRow(tableRow spreadsheet.Row) importRow {
	cells := make([]string, len(tableRow.Cells))
	for index, cell := range tableRow.Cells {
		cells[index] = normalizeText(cell)
	}
	word := catalog.ParseWordCells(cells)
	word.POS, word.CEFR = strings.ToLower(word.POS), strings.ToUpper(word.CEFR)
	word.ID = catalog.BuildWordID(word.Headword, word.POS)
	row := importRow{
		RowNumber: tableRow.Number, Headword: word.Headword, Changes: []cellChange{}, Problems: []api.FieldProblem{}, word: word,
	}
	if tableRow.HasExtraCells {
		row.addProblem("", "has text outside the header's columns; a cell that contains the separator needs quotes")
	}
	if word.Headword == "TRUE" || word.Headword == "FALSE" {
		row.addProblem("headword", "the spreadsheet program turned the word into %s; format the cell as text", word.Headword)
	}
	if len(word.ID) > maxIDLength {
		row.addProblem("headword", "gives an id of %d bytes, expected at most %d", len(word.ID), maxIDLength)
	}
	return row
}

// compareWith keeps the entry's recording and frequency band, which a spreadsheet does not hold.
func (row *importRow) compareWith(state itemState, rarestBand int) error {
	current := catalog.Word{FrequencyBand: rarestBand}
	if state.WasPublished {
		if err := json.Unmarshal([]byte(state.StoredBody), &current); err != nil {
			return fmt.Errorf("decode word id=%s: %w", state.ID, err)
		}
	}
	row.state, row.word.AudioURL, row.word.FrequencyBand = state, current.AudioURL, current.FrequencyBand
	currentCells := catalog.FormatWordCells(current)
	for index, cell := range catalog.FormatWordCells(row.word) {
		if cell != normalizeText(currentCells[index]) {
			row.Changes = append(row.Changes, cellChange{catalog.DictionaryColumns[index], currentCells[index], cell})
		}
	}
	switch {
	case state.WasPublished && !state.IsPublished:
		row.addProblem("headword", "this entry was unpublished; publish it from its own page or remove the row")
	case state.HasDraft && len(row.Changes) > 0:
		row.addProblem("headword", "this entry has a draft; publish or discard the draft first")
	}
	return nil
}

func validateRows(db *gorm.DB, rows []importRow) error {
	var candidates []candidate
	var checkedRows []*importRow
	for index := range rows {
		if row := &rows[index]; len(row.Problems) == 0 {
			candidates, checkedRows = append(candidates, candidate{row.word.ID, row.word}), append(checkedRows, row)
		}
	}
	problemsByID, err := findProblems(db, content.KindWord, candidates)
	for _, row := range checkedRows {
		for _, problem := range problemsByID[row.word.ID] {
			row.addProblem(problem.Field, "%s", problem.Message)
		}
	}
	return err
}
