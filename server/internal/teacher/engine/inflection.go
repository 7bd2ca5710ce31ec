package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
)

const (
	modalPastText  = "**%s** is a modal verb, with no past participle or -ing form. For the past (অতীত বোঝাতে), use **%s**."
	absoluteText   = "**%s** is not normally compared: it takes no -er, -est, *more* or *most* (সাধারণত এর comparative বা superlative হয় না)."
	latinText      = "**%[1]s** takes no -er or *more*. To compare (তুলনা), say **%[1]s to**, without *than*."
	noEndingText   = "**%[1]s** is an adjective, and takes no ending. If its meaning has degrees (কম-বেশি হয় এমন গুণ হলে), say **more %[1]s** and **most %[1]s**."
	invariableText = "The dictionary lists no other form of **%s**: it does not change (রূপ বদলায় না)."
)

var (
	pastFormsByModal = map[string]string{"can": "could", "will": "would", "shall": "should", "may": "might", "must": "had to"}
	// absoluteAdjectives name a state that has no degrees.
	absoluteAdjectives = strings.Fields(`dead alive unique perfect eternal universal supreme absolute infinite impossible final main chief
		principal only daily weekly monthly annual wooden golden married pregnant mortal immortal absent excellent ideal`)
	latinComparatives = strings.Fields(`senior junior superior inferior prior preferable`)
)

// describeForms lists the inflections of words. "Can" is the modal before it is a tin.
func describeForms(words []*catalog.Word) answer {
	headword := words[0].Headword
	if pastForm, hasPastForm := pastFormsByModal[headword]; hasPastForm && words[0].POS == "modal" {
		return createWordAnswer(fmt.Sprintf(modalPastText, headword, pastForm), takeFirst(words, 1))
	}
	inflectedWords := slices.DeleteFunc(slices.Clone(words), func(word *catalog.Word) bool { return formatForms(word) == "" })
	switch {
	case slices.Contains(latinComparatives, headword):
		return createWordAnswer(fmt.Sprintf(latinText, headword), words)
	case len(inflectedWords) > 0:
		return createWordAnswer("", inflectedWords)
	case slices.Contains(absoluteAdjectives, headword):
		return createWordAnswer(fmt.Sprintf(absoluteText, headword), words)
	case words[0].POS == "adjective":
		return createWordAnswer(fmt.Sprintf(noEndingText, headword), words)
	default:
		return createWordAnswer(fmt.Sprintf(invariableText, headword), words)
	}
}
