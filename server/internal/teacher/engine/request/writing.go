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
		"dialogue":    bangla.CompilePattern(`dialog(ue)?s?|conversation|সংলাপ\S*|ডায়া?লগ\S*|কথোপকথন|songlap`),
		"application": bangla.CompilePattern(`applications?|cv|resume|bio ?data|সিভি|জীবনবৃত্তান্ত\S*|বায়োডাটা|cover letter|abedon\w*|দরখাস্ত\S*|আবেদন\S*|অ্যাপ্লিকেশন|dorkhasto`),
		"letter":      bangla.CompilePattern(`letters?|e? ?mail|ই ?মেইল|মেইল|চিঠি\S*|পত্র|লেটার|chithi`),
		"report":      bangla.CompilePattern(`reports?|প্রতিবেদন\S*|রিপোর্ট\S*|protibedon`),
		"story":       bangla.CompilePattern(`story|stories|গল্প\S*|স্টোরি|golpo\w*`),
	}
	writingFrameWords = bangla.SplitWords(`write writing need want give show me i a an the on about for to of my your completing complete model sample kache kase jonno diye ke er চেয়ে কাছে জন্য
		dao den din daw ekta ta ইংরেজিতে ইংরেজি english words word sir please plz দিন দেন দাও একটি একটা
		headmaster headmistress principal between two friends cover niye নিয়ে please short class e mail লিখে লিখুন লেখো লেখ লিখব লিখতে লেখা লেখার চাই লাগবে দরকার দেখান দেখাও উপর ওপর বিষয়ে likhe lekho likhbo lagbe dorkar upor ssc hsc
		you him her his them their friend's importance important graph chart pie bar describe summary theme answer nomuna গ্রাফ সারাংশ মূলভাব bangla ortho বাংলা অর্থসহ line lines suppose are now reporter setting up jawar post position moral title easy simple format example demo fresher freshers with and ekti likhte likhun lekha lekhar likhben banao banate toiri
		sohoj vasha vashay kore ektu mam apu vai kalke kal exam amar amake amader proti nikot prodhan shikkhok shikkhoker cheye chaiya janiye soho poder pode moddhe
		প্রধান শিক্ষকের অধ্যক্ষের অধ্যক্ষ নিকট বরাবর দিয়ে জানিয়ে মধ্যে পদের পদে সহজ ভাষায় নমুনা সম্পর্কে আমার আমাদের`)
)

// The forms that have a layout of their own within their category. The values are those of catalog.ModelAnswer.Form.
const (
	FormCV      = "cv"
	FormEmail   = "email"
	FormGraph   = "graph"
	FormSummary = "summary"
	FormTheme   = "theme"
)

const (
	maxWritingRequestLength = 30
	// nearestModelScore is the lowest score at which a model is offered as the nearest one.
	nearestModelScore = 0.42
)

// writingRequestPattern is absent where "letter" or "story" is an ordinary word of the message.
var writingRequestPattern = bangla.CompilePattern(`paragraphs?|compositions?|essays?|dialogue|অনুচ্ছেদ\S*|রচনা|প্যারাগ্রাফ|দরখাস্ত|সংলাপ`,
	`dorkhasto|^story|^(\S+ ){1,4}(story|golpo|গল্প)$|cv|bio ?data|সিভি|cover letter|complet\w+ (the )?story|প্রতিবেদন`, `(application|letter|e?mail|report|story|resume|golpo|chithi|abedon|চিঠি|গল্প|আবেদন)( ta| টা| ekta)?( (likh|লিখ)\S*| lagbe| dao| den| chai| দিন| দাও)+$`,
	`(er|র|এর|niye|diye|kore|cheye) (application|letter|e?mail|report|abedon|chithi)$`, `(application|letter|e ?mail|report|story|cv) (format|of|bana\w+|to|for|on|about|likh\w+|lagbe|dao|den|chai|লিখ\S*|লাগবে|চাই|দিন|দাও)`, `(jonno|জন্য|niye|নিয়ে|write an?) (\S+ )?(application|letter|email|report|story|চিঠি)`)

// authorityPattern makes a letter or an email an application.
var authorityPattern = bangla.CompilePattern(`principal|head ?(master|mistress|teacher)|chairman|mayor`)

// lengthRegexp matches the length or class that a request names beside its topic.
var lengthRegexp = regexp.MustCompile(`(?i)\b(in )?\d+ (words?|sentences?|lines?)|\bclass \d+`)

var (
	cvPattern      = bangla.CompilePattern(`cv|resume|bio ?data|cover letter|সিভি|জীবনবৃত্তান্ত\S*|বায়োডাটা`, `(job|chakrir|চাকরির) (er )?(jonno |জন্য )?(application|abedon|dorkhasto|আবেদন\S*|দরখাস্ত)`, `post of|poder|পদের|পদে`)
	emailPattern   = bangla.CompilePattern(`e? ?mail|ই ?মেইল|মেইল`)
	graphPattern   = bangla.CompilePattern(`graphs?|(pie|bar) chart|গ্রাফ\S*`)
	summaryPattern = bangla.CompilePattern(`summary|সারাংশ\S*`)
	themePattern   = bangla.CompilePattern(`theme|মূলভাব\S*`)
	samplePattern  = bangla.CompilePattern(`model|sample|demo|example|nomuna|নমুনা`)
	// methodPattern asks how a form is written, which a guide answers before any model.
	methodPattern = bangla.CompilePattern(`ki[vb]h?abe|kemne|কীভাবে|কিভাবে|how|niy?om\w*|নিয়ম\S*|rules?|tips?|structure|ki ki|kon\w*|কোন\S*|what|which|kake bole|কাকে বলে|ki|কী|কি`)

	leavePattern       = bangla.CompilePattern(`leave|s?c?h?utir?|ছুটি\S*|day off`)
	workplacePattern   = bangla.CompilePattern(`boss|office|manager|hr|company|supervisor|casual|annual|বস\S*|অফিস\S*`)
	resignationPattern = bangla.CompilePattern(`resign\w*|(chakri|job) (char|cher|sar|ser)\w+|চাকরি (ছাড়|ছেড়)\S*|পদত্যাগ\S*|ইস্তফা\S*`)
)

// topicRequestPattern asks for writing without naming its form.
var topicRequestPattern = bangla.CompilePattern(`(niye|somporke|নিয়ে|সম্পর্কে) (\S+ ){0,2}(likh|lekh|লিখ|লেখ)\S*`, `^write (\w+ ){0,4}(about|on)`, `(upor|niye|somporke|উপর|নিয়ে|সম্পর্কে) \S+ (ta |টা |টি )?(line|লাইন|বাক্য)`)

// otherFormPattern names a form that has no model answers, and that a paragraph would not replace.
var otherFormPattern = bangla.CompilePattern(`poems?|songs?|speech|rhymes?|kobita|কবিতা|বক্তৃতা`)

// formComparisonPattern asks how two forms differ, and for no model of either.
var formComparisonPattern = bangla.CompilePattern(`^\S+( letter)? (ar|o|and|আর|ও) \S+( letter)? ((er|এর) )?(\S+ )?(difference|parth?okk?y?o|পার্থক্য)( \S+)?$`,
	`difference between (an? )?\w+ and (an? )?(cv|resume|letter|application|essay|paragraph|email|report)$`, `^\w+ vs \w+$`)

var personalSubjectPattern = bangla.CompilePattern(`^(he|she|they|we|my \w+|i (am|have|was|did|wrote|read|got))`)

// banglaStatementRegexp matches "আমি চিঠি লিখছি", which tells what the learner does and asks for no letter.
var banglaStatementRegexp = regexp.MustCompile(`^(ami|amra|আমি|আমরা) .*(chi|si|lam|ছি|লাম|লিখি|likhi)$`)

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

// IsSourceForm reports whether a model answer of form is about a given chart or text, and not about its title's topic.
func IsSourceForm(form string) bool {
	return form == FormGraph || form == FormSummary || form == FormTheme
}

func findForm(key string) string {
	switch {
	case cvPattern.MatchString(key):
		return FormCV
	case emailPattern.MatchString(key):
		return FormEmail
	case graphPattern.MatchString(key):
		return FormGraph
	case summaryPattern.MatchString(key):
		return FormSummary
	case themePattern.MatchString(key):
		return FormTheme
	default:
		return ""
	}
}

// findWorkplaceGuide returns the title of the guide that holds the text asked for. The model answers on leave are a pupil's.
func findWorkplaceGuide(key string) string {
	switch {
	case resignationPattern.MatchString(key):
		return "a resignation letter"
	case leavePattern.MatchString(key) && (workplacePattern.MatchString(key) || emailPattern.MatchString(key) && !authorityPattern.MatchString(key)):
		return "an email asking for leave"
	default:
		return ""
	}
}

// recogniseWriting reads "traffic jam paragraph". "How to write a paragraph" is a written answer instead.
func recogniseWriting(msg message) []Request {
	category, topic := findCategory(msg.key), RemoveWritingFrame(msg.text)
	isSentence := msg.isEnglish && strings.HasSuffix(msg.text, ".") && personalSubjectPattern.MatchString(msg.key) || banglaStatementRegexp.MatchString(msg.key)
	if category == "" && topicRequestPattern.MatchString(msg.key) && !otherFormPattern.MatchString(msg.key) {
		return []Request{
			{Kind: ModelAnswer, Text: topic, Category: "paragraph", MinScore: retrieval.AcceptedScore},
			explain(retrieval.StrongScore), {Kind: WritingGuide, Text: topic, Category: "paragraph"},
		}
	}
	form := findForm(msg.key)
	if IsSourceForm(form) && samplePattern.MatchString(msg.key) && !methodPattern.MatchString(msg.key) {
		return []Request{
			{Kind: ModelAnswer, Text: topic, Category: "paragraph", Form: form, MinScore: retrieval.AcceptedScore},
			{Kind: WritingGuide, Text: topic, Category: "paragraph", Form: form},
		}
	}
	if category == "" || isSentence || formComparisonPattern.MatchString(msg.key) {
		return nil
	}
	if category == "letter" && authorityPattern.MatchString(msg.key) {
		category = "application"
	}
	if form == FormCV {
		category = "application"
	}
	findModel := func(minScore float64) Request {
		return Request{Kind: ModelAnswer, Text: topic, Category: category, Form: form, MinScore: minScore}
	}
	// "somoyer mullo rochona english" asks for the essay, and "ami chithi likhechi english" for a sentence.
	if msg.isTranslationRequest() {
		return []Request{findModel(retrieval.TitledScore)}
	}
	if title := findWorkplaceGuide(msg.key); title != "" {
		return []Request{{Kind: Explanation, Text: title, MinScore: retrieval.StrongScore}}
	}
	requests := []Request{findModel(retrieval.StrongScore), explain(retrieval.StrongScore), findModel(retrieval.AcceptedScore)}
	if !writingRequestPattern.MatchString(msg.key) || len(msg.words) > maxWritingRequestLength {
		return requests
	}
	guide := Request{Kind: WritingGuide, Text: topic, Category: category, Form: form}
	if methodPattern.MatchString(msg.key) {
		return append(requests, explain(retrieval.AcceptedScore), findModel(nearestModelScore), guide)
	}
	return append(requests, findModel(nearestModelScore), guide)
}
