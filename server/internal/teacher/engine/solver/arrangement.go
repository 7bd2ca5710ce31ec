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
	may one off who whom back asked formerly extremely fairly no said ought better most ever since some exactly really nearly simply probably certainly actually suddenly finally`)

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
	case clause.IsPassive, !canTakeRest(clause), !hasUsualAdverbials(clause):
		return false
	case clause.Verb == syntax.Be:
		isRoleFirst := clause.Subject.Words.At(0).Is("a", "an") || first.IsName() && len(clause.Rest) == 1 && clause.Subject.Words.At(0).Is("the") || syntax.ObjectPronouns[first.Key] && !first.Is("her")
		if slices.ContainsFunc(clause.Rest[:min(2, len(clause.Rest))], func(word syntax.Word) bool { return word.IsMainly("verb") && word.IsBaseVerb() }) && !first.Is("to") {
			return false
		}
		if syntax.QuestionWords[words[0].Key] {
			return len(clause.Rest) == 0 || words[0].Is("why") || startsAdverbial(clause.Rest, 0)
		}
		// "Bags are strong jute" and "He is honest extremely" misplace a modifier.
		last := clause.Rest.At(len(clause.Rest) - 1)
		if strings.HasSuffix(last.Key, "ly") && last.IsMainly("adverb") || len(clause.Rest) == 2 && first.IsMainly("adjective") && last.IsNoun() && !last.IsPluralNoun() && clause.Subject.IsPlural {
			return false
		}
		if clause.Subject.IsPlural && len(clause.Rest) == 1 && last.IsMainly("noun") && !last.IsPluralNoun() {
			return false
		}
		return !isRoleFirst && len(clause.Rest) > 0
	case syntax.IntransitiveVerbs[clause.Verb.Base] && clause.Verb.Base != "have" && clause.Verb.Base != "get":
		return !hasObject
	default:
		isComplete := hasObject || optionalObjectVerbs[clause.Verb.Base] || startsInfinitive(clause.Rest) || syntax.QuestionWords[words[0].Key]
		return isComplete && clause.Subject.IsAnimate()
	}
}

var (
	optionalObjectVerbs = syntax.NewSet(`play read write sing run fly study eat cook speak get wake return drive`)
	intentionVerbs      = syntax.NewSet(`want like love try wish need hope`)
)

// hasUsualAdverbials accepts an infinitive after a few verbs, a verb's own preposition, and adverbials of place, time or manner.
func hasUsualAdverbials(clause syntax.Clause) bool {
	for index, part := range splitRest(clause.Rest) {
		word, _, _ := findQuestionWord(clause, part, index == 0)
		switch first := part[0]; {
		case startsInfinitive(part):
			return index == 0 && intentionVerbs[clause.Verb.Base]
		case first.Is("to") && word == "where" && !syntax.IntransitiveVerbs[clause.Verb.Base], first.Is("with") && clause.Verb == syntax.Be:
			return false
		case syntax.Prepositions[first.Key] && word == "":
			isGoverned := verbPrepositions[clause.Verb.Base] == first.Key || prepositionalVerbs[clause.Verb.Base+" "+first.Key]
			if !isGoverned && (!first.Is("with") || !part[len(part)-1].IsPluralNoun() && !syntax.ObjectPronouns[part[len(part)-1].Key]) {
				return false
			}
		}
	}
	return true
}

// canTakeRest checks that the verb takes the two objects or the adjective after it, and that "best" follows "the".
func canTakeRest(clause syntax.Clause) bool {
	parts := splitRest(clause.Rest)
	if len(parts) == 0 || startsAdverbial(parts[0], 0) {
		return !clause.Rest.Has("best")
	}
	first := parts[0]
	if index := first.Index(syntax.NewSet("best")); index == 0 || clause.Subject.Words.At(0).Is("this") && len(clause.Subject.Words) > 1 && len(first) == 1 && first[0].IsMainly("noun") {
		return false
	}
	_, isPhrase := syntax.ParsePhrase(first)
	isDescription := !slices.ContainsFunc(first, func(word syntax.Word) bool { return word.Is("a", "an", "the") })
	return isPhrase || twoObjectVerbs[clause.Verb.Base] || copulas[clause.Verb.Base] && isDescription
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
		isBe && clause.Rest.Has("name"),
		isBe && classNouns[subject.Head.Key],
		isBe && hasAdjective(subject.Words),
		isBe && clause.Rest.At(0).Is("a", "an") && kinNouns[clause.Rest.At(len(clause.Rest)-1).Key],
		isBe && slices.ContainsFunc(words, syntax.Word.IsGerund),
		!isBe && !clause.IsContinuous && slices.ContainsFunc(words, syntax.Word.IsGerund),
	} {
		if isUnusual {
			penalty++
		}
	}
	return penalty
}
