package catalog

import (
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxBiasZScore is exceeded by about 1 in 370 comparisons when options are unbiased.
	maxBiasZScore = 3
	// Units are measured in groups, so that biased units are not averaged away by the whole course.
	lengthBiasUnitCount = 16
)

// lengthStrategies select a length among the options' lengths, as a learner who guesses might.
var lengthStrategies = []struct {
	name         string
	selectLength func(lengths []int) int
}{
	{"longest", slices.Max[[]int]},
	{"shortest", slices.Min[[]int]},
}

type choiceQuestion struct {
	options []string
	answers []string
}

// FindLengthBias returns a problem for each group of questions in which always picking the longest
// or the shortest option scores significantly above or below chance. A score below chance is a
// problem too, because a learner can then eliminate that option. content must be valid.
func FindLengthBias(content Catalog) []Problem {
	var problems []Problem
	groups := groupChoiceQuestions(content)
	for _, groupName := range slices.Sorted(maps.Keys(groups)) {
		questions := groups[groupName]
		chanceScore, standardError := computeChanceScore(questions)
		for _, strategy := range lengthStrategies {
			score := computeStrategyScore(questions, strategy.selectLength)
			if margin := maxBiasZScore * standardError; math.Abs(score-chanceScore) > margin {
				problems = append(problems, Problem{Source: groupName, Message: fmt.Sprintf(
					"picking the %s option scores %.0f%% on %d questions, expected %.0f%% ± %.0f",
					strategy.name, 100*score, len(questions), 100*chanceScore, 100*margin)})
			}
		}
	}
	return problems
}

// groupChoiceQuestions groups questions by their part of the content and their options' language.
func groupChoiceQuestions(content Catalog) map[string][]choiceQuestion {
	groups := map[string][]choiceQuestion{}
	addQuestion := func(partName string, question choiceQuestion) {
		language := "English"
		if hasBangla(strings.Join(question.options, "")) {
			language = "Bangla"
		}
		groupName := fmt.Sprintf("%s, %s options", partName, language)
		groups[groupName] = append(groups[groupName], question)
	}
	addExercises := func(partName string, item Item) {
		for _, exercise := range ListExercises(item) {
			if exercise.Type != TypeMatch && exercise.Type != TypeTranslate && len(exercise.Options) > 0 {
				addQuestion(partName, choiceQuestion{exercise.Options, exercise.Answer})
			}
		}
	}
	for _, unit := range List[Unit](content) {
		firstID := unit.ID - (unit.ID-1)%lengthBiasUnitCount
		addExercises(fmt.Sprintf("units %d-%d", firstID, firstID+lengthBiasUnitCount-1), &unit)
	}
	for _, topic := range List[GrammarTopic](content) {
		addExercises("grammar", &topic)
	}
	for _, item := range List[ListeningItem](content) {
		addQuestion("listening", choiceQuestion{item.Options, []string{item.Options[item.AnswerIndex]}})
	}
	for partName, questions := range groupExamQuestions(content) {
		for _, question := range questions {
			addQuestion(partName, question)
		}
	}
	return groups
}

// computeChanceScore returns the mean score of random picks and its standard error, from 0 to 1.
func computeChanceScore(questions []choiceQuestion) (score, standardError float64) {
	var total, variance float64
	for _, question := range questions {
		probability := question.computeAnswerShare(question.options)
		total += probability
		variance += probability * (1 - probability)
	}
	questionCount := float64(len(questions))
	return total / questionCount, math.Sqrt(variance) / questionCount
}

// computeStrategyScore measures lengths in code points, and breaks a tie at random.
func computeStrategyScore(questions []choiceQuestion, selectLength func(lengths []int) int) float64 {
	var total float64
	for _, question := range questions {
		optionsByLength := map[int][]string{}
		for _, option := range question.options {
			length := utf8.RuneCountInString(option)
			optionsByLength[length] = append(optionsByLength[length], option)
		}
		selectedLength := selectLength(slices.Collect(maps.Keys(optionsByLength)))
		total += question.computeAnswerShare(optionsByLength[selectedLength])
	}
	return total / float64(len(questions))
}

// computeAnswerShare returns the probability that a random one of candidates is an answer.
func (question choiceQuestion) computeAnswerShare(candidates []string) float64 {
	answerCount := 0
	for _, candidate := range candidates {
		if slices.Contains(question.answers, candidate) {
			answerCount++
		}
	}
	return float64(answerCount) / float64(len(candidates))
}
