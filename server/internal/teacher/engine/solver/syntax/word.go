// Package syntax parses and renders the one-clause English sentences of school grammar. Its parts
// of speech and inflections come from the dictionary, and it rejects what it can read in two ways.
package syntax

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/lexicon"
)

// Set is a set of lower-case words. An underscore in NewSet's argument stands for a space.
type Set map[string]bool

// NewSet returns the set of the space-separated words in text.
func NewSet(text string) Set {
	set := Set{}
	for word := range strings.FieldsSeq(text) {
		set[strings.ReplaceAll(word, "_", " ")] = true
	}
	return set
}

// NewMap reads space-separated key:value pairs. An underscore stands for a space.
func NewMap(text string) map[string]string {
	values := map[string]string{}
	for pair := range NewSet(text) {
		key, value, _ := strings.Cut(pair, ":")
		values[key] = value
	}
	return values
}

// Word is a word or a comma. Text is its spelling inside a sentence, and Key is that in lower case.
type Word struct {
	Text    string
	Key     string
	entries []*catalog.Word
}

// Is reports whether the word is one of keys.
func (word Word) Is(keys ...string) bool {
	return slices.Contains(keys, word.Key)
}

// CanBe reports whether the dictionary gives the word this part of speech.
func (word Word) CanBe(pos string) bool {
	return word.findEntry(pos) != nil
}

// findEntry returns the easiest entry with this part of speech: "found" is a form of "find".
func (word Word) findEntry(pos string) *catalog.Word {
	var easiest *catalog.Word
	for _, entry := range word.entries {
		if entry.POS == pos && (easiest == nil || entry.CEFR < easiest.CEFR) {
			easiest = entry
		}
	}
	return easiest
}

// IsMainly reports whether pos is at an easier level than each of the word's other parts of speech.
func (word Word) IsMainly(pos string) bool {
	own := word.findEntry(pos)
	return own != nil && !slices.ContainsFunc(word.entries, func(entry *catalog.Word) bool { return entry.POS != pos && entry.CEFR <= own.CEFR })
}

// GetLemma returns the headword that the word spells or inflects as pos, or Key if there is none.
func (word Word) GetLemma(pos string) string {
	if entry := word.findEntry(pos); entry != nil {
		return strings.ToLower(entry.Headword)
	}
	return word.Key
}

// IsListed reports whether the dictionary has the word.
func (word Word) IsListed() bool {
	return len(word.entries) > 0
}

// IsName reports whether the word is capitalised inside a sentence.
func (word Word) IsName() bool {
	return word.Text != "" && word.Key != "i" && unicode.IsUpper([]rune(word.Text)[0])
}

// IsNumber reports whether the word is a cardinal number, in digits or letters.
func (word Word) IsNumber() bool {
	return numberWords[word.Key] || word.Key != "" && strings.Trim(word.Key, "0123456789") == ""
}

// IsPossessive reports whether the word is "my" or "Rahim's", and so on.
func (word Word) IsPossessive() bool {
	return Possessives[word.Key] || strings.HasSuffix(word.Key, "'s") || strings.HasSuffix(word.Key, "s'")
}

// IsFunctionWord reports whether the word belongs to a closed class, whatever else the dictionary lists.
func (word Word) IsFunctionWord() bool {
	key := word.Key
	return Determiners[key] || Possessives[key] || pronouns[key] || Auxiliaries[key] || Prepositions[key] || Subordinators[key] ||
		word.Is("and", "or", "but", "not", ",", "here", "there", "so")
}

// IsNoun reports whether the word can head a noun phrase.
func (word Word) IsNoun() bool {
	return word.IsName() || (word.CanBe("noun") || word.isUnlistedNoun()) && !word.IsFunctionWord() && !adverbsListedAsNouns[word.Key]
}

// isUnlistedNoun accepts a word that the dictionary lacks, such as "khichuri", unless it looks like another part of speech.
func (word Word) isUnlistedNoun() bool {
	return len(word.entries) == 0 && plainWordRegexp.MatchString(word.Key) && !otherEndingRegexp.MatchString(word.Key)
}

var (
	plainWordRegexp   = regexp.MustCompile(`^[a-z\-]{4,}$`)
	otherEndingRegexp = regexp.MustCompile(`(ed|ing|ly|ful|ous|ive|able|[^s]s|less)$`)
)

// IsPluralNoun reports whether the word is plural whenever it is a noun.
func (word Word) IsPluralNoun() bool {
	if pluralNouns[word.Key] || singularNounsInS[word.Key] {
		return pluralNouns[word.Key]
	}
	return slices.ContainsFunc(word.entries, func(entry *catalog.Word) bool {
		return entry.POS == "noun" && !strings.EqualFold(entry.Headword, word.Key) && slices.Contains(entry.InflectedForms, word.Text)
	})
}

// IsCountableNoun reports whether the word is a singular noun that needs a determiner.
func (word Word) IsCountableNoun() bool {
	entry := word.findEntry("noun")
	return entry != nil && len(entry.InflectedForms) > 0 && !word.IsPluralNoun() && !massNouns[word.Key] && !word.IsName()
}

// GetNounForms returns the singular and the plural of a noun, or no plural if it has none.
func (word Word) GetNounForms() (singular, plural string) {
	for _, entry := range word.entries {
		if entry.POS == "noun" && len(entry.InflectedForms) > 0 {
			return entry.Headword, entry.InflectedForms[0]
		}
	}
	return word.Text, ""
}

// StartsWithVowelSound tells "an hour" from "a university". isKnown is false without a pronunciation.
func (word Word) StartsWithVowelSound() (isVowel, isKnown bool) {
	first, _, _ := strings.Cut(word.Key, "-")
	if letters := strings.ReplaceAll(word.Text, ".", ""); len(letters) > 1 && letters[:2] == strings.ToUpper(letters[:2]) && word.IsName() {
		return strings.Contains("AEFHILMNORSX", letters[:1]), len(letters) <= maxSpeltAbbreviationLength || !strings.ContainsAny(letters[1:], "AEIOU")
	}
	if len(word.entries) == 0 {
		return false, first == "one" || first != "" && strings.Contains("bcdfgjklmnpqrstvwyz", first[:1])
	}
	return strings.IndexAny(strings.TrimLeft(word.entries[0].IPA, "ˈˌ"), "aeiouæɑɒɔəɛɜɪʊʌɚɝ") == 0, true
}

// A longer abbreviation with a vowel may be read as a word, as NASA is.
const maxSpeltAbbreviationLength = 3

// Verb holds the forms of one verb.
type Verb struct {
	Base, ThirdPerson, Past, Participle, Gerund string
}

// The verbs that rendering needs.
var (
	Be   = Verb{"be", "is", "was", "been", "being"}
	Have = Verb{"have", "has", "had", "had", "having"}
	Do   = Verb{"do", "does", "did", "done", "doing"}
)

// GetVerb returns the verb that the word is a form of, or the zero Verb.
func (word Word) GetVerb() Verb {
	entry := word.findEntry("verb")
	if entry == nil || word.IsName() {
		return Verb{}
	}
	forms := lexicon.MapForms(entry)
	if forms[lexicon.Past] == "" {
		return Verb{}
	}
	return Verb{forms[lexicon.Base], forms[lexicon.ThirdPerson], forms[lexicon.Past], forms[lexicon.Participle], forms[lexicon.Gerund]}
}

// IsBaseVerb reports whether the word can be an infinitive.
func (word Word) IsBaseVerb() bool {
	return word.Key != "" && word.GetVerb().Base == word.Key
}

// IsPastVerb reports whether the word can be a past tense, including a variant such as "learned".
func (word Word) IsPastVerb() bool {
	verb := word.GetVerb()
	return word.Key != "" && (verb.Past == word.Key || verb.Base+"ed" == word.Key)
}

// IsParticiple reports whether the word can be a past participle.
func (word Word) IsParticiple() bool {
	verb := word.GetVerb()
	return word.Key != "" && (verb.Participle == word.Key || verb.Base+"ed" == word.Key)
}

// IsGerund reports whether the word can be a verb's -ing form.
func (word Word) IsGerund() bool {
	return word.Key != "" && word.GetVerb().Gerund == word.Key
}

// Degrees holds the forms of one adjective or adverb, with "more" and "most" where it takes no ending.
type Degrees struct {
	Positive, Comparative, Superlative string
}

// GetDegrees returns the degrees of the adjective or adverb that the word is a form of.
func (word Word) GetDegrees() (Degrees, bool) {
	entry := word.findEntry("adjective")
	// "Better" and "older" are headwords too.
	for _, candidate := range word.entries {
		isGradable := candidate.POS == "adjective" || candidate.POS == "adverb" && entry == nil
		if isGradable && len(candidate.InflectedForms) > 1 {
			return Degrees{candidate.Headword, candidate.InflectedForms[0], candidate.InflectedForms[1]}, true
		}
	}
	if entry == nil && (!word.CanBe("adverb") || !strings.HasSuffix(word.Key, "ly")) {
		return Degrees{}, false
	}
	return Degrees{word.Key, "more " + word.Key, "most " + word.Key}, !word.IsFunctionWord()
}
