package content

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"hash/crc32"
	"strconv"
	"strings"

	"moyna/server/internal/catalog"
)

// Kind names the catalog type of an item's body.
type Kind string

// The kinds of item.
const (
	KindUnit          Kind = "unit"
	KindWord          Kind = "word"
	KindModelAnswer   Kind = "model_answer"
	KindGrammarTopic  Kind = "grammar_topic"
	KindListeningItem Kind = "listening_item"
	KindTongueTwister Kind = "tongue_twister"
	KindTeacherAnswer Kind = "teacher_answer"
	KindAdCampaign    Kind = "ad_campaign"
)

const wordChunkCount = 64

// Item is one piece of content as the app receives it. The import leaves an item alone once
// IsEditorChanged is set.
type Item struct {
	Kind            Kind   `gorm:"primaryKey"`
	ID              string `gorm:"primaryKey"`
	ChunkID         string
	SortOrder       int
	Body            string
	BodyHash        string
	IsPublished     bool
	IsEditorChanged bool
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string {
	return "content_items"
}

// ServedListeningItem adds the clip's size, which the app shows before a download.
type ServedListeningItem struct {
	catalog.ListeningItem
	AudioByteCount int `json:"audioByteCount"`
}

// NewItem converts a validated catalog value, whose media fields are already /media/ URLs, to a
// published item. A listening item is passed as a ServedListeningItem.
func NewItem(value any) (Item, error) {
	var item Item
	switch typed := value.(type) {
	case catalog.Unit:
		item = Item{Kind: KindUnit, ID: strconv.Itoa(typed.ID), ChunkID: fmt.Sprintf("unit-%d", typed.ID), SortOrder: typed.ID}
		value = fillUnitArrays(typed)
	case catalog.Word:
		chunkIndex := crc32.ChecksumIEEE([]byte(strings.ToLower(typed.Headword))) % wordChunkCount
		item = Item{Kind: KindWord, ID: typed.ID, ChunkID: fmt.Sprintf("words-%d", chunkIndex)}
		typed.InflectedForms = fillArray(typed.InflectedForms)
		value = typed
	case catalog.ModelAnswer:
		item = Item{Kind: KindModelAnswer, ID: typed.ID, ChunkID: "models-" + typed.Category}
	case catalog.GrammarTopic:
		item = Item{Kind: KindGrammarTopic, ID: typed.ID, ChunkID: "grammar-" + typed.ID, SortOrder: typed.Order}
		typed.Keywords, typed.Exercises = fillArray(typed.Keywords), fillExerciseArrays(typed.Exercises)
		value = typed
	case ServedListeningItem:
		item = Item{Kind: KindListeningItem, ID: typed.ID, ChunkID: "listening", SortOrder: typed.Level}
	case catalog.TongueTwister:
		item = Item{Kind: KindTongueTwister, ID: typed.ID, ChunkID: "twisters", SortOrder: typed.Level}
	case catalog.TeacherAnswer:
		item = Item{Kind: KindTeacherAnswer, ID: typed.ID}
	case catalog.AdCampaign:
		item = Item{Kind: KindAdCampaign, ID: typed.ID, ChunkID: "ads"}
	default:
		return Item{}, fmt.Errorf("value has type %T, expected a catalog type", value)
	}
	if item.ChunkID == grammarIndexChunkID {
		return Item{}, fmt.Errorf("grammar topic id %q is reserved", item.ID)
	}
	body, err := encodeJSON(value)
	if err != nil {
		return Item{}, fmt.Errorf("encode %s id=%s: %w", item.Kind, item.ID, err)
	}
	item.Body, item.BodyHash, item.IsPublished = string(body), hashBytes(body), true
	return item, nil
}

// fillArray makes an omitted list encode as [], which the contract requires, and not as null.
func fillArray[Element any](elements []Element) []Element {
	return append([]Element{}, elements...)
}

func fillExerciseArrays(exercises []catalog.Exercise) []catalog.Exercise {
	exercises = fillArray(exercises)
	for index := range exercises {
		exercises[index].Options = fillArray(exercises[index].Options)
	}
	return exercises
}

func fillUnitArrays(unit catalog.Unit) catalog.Unit {
	unit.Lessons, unit.TestExercises = fillArray(unit.Lessons), fillExerciseArrays(unit.TestExercises)
	for index := range unit.Lessons {
		lesson := &unit.Lessons[index]
		lesson.NewWords, lesson.Exercises = fillArray(lesson.NewWords), fillExerciseArrays(lesson.Exercises)
	}
	return unit
}

func encodeJSON(value any) ([]byte, error) {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(value)
	return bytes.TrimSpace(buffer.Bytes()), err
}

func hashBytes(data []byte) string {
	hash := sha256.Sum256(data)
	return hex.EncodeToString(hash[:])
}
