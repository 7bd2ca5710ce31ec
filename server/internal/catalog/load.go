package catalog

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strconv"
	"strings"
	"unicode/utf8"
)

// byteOrderMark starts the UTF-8 files that Excel and Notepad save.
const byteOrderMark = "\uFEFF"

// DictionaryColumns is the header row of a dictionary file.
var DictionaryColumns = []string{
	"headword", "pos", "cefr", "ipa", "meaning_bn", "example_1_en", "example_1_bn",
	"example_2_en", "example_2_bn", "inflected_forms", "american_spelling",
}

// DictionaryFields gives the Word field of each entry of DictionaryColumns.
var DictionaryFields = []string{
	"headword", "pos", "cefr", "ipa", "meaningBn", "examples.0.textEn", "examples.0.textBn",
	"examples.1.textEn", "examples.1.textBn", "inflectedForms", "americanSpelling",
}

// Sourced is an item with the file and row that it was loaded from.
type Sourced[Item any] struct {
	File string
	Row  string
	Item Item
}

// Catalog holds every item of a content directory.
type Catalog struct {
	Units          []Sourced[Unit]
	Words          []Sourced[Word]
	ModelAnswers   []Sourced[ModelAnswer]
	GrammarTopics  []Sourced[GrammarTopic]
	ListeningItems []Sourced[ListeningItem]
	TongueTwisters []Sourced[TongueTwister]
	TeacherAnswers []Sourced[TeacherAnswer]
	AdCampaigns    []Sourced[AdCampaign]
}

// Load reads and validates a content directory. The catalog is usable only without problems.
func Load(directory fs.FS) (Catalog, []Problem) {
	var problems []Problem
	catalog := Catalog{
		Units:          loadFiles(directory, "units/*.json", parseObject[Unit], &problems),
		Words:          loadFiles(directory, "dictionary/*.tsv", parseDictionary, &problems),
		ModelAnswers:   loadFiles(directory, "model-answers/*.json", parseArray[ModelAnswer], &problems),
		GrammarTopics:  loadFiles(directory, "grammar/*.json", parseObject[GrammarTopic], &problems),
		ListeningItems: loadFiles(directory, "listening.json", parseArray[ListeningItem], &problems),
		TongueTwisters: loadFiles(directory, "tongue-twisters.json", parseArray[TongueTwister], &problems),
		TeacherAnswers: loadFiles(directory, "teacher/*.json", parseArray[TeacherAnswer], &problems),
		AdCampaigns:    loadFiles(directory, "ads.json", parseArray[AdCampaign], &problems),
	}
	problems = append(problems, FindRepetitions(catalog)...)
	return catalog, append(problems, findMediaProblems(directory, catalog.ListMediaReferences())...)
}

func loadFiles[Item interface{ Validate() []Problem }](
	directory fs.FS,
	pattern string,
	parse func(file string, data []byte) ([]Sourced[Item], error),
	problems *[]Problem,
) []Sourced[Item] {
	// Glob fails only on a malformed pattern, and every pattern is a constant.
	files, _ := fs.Glob(directory, pattern)
	var items []Sourced[Item]
	for _, file := range files {
		var fileItems []Sourced[Item]
		data, err := fs.ReadFile(directory, file)
		if err == nil && !utf8.Valid(data) {
			err = errors.New("file is not UTF-8")
		}
		if err == nil {
			fileItems, err = parse(file, bytes.TrimPrefix(data, []byte(byteOrderMark)))
		}
		if err != nil {
			*problems = append(*problems, Problem{File: file, Message: err.Error()})
		}
		items = append(items, fileItems...)
	}
	for _, sourced := range items {
		for _, problem := range sourced.Item.Validate() {
			problem.File, problem.Row = sourced.File, sourced.Row
			*problems = append(*problems, problem)
		}
	}
	return items
}

func decodeJSON(data []byte, target any) error {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil {
		return err
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return fmt.Errorf("text follows the JSON value near byte %d", decoder.InputOffset())
	}
	return nil
}

func parseObject[Item any](file string, data []byte) ([]Sourced[Item], error) {
	var item Item
	if err := decodeJSON(data, &item); err != nil {
		return nil, err
	}
	return []Sourced[Item]{{File: file, Item: item}}, nil
}

func parseArray[Item any](file string, data []byte) ([]Sourced[Item], error) {
	var items []Item
	if err := decodeJSON(data, &items); err != nil {
		return nil, err
	}
	sourcedItems := make([]Sourced[Item], len(items))
	for index, item := range items {
		sourcedItems[index] = Sourced[Item]{File: file, Row: fmt.Sprintf("item %d", index+1), Item: item}
	}
	return sourcedItems, nil
}

func parseDictionary(file string, data []byte) ([]Sourced[Word], error) {
	frequencyBand, err := strconv.Atoi(strings.TrimSuffix(path.Base(file), ".tsv"))
	if err != nil {
		return nil, fmt.Errorf("file name must be a frequency band number: %w", err)
	}
	var words []Sourced[Word]
	for index, line := range strings.Split(string(data), "\n") {
		line = strings.TrimSuffix(line, "\r")
		cells := strings.Split(line, "\t")
		switch {
		case index == 0 && line != strings.Join(DictionaryColumns, "\t"):
			return nil, fmt.Errorf("row 1: header is %q, expected %q", cells, DictionaryColumns)
		case index == 0 || strings.TrimSpace(line) == "":
			continue
		case len(cells) != len(DictionaryColumns):
			return nil, fmt.Errorf("row %d: column count is %d, expected %d", index+1, len(cells), len(DictionaryColumns))
		}
		word := ParseWordCells(cells)
		word.FrequencyBand = frequencyBand
		words = append(words, Sourced[Word]{File: file, Row: fmt.Sprintf("row %d", index+1), Item: word})
	}
	return words, nil
}

// ParseWordCells converts one cell per DictionaryColumns entry to a Word.
func ParseWordCells(cells []string) Word {
	word := Word{
		ID:               BuildWordID(cells[0], cells[1]),
		Headword:         cells[0],
		POS:              cells[1],
		CEFR:             cells[2],
		IPA:              cells[3],
		MeaningBn:        cells[4],
		Examples:         []Example{{TextEn: cells[5], TextBn: cells[6]}},
		InflectedForms:   []string{},
		AmericanSpelling: cells[10],
	}
	if cells[7] != "" || cells[8] != "" {
		word.Examples = append(word.Examples, Example{TextEn: cells[7], TextBn: cells[8]})
	}
	for form := range strings.SplitSeq(cells[9], ",") {
		if form = strings.TrimSpace(form); form != "" {
			word.InflectedForms = append(word.InflectedForms, form)
		}
	}
	return word
}

// FormatWordCells is the inverse of ParseWordCells.
func FormatWordCells(word Word) []string {
	var examples [2]Example
	copy(examples[:], word.Examples)
	return []string{
		word.Headword, word.POS, word.CEFR, word.IPA, word.MeaningBn, examples[0].TextEn, examples[0].TextBn,
		examples[1].TextEn, examples[1].TextBn, strings.Join(word.InflectedForms, ","), word.AmericanSpelling,
	}
}
