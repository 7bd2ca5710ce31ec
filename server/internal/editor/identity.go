package editor

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

const (
	maxSlugLength = 60
	// maxIDLength is the longest id that a bookmark or a report can name.
	maxIDLength = 120
)

var slugTokenPattern = regexp.MustCompile(`[a-z0-9]+`)

// identity is an item's id, and the field that the id was derived from.
type identity struct {
	id    string
	field string
}

// assignID sets the id of value. fixedID is the id of an item that was ever published, or empty.
func assignID(value itemValue, fixedID string) (itemValue, identity, error) {
	var assigned identity
	assignSlug := func(field, prefix, text string) string {
		assigned = identity{id: fixedID, field: field}
		if slug := buildSlug(text); fixedID == "" && slug != "" {
			assigned.id = prefix + slug
		}
		return assigned.id
	}
	switch typed := value.(type) {
	case catalog.Unit:
		if typed.ID < 1 || typed.ID > catalog.UnitCount {
			return nil, identity{}, newFieldError("id", "is %d, expected 1 to %d", typed.ID, catalog.UnitCount)
		}
		assigned = identity{id: strconv.Itoa(typed.ID), field: "id"}
		for index := range typed.Lessons {
			typed.Lessons[index].Order = index + 1
		}
	case catalog.Word:
		typed.ID, assigned.field = catalog.BuildWordID(typed.Headword, typed.POS), "headword"
		if typed.Headword != "" {
			assigned.id = typed.ID
		}
		value = typed
	case catalog.ModelAnswer:
		typed.ID = assignSlug("title", typed.Category+"-", typed.Title)
		if typed.Envelope != nil && *typed.Envelope == (catalog.Envelope{}) {
			typed.Envelope = nil
		}
		value = typed
	case catalog.GrammarTopic:
		typed.ID = assignSlug("titleEn", "", typed.TitleEn)
		value = typed
	case content.ServedListeningItem:
		typed.ID = assignSlug("options", "", strings.Join(typed.Options, " "))
		value = typed
	case catalog.TongueTwister:
		typed.ID = assignSlug("lines", "", strings.Join(typed.Lines, " "))
		value = typed
	case catalog.AdCampaign:
		typed.ID = assignSlug("titleEn", "", typed.SponsorName+" "+typed.TitleEn)
		value = typed
	}
	return value, assigned, assigned.check(fixedID)
}

func (assigned identity) check(fixedID string) error {
	switch {
	case assigned.id == "":
		return newFieldError(assigned.field, "needs English text before the item can be saved")
	case len(assigned.id) > maxIDLength:
		return newFieldError(assigned.field, "gives an id of %d bytes, expected at most %d", len(assigned.id), maxIDLength)
	case assigned.id != cmp.Or(fixedID, assigned.id):
		return newFieldError(assigned.field, "cannot change once published, since learners' records refer to %q", fixedID)
	}
	return nil
}

func buildSlug(text string) string {
	slug := strings.Join(slugTokenPattern.FindAllString(strings.ToLower(text), -1), "-")
	return strings.TrimSuffix(slug[:min(len(slug), maxSlugLength)], "-")
}

// readRarestBand returns the frequency band of new entries, which rank after the common words.
func readRarestBand(db *gorm.DB) (band int, err error) {
	err = content.SelectPublished(db, content.KindWord).
		Select("coalesce(max((body ->> 'frequencyBand')::integer), 1)").Scan(&band).Error
	if err != nil {
		return 0, fmt.Errorf("read highest frequency band: %w", err)
	}
	return band, nil
}
