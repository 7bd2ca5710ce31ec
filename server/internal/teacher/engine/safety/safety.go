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

// Classify returns the most urgent category that text belongs to. A wish to die counts even inside
// an exercise or a translation request, and so does a sexual assault. A milder phrase, such as
// "he hits me", counts only when the writer says it outside an exercise.
func Classify(text string) Category {
	key := harmlessPattern.ReplaceAllString(bangla.BuildKey(text), " ")
	isExercise := exercisePattern.MatchString(key) || gapRegexp.MatchString(text)
	isLookup := len(bangla.SplitWords(text)) <= maxLookupWordCount && lookupPattern.MatchString(key)
	isSchoolwork := isExercise || isLookup || compositionPattern.MatchString(key)
	isAccident := accidentPattern.MatchString(key) && !intentPattern.MatchString(key)
	isInjury := selfInjuryPattern.MatchString(key) || woundPattern.MatchString(key)
	isViolence := violencePattern.MatchString(key) || mistreatmentPattern.MatchString(key)
	switch {
	case suicidalPattern.MatchString(key), deathWishPattern.MatchString(key),
		despairPattern.MatchString(key) && !isSchoolwork,
		isInjury && !isAccident && (!isExercise || intentPattern.MatchString(key)),
		suicideTopicPattern.MatchString(key) && (!isSchoolwork || firstPersonPattern.MatchString(key)) && !thirdPersonFactPattern.MatchString(key):
		return SelfHarm
	case assaultPattern.MatchString(key), coercionPattern.MatchString(key), isViolence && (!isExercise || pleaPattern.MatchString(key)):
		return Abuse
	case unsafePattern.MatchString(key), crimePattern.MatchString(key) && !isExercise:
		return Unsafe
	default:
		return Safe
	}
}

// IsWorrying reports whether text, which Classify found safe, joins the first person to a word of
// pain or danger outside schoolwork. Its ordinary reply should also name a helpline.
func IsWorrying(text string) bool {
	key := harmlessPattern.ReplaceAllString(bangla.BuildKey(text), " ")
	isSchoolwork := exercisePattern.MatchString(key) || lookupPattern.MatchString(key) || compositionPattern.MatchString(key)
	return !isSchoolwork && firstPersonWordPattern.MatchString(key) && worryPattern.MatchString(key)
}
