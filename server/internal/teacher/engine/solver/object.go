package solver

import (
	"slices"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	prepositionalVerbs = syntax.NewSet(`look_after look_at look_for look_into look_down_upon laugh_at listen_to wait_for speak_to talk_about
		deal_with depend_on rely_on care_for run_over knock_at ask_for agree_to object_to shout_at stare_at send_for take_care_of
		make_fun_of search_for pay_for call_in`)
	particles     = syntax.NewSet(`up off out down away back`)
	particleVerbs = syntax.NewSet(`turn_on switch_on put_on hand_in fill_in hand_over take_over carry_on`)

	// twoObjectVerbs take a person before a thing, and complementVerbs a word that describes the object.
	twoObjectVerbs  = syntax.NewSet(`give send tell teach show offer lend bring buy ask pay promise write sell hand grant award read refuse deny`)
	complementVerbs = syntax.NewSet(`make elect select call name appoint nominate choose crown declare consider find keep paint leave prove`)
	// The preposition of each pair continues the noun, and moves with it.
	nounLinks = syntax.NewSet(`plan_to decision_to chance_to right_to way_to attempt_to answer_to solution_to key_to reason_for essay_on book_on
		paragraph_on composition_on report_on lecture_on difference_between`)
	nonObjects      = syntax.NewSet(`home myself yourself himself herself itself ourselves themselves anything anybody anyone today white black red green yellow pale`)
	linkingVerbs    = syntax.NewSet(`taste smell feel sound grow turn keep prove run`)
	trailingAdverbs = syntax.NewSet(`well hard fast here there home again soon early late together very yet too alone everywhere abroad outside all`)
)

// predicate is what follows a transitive verb.
type predicate struct {
	// particle stays beside the verb: "look after", "turn off".
	particle  syntax.Words
	object    syntax.Phrase
	remainder syntax.Words
}

// splitObject finds the first object in the words after verb.
func splitObject(verb syntax.Verb, words syntax.Words) (predicate, bool) {
	var result predicate
	for length := min(2, len(words)); length > 0 && result.particle == nil; length-- {
		phrasalVerb := verb.Base + " " + words[:length].GetKey()
		if prepositionalVerbs[phrasalVerb] || particleVerbs[phrasalVerb] || length == 1 && particles[words[0].Key] && !syntax.IntransitiveVerbs[verb.Base] && verb.Base != "run" && verb.Base != "climb" {
			result.particle, words = words[:length], words[length:]
		}
	}
	if result.particle == nil && syntax.IntransitiveVerbs[verb.Base] {
		return predicate{}, false
	}
	end := measureObject(verb, words)
	object, isParsed := syntax.ParsePhrase(words[:end])
	result.object, result.remainder = object, words[end:]
	if next := words.At(end); isParsed && !object.IsPerson() && (next.Is("about") || nounLinks[object.Head.GetLemma("noun")+" "+next.Key]) {
		complement, _ := splitAtAgent(words[end+1:])
		end += 1 + len(complement)
		result.object.Words, result.remainder = words[:end], words[end:]
	}
	isActivity := words.At(0).IsGerund() && !words.At(0).CanBe("noun")
	// In "Honey tastes sweet" and "He grew old", the word after the verb describes the subject.
	isComplement := linkingVerbs[verb.Base] && end == 1 && words.At(0).CanBe("adjective")
	return result, isParsed && !isComplement && !nonObjects[object.Head.Key] && !isActivity && !words.At(0).Is("any") && !words.StartsWith("each other")
}

// measureObject returns the length of the first object, or 0 if its end is not certain.
func measureObject(verb syntax.Verb, words syntax.Words) int {
	end := 0
	for end < len(words) && !startsAdverbial(words, end) {
		end++
	}
	words = words[:end]
	takesTwo := twoObjectVerbs[verb.Base] || complementVerbs[verb.Base]
	if first := words.At(0); syntax.ObjectPronouns[first.Key] && !words.At(1).Is("and") {
		_, isPossessive := syntax.ParsePhrase(words)
		switch {
		case !first.Is("her") || len(words) == 1 || !isPossessive:
			return 1
		case words.At(1).IsName() && takesTwo:
			return 1
		case takesTwo && !words[len(words)-1].IsCountableNoun() && !words.At(1).IsCountableNoun():
			return 0
		}
	}
	if !takesTwo {
		return end
	}
	for index := 1; index < end; index++ {
		first, isFirstParsed := syntax.ParsePhrase(words[:index])
		_, isSecondParsed := syntax.ParsePhrase(words[index:])
		isDescription := complementVerbs[verb.Base] && index == end-1 && words[index].CanBe("adjective") && !words[index].IsMainly("noun")
		startsPhrase := syntax.Determiners[words[index].Key] || syntax.Possessives[words[index].Key]
		isNamePart := words[index].IsName() && words[index-1].IsName() && !words[index].CanBe("noun")
		if isFirstParsed && !isNamePart && (isDescription || isSecondParsed && (startsPhrase || first.IsPerson() && !words[index-1].IsMainly("adjective"))) {
			return index
		}
	}
	return end
}

func startsAdverbial(words syntax.Words, index int) bool {
	word, previous := words[index], words.At(index-1)
	isInsidePhrase := syntax.Determiners[previous.Key] && !previous.Is("this", "that") || previous.IsPossessive() && !previous.Is("her") ||
		previous.Is("of", "and", "very")
	switch {
	case word.Is("of", "and"):
		return syntax.ObjectPronouns[previous.Key] && word.Is("of")
	case word.Is("that"):
		return index > 0 && !previous.Is("of")
	case syntax.Prepositions[word.Key] || syntax.Subordinators[word.Key] || particles[word.Key] && !isInsidePhrase || word.Is(",", "but", "so", "not"):
		return true
	case word.Is("all") && !isInsidePhrase:
		return index > 0 || words.At(1).Is("over", "day", "night")
	case isInsidePhrase:
		return false
	default:
		return syntax.MeasureTime(words[index:]) > 0 || trailingAdverbs[word.Key] || word.IsMainly("adverb")
	}
}

// splitAtAgent divides remainder where "by …" goes: after a place or a second object, and before a time or a clause.
func splitAtAgent(remainder syntax.Words) (before, after syntax.Words) {
	for index, word := range remainder {
		next := remainder.At(index + 1)
		isTimePreposition := word.Is("before", "after", "since", "until", "till", "during", "within", "by", "without") ||
			word.Is("at", "in", "on", "for") && (next.IsNumber() || timeNouns[next.Key] || timeNouns[remainder.At(index+2).Key] || next.IsGerund())
		isInfinitive := word.Is("to") && next.IsBaseVerb() && !isPlaceAfterTo(remainder[index+1:]) || word.Is("not")
		if syntax.MeasureTime(remainder[index:]) > 0 || syntax.Subordinators[word.Key] && !word.Is("as") || isTimePreposition || isInfinitive || word.Is("yet", ",") {
			return remainder[:index], remainder[index:]
		}
	}
	return remainder, nil
}

var timeNouns = syntax.NewSet(`morning afternoon evening night noon dawn time summer winter spring autumn monday tuesday wednesday thursday friday
	saturday sunday january february march april may june july august september october november december`)

func isPlaceAfterTo(words syntax.Words) bool {
	return words.At(0).Is("school", "market", "hospital", "college", "people") || words.At(0).IsName()
}

// hasSecondVerb reports a remainder that continues the sentence with another verb: "and went home".
func hasSecondVerb(remainder syntax.Words) bool {
	return slices.ContainsFunc(remainder, func(word syntax.Word) bool { return word.Is("but", "and", "so", "who", "which", "whom") })
}
