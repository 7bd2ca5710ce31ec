package bangla

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

// endingSet groups endings by the last letter of the stem that takes them.
type endingSet struct {
	AfterConsonant []string
	AfterVowel     []string
	AfterAny       []string
}

var (
	endings          = mustDecodeData[struct{ Emphatic, Case, Number endingSet }]("endings.json")
	finalVowelRegexp = regexp.MustCompile(`[অ-ঔা-ৌঁং]$`)
)

func (set endingSet) listEndingsFor(stem string) []string {
	if finalVowelRegexp.MatchString(stem) {
		return slices.Concat(set.AfterVowel, set.AfterAny)
	}
	return slices.Concat(set.AfterConsonant, set.AfterAny)
}

// appendStems returns words, followed by each of them without an ending of set.
func appendStems(words []string, set endingSet) []string {
	stems := slices.Clone(words)
	for _, word := range words {
		for _, ending := range slices.Concat(set.AfterConsonant, set.AfterVowel, set.AfterAny) {
			stem, hasEnding := strings.CutSuffix(word, ending)
			if hasEnding && utf8.RuneCountInString(stem) > 1 && slices.Contains(set.listEndingsFor(stem), ending) {
				stems = append(stems, stem)
			}
		}
	}
	return stems
}

// listVerbStems conjugates back the last word: "গ্রহণ করেছি" gives "গ্রহণ করা". A participle before
// an auxiliary is a verb too: "খেয়ে ফেলেছি" gives "খেয়ে ফেলা", then খাওয়া.
func listVerbStems(text string) []string {
	text = strings.TrimSuffix(text, " না")
	lastWordIndex := strings.LastIndex(text, " ") + 1
	head := text[:lastWordIndex]
	var stems, mainVerbs []string
	for _, word := range appendStems([]string{text[lastWordIndex:]}, endings.Emphatic) {
		for _, lemma := range FindVerbLemmas(word) {
			stems = append(stems, head+lemma)
			if strings.HasSuffix(head, "ে ") && slices.Contains(verbs.AuxiliaryVerbs, lemma) {
				mainVerbs = listVerbStems(strings.TrimSpace(head))
			}
		}
	}
	return append(stems, mainVerbs...)
}

// ListStems returns normalized text, then the verbs that it is a form of, then the nouns that it may
// inflect. The nouns overgenerate, so the caller takes the first form that it knows.
func ListStems(text string) []string {
	nouns := appendStems(appendStems(appendStems([]string{text}, endings.Emphatic), endings.Case), endings.Number)
	return slices.Concat(nouns[:1], listVerbStems(text), nouns[1:])
}
