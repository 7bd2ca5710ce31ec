package solver

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	conditionRegexp = regexp.MustCompile(`(?i)^(if|unless|had|were)\b`)
	pairRegexp      = regexp.MustCompile(`(?i)\b(no sooner|scarcely|hardly had|lest|so that|high time|as if|too \w+ _)`)
)

// GetTopicID returns the id of the grammar topic that teaches the exercise.
func (exercise Exercise) GetTopicID() string {
	isStatement := !strings.Contains(exercise.Sentence, "?") && !strings.Contains(strings.ToLower(exercise.Sentence), "please")
	switch exercise.Task {
	case Tag:
		return "tag-questions"
	case Passive, Active, Voice:
		if isStatement {
			return "voice-statements"
		}
		return "voice-questions-and-commands"
	case Indirect, Direct, Narration:
		if isStatement {
			return "narration-statements"
		}
		return "narration-questions-and-commands"
	case Negative, Affirmative, Interrogative:
		return "affirmative-negative-interrogative"
	case Question, WhQuestion:
		return "questions"
	case Assertive, Exclamatory, Imperative:
		return "exclamatory-and-imperative"
	case Positive, Comparative, Superlative, Degree:
		return "degrees-of-comparison"
	case Simple, Complex, Compound, Connective, NameStructure:
		return "simple-complex-compound"
	case Article:
		return "articles"
	case Preposition:
		return "appropriate-prepositions"
	case WordClass:
		return "parts-of-speech"
	case Arrangement:
		return "sentence-structure"
	case Continuation:
		if conditionRegexp.MatchString(exercise.Sentence) {
			return "conditionals"
		}
		return "completing-sentences"
	case Punctuation:
		return "punctuation"
	case Gap:
		return findGapTopicID(exercise.Sentence)
	default:
		return "right-form-of-verbs"
	}
}

// findGapTopicID tells the kind of gap from its options, or from the sentence's construction.
func findGapTopicID(text string) string {
	var options []string
	if brackets := bracketRegexp.FindStringSubmatch(text); brackets != nil {
		options = optionRegexp.Split(strings.ToLower(brackets[1]), -1)
	}
	areAllIn := func(set syntax.Set) bool {
		return options != nil && !slices.ContainsFunc(options, func(option string) bool { return !set[option] })
	}
	switch {
	case areAllIn(syntax.Prepositions):
		return "prepositions"
	case areAllIn(syntax.NewSet("a an the no_article")):
		return "articles"
	case areAllIn(syntax.Determiners):
		return "determiners"
	case areAllIn(syntax.Modals):
		return "modals"
	case len(options) > 1 && areAllIn(syntax.Auxiliaries):
		return "subject-verb-agreement"
	case conditionRegexp.MatchString(text):
		return "conditionals"
	case pairRegexp.MatchString(text):
		return "completing-sentences"
	case len(options) == 1:
		return "right-form-of-verbs"
	default:
		return "cloze"
	}
}
