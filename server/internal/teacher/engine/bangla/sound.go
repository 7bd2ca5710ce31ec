package bangla

import (
	"maps"
	"regexp"
	"slices"
	"strings"
)

const (
	maxVariantCount = 6
	virama          = "\u09CD"
)

var (
	romanisation = mustDecodeData[struct {
		Consonants, ConjunctConsonants, OtherLetters map[string][]string
		TypedSpellings                               [][2]string
		ConsonantClasses                             map[string]string
	}]("romanisation.json")
	letterRegexp         = compileLetterRegexp()
	typedSpellingRegexps = compileTypedSpellings()
	vowelSignRegexp      = regexp.MustCompile(`^[\x{09BE}-\x{09CD}]`)

	englishRegexp   = regexp.MustCompile(`[st]ion|ture|c[eiy]|ch|c|g[eiy]|gh`)
	englishSounds   = map[string]string{"sion": "sn", "tion": "sn", "ture": "sr", "ch": "s", "c": "k", "gh": ""}
	nonLetterRegexp = regexp.MustCompile(`[^a-z]`)
	aspirateRegexp  = regexp.MustCompile(`([^aeiouO ])h+`)
	glideRemover    = strings.NewReplacer("y", "", "w", "", "ng", "n")
	vowelRemover    = strings.NewReplacer("a", "", "e", "", "i", "", "o", "", "u", "", "h", "")
)

// compileLetterRegexp matches one letter, or one conjunct that has sounds of its own.
func compileLetterRegexp() *regexp.Regexp {
	letters := slices.SortedFunc(maps.Keys(romanisation.Consonants), func(first, second string) int {
		return len(second) - len(first)
	})
	return regexp.MustCompile(strings.Join(letters, "|") + "|.")
}

func compileTypedSpellings() []*regexp.Regexp {
	var regexps []*regexp.Regexp
	for _, spelling := range romanisation.TypedSpellings {
		regexps = append(regexps, regexp.MustCompile(spelling[0]))
	}
	return regexps
}

func removeRepeats(text string) string {
	return string(slices.Compact([]rune(text)))
}

func listSounds(letters []string, index int) []string {
	sounds, isConsonant := romanisation.Consonants[letters[index]]
	if !isConsonant {
		if sounds, isListed := romanisation.OtherLetters[letters[index]]; isListed {
			return sounds
		}
		return []string{""}
	}
	if weakSounds, isWeak := romanisation.ConjunctConsonants[letters[index]]; isWeak && index > 0 && letters[index-1] == virama {
		sounds = weakSounds
	}
	if index+1 < len(letters) && vowelSignRegexp.MatchString(letters[index+1]) {
		return sounds
	}
	sounds = slices.Clone(sounds)
	for soundIndex := range sounds {
		sounds[soundIndex] += "O"
	}
	return sounds
}

// ListRomanisations returns the ways to write normalized Bangla text in Latin letters, the usual one
// first. "O" is the inherent vowel, which people type as o, as a, or not at all.
func ListRomanisations(text string) []string {
	letters := letterRegexp.FindAllString(text, -1)
	variants := []string{""}
	for index := range letters {
		var extended []string
		for _, sound := range listSounds(letters, index) {
			for _, variant := range variants {
				extended = append(extended, variant+sound)
			}
		}
		variants = extended[:min(len(extended), maxVariantCount)]
	}
	for index, variant := range variants {
		variants[index] = removeRepeats(variant)
	}
	return variants
}

// RespellTyped rewrites lower-case romanised Bangla in the alphabet of ListRomanisations.
func RespellTyped(text string) string {
	for index, spellingRegexp := range typedSpellingRegexps {
		text = spellingRegexp.ReplaceAllString(text, romanisation.TypedSpellings[index][1])
	}
	return removeRepeats(text)
}

// Romanise returns the sounds of Bangla or romanised Bangla text in one reduced Latin alphabet,
// without the inherent vowel.
func Romanise(text string) string {
	if HasLetter(text) {
		text = ListRomanisations(text)[0]
	} else {
		text = RespellTyped(text)
	}
	text = aspirateRegexp.ReplaceAllString(text, "$1")
	for consonant, class := range romanisation.ConsonantClasses {
		text = strings.ReplaceAll(text, consonant, class)
	}
	return removeRepeats(nonLetterRegexp.ReplaceAllString(glideRemover.Replace(text), ""))
}

// BuildSoundKey is equal for a Bangla word and its usual romanisations: ভালো, bhalo and valo.
func BuildSoundKey(text string) string {
	return removeRepeats(strings.NewReplacer("a", "", "o", "").Replace(Romanise(text)))
}

// BuildConsonantKey is looser than BuildSoundKey: it keeps only the consonants.
func BuildConsonantKey(text string) string {
	return removeRepeats(vowelRemover.Replace(Romanise(text)))
}

// BuildLoanwordKey is equal for an English word and its spelling in the Bengali script:
// "preposition" and প্রিপজিশন.
func BuildLoanwordKey(word string) string {
	spelling := englishRegexp.ReplaceAllStringFunc(word, func(letters string) string {
		if sound, isListed := englishSounds[letters]; isListed {
			return sound
		}
		return strings.NewReplacer("c", "s", "g", "j").Replace(letters)
	})
	// English s is often voiced, and Bangla writes that sound as জ.
	return removeRepeats(strings.ReplaceAll(BuildConsonantKey(spelling), "j", "s"))
}
