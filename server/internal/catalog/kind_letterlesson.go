package catalog

import (
	"strconv"
	"strings"
)

var letterCardTypes = []string{"letter", "blend", "sign", "form"}

func init() {
	register(Kind{
		Name:         "letter_lesson",
		NewItem:      func() Item { return &LetterLesson{} },
		FilePattern:  "letters/*.json",
		ParseFile:    parseObject,
		Collection:   "letters",
		IndexChunkID: "letters-index",
		IDField:      "titleEn",
		Choices:      map[string][]string{"type": letterCardTypes},
		CheckCatalog: findMissingClips[*LetterLesson],
	})
}

// LetterLesson teaches someone who cannot yet read English. The app makes its questions from the cards.
type LetterLesson struct {
	ID      string       `json:"id"`
	Order   int          `json:"order"`
	TitleEn string       `json:"titleEn"`
	TitleBn string       `json:"titleBn"`
	IntroBn string       `json:"introBn"`
	Cards   []LetterCard `json:"cards"`
	Recordings
}

// LetterCard is a letter, a word to blend, a sign or a field of a form. A letter has an example
// word, which MeaningBn and the picture then belong to.
type LetterCard struct {
	ID                     string       `json:"id"`
	Type                   string       `json:"type"`
	TextEn                 string       `json:"textEn"`
	PronunciationBn        string       `json:"pronunciationBn"`
	Parts                  []LetterPart `json:"parts"`
	ExampleEn              string       `json:"exampleEn,omitempty"`
	ExamplePronunciationBn string       `json:"examplePronunciationBn,omitempty"`
	MeaningBn              string       `json:"meaningBn"`
	NoteBn                 string       `json:"noteBn"`
	Picture                string       `json:"picture,omitempty"`
	SVG                    string       `json:"svg,omitempty"`
}

// LetterPart is one sound of a card, and the letters that spell it.
type LetterPart struct {
	Letters string `json:"letters"`
	SoundBn string `json:"soundBn"`
}

type letterLessonSummary struct {
	ID        string `json:"id"`
	TitleEn   string `json:"titleEn"`
	TitleBn   string `json:"titleBn"`
	FirstText string `json:"firstText"`
}

// Locate implements Item.
func (lesson *LetterLesson) Locate() Location {
	return Location{ID: lesson.ID, ChunkID: "letters-" + lesson.ID, SortOrder: lesson.Order}
}

// Summarize implements Item.
func (lesson *LetterLesson) Summarize() Summary {
	return Summary{Title: lesson.TitleEn, Subtitle: lesson.TitleBn, Category: strconv.Itoa(lesson.Order)}
}

// DeriveFields implements Item.
func (lesson *LetterLesson) DeriveFields(publishedID string) (err error) {
	for index, card := range lesson.Cards {
		lesson.Cards[index].SVG = trimSVG(card.SVG)
	}
	lesson.removeUnusedClips(lesson.listSpokenTexts())
	lesson.ID, err = deriveID(publishedID, "", lesson.TitleEn)
	return err
}

// BuildIndexEntry implements IndexedItem.
func (lesson *LetterLesson) BuildIndexEntry() any {
	return letterLessonSummary{lesson.ID, lesson.TitleEn, lesson.TitleBn, getElement(lesson.listSpokenTexts(), 0)}
}

// Validate returns the lesson's problems.
func (lesson *LetterLesson) Validate() []Problem {
	c := newChecker()
	c.checkID(lesson.ID)
	c.checkRange("order", "order", lesson.Order, 1, 100)
	c.checkEnglish("titleEn", lesson.TitleEn)
	c.checkBangla("titleBn", lesson.TitleBn)
	c.checkBangla("introBn", lesson.IntroBn)
	c.checkRange("cards", "card count", len(lesson.Cards), 4, 10)
	var ids, texts []string
	for index, card := range lesson.Cards {
		c.enterElement("cards", index).checkLetterCard(card)
		ids, texts = append(ids, card.ID), append(texts, card.TextEn, card.MeaningBn)
	}
	c.checkPartIDs("cards", ids)
	c.checkDistinctTexts("cards", texts)
	c.checkClips(lesson.Clips)
	return *c.problems
}

func (c checker) checkLetterCard(card LetterCard) {
	c.checkEnum("type", card.Type, letterCardTypes)
	c.checkEnglish("textEn", card.TextEn)
	c.checkPronunciation("pronunciationBn", card.PronunciationBn, card.TextEn)
	c.checkBangla("meaningBn", card.MeaningBn)
	c.checkBangla("noteBn", card.NoteBn)
	if card.SVG != "" || card.Picture != "" {
		c.checkPicture(card.SVG)
	}
	if card.Type == "letter" {
		c.checkEnglish("exampleEn", card.ExampleEn)
		c.checkPronunciation("examplePronunciationBn", card.ExamplePronunciationBn, card.ExampleEn)
	}
	spelling := ""
	for index, part := range card.Parts {
		c.enterElement("parts", index).checkBangla("soundBn", part.SoundBn)
		spelling += part.Letters
	}
	needsParts := card.Type == "letter" || card.Type == "blend"
	if needsParts && !strings.EqualFold(spelling, card.TextEn) {
		c.addProblem("parts", "spell %q, expected %q", spelling, card.TextEn)
	}
}

func (lesson *LetterLesson) listSpokenTexts() []string {
	var texts []string
	for _, card := range lesson.Cards {
		texts = append(texts, card.TextEn)
		if card.Type == "letter" {
			texts = append(texts, card.ExampleEn)
		}
	}
	return texts
}
