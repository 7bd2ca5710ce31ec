package translator

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

const (
	maxWordCount = 10
	// A spelling has at most this many words: "দিনে তিন বেলা".
	maxSpellingWordCount = 3
	// Past this many ways to split a sentence, it is refused, which bounds the time of a request.
	maxSegmentationCount = 400
	phraseCost           = 1.0
	earlyWhatCost        = 0.25
	yesNoVerbBonus       = 0.25
	adjunctCost          = 0.02
)

// With these verbs, "ki" more often asks yes or no: "Can you cook?", not "What can you cook?".
var yesNoVerbs = []string{"can", "know", "understand"}

var vowelJoinRegexp = regexp.MustCompile(`[ai] a\w|r r$`)

// parse is one translation of a sentence.
type parse struct {
	english string
	notes   []string
	cost    float64
	// hasQuestionParticle tells কি, which asks yes or no, from কী, "what".
	hasQuestionParticle bool
	// hasWhatDeterminer marks a reading such as "what bicycle", which is too rare to offer.
	hasWhatDeterminer bool
	// isUnclearContinuous marks "korsi" read as করছি, and not as করেছি.
	isUnclearContinuous bool
}

// chart holds the phrases of each span, as chart[start][end].
type chart [][][]phrase

// readSpan returns the readings of adjacent words as one spelling, or as a verb joined to its না.
func (words *lexicon) readSpan(tokens []string) []phrase {
	// "ma amake" would sound like মামাকে.
	if vowelJoinRegexp.MatchString(strings.Join(tokens, " ")) {
		return nil
	}
	text := strings.Join(tokens, "")
	readings := words.findReadings(text)
	for _, negation := range []string{"না", "na"} {
		if verbText, isNegated := strings.CutSuffix(text, negation); isNegated && len(tokens) == 1 && verbText != "" {
			for _, verb := range words.findReadings(verbText) {
				if negative, isValid := combinePhrases(verb, phrase{kind: kindParticle, english: "not"}); isValid {
					readings = append(readings, negative)
				}
			}
		}
	}
	return readings
}

func (words *lexicon) buildChart(input sentence) chart {
	tokens := input.tokens
	spans := make(chart, len(tokens))
	for start := range slices.Backward(tokens) {
		spans[start] = make([][]phrase, len(tokens)+1)
		for end := start + 1; end <= len(tokens); end++ {
			var phrases []phrase
			if end-start <= maxSpellingWordCount {
				phrases = words.readSpan(tokens[start:end])
			}
			for middle := start + 1; middle < end; middle++ {
				phrases = append(phrases, combineAll(spans[start][middle], spans[middle][end])...)
			}
			spans[start][end] = slices.DeleteFunc(keepCheapest(phrases), func(candidate phrase) bool {
				return !input.allowsPhrase(candidate, start, end)
			})
		}
	}
	return spans
}

func combineAll(lefts, rights []phrase) []phrase {
	var phrases []phrase
	for _, left := range lefts {
		for _, right := range rights {
			if combined, isValid := combinePhrases(left, right); isValid {
				phrases = append(phrases, combined)
			}
		}
	}
	return phrases
}

// canStandAlone is false for a phrase that exists only to be part of another.
func canStandAlone(candidate phrase) bool {
	switch candidate.kind {
	case kindDeterminer, kindPostposition, kindPeriodMarker, kindHalfPast, kindConjunction, kindConjunct:
		return false
	default:
		return !candidate.hasAny("clockPart", "tense=participle") && candidate.english != "not" || candidate.isFiniteVerb()
	}
}

// visitSegmentations calls visit with each run of phrases that covers the words from start on and
// has at most one finite verb. It stops when visit returns false.
func (spans chart) visitSegmentations(start int, phrases []phrase, visit func([]phrase) bool) bool {
	if start == len(spans) {
		return visit(phrases)
	}
	hasVerb := slices.ContainsFunc(phrases, phrase.isFiniteVerb)
	for end := start + 1; end <= len(spans); end++ {
		for _, candidate := range spans[start][end] {
			// Only a question word, a particle, a degree, a time, a location or a pronoun follows the verb.
			isMisplaced := hasVerb && !candidate.hasAny("wh", "time", "pronoun") && candidate.kind != kindParticle &&
				candidate.kind != kindDegree && !isLocation(candidate)
			if canStandAlone(candidate) && !isMisplaced && !spans.visitSegmentations(end, append(phrases, candidate), visit) {
				return false
			}
		}
	}
	return true
}

// isCoverable reports whether some run of phrases covers every word.
func (spans chart) isCoverable() bool {
	isReached := make([]bool, len(spans)+1)
	isReached[0] = true
	for start := range spans {
		for end := start + 1; end <= len(spans); end++ {
			isReached[end] = isReached[end] || isReached[start] && slices.ContainsFunc(spans[start][end], canStandAlone)
		}
	}
	return isReached[len(spans)]
}

func sumCosts(phrases []phrase) float64 {
	cost := 0.0
	for index, part := range phrases {
		cost += part.cost
		// "What" stands next to its verb, so an earlier "ki" is likelier to ask yes or no.
		if part.english == "what" && index+1 < len(phrases) && phrases[index+1].kind != kindVerb && phrases[index+1].kind != kindLiteral {
			cost += earlyWhatCost
		}
		if part.kind != kindLiteral && part.kind != kindParticle && part.english != "what" && !part.isFiniteVerb() {
			cost += phraseCost
		}
	}
	return cost
}

// hasStrayLiteral reports whether phrases hold a literal that none of their verbs has in a frame.
func (words *lexicon) hasStrayLiteral(finiteVerb phrase, phrases []phrase) bool {
	return slices.ContainsFunc(phrases, func(literal phrase) bool {
		isNamedBy := func(verb phrase) bool {
			return verb.kind == kindVerb && words.verbLiterals[[2]string{verb.lemma, literal.lemma}]
		}
		return literal.kind == kindLiteral && !isNamedBy(finiteVerb) && !slices.ContainsFunc(phrases, isNamedBy)
	})
}

// parseSegmentation translates phrases by the first frame that accounts for them all.
func (words *lexicon) parseSegmentation(phrases []phrase, input sentence) (parse, bool) {
	verb := phrase{kind: kindVerb, lemma: lemmaIs, tagList: tagList{"tense=present"}}
	others := phrases
	if verbIndex := slices.IndexFunc(phrases, phrase.isFiniteVerb); verbIndex >= 0 {
		verb, others = phrases[verbIndex], slices.Delete(slices.Clone(phrases), verbIndex, verbIndex+1)
	}
	if words.hasStrayLiteral(verb, others) {
		return parse{}, false
	}
	for _, current := range words.listClauses(verb, others, input.hasQuestionMark) {
		// Without a comma, মা or স্যার is the subject of any verb that could agree with it.
		hasOtherSubject := verb.hasAny("first") || current.subjectNoun.hasAny("first", "second") && current.isSubjectTyped ||
			current.subjectNoun.determiner == "my" && phrases[0].hasAny("superior") || current.isImperative && verb.hasAny("familiar")
		if phrases[0].kind == kindVocative && input.commaIndex == 0 && !phrases[0].hasAny("noSubject") && !hasOtherSubject {
			continue
		}
		if english, notes, isValid := writeClause(current); isValid {
			cost := sumCosts(phrases) + current.calculateCost() + adjunctCost*float64(len(current.adjuncts))
			if current.hasWord("yes-no") && slices.Contains(yesNoVerbs, current.verb) {
				cost -= yesNoVerbBonus
			}
			hasWhatDeterminer := slices.ContainsFunc(phrases, func(part phrase) bool { return part.determiner == "what" })
			return parse{english, notes, cost, current.hasWord("yes-no"), hasWhatDeterminer, verb.hasAny("unclear")}, true
		}
	}
	return parse{}, false
}

// listParses returns the distinct translations of input, the likeliest first. It subtracts its work
// from remainingSegmentationCount, and returns nothing once that is used up.
func (words *lexicon) listParses(input sentence, remainingSegmentationCount *int) []parse {
	if *remainingSegmentationCount <= 0 || len(input.tokens) < 2 || len(input.tokens) > maxWordCount || input.hasSeveralClauses || input.hasRepeatedWord() {
		return nil
	}
	spans := words.buildChart(input)
	if !spans.isCoverable() {
		return nil
	}
	var parses []parse
	isComplete := spans.visitSegmentations(0, nil, func(phrases []phrase) bool {
		if candidate, isValid := words.parseSegmentation(phrases, input); isValid {
			parses = append(parses, candidate)
		}
		*remainingSegmentationCount--
		return *remainingSegmentationCount > 0
	})
	if !isComplete {
		return nil
	}
	slices.SortStableFunc(parses, func(first, second parse) int { return cmp.Compare(first.cost, second.cost) })
	var distinct []parse
	for _, candidate := range parses {
		if !slices.ContainsFunc(distinct, func(other parse) bool { return other.english == candidate.english }) {
			distinct = append(distinct, candidate)
		}
	}
	return distinct
}
