package checker

import (
	"slices"
	"strings"
	"unicode"

	"moyna/server/internal/checker/lexicon"
	"moyna/server/internal/checker/spelling"
	"moyna/server/internal/checker/syntax"
)

const (
	minCertainProbability = 0.75
	// Typing two letters in the wrong order explains a word better than its score shows.
	minTranspositionProbability = 0.5
	minGuessProbability         = 0.35
	// A suggestion is certain only within this cost, which grows with the word's length.
	baseCertainCost      = 2.0
	certainCostPerLetter = 0.45
	// A capitalised word may be a name that the list lacks, so only a slight slip counts.
	maxNameCost         = 3.3
	minNameLength       = 6
	maxBanglaWordLength = 8
	minListedNameLength = 3
	// rareWordLogMargin is how much likelier a suggestion must be than a listed but rare word.
	rareWordLogMargin = 1.0
	maxRareWordCost   = 2.7
)

var (
	negativePrefixes = []string{"un", "non", "in", "im", "dis", "mis"}
	classSuffixes    = []string{"ly", "ant", "ings"}
)

// findCertainSpelling returns "" unless one suggestion is both close and much likelier than the rest.
func (f *fixer) findCertainSpelling(word string) string {
	best, isFound := f.findBestSuggestion()
	if !isFound || best.Cost > baseCertainCost+certainCostPerLetter*float64(len(word)) || changesSuffix(word, best.Text) {
		return ""
	}
	minProbability := minCertainProbability
	if isTransposition(strings.ToLower(word), strings.ToLower(best.Text)) {
		minProbability = minTranspositionProbability
	}
	if best.Probability < minProbability {
		return ""
	}
	// Few English words end in these vowels and many Bangla ones do, so "taki" may not be "take".
	if last := word[len(word)-1:]; strings.Contains("aiou", last) && !strings.HasSuffix(best.Text, last) &&
		len(word) <= maxBanglaWordLength {
		return ""
	}
	return best.Text
}

// changesSuffix is true for "stablely" as "stable": the writer meant a word of another class.
func changesSuffix(word, suggestion string) bool {
	return slices.ContainsFunc(classSuffixes, func(suffix string) bool {
		stem, hasSuffix := strings.CutSuffix(word, suffix)
		return hasSuffix && len(stem) >= minNameLength-2 && strings.HasPrefix(suggestion, stem) && !strings.HasSuffix(suggestion, suffix[len(suffix)-1:])
	})
}

func isTransposition(word, suggestion string) bool {
	for index := 1; index < len(word); index++ {
		if word[:index-1]+word[index:index+1]+word[index-1:index]+word[index+1:] == suggestion {
			return true
		}
	}
	return false
}

func (f *fixer) findLikelySpelling(string) string {
	if best, isFound := f.findBestSuggestion(); isFound && best.Probability >= minGuessProbability {
		return best.Text
	}
	return ""
}

// findBestSuggestion returns false if the word in brackets may well be right as it is.
func (f *fixer) findBestSuggestion() (spelling.Suggestion, bool) {
	index := f.getSpan().Start
	token, previous, next := f.sentence.At(index), f.sentence.At(index-1).Word, f.sentence.At(index+1).Word
	if index == 0 {
		previous = lexicon.Get().Find(lexicon.Boundary)
	}
	// An abbreviation or a brand has a capital after its first letter: "SSC", "iPods".
	hasInnerCapital := strings.LastIndexFunc(token.Text, unicode.IsUpper) > 0
	if hasInnerCapital || token.Text == strings.ToUpper(token.Text) || token.Is("POSSESSIVE") {
		return spelling.Suggestion{}, false
	}
	suggestions := f.speller.ListSuggestions(token.Text, previous, next)
	if len(suggestions) == 0 {
		return spelling.Suggestion{}, false
	}
	best := suggestions[0]
	// "meaningful" would reverse the meaning of "unmeaningful".
	if slices.ContainsFunc(negativePrefixes, func(prefix string) bool { return token.Key == prefix+best.Text }) {
		return best, false
	}
	if token.Is("CAPITALISED") {
		best.Text = syntax.Capitalise(best.Text)
		isFamiliar := lexicon.Get().Find(strings.ToLower(strings.Fields(best.Text)[0])).Has(lexicon.Familiar)
		if !isFamiliar || f.mayBeName(best) {
			return best, false
		}
	}
	if token.Key == strings.ToLower(best.Text)+"s" && findLexeme(best.Text, lexicon.Noun).Inflect(lexicon.Plural) == "" &&
		findLexeme(best.Text, lexicon.Adjective) == nil {
		return best, false
	}
	if token.Word != nil {
		// A rare word that only ends differently is likelier a derivative: "stably", "burnings".
		isDerivative := len(token.Key) >= minNameLength && strings.HasPrefix(best.Text, token.Key[:len(token.Key)-2])
		return best, !isDerivative && best.Cost <= maxRareWordCost &&
			best.Score >= spelling.ScoreInContext(previous, next, token.Word)+rareWordLogMargin
	}
	return best, true
}

// mayBeName reports whether a capitalised word is too short or too far from best to be its misspelling.
// People spell their names in many ways, so one person's name never corrects another.
func (f *fixer) mayBeName(best spelling.Suggestion) bool {
	index := f.getSpan().Start
	token, suggested := f.sentence.At(index), syntax.LabelWord(best.Text)
	if suggested.Is("ALWAYS_CAPITALISED") {
		return !suggested.Is("COUNTRY", "LANGUAGE", "MONTH", "WEEKDAY", "bangladeshi", "dhaka") || best.Cost > maxNameCost+1 ||
			len(token.Key) < minNameLength-1
	}
	if token.Is("START") && !f.sentence.At(index+1).Is("VERB", "MODAL", "NAME", "and", ":") {
		return best.Cost > maxNameCost+1 || len(token.Key) < minNameLength-1 && !f.sentence.At(index+1).Is("FUNCTION_WORD")
	}
	return best.Cost > maxNameCost || len(token.Key) < minNameLength || f.sentence.At(index-1).Is("NAME", "is", "named", "called")
}

// findListedSpelling returns a name with the capitals that the lexicon gives it.
func findListedSpelling(word string) string {
	listed := syntax.LabelWord(word).Word
	if !listed.Has(lexicon.Suggestible) || len(word) < minListedNameLength {
		return ""
	}
	return listed.Spelling + word[len(listed.Spelling):]
}

func restoreApostrophe(word string) string {
	for _, suffix := range []string{"t", "m", "ve", "re", "s"} {
		if host, hasSuffix := strings.CutSuffix(word, suffix); hasSuffix {
			if strings.EqualFold(host, "i") {
				host = "I"
			}
			return host + "'" + suffix
		}
	}
	return ""
}
