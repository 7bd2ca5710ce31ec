package catalog_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

func buildAnswerWithTask() catalog.ModelAnswer {
	hints := []catalog.WritingHint{
		{TextEn: "rain", MeaningBn: "বৃষ্টি"}, {TextEn: "cloud", MeaningBn: "মেঘ"},
		{TextEn: "mud", MeaningBn: "কাদা"}, {TextEn: "wind", MeaningBn: "বাতাস"},
	}
	answer := catalogtest.BuildModelAnswer()
	answer.BodyBn = "বৃষ্টি"
	answer.Task = &catalog.WritingTask{
		PromptEn: "Write.", PromptBn: "লিখুন।", TargetWordCount: 150, Questions: hints, Phrases: hints,
	}
	return answer
}

func TestModelAnswerWithTaskIsValid(t *testing.T) {
	assert.Empty(t, buildAnswerWithTask().Validate())
}

func TestModelAnswerProblems(t *testing.T) {
	pie := &catalog.Chart{ChartType: "pie", Title: "Costs", Unit: "%", Points: []catalog.ChartPoint{
		{Label: "Food", Value: 50}, {Label: "Rent", Value: 30}, {Label: "Other", Value: 10},
	}}
	changesByProblem := map[string]func(*catalog.ModelAnswer){
		"block count is 2, expected 1":          func(answer *catalog.ModelAnswer) { answer.BodyBn = "এক\n\nদুই" },
		"line count of block 1 is 2":            func(answer *catalog.ModelAnswer) { answer.BodyBn = "এক\nদুই" },
		`belongs to the category "letter"`:      func(answer *catalog.ModelAnswer) { answer.Form = "email" },
		"word count is 150, expected 40 to 100": func(answer *catalog.ModelAnswer) { answer.Form = "summary" },
		"task.chart: is missing":                func(answer *catalog.ModelAnswer) { answer.Form = "graph" },
		"target is 300, expected 100 to 165":    func(answer *catalog.ModelAnswer) { answer.Task.TargetWordCount = 300 },
		"task.questions: count is 0":            func(answer *catalog.ModelAnswer) { answer.Task.Questions = nil },
		"values add up to 90":                   func(answer *catalog.ModelAnswer) { answer.Task.Chart = pie },
	}
	for expectedProblem, changeAnswer := range changesByProblem {
		t.Run(expectedProblem, func(t *testing.T) {
			answer := buildAnswerWithTask()
			changeAnswer(&answer)

			assert.Contains(t, fmt.Sprint(answer.Validate()), expectedProblem)
		})
	}
}

func TestModelAnswerFormHasItsOwnChunk(t *testing.T) {
	answer := catalog.ModelAnswer{Category: "letter", Form: "email"}

	assert.Equal(t, "models-letter-email", answer.Locate().ChunkID)
}

func TestUntouchedTaskInputsGiveNoTask(t *testing.T) {
	answer := catalogtest.BuildModelAnswer()
	answer.Task = &catalog.WritingTask{Chart: &catalog.Chart{}}

	require.NoError(t, answer.DeriveFields(""))

	assert.Nil(t, answer.Task)
}
