package catalog

import "strings"

const jobExam = "job"

func init() {
	register(Kind{
		Name:        "exam_pattern",
		NewItem:     func() Item { return &ExamPattern{} },
		FilePattern: "exam-patterns.json",
		ParseFile:   parseArray,
		Collection:  "exam-patterns",
		IDField:     "titleEn",
		Choices:     map[string][]string{"exam": examNames, "skill": examSkills},
	})
}

// ExamPattern is the form of a real exam. A board paper has Slots and a PassMark; a job exam has
// QuestionCount, LiteratureCount and WrongAnswerPenalty.
type ExamPattern struct {
	ID      string `json:"id"`
	Order   int    `json:"order"`
	Exam    string `json:"exam"`
	TitleEn string `json:"titleEn"`
	TitleBn string `json:"titleBn"`
	// Year is that of the papers or circular that the pattern follows, or 0 if it is unconfirmed.
	Year               int           `json:"year"`
	NoteBn             string        `json:"noteBn"`
	DurationSeconds    int           `json:"durationSeconds"`
	PassMark           int           `json:"passMark"`
	Slots              []PatternSlot `json:"slots"`
	QuestionCount      int           `json:"questionCount"`
	LiteratureCount    int           `json:"literatureCount"`
	WrongAnswerPenalty float64       `json:"wrongAnswerPenalty"`
}

// PatternSlot is one numbered question of a board paper.
type PatternSlot struct {
	Label string `json:"label"`
	Skill string `json:"skill"`
	Marks int    `json:"marks"`
}

// Locate implements Item.
func (pattern ExamPattern) Locate() Location {
	return Location{ID: pattern.ID, ChunkID: "exam-patterns", SortOrder: pattern.Order}
}

// Summarize implements Item.
func (pattern ExamPattern) Summarize() Summary {
	return Summary{Title: pattern.TitleEn, Subtitle: pattern.TitleBn, Category: strings.ToUpper(pattern.Exam)}
}

// DeriveFields implements Item.
func (pattern *ExamPattern) DeriveFields(publishedID string) (err error) {
	pattern.ID, err = deriveID(publishedID, "", pattern.TitleEn)
	return err
}

// Validate returns the pattern's problems.
func (pattern ExamPattern) Validate() []Problem {
	c := newChecker()
	c.checkID(pattern.ID)
	c.checkRange("order", "order", pattern.Order, 1, 1000)
	c.checkEnum("exam", pattern.Exam, examNames)
	c.checkEnglish("titleEn", pattern.TitleEn)
	c.checkBangla("titleBn", pattern.TitleBn)
	c.checkBangla("noteBn", pattern.NoteBn)
	if pattern.Year != 0 {
		c.checkRange("year", "year", pattern.Year, 2000, 2100)
	}
	c.checkRange("durationSeconds", "duration in seconds", pattern.DurationSeconds, 60, 4*60*60)
	if pattern.Exam == jobExam {
		c.checkJobPattern(pattern)
	} else {
		c.checkBoardPattern(pattern)
	}
	return *c.problems
}

func (c checker) checkJobPattern(pattern ExamPattern) {
	c.checkRange("questionCount", "question count", pattern.QuestionCount, 5, 100)
	c.checkRange("literatureCount", "literature question count", pattern.LiteratureCount, 0, pattern.QuestionCount)
	if pattern.WrongAnswerPenalty < 0 || pattern.WrongAnswerPenalty > 1 {
		c.addProblem("wrongAnswerPenalty", "is %g, expected 0 to 1", pattern.WrongAnswerPenalty)
	}
}

func (c checker) checkBoardPattern(pattern ExamPattern) {
	c.checkRange("passMark", "pass mark", pattern.PassMark, 1, paperMarks)
	totalMarks := 0
	for index, slot := range pattern.Slots {
		c.enterElement("slots", index).checkSlot(slot)
		totalMarks += slot.Marks
	}
	c.checkTotalMarks("slots", totalMarks)
}

func (c checker) checkSlot(slot PatternSlot) {
	c.checkEnglish("label", slot.Label)
	c.checkEnum("skill", slot.Skill, examSkills)
	c.checkRange("marks", "mark count", slot.Marks, 1, paperMarks)
}

func (c checker) checkTotalMarks(field string, totalMarks int) {
	if totalMarks != paperMarks {
		c.addProblem(field, "marks add up to %d, expected %d", totalMarks, paperMarks)
	}
}
