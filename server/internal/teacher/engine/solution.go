package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/checker"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/solver"
)

// solveExercise puts the whole answer on the reply's first quoted line.
func (engine *Engine) solveExercise(exercise solver.Exercise) (answer, bool) {
	solution, isSolved := engine.solver.Solve(exercise)
	if !isSolved {
		solution, isSolved = selectOption(exercise)
	}
	topic := engine.topicsByID[exercise.GetTopicID()]
	steps := make([]string, len(solution.Steps))
	for index, step := range solution.Steps {
		steps[index] = "- " + step
	}
	result := createAnswer(TypeSolution, formatTopicTitle(topic), solutionText, "> "+solution.Answer, strings.Join(steps, "\n"))
	result.addTopic(topic)
	return result, isSolved
}

func formatTopicTitle(topic *catalog.GrammarTopic) string {
	if topic == nil {
		return ""
	}
	return formatTitle(topic.TitleEn)
}

// declineExercise gives the rule and the nearest worked example. It quotes no line, which would read as the answer.
func (engine *Engine) declineExercise(exercise solver.Exercise) (answer, bool) {
	topic := engine.topicsByID[exercise.GetTopicID()]
	result := createAnswer(TypeUnknown, formatTopicTitle(topic), unsolvedText)
	if topic != nil {
		rule, _, _ := strings.Cut(topic.SummaryEn, "\n\n>")
		result.Text = joinParagraphs(result.Text, extractProse(topic.ExplanationBn, 0), rule)
		if examples := listWorkedExamples(topic, exercise); len(examples) > 0 {
			result.Text = joinParagraphs(result.Text, workedExampleText, formatWorkedExample(examples[0]))
		}
	}
	result.addTopic(topic)
	return result, checker.HasVerb(strings.NewReplacer("(", "", ")", "").Replace(exercise.Sentence))
}

// declineTask gives the guide that is nearest to an instruction which the solver cannot follow.
func (engine *Engine) declineTask(instruction string) answer {
	hits := engine.explanationIndex.Search(instruction)
	if len(hits) == 0 || hits[0].Score < retrieval.NearestScore {
		return createAnswer(TypeUnknown, unknownText, suggestionText)
	}
	result := engine.explanations[hits[0].Index].createAnswer(unsolvedText)
	result.Type = TypeUnknown
	return result
}

// listWorkedExamples returns topic's exercises that show a sentence and its answer, the nearest to exercise first.
func listWorkedExamples(topic *catalog.GrammarTopic, exercise solver.Exercise) []catalog.Exercise {
	examples := slices.DeleteFunc(slices.Clone(topic.Exercises), func(example catalog.Exercise) bool {
		isTransformation := len(example.Answer) > 0 && strings.Count(example.Answer[0], " ") > 1 && !bangla.HasLetter(example.Answer[0])
		return example.PromptEn == "" || len(example.Answer) == 0 || !isTransformation && strings.Count(example.PromptEn, "___") != 1
	})
	words := bangla.SplitWords(exercise.Sentence)
	scores := map[string]int{}
	for _, example := range examples {
		for _, word := range bangla.SplitWords(example.PromptEn) {
			if slices.Contains(words, word) {
				scores[example.ID]++
			}
		}
		if exercise.Task != "" && strings.Contains(strings.ToLower(example.PromptBn), string(exercise.Task)) {
			scores[example.ID] += sameTaskBonus
		}
	}
	slices.SortStableFunc(examples, func(first, second catalog.Exercise) int { return scores[second.ID] - scores[first.ID] })
	return examples
}

// sameTaskBonus is what an example gains, in shared words, when its instruction names the same task.
const sameTaskBonus = 2

func formatWorkedExample(example catalog.Exercise) string {
	text := fmt.Sprintf("%s → **%s**", example.PromptEn, example.Answer[0])
	if strings.Contains(example.PromptEn, "___") {
		text = strings.Replace(example.PromptEn, "___", "**"+strings.Replace(example.Answer[0], "(nothing)", "×", 1)+"**", 1)
	}
	return strings.TrimSpace("- " + text + "\n" + example.ExplanationBn)
}
