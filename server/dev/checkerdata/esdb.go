package main

import (
	"os"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"moyna/server/internal/checker/lexicon"
)

// ESDB's sizes grow with rarity.
const (
	commonSize   = 35
	standardSize = 50
	largestSize  = 70
)

// esdbEntry is one line of scowl.txt, whose grammar is in ESDB's README.
type esdbEntry struct {
	size         int
	lemma        string
	partOfSpeech string
	// forms holds the variants of each inflection, British first.
	forms       [][]string
	isAmerican  bool
	isOffensive bool
}

var (
	esdbLineRegexp = regexp.MustCompile(`^(\d+)([^:]*): (?:([^:<]*): )?[-@!]?([^ <]+?)[*@~!†]? <([a-z_]*)([^>]*)>(?: \{[^}]*\})?( \([^)]*\))?(?:: ([^#]*))?`)
	// Variant levels from archaic to invalid, and spellings that are only Canadian or Australian.
	rejectedVariantRegexp = regexp.MustCompile(`^(?:[ABZ_]?[-@x] ?|[CD]\S? ?)+(?:\{\d+\})?$`)
	britishVariantRegexp  = regexp.MustCompile(`(?:^| )[B_][.=]?(?: |$)`)
	spellingRegexp        = regexp.MustCompile(`^\pL+(?:['-]\pL+)*$`)
)

func readESDB(path string) ([]esdbEntry, error) {
	data, err := os.ReadFile(path)
	var entries []esdbEntry
	for line := range strings.Lines(string(data)) {
		parts := esdbLineRegexp.FindStringSubmatch(strings.TrimSpace(line))
		if parts == nil || !spellingRegexp.MatchString(parts[4]) || rejectedVariantRegexp.MatchString(parts[3]) {
			continue
		}
		size, _ := strconv.Atoi(parts[1])
		isSpecial := strings.Contains(parts[2], "hacker") || strings.Contains(parts[2], "roman-numerals") ||
			strings.HasPrefix(parts[2], " AU")
		isFragment := slices.Contains([]string{"pre", "suf", "wp", "we", "x"}, parts[5])
		isRareAbbreviation := strings.Contains(parts[5]+parts[6], "abbr") && size > commonSize
		if size > largestSize || isSpecial || isFragment || isRareAbbreviation || strings.Contains(parts[7], "nonstandard") {
			continue
		}
		entries = append(entries, esdbEntry{
			size: size, lemma: parts[4], partOfSpeech: parts[5], forms: parseForms(parts[8]),
			isAmerican:  parts[3] != "" && parts[3] != "+" && !britishVariantRegexp.MatchString(parts[3]),
			isOffensive: strings.Contains(parts[7], "vulgar") || strings.Contains(parts[7], "offensive"),
		})
	}
	return entries, err
}

// parseForms reads "(A: traveled | B: travelled), travels, travel's", and omits possessives.
func parseForms(text string) [][]string {
	var forms [][]string
	for cell := range strings.SplitSeq(strings.TrimSpace(text), ", ") {
		if cell == "" || strings.Contains(cell, "'") {
			continue
		}
		var variants []string
		for variant := range strings.SplitSeq(strings.Trim(cell, "()"), " | ") {
			level, spelling, hasLevel := strings.Cut(variant, ": ")
			if !hasLevel {
				level, spelling = "", variant
			}
			spelling = strings.TrimRight(spelling, "*†")
			switch {
			case !spellingRegexp.MatchString(spelling) || rejectedVariantRegexp.MatchString(level):
			case britishVariantRegexp.MatchString(level):
				variants = slices.Insert(variants, 0, spelling)
			default:
				variants = append(variants, spelling)
			}
		}
		forms = append(forms, variants)
	}
	return forms
}

// listLexemes puts the forms in the lexicon's order. ESDB's order for a verb is the past, the
// participle if it differs, the -ing form and the -s form.
func (entry esdbEntry) listLexemes() []lexeme {
	lemma, forms := []string{entry.lemma}, entry.forms
	var lexemes []lexeme
	switch entry.partOfSpeech {
	case "n":
		lexemes = append(lexemes, lexeme{lexicon.Noun, append([][]string{lemma}, forms[:min(1, len(forms))]...)})
	case "v", "n_v", "m":
		if len(forms) != 3 && len(forms) != 4 {
			return nil
		}
		last := len(forms) - 1
		lexemes = append(lexemes, lexeme{lexicon.Verb, [][]string{lemma, forms[last], forms[0], forms[last-2], forms[last-1]}})
		if entry.partOfSpeech != "v" {
			lexemes = append(lexemes, lexeme{lexicon.Noun, [][]string{lemma, forms[last]}})
		}
	case "aj", "aj_av", "a":
		lexemes = append(lexemes, lexeme{lexicon.Adjective, append([][]string{lemma}, forms[:min(2, len(forms))]...)})
	case "av":
		lexemes = append(lexemes, lexeme{lexicon.Adverb, [][]string{lemma}})
	}
	return lexemes
}
