package catalog

import "slices"

const (
	// UnitCount is the number of units in the course.
	UnitCount = 64

	unitsPerSection = 8
)

var lessonKinds = []string{"vocabulary", "grammar", "listening", "error", "dialogue", "review"}

// Validate returns the unit's problems.
func (unit Unit) Validate() []Problem {
	c := newChecker()
	c.checkRange("id", "id", unit.ID, 1, UnitCount)
	c.checkEnglish("titleEn", unit.TitleEn)
	c.checkBangla("titleBn", unit.TitleBn)
	c.checkEnum("cefr", unit.CEFR, append([]string{"pre-A1"}, cefrLevels...))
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
