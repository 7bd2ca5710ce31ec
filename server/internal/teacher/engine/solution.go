package engine

import (
	"fmt"
	"regexp"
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
	solution, isSolved := engine.findArrangement(exercise)
	heading := solutionText
	if !isSolved && exercise.Task == solver.Arrangement {
		heading = possibleOrderText
	}
	if !isSolved {
		solution, isSolved = engine.solver.Solve(exercise)
	}
	if !isSolved {
		solution, isSolved = selectOption(exercise)
	}
	topic := engine.topicsByID[exercise.GetTopicID()]
	steps := make([]string, len(solution.Steps))
	for index, step := range solution.Steps {
		steps[index] = "- " + step
	}
	result := createAnswer(TypeSolution, formatTopicTitle(topic), heading, "> "+solution.Answer, strings.Join(steps, "\n"))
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
		if example, isFound := findWorkedExample(topic, exercise); isFound {
			result.Text = joinParagraphs(result.Text, workedExampleText, formatWorkedExample(example))
		}
	}
	result.addTopic(topic)
	return result, strings.Contains(exercise.Sentence, "__") || checker.HasVerb(strings.NewReplacer("(", "", ")", "", "/", " ").Replace(exercise.Sentence))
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

// listWorkedExamples returns topic's exercises whose answer fills the prompt's gap, or rewrites the prompt.
func listWorkedExamples(topic *catalog.GrammarTopic) []catalog.Exercise {
	return slices.DeleteFunc(slices.Clone(topic.Exercises), func(example catalog.Exercise) bool {
		if example.PromptEn == "" || len(example.Answer) == 0 || bangla.HasLetter(example.Answer[0]) {
			return true
		}
		// The answer of a multiple-choice question may name the missing word's class or mark: "Noun", "Colon (:)".
		if gapCount := strings.Count(example.PromptEn, "___"); gapCount > 0 {
			return gapCount > 1 || example.Type != catalog.TypeFill
		}
		return !wholeSentenceRegexp.MatchString(example.Answer[0])
	})
}

var (
	wholeSentenceRegexp = regexp.MustCompile(`^["“]?[A-Z].* .*[.?!]["”]?$`)
	// Sharing one of these does not make two exercises alike.
	commonWords = bangla.SplitWords("a an the i you he she it we they me him her us them my your his our their this that is are am was were has have had do does did to of in on at for and not")
)

// findWorkedExample returns the example of the same task, or the one that shares the most uncommon words with exercise.
func findWorkedExample(topic *catalog.GrammarTopic, exercise solver.Exercise) (nearest catalog.Exercise, isFound bool) {
	words := slices.DeleteFunc(bangla.SplitWords(exercise.Sentence), func(word string) bool { return slices.Contains(commonWords, word) })
	bestScore := 0
	for _, example := range listWorkedExamples(topic) {
		score := len(slices.DeleteFunc(bangla.SplitWords(example.PromptEn), func(word string) bool { return !slices.Contains(words, word) }))
		if exercise.Task != "" && strings.Contains(strings.ToLower(example.PromptBn), string(exercise.Task)) {
			score += sameTaskBonus
		}
		if score > bestScore {
			nearest, bestScore = example, score
		}
	}
	// The gaps of the topic "cloze" have no rule in common, so one shared word is a coincidence.
	return nearest, bestScore > 1 || bestScore == 1 && topic.ID != "cloze"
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
