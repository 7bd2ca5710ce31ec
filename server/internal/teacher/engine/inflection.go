package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/request"
)

const (
	modalPastText          = "**%s** is a modal verb, with no past participle or -ing form. For the past (অতীত বোঝাতে), use **%s**."
	absoluteText           = "**%s** is not normally compared: it takes no -er, -est, *more* or *most* (সাধারণত এর comparative বা superlative হয় না)."
	latinText              = "**%[1]s** takes no -er or *more*. To compare (তুলনা), say **%[1]s to**, without *than*."
	noEndingText           = "My dictionary lists no -er or -est form of **%[1]s**. If its meaning has degrees (কম-বেশি হয় এমন গুণ হলে), say **more %[1]s** and **most %[1]s**."
	baseVerbText           = "**%s** is a form (রূপ) of the verb **%s**, and also a word of its own."
	irregularDegreeText    = "The comparative and superlative (তুলনার রূপ) of **%s** are %s."
	formsOfBeText          = "The present forms (রূপ) of **be** are **am**, **is** and **are**, and its past forms are **was** and **were**."
	unlistedInflectionText = "My dictionary lists no other form of **%s**, so I will not guess (এর অন্য রূপ আমার জানা নেই)."
	invariableText         = "The dictionary lists no other form of **%s**: it does not change (রূপ বদলায় না)."
)

var (
	pastFormsByModal = map[string]string{"can": "could", "will": "would", "shall": "should", "may": "might", "must": "had to"}
	// absoluteAdjectives name a state that has no degrees.
	absoluteAdjectives = strings.Fields(`dead alive unique perfect eternal universal supreme absolute infinite impossible final main chief
		principal only daily weekly monthly annual wooden golden married pregnant mortal immortal absent excellent ideal`)
	irregularDegrees = map[string]string{
		"little": "**less** and **least**", "many": "**more** and **most**", "much": "**more** and **most**", "few": "**fewer** and **fewest**",
		"ill": "**worse** and **worst**", "badly": "**worse** and **worst**", "well": "**better** and **best**",
	}
	latinComparatives = strings.Fields(`senior junior superior inferior prior preferable`)
)

// describeInflection leaves out the entries of other parts of speech: "ready er comparative" is not about the verb.
func (engine *Engine) describeInflection(term, pos string) (answer, bool) {
	words := slices.DeleteFunc(slices.Clone(engine.lexicon.FindEnglish(term)), func(word *catalog.Word) bool { return word.POS != pos })
	if len(words) == 0 || pastFormsByModal[term] != "" {
		return answer{}, false
	}
	return engine.describeWords(term, words, request.AspectForms), true
}

// describeForms lists the inflections of words. "Can" is the modal before it is a tin.
func describeForms(words []*catalog.Word) answer {
	headword := words[0].Headword
	if pastForm, hasPastForm := pastFormsByModal[headword]; hasPastForm && words[0].POS == "modal" {
		return createWordAnswer(fmt.Sprintf(modalPastText, headword, pastForm), takeFirst(words, 1))
	}
	inflectedWords := slices.DeleteFunc(slices.Clone(words), func(word *catalog.Word) bool { return formatForms(word) == "" })
	switch {
	case headword == "be":
		return createWordAnswer(formsOfBeText, words)
	case irregularDegrees[headword] != "":
		return createWordAnswer(fmt.Sprintf(irregularDegreeText, headword, irregularDegrees[headword]), words)
	case slices.Contains(latinComparatives, headword):
		return createWordAnswer(fmt.Sprintf(latinText, headword), words)
	case len(inflectedWords) > 0:
		return createWordAnswer("", inflectedWords)
	case slices.Contains(absoluteAdjectives, headword):
		return createWordAnswer(fmt.Sprintf(absoluteText, headword), words)
	case words[0].POS == "adjective":
		return createWordAnswer(fmt.Sprintf(noEndingText, headword), words)
	case words[0].POS == "noun":
		return createWordAnswer(fmt.Sprintf(invariableText, headword), words)
	default:
		return createWordAnswer(fmt.Sprintf(unlistedInflectionText, headword), words)
	}
}

// describeBaseVerb names the verb that term inflects where term is also a headword: "found", "saw".
func describeBaseVerb(term string, words []*catalog.Word) string {
	index := slices.IndexFunc(words, func(word *catalog.Word) bool { return word.POS == "verb" && word.Headword != term })
	if index <= 0 || words[0].Headword != term {
		return ""
	}
	return fmt.Sprintf(baseVerbText, term, words[index].Headword)
}
