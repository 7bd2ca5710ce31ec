package solver

import (
	"math"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// ArrangementRule explains the order of a statement's words.
const ArrangementRule = "ইংরেজি বাক্যের ক্রম: **subject + verb + object**, তারপর স্থান ও সময়। Adjective বসে noun-এর আগে, আর always বা never মূল verb-এর আগে।"

// movableWords have several positions, of which the search knows only some.
var movableWords = syntax.NewSet(`only almost now first just also even still all both that there round before after about number so too find finds found keep keeps
	exactly really nearly simply probably certainly actually suddenly finally`)

// arrangeWords declines where two grammatical orders are equally usual.
func (solver *Solver) arrangeWords(input sentence) Solution {
	if input.words.Index(movableWords) >= 0 {
		return Solution{}
	}
	var pieces []syntax.Words
	for piece := range strings.SplitSeq(input.Sentence, "/") {
		if words := solver.parser.SplitSentence(piece); len(words) > 0 {
			pieces = append(pieces, words)
		}
	}
	isQuestion := strings.Contains(input.Sentence, "?") || input.words.Index(syntax.QuestionWords) >= 0
	var sentences []string
	lowestPenalty := math.MaxInt
	for _, words := range syntax.ListOrders(pieces, isQuestion) {
		clause, isParsed := parseOrder(words, isQuestion)
		if !isParsed || !isPlausible(clause, words) {
			continue
		}
		switch penalty := computePenalty(clause, words); {
		case penalty < lowestPenalty:
			sentences, lowestPenalty = []string{words.String()}, penalty
		case penalty == lowestPenalty:
			sentences = append(sentences, words.String())
		}
	}
	switch {
	case len(sentences) != 1:
		return Solution{}
	case isQuestion:
		return createSolution(syntax.BuildSentence("?", sentences[0]), "প্রশ্নের ক্রম: **wh-word (থাকলে) + auxiliary verb + subject + বাকি অংশ**।")
	default:
		return createSolution(syntax.BuildSentence(".", sentences[0]), ArrangementRule)
	}
}

func parseOrder(words syntax.Words, isQuestion bool) (syntax.Clause, bool) {
	if isQuestion {
		return syntax.ParseQuestion(words.From(words.Index(syntax.Auxiliaries)))
	}
	if clause, isParsed := syntax.ParseStatement(words); isParsed {
		return clause, true
	}
	return syntax.ParseCommand(trimWord(words, "please"))
}

// isPlausible rejects "He goes a school", "A beautiful country is Bangladesh" and "He is played football".
func isPlausible(clause syntax.Clause, words syntax.Words) bool {
	first := clause.Rest.At(0)
	hasObject := len(clause.Rest) > 0 && !startsAdverbial(clause.Rest, 0) && !first.Is("home") && (first.IsNoun() || first.IsFunctionWord())
	switch {
	case clause.Verb == syntax.Be:
		isRoleFirst := clause.Subject.Words.At(0).Is("a", "an") || first.IsName() && len(clause.Rest) == 1 && clause.Subject.Words.At(0).Is("the") || syntax.ObjectPronouns[first.Key] && !first.Is("her")
		if slices.ContainsFunc(clause.Rest[:min(2, len(clause.Rest))], func(word syntax.Word) bool { return word.IsMainly("verb") && word.IsBaseVerb() }) && !first.Is("to") {
			return false
		}
		if syntax.QuestionWords[words[0].Key] {
			return len(clause.Rest) == 0 || words[0].Is("why") || startsAdverbial(clause.Rest, 0)
		}
		return !isRoleFirst && len(clause.Rest) > 0
	case syntax.IntransitiveVerbs[clause.Verb.Base] && clause.Verb.Base != "have" && clause.Verb.Base != "get", clause.IsPassive:
		return !hasObject
	default:
		return hasObject || clause.Subject.IsAnimate() && !slices.ContainsFunc(clause.Rest, func(word syntax.Word) bool { return word.Is("of") })
	}
}

var (
	// These name a class, so they follow "is": "The cow is a useful animal".
	classNouns = syntax.NewSet(`animal bird flower fruit game country river city language policy virtue wealth exercise season subject`)
	kinNouns   = syntax.NewSet(`father mother brother sister uncle aunt friend son daughter`)
)

// computePenalty counts what makes a grammatical order unusual.
func computePenalty(clause syntax.Clause, words syntax.Words) int {
	subject, isBe := clause.Subject, clause.Verb == syntax.Be
	hasAdjective := func(phrase syntax.Words) bool {
		return slices.ContainsFunc(phrase[:max(0, len(phrase)-1)], func(word syntax.Word) bool { return word.CanBe("adjective") && !word.IsFunctionWord() })
	}
	verb := words.At(len(words) - len(clause.Rest) - 1)
	penalty := 0
	for _, isUnusual := range []bool{
		!isBe && (!subject.IsAnimate() || !words.Has(subject.Head.Key)),
		!isBe && placeNouns[subject.Head.Key],
		placeNouns[verb.Key] && !verb.Is("work"),
		isBe && classNouns[subject.Head.Key],
		isBe && hasAdjective(subject.Words),
		isBe && clause.Rest.At(0).Is("a", "an") && kinNouns[clause.Rest.At(len(clause.Rest)-1).Key],
		isBe && slices.ContainsFunc(words, syntax.Word.IsGerund),
		!isBe && !clause.IsContinuous && slices.ContainsFunc(words, syntax.Word.IsGerund),
		clause.Rest.Has("to") && clause.Rest.Has("want", "like", "try", "wish", "need"),
		syntax.NewSet("want try wish need")[clause.Verb.Base] && clause.Rest.Has("to") && !clause.Rest[0].Is("to") && !syntax.ObjectPronouns[clause.Rest[0].Key],
	} {
		if isUnusual {
			penalty++
		}
	}
	return penalty
}
