package translator

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// declension gives the genitive and locative endings of the stems that match its pattern.
type declension struct {
	stemRegexp         *regexp.Regexp
	genitive, locative string
}

var declensions = []declension{
	{regexp.MustCompile(`[a-z0-9]$`), "er r এর", "e te y a এ"},
	{regexp.MustCompile(`^.া$|[অ-ঔং]$`), "য়ের র", "য়ে তে"},
	{regexp.MustCompile(`[াো]$`), "র", "য় তে"},
	{regexp.MustCompile(`[ি-ৌ]$`), "র", "তে"},
	{regexp.MustCompile(``), "ের", "ে"},
}

var clockHours = strings.Fields("one two three four five six seven eight nine ten eleven twelve")

func (words *lexicon) addCase(stem, endings, grammaticalCase string, noun phrase) {
	noun.grammaticalCase = grammaticalCase
	for ending := range strings.FieldsSeq(bangla.Normalize(endings)) {
		words.addSpelling(stem+ending, noun)
	}
}

func (words *lexicon) addCases(stem string, noun phrase) {
	words.addSpelling(stem, noun)
	endings := declensions[slices.IndexFunc(declensions, func(row declension) bool { return row.stemRegexp.MatchString(stem) })]
	words.addCase(stem, endings.genitive, caseGenitive, noun)
	if !noun.hasAny("person", "animal") {
		words.addCase(stem, endings.locative, caseLocative, noun)
	}
	if noun.hasAny("person", "animal", "needsDeterminer", "name") {
		words.addCase(stem, chooseByScript(stem, "কে", "ke"), caseObjective, noun)
	}
}

func chooseByScript(stem, banglaText, latinText string) string {
	if bangla.HasLetter(stem) {
		return banglaText
	}
	return latinText
}

// addNoun adds each case of the bare, definite and plural forms of stem.
func (words *lexicon) addNoun(stem string, noun phrase) {
	words.addCases(stem, noun)
	if noun.hasAny("name", "spot", "pointer", "unit") {
		return
	}
	definite := noun.withoutTags("many").withTags("definite")
	for suffix := range strings.FieldsSeq(chooseByScript(stem, "টা টি", "ta ti")) {
		// মাটি is "soil", not a form of মা.
		if !noun.hasAny("title") {
			words.addCases(stem+suffix, definite)
		}
	}
	plural := definite.withTags("plural")
	if noun.hasAny("mass") && !noun.hasAny("countable") {
		plural = definite
	}
	for suffix := range strings.FieldsSeq(chooseByScript(stem, "গুলো গুলা", "gulo")) {
		words.addCases(stem+suffix, plural)
	}
	if noun.hasAny("person", "animal") {
		words.addCase(stem, chooseByScript(stem, "রা েরা য়েরা", "ra"), caseBare, plural.withTags("suffixRa"))
		words.addCase(stem, chooseByScript(stem, "দের", "der"), caseGenitive, plural)
		words.addCase(stem, chooseByScript(stem, "দের দেরকে", "der"), caseObjective, plural)
	}
}

// addNumber adds a number alone, with each classifier, and as an hour of the clock.
func (words *lexicon) addNumber(stem string, number phrase) {
	words.addSpelling(stem, number)
	if number.hasAny("counted") {
		return
	}
	words.addSpelling(stem+"টা", number.withTags("counted"))
	words.addSpelling(stem+"টি", number.withTags("counted"))
	words.addSpelling(stem+"জন", number.withTags("counted", "personOnly"))
	if slices.Contains(clockHours, number.english) {
		words.addCases(stem+"টা", createEntry(kindNoun, number.english+" o'clock", tagList{"clock"}))
	}
}
