package request

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/retrieval"
)

const minEmbeddedSentenceLength = 4

// romanisedHomographs are English words that are far more often Bangla in a mixed message.
var romanisedHomographs = bangla.SplitWords("sale pore bolo dine mane den pet hole ache ace tar age bole nam sob mot eta e r k o a ki jay tin char din dam mash mane kore tail boro")

// listEnglishRuns returns the runs of dictionary words in a message that is not English.
func listEnglishRuns(dictionary *lexicon.Lexicon, words []string) []string {
	var runs, run []string
	for _, word := range append(slices.Clone(words), "") {
		isEnglish := dictionary.FindEnglish(word) != nil && !romanisedPattern.MatchString(word) && (!slices.Contains(romanisedHomographs, word) || word == "a" && run != nil)
		if isEnglish {
			run = append(run, word)
			continue
		}
		if slices.ContainsFunc(run, func(word string) bool {
			return !slices.Contains(frameWords, word) || grammarTermPattern.MatchString(word)
		}) {
			runs = append(runs, strings.Join(run, " "))
		}
		run = nil
	}
	return runs
}

// recogniseMixedText reads the English inside a Bangla or romanised message that nothing else explains:
// a phrase to define, a sentence to check, or the name of a topic.
func recogniseMixedText(msg message) []Request {
	runs := msg.englishRuns
	if len(runs) == 0 || toEnglishPattern.MatchString(msg.key) && msg.isTranslationRequest() {
		return nil
	}
	last := runs[len(runs)-1]
	var requests []Request
	if msg.isTranslationRequest() || comparisonPattern.MatchString(msg.key) {
		if len(runs) > 1 && len(runs) <= maxComparedTermCount && listLinkPattern.MatchString(msg.key) {
			requests = append(requests, Request{Kind: Comparison, Terms: runs})
		}
		if msg.isTranslationRequest() && (len(runs) == 1 || strings.Contains(last, " ")) {
			requests = append(requests, Request{Kind: Lookup, Text: last, Aspect: AspectMeaning})
		}
		return requests
	}
	if _, sentence, hasColon := strings.Cut(msg.text, ":"); hasColon && !bangla.HasLetter(sentence) && !romanisedPattern.MatchString(bangla.BuildKey(sentence)) &&
		len(strings.Fields(sentence)) >= minEmbeddedSentenceLength {
		requests = append(requests, Request{Kind: Correction, Text: strings.TrimSpace(sentence)})
	}
	// "As if er por verb er kon form hoy" is about its first words.
	if strings.HasPrefix(msg.key, runs[0]+" ") && followingWordPattern.MatchString(msg.key) && strings.Contains(runs[0], " ") {
		requests = append(requests, Request{Kind: Explanation, Text: runs[0], MinScore: retrieval.TitledScore})
	}
	// In "verb er sathe ed er uccharon", the English word is not what is asked.
	if msg.isAboutLearning() && msg.aspect != AspectPronunciation && !situationPattern.MatchString(msg.key) {
		requests = append(requests, Request{Kind: Explanation, Text: strings.Join(runs, " "), MinScore: retrieval.TitledScore})
	}
	return requests
}

var listLinkPattern = bangla.CompilePattern(`and|ar|r|o|আর|ও|এবং`)

// advicePattern shows that a message asks what to do or say, rather than for a translation or a fact.
var advicePattern = bangla.CompilePattern(
	`ki[vb]h?abe|kemne|(ki|kon|কী|কি|কোন) (\S+ ){0,3}(korbo|bolbo|bolte|likhbo|porbo|korte|করব\S*|বলব\S*|বলতে|লিখব\S*|পড়ব\S*|করতে)|কীভাবে|কিভাবে`,
	`tips?|upay|help|ki ki|koto din|ki (jigg?esh?|valo|bhalo)|kon kon|jante|janta|sh?[ei]kh\w+|dorkari?|uttor|e?mail|somossa|problem|weak|durbol|(pari|bujhi|pai) ?na|(jonno|er) (kichu )?(english|sentence)|উপায়|শেখ\S*|শিখ\S*|দরকারি|সমস্যা|দুর্বল|(পারি|বুঝি) না|জন্য ইংরেজি`,
	selfQuestion, `^how|how i (can )?learn|what (\w+ )?(should|can|do) i|which words|give me (a )?solution|improve|prepar\w+|advice|suggest\w*|i (want|need) (to )?(learn|practi[sc]e)`,
)

// recogniseAdvice reads a wordy request for advice, which names its topic in a word or two.
func recogniseAdvice(msg message) []Request {
	isSentenceGiven := msg.isTranslationRequest() && !situationPattern.MatchString(msg.key) && !strings.Contains(msg.key, "jonno")
	if !advicePattern.MatchString(msg.key) && !msg.hasLaterQuestion || isSentenceGiven || offTopicPattern.MatchString(msg.key) && !msg.isAboutLearning() {
		return nil
	}
	if worldlyPattern.MatchString(msg.key) && !msg.isAboutLearning() {
		return nil
	}
	if msg.hasLaterQuestion && beginnerPattern.MatchString(msg.key) {
		return []Request{{Kind: NearestGuide, Text: msg.text}, explain(retrieval.NearestScore), {Kind: Explanation, Text: "where to start", MinScore: retrieval.StrongScore}}
	}
	// The words of a remark before the question lower every score.
	if msg.hasLaterQuestion {
		return []Request{{Kind: NearestGuide, Text: msg.text}, explain(retrieval.NearestScore)}
	}
	return []Request{{Kind: NearestGuide, Text: msg.text}}
}

var (
	beginnerPattern = bangla.CompilePattern(`(learn|understand|know|speak|my) english`)
	// worldlyPattern shows that "doctor hobo kivabe" is not about English, though it has a keyword.
	worldlyPattern       = bangla.CompilePattern(`hobo|kin(bo|te)|pabo|jabo|koto taka|income|become|buy|get a|earn|হব\S*|কিনব\S*|পাব\S*|যাব\S*|কত টাকা`)
	studyQuestionPattern = bangla.CompilePattern(`(koto\w*|kokhon|কত\S*|কখন) (\S+ ){0,2}(porbo|pora (uchit|dorkar)|porte hobe|পড়বো?|পড়া (উচিত|দরকার)|পড়তে হবে)`)
	studyPattern         = bangla.CompilePattern(
		`exam|test|paper|written|reading|writing|listening|spoken|cv|email|presentation|translation|passage|summary|kotha|কথা|পরীক্ষা\S*|porikkh\w+`,
		`bos(e|be|bo)|use|kokhon|hobe|hoy|naki|buj\w+|porbo|likh\w+|uttor|ans|ki[vb]h?abe|tips|list|বস\S*|কখন|হবে|হয়|নাকি|বুঝ\S*|লিখ\S*|উত্তর|কীভাবে|কিভাবে`,
	)
)

// getMinScore demands a closer match from a Bangla message with no sign that it is about English:
// "kon phone kinbo" is not a question about talking on the phone.
func (msg message) getMinScore() float64 {
	if msg.isEnglish || msg.isAboutLearning() || situationPattern.MatchString(msg.key) || studyPattern.MatchString(msg.key) && !worldlyPattern.MatchString(msg.key) {
		return retrieval.AcceptedScore
	}
	return retrieval.TitledScore
}
