package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/workplace"
)

const (
	maxGlossCount          = 12
	maxPhraseWordCount     = 4
	maxSimilarExampleCount = 2
	// The meanings of its words explain a phrase of up to this many words.
	maxGlossedPhraseWordCount = 3
	phrasalVerb               = "phrasal verb"

	// The first quoted line of a reply is its whole answer, so only a translation is quoted.
	translationText        = "Here is the translation (অনুবাদ):"
	alternativeText        = "বাক্যটির আরেকটি অর্থও হতে পারে: **%s**"
	noTranslationText      = "I cannot translate the whole sentence with certainty. পুরো বাক্যটির অনুবাদ আমি নিশ্চিতভাবে জানি না।"
	similarExamplesText    = "কাছাকাছি বাক্য (similar sentences):"
	glossText              = "These are **only its words' meanings** (শুধু শব্দের অর্থ):"
	phraseGlossText        = "**%s**, word by word (শব্দ ধরে অর্থ):"
	englishGlossAdviceText = "বাক্যের সঙ্গে যে অর্থটি মেলে, সেটি নিন। Idiom হলে পুরো কথার অর্থ আলাদা হতে পারে।"
	shorterSentenceText    = "ছোট ছোট বাক্যে ভাগ করে পাঠান, অথবা যে শব্দটি জানেন না তার অর্থ জিজ্ঞেস করুন।"
	wordByWordText         = "Its main words (মূল শব্দগুলোর অর্থ):"
	wordOrderText          = "ইংরেজিতে আগে কর্তা, তারপর ক্রিয়া, তারপর কর্ম বসে।"
	glossAdviceText        = wordOrderText + " নিজে ইংরেজিতে লিখে পাঠান, আমি ভুল খুঁজে দেখব।"
)

func formatTranslation(sentence string) string {
	return joinParagraphs(translationText, "> "+sentence)
}

// translateSentence translates Bangla in either script. English has only written translations.
func (engine *Engine) translateSentence(text string) (answer, bool) {
	if example, isFound := engine.sentences.findTranslation(text); isFound {
		return createAnswer(TypeTranslation, formatTranslation(example.TextBn), example.TextEn), true
	}
	if result, isListed := engine.explainWorkplaceEnglish(text); isListed {
		return result, true
	}
	translation, isTranslated := engine.translator.Translate(text)
	paragraphs := []string{formatTranslation(translation.English)}
	if translation.Alternative != "" {
		paragraphs = append(paragraphs, fmt.Sprintf(alternativeText, translation.Alternative))
	}
	return createAnswer(TypeTranslation, append(paragraphs, translation.NotesBn...)...), isTranslated
}

// structureWords have no Bangla meaning apart from their sentence.
var structureWords = bangla.SplitWords(`a an the i you he she it we they me him her us them my your his its our their am is are was were be been
	do does did have has had will would shall to of in on at for by not`)

func isStructureWord(word string) bool {
	return slices.Contains(structureWords, word)
}

// formatMeanings gives a second entry's meaning too, since the sentence is not parsed: "left" may be "leave".
func formatMeanings(entries []*catalog.Word) string {
	// A sentence's "may" is rarely the month.
	if common := slices.DeleteFunc(slices.Clone(entries), func(entry *catalog.Word) bool { return entry.Headword != strings.ToLower(entry.Headword) }); len(common) > 0 {
		entries = common
	}
	shown := takeFirst(entries, 2)
	if index := slices.IndexFunc(entries, func(entry *catalog.Word) bool { return entry.Headword != entries[0].Headword }); index >= 0 {
		shown = []*catalog.Word{entries[index], entries[0]}
	}
	var meanings []string
	for _, entry := range shown {
		meanings = append(meanings, fmt.Sprintf("%s (%s)", entry.MeaningBn, entry.POS))
	}
	return strings.Join(meanings, "; অথবা ")
}

// listEnglishGlosses takes the longest known phrase first. It lists nothing if the dictionary knows
// fewer than half of the words.
func (engine *Engine) listEnglishGlosses(words []string) (lines []string, entries []*catalog.Word) {
	knownCount := 0
	for start := 0; start < len(words); start++ {
		for end := min(start+maxPhraseWordCount, len(words)); end > start; end-- {
			phrase := strings.Join(words[start:end], " ")
			matches := engine.lexicon.FindEnglish(phrase)
			if meaningBn, isTerm := workplace.ExplainTerm(phrase); isTerm && len(matches) == 0 && !slices.ContainsFunc(words[start:end], isStructureWord) {
				lines = append(lines, fmt.Sprintf("- **%s**: %s", phrase, meaningBn))
				knownCount += end - start
				start = end - 1
				break
			}
			if len(matches) == 0 {
				continue
			}
			if line := fmt.Sprintf("- **%s**: %s", phrase, formatMeanings(matches)); !isStructureWord(phrase) && !slices.Contains(lines, line) {
				lines, entries = append(lines, line), append(entries, matches[0])
			}
			// "Take after meals" has no phrasal verb, so its verb is listed alone too.
			if matches[0].POS == phrasalVerb {
				continue
			}
			knownCount += end - start
			start = end - 1
			break
		}
	}
	if 2*knownCount < len(words) {
		return nil, nil
	}
	return lines, entries
}

func (engine *Engine) listBanglaGlosses(text string) (lines []string, entries []*catalog.Word) {
	for _, gloss := range engine.translator.ListGlosses(text) {
		lines = append(lines, fmt.Sprintf("- %s: **%s**", gloss.Word, gloss.English))
		entries = append(entries, takeFirst(engine.lexicon.FindEnglish(gloss.English), 1)...)
	}
	return lines, entries
}

// glossWords answers a sentence that has no translation with the nearest sentences that have one,
// and with the meanings of its words that are certain. It fails if it has neither.
func (engine *Engine) glossWords(text string, isBangla bool) (answer, bool) {
	var glossLines, exampleLines []string
	var entries []*catalog.Word
	advice := glossAdviceText
	if words := bangla.SplitWords(text); len(words) > 0 && !isBangla && !bangla.HasLetter(text) && !request.IsRomanised(engine.lexicon, words) {
		glossLines, entries = engine.listEnglishGlosses(words)
		advice = englishGlossAdviceText
		if len(words) <= maxGlossedPhraseWordCount && len(glossLines) > 0 && !slices.ContainsFunc(words, engine.isUnexplained) {
			return createGlossAnswer(entries, fmt.Sprintf(phraseGlossText, text), strings.Join(glossLines, "\n"), advice), true
		}
		for _, example := range engine.sentences.listSimilar(words, maxSimilarExampleCount) {
			exampleLines = append(exampleLines, fmt.Sprintf("- %s **%s**", example.TextEn, example.TextBn))
		}
	} else {
		glossLines, entries = engine.listBanglaGlosses(text)
		for _, example := range engine.translator.ListSimilarExamples(text, maxSimilarExampleCount) {
			exampleLines = append(exampleLines, fmt.Sprintf("- %s **%s**", example.TextBn, example.TextEn))
		}
	}
	paragraphs := []string{noTranslationText}
	if exampleLines != nil {
		paragraphs = append(paragraphs, similarExamplesText, strings.Join(exampleLines, "\n"))
	}
	if glossLines != nil {
		paragraphs = append(paragraphs, glossText, strings.Join(takeFirst(glossLines, maxGlossCount), "\n"))
	}
	return createGlossAnswer(entries, append(paragraphs, advice)...), exampleLines != nil || glossLines != nil
}

// isUnexplained is true for a word that a list of meanings would leave out.
func (engine *Engine) isUnexplained(word string) bool {
	return isStructureWord(word) || engine.lexicon.FindEnglish(word) == nil
}

func createGlossAnswer(entries []*catalog.Word, paragraphs ...string) answer {
	result := createAnswer(TypeTranslation, paragraphs...)
	for _, entry := range takeFirst(entries, maxEntryCount) {
		result.Links = append(result.Links, createWordLink(entry))
	}
	return result
}
