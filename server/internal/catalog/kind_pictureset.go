package catalog

import (
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
)

const (
	// KindPictureSet names the kind of a PictureSet.
	KindPictureSet = "picture_set"

	maxSVGByteCount = 32 * 1024
)

// The app draws these with react-native-svg. None loads a resource or runs a script.
var (
	svgElements = strings.Fields("svg g path circle ellipse rect line polygon polyline defs clipPath linearGradient radialGradient stop")

	svgAttributes = strings.Fields(`xmlns version id viewBox width height d points x y x1 x2 y1 y2 cx cy r rx ry transform opacity
		fill fill-rule fill-opacity clip-rule clip-path stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin
		stroke-miterlimit stroke-dasharray offset stop-color stop-opacity gradientUnits gradientTransform`)
)

func init() {
	register(Kind{
		Name:         KindPictureSet,
		NewItem:      func() Item { return &PictureSet{} },
		FilePattern:  "pictures/*.json",
		ParseFile:    parseObject,
		Collection:   "pictures",
		IndexChunkID: "picture-index",
		IDField:      "id",
		CheckCatalog: findUnknownPictureWords,
	})
}

// PictureSet holds the pictures of one unit's new words. ID is the unit's id.
type PictureSet struct {
	ID    int           `json:"id"`
	Words []WordPicture `json:"words"`
}

// WordPicture belongs to the unit's new word with the same TextEn. Picture names the source of SVG.
// WordID, if set, names the dictionary entry that shows it, so it must depict that entry's first sense.
type WordPicture struct {
	TextEn  string `json:"textEn"`
	WordID  string `json:"wordId,omitempty"`
	Picture string `json:"picture,omitempty"`
	SVG     string `json:"svg"`
}

type pictureSetSummary struct {
	ID      int      `json:"id"`
	WordIDs []string `json:"wordIds"`
}

// Locate implements Item.
func (set PictureSet) Locate() Location {
	return Location{ID: strconv.Itoa(set.ID), ChunkID: fmt.Sprintf("pictures-%d", set.ID), SortOrder: set.ID}
}

// Summarize implements Item.
func (set PictureSet) Summarize() Summary {
	title, texts := fmt.Sprintf("Unit %d", set.ID), set.listTexts()
	return Summary{
		Title: title, Subtitle: strings.Join(texts[:min(len(texts), 8)], ", "), Category: strconv.Itoa(len(texts)),
		SearchedTexts: append(texts, title),
	}
}

// DeriveFields implements Item.
func (set *PictureSet) DeriveFields(string) error {
	if set.ID < 1 || set.ID > UnitCount {
		return fmt.Errorf("is %d, expected 1 to %d", set.ID, UnitCount)
	}
	for index, word := range set.Words {
		set.Words[index].SVG = trimSVG(word.SVG)
	}
	return nil
}

// BuildIndexEntry implements IndexedItem.
func (set PictureSet) BuildIndexEntry() any {
	return pictureSetSummary{ID: set.ID, WordIDs: set.listWordIDs()}
}

// Validate returns the picture set's problems.
func (set PictureSet) Validate() []Problem {
	c := newChecker()
	c.checkRange("id", "id", set.ID, 1, UnitCount)
	c.checkRange("words", "picture count", len(set.Words), 1, 100)
	c.checkDistinctTexts("words", set.listTexts())
	for index, word := range set.Words {
		wordChecker := c.enterElement("words", index)
		wordChecker.checkEnglish("textEn", word.TextEn)
		wordChecker.checkPicture(word.SVG)
		if word.WordID != "" {
			wordChecker.checkWordID("wordId", word.WordID)
		}
	}
	return *c.problems
}

func (set PictureSet) listTexts() []string {
	texts := make([]string, len(set.Words))
	for index, word := range set.Words {
		texts[index] = word.TextEn
	}
	return texts
}

func (set PictureSet) listWordIDs() []string {
	wordIDs := []string{}
	for _, word := range set.Words {
		if word.WordID != "" {
			wordIDs = append(wordIDs, word.WordID)
		}
	}
	return wordIDs
}

// trimSVG removes what a drawing program writes before the root element.
func trimSVG(markup string) string {
	return strings.TrimSpace(markup[max(0, strings.Index(markup, "<svg")):])
}

func checkSVG(markup string) error {
	if len(markup) > maxSVGByteCount {
		return fmt.Errorf("has %d bytes, expected at most %d", len(markup), maxSVGByteCount)
	}
	rootTag, _, _ := strings.Cut(markup, ">")
	if !strings.HasPrefix(rootTag, "<svg") || !strings.Contains(rootTag, "viewBox=") {
		return errors.New("must be an SVG picture with a viewBox")
	}
	decoder := xml.NewDecoder(strings.NewReader(markup))
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := checkSVGToken(token); err != nil {
			return err
		}
	}
}

func checkSVGToken(token xml.Token) error {
	switch token := token.(type) {
	case xml.StartElement:
		if !slices.Contains(svgElements, token.Name.Local) {
			return fmt.Errorf("has the element <%s>, which the app does not draw", token.Name.Local)
		}
		for _, attribute := range token.Attr {
			if attribute.Name.Space != "xmlns" && !slices.Contains(svgAttributes, attribute.Name.Local) {
				return fmt.Errorf("has the attribute %s, which the app does not draw", attribute.Name.Local)
			}
		}
	case xml.CharData:
		if text := strings.TrimSpace(string(token)); text != "" {
			return fmt.Errorf("has the text %.20q, which the app does not draw", text)
		}
	case xml.Directive, xml.ProcInst:
		return errors.New("has an XML declaration inside the picture")
	}
	return nil
}

// findUnknownPictureWords finds the pictures that no lesson would show.
func findUnknownPictureWords(content Catalog) []Problem {
	textsByUnitID := map[int][]string{}
	for _, unit := range List[Unit](content) {
		for _, lesson := range unit.Lessons {
			for _, word := range lesson.NewWords {
				textsByUnitID[unit.ID] = append(textsByUnitID[unit.ID], word.TextEn)
			}
		}
	}
	var problems []Problem
	for _, entry := range content {
		set, isPictureSet := entry.Item.(*PictureSet)
		if !isPictureSet {
			continue
		}
		for _, text := range set.listTexts() {
			if !slices.Contains(textsByUnitID[set.ID], text) {
				problems = append(problems, Problem{Source: entry.Source, Field: "words", Message: fmt.Sprintf("%q is not a new word of unit %d", text, set.ID)})
			}
		}
	}
	return problems
}
