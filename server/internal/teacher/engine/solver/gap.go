package solver

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

const (
	gapMark        = "___"
	maxOptionCount = 4
)

var (
	gapRegexp     = regexp.MustCompile(`_+|-{2,}|—+|–+|\.{3,}|…+| - |\bdash\b`)
	bracketRegexp = regexp.MustCompile(`\s*\(([^()]*)\)\s*`)
	optionRegexp  = regexp.MustCompile(`\s*(?:/|,|\bor\b)\s*`)
	spaceRegexp   = regexp.MustCompile(`\s+([,.?!])`)
)

// gap is a sentence with one word missing. hint is the text in brackets: a verb, or the options.
type gap struct {
	before, after syntax.Words
	hint          syntax.Words
}

// filling is what goes in a gap, which may be nothing, and why. Without a reason, the gap is unsolved.
type filling struct {
	text, reason string
}

// HasGap reports whether text has a gap or a verb in brackets.
func HasGap(text string) bool {
	return gapRegexp.MatchString(text) || bracketRegexp.MatchString(text)
}

func (solver *Solver) fillGap(input sentence) Solution {
	text, hint := input.Sentence, ""
	if brackets := bracketRegexp.FindAllStringSubmatch(text, -1); len(brackets) == 1 {
		replacement := " "
		if !strings.Contains(text, gapMark) {
			replacement = " " + gapMark + " "
		}
		text, hint = bracketRegexp.ReplaceAllString(text, replacement), strings.ToLower(brackets[0][1])
	}
	before, after, _ := strings.Cut(text, gapMark)
	if strings.Count(text, gapMark) != 1 || strings.Contains(text, "(") {
		return Solution{}
	}
	blank := gap{solver.splitBeforeGap(before), solver.parser.Split(after), solver.parser.Split(hint)}
	if syntax.QuestionWords[blank.before.At(0).Key] && strings.HasSuffix(after, "?") && len(blank.hint) == 1 {
		if solution := inflectQuestion(blank); solution.Answer != "" {
			return solution
		}
	}
	result := solver.selectFilling(input.Task, blank, optionRegexp.Split(strings.TrimSpace(hint), -1))
	if result.reason == "" {
		return Solution{}
	}
	answer := spaceRegexp.ReplaceAllString(syntax.BuildSentence("", before, result.text, after), "$1")
	if !strings.ContainsAny(answer[len(answer)-1:], ".?!") {
		answer += selectFinalMark(blank.before)
	}
	step := "শূন্যস্থানে বসবে **" + result.text + "**।"
	if result.text == "" {
		step = "শূন্যস্থানে কিছুই বসবে না (×)।"
	}
	return createSolution(answer, step, result.reason)
}

// inflectQuestion adds the auxiliary that "Where he (live)?" lacks.
func inflectQuestion(blank gap) Solution {
	subject, isParsed := syntax.ParsePhrase(blank.before[1:])
	clause := syntax.Clause{Subject: subject, Verb: blank.hint[0].GetVerb(), Rest: blank.after}
	if !isParsed || !subject.IsPersonalPronoun() || !blank.hint[0].IsBaseVerb() || blank.hint[0].Is("be") || hasSecondClause(blank.after) {
		return Solution{}
	}
	reason := applyTimeRule(&clause, blank.after)
	if reason == "" {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence("?", blank.before[0].Text, clause.RenderQuestion()), "প্রশ্নে wh-word-এর পরে ও subject-এর আগে auxiliary verb বসে।", reason)
}

func selectFinalMark(opening syntax.Words) string {
	if syntax.Auxiliaries[opening.At(0).Key] && opening.At(1).Is("i", "you", "he", "she", "we", "they") && !opening.At(0).Is("had", "were") {
		return "?"
	}
	return "."
}

// splitBeforeGap treats the word after "Look!" as a sentence's first, whose capital proves no name.
func (solver *Solver) splitBeforeGap(text string) syntax.Words {
	interjection, sentence, _ := strings.Cut(text, "!")
	return slices.Concat(solver.parser.SplitSentence(interjection), solver.parser.SplitSentence(sentence))
}

func isGapTask(task Task) bool {
	return slices.Contains([]Task{Article, Preposition, VerbForm, Gap}, task)
}

// selectFilling takes the text in brackets as options, of which one is a verb to inflect and none is [""].
func (solver *Solver) selectFilling(task Task, blank gap, options []string) filling {
	if len(options) == 1 && options[0] != "" {
		return solver.selectVerbForm(blank)
	}
	candidates := []filling{selectPairedWord(blank)}
	if blank.before.At(len(blank.before)-2).Is("lest") && blank.after.At(0).IsBaseVerb() {
		candidates = append(candidates, filling{"should", "**lest**-এর পরে should + verb-এর মূল রূপ বসে।"})
	}
	if task != Article {
		candidates = append(candidates, selectPreposition(blank))
	}
	if task != Preposition {
		candidates = append(candidates, solver.selectArticleForGap(blank))
	}
	if len(options) > 1 {
		candidates = append(candidates, solver.selectVerbOption(blank, options), selectAgreeingVerb(blank, options), selectQuantifier(blank, options), selectRelativePronoun(blank, options))
	}
	for _, candidate := range candidates {
		if candidate.reason != "" && (len(options) == 1 || slices.Contains(options, candidate.text) || candidate.text == "" && hasEmptyOption(options)) {
			return candidate
		}
	}
	return filling{}
}

var emptyOptions = syntax.NewSet(`no_article no_preposition no_word zero_article none nothing x ×`)

// hasEmptyOption reports an option that stands for leaving the gap empty.
func hasEmptyOption(options []string) bool {
	return slices.ContainsFunc(options, func(option string) bool { return emptyOptions[strings.ToLower(option)] })
}

const maxGapCount = 5

var sentenceRegexp = regexp.MustCompile(`[^.?!]+[.?!]?`)

// fillGaps fills several gaps from left to right, each from the words up to the next, and declines unless it fills all.
func (solver *Solver) fillGaps(exercise Exercise) Solution {
	if strings.Contains(exercise.Sentence, "(") || strings.Count(exercise.Sentence, gapMark) > maxGapCount {
		return Solution{}
	}
	var answers, steps []string
	for _, text := range sentenceRegexp.FindAllString(exercise.Sentence, -1) {
		parts := strings.Split(text, gapMark)
		filled := parts[0]
		for _, after := range parts[1:] {
			result := solver.selectFilling(exercise.Task, gap{before: solver.parser.SplitSentence(filled), after: solver.parser.Split(after)}, []string{""})
			if result.reason == "" {
				return Solution{}
			}
			filled = syntax.Join(filled, result.text, after)
			steps = append(steps, "**"+cmp.Or(result.text, "×")+"**: "+result.reason)
		}
		answers = append(answers, syntax.BuildSentence("", filled))
	}
	answer := syntax.Join(answers...)
	if !strings.ContainsAny(answer[len(answer)-1:], ".?!") {
		answer += "."
	}
	return createSolution(answer, steps...)
}

func (blank gap) getPrevious() syntax.Word {
	return blank.before.At(len(blank.before) - 1)
}

// getPhrase returns the noun phrase that follows the gap, up to an adverbial, a verb or "of".
func (blank gap) getPhrase() (phrase syntax.Phrase, remainder syntax.Words, isParsed bool) {
	end := min(len(blank.after), 1)
	for end < len(blank.after) && !blank.after[end].Is("of", "and") && !startsAdverbial(blank.after, end) {
		end++
	}
	for ; end > 0; end-- {
		phrase, isParsed = syntax.ParsePhrase(blank.after[:end])
		if isParsed && (end == 1 || !phrase.Head.IsMainly("verb") && phrase.Head.GetVerb().ThirdPerson != phrase.Head.Key || len(blank.before) > 0) {
			return phrase, blank.after[end:], true
		}
	}
	return syntax.Phrase{}, nil, false
}

// Completion is a sentence with one of its gap's options, which spans the code points from Start to End.
type Completion struct {
	Sentence, Option string
	Start, End       int
}

// ListCompletions returns none unless the exercise has one gap and options in brackets.
func ListCompletions(exercise Exercise) []Completion {
	brackets := bracketRegexp.FindAllStringSubmatch(exercise.Sentence, -1)
	if len(brackets) != 1 {
		return nil
	}
	parts := gapRegexp.Split(bracketRegexp.ReplaceAllString(exercise.Sentence, " "), -1)
	if len(parts) == 1 {
		parts = bracketRegexp.Split(exercise.Sentence, -1)
	}
	options := optionRegexp.Split(strings.TrimSpace(brackets[0][1]), -1)
	if len(parts) != 2 || len(options) < 2 || len(options) > maxOptionCount || hasEmptyOption(options) {
		return nil
	}
	var completions []Completion
	for _, option := range options {
		end := utf8.RuneCountInString(syntax.Join(parts[0], option))
		text := spaceRegexp.ReplaceAllString(syntax.BuildSentence("", parts[0], option, parts[1]), "$1")
		completions = append(completions, Completion{text, option, end - utf8.RuneCountInString(option), end})
	}
	return completions
}
