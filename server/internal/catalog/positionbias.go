package catalog

import (
	"fmt"
	"maps"
	"math"
	"slices"
)

// FindPositionBias returns a problem for each group of exam questions in which always picking one
// position scores significantly above or below chance. content must be valid.
func FindPositionBias(content Catalog) []Problem {
	var problems []Problem
	groups := groupExamQuestions(content)
	for _, groupName := range slices.Sorted(maps.Keys(groups)) {
		for position := range maxOptionCount {
			questions := slices.DeleteFunc(slices.Clone(groups[groupName]), func(question choiceQuestion) bool {
				return len(question.options) <= position
			})
			if len(questions) == 0 {
				continue
			}
			var score float64
			for _, question := range questions {
				score += question.computeAnswerShare(question.options[position:position+1]) / float64(len(questions))
			}
			chanceScore, standardError := computeChanceScore(questions)
			if margin := maxBiasZScore * standardError; math.Abs(score-chanceScore) > margin {
				problems = append(problems, Problem{Source: groupName, Message: fmt.Sprintf(
					"picking option %d scores %.0f%% on %d questions, expected %.0f%% ± %.0f",
					position+1, 100*score, len(questions), 100*chanceScore, 100*margin)})
			}
		}
	}
	return problems
}

// groupExamQuestions groups the choice questions of the bank by topic, and those of the papers by pattern.
func groupExamQuestions(content Catalog) map[string][]choiceQuestion {
	groups := map[string][]choiceQuestion{}
	addExercises := func(groupName string, exercises []Exercise) {
		for _, exercise := range exercises {
			groups[groupName] = append(groups[groupName], choiceQuestion{exercise.Options, exercise.Answer})
		}
	}
	for _, topic := range List[BankTopic](content) {
		addExercises("question bank "+topic.ID, topic.Exercises)
	}
	for _, reading := range List[Reading](content) {
		addExercises("readings", reading.Exercises)
	}
	for _, paper := range List[ExamPaper](content) {
		groupName := "papers " + paper.Pattern
		for _, question := range paper.Questions {
			for _, item := range question.Items {
				if question.Type == typeChoices {
					groups[groupName] = append(groups[groupName], choiceQuestion{item.Options, item.Answers})
				}
			}
		}
	}
	return groups
}
