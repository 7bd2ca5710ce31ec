package translator

import "slices"

// preferVerbalNoun removes the commands among readings if a verbal noun fits the spelling as well.
// পড়া is "reading" far more often than it is the intimate command of পড়ানো, "teach".
func preferVerbalNoun(readings []phrase) []phrase {
	index := slices.IndexFunc(readings, func(reading phrase) bool { return reading.hasAny("tense=verbalNoun") })
	if index < 0 {
		return readings
	}
	verbalNounCost := readings[index].cost
	return slices.DeleteFunc(readings, func(reading phrase) bool { return reading.hasAny("tense=imperative") && reading.cost >= verbalNounCost })
}
