package engine

import (
	"fmt"
	"slices"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
)

func (engine *Engine) defineTerm(term string, aspect request.Aspect) (answer, bool) {
	if bangla.HasLetter(term) {
		if words, meaning := engine.lexicon.FindBangla(term); len(words) > 0 {
			return describeTranslations(meaning, words), true
		}
	} else if words := engine.lexicon.FindEnglish(term); len(words) > 0 {
		return engine.describeWords(term, words, aspect), true
	}
	return engine.defineExpression(term)
}

func (engine *Engine) defineExpression(term string) (answer, bool) {
	entry, isFound := engine.glossary.findEntry(term)
	return createAnswer(TypeDefinition, fmt.Sprintf("**%s**\n\n%s", entry.TextEn, entry.TextBn)), isFound
}

func (engine *Engine) describePreposition(word string) (answer, bool) {
	preposition, isKnown := engine.solver.FindPreposition(word)
	introduction := fmt.Sprintf(prepositionText, word, preposition)
	if preposition == "" {
		introduction = fmt.Sprintf(noPrepositionText, word)
	}
	return createWordAnswer(introduction, takeFirst(engine.lexicon.FindEnglish(word), 1)), isKnown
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
	if term != words[0].Headword {
		result.Text = fmt.Sprintf(assumedWordText, term, words[0].Headword) + result.Text
	}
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

// checkSpelling names the one of terms that the dictionary has, or corrects a single term.
func (engine *Engine) checkSpelling(terms []string) (answer, bool) {
	listed := slices.DeleteFunc(slices.Clone(terms), func(term string) bool { return engine.lexicon.FindEnglish(term) == nil })
	switch {
	case len(listed) == 1:
		return createWordAnswer(fmt.Sprintf(rightSpellingText, listed[0]), takeFirst(engine.lexicon.FindEnglish(listed[0]), 1)), true
	case len(listed) > 1:
		return answer{}, false
	}
	words := engine.lexicon.FindMisspelt(terms[0])
	if len(words) == 0 {
		return answer{}, false
	}
	return createWordAnswer(fmt.Sprintf(wrongSpellingText, terms[0], words[0].Headword), takeFirst(words, 1)), true
}
