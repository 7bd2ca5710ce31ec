package engine

import (
	"fmt"
	"strings"
)

const (
	yearText              = "As a year (সাল হলে), say **%s**."
	unsupportedNumberText = "I can write only a whole number of up to nine digits in words (নয় অঙ্ক পর্যন্ত পূর্ণসংখ্যা কথায় লিখতে পারি). " +
		"Read a phone number digit by digit, a decimal with *point* (2.5 is *two point five*), % as *per cent*, and a minus sign as *minus*. " +
		"1/2 is *a half*, 1/4 is *a quarter*, and 3/4 is *three quarters*."
	minYear, maxYear = 1100, 2099
)

var (
	smallNumbers = strings.Fields(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
		sixteen seventeen eighteen nineteen`)
	tens   = strings.Fields(`zero ten twenty thirty forty fifty sixty seventy eighty ninety`)
	scales = []struct {
		value int
		name  string
	}{{1_000_000, "million"}, {1000, "thousand"}, {100, "hundred"}}
)

// describeNumber adds the reading as a year where number has no unit and could be one.
func describeNumber(number int, unit string) answer {
	text := formatTranslation(spellNumber(number) + unit)
	if unit != "" || number < minYear || number > maxYear || spellYear(number) == spellNumber(number) {
		return createAnswer(TypeTranslation, text)
	}
	return createAnswer(TypeTranslation, text, fmt.Sprintf(yearText, spellYear(number)))
}

// spellYear reads a four-digit year in two halves: "nineteen seventy-one".
func spellYear(year int) string {
	century, remainder := spellNumber(year/100), year%100
	switch {
	case year%1000 < 10:
		return spellNumber(year)
	case remainder == 0:
		return century + " hundred"
	case remainder < 10:
		return century + " oh " + spellNumber(remainder)
	default:
		return century + " " + spellNumber(remainder)
	}
}

// spellNumber writes a number from 0 to 999,999,999 in British English: "three hundred and fifty".
func spellNumber(number int) string {
	for _, scale := range scales {
		if number < scale.value {
			continue
		}
		words, remainder := spellNumber(number/scale.value)+" "+scale.name, number%scale.value
		switch {
		case remainder == 0:
			return words
		case remainder < 100:
			return words + " and " + spellNumber(remainder)
		default:
			return words + " " + spellNumber(remainder)
		}
	}
	switch {
	case number < len(smallNumbers):
		return smallNumbers[number]
	case number%10 == 0:
		return tens[number/10]
	default:
		return tens[number/10] + "-" + smallNumbers[number%10]
	}
}
