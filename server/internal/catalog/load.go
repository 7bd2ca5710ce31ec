package catalog

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"unicode/utf8"
)

// byteOrderMark starts the UTF-8 files that Excel and Notepad save.
const byteOrderMark = "\uFEFF"

// Entry is an item with its origin. Source is a file name, or a label for an item from the database.
// Row is empty for an item that fills its file.
type Entry struct {
	Source string
	Row    string
	Item   Item
}

// Catalog holds the items of a content directory, grouped by kind.
type Catalog []Entry

// List returns the items of one type, such as List[Word](content).
func List[Value any](content Catalog) []Value {
	var values []Value
	for _, entry := range content {
		if value, isValue := any(entry.Item).(*Value); isValue {
			values = append(values, *value)
		}
	}
	return values
}

// Load reads and validates a content directory. The catalog is usable only without problems.
func Load(directory fs.FS) (content Catalog, problems []Problem) {
	for _, kind := range kinds {
		// Glob fails only on a malformed pattern, and every pattern is a constant.
		files, _ := fs.Glob(directory, kind.FilePattern)
		for _, file := range files {
			entries, err := loadFile(directory, kind, file)
			if err != nil {
				problems = append(problems, Problem{Source: file, Message: err.Error()})
			}
			content = append(content, entries...)
		}
	}
	for _, entry := range content {
		for _, problem := range append(Validate(entry.Item), findMediaProblems(directory, entry.Item)...) {
			problem.Source, problem.Row = entry.Source, entry.Row
			problems = append(problems, problem)
		}
	}
	for _, kind := range kinds {
		if kind.CheckCatalog != nil {
			problems = append(problems, kind.CheckCatalog(content)...)
		}
	}
	problems = append(problems, FindRepetitions(content)...)
	return content, append(problems, findChunkProblems(content)...)
}

func loadFile(directory fs.FS, kind *Kind, file string) ([]Entry, error) {
	data, err := fs.ReadFile(directory, file)
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(data) {
		return nil, errors.New("file is not UTF-8")
	}
	entries, err := kind.ParseFile(kind, file, bytes.TrimPrefix(data, []byte(byteOrderMark)))
	for index := range entries {
		entries[index].Source = file
	}
	return entries, err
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

// parseObject reads a file that holds one item.
func parseObject(kind *Kind, _ string, data []byte) ([]Entry, error) {
	item := kind.NewItem()
	if err := decodeJSON(data, item); err != nil {
		return nil, err
	}
	return []Entry{{Item: item}}, nil
}

// parseArray reads a file that holds an array of items.
func parseArray(kind *Kind, _ string, data []byte) ([]Entry, error) {
	var elements []json.RawMessage
	if err := decodeJSON(data, &elements); err != nil {
		return nil, err
	}
	entries := make([]Entry, len(elements))
	for index, element := range elements {
		entries[index] = Entry{Row: fmt.Sprintf("item %d", index+1), Item: kind.NewItem()}
		if err := decodeJSON(element, entries[index].Item); err != nil {
			return nil, fmt.Errorf("%s: %w", entries[index].Row, err)
		}
	}
	return entries, nil
}
