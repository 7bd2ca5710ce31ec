package translator

import (
	"slices"
	"strings"
)

// isStartOfDuration is true for "২০১৯ সাল থেকে".
func isStartOfDuration(adjunct phrase) bool {
	return adjunct.grammaticalCase == "from" && yearRegexp.MatchString(adjunct.english)
}

// isLongAbsence is true for "চার মাস বেতন পাই না". With hours, the same form states a habit: "আট ঘণ্টা ঘুমাই না".
func (current *clause) isLongAbsence() bool {
	hasShortSpan := slices.ContainsFunc(current.adjuncts, func(adjunct phrase) bool {
		return strings.Contains(adjunct.english, "hour") || strings.Contains(adjunct.english, "minute")
	})
	return current.getBanglaTense() == "present" && current.isNegative() && !current.hasAdjunct("habit") && !hasShortSpan
}

// hasDuration reports whether the clause says how long something has been going on.
func (current *clause) hasDuration() bool {
	isOngoing := slices.Contains([]string{"presentContinuous", "negativePerfect"}, current.getBanglaTense()) ||
		current.isVerbless() || current.isLongAbsence()
	return slices.ContainsFunc(current.adjuncts, func(adjunct phrase) bool {
		return adjunct.hasAny("duration") || isStartOfDuration(adjunct) || adjunct.hasAny("span") && (adjunct.grammaticalCase == "during" || adjunct.grammaticalCase == caseBare && isOngoing)
	})
}

func (current *clause) hasTime(direction, grammaticalCase string) bool {
	return slices.ContainsFunc(current.adjuncts, func(adjunct phrase) bool {
		return adjunct.hasAny(direction) || adjunct.hasAny("span") && adjunct.grammaticalCase == grammaticalCase
	})
}

func (current *clause) hasQuestionWord() bool {
	return current.getValue("wh") != "" || slices.ContainsFunc(current.listPhrases(), func(part phrase) bool { return part.hasAny("wh") })
}

// chooseTense returns false where the time words contradict the verb, or no English tense fits.
func (current *clause) chooseTense() (englishTense, bool) {
	isPast, isFuture := current.hasTime("past", "before"), current.hasTime("future", "after")
	if current.isImperative {
		return imperative, !isPast && !current.hasDuration()
	}
	switch current.getBanglaTense() {
	case "present", "presentContinuous":
		tense, isValid := current.choosePresentTense(isFuture)
		return tense, isValid && !isPast
	case "presentPerfect", "negativePerfect":
		tense, isValid := current.choosePerfectTense(isPast)
		return tense, isValid && !isFuture
	case "future":
		return current.chooseFutureTense(), !isPast && !current.hasDuration()
	case "pastContinuous":
		if !current.hasAny("state", "result") {
			return pastContinuous, !isFuture
		}
	case "pastHabitual":
		// With a modal or a negative this form is usually conditional, and "করতে" is usually an infinitive.
		return usedTo, !isFuture && current.inner == nil && current.verb != "can" && !current.isNegative() && !current.finiteVerb.hasAny("familiar")
	}
	if current.hasWord("just") && current.getBanglaTense() == "past" {
		return presentPerfect, !isFuture && !isPast
	}
	if current.hasAny("continuous") {
		return pastContinuous, !isFuture
	}
	return pastSimple, !isFuture && !current.hasAdjunct("now")
}

func (current *clause) choosePresentTense(isFuture bool) (englishTense, bool) {
	isState := current.hasAny("state", "result") || current.verb == "be" || current.verb == "can"
	isContinuous := current.getBanglaTense() == "presentContinuous" && !isState || current.hasAny("continuous")
	switch {
	case current.hasAny("past"):
		return pastSimple, true
	case current.hasAny("perfect"):
		return presentPerfect, true
	case current.hasDuration() && (isState || current.isNegative()):
		return presentPerfect, current.verb != "can"
	case current.hasDuration():
		return presentPerfectContinuous, true
	case isContinuous:
		return presentContinuous, true
	case current.finiteVerb.lemma == lemmaHas:
		return presentSimple, !current.hasAdjunct("habit")
	case isState, current.hasAny("timetable"), current.hasWord("let's"):
		return presentSimple, true
	default:
		// Bangla also uses the simple present for an intention, which English does not.
		return presentSimple, !isFuture && !current.hasAdjunct("now", "today")
	}
}

func (current *clause) choosePerfectTense(isPast bool) (englishTense, bool) {
	isDated := isPast || current.hasAdjunct("clock", "weekday", "month", "early") && !slices.ContainsFunc(current.adjuncts, isStartOfDuration) || slices.ContainsFunc(current.adjuncts, func(adjunct phrase) bool {
		isOpenPeriod := adjunct.hasAny("today", "now", "repeat", "duration") || strings.HasPrefix(adjunct.english, "th") && !adjunct.hasAny("datedPart")
		return adjunct.hasAny("time") && !isOpenPeriod
	})
	isUpToNow := current.hasDuration() || current.hasWord("ever") || current.hasWord("still") || current.hasWord("just") || current.hasWord("before") || current.hasWord("already")
	switch {
	case current.verb == "can":
		return pastSimple, current.isNegative() && !isUpToNow
	case isDated:
		return pastSimple, !current.hasAdjunct("now")
	case current.hasDuration():
		return presentPerfect, true
	case current.hasAny("result"):
		return presentSimple, true
	case current.hasAny("ongoing"):
		return presentContinuous, !isUpToNow
	case isUpToNow:
		return presentPerfect, true
	case current.isNegative(), current.hasAny("simple"), current.hasQuestionWord(), current.hasAdjunct("vehicle", "span", "manner"):
		return pastSimple, true
	default:
		return presentPerfect, true
	}
}

func (current *clause) chooseFutureTense() englishTense {
	subject := current.subjectNoun.english
	switch {
	case current.hasAny("need"):
		return presentSimple
	case !current.isQuestion || current.isNegative() || subject != "I" && subject != "we" || !current.finiteVerb.hasAny("first"):
		return future
	case current.verb == "receive", current.verb == "get" && current.predicate.predicate != "off [{1}]", current.hasWord("when") && subject == "we":
		return future
	case current.hasQuestionWord():
		return should
	default:
		return shall
	}
}
