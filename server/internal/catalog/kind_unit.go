package catalog

import (
	"fmt"
	"slices"
	"strconv"
)

const (
	// KindUnit names the kind of a Unit.
	KindUnit = "unit"
	// UnitCount is the number of units in the course.
	UnitCount = 64

	unitsPerSection = 8
)

var (
	unitLevels  = append([]string{"pre-A1"}, cefrLevels...)
	lessonKinds = []string{"vocabulary", "grammar", "listening", "error", "dialogue", "review"}
)

func init() {
	register(Kind{
		Name:         KindUnit,
		NewItem:      func() Item { return &Unit{} },
		FilePattern:  "units/*.json",
		ParseFile:    parseObject,
		Collection:   "units",
		IndexChunkID: "outline",
		IDField:      "id",
		// A missing unit would lock every later one.
		IsPermanent: true,
		Choices:     map[string][]string{"cefr": unitLevels, "kind": lessonKinds},
	})
}

// Unit is one of the course's 64 units.
type Unit struct {
	ID            int        `json:"id"`
	TitleEn       string     `json:"titleEn"`
	TitleBn       string     `json:"titleBn"`
	CEFR          string     `json:"cefr"`
	ExplanationBn string     `json:"explanationBn"`
	Lessons       []Lesson   `json:"lessons"`
	TestExercises []Exercise `json:"testExercises"`
}

// Lesson presents its new words and dialogue unscored, then runs its exercises.
type Lesson struct {
	ID        string         `json:"id"`
	Order     int            `json:"order"`
	Kind      string         `json:"kind"`
	TitleEn   string         `json:"titleEn"`
	TitleBn   string         `json:"titleBn"`
	NewWords  []NewWord      `json:"newWords"`
	Dialogue  []DialogueLine `json:"dialogue,omitempty"`
	Exercises []Exercise     `json:"exercises"`
}

// NewWord is a word or phrase that a lesson introduces. WordID names its dictionary entry, if it has one.
type NewWord struct {
	TextEn          string `json:"textEn"`
	WordID          string `json:"wordId,omitempty"`
	MeaningBn       string `json:"meaningBn"`
	PronunciationBn string `json:"pronunciationBn,omitempty"`
	Emoji           string `json:"emoji,omitempty"`
}

// DialogueLine is one turn of a lesson's dialogue.
type DialogueLine struct {
	Speaker string `json:"speaker"`
	TextEn  string `json:"textEn"`
	TextBn  string `json:"textBn"`
}

type unitOutline struct {
	ID      int             `json:"id"`
	TitleEn string          `json:"titleEn"`
	TitleBn string          `json:"titleBn"`
	CEFR    string          `json:"cefr"`
	Lessons []lessonOutline `json:"lessons"`
}

type lessonOutline struct {
	ID            string `json:"id"`
	Order         int    `json:"order"`
	Kind          string `json:"kind"`
	TitleEn       string `json:"titleEn"`
	TitleBn       string `json:"titleBn"`
	ExerciseCount int    `json:"exerciseCount"`
}

// Locate implements Item.
func (unit Unit) Locate() Location {
	return Location{ID: strconv.Itoa(unit.ID), ChunkID: fmt.Sprintf("unit-%d", unit.ID), SortOrder: unit.ID}
}

// Summarize implements Item.
func (unit Unit) Summarize() Summary {
	return Summary{Title: fmt.Sprintf("Unit %d: %s", unit.ID, unit.TitleEn), Subtitle: unit.TitleBn, Category: unit.CEFR}
}

// DeriveFields implements Item. The editor types the id.
func (unit *Unit) DeriveFields(string) error {
	if unit.ID < 1 || unit.ID > UnitCount {
		return fmt.Errorf("is %d, expected 1 to %d", unit.ID, UnitCount)
	}
	for index := range unit.Lessons {
		unit.Lessons[index].Order = index + 1
	}
	return nil
}

// BuildIndexEntry implements IndexedItem.
func (unit Unit) BuildIndexEntry() any {
	outline := unitOutline{ID: unit.ID, TitleEn: unit.TitleEn, TitleBn: unit.TitleBn, CEFR: unit.CEFR}
	for _, lesson := range unit.Lessons {
		outline.Lessons = append(outline.Lessons,
			lessonOutline{lesson.ID, lesson.Order, lesson.Kind, lesson.TitleEn, lesson.TitleBn, len(lesson.Exercises)})
	}
	return outline
}

func (unit Unit) listLimitedValues() []limitedValue {
	values := make([]limitedValue, len(unit.Lessons))
	for index, lesson := range unit.Lessons {
		values[index] = limitedValue{name: "lesson id", text: lesson.ID, limit: 1, field: fmt.Sprintf("lessons.%d", index), partID: lesson.ID}
	}
	return values
}

// Validate returns the unit's problems.
func (unit Unit) Validate() []Problem {
	c := newChecker()
	c.checkRange("id", "id", unit.ID, 1, UnitCount)
	c.checkEnglish("titleEn", unit.TitleEn)
	c.checkBangla("titleBn", unit.TitleBn)
	c.checkEnum("cefr", unit.CEFR, unitLevels)
	c.checkBangla("explanationBn", unit.ExplanationBn)
	c.checkRange("explanationBn", "word count", countWords(unit.ExplanationBn), 150, 350)
	c.checkRange("lessons", "lesson count", len(unit.Lessons), 1, 12)
	for index, lesson := range unit.Lessons {
		lessonChecker := c.enterElement("lessons", index)
		lessonChecker.checkRange("order", "order", lesson.Order, index+1, index+1)
		lessonChecker.checkLesson(lesson)
		lessonChecker.checkNewWords(lesson.NewWords, unit.ID <= unitsPerSection)
	}
	c.checkRange("testExercises", "exercise count", len(unit.TestExercises), 20, 60)
	c.checkExercises("testExercises", unit.TestExercises)
	c.checkRange("lessons", "exercise type count", countTypes(unit.ListExercises()), 5, 5)
	return *c.problems
}

// ListExercises returns the exercises of every lesson, then the test pool.
func (unit Unit) ListExercises() []Exercise {
	var exercises []Exercise
	for _, lesson := range unit.Lessons {
		exercises = append(exercises, lesson.Exercises...)
	}
	return append(exercises, unit.TestExercises...)
}

func (c checker) checkLesson(lesson Lesson) {
	c.checkID(lesson.ID)
	c.checkEnum("kind", lesson.Kind, lessonKinds)
	c.checkEnglish("titleEn", lesson.TitleEn)
	c.checkBangla("titleBn", lesson.TitleBn)
	c.checkRange("exercises", "exercise count", len(lesson.Exercises), 8, 15)
	c.checkRange("exercises", "exercise type count", countTypes(lesson.Exercises), 3, 5)
	c.checkExercises("exercises", lesson.Exercises)
	if lesson.Kind == "dialogue" {
		c.checkRange("dialogue", "line count", len(lesson.Dialogue), 4, 14)
	}
	for index, line := range lesson.Dialogue {
		lineChecker := c.enterElement("dialogue", index)
		lineChecker.checkEnglish("speaker", line.Speaker)
		lineChecker.checkEnglish("textEn", line.TextEn)
		lineChecker.checkBangla("textBn", line.TextBn)
	}
}

func (c checker) checkNewWords(words []NewWord, needsPronunciation bool) {
	for index, word := range words {
		wordChecker := c.enterElement("newWords", index)
		wordChecker.checkEnglish("textEn", word.TextEn)
		wordChecker.checkBangla("meaningBn", word.MeaningBn)
		if word.WordID != "" {
			wordChecker.checkWordID("wordId", word.WordID)
		}
		if needsPronunciation || word.PronunciationBn != "" {
			wordChecker.checkBangla("pronunciationBn", word.PronunciationBn)
		}
	}
}

func countTypes(exercises []Exercise) int {
	var types []string
	for _, exercise := range exercises {
		if !slices.Contains(types, exercise.Type) {
			types = append(types, exercise.Type)
		}
	}
	return len(types)
}
