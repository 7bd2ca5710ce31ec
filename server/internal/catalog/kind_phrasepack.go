package catalog

import (
	"fmt"
	"strings"
)

// KindPhrasePack names the kind of a PhrasePack.
const KindPhrasePack = "phrase_pack"

var phrasePackGroups = []string{"work-abroad", "career", "study", "travel", "daily-life"}

func init() {
	register(Kind{
		Name:         KindPhrasePack,
		NewItem:      func() Item { return &PhrasePack{} },
		FilePattern:  "phrasebook/*.json",
		ParseFile:    parseObject,
		Collection:   "phrasebook",
		IndexChunkID: "phrasebook-index",
		IDField:      "titleEn",
		Choices:      map[string][]string{"group": phrasePackGroups, "cast": castNames},
		CheckCatalog: findMissingClips[*PhrasePack],
	})
}

// PhrasePack is the English for one situation. Picture names the source of SVG, and Scene is a
// course section's number.
type PhrasePack struct {
	ID        string        `json:"id"`
	Group     string        `json:"group"`
	Order     int           `json:"order"`
	TitleEn   string        `json:"titleEn"`
	TitleBn   string        `json:"titleBn"`
	Picture   string        `json:"picture,omitempty"`
	SVG       string        `json:"svg"`
	Scene     int           `json:"scene"`
	Phrases   []Phrase      `json:"phrases"`
	Dialogue  Dialogue      `json:"dialogue"`
	Listening []HeardPhrase `json:"listening"`
	Recordings
}

// Phrase is something that the learner says. Its stress has its own field, because app 1.1.0 shows
// PronunciationBn as plain text.
type Phrase struct {
	ID                      string `json:"id"`
	TextEn                  string `json:"textEn"`
	MeaningBn               string `json:"meaningBn"`
	PronunciationBn         string `json:"pronunciationBn"`
	StressedPronunciationBn string `json:"stressedPronunciationBn,omitempty"`
	NoteBn                  string `json:"noteBn,omitempty"`
}

// HeardPhrase is something that the other person says, in several wordings. The pack's other
// meanings are its wrong options. ReplyID is the id of a Phrase that answers it.
type HeardPhrase struct {
	ID        string   `json:"id"`
	MeaningBn string   `json:"meaningBn"`
	Wordings  []string `json:"wordings"`
	ReplyID   string   `json:"replyId,omitempty"`
}

type phrasePackSummary struct {
	ID          string   `json:"id"`
	Group       string   `json:"group"`
	TitleEn     string   `json:"titleEn"`
	TitleBn     string   `json:"titleBn"`
	SVG         string   `json:"svg"`
	Scene       int      `json:"scene"`
	Casts       []string `json:"casts"`
	PhraseCount int      `json:"phraseCount"`
}

// Locate implements Item.
func (pack *PhrasePack) Locate() Location {
	return Location{ID: pack.ID, ChunkID: "phrasebook-" + pack.ID, SortOrder: pack.Order}
}

// Summarize implements Item.
func (pack *PhrasePack) Summarize() Summary {
	return Summary{Title: pack.TitleEn, Subtitle: pack.TitleBn, Category: pack.Group}
}

// DeriveFields implements Item.
func (pack *PhrasePack) DeriveFields(publishedID string) (err error) {
	pack.SVG = trimSVG(pack.SVG)
	pack.removeUnusedClips(pack.listSpokenTexts())
	pack.ID, err = deriveID(publishedID, "", pack.TitleEn)
	return err
}

// BuildIndexEntry implements IndexedItem.
func (pack *PhrasePack) BuildIndexEntry() any {
	return phrasePackSummary{
		pack.ID, pack.Group, pack.TitleEn, pack.TitleBn, pack.SVG, pack.Scene, pack.Dialogue.listCasts(), len(pack.Phrases),
	}
}

// Validate returns the pack's problems.
func (pack *PhrasePack) Validate() []Problem {
	c := newChecker()
	c.checkID(pack.ID)
	c.checkEnum("group", pack.Group, phrasePackGroups)
	c.checkRange("order", "order", pack.Order, 1, 1000)
	c.checkEnglish("titleEn", pack.TitleEn)
	c.checkBangla("titleBn", pack.TitleBn)
	c.checkPicture(pack.SVG)
	c.checkRange("scene", "scene", pack.Scene, 1, sceneCount)
	phraseIDs := c.checkPhrases(pack.Phrases)
	c.checkDialogue(pack.Dialogue, true)
	c.checkHeardPhrases(pack.Listening, phraseIDs)
	c.checkClips(pack.Clips)
	return *c.problems
}

func (c checker) checkPhrases(phrases []Phrase) (ids []string) {
	c.checkRange("phrases", "phrase count", len(phrases), 15, 30)
	for index, phrase := range phrases {
		phraseChecker := c.enterElement("phrases", index)
		phraseChecker.checkEnglish("textEn", phrase.TextEn)
		phraseChecker.checkRange("textEn", "word count", len(strings.Fields(phrase.TextEn)), 1, 14)
		phraseChecker.checkBangla("meaningBn", phrase.MeaningBn)
		phraseChecker.checkStressedPronunciation(phrase.PronunciationBn, phrase.StressedPronunciationBn, phrase.TextEn)
		phraseChecker.checkOptionalText("noteBn", phrase.NoteBn)
		ids = append(ids, phrase.ID)
	}
	c.checkPartIDs("phrases", ids)
	return ids
}

func (c checker) checkHeardPhrases(heardPhrases []HeardPhrase, phraseIDs []string) {
	c.checkRange("listening", "question count", len(heardPhrases), 4, 8)
	var ids, meanings, wordings []string
	for index, heard := range heardPhrases {
		heardChecker := c.enterElement("listening", index)
		heardChecker.checkBangla("meaningBn", heard.MeaningBn)
		heardChecker.checkRange("wordings", "wording count", len(heard.Wordings), 2, 4)
		for _, wording := range heard.Wordings {
			heardChecker.checkEnglish("wordings", wording)
		}
		if heard.ReplyID != "" {
			heardChecker.checkEnum("replyId", heard.ReplyID, phraseIDs)
		}
		ids, meanings, wordings = append(ids, heard.ID), append(meanings, heard.MeaningBn), append(wordings, heard.Wordings...)
	}
	c.checkPartIDs("listening", ids)
	c.checkDistinctTexts("listening", append(meanings, wordings...))
}

func (pack *PhrasePack) listSpokenTexts() []string {
	texts := pack.Dialogue.listSpokenTexts()
	for _, phrase := range pack.Phrases {
		texts = append(texts, phrase.TextEn)
	}
	for _, heard := range pack.Listening {
		texts = append(texts, heard.Wordings...)
	}
	return texts
}

func (pack *PhrasePack) listLimitedValues() []limitedValue {
	var values []limitedValue
	for index, phrase := range pack.Phrases {
		path := fmt.Sprintf("phrases.%d.", index)
		values = append(values,
			limitedValue{name: "phrase id", text: phrase.ID, limit: 1, field: path + "id", partID: phrase.ID},
			limitedValue{name: "phrase", text: phrase.TextEn, limit: 2, field: path + "textEn", partID: phrase.ID},
		)
	}
	return values
}
