package catalog

import "strings"

const (
	readingExerciseCount = 5
	// A reading's id is also its chunk's id, by whose prefix the app chooses the schema.
	readingIDPrefix = "reading-"
)

var readingGenres = []string{"story", "notice", "message", "news", "article"}

func init() {
	register(Kind{
		Name:         "reading",
		NewItem:      func() Item { return &Reading{} },
		FilePattern:  "readings/*.json",
		ParseFile:    parseObject,
		Collection:   "readings",
		IndexChunkID: "readings-index",
		IDField:      "titleEn",
		Choices:      map[string][]string{"genre": readingGenres},
	})
}

// Reading is a graded text at the level of a unit, with its translation and questions.
type Reading struct {
	ID        string     `json:"id"`
	UnitID    int        `json:"unitId"`
	Genre     string     `json:"genre"`
	TitleEn   string     `json:"titleEn"`
	TitleBn   string     `json:"titleBn"`
	BodyEn    string     `json:"bodyEn"`
	BodyBn    string     `json:"bodyBn"`
	Exercises []Exercise `json:"exercises"`
}

type readingSummary struct {
	ID        string `json:"id"`
	UnitID    int    `json:"unitId"`
	Genre     string `json:"genre"`
	TitleEn   string `json:"titleEn"`
	TitleBn   string `json:"titleBn"`
	WordCount int    `json:"wordCount"`
}

// Locate implements Item.
func (reading Reading) Locate() Location {
	return Location{ID: reading.ID, ChunkID: reading.ID, SortOrder: reading.UnitID}
}

// Summarize implements Item.
func (reading Reading) Summarize() Summary {
	return Summary{Title: reading.TitleEn, Subtitle: reading.TitleBn, Category: reading.Genre}
}

// DeriveFields implements Item.
func (reading *Reading) DeriveFields(publishedID string) (err error) {
	reading.ID, err = deriveID(publishedID, readingIDPrefix, reading.TitleEn)
	return err
}

// BuildIndexEntry implements IndexedItem.
func (reading Reading) BuildIndexEntry() any {
	return readingSummary{reading.ID, reading.UnitID, reading.Genre, reading.TitleEn, reading.TitleBn, countWords(reading.BodyEn)}
}

// Validate returns the reading's problems.
func (reading Reading) Validate() []Problem {
	c := newChecker()
	c.checkID(reading.ID)
	if !strings.HasPrefix(reading.ID, readingIDPrefix) {
		c.addProblem("id", "%q must start with %q", reading.ID, readingIDPrefix)
	}
	c.checkRange("unitId", "unitId", reading.UnitID, 1, UnitCount)
	c.checkEnum("genre", reading.Genre, readingGenres)
	c.checkEnglish("titleEn", reading.TitleEn)
	c.checkBangla("titleBn", reading.TitleBn)
	c.checkEnglish("bodyEn", reading.BodyEn)
	c.checkRange("bodyEn", "word count", countWords(reading.BodyEn), 40, 700)
	c.checkTranslation(reading.BodyEn, reading.BodyBn)
	c.checkRange("exercises", "exercise count", len(reading.Exercises), readingExerciseCount, readingExerciseCount)
	c.checkMultipleChoiceExercises("exercises", reading.Exercises)
	return *c.problems
}
