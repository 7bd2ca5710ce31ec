package translator

import (
	"cmp"
	"embed"
	"fmt"
	"iter"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// A reading's cost says how unlikely it is. The parse with the lowest sum wins.
const (
	preferredCost       = -0.1
	secondaryCost       = 0.15
	variantSpellingCost = 0.3
	englishSpellingCost = 0.3
)

//go:embed data/*.txt
var dataFiles embed.FS

var (
	nonFiniteTenses = []string{"infinitive", "participle", "conditional", "verbalNoun", "verbalNounGenitive"}
	// Writers often confuse these letters, and leave out the nasal sign.
	spellingFolder = strings.NewReplacer("ী", "ি", "ূ", "ু", "ণ", "ন", "ঁ", "")
	digitsRegexp   = regexp.MustCompile(`^([0-9]+)(.*)$`)
)

// spelling is one written form, without spaces, and its reading.
type spelling struct {
	text    string
	reading phrase
}

type lexicon struct {
	spellingsByKey map[string][]spelling
	romanisedByKey map[string][]romanisedSpelling
	// verbLiterals holds each pair of a verb and a word that one of its frames names.
	verbLiterals  map[[2]string]bool
	framesByLemma map[string][]*frame
}

// readLines yields the lines of an embedded file, without blank lines and comments.
func readLines(fileName string) iter.Seq[string] {
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err != nil {
		panic(fmt.Errorf("read embedded file %s: %w", fileName, err))
	}
	return slices.Values(slices.DeleteFunc(strings.Split(string(content), "\n"), func(line string) bool {
		return line == "" || line[0] == '#'
	}))
}

// splitLine splits "source = target ; tags".
func splitLine(line string) (source, target string, tags tagList) {
	source, rest, hasTarget := strings.Cut(line, " = ")
	if !hasTarget {
		panic(fmt.Sprintf("data line %q lacks \" = \"", line))
	}
	target, tagText, _ := strings.Cut(rest, " ; ")
	return source, target, strings.Fields(tagText)
}

func loadLexicon() *lexicon {
	words := &lexicon{
		spellingsByKey: map[string][]spelling{}, romanisedByKey: map[string][]romanisedSpelling{},
		framesByLemma: map[string][]*frame{}, verbLiterals: map[[2]string]bool{},
	}
	words.loadEntries("nouns.txt")
	words.loadEntries("words.txt")
	words.loadFrames()
	for _, spellings := range words.spellingsByKey {
		words.indexRomanisations(spellings)
	}
	return words
}

func (words *lexicon) addSpelling(text string, reading phrase) {
	text = strings.ReplaceAll(text, " ", "")
	key := spellingFolder.Replace(text)
	words.spellingsByKey[key] = append(words.spellingsByKey[key], spelling{text, reading})
}

func (words *lexicon) loadEntries(fileName string) {
	var heading []string
	for line := range readLines(fileName) {
		if line[0] == '[' {
			heading = strings.Fields(strings.Trim(line, "[]"))
			continue
		}
		source, target, tags := splitLine(line)
		words.addEntry(strings.Split(source, "|"), createEntry(heading[0], target, slices.Concat(heading[1:], tags)))
	}
}

func createEntry(kind, target string, tags tagList) phrase {
	entry := phrase{tagList: tags, kind: kind, lemma: tags.getValue("lemma"), grammaticalCase: caseBare}
	entry.english, entry.secondForm, _ = strings.Cut(target, "/")
	if grammaticalCase := tags.getValue("case"); grammaticalCase != "" {
		entry.grammaticalCase = grammaticalCase
	}
	if tags.hasAny("preferred") {
		entry.cost = preferredCost
	} else if tags.hasAny("secondary") {
		entry.cost = secondaryCost
	}
	return entry
}

func (words *lexicon) addEntry(texts []string, entry phrase) {
	for _, text := range texts {
		switch {
		case entry.kind == kindNoun && entry.grammaticalCase == caseBare && !entry.hasAny("invariable"):
			words.addNoun(text, entry)
		case entry.kind == kindNumber:
			words.addNumber(text, entry)
		case entry.kind == kindPronoun:
			pronoun := entry.withTags("person", "pronoun")
			pronoun.kind = kindNoun
			words.addSpelling(text, pronoun)
		default:
			words.addSpelling(text, entry)
		}
	}
	// Learners write many nouns in English: "school e", "exam".
	if entry.kind == kindNoun && !entry.hasAny("spot", "pointer", "vague", "wh") {
		entry.cost += englishSpellingCost
		words.addNoun(strings.ToLower(entry.english), entry)
	}
}

// addVerb adds the conjugation of lemma. আছে and ছিল belong to the frames' verbs "has" and "is".
func (words *lexicon) addVerb(lemma string) {
	forms := bangla.ListVerbForms(lemma)
	if forms == nil {
		panic(fmt.Sprintf("frame verb %q is not in the conjugation table", lemma))
	}
	for _, form := range forms {
		lemmas, tense := []string{lemma}, form.Tense
		switch form.Tense {
		case "existentialPresent":
			lemmas, tense = []string{lemmaHas}, "present"
		case "existentialPast":
			lemmas, tense = []string{lemmaHas, lemmaIs}, "past"
		case "conditional":
			continue
		case "participle":
			// Speech shortens বাড়িয়ে দিন to বাড়াই দেন.
			if stem, isCausative := strings.CutSuffix(lemma, "ানো"); isCausative {
				words.addSpelling(stem+"াই", phrase{tagList: tagList{"tense=participle"}, kind: kindVerb, lemma: lemma})
			}
		}
		for _, formLemma := range lemmas {
			words.addSpelling(form.Text, phrase{tagList: strings.Fields("tense=" + tense + " " + form.Person), kind: kindVerb, lemma: formLemma})
		}
	}
}

// findReadings returns the readings of text, which is one word or several without their spaces.
func (words *lexicon) findReadings(text string) []phrase {
	if parts := digitsRegexp.FindStringSubmatch(text); parts != nil {
		return words.findNumeralReadings(parts[1], parts[2])
	}
	var readings []phrase
	for _, candidate := range words.spellingsByKey[spellingFolder.Replace(text)] {
		// কি is often written for কী, but not the other way.
		if candidate.text != text && candidate.reading.kind == kindParticle {
			continue
		}
		if candidate.text != text {
			candidate.reading.cost += variantSpellingCost
		}
		readings = append(readings, candidate.reading)
	}
	if !bangla.HasLetter(text) {
		readings = append(readings, words.findRomanisedReadings(text)...)
	}
	return preferVerbalNoun(keepCheapest(readings))
}

// findNumeralReadings reads digits with their ending as it would read পাঁচ with that ending.
func (words *lexicon) findNumeralReadings(digits, ending string) []phrase {
	model := "pach"
	if bangla.HasLetter(ending) {
		model = "পাঁচ"
	}
	var readings []phrase
	for _, reading := range words.findReadings(model + ending) {
		if strings.HasPrefix(reading.english, "five") && !strings.Contains(reading.english, "hundred") {
			if digits == "1" {
				digits = "one"
			}
			reading.english = strings.Replace(reading.english, "five", digits, 1)
			readings = append(readings, reading)
		}
	}
	return readings
}

// keepCheapest removes each reading that repeats a cheaper one.
func keepCheapest(readings []phrase) []phrase {
	slices.SortStableFunc(readings, func(first, second phrase) int { return cmp.Compare(first.cost, second.cost) })
	var kept []phrase
	for _, reading := range readings {
		isRepeat := slices.ContainsFunc(kept, func(other phrase) bool {
			return other.kind == reading.kind && other.lemma == reading.lemma && other.english == reading.english &&
				other.grammaticalCase == reading.grammaticalCase && slices.Equal(other.tagList, reading.tagList) &&
				other.determiner == reading.determiner && other.modifiers == reading.modifiers
		})
		if !isRepeat {
			kept = append(kept, reading)
		}
	}
	return kept
}
