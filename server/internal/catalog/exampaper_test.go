package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
)

func readPaper(t *testing.T, id string) *catalog.ExamPaper {
	return readShippedItem[*catalog.ExamPaper](t, "exam_paper", "exam-papers/"+id+".json")
}

func assertOnlyProblemField(t *testing.T, expectedField string, item catalog.Item) {
	problems := item.Validate()
	require.NotEmpty(t, problems)
	for _, problem := range problems {
		assert.Equal(t, expectedField, problem.Field, problem.Message)
	}
}

func TestFirstPaperProblemNamesItsField(t *testing.T) {
	changes := map[string]func(questions []catalog.PaperQuestion){
		"questions":                     func(questions []catalog.PaperQuestion) { questions[10].Marks = 20 },
		"questions.0.items.0.answers":   func(questions []catalog.PaperQuestion) { questions[0].Items[0].Answers = []string{"no option"} },
		"questions.1.passageId":         func(questions []catalog.PaperQuestion) { questions[1].PassageID = "p9" },
		"questions.1.items.0.keyPoints": func(questions []catalog.PaperQuestion) { questions[1].Items[0].KeyPoints = nil },
		"questions.2.textEn":            func(questions []catalog.PaperQuestion) { questions[2].TextEn += " {a}" },
		"questions.3.rows":              func(questions []catalog.PaperQuestion) { questions[3].Rows[0] = append(questions[3].Rows[0], "extra") },
		"questions.5.items.0.answers":   func(questions []catalog.PaperQuestion) { questions[5].Items[0].Answers = []string{"No such parts."} },
		"questions.6.orders":            func(questions []catalog.PaperQuestion) { questions[6].Orders = []string{"a a c d e f g h"} },
		"questions.7.marks":             func(questions []catalog.PaperQuestion) { questions[7].AnswerCount = 3 },
	}
	for expectedField, change := range changes {
		t.Run(expectedField, func(t *testing.T) {
			paper := readPaper(t, "ssc-1-01")

			change(paper.Questions)

			assertOnlyProblemField(t, expectedField, paper)
		})
	}
}

func TestPunctuationKeyMayNotChangeItsWord(t *testing.T) {
	paper := readPaper(t, "ssc-2-01")

	paper.Questions[8].Items[0].Answers = []string{"Zebra,"}

	assertOnlyProblemField(t, "questions.8.items.0.answers", paper)
}

func TestSavedItemsAreLetteredByPosition(t *testing.T) {
	paper := readPaper(t, "ssc-2-01")
	paper.Questions[4].Items = []catalog.PaperItem{{ID: "q5-e"}, {}}

	require.NoError(t, paper.DeriveFields(paper.ID))

	assert.Equal(t, []catalog.PaperItem{{ID: "q5-a"}, {ID: "q5-b"}}, paper.Questions[4].Items)
}

func TestPaperMustFollowItsPattern(t *testing.T) {
	paper := readPaper(t, "ssc-1-01")
	pattern := &catalog.ExamPattern{ID: "ssc-1", Slots: []catalog.PatternSlot{{Label: "1", Skill: "summary", Marks: 100}}}

	problems := catalog.GetKind(paper).CheckCatalog(catalog.Catalog{{Item: paper}, {Item: pattern}})

	assert.Contains(t, problems[0].String(), "expected [{1 summary 100}] as in the pattern")
}

func TestKeysAtOnePositionAreReported(t *testing.T) {
	topic := &catalog.BankTopic{ID: "idioms"}
	for range 20 {
		topic.Exercises = append(topic.Exercises, catalog.Exercise{Options: []string{"a", "b", "c", "d"}, Answer: catalog.Answer{"b"}})
	}

	problems := catalog.FindPositionBias(catalog.Catalog{{Item: topic}})

	require.Len(t, problems, 1)
	assert.Equal(t, "question bank idioms: picking option 2 scores 100% on 20 questions, expected 25% ± 29", problems[0].String())
}

func TestReadingTranslationMustHaveTheSameParagraphs(t *testing.T) {
	reading := readShippedItem[*catalog.Reading](t, "reading", "readings/reading-05.json")

	reading.BodyBn += "\n\nশেষ।"

	assertOnlyProblemField(t, "bodyBn", reading)
}
