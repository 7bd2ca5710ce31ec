package translator

import (
	"slices"
	"strings"
)

// Kinds of phrase. The data files name them in their headings.
const (
	kindNoun         = "noun"
	kindPronoun      = "pronoun"
	kindAdjective    = "adjective"
	kindDegree       = "degree"
	kindDeterminer   = "determiner"
	kindNumber       = "number"
	kindAdverb       = "adverb"
	kindPostposition = "postposition"
	kindPeriodMarker = "periodMarker"
	kindHalfPast     = "halfPast"
	kindConjunction  = "conjunction"
	kindConjunct     = "conjunct"
	kindParticle     = "particle"
	kindVocative     = "vocative"
	kindVerb         = "verb"
	kindLiteral      = "literal"
)

// Cases that an ending marks. A postposition gives its own case, which the data files name.
const (
	caseBare      = "bare"
	caseGenitive  = "gen"
	caseObjective = "obj"
	caseLocative  = "loc"
)

// tagList holds plain tags and "name=value" pairs.
type tagList []string

func (tags tagList) hasAny(names ...string) bool {
	return slices.ContainsFunc(names, func(name string) bool { return slices.Contains(tags, name) })
}

func (tags tagList) getValue(name string) string {
	for _, tag := range slices.Backward(tags) {
		if len(tag) > len(name) && tag[len(name)] == '=' && strings.HasPrefix(tag, name) {
			return tag[len(name)+1:]
		}
	}
	return ""
}

// phrase is one reading of a word or of adjacent words.
type phrase struct {
	tagList
	kind string
	// lemma is the Bangla dictionary form of a verb, or the spelling of a literal.
	lemma string
	// secondForm is the plural of a noun or determiner, or the comparative of an adjective.
	english, secondForm   string
	determiner, modifiers string
	grammaticalCase       string
	cost                  float64
}

func (original phrase) withTags(tags ...string) phrase {
	original.tagList = slices.Concat(original.tagList, tags)
	return original
}

func (original phrase) withoutTags(tags ...string) phrase {
	original.tagList = slices.DeleteFunc(slices.Clone(original.tagList), func(tag string) bool { return slices.Contains(tags, tag) })
	return original
}

// listInheritedTags returns the tags that a phrase passes to any phrase that contains it.
func (original phrase) listInheritedTags() []string {
	return slices.DeleteFunc(slices.Clone(original.tagList), func(tag string) bool {
		return !strings.HasPrefix(tag, "note") && !slices.Contains([]string{"wh", "negativeOnly", "favourite", "past", "future", "habit"}, tag)
	})
}

func (original phrase) isDefinite() bool {
	return original.hasAny("definite", "pronoun", "pointer", "name") && !original.hasAny("indefinite") || original.hasAny("kin") && original.determiner == "" && original.modifiers == ""
}

func (original phrase) isFiniteVerb() bool {
	return original.kind == kindVerb && !slices.Contains(nonFiniteTenses, original.getValue("tense"))
}

func joinWords(words ...string) string {
	return strings.Join(strings.Fields(strings.Join(words, " ")), " ")
}
