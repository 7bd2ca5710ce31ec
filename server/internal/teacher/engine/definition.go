package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/request"
)

const (
	maxEntryCount          = 3
	maxExampleCount        = 3
	maxSynonymCount        = 5
	maxSynonymMeaningCount = 3
)

var formLabels = []struct {
	form  lexicon.Form
	label string
}{
	{lexicon.Plural, "plural"}, {lexicon.Past, "past"}, {lexicon.Participle, "past participle"},
	{lexicon.ThirdPerson, "with he, she, it"}, {lexicon.Gerund, "-ing form"},
	{lexicon.Comparative, "comparative"}, {lexicon.Superlative, "superlative"},
}

func takeFirst[Item any](items []Item, count int) []Item {
	return items[:min(len(items), count)]
}

func joinParagraphs(paragraphs ...string) string {
	return strings.Join(slices.DeleteFunc(paragraphs, func(paragraph string) bool { return paragraph == "" }), "\n\n")
}

func formatExamples(examples []catalog.Example) string {
	return joinParagraphs(formatEachExample(examples)...)
}

func formatEachExample(examples []catalog.Example) []string {
	var quotes []string
	for _, example := range examples {
		quotes = append(quotes, fmt.Sprintf("> %s\n> %s", example.TextEn, example.TextBn))
	}
	return quotes
}

func formatBoldList(texts []string) string {
	return "**" + strings.Join(texts, "**, **") + "**"
}

func formatForms(word *catalog.Word) string {
	forms := lexicon.MapForms(word)
	var parts []string
	for _, labelled := range formLabels {
		if spelling := forms[labelled.form]; spelling != "" {
			parts = append(parts, fmt.Sprintf("%s: **%s**", labelled.label, spelling))
		}
	}
	if len(parts) == 0 {
		return ""
	}
	return "Forms (রূপ): " + strings.Join(parts, "; ")
}

// createWordAnswer shows up to three entries after introduction, with fewer examples for more entries.
func createWordAnswer(introduction string, words []*catalog.Word) answer {
	words = takeFirst(words, maxEntryCount)
	result := createAnswer(TypeDefinition, introduction)
	for _, word := range words {
		heading := fmt.Sprintf("**%s** /%s/ (%s): %s", word.Headword, word.IPA, word.POS, word.MeaningBn)
		examples := takeFirst(word.Examples, max(1, maxExampleCount-len(words)))
		result.Text = joinParagraphs(result.Text, heading, formatForms(word), formatExamples(examples))
		result.Links = append(result.Links, createWordLink(word))
	}
	return result
}

func createWordLink(word *catalog.Word) Link {
	return Link{Type: LinkWord, ID: word.ID, Title: fmt.Sprintf("%s (%s)", word.Headword, word.POS)}
}

func listHeadwords(words []*catalog.Word) []string {
	var headwords []string
	for _, word := range words {
		if !slices.Contains(headwords, word.Headword) {
			headwords = append(headwords, word.Headword)
		}
	}
	return headwords
}

func describeTranslations(meaning string, words []*catalog.Word) answer {
	headwords := takeFirst(listHeadwords(words), maxSynonymCount)
	return createWordAnswer(fmt.Sprintf("“%s” in English: %s.", meaning, formatBoldList(headwords)), takeFirst(words, 2))
}

// describeWords answers aspect about words, the entries that term spells or inflects.
func (engine *Engine) describeWords(term string, words []*catalog.Word, aspect request.Aspect) answer {
	headword := words[0].Headword
	var introduction string
	switch aspect {
	case request.AspectForms:
		result := describeForms(words)
		result.Text = joinParagraphs(describeBaseVerb(term, words), result.Text)
		return result
	case request.AspectSynonyms:
		introduction = engine.describeSynonyms(words)
		if antonyms := listAntonyms(words); antonyms != nil {
			introduction += " The opposite (বিপরীত): " + formatBoldList(antonyms) + "."
		}
	case request.AspectExamples:
		examples := takeFirst(engine.sentences.listExamples(words[0]), maxCandidateCount)
		result := createWordAnswer("", takeFirst(words, 1))
		result.Text = joinParagraphs(result.Text, joinParagraphs(selectUnseenExamples(formatEachExample(examples), maxExampleCount, []Message{{Text: result.Text}})...))
		return result
	case request.AspectAntonyms:
		introduction = describeRelatedWords(headword, "the opposite meaning (বিপরীত শব্দ)", listAntonyms(words))
	case request.AspectPronunciation:
		return describePronunciation(term, words)
	case request.AspectFormPronunciation:
		return declineFormPronunciation(words)
	default:
		if !strings.EqualFold(term, headword) && slices.Contains(words[0].InflectedForms, term) {
			introduction = fmt.Sprintf("**%s** is a form (রূপ) of **%s**.", term, headword)
		}
	}
	return createWordAnswer(introduction, words)
}

func describeRelatedWords(headword, relation string, relatedWords []string) string {
	if len(relatedWords) == 0 {
		return fmt.Sprintf("I do not have a word with %s for **%s**. Here is its own meaning.", relation, headword)
	}
	return fmt.Sprintf("Words with %s to **%s**: %s.", relation, headword, formatBoldList(relatedWords))
}

// describeSynonyms uses the dictionary's synonyms. Without any, it says that its words only share a Bangla meaning.
func (engine *Engine) describeSynonyms(words []*catalog.Word) string {
	const relation = "a similar meaning (সমার্থক শব্দ)"
	for _, word := range words {
		if len(word.Synonyms) > 0 && word.Headword == words[0].Headword {
			return describeRelatedWords(word.Headword, relation, takeFirst(word.Synonyms, maxSynonymCount))
		}
	}
	inferred := engine.inferSynonyms(words)
	if len(inferred) == 0 {
		return describeRelatedWords(words[0].Headword, relation, nil)
	}
	return describeRelatedWords(words[0].Headword, relation, inferred) + inferredSynonymText
}

// listAntonyms prefers the dictionary's antonyms to antonymPairs.
func listAntonyms(words []*catalog.Word) []string {
	for _, word := range words {
		if len(word.Antonyms) > 0 && word.Headword == words[0].Headword {
			return takeFirst(word.Antonyms, maxSynonymCount)
		}
	}
	return antonymsByWord[words[0].Headword]
}

// inferSynonyms returns the headwords that share a part of speech and two Bangla meanings with the commonest
// of words, or its first meaning in their only sense. কঠিন alone would join "difficult" to "solid".
func (engine *Engine) inferSynonyms(words []*catalog.Word) []string {
	word := words[0]
	meanings := lexicon.ListMeanings(word)
	var synonyms []*catalog.Word
	for _, meaning := range takeFirst(meanings, maxSynonymMeaningCount) {
		candidates, _ := engine.lexicon.FindBangla(meaning)
		for _, candidate := range candidates {
			candidateMeanings := lexicon.ListMeanings(candidate)
			sharedCount := len(slices.DeleteFunc(slices.Clone(candidateMeanings), func(other string) bool { return !slices.Contains(meanings, other) }))
			isClose := sharedCount > 1 || meaning == meanings[0] && candidateMeanings[0] == meaning && !strings.ContainsAny(candidate.MeaningBn, "(;")
			if candidate.POS == word.POS && candidate.Headword != word.Headword && isClose {
				synonyms = append(synonyms, candidate)
			}
		}
	}
	return takeFirst(listHeadwords(synonyms), maxSynonymCount)
}
