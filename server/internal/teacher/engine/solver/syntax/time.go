package syntax

import "regexp"

const timeUnits = `(second|minute|hour|day|night|week|month|year|morning|afternoon|evening|summer|winter|spring|autumn|time|term|season|` +
	`monday|tuesday|wednesday|thursday|friday|saturday|sunday)s?`

const monthNames = `january|february|march|april|may|june|july|august|september|october|november|december`

var (
	timeRegexp = regexp.MustCompile(`^((yesterday|tomorrow)( morning| afternoon| evening| night)?|today|tonight|now|daily|everyday|` +
		`(last|next|every|this|that|each|all|one|the (previous|next|following)) ` + timeUnits + `|` +
		`(a few|\S+|\S+ hundred) ` + timeUnits + ` (ago|before|later)|long ago|(once|twice)( an? ` + timeUnits + `)?|(many|several|three|four|five) times)( |,|$)`)
	pastTimeRegexp = regexp.MustCompile(`\b(yesterday|ago|last (` + timeUnits + `|` + monthNames + `)|in (1\d\d\d|20[01]\d))\b`)
)

// MeasureTime returns the length of the time expression that words start with, such as "last night", or 0.
func MeasureTime(words Words) int {
	parts := timeRegexp.FindStringSubmatch(words.GetKey())
	if parts == nil {
		return 0
	}
	for length := 1; length < len(words); length++ {
		if words[:length].GetKey() == parts[1] {
			return length
		}
	}
	return len(words)
}

// HasPastTime reports whether words name a finished time.
func HasPastTime(words Words) bool {
	return pastTimeRegexp.MatchString(words.GetKey())
}
