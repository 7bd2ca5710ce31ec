package lexicon

import "moyna/server/internal/catalog"

// Form names an inflection.
type Form string

// The inflections that a dictionary row can list.
const (
	Base        Form = "base"
	ThirdPerson Form = "third-person"
	Past        Form = "past"
	Participle  Form = "participle"
	Gerund      Form = "ing"
	Plural      Form = "plural"
	Comparative Form = "comparative"
	Superlative Form = "superlative"
)

var verbForms = []Form{ThirdPerson, Past, Participle, Gerund}

// formOrders gives the meaning of each position in Word.InflectedForms, by part of speech.
var formOrders = map[string][]Form{
	"noun":         {Plural},
	"verb":         verbForms,
	"phrasal verb": verbForms,
	"adjective":    {Comparative, Superlative},
	"adverb":       {Comparative, Superlative},
}

// MapForms returns the spelling of each of word's inflections, with the headword as Base.
func MapForms(word *catalog.Word) map[Form]string {
	forms := map[Form]string{Base: word.Headword}
	if order := formOrders[word.POS]; len(word.InflectedForms) >= len(order) {
		for index, form := range order {
			forms[form] = word.InflectedForms[index]
		}
	}
	return forms
}
