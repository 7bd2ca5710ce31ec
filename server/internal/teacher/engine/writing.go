package engine

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	otherCategoryFactor = 0.8
	maxOpeningWordCount = 45
)

var (
	categoryPatterns = map[string]*regexp.Regexp{
		"paragraph":   bangla.CompilePattern(`paragraphs?|অনুচ্ছেদ\S*|প্যারাগ্রাফ\S*|onuc+h+ed`),
		"composition": bangla.CompilePattern(`compositions?|essays?|রচনা\S*|কম্পোজিশন|rochona`),
		"dialogue":    bangla.CompilePattern(`dialog(ue)?s?|conversation|সংলাপ\S*|ডায়া?লগ\S*|কথোপকথন`),
		"application": bangla.CompilePattern(`applications?|cv|দরখাস্ত\S*|আবেদন\S*|অ্যাপ্লিকেশন|dorkhasto`),
		"letter":      bangla.CompilePattern(`letters?|email|চিঠি\S*|পত্র|লেটার|chithi`),
		"report":      bangla.CompilePattern(`reports?|প্রতিবেদন\S*|রিপোর্ট\S*`),
		"story":       bangla.CompilePattern(`story|stories|গল্প\S*|স্টোরি|golpo\w*`),
	}
	writingFrameWords = bangla.SplitWords(`write writing need want give show me i a an the on about for to of my your completing complete model sample
		short class লিখে লিখুন লেখো লেখ লিখব লিখতে লেখা লেখার চাই লাগবে দরকার দেখান দেখাও উপর ওপর বিষয়ে likhe lekho likhbo lagbe dorkar upor ssc hsc`)
)

func (engine *Engine) indexModelAnswers(modelAnswers []catalog.ModelAnswer) {
	var documents []retrieval.Document
	for _, modelAnswer := range modelAnswers {
		phrasings := []string{removeWritingFrame(modelAnswer.Title), removeWritingFrame(modelAnswer.TitleBn)}
		documents = append(documents, retrieval.Document{Phrasings: phrasings, Body: modelAnswer.BodyEn})
	}
	engine.modelAnswers, engine.modelAnswerIndex = modelAnswers, retrieval.New(engine.lexicon, documents)
}

func findCategory(key string) string {
	category, firstIndex := "", len(key)
	for name, pattern := range categoryPatterns {
		if span := pattern.FindStringIndex(key); span != nil && span[0] < firstIndex {
			category, firstIndex = name, span[0]
		}
	}
	return category
}

func removeWritingFrame(text string) string {
	return strings.Join(slices.DeleteFunc(bangla.SplitWords(text), func(word string) bool {
		return slices.Contains(writingFrameWords, word) || findCategory(word) != ""
	}), " ")
}

// answerWritingRequest links to the model answer whose title matches, preferring the category asked for.
func (engine *Engine) answerWritingRequest(asked question) (answer, bool) {
	category := findCategory(asked.key)
	isSentence := asked.isEnglish && strings.HasSuffix(asked.text, ".") && personalSubjectPattern.MatchString(asked.key)
	if category == "" || isSentence || asked.isTranslationRequest() {
		return answer{}, false
	}
	var best *catalog.ModelAnswer
	bestScore := acceptedScore * otherCategoryFactor
	for _, hit := range engine.modelAnswerIndex.Search(removeWritingFrame(asked.text)) {
		candidate := &engine.modelAnswers[hit.Index]
		if candidate.Category != category {
			hit.Score *= otherCategoryFactor * hit.Score
		}
		if hit.Score > bestScore {
			best, bestScore = candidate, hit.Score
		}
	}
	if best == nil || bestScore < strongScore && engine.findExplanation(asked, strongScore) != nil {
		return answer{}, false
	}
	return answer{Reply: Reply{
		Type:  TypeModelAnswer,
		Text:  fmt.Sprintf(modelAnswerText, best.Category, best.Title, best.TitleBn, extractOpening(best.BodyEn)),
		Links: []Link{{Type: LinkModel, ID: best.ID, Title: best.Title}},
	}}, true
}

var personalSubjectPattern = bangla.CompilePattern(`^(he|she|they|we|my \w+|i (am|have|was|did|wrote|read|got))`)

// extractOpening returns the start of the longest paragraph, which skips a letter's address lines.
func extractOpening(body string) string {
	longest := slices.MaxFunc(strings.Split(body, "\n"), func(first, second string) int { return len(first) - len(second) })
	return strings.Join(takeFirst(strings.Fields(strings.ReplaceAll(longest, "*", "")), maxOpeningWordCount), " ")
}
