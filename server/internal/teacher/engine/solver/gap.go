package solver

import (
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
	blank := gap{solver.parser.SplitSentence(before), solver.parser.Split(after), solver.parser.Split(hint)}
	options := optionRegexp.Split(hint, -1)
	var result filling
	switch {
	case len(options) == 1 && hint != "":
		result = solver.selectVerbForm(blank)
	case len(options) == 2 && agreementPairs[min(options[0], options[1])+" "+max(options[0], options[1])]:
		result = selectAgreeingVerb(blank, options)
	case hint == "" && len(blank.before) > 1 && blank.before.At(len(blank.before)-2).Is("lest") && blank.after.At(0).GetVerb().Base == blank.after.At(0).Key:
		result = filling{"should", "**lest**-এর পরে should + verb-এর মূল রূপ বসে।"}
	case input.Task == Article:
		result = solver.selectArticleForGap(blank)
	case input.Task == Preposition:
		result = selectPreposition(blank)
	default:
		if result = selectPreposition(blank); result.reason == "" {
			result = solver.selectArticleForGap(blank)
		}
	}
	if result.reason == "" || len(options) > 1 && !slices.Contains(options, result.text) {
		return Solution{}
	}
	answer := spaceRegexp.ReplaceAllString(syntax.BuildSentence("", before, result.text, after), "$1")
	if !strings.ContainsAny(answer[len(answer)-1:], ".?!") {
		answer += "."
	}
	step := "শূন্যস্থানে বসবে **" + result.text + "**।"
	if result.text == "" {
		step = "শূন্যস্থানে কিছুই বসবে না (×)।"
	}
	return createSolution(answer, step, result.reason)
}

var agreementPairs = syntax.NewSet(`are_is was_were has_have do_does`)

// selectAgreeingVerb declines "bread and butter" and "ten miles", whose number depends on their sense.
func selectAgreeingVerb(blank gap, options []string) filling {
	subject, isParsed := syntax.ParsePhrase(blank.before)
	if !isParsed || subject.IsNumberOpen || subject.Pronoun == "I" || blank.before.Has("and", "than") || blank.before[0].IsNumber() && !blank.before[0].Is("one") || subject.Head.IsName() {
		return filling{}
	}
	number := "singular"
	if subject.IsPlural {
		number = "plural"
	}
	index := slices.IndexFunc(options, func(option string) bool { return strings.HasSuffix(option, "s") != subject.IsPlural })
	return filling{options[index], "Subject **" + subject.Words.String() + "** " + number + ", তাই verb-ও " + number + "।"}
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
	if len(parts) != 2 || len(options) < 2 || len(options) > maxOptionCount {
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
