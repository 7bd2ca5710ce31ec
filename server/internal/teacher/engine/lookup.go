package engine

import (
	"fmt"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
)

func (engine *Engine) defineTerm(term string, aspect request.Aspect) (answer, bool) {
	if bangla.HasLetter(term) {
		words, meaning := engine.lexicon.FindBangla(term)
		return describeTranslations(meaning, words), len(words) > 0
	}
	words := engine.lexicon.FindEnglish(term)
	if len(words) == 0 {
		return answer{}, false
	}
	return engine.describeWords(term, words, aspect), true
}

func (engine *Engine) defineRomanised(term string) (answer, bool) {
	words, meaning := engine.lexicon.FindRomanised(term)
	result := describeTranslations(meaning, words)
	result.Text = fmt.Sprintf(assumedWordText, term, meaning) + result.Text
	return result, len(words) > 0
}

func (engine *Engine) defineMisspelt(term string, aspect request.Aspect) (answer, bool) {
	words := engine.lexicon.FindMisspelt(term)
	if len(words) == 0 {
		return answer{}, false
	}
	result := engine.describeWords(words[0].Headword, words, aspect)
	result.Text = fmt.Sprintf(assumedWordText, term, words[0].Headword) + result.Text
	return result, true
}

func (engine *Engine) compareWords(terms []string) (answer, bool) {
	var words []*catalog.Word
	for _, term := range terms {
		entries := engine.lexicon.FindEnglish(term)
		if len(entries) == 0 {
			return answer{}, false
		}
		words = append(words, entries[0])
	}
	return createWordAnswer(comparisonText, words), true
}
