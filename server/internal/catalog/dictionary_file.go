package catalog

import (
	"fmt"
	"path"
	"slices"
	"strconv"
	"strings"
)

// DictionaryColumns is the header row of a dictionary file.
var DictionaryColumns = []string{
	"headword", "pos", "cefr", "ipa", "meaning_bn", "example_1_en", "example_1_bn",
	"example_2_en", "example_2_bn", "inflected_forms", "american_spelling", "synonyms", "antonyms", "related_words",
}

// RequiredDictionaryColumnCount is the number of leading columns that a dictionary file or an editor's
// spreadsheet must have. A file from before a later column was added lacks it.
const RequiredDictionaryColumnCount = 11

// DictionaryFields gives the Word field of each entry of DictionaryColumns.
var DictionaryFields = []string{
	"headword", "pos", "cefr", "ipa", "meaningBn", "examples.0.textEn", "examples.0.textBn",
	"examples.1.textEn", "examples.1.textBn", "inflectedForms", "americanSpelling", "synonyms", "antonyms", "relatedWords",
}

func parseDictionary(_ *Kind, file string, data []byte) ([]Entry, error) {
	frequencyBand, err := strconv.Atoi(strings.TrimSuffix(path.Base(file), ".tsv"))
	if err != nil {
		return nil, fmt.Errorf("file name must be a frequency band number: %w", err)
	}
	var entries []Entry
	var columnCount int
	for index, line := range strings.Split(string(data), "\n") {
		line = strings.TrimSuffix(line, "\r")
		cells := strings.Split(line, "\t")
		switch {
		case index == 0 && !slices.Equal(cells, DictionaryColumns) && !slices.Equal(cells, DictionaryColumns[:RequiredDictionaryColumnCount]):
			return nil, fmt.Errorf("row 1: header is %q, expected %q or its first %d columns", cells, DictionaryColumns, RequiredDictionaryColumnCount)
		case index == 0:
			columnCount = len(cells)
			continue
		case strings.TrimSpace(line) == "":
			continue
		case len(cells) != columnCount:
			return nil, fmt.Errorf("row %d: column count is %d, expected %d", index+1, len(cells), columnCount)
		}
		word := ParseWordCells(cells)
		word.FrequencyBand = frequencyBand
		entries = append(entries, Entry{Row: fmt.Sprintf("row %d", index+1), Item: &word})
	}
	return entries, nil
}

// ParseWordCells converts one cell per DictionaryColumns entry to a Word. Missing cells at the end are empty.
func ParseWordCells(cells []string) Word {
	cells = slices.Concat(cells, make([]string, len(DictionaryColumns)-len(cells)))
	word := Word{
		ID:               BuildWordID(cells[0], cells[1]),
		Headword:         cells[0],
		POS:              cells[1],
		CEFR:             cells[2],
		IPA:              cells[3],
		MeaningBn:        cells[4],
		Examples:         []Example{{TextEn: cells[5], TextBn: cells[6]}},
		InflectedForms:   splitListCell(cells[9]),
		AmericanSpelling: cells[10],
		Synonyms:         splitListCell(cells[11]),
		Antonyms:         splitListCell(cells[12]),
		RelatedWords:     splitListCell(cells[13]),
	}
	if cells[7] != "" || cells[8] != "" {
		word.Examples = append(word.Examples, Example{TextEn: cells[7], TextBn: cells[8]})
	}
	return word
}

func splitListCell(cell string) []string {
	texts := []string{}
	for text := range strings.SplitSeq(cell, ",") {
		if text = strings.TrimSpace(text); text != "" {
			texts = append(texts, text)
		}
	}
	return texts
}

// FormatWordCells is the inverse of ParseWordCells.
func FormatWordCells(word Word) []string {
	var examples [2]Example
	copy(examples[:], word.Examples)
	return []string{
		word.Headword, word.POS, word.CEFR, word.IPA, word.MeaningBn, examples[0].TextEn, examples[0].TextBn,
		examples[1].TextEn, examples[1].TextBn, strings.Join(word.InflectedForms, ","), word.AmericanSpelling,
		strings.Join(word.Synonyms, ","), strings.Join(word.Antonyms, ","), strings.Join(word.RelatedWords, ","),
	}
}
