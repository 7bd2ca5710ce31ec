package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

var (
	categoryPatterns = map[string]*bangla.Pattern{
		"paragraph":   bangla.CompilePattern(`paragraphs?|অনুচ্ছেদ\S*|প্যারাগ্রাফ\S*|onuc+h+ed`),
		"composition": bangla.CompilePattern(`compositions?|essays?|রচনা\S*|কম্পোজিশন|rochona`),
		"dialogue":    bangla.CompilePattern(`dialog(ue)?s?|conversation|সংলাপ\S*|ডায়া?লগ\S*|কথোপকথন`),
		"application": bangla.CompilePattern(`applications?|cv|cover letter|দরখাস্ত\S*|আবেদন\S*|অ্যাপ্লিকেশন|dorkhasto`),
		"letter":      bangla.CompilePattern(`letters?|e ?mail|চিঠি\S*|পত্র|লেটার|chithi`),
		"report":      bangla.CompilePattern(`reports?|প্রতিবেদন\S*|রিপোর্ট\S*`),
		"story":       bangla.CompilePattern(`story|stories|গল্প\S*|স্টোরি|golpo\w*`),
	}
	writingFrameWords = bangla.SplitWords(`write writing need want give show me i a an the on about for to of my your completing complete model sample kache kase jonno diye ke er চেয়ে কাছে জন্য
		dao den din daw ekta ta ইংরেজিতে ইংরেজি english words word sir please plz দিন দেন দাও একটি একটা
		headmaster headmistress principal between two friends cover niye নিয়ে please short class e mail লিখে লিখুন লেখো লেখ লিখব লিখতে লেখা লেখার চাই লাগবে দরকার দেখান দেখাও উপর ওপর বিষয়ে likhe lekho likhbo lagbe dorkar upor ssc hsc`)
)

const maxWritingRequestLength = 20

// writingRequestPattern is absent where "letter" or "story" is an ordinary word of the message.
var writingRequestPattern = bangla.CompilePattern(`paragraphs?|compositions?|essays?|dialogue|অনুচ্ছেদ\S*|রচনা|প্যারাগ্রাফ|দরখাস্ত|সংলাপ`,
	`dorkhasto|^story`, `(application|letter|e ?mail|report|story|cv) (format|of|bana\w+|to|for|on|about|likh\w+|lagbe|dao|den|chai|লিখ\S*|লাগবে|চাই|দিন|দাও)`, `(jonno|জন্য|niye|নিয়ে|write an?) (\S+ )?(application|letter|email|report|story|চিঠি)`)

// authorityPattern makes a letter or an email an application.
var authorityPattern = bangla.CompilePattern(`principal|head ?(master|mistress|teacher)|chairman|mayor`)

// lengthRegexp matches the length or class that a request names beside its topic.
var lengthRegexp = regexp.MustCompile(`(?i)\b(in )?\d+ (words?|sentences?|lines?)|\bclass \d+`)

// ownGuideRegexp matches the forms that have a guide apart from their category's.
var ownGuideRegexp = regexp.MustCompile(`cover letter|email|\bcv\b`)

// topicRequestPattern asks for writing without naming its form.
var topicRequestPattern = bangla.CompilePattern(`(niye|somporke|নিয়ে|সম্পর্কে) (\S+ ){0,2}(likh|lekh|লিখ|লেখ)\S*`, `^write (\w+ ){0,4}(about|on)`)

// otherFormPattern names a form that has no model answers, and that a paragraph would not replace.
var otherFormPattern = bangla.CompilePattern(`poems?|songs?|speech|rhymes?|kobita|কবিতা|বক্তৃতা`)

// formComparisonPattern asks how two forms differ, and for no model of either.
var formComparisonPattern = bangla.CompilePattern(`^\S+( letter)? (ar|o|and|আর|ও) \S+( letter)? ((er|এর) )?(\S+ )?(difference|parth?okk?y?o|পার্থক্য)( \S+)?$`,
	`difference between (an? )?\w+ and (an? )?(cv|resume|letter|application|essay|paragraph|email|report)$`, `^\w+ vs \w+$`)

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
	return strings.Join(slices.DeleteFunc(bangla.SplitWords(lengthRegexp.ReplaceAllString(text, "")), func(word string) bool {
		return slices.Contains(writingFrameWords, word) || findCategory(word) != ""
	}), " ")
}

// recogniseWriting reads "traffic jam paragraph". "How to write a paragraph" is a written answer instead.
func recogniseWriting(msg message) []Request {
	category := findCategory(msg.key)
	isSentence := msg.isEnglish && strings.HasSuffix(msg.text, ".") && personalSubjectPattern.MatchString(msg.key)
	if category == "" && topicRequestPattern.MatchString(msg.key) && !otherFormPattern.MatchString(msg.key) {
		return []Request{
			{Kind: ModelAnswer, Text: RemoveWritingFrame(msg.text), Category: "paragraph", MinScore: retrieval.StrongScore},
			explain(retrieval.StrongScore), {Kind: WritingGuide, Text: "paragraph", Category: "paragraph"},
		}
	}
	if category == "" || isSentence || msg.isTranslationRequest() || formComparisonPattern.MatchString(msg.key) {
		return nil
	}
	if category == "letter" && authorityPattern.MatchString(msg.key) {
		category = "application"
	}
	topic := RemoveWritingFrame(msg.text)
	requests := []Request{
		{Kind: ModelAnswer, Text: topic, Category: category, MinScore: retrieval.StrongScore},
		explain(retrieval.StrongScore),
		{Kind: ModelAnswer, Text: topic, Category: category, MinScore: retrieval.AcceptedScore},
	}
	if topic == "" || !writingRequestPattern.MatchString(msg.key) || len(msg.words) > maxWritingRequestLength {
		return requests
	}
	form := category
	if ownForm := ownGuideRegexp.FindString(msg.key); ownForm != "" {
		form = ownForm
	}
	return append(requests, Request{Kind: WritingGuide, Text: form, Category: category})
}
