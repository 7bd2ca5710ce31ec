package solver

import (
	"regexp"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// pair is a construction whose first half decides the word in the gap. Its pattern matches the sentence with "_" for the gap.
type pair struct {
	pattern *regexp.Regexp
	filling
}

const (
	clauseStart  = `(i|you|he|she|it|we|they|the|my|his|her|our|their|nobody|everybody|everyone)\b`
	noSoonerRule = "**No sooner had … than** একটি বাঁধা জোড়া; এখানে then বা when হয় না।"
	scarcelyRule = "**Scarcely had** বা **Hardly had**-এর জোড়া হলো **when**; than হয় না।"
)

var pairs = []pair{
	createPair(`^no sooner (had|did) \S+ .+ _ \S+ \S+`, "than", noSoonerRule),
	createPair(`^(scarcely|hardly|barely) had \S+ .+ _ \S+ \S+`, "when", scarcelyRule),
	createPair(`^(no sooner|scarcely|hardly) _ (i|you|he|she|it|we|they|the \w+) (\w+ed|seen|gone|left|begun|rung|heard|got) .*\b(than|when)\b`, "had", "এই গঠনে subject-এর আগে **had**, আর পরে past participle বসে।"),
	createPair(`^_ had .+ than `, "no sooner", noSoonerRule),
	createPair(`\bnot only .+ _ also\b`, "but", "**not only … but also** একটি বাঁধা জোড়া।"),
	createPair(`\bnot only .+ but _ \S`, "also", "**not only … but also** একটি বাঁধা জোড়া।"),
	createPair(`\bnot only .*\w\w+ _ \S`, "but also", "**not only … but also** একটি বাঁধা জোড়া।"),
	createPair(`\b(am|is|are|was|were) too (\w+ly|weak|old|young|poor|tired|hot|cold|heavy|short|small|ill|proud|lazy|hard|difficult|busy|dishonest) _ (walk|go|move|run|work|buy|pay|drink|eat|lift|carry|touch|reach|speak|talk|stand|be|do|solve|beg|understand|attend|marry|drive|play|read|help)\b`,
		"to", "**too + adjective + to + verb** মানে এতটাই যে কাজটি করা যায় না।"),
	createPair(`\bso \w+ _ `+clauseStart+`.* (can|cannot|could|will|would|did)\b`, "that", "**so + adjective + that**-এর পরে ফলটি বলা হয়।"),
	createPair(`\b(is|are|was|were|am) _ \w+ that `+clauseStart+`.* (cannot|could not)\b`, "so", "**so + adjective + that**-এর পরে ফলটি বলা হয়।"),
	createPair(`\b(would|had) rather \w+( \w+)? _ (beg|steal|lie|tell|surrender|go|stay|take|borrow)\b`, "than", "**would rather … than** দিয়ে দুটি কাজের একটিকে বেছে নেওয়া বোঝায়।"),
	createPair(`\b(is|are|was|were|am|runs?|not) as \w+ _ \S`, "as", "সমান বোঝাতে **as + adjective + as** হয়।"),
	createPair(`\bbetween (\w+|the \w+) _ (\w+|the \w+)$`, "and", "**between**-এর জোড়া হলো **and**।"),
	createPair(`\b(is|was|are|were) (poor _ (honest|happy)|rich _ (unhappy|dishonest)|old _ (strong|active))$`, "but", "বিপরীত দুটি ভাব যুক্ত করতে **but** বসে।"),
	createPair(`\bwhether .+ _ not$`, "or", "**whether … or not** একটি বাঁধা জোড়া।"),
	createPair(`^(walk|run|read|study|work|hurry|go|he|she|we|they|i)\b.* _ (i|you|he|she|we|they) should (miss|fail|fall|be late)\b`, "lest", "“পাছে এমন হয়” বোঝাতে **lest + subject + should** বসে।"),
}

func createPair(expression, text, reason string) pair {
	return pair{regexp.MustCompile(expression), filling{text, reason}}
}

var correlatives = syntax.NewMap(`neither:nor either:or both:and`)

func selectPairedWord(blank gap) filling {
	key := syntax.Join(blank.before.GetKey(), "_", blank.after.GetKey())
	for _, candidate := range pairs {
		// In "No sooner had he arrived ___ the station than …", the second half is there already.
		isComplete := candidate.text != "as" && (blank.before.Has(candidate.text) || blank.after.Has(candidate.text)) ||
			candidate.text == "but also" && (blank.before.Has("but") || blank.after.Has("but")) || candidate.text == "when" && blank.after.Has("before")
		if !isComplete && candidate.pattern.MatchString(key) {
			return candidate.filling
		}
	}
	if result := selectCorrelative(blank); result.reason != "" {
		return result
	}
	previous := blank.getPrevious()
	degrees, isGradable := previous.GetDegrees()
	isComparative := isGradable && (degrees.Comparative == previous.Key && !previous.Is("better", "worse", "later", "elder", "further") || blank.before.At(len(blank.before)-2).Is("more"))
	if _, isPhrase := syntax.ParsePhrase(blank.after); isComparative && isPhrase && isCompared(blank) {
		return filling{"than", "Comparative degree-র পরে **than** বসে।"}
	}
	return filling{}
}

// isCompared rejects "the taller ___ the two" and "more interested ___ music".
func isCompared(blank gap) bool {
	subject, isParsed := syntax.ParseStatement(blank.before)
	other, _ := syntax.ParsePhrase(blank.after)
	isAlike := subject.Subject.IsPerson() && other.IsPerson() || blank.after.StartsWith("any other") || len(other.Words) == 1 && len(subject.Subject.Words) == 1 &&
		!subject.Subject.IsPersonalPronoun() && !timeNouns[other.Head.Key] && !subject.Subject.IsPerson() && subject.Subject.Head.IsName() == other.Head.IsName()
	return isParsed && isAlike && !subject.Rest.Has("the", "than") && !blank.after.Has("than") && adjectivePrepositions[blank.getPrevious().GetLemma("adjective")] == ""
}

// selectCorrelative needs one noun phrase or adjective between "neither" and the gap, and another after it.
func selectCorrelative(blank gap) filling {
	for index, word := range blank.before {
		second, first := correlatives[word.Key], blank.before[index+1:]
		if second == "" || len(first) == 0 || blank.after.Has(second) || first.Has(second, "of") {
			continue
		}
		next := blank.after.At(0)
		isName := len(first) == 1 && (first[0].IsName() || first[0].Is("he", "she", "you")) && (next.IsName() || next.IsPossessive() || next.Is("i", "he", "she", "you"))
		isParallel := index > 0 && len(first) == len(blank.after) && !first[len(first)-1].IsPluralNoun() || len(first) > 1 && first[0].Key == next.Key && index > 0
		hasVerb := index > 0 || blank.after.Index(syntax.Auxiliaries) > 0
		if isName || hasVerb && (isParallel || index == 0 && first[0].Key == next.Key) {
			return filling{second, "**" + word.Key + " … " + second + "** একটি বাঁধা জোড়া।"}
		}
	}
	return filling{}
}
