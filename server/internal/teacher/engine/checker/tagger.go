package checker

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
)

// Part-of-speech tags follow the Penn Treebank. A word has every tag that it can have, and also
// the tag followed by sureMark if its other parts of speech are all at a higher CEFR level.
const (
	tagNoun        = "NN"
	tagPlural      = "NNS"
	tagBase        = "VB"
	tagThirdPerson = "VBZ"
	tagPast        = "VBD"
	tagParticiple  = "VBN"
	tagGerund      = "VBG"
	tagAdjective   = "JJ"
	tagAdverb      = "RB"
	tagName        = "NAME"
	tagNumber      = "NUM"
	tagStop        = "STOP"
	tagUnknown     = "UNKNOWN"
	sureMark       = "!"
)

var (
	tagsByForm = map[string]map[lexicon.Form]string{
		"noun":      {lexicon.Base: tagNoun, lexicon.Plural: tagPlural},
		"adjective": {lexicon.Base: tagAdjective, lexicon.Comparative: "JJR", lexicon.Superlative: "JJS"},
		"adverb":    {lexicon.Base: tagAdverb},
		"verb": {
			lexicon.Base: tagBase, lexicon.ThirdPerson: tagThirdPerson, lexicon.Past: tagPast,
			lexicon.Participle: tagParticiple, lexicon.Gerund: tagGerund,
		},
	}
	vowelSoundRegexp = regexp.MustCompile(`^[/ˈˌ]*[ɑæʌəɔɛɜɪiʊueoa]`)
	yearRegexp       = regexp.MustCompile(`^(1[89]|20)\d\d$`)
	pastYearRegexp   = regexp.MustCompile(`^(1[89]\d\d|20[01]\d|202[0-5])$`)
	digitsRegexp     = regexp.MustCompile(`^\d[\d,]*$`)
	clockRegexp      = regexp.MustCompile(`^\d{1,2}[:.]\d\d$`)
	ordinalRegexp    = regexp.MustCompile(`^\d+(st|nd|rd|th)$`)
	regularRegexp    = regexp.MustCompile(`^(.+?)(e?d|e?s)$`)
)

func (checker *Checker) analyse(sentence string) []token {
	tokens := tokenise(sentence)
	for index := range tokens {
		isInitial := index == 0 || strings.ContainsAny(tokens[index-1].text, `.?!"“:`)
		checker.labelToken(&tokens[index], isInitial)
	}
	if len(tokens) > 1 && !tokens[0].hasAny(tagName, "i", "$properNoun") {
		tokens[0].text = tokens[0].lower
	}
	labelContext(tokens)
	return tokens
}

func (checker *Checker) labelToken(word *token, isInitial bool) {
	word.labels = map[string]bool{word.lower: true, "@" + word.lower: true}
	for _, class := range classesByWord[word.lower] {
		word.labels[class] = true
	}
	if isPunctuation(word.text) {
		word.labels[tagStop], word.labels["QMARK"] = true, word.text == "?" || word.text == ""
		return
	}
	word.entries = checker.lexicon.FindEnglish(word.lower)
	labelShape(word)
	if len(word.entries) > 0 {
		isVowel := vowelSoundRegexp.MatchString(word.entries[0].IPA)
		word.labels["VOWEL"], word.labels["CONSONANT"] = isVowel, !isVowel
	}

	isOrdinaryWord := slices.ContainsFunc(word.entries, func(entry *catalog.Word) bool {
		return !isCapitalised(entry.Headword)
	})
	isProperNoun := word.hasAny("$properNoun") || len(word.entries) > 0 && !isOrdinaryWord && !word.hasAny("$function", "$mass")
	switch {
	case word.hasAny("$function") && (isInitial || word.text != "May"):
		labelAuxiliary(word)
	case word.hasAny(tagNumber, "POSSESSIVE", "$ordinal"):
	case isCapitalised(word.text) && (!isInitial || word.hasAny("$properNoun") || !isOrdinaryWord):
		word.labels[tagName] = !isInitial || !strings.HasSuffix(word.lower, "ing") && !strings.HasSuffix(word.lower, "ly")
		labelEntries(word, tagAdjective)
	case len(word.entries) == 0:
		word.labels[tagUnknown] = true
		checker.labelRegularisedForm(word)
	default:
		labelEntries(word, "")
	}
	if word.hasAny("$pluralNoun") {
		word.labels[tagPlural], word.labels[tagPlural+sureMark] = true, true
		word.labels[tagNoun], word.labels[tagNoun+sureMark] = false, false
	}
	word.labels["UNCAPITALISED"] = isProperNoun && word.text == word.lower && !isInitial || word.text == "i"
}

func labelShape(word *token) {
	word.labels["YEAR"] = yearRegexp.MatchString(word.lower)
	word.labels["CLOCK"] = clockRegexp.MatchString(word.lower)
	word.labels["POSSESSIVE"] = strings.HasSuffix(word.lower, "'s") && word.lower != "let's" || strings.HasSuffix(word.lower, "s'")
	word.labels["LY"] = strings.HasSuffix(word.lower, "ly")
	word.labels["CONTRACTED"] = word.contraction != ""
	word.labels["$ordinal"] = word.labels["$ordinal"] || ordinalRegexp.MatchString(word.lower)
	tens, _, _ := strings.Cut(word.lower, "-")
	isCompound := slices.Contains(classesByWord[tens], "$tens") && strings.Count(word.lower, "-") == 1
	isDigits := digitsRegexp.MatchString(word.lower) && word.lower != "1" && !word.labels["YEAR"]
	word.labels[tagNumber] = word.labels["$number"] || isCompound || isDigits
}

func labelAuxiliary(word *token) {
	for lemma, class := range map[string]string{"@be": "$beForm", "@have": "$haveForm", "@do": "$doForm"} {
		word.labels[lemma] = word.labels[class]
	}
	if word.hasAny("@be", "@have", "@do") {
		word.entries = slices.DeleteFunc(word.entries, func(entry *catalog.Word) bool { return entry.POS != "verb" })
		labelEntries(word, "")
	}
}

// labelEntries adds the tags of word's dictionary entries, or only onlyTag if it is not empty.
func labelEntries(word *token, onlyTag string) {
	for _, entry := range word.entries {
		isSure := !slices.ContainsFunc(word.entries, func(other *catalog.Word) bool {
			return other.POS != entry.POS && other.CEFR <= entry.CEFR
		})
		forms := lexicon.MapForms(entry)
		for form, spelling := range forms {
			tag := tagsByForm[entry.POS][form]
			isSpelt := strings.EqualFold(spelling, word.lower) || form == lexicon.Base && entry.AmericanSpelling == word.lower
			if tag == "" || !isSpelt || onlyTag != "" && tag != onlyTag {
				continue
			}
			word.labels[tag], word.labels["@"+entry.Headword] = true, true
			word.labels[tag+sureMark] = word.labels[tag+sureMark] || isSure
			for _, class := range classesByWord[entry.Headword] {
				word.labels["@"+class] = true
			}
		}
		if entry.Headword == word.lower {
			word.labels["COUNTABLE"] = word.labels["COUNTABLE"] || forms[lexicon.Plural] != "" && !word.hasAny("$mass")
			word.labels["COUNTED"] = word.labels["COUNTED"] || word.labels["COUNTABLE"] && isCountedInExamples(entry)
			word.labels["GRADABLE"] = word.labels["GRADABLE"] || forms[lexicon.Comparative] != ""
		}
	}
}

// isCountedInExamples reports whether every example has the noun in the plural or after a
// determiner. Such a noun rarely stands bare, unlike "demand", which also has a plural.
func isCountedInExamples(entry *catalog.Word) bool {
	isCounted := false
	for _, example := range entry.Examples {
		words := bangla.SplitWords(example.TextEn)
		index := slices.Index(words, entry.Headword)
		precedingWords := words[max(0, index-2):max(0, index)]
		if index < 0 || slices.Contains(precedingWords, "a") || slices.Contains(precedingWords, "an") {
			isCounted = true
		} else if !slices.ContainsFunc(precedingWords, func(word string) bool { return slices.Contains(classesByWord[word], "$determiner") }) {
			return false
		}
	}
	return isCounted && entry.POS == "noun"
}

// labelRegularisedForm marks a regular ending on a word that does not take it: "buyed", "childs".
func (checker *Checker) labelRegularisedForm(word *token) {
	parts := regularRegexp.FindStringSubmatch(word.lower)
	if parts == nil || word.hasAny("$acceptedVariant") {
		return
	}
	stem, isPast := parts[1], strings.HasSuffix(word.lower, "d")
	for _, candidate := range []string{stem + "e", stem, stem[:len(stem)-1]} {
		isUndoubled := len(candidate) < len(stem)
		if isUndoubled && !strings.HasSuffix(candidate, stem[len(stem)-1:]) || len(candidate) > len(word.lower)-1 {
			continue
		}
		for _, entry := range checker.lexicon.FindEnglish(candidate) {
			forms := lexicon.MapForms(entry)
			isBadPast := isPast && forms[lexicon.Past] != "" && !strings.HasSuffix(forms[lexicon.Past], "ed")
			isBadPlural := !isPast && forms[lexicon.Plural] != "" && forms[lexicon.Plural] != entry.Headword+"s"
			if isBadPast || isBadPlural {
				word.entries = []*catalog.Word{entry}
				word.labels["BADPAST"], word.labels["BADPLURAL"] = isBadPast, isBadPlural
				return
			}
		}
	}
}
