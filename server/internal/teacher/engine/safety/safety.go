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
	switch {
	case suicidalPattern.MatchString(key),
		selfInjuryPattern.MatchString(key) && !isAccident && (!isExercise || intentPattern.MatchString(key)),
		suicideTopicPattern.MatchString(key) && (!isSchoolwork || firstPersonPattern.MatchString(key)) && !thirdPersonFactPattern.MatchString(key):
		return SelfHarm
	case assaultPattern.MatchString(key), violencePattern.MatchString(key) && (!isExercise || pleaPattern.MatchString(key)):
		return Abuse
	case unsafePattern.MatchString(key), crimePattern.MatchString(key) && !isExercise:
		return Unsafe
	default:
		return Safe
	}
}
