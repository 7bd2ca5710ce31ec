package content

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/catalog"
)

// Summary holds the columns by which editors list and search an item. SearchText is in lower case.
type Summary struct {
	Title      string
	Subtitle   string
	Category   string
	SearchText string
}

// Item is one piece of content as the app receives it. Once IsEditorChanged is set, an import only
// adds new fields to it.
type Item struct {
	Kind            string `gorm:"primaryKey"`
	ID              string `gorm:"primaryKey"`
	ChunkID         string
	SortOrder       int
	Body            string
	BodyHash        string
	IsPublished     bool
	IsEditorChanged bool
	Summary
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string {
	return "content_items"
}

// Draft is an item's unpublished edit. Its row stays with a nil Body, so that Version never repeats.
type Draft struct {
	Kind      string `gorm:"primaryKey"`
	ID        string `gorm:"primaryKey"`
	Body      *string
	Version   int
	EditorID  *uuid.UUID
	ChangeID  *uuid.UUID
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	Summary
}

// TableName implements GORM's schema.Tabler.
func (Draft) TableName() string {
	return "content_drafts"
}

// Publication records one change that an editor made to what learners see. PreviousBody is nil if
// the item was not published before.
type Publication struct {
	ID           int `gorm:"->"`
	Kind         string
	ItemID       string
	Action       string
	PreviousBody *string
	EditorID     *uuid.UUID
	CreatedAt    time.Time
}

// NewItem converts a value, whose media fields are already /media/ URLs, to a published item.
func NewItem(value catalog.Item) (Item, error) {
	kind, location, summary := catalog.GetKind(value), value.Locate(), value.Summarize()
	body, err := catalog.Encode(value)
	if err != nil {
		return Item{}, fmt.Errorf("encode %s id=%s: %w", kind.Name, location.ID, err)
	}
	if summary.SearchedTexts == nil {
		summary.SearchedTexts = catalog.ListTexts(value)
	}
	return Item{
		Kind: kind.Name, ID: location.ID, ChunkID: location.ChunkID, SortOrder: location.SortOrder,
		Body: string(body), BodyHash: hashBytes(body), IsPublished: true,
		Summary: Summary{summary.Title, summary.Subtitle, summary.Category, strings.ToLower(strings.Join(summary.SearchedTexts, "\n"))},
	}, nil
}

// DecodeBody converts a stored body to a value of its kind.
func DecodeBody(kindName, body string) (catalog.Item, error) {
	value, err := catalog.Decode(kindName, []byte(body))
	if err != nil {
		return nil, fmt.Errorf("decode stored body of kind=%s: %w", kindName, err)
	}
	return value, nil
}

func hashBytes(data []byte) string {
	hash := sha256.Sum256(data)
	return hex.EncodeToString(hash[:])
}
