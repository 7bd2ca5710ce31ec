package engine

import "strings"

var (
	smallNumbers = strings.Fields(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
		sixteen seventeen eighteen nineteen`)
	tens   = strings.Fields(`zero ten twenty thirty forty fifty sixty seventy eighty ninety`)
	scales = []struct {
		value int
		name  string
	}{{1_000_000, "million"}, {1000, "thousand"}, {100, "hundred"}}
)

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
