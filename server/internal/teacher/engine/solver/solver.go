// Package solver solves the grammar exercises of Bangladesh's board examinations, and explains each
// step in Bangla. It declines a sentence that it cannot read with certainty.
package solver

import (
	"fmt"
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/solver/syntax"
)

// Task names what an exercise asks for.
type Task string

// The tasks. Voice, Narration and Degree leave the direction to the sentence, and Gap the kind of word.
const (
	Tag           Task = "tag"
	Passive       Task = "passive"
	Active        Task = "active"
	Voice         Task = "voice"
	Indirect      Task = "indirect"
	Direct        Task = "direct"
	Narration     Task = "narration"
	Negative      Task = "negative"
	Affirmative   Task = "affirmative"
	Interrogative Task = "interrogative"
	Question      Task = "question"
	Assertive     Task = "assertive"
	Exclamatory   Task = "exclamatory"
	Imperative    Task = "imperative"
	Positive      Task = "positive"
	Comparative   Task = "comparative"
	Superlative   Task = "superlative"
	Degree        Task = "degree"
	ChangeTense   Task = "change-tense"
	NameTense     Task = "name-tense"
	Simple        Task = "simple"
	Complex       Task = "complex"
	Compound      Task = "compound"
	Article       Task = "article"
	Preposition   Task = "preposition"
	VerbForm      Task = "verb-form"
	Gap           Task = "gap"
	WhQuestion    Task = "wh-question"
	Connective    Task = "connective"
	NameStructure Task = "name-structure"
	WordClass     Task = "word-class"
	// Arrangement has its pieces in Sentence, separated by slashes.
	Arrangement Task = "arrangement"
	// Continuation has many right answers, and the solution says so.
	Continuation Task = "continuation"
	Punctuation  Task = "punctuation"
)

// Exercise is one sentence with its instruction.
type Exercise struct {
	Task     Task
	Sentence string
	// Tense is the target of ChangeTense, such as "past perfect" or "future".
	Tense string
	// Cue is the word that the instruction names: "where" for WhQuestion, "so that" for Connective, or WordClass's word.
	Cue string
	// KeepsMeaning forbids a plain negation, as the boards' transformations do.
	KeepsMeaning bool
}

// Solution is the whole answer with its steps, in Bangla Markdown.
type Solution struct {
	Answer string
	Steps  []string
}

// sentence is the text of an exercise, as typed and as words.
type sentence struct {
	Exercise
	words syntax.Words
}

// Solver is safe for concurrent use.
type Solver struct {
	parser *syntax.Parser
}

// New returns a solver that takes parts of speech and inflections from dictionary.
func New(dictionary *lexicon.Lexicon) *Solver {
	return &Solver{syntax.NewParser(dictionary)}
}

const maxWordCount = 32

var (
	// A full stop inside the text ends a sentence, unless it follows a title or an initial.
	sentenceBreakRegexp = regexp.MustCompile(`(\w{4,}|\b[a-z]{2,})[.?!]["”]? +["“]?[A-Za-z]`)
	interjectionRegexp  = regexp.MustCompile(`(?i)\b(look|listen|alas|hurrah|hurray|bravo)!`)
)

// Solve reports false where it is not certain of the answer.
func (solver *Solver) Solve(exercise Exercise) (Solution, bool) {
	exercise.Sentence = joinSentences(exercise)
	exercise.Sentence = gapRegexp.ReplaceAllString(strings.TrimSpace(exercise.Sentence), " "+gapMark+" ")
	input := sentence{exercise, solver.parser.SplitSentence(exercise.Sentence)}
	hasSeveralSentences := sentenceBreakRegexp.MatchString(interjectionRegexp.ReplaceAllString(exercise.Sentence, ""))
	isSpeech := exercise.Task == Indirect || exercise.Task == Narration
	if isGapTask(exercise.Task) && strings.Count(exercise.Sentence, gapMark) > 1 && len(input.words) <= maxWordCount {
		solution := solver.fillGaps(exercise)
		return solution, solution.Answer != ""
	}
	if len(input.words) < 2 || len(input.words) > maxWordCount || input.words.Has(";") || hasSeveralSentences && !isSpeech {
		return Solution{}, false
	}
	solution := solver.solveTask(input)
	return solution, solution.Answer != ""
}

// solveTask and every function below it decline with the zero Solution.
func (solver *Solver) solveTask(input sentence) Solution {
	switch input.Task {
	case Tag:
		return addTag(input)
	case Passive:
		return solver.makePassive(input)
	case Active:
		return solver.makeActive(input)
	case Voice:
		return selectFirst(solver.makeActive(input), solver.makePassive(input))
	case Indirect:
		return solver.makeIndirect(input)
	case Direct:
		return solver.makeDirect(input)
	case Narration:
		return selectFirst(solver.makeIndirect(input), solver.makeDirect(input))
	case Negative:
		return solver.makeNegative(input)
	case Affirmative:
		return solver.makeAffirmative(input)
	case Interrogative, Question:
		return makeInterrogative(input)
	case Assertive:
		return solver.makeAssertive(input)
	case Exclamatory:
		return solver.makeExclamatory(input)
	case Imperative:
		return makeImperative(input)
	case Positive, Comparative, Superlative, Degree:
		return solver.changeDegree(input)
	case ChangeTense:
		return changeTense(input)
	case NameTense:
		return nameTense(input)
	case Simple, Complex, Compound:
		return solver.changeStructure(input)
	case Article, Preposition, VerbForm, Gap:
		return solver.fillGap(input)
	case WhQuestion:
		return solver.makeWhQuestion(input)
	case Connective:
		return solver.applyConnective(input)
	case NameStructure:
		return nameStructure(input)
	case WordClass:
		return classifyWord(input)
	case Arrangement:
		return solver.arrangeWords(input)
	case Continuation:
		return solver.completeSentence(input)
	case Punctuation:
		return solver.punctuate(input)
	default:
		panic(fmt.Sprintf("task=%q has no solver", input.Task))
	}
}

func selectFirst(solutions ...Solution) Solution {
	for _, solution := range solutions {
		if solution.Answer != "" {
			return solution
		}
	}
	return Solution{}
}

func createSolution(answer string, steps ...string) Solution {
	solution := Solution{Answer: answer}
	for _, step := range steps {
		if step != "" {
			solution.Steps = append(solution.Steps, step)
		}
	}
	return solution
}

func (input sentence) isQuestion() bool {
	first := input.words.At(0)
	return strings.HasSuffix(input.Sentence, "?") || syntax.QuestionWords[first.Key] && !first.Is("when") ||
		syntax.Auxiliaries[first.Key] && !first.Is("do", "have")
}

// match returns the groups of pattern in the sentence's words, or nil.
func (input sentence) match(pattern *regexp.Regexp) []string {
	if parts := pattern.FindStringSubmatch(input.words.String()); parts != nil {
		return parts[1:]
	}
	return nil
}

func compileSentencePattern(expression string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)^` + expression + `$`)
}

func (solver *Solver) parseStatement(text string) (syntax.Clause, bool) {
	return syntax.ParseStatement(solver.parser.Split(text))
}

func (solver *Solver) parsePhrase(text string) (syntax.Phrase, bool) {
	return syntax.ParsePhrase(solver.parser.Split(text))
}

// selectArticle returns "a" or "an" for the first word of text, or "" if its sound is unknown.
func (solver *Solver) selectArticle(text string) string {
	switch isVowel, isKnown := solver.parser.Split(text).At(0).StartsWithVowelSound(); {
	case !isKnown:
		return ""
	case isVowel:
		return "an"
	default:
		return "a"
	}
}
