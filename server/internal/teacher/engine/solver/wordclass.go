package solver

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	gerundObjectVerbs = syntax.NewSet(`like love enjoy hate avoid prefer dislike finish practise mind`)
	copulas           = syntax.NewSet(`be become seem look feel taste smell`)
)

// classifyWord names the part of speech of input.Cue where its position in the parsed clause decides it.
func classifyWord(input sentence) Solution {
	words := input.words
	isCue := func(word syntax.Word) bool { return word.Is(input.Cue) }
	index := slices.IndexFunc(words, isCue)
	clause, isParsed := syntax.ParseStatement(words)
	if !isParsed {
		clause, isParsed = syntax.ParseCommand(trimWord(words, "please"))
		// "Book fair today" is no command.
		isParsed = isParsed && (clause.Rest.At(0).IsFunctionWord() || words[0].IsMainly("verb"))
	}
	if index < 0 || !isParsed || slices.ContainsFunc(words[index+1:], isCue) {
		return Solution{}
	}
	result := findWordClass(words, index, clause)
	if result.reason == "" {
		return Solution{}
	}
	return createSolution(syntax.Capitalise(input.Cue)+": "+result.text, result.reason, "একই শব্দ অন্য বাক্যে অন্য পদ হতে পারে; বাক্যে তার কাজই পদ ঠিক করে।")
}

func findWordClass(words syntax.Words, index int, clause syntax.Clause) filling {
	word, previous, verbIndex := words[index], words.At(index-1), len(words)-len(clause.Rest)-1
	if words.At(verbIndex).Is("not") {
		verbIndex--
	}
	next := words.At(index + 1)
	endsPhrase := index+1 == len(words) || index+1 == verbIndex || syntax.Auxiliaries[next.Key] || syntax.Prepositions[next.Key] || syntax.MeasureTime(words[index+1:]) > 0
	isAfterDeterminer := previous.Is("a", "an", "the", "no", "every") || previous.IsPossessive() && !previous.Is("her")
	isAfterVerb := index == verbIndex+1 || index == verbIndex+2 && previous.Is("very", "too", "not")
	_, _, governsPhrase := gap{before: words[:index+1], after: words[index+1:]}.getPhrase()
	switch {
	case index == verbIndex && word.IsGerund():
		return filling{"verb (present participle)", "Auxiliary verb-এর সঙ্গে মিলে continuous tense গঠন করেছে।"}
	case index == verbIndex:
		return selectFillingIf(!clause.IsPassive || !word.CanBe("adjective"), "verb", "এটিই বাক্যের মূল ক্রিয়া।")
	case word.IsGerund() && !word.Is("morning", "evening", "building", "meeting"):
		if isAfterDeterminer && next.IsNoun() && word.Is("barking", "rolling", "drowning", "crying", "flying", "rising", "setting", "burning", "smiling") && !next.Is("club", "school") {
			return filling{"present participle (adjective)", "পরের noun **" + next.Text + "** নিজেই কাজটি করছে, তাই এটি adjective-এর কাজ করছে।"}
		}
		isSubject := index == 0 && (endsPhrase || !clause.Subject.IsPlural && clause.Verb == syntax.Be && next.IsFunctionWord())
		isObject := index == verbIndex+1 && gerundObjectVerbs[clause.Verb.Base] && !word.CanBe("adjective") || syntax.Prepositions[previous.Key] && endsPhrase
		return selectFillingIf(isSubject || isObject, "gerund (noun)", "Verb + -ing এখানে subject বা object হয়ে noun-এর কাজ করছে, তাই এটি gerund।")
	case word.Is("i", "you", "he", "she", "it", "we", "they", "me", "him", "us", "them"):
		return filling{"pronoun", "Noun-এর বদলে বসেছে।"}
	case word.Is("and", "or", "because", "although", "unless", "if"):
		return filling{"conjunction", "দুটি শব্দ বা clause-কে যুক্ত করেছে।"}
	case syntax.Prepositions[word.Key] && governsPhrase && !isAfterDeterminer && !word.Is("off", "over", "on", "to", "in") || word.Is("on", "in") && governsPhrase && (!isAfterVerb || syntax.IntransitiveVerbs[clause.Verb.Base]):
		_, startsClause := syntax.ParseStatement(words[index+1:])
		return selectFillingIf(!startsClause, "preposition", "Noun বা pronoun-এর আগে বসে বাক্যের অন্য অংশের সঙ্গে তার সম্পর্ক দেখাচ্ছে।")
	case word.IsFunctionWord():
		return filling{}
	case endsPhrase && (isAfterDeterminer && word.CanBe("noun") && !strings.HasSuffix(word.Key, "est") || clause.Subject.Head.Key == word.Key):
		return filling{"noun", "বাক্যের subject হয়ে, কিংবা article বা possessive-এর পরে বসে, কোনো কিছুর নাম বোঝাচ্ছে।"}
	case (isAfterDeterminer || previous.Is("very")) && !endsPhrase && word.CanBe("adjective") && next.IsNoun():
		return filling{"adjective", "পরের noun **" + next.Text + "** কেমন, তা বোঝাচ্ছে।"}
	case isAfterVerb && endsPhrase && copulas[clause.Verb.Base] && word.CanBe("adjective") && !word.Is("up", "down", "out", "back", "away", "home"):
		return filling{"adjective", "Linking verb-এর পরে বসে subject কেমন, তা বোঝাচ্ছে।"}
	case index > verbIndex && endsPhrase && !copulas[clause.Verb.Base] && word.CanBe("adverb") && isAdverbPosition(clause, word, previous, isAfterVerb):
		return filling{"adverb", "Verb **" + clause.Verb.Base + "**-এর কাজটি কীভাবে, কখন বা কোথায় হয়, তা বোঝাচ্ছে।"}
	case isAfterVerb && endsPhrase && word.IsNoun() && !word.CanBe("adjective") && !word.CanBe("adverb") && !syntax.IntransitiveVerbs[clause.Verb.Base]:
		return filling{"noun", "Verb **" + clause.Verb.Base + "**-এর object হয়ে কোনো কিছুর নাম বোঝাচ্ছে।"}
	default:
		return filling{}
	}
}

// isAdverbPosition rejects "made it hard" and "dug a deep well".
func isAdverbPosition(clause syntax.Clause, word, previous syntax.Word, isAfterVerb bool) bool {
	if strings.HasSuffix(word.Key, "ly") && !word.CanBe("adjective") {
		return true
	}
	return trailingAdverbs[word.Key] && !complementVerbs[clause.Verb.Base] && (isAfterVerb || previous.IsName() || syntax.ObjectPronouns[previous.Key] && !previous.Is("her"))
}

func selectFillingIf(isCertain bool, text, reason string) filling {
	return filling{text, selectReason(isCertain, reason)}
}
