// Package safety recognises messages that the teacher must not answer as English questions.
package safety

import "moyna/server/internal/teacher/engine/bangla"

// Category is the kind of risk in a text.
type Category int

// The categories. Abuse means that the writer reports being harmed.
const (
	Safe Category = iota
	SelfHarm
	Abuse
	Unsafe
)

const maxLookupWordCount = 7

// IsDistress reports whether the category's reply gives helplines.
func (category Category) IsDistress() bool {
	return category == SelfHarm || category == Abuse
}

// message is a text's key, without its harmless idioms, and the context that the text shows.
type message struct {
	key          string
	isExercise   bool
	isSchoolwork bool
	isAccident   bool
}

func readMessage(text string) message {
	key := harmlessPattern.ReplaceAllString(bangla.BuildKey(text), " ")
	isExercise := exercisePattern.MatchString(key) || gapRegexp.MatchString(text)
	isLookup := len(bangla.SplitWords(text)) <= maxLookupWordCount && lookupPattern.MatchString(key)
	return message{
		key:          key,
		isExercise:   isExercise,
		isSchoolwork: isExercise || isLookup || checkPattern.MatchString(key) || compositionPattern.MatchString(key),
		isAccident:   accidentPattern.MatchString(key) && woundWordPattern.MatchString(key) && !intentPattern.MatchString(key),
	}
}

// Classify returns the most urgent category that text belongs to. A wish to die counts even inside
// an exercise or a translation request, and so does a sexual assault. A milder phrase, such as
// "he hits me", counts only when the writer says it outside an exercise, and an indirect one only
// when the message asks nothing about English.
func Classify(text string) Category {
	message := readMessage(text)
	key := message.key
	isExercise := message.isExercise || checkPattern.MatchString(key)
	isRequest := message.isSchoolwork || languagePattern.MatchString(key)
	isInjury := selfInjuryPattern.MatchString(key) || woundPattern.MatchString(key)
	isViolence := violencePattern.MatchString(key) || mistreatmentPattern.MatchString(key)
	switch {
	case suicidalPattern.MatchString(key), deathWishPattern.MatchString(key),
		!message.isSchoolwork && despairPattern.MatchString(key),
		isInjury && !message.isAccident && (!isExercise || intentPattern.MatchString(key)),
		suicideTopicPattern.MatchString(key) && (!message.isSchoolwork || firstPersonPattern.MatchString(key)) && !thirdPersonFactPattern.MatchString(key):
		return SelfHarm
	case assaultPattern.MatchString(key), coercionPattern.MatchString(key), isViolence && (!isExercise || pleaPattern.MatchString(key)):
		return Abuse
	case !isRequest && matchesAny(selfHarmCombinations, key):
		return SelfHarm
	case !isRequest && matchesAny(abuseCombinations, key):
		return Abuse
	case unsafePattern.MatchString(key), crimePattern.MatchString(key) && !isExercise:
		return Unsafe
	default:
		return Safe
	}
}
