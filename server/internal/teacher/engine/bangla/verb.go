package bangla

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"sync"
)

// VerbForm is one cell of a verb's conjugation table. Person is empty for a non-finite form.
type VerbForm struct {
	Text   string
	Lemma  string
	Tense  string
	Person string
}

type verbTable struct {
	Persons []string
	Tenses  map[string][]string
	Classes map[string]struct {
		Suffixes []string
		Stems    map[string]string
	}
	HighVowels       map[string]string
	FrontedVowels    map[string]string
	UnraisedVerbs    []string
	IrregularStems   map[string]map[string]string
	SuppletiveTenses map[string]map[string][]string
	AuxiliaryVerbs   []string
	// Verbs holds pairs of lemma and class name, the most common verb first.
	Verbs [][2]string
}

var (
	verbs           = mustDecodeData[verbTable]("verbs.json")
	lastVowelRegexp = regexp.MustCompile(`^(.*)([আএওা-ৌ])(.*)$`)
)

func replaceLastVowel(root string, replacements map[string]string) string {
	parts := lastVowelRegexp.FindStringSubmatch(root)
	if parts == nil || replacements[parts[2]] == "" {
		return root
	}
	return parts[1] + replacements[parts[2]] + parts[3]
}

// buildStems returns the templates that the tenses refer to. লেখা has the low root লেখ and the
// high root লিখ; রাখা has the fronted root রেখ.
func buildStems(lemma, className string) map[string]string {
	class := verbs.Classes[className]
	suffixIndex := slices.IndexFunc(class.Suffixes, func(suffix string) bool { return strings.HasSuffix(lemma, suffix) })
	low := strings.TrimSuffix(lemma, class.Suffixes[suffixIndex])
	high := low
	if !slices.Contains(verbs.UnraisedVerbs, lemma) {
		high = replaceLastVowel(low, verbs.HighVowels)
	}
	stems := map[string]string{"lemma": lemma, "low": low, "high": high, "fronted": replaceLastVowel(high, verbs.FrontedVowels)}
	maps.Copy(stems, class.Stems)
	maps.Copy(stems, verbs.IrregularStems[lemma])
	return stems
}

// expandTemplates expands a space-separated list, whose items are literal or "stemName+ending".
func expandTemplates(templates string, stems map[string]string) []string {
	var texts []string
	for template := range strings.FieldsSeq(templates) {
		stemName, ending, hasStem := strings.Cut(template, "+")
		if !hasStem {
			texts = append(texts, template)
			continue
		}
		for _, stem := range expandTemplates(stems[stemName], stems) {
			texts = append(texts, stem+ending)
		}
	}
	return texts
}

func conjugateVerb(lemma, className string) []VerbForm {
	stems := buildStems(lemma, className)
	tenses := maps.Clone(verbs.Tenses)
	maps.Copy(tenses, verbs.SuppletiveTenses[lemma])
	var forms []VerbForm
	for _, tense := range slices.Sorted(maps.Keys(tenses)) {
		for personIndex, templates := range tenses[tense] {
			person := ""
			if len(tenses[tense]) > 1 {
				person = verbs.Persons[personIndex]
			}
			for _, text := range expandTemplates(templates, stems) {
				if form := (VerbForm{text, lemma, tense, person}); !slices.Contains(forms, form) {
					forms = append(forms, form)
				}
			}
		}
	}
	return forms
}

// ListVerbForms returns every form of the verb lemma, or nil if the table lacks that verb.
func ListVerbForms(lemma string) []VerbForm {
	for _, verb := range verbs.Verbs {
		if verb[0] == lemma {
			return conjugateVerb(lemma, verb[1])
		}
	}
	return nil
}

var getLemmasByForm = sync.OnceValue(func() map[string][]string {
	lemmasByForm := map[string][]string{}
	for _, verb := range verbs.Verbs {
		for _, form := range conjugateVerb(verb[0], verb[1]) {
			if !slices.Contains(lemmasByForm[form.Text], form.Lemma) {
				lemmasByForm[form.Text] = append(lemmasByForm[form.Text], form.Lemma)
			}
		}
	}
	return lemmasByForm
})

// FindVerbLemmas returns the verbs that have the normalized word as a form, the most common first.
func FindVerbLemmas(word string) []string {
	return slices.Clone(getLemmasByForm()[word])
}
