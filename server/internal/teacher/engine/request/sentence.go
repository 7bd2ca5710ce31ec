package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

var (
	// subjectPattern and finiteVerbPattern show that Bangla text is a sentence, and not the name of a topic.
	subjectPattern = bangla.CompilePattern(
		`^(আমি|আমরা|আমার|আমাদের|আমাকে|তুমি|তোমরা|তোমার|তোমাকে|আপনি|আপনার|আপনাকে|তাকে|সে|তিনি|তারা|তার|তাঁর|ওরা|\S+(টি|টা|রা))`, `^(ami|amra|amar|amader|tumi|tomra|tomar|tomake|apni|apnar|se|she|tini|tara|tar|ora)`,
	)
	finiteVerbPattern = bangla.CompilePattern(`\S+(ছি|ছে|ছ|ছেন|ছিল|ছিলাম|ছিলেন|লাম|লেন|বে|বেন)( না)?$`)
	// askingPattern shows that the learner wants help, and not the English of the message.
	askingPattern = bangla.CompilePattern(
		`ki[vb]h?abe|kemne|কীভাবে|কিভাবে|upay|উপায়|tips?|niy?om|নিয়ম\S*|routine|রুটিন\S*|parth?okk?y?o|পার্থক্য\S*|কাকে বলে|kake bole|ব্যবহার|b[ae]bohar`,
		`(ki|kon|কী|কি|কোন) (\S+ ){0,3}(korbo|bolbo|bolte|likhbo|porbo|dibo|korte|করবো?|বলবো?|বলতে|লিখবো?|পড়বো?|করতে)`,
		`(lagbe|chai|dao|daw|den|din|dorkar|bol(o|en|un)|sh?[ei]kha\w+|bujha\w+|লাগবে|দাও|দেন|দিন|দরকার|বলো|বলেন|বলুন|শেখা\S+|বোঝা\S+)$`,
	)
	// ownWishPattern is a sentence, though it ends as a request does: "ami kaj sikhte chai".
	ownWishPattern     = bangla.CompilePattern(`^(ami|আমি) (\S+ ){1,3}(chai|চাই)$`)
	ownLearningPattern = bangla.CompilePattern(`ami|amar|amake|আমি|আমার|আমাকে`)
)

// recogniseBanglaSentence reads a bare Bangla or romanised sentence as one to translate. Its words may
// resemble a written answer's, as "আমি চিঠি লিখছি" does, so only an exact match outranks a failed translation.
func recogniseBanglaSentence(msg message) []Request {
	if ownWishPattern.MatchString(msg.key) && msg.englishRuns == nil && !toEnglishPattern.MatchString(msg.key) && !grammarTermPattern.MatchString(msg.key) {
		return []Request{{Kind: Translation, Text: msg.text}}
	}
	isSentence := subjectPattern.MatchString(msg.key) || finiteVerbPattern.MatchString(msg.key)
	isAboutOwnStudy := (msg.isAboutLearning() || studyPattern.MatchString(msg.key) && msg.englishRuns != nil) &&
		(ownLearningPattern.MatchString(msg.key) || msg.isInterrogative() || msg.englishRuns != nil)
	isRequest := msg.sentenceToTranslate != "" || msg.isTranslationRequest() || askingPattern.MatchString(msg.key) ||
		grammarTermPattern.MatchString(msg.key) || writingRequestPattern.MatchString(msg.key) ||
		len(msg.words) > 0 && findCategory(msg.words[len(msg.words)-1]) != "" || literaturePattern.MatchString(msg.key) && msg.isInterrogative()
	isOffTopic := msg.isInterrogative() && offTopicPattern.MatchString(msg.key) && !personalPattern.MatchString(msg.key)
	if msg.isEnglish || isOffTopic || !isSentence || isRequest || isAboutOwnStudy || len(msg.words) < minSentenceWordCount {
		return nil
	}
	translation := Request{Kind: Translation, Text: msg.text}
	switch {
	case msg.isInterrogative():
		return []Request{translation}
	case msg.englishRuns != nil:
		return []Request{translation, explain(retrieval.TitledScore), {Kind: Gloss, Text: msg.text}}
	default:
		return []Request{translation, explain(retrieval.ExactScore), {Kind: Gloss, Text: msg.text}, {Kind: Untranslated}}
	}
}

// banglaPhraseRegexp captures two words, or three that end with a verbal noun, whose English is asked for.
// "Bazar korar english" names a situation instead.
var banglaPhraseRegexp = regexp.MustCompile(bangla.Normalize(`^(\S+ \S*[^rর ]|\S+ \S+ (?:kora|pora|dhora|rakha|deya|\w+wa|করা|পড়া|ধরা|রাখা|\S+ওয়া)) (?:er |এর )?(?:english|ইংরেজি)(?: (?:ki|hobe|কী|কি|হবে))*$`))

var topicEndingPattern = bangla.CompilePattern(`(jonno|nam|dorkari|জন্য|নাম|দরকারি)$`)

// recogniseBanglaPhrase reads "chini kom english", which no guide that shares a word with it answers.
func recogniseBanglaPhrase(msg message) []Request {
	phrase := findSubmatch(banglaPhraseRegexp, msg.key)
	// In "porer din" and "mon diye pora", these frame words are part of the phrase.
	hasFrameWord := slices.ContainsFunc(strings.Fields(phrase), func(word string) bool {
		return word != "din" && word != "diye" && slices.Contains(frameWords, word)
	})
	if phrase == "" || msg.isEnglish || hasFrameWord || learningPattern.MatchString(phrase) || topicEndingPattern.MatchString(phrase) {
		return nil
	}
	return []Request{
		{Kind: Lookup, Text: phrase, Aspect: AspectMeaning}, {Kind: RomanisedLookup, Text: phrase}, {Kind: Translation, Text: phrase},
		{Kind: Gloss, Text: phrase, IsBangla: true}, {Kind: Untranslated},
	}
}
