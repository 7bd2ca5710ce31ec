package request

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

var (
	choiceRegexp = compileFrame(`^(?:(?:sir|is it|which (?:one |sentence )?is (?:correct|right)|konta (?:thik|sh?othik|hobe)|কোন(?:টা|টি) (?:ঠিক|সঠিক))[\s:,?\-]+)*` +
		`["“]?([a-z][a-z' ]+?)[.?"”]*(?: hobe| bolbo| হবে| বলবো?)?,? (?:or|naki|na|নাকি|না) ["“]?([a-z][a-z' ]+?)[.?"”]*` +
		`(?:[\s,?\-]+(?:which|one|is correct|is right|kon ?t[ai]|thik|sh?othik|correct|hobe|bolbo|কোনটা|কোনটি|ঠিক|সঠিক|হবে))*[\s?]*$`)
	explicitChoicePattern = bangla.CompilePattern(`^is it|which|kon ?t[ai]|naki|na|কোনটা|কোনটি|নাকি|না`)
	articleChoicePattern  = bangla.CompilePattern(`(er|এর) (age|আগে) (a|an)`)
)

// recogniseChoice reads two versions of one phrase or sentence: "he go na he goes".
func recogniseChoice(msg message) []Request {
	if articleChoicePattern.MatchString(msg.key) {
		return []Request{{Kind: Explanation, Text: "a or an", MinScore: retrieval.StrongScore}}
	}
	parts := choiceRegexp.FindStringSubmatch(msg.text)
	if parts == nil || romanisedPattern.MatchString(bangla.BuildKey(parts[1]+" "+parts[2])) ||
		slices.Contains(bangla.SplitWords(parts[1]), "e") {
		return nil
	}
	first, second := bangla.SplitWords(parts[1]), bangla.SplitWords(parts[2])
	if len(first) == 1 && len(second) == 1 && areSpellingVariants([]string{first[0], second[0]}) {
		return []Request{{Kind: Spelling, Terms: []string{first[0], second[0]}}}
	}
	sharesWord := slices.ContainsFunc(first, func(word string) bool { return slices.Contains(second, word) })
	if !sharesWord || len(first) < minSentenceWordCount || len(second) < minSentenceWordCount {
		return nil
	}
	// The second version may leave out the start of the first: "He is married to her or married with her".
	omittedCount := max(0, slices.Index(first, second[0]))
	if len(first)-omittedCount < len(second)-1 || len(first) <= len(second) || len(strings.Fields(parts[1])) != len(first) {
		omittedCount = 0
	}
	alternatives := []string{strings.TrimSpace(parts[1]), strings.Join(append(strings.Fields(parts[1])[:omittedCount], parts[2]), " ")}
	requests := slices.Concat([]Request{{Kind: Choice, Terms: alternatives}}, recognisePreposition(msg))
	// "Do you like tea or do you like coffee?" asks for no verdict.
	if !explicitChoicePattern.MatchString(msg.key) {
		return requests
	}
	return append(requests, explain(retrieval.StrongScore), Request{Kind: UndecidedChoice})
}
