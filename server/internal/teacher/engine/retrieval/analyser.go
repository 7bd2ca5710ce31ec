package retrieval

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
)

const (
	minLoanwordKeyLength = 3
	minSentenceTermCount = 5
)

// verbEndingRegexp matches the endings of a conjugated Bangla verb, in either script.
var verbEndingRegexp = regexp.MustCompile(`^\w{2,}(c?ch[ie]n?|[rlk]s[ie]n?|lam|len?|bo|ben?|[^aiouy]te|ete)$|(ছি|ছে|ছেন|লাম|বো|বেন)$`)

func isVerbForm(word string) bool {
	return verbEndingRegexp.MatchString(word)
}

// analyser maps the spellings of one idea, in either script, to one term.
type analyser struct {
	lexicon           *lexicon.Lexicon
	englishByLoanword map[string]string
	// titleWords include names that the dictionary lacks, such as "Shakespeare".
	titleWords map[string]bool
}

func newAnalyser(words *lexicon.Lexicon, documents []Document) analyser {
	englishByLoanword, titleWords := map[string]string{}, map[string]bool{}
	for _, document := range documents {
		for _, word := range bangla.SplitWords(document.Phrasings[0]) {
			if key := bangla.BuildLoanwordKey(word); !bangla.HasLetter(word) && len(key) >= minLoanwordKeyLength {
				englishByLoanword[key], titleWords[word] = word, true
			}
		}
	}
	return analyser{words, englishByLoanword, titleWords}
}

func (analyser analyser) listTerms(text string) []string {
	return analyser.analyse(text).terms
}

// query is the terms of a question. A weak term comes from a Bangla word that is not in the vocabulary,
// which more often pads a question than names its topic. A context term comes from a number or a word of
// contextWords, and a document loses little for lacking it.
type query struct {
	terms        []string
	weakTerms    map[string]bool
	contextTerms map[string]bool
}

func (analyser analyser) analyse(text string) query {
	key := bangla.BuildKey(text)
	for _, synonym := range phraseSynonyms {
		key = synonym.pattern.ReplaceAllString(key, synonym.replacement)
	}
	// Neighbouring phrases share a space, so one pass can miss the second.
	for range 2 {
		key = framePattern.ReplaceAllString(key, " ")
	}
	result := query{weakTerms: map[string]bool{}, contextTerms: map[string]bool{}}
	words := strings.Fields(key)
	for index, word := range words {
		if slices.Contains(words[:index], word) {
			continue
		}
		if term := analyser.findTerm(word); term != "" && !slices.Contains(result.terms, term) {
			result.terms = append(result.terms, term)
			result.weakTerms[term] = termsByWord[word] == "" && !analyser.titleWords[word] && (len(word) == 1 || analyser.lexicon.FindEnglish(word) == nil)
			result.contextTerms[term] = contextWords[word] || isNumber(word) || result.weakTerms[term] && isVerbForm(word)
		}
	}
	// In a whole sentence, function words are grammar and not the topic.
	if len(result.terms) >= minSentenceTermCount && slices.ContainsFunc(result.terms, result.isTopical) {
		for _, term := range result.terms {
			result.contextTerms[term] = result.contextTerms[term] || functionWords[term]
		}
	}
	return result
}

var (
	subjectRegexp = regexp.MustCompile(`^(i|my|he|she|it|the|we|they|our|his|her|this) `)
	askingPattern = bangla.CompilePattern(`how|what|which|why|please|plz|help|explain|tips?|english|ki\w*|kemne`)
)

func isStatement(text string) bool {
	key := bangla.BuildKey(text)
	return subjectRegexp.MatchString(key) && !askingPattern.MatchString(key)
}

func isNumber(word string) bool {
	return !strings.ContainsFunc(word, func(character rune) bool { return !unicode.IsDigit(character) })
}

// findTerm returns "" for a word that says nothing about the topic.
func (analyser analyser) findTerm(word string) string {
	if term, isListed := termsByWord[word]; isListed {
		return term
	}
	if bangla.HasLetter(word) {
		return analyser.findBanglaTerm(word)
	}
	// "It's" and "let's" are topics of their own.
	if owner, isPossessive := strings.CutSuffix(word, "'s"); isPossessive && len(owner) > len("let") && !functionWords[owner] {
		return analyser.findTerm(owner)
	}
	if functionWords[word] || strings.ContainsAny(word, "0123456789'") {
		return word
	}
	if entries := analyser.lexicon.FindEnglish(word); len(entries) > 0 {
		return findEnglishTerm(strings.ToLower(entries[0].Headword))
	}
	// "Byron" is a name before it is বারণ, and "bcc" an abbreviation before it is বস.
	if analyser.titleWords[word] || !strings.ContainsAny(word, "aeiouy") {
		return word
	}
	return analyser.findRomanisedTerm(word)
}

// romanisedEndings are the case and number endings that people type against a Bangla noun.
var romanisedEndings = strings.Fields(`r er yer ke e te ye y ta ti tar der gulo gula`)

// listRomanisedStems returns word, then word without each ending that it has.
func listRomanisedStems(word string) []string {
	const minStemLength = 3
	stems := []string{word}
	for _, ending := range romanisedEndings {
		if stem, hasEnding := strings.CutSuffix(word, ending); hasEnding && len(stem) >= minStemLength {
			stems = append(stems, stem)
		}
	}
	return stems
}

func (analyser analyser) findRomanisedTerm(word string) string {
	stems := listRomanisedStems(word)
	for _, stem := range stems[1:] {
		if term := termsByWord[stem]; term != "" {
			return term
		}
	}
	for _, stem := range stems {
		term, isListed := termsBySound[bangla.BuildSoundKey(stem)]
		if term != "" {
			return term
		}
		// "pani" sounds like a stop word, but the dictionary has it. It has no conjugated verb: "hocche" is not হাঁস.
		if _, meaning := analyser.lexicon.FindRomanised(stem); meaning != "" && !isVerbForm(word) {
			return analyser.findBanglaTerm(meaning)
		}
		if isListed && stem == word {
			return ""
		}
	}
	if englishWord := analyser.englishByLoanword[bangla.BuildLoanwordKey(word)]; englishWord != "" && englishWord != word {
		return analyser.findTerm(englishWord)
	}
	return bangla.BuildSoundKey(strings.TrimSuffix(word, "s"))
}

func findEnglishTerm(lemma string) string {
	if term, isListed := termsByWord[lemma]; isListed {
		return term
	}
	return truncateStem(lemma)
}

// unrelatedWords share their first six letters with a word of another meaning: complex and complete.
var unrelatedWords = buildSet(`complex complement punctual internet internship transport competent universal informal particular
	passenger personification syllabus objective exceptional accountant victory metaphysical presentation victorian`)

// truncateStem joins a word to its derivatives: polite and politely, invent and invention.
func truncateStem(word string) string {
	const stemLength = 6
	if unrelatedWords[word] {
		return word
	}
	return word[:min(len(word), stemLength)]
}

func (analyser analyser) findBanglaTerm(word string) string {
	stems := bangla.ListStems(word)
	for _, stem := range stems {
		if term, isListed := termsByWord[stem]; isListed {
			return term
		}
	}
	if entries, _ := analyser.lexicon.FindBangla(word); entries != nil {
		return findEnglishTerm(strings.ToLower(entries[0].Headword))
	}
	for _, stem := range stems {
		if englishWord := analyser.englishByLoanword[bangla.BuildLoanwordKey(stem)]; englishWord != "" {
			return analyser.findTerm(englishWord)
		}
	}
	return bangla.BuildSoundKey(word)
}
