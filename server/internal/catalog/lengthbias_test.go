package catalog_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/catalog"
)

var (
	banglaOptionsByLength  = []string{"বই", "কলম", "জানালা"}
	englishOptionsByLength = []string{"pen", "book", "window"}
)

// buildChoiceExercises returns answerCounts[index] exercises whose answer is options[index].
func buildChoiceExercises(options []string, answerCounts ...int) []catalog.Exercise {
	var exercises []catalog.Exercise
	for index, answerCount := range answerCounts {
		exercise := catalog.Exercise{
			Type: catalog.TypeMultipleChoice, Options: options, Answer: catalog.Answer{options[index]},
		}
		exercises = append(exercises, slices.Repeat([]catalog.Exercise{exercise}, answerCount)...)
	}
	return exercises
}

func listLengthBiasMessages(items ...catalog.Item) []string {
	var content catalog.Catalog
	for _, item := range items {
		content = append(content, catalog.Entry{Item: item})
	}
	var messages []string
	for _, problem := range catalog.FindLengthBias(content) {
		messages = append(messages, problem.String())
	}
	return messages
}

func TestLengthBiasReportsALongestOptionThatIsRightHalfTheTime(t *testing.T) {
	unit := &catalog.Unit{ID: 48, TestExercises: buildChoiceExercises(banglaOptionsByLength, 30, 20, 50)}

	assert.Equal(t, []string{
		"units 33-48, Bangla options: picking the longest option scores 50% on 100 questions, expected 33% ± 14",
	}, listLengthBiasMessages(unit))
}

func TestLengthBiasReportsAShortestOptionThatIsSeldomRight(t *testing.T) {
	topic := &catalog.GrammarTopic{Exercises: buildChoiceExercises(englishOptionsByLength, 10, 50, 40)}

	assert.Equal(t, []string{
		"grammar, English options: picking the shortest option scores 10% on 100 questions, expected 33% ± 14",
	}, listLengthBiasMessages(topic))
}

func TestLengthBiasAcceptsAScoreWithinTheMargin(t *testing.T) {
	unit := &catalog.Unit{ID: 1, TestExercises: buildChoiceExercises(banglaOptionsByLength, 25, 28, 47)}

	assert.Empty(t, listLengthBiasMessages(unit))
}

func TestLengthBiasScoresOptionsOfEqualLengthAtChance(t *testing.T) {
	unit := &catalog.Unit{ID: 1, TestExercises: buildChoiceExercises([]string{"pen", "pan", "pin"}, 100)}

	assert.Empty(t, listLengthBiasMessages(unit))
}

func TestLengthBiasIgnoresTiles(t *testing.T) {
	exercise := catalog.Exercise{
		Type: catalog.TypeTranslate, Options: englishOptionsByLength, Answer: catalog.Answer{"window"},
	}
	unit := &catalog.Unit{ID: 1, TestExercises: slices.Repeat([]catalog.Exercise{exercise}, 100)}

	assert.Empty(t, listLengthBiasMessages(unit))
}

func TestLengthBiasMeasuresListeningItems(t *testing.T) {
	item := &catalog.ListeningItem{Options: []string{"pay", "lay", "say", "play"}, AnswerIndex: 3}

	assert.Equal(t, []string{
		"listening, English options: picking the longest option scores 100% on 12 questions, expected 25% ± 38",
	}, listLengthBiasMessages(slices.Repeat([]catalog.Item{item}, 12)...))
}
