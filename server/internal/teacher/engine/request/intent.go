package request

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

// This file adjusts the readings of a message to what the whole message asks for.

const (
	howWords = `(ki[vb]h?abe|kemne|ki kore|কীভাবে|কিভাবে|কেমনে|কী করে|কি করে)`
	// languageVerbs are first-person verbs of asking, saying, writing and learning.
	languageVerbs = `(chaibo|likhbo|sh?ikhbo|janabo|bu?o?jhabo|jigg?esh? korbo|চাইবো?|লিখবো?|শিখবো?|জানাবো?|বোঝাবো?|জিজ্ঞেস করবো?)`
)

var (
	howToPattern = bangla.CompilePattern(howWords+` (\S+ ){0,3}`+languageVerbs, languageVerbs+` `+howWords)
	// explicitTranslationPattern asks for a translation, which "english e" alone does not.
	explicitTranslationPattern = bangla.CompilePattern(translateWords, `(english|[ie]ngre[jz]i\w*|ইংরে?া?জ[িী]\S*|ইংলিশ\S*)( e| a)? (ki|কী|কি|kor\w+|কর\S*)`, `(er|এর) (english|ইংরে?া?জ[িী])`)

	englishSubjectPattern = bangla.CompilePattern(`^(i|my|he|she|it|the|we|they|our|his|her|this) \S+ \S+`)
	// romanisedVerbPattern ends a romanised sentence in the continuous, perfect or past.
	romanisedVerbPattern = bangla.CompilePattern(`\w{2,}(ch|s)(e|i|en|ilo|ilam)( na)?$`)

	recitationPattern = bangla.CompilePattern(`(ekta|akta|একটা|একটি) \S+ (\S+ ){0,2}(bolo|bolen|bolun|sh?[uo]na[own]|বলো|বলেন|বলুন|শোনাও|শোনান)`)
)

// adjustReadings removes the literal translation of a how-to question, and sets IsUnrequested
// where the message asks for no guide.
func (msg message) adjustReadings(requests []Request) []Request {
	if howToPattern.MatchString(msg.key) && !explicitTranslationPattern.MatchString(msg.key) {
		requests = slices.DeleteFunc(requests, func(reading Request) bool {
			return reading.Kind == Translation && howToPattern.MatchString(bangla.BuildKey(reading.Text))
		})
	}
	isUnrequested := msg.isRemark() || msg.hasBanglaSentenceToTranslate()
	for index := range requests {
		requests[index].IsUnrequested = isUnrequested
	}
	return requests
}

// isRemark is true for a sentence that asks for nothing and does not mention English: "the customer was angry".
func (msg message) isRemark() bool {
	if msg.isInterrogative() || toEnglishPattern.MatchString(msg.key) || grammarTermPattern.MatchString(msg.key) || advicePattern.MatchString(msg.key) {
		return false
	}
	if msg.isEnglish {
		return englishSubjectPattern.MatchString(msg.key) && !msg.isAboutLearning() && !wishPattern.MatchString(msg.key)
	}
	return (finiteVerbPattern.MatchString(msg.key) || romanisedVerbPattern.MatchString(msg.key)) && !askingPattern.MatchString(msg.key)
}

// hasBanglaSentenceToTranslate is false for "how do I say" questions, which name a situation.
func (msg message) hasBanglaSentenceToTranslate() bool {
	sentence := bangla.BuildKey(msg.sentenceToTranslate)
	if msg.isEnglish || !strings.Contains(sentence, " ") || situationPattern.MatchString(msg.key) || askingPattern.MatchString(sentence) {
		return false
	}
	return subjectPattern.MatchString(sentence) || finiteVerbPattern.MatchString(sentence) || romanisedVerbPattern.MatchString(sentence)
}

// recogniseRecitation reads "ekta joke bolo english e", which asks for a joke and not for the word's meaning.
func recogniseRecitation(msg message) []Request {
	if msg.end-msg.start != 1 || !recitationPattern.MatchString(msg.key) || !offTopicPattern.MatchString(msg.getSubject()) || msg.isTranslationRequest() || msg.aspect != AspectMeaning {
		return nil
	}
	return []Request{{Kind: OffTopic, MinScore: retrieval.ExactScore}}
}
