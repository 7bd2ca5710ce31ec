// Package catalog defines the kinds of content, loads them from a content directory and validates
// them. The content check, the import and publishing all use this validator.
//
// Each kind_*.go file holds one kind: its Kind, its type and that type's Item methods.
package catalog

import (
	"bytes"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
)

// Kind describes one kind of content.
type Kind struct {
	// Name is stored with each item, and is a value of the contract's ItemKind.
	Name string
	// NewItem returns a pointer to an empty value of the kind's type.
	NewItem func() Item
	// FilePattern selects the kind's files in a content directory.
	FilePattern string
	// ParseFile is parseObject, parseArray or the parser of the kind's own format.
	ParseFile func(kind *Kind, file string, data []byte) ([]Entry, error)
	// Collection is the path of the kind's chunks under /content/. It is empty if only the server reads the kind.
	Collection string
	// IndexChunkID, if set, names a chunk with one entry per item. The type must implement IndexedItem.
	IndexChunkID string
	// IDField is the field from which DeriveFields takes the id. An id's problems are shown beside it.
	IDField string
	// IsPermanent forbids unpublishing.
	IsPermanent bool
	// Choices lists the allowed values by field name, for the console's inputs.
	Choices map[string][]string
	// CheckCatalog, if set, finds the problems that need the whole content directory. Publishing does not run it.
	CheckCatalog func(content Catalog) []Problem
}

// Item is a pointer to a value of a registered kind. Every method but Validate must accept an
// incomplete draft. Its Exercise fields, and its fields tagged media:"audio" or media:"image", are
// found by their type and tag.
type Item interface {
	// Validate returns the problems of the item's own fields.
	Validate() []Problem
	// Locate returns where the item is stored and served.
	Locate() Location
	// Summarize returns the item's row in the console's lists.
	Summarize() Summary
	// DeriveFields sets the id and any other field that an editor does not type. publishedID is the
	// id of an item that was ever published, or empty. The error is shown beside Kind.IDField.
	DeriveFields(publishedID string) error
}

// IndexedItem is an item of a kind that has an index chunk.
type IndexedItem interface {
	BuildIndexEntry() any
}

// MeasuredItem is an item that is served with the total size of its media files.
type MeasuredItem interface {
	SetMediaByteCount(byteCount int)
}

// Location places an item in its chunk, whose items are ordered by SortOrder and then ID.
type Location struct {
	ID        string
	ChunkID   string
	SortOrder int
}

// Summary is what editors see of an item in a list. Without SearchedTexts, all its text is searched.
type Summary struct {
	Title         string
	Subtitle      string
	Category      string
	SearchedTexts []string
}

var (
	kinds       []*Kind
	kindsByType = map[reflect.Type]*Kind{}
)

// register panics on an incomplete Kind, so that the mistake stops every program and test at its start.
func register(kind Kind) {
	if kind.Name == "" || kind.FilePattern == "" || kind.ParseFile == nil || kind.IDField == "" {
		panic(fmt.Sprintf("kind %q lacks Name, FilePattern, ParseFile or IDField", kind.Name))
	}
	if _, err := FindKind(kind.Name); err == nil {
		panic(fmt.Sprintf("kind %q is registered twice", kind.Name))
	}
	if _, isIndexed := kind.NewItem().(IndexedItem); isIndexed != (kind.IndexChunkID != "") {
		panic(fmt.Sprintf("kind %q must have both IndexChunkID and BuildIndexEntry, or neither", kind.Name))
	}
	kinds = append(kinds, &kind)
	kindsByType[reflect.TypeOf(kind.NewItem())] = &kind
}

// ListKinds returns every kind, in the order of their files' names.
func ListKinds() []*Kind {
	return slices.Clone(kinds)
}

// FindKind returns the kind with name, or an error.
func FindKind(name string) (*Kind, error) {
	for _, kind := range kinds {
		if kind.Name == name {
			return kind, nil
		}
	}
	return nil, fmt.Errorf("content kind %q is unknown", name)
}

// GetKind returns the kind of item. It panics if the item's type was not registered.
func GetKind(item Item) *Kind {
	kind, isRegistered := kindsByType[reflect.TypeOf(item)]
	if !isRegistered {
		panic(fmt.Sprintf("type %T is not registered as a content kind", item))
	}
	return kind
}

// Validate returns the problems that item has by itself.
func Validate(item Item) []Problem {
	if problems := item.Validate(); len(problems) > 0 {
		return problems
	}
	kind := GetKind(item)
	if err := checkChunkID(kind, item.Locate().ChunkID); err != nil {
		return []Problem{{Field: kind.IDField, Message: err.Error()}}
	}
	return nil
}

// Decode converts a JSON body to an item of the kind with kindName. It ignores unknown fields.
func Decode(kindName string, body []byte) (Item, error) {
	kind, err := FindKind(kindName)
	if err != nil {
		return nil, err
	}
	item := kind.NewItem()
	if err := json.Unmarshal(body, item); err != nil {
		return nil, err
	}
	return item, nil
}

// Encode returns the body that the app receives. An omitted list becomes [], which the contract requires.
func Encode(item Item) ([]byte, error) {
	fillLists(item)
	return EncodeJSON(item)
}

// EncodeJSON returns compact JSON without HTML escapes. Chunk hashes depend on these exact bytes.
func EncodeJSON(value any) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(value)
	return bytes.TrimSpace(buffer.Bytes()), err
}

// getElement returns "" for an index out of range, which a draft may have.
func getElement(texts []string, index int) string {
	if index < 0 || index >= len(texts) {
		return ""
	}
	return texts[index]
}
