package syntax

import (
	_ "embed"
	"maps"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/checker/lexicon"
)

// LabelSet holds a token's key, "@" and its lemma, its classes from classes.txt, and the labels in
// labels.txt.
type LabelSet map[string]bool

// typicalLabelCount spares each token's set from growing.
const typicalLabelCount = 24

var (
	//go:embed classes.txt
	classesText string
	//go:embed labels.txt
	labelsText string

	classesByKey = parseClasses()

	yearRegexp    = regexp.MustCompile(`^(1[789]|20)\d\d$`)
	digitsRegexp  = regexp.MustCompile(`^\d[\d,]*(\.\d+)?$`)
	clockRegexp   = regexp.MustCompile(`^\d{1,2}[:.]\d\d$`)
	ordinalRegexp = regexp.MustCompile(`^\d+(st|nd|rd|th)$`)
)

// Is reports whether the token has any of labels.
func (token *Token) Is(labels ...string) bool {
	return slices.ContainsFunc(labels, func(label string) bool { return token.labels[label] })
}

func (token *Token) setLabel(label string, isSet bool) {
	if isSet {
		token.labels[label] = true
	}
}

// ListLabelNames returns every label in capitals that a token can have.
func ListLabelNames() []string {
	var names []string
	for line := range strings.Lines(classesText + labelsText) {
		if name, _, isDefinition := strings.Cut(line, " = "); isDefinition {
			names = append(names, name)
		}
	}
	return names
}

func parseClasses() map[string][]string {
	keysByClass, classes := map[string][]string{}, map[string][]string{}
	for line := range strings.Lines(strings.ReplaceAll(classesText, "\n  ", " ")) {
		class, members, _ := strings.Cut(line, " = ")
		for member := range strings.FieldsSeq(members) {
			keys, isClass := keysByClass[member]
			if !isClass {
				keys = []string{member}
			}
			keysByClass[class] = append(keysByClass[class], keys...)
			for _, key := range keys {
				classes[key] = append(classes[key], class)
			}
		}
	}
	return classes
}

// labelSpelling sets the labels that need no context.
func (token *Token) labelSpelling() {
	key := token.Key
	token.labels = make(LabelSet, typicalLabelCount)
	token.labels[key] = true
	for _, class := range classesByKey[key] {
		token.labels[class] = true
	}
	if IsPunctuation(key) {
		token.Word = lexicon.Get().Find(lexicon.Boundary)
		token.labels["PUNCTUATION"] = true
		token.setLabel("TERMINATOR", isTerminator(key))
		return
	}
	token.labels["WORD"] = true
	stem := strings.TrimSuffix(strings.TrimSuffix(key, "'s"), "'")
	token.Word = lexicon.Get().Find(stem)
	token.setLabel("POSSESSIVE", stem != key && key != "let's" && !token.IsContracted)
	token.setLabel("CONTRACTED", token.IsContracted)
	token.setLabel("CAPITALISED", IsCapitalised(token.Text))
	token.setLabel("LOWER_CASE", token.Text == strings.ToLower(token.Text) && startsInLowerCase(token.Text))
	token.setLabel("UNKNOWN", token.Word == nil && isLatinWord(stem))
	token.setLabel("RARE", token.Word != nil && !token.Word.Has(lexicon.Familiar) && isLatinWord(key))
	token.setLabel("ALWAYS_CAPITALISED", token.Word != nil && token.Word.Spelling != stem && len(key) > 1)
	token.setLabel("LETTER", len(key) == 1 && !token.Is("a", "i") || token.Text == "A")
	token.setLabel("ENDS_IN_LY", strings.HasSuffix(key, "ly"))
	token.setLabel("ENDS_IN_ING", strings.HasSuffix(key, "ing"))
	token.setLabel("ENDS_IN_S", strings.HasSuffix(key, "s"))
	token.setLabel("ENDS_IN_ED", strings.HasSuffix(key, "ed"))
	token.setLabel("ABBREVIATION", strings.HasSuffix(key, "."))
	token.setLabel("ADDRESS", strings.ContainsAny(key, "@/") || strings.HasPrefix(key, "www."))
	if key[0] <= '9' {
		token.labelDigits()
	}
	tens, unit, _ := strings.Cut(key, "-")
	token.setLabel("NUMBER", slices.Contains(classesByKey[tens], "TENS") &&
		(unit == "one" || slices.Contains(classesByKey[unit], "NUMBER")))
	token.labelInitialSound()
	token.labelPossibleClasses()
}

func isLatinWord(key string) bool {
	return key != "" && strings.Trim(key, "abcdefghijklmnopqrstuvwxyz") == ""
}

func (token *Token) labelDigits() {
	isYear := yearRegexp.MatchString(token.Key)
	token.setLabel("YEAR", isYear)
	token.setLabel("CLOCK", clockRegexp.MatchString(token.Key))
	token.setLabel("ORDINAL", ordinalRegexp.MatchString(token.Key))
	token.setLabel("NUMBER", digitsRegexp.MatchString(token.Key) && token.Key != "1" && !isYear)
}

// labelInitialSound leaves abbreviations and words of unknown pronunciation unlabelled, except where
// the first letter decides.
func (token *Token) labelInitialSound() {
	first, _, _ := strings.Cut(token.Key, "-")
	if len(first) < 2 || token.Text == strings.ToUpper(token.Text) || token.Is("herb", "herbal", "historic") {
		return
	}
	word := lexicon.Get().Find(first)
	isVowel, isConsonant := word.Has(lexicon.VowelSound), word.Has(lexicon.ConsonantSound)
	if word != nil && !isVowel && !isConsonant && startsInLowerCase(word.Spelling) {
		isVowel, isConsonant = strings.ContainsAny(first[:1], "ai"), !strings.ContainsAny(first[:1], "aeiouhx")
	}
	token.setLabel("VOWEL_SOUND", isVowel && !isConsonant)
	token.setLabel("CONSONANT_SOUND", isConsonant && !isVowel)
}

func (token *Token) labelPossibleClasses() {
	if token.Is("FUNCTION_WORD", "POSSESSIVE") {
		return
	}
	token.setLabel("CAN_BE_BASE_VERB", token.Word.FindLexeme(lexicon.Verb).Inflect(lexicon.Base) == token.Key)
	token.setLabel("CAN_BE_NOUN", token.Word.GetShare(lexicon.Noun) >= minShare)
	token.setLabel("CAN_BE_ADJECTIVE", token.Word.FindLexeme(lexicon.Adjective) != nil)
	token.setLabel("CAN_BE_VERB", token.Word.FindLexeme(lexicon.Verb) != nil)
	token.setLabel("ALWAYS_VERB", token.Word.GetShare(lexicon.Verb) == 1)
	token.setLabel("OFTEN_VERB", token.Word.GetShare(lexicon.Verb) >= fairShare)
	token.setLabel("MOSTLY_VERB", token.Word.GetShare(lexicon.Verb) >= dominantShare)
}

var classLabels = [lexicon.ClassCount]string{"NOUN", "VERB", "ADJECTIVE", "ADVERB"}

// setClass replaces the token's word class, and the labels that follow from it.
func (token *Token) setClass(class lexicon.Class) {
	if token.Is("NOUN", "VERB", "ADJECTIVE", "ADVERB", "PREPOSITION") {
		isStart := token.Is("START")
		token.labelSpelling()
		token.setLabel("START", isStart)
	}
	token.labels[classLabels[class]] = true
	token.Lexeme = token.FindLexeme(class)
	if token.Lexeme == nil {
		return
	}
	for _, reading := range token.Word.Readings {
		// "Means" is both a singular and a plural, but "found" is only the past of "find".
		if reading.Lexeme == token.Lexeme || class == lexicon.Noun && reading.Lexeme.Class == class {
			token.labels[string(reading.Form)] = true
			token.labelLemma(reading.Lexeme.GetLemma())
		}
	}
	switch class {
	case lexicon.Noun:
		token.labelNoun()
	case lexicon.Verb:
		token.labelVerb()
	default:
		token.setLabel("TAKES_ER", token.Is("PLAIN_ADJECTIVE") && token.Lexeme.Inflect(lexicon.Comparative) != "")
	}
}

// FindLexeme returns the token's most common lexeme of class, or nil.
func (token *Token) FindLexeme(class lexicon.Class) *lexicon.Lexeme {
	if token.Is("ANY_BE") {
		// The lexicon lists only five of the eight forms.
		return lexicon.Get().Find("be").FindLexeme(class)
	}
	return token.Word.FindLexeme(class)
}

func (token *Token) labelLemma(lemma string) {
	token.labels["@"+lemma] = true
	for _, class := range classesByKey[lemma] {
		token.labels["@"+class] = true
	}
}

func (token *Token) labelNoun() {
	isSingular, isPlural := token.Is("SINGULAR_NOUN"), token.Is("PLURAL_NOUN")
	hasPluralEnding := strings.HasSuffix(token.Key, "s") && !strings.HasSuffix(token.Key, "ss") &&
		token.Lexeme.Inflect(lexicon.Plural) == ""
	token.labels["SINGULAR_NOUN"] = token.Is("SINGULAR_ONLY") ||
		isSingular && !isPlural && !hasPluralEnding && !token.Is("PLURAL_ONLY")
	token.labels["PLURAL_NOUN"] = token.Is("PLURAL_ONLY") || isPlural && (!isSingular || hasPluralEnding) && !token.Is("SINGULAR_ONLY")
	if token.Is("SINGULAR_NOUN") && !token.Is("UNCOUNTABLE", "LARGE_NUMBER", "taka", "percent", "fish", "hair") {
		token.setLabel("HAS_PLURAL", token.Lexeme.Inflect(lexicon.Plural) != "")
		token.setLabel("COUNT_NOUN", !token.Is("MASS_NOUN") && (token.Is("PERSON", "THING") || token.Word.Has(lexicon.Countable)))
	}
}

func (token *Token) labelVerb() {
	if token.Is("ANY_BE") {
		token.labelLemma("be")
		token.setLabel("PAST_VERB", token.Is("were"))
	}
	isBase, isPast, isParticiple := token.Is("BASE_VERB"), token.Is("PAST_VERB"), token.Is("PARTICIPLE")
	token.setLabel("MAIN_VERB", !token.Is("ANY_BE"))
	token.setLabel("PRESENT_VERB", isBase && !isPast && !token.Is("be") || token.Is("S_VERB", "PRESENT_BE"))
	token.setLabel("INFLECTED_VERB", !isBase)
	token.setLabel("ONLY_BASE", isBase && !isParticiple && !isPast)
	token.setLabel("ONLY_PAST", isPast && !isParticiple && !isBase)
	token.setLabel("ONLY_PARTICIPLE", isParticiple && !isPast && !isBase)
	token.setLabel("CLEAR_PAST", isPast && !isBase)
}

// LabelWord returns word as a token with the labels that need no context.
func LabelWord(word string) *Token {
	token := createToken(word, 0, len(word))
	token.labelSpelling()
	return &token
}

// ListLabels returns the token's labels in alphabetical order.
func (token *Token) ListLabels() []string {
	return slices.DeleteFunc(slices.Sorted(maps.Keys(token.labels)), func(label string) bool { return !token.labels[label] })
}
