package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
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

var personalSubjectPattern = bangla.CompilePattern(`^(he|she|they|we|my \w+|i (am|have|was|did|wrote|read|got))`)

func findCategory(key string) string {
	category, firstIndex := "", len(key)
	for name, pattern := range categoryPatterns {
		if span := pattern.FindStringIndex(key); span != nil && span[0] < firstIndex {
			category, firstIndex = name, span[0]
		}
	}
	return category
}

// RemoveWritingFrame returns the words of text that name the topic of a piece of writing.
func RemoveWritingFrame(text string) string {
	return strings.Join(slices.DeleteFunc(bangla.SplitWords(text), func(word string) bool {
		return slices.Contains(writingFrameWords, word) || findCategory(word) != ""
	}), " ")
}

// recogniseWriting reads "traffic jam paragraph". "How to write a paragraph" is a written answer instead.
func recogniseWriting(msg message) []Request {
	category := findCategory(msg.key)
	isSentence := msg.isEnglish && strings.HasSuffix(msg.text, ".") && personalSubjectPattern.MatchString(msg.key)
	if category == "" || isSentence || msg.isTranslationRequest() {
		return nil
	}
	topic := RemoveWritingFrame(msg.text)
	return []Request{
		{Kind: ModelAnswer, Text: topic, Category: category, MinScore: retrieval.StrongScore},
		explain(retrieval.StrongScore),
		{Kind: ModelAnswer, Text: topic, Category: category, MinScore: retrieval.AcceptedScore},
	}
}
