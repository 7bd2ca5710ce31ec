package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/checker"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
)

func (engine *Engine) defineTerm(term string, aspect request.Aspect) (answer, bool) {
	if bangla.HasLetter(term) {
		return engine.defineBangla(term)
	}
	if words := engine.lexicon.FindEnglish(term); len(words) > 0 {
		// "fresher" is a word of its own before it is a form of "fresh".
		if result, isListed := engine.defineExpression(term); isListed && aspect == request.AspectMeaning && !strings.EqualFold(words[0].Headword, term) {
			return result, true
		}
		return engine.describeWords(term, words, aspect), true
	}
	// An idiom is often asked for without its article: "piece of cake".
	if words := engine.lexicon.FindEnglish("a " + term); len(words) > 0 && strings.Contains(term, " ") {
		return engine.describeWords(term, words, aspect), true
	}
	if result, isListed := engine.defineExpression(term); isListed || aspect != request.AspectMeaning {
		return result, isListed
	}
	return engine.explainWorkplaceEnglish(term)
}

// defineBangla prefers a listed word to a verb that term only resembles: করলা is a vegetable.
func (engine *Engine) defineBangla(term string) (answer, bool) {
	words, meaning := engine.lexicon.FindBangla(term)
	if meaning == bangla.BuildKey(term) && len(words) > 0 {
		return describeTranslations(meaning, engine.sortByEverydaySense(meaning, words)), true
	}
	if result, isListed := engine.defineExpression(term); isListed || len(words) == 0 {
		return result, isListed
	}
	result := describeTranslations(meaning, words)
	result.Text = fmt.Sprintf(assumedWordText, term, meaning) + result.Text
	return result, true
}

// sortByEverydaySense puts first the entry that the translator would use: চাল is "rice" before it is "move".
func (engine *Engine) sortByEverydaySense(meaning string, words []*catalog.Word) []*catalog.Word {
	for _, gloss := range engine.translator.ListGlosses(meaning) {
		if index := slices.IndexFunc(words, func(word *catalog.Word) bool { return word.Headword == gloss.English }); index > 0 {
			return slices.Concat(words[index:index+1], words[:index], words[index+1:])
		}
	}
	return words
}

func (engine *Engine) defineExpression(term string) (answer, bool) {
	entry, isFound := engine.glossary.findEntry(term)
	return describeEntry(entry), isFound
}

func describeEntry(entry catalog.Example) answer {
	return createAnswer(TypeDefinition, fmt.Sprintf("**%s**\n\n%s", entry.TextEn, entry.TextBn))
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
	if entry, isListed := engine.glossary.findRomanised(term); isListed {
		return describeEntry(entry), true
	}
	words, meaning := engine.lexicon.FindRomanised(term)
	result := describeTranslations(meaning, engine.sortByEverydaySense(meaning, words))
	var otherReadings string
	for _, other := range takeFirst(engine.lexicon.ListHomographs(term, meaning), maxEntryCount) {
		otherWords, _ := engine.lexicon.FindBangla(other)
		otherReadings += fmt.Sprintf(otherReadingText, other, engine.sortByEverydaySense(other, otherWords)[0].Headword)
	}
	result.Text = fmt.Sprintf(assumedWordText, term, meaning) + otherReadings + result.Text
	return result, len(words) > 0
}

func (engine *Engine) defineMisspelt(term string, aspect request.Aspect) (answer, bool) {
	words := engine.lexicon.FindMisspelt(term)
	if len(words) == 0 || checker.IsWord(term) && engine.lexicon.FindEnglish(term) == nil {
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
		return createWordAnswer(fmt.Sprintf(rightSpellingText, engine.restoreCapital(listed[0])), takeFirst(engine.lexicon.FindEnglish(listed[0]), 1)), true
	case len(listed) > 1:
		return answer{}, false
	}
	words := engine.lexicon.FindMisspelt(terms[0])
	if len(words) == 0 || checker.IsWord(terms[0]) {
		return answer{}, false
	}
	return createWordAnswer(fmt.Sprintf(wrongSpellingText, terms[0], words[0].Headword), takeFirst(words, 1)), true
}

// restoreCapital spells a listed term as the dictionary does: "Wednesday".
func (engine *Engine) restoreCapital(term string) string {
	if headword := engine.lexicon.FindEnglish(term)[0].Headword; strings.EqualFold(headword, term) {
		return headword
	}
	return term
}

// listPartsOfSpeech does not choose among the parts of speech of term, since only its sentence decides.
func (engine *Engine) listPartsOfSpeech(term string) (answer, bool) {
	words := engine.lexicon.FindEnglish(term)
	var partsOfSpeech []string
	for _, word := range words {
		if !slices.Contains(partsOfSpeech, word.POS) {
			partsOfSpeech = append(partsOfSpeech, word.POS)
		}
	}
	introduction := fmt.Sprintf(partsOfSpeechText, term, formatBoldList(partsOfSpeech))
	if len(partsOfSpeech) > 1 {
		introduction += undecidedPartOfSpeechText
	}
	return createWordAnswer(introduction, words), len(words) > 0
}
