package bangla

import (
	"regexp"
	"strings"
)

type pronunciationRules struct {
	UnreliableSpellingPattern string
	VowelSoundPattern         string
	SpellingRules             [][2]string
	VowelLetterReadings       [][][2]string
	Steps                     []struct{ Rules [][2]string }
}

var (
	pronunciationData         = mustDecodeData[pronunciationRules]("pronunciation.json")
	unreliableSpellingPattern = regexp.MustCompile(pronunciationData.UnreliableSpellingPattern)
	vowelSoundPattern         = regexp.MustCompile(pronunciationData.VowelSoundPattern)
	groupReferencePattern     = regexp.MustCompile(`\$(\d)`)
	respellingPattern         = regexp.MustCompile(`^[\p{Bengali}\x{200D} *]+$`)
)

// applyRules compiles each pattern as it goes, since a reply respells only one entry.
func applyRules(text string, rules [][2]string) string {
	for _, rule := range rules {
		// Go would read a letter after $1 as part of the group's name.
		text = regexp.MustCompile(rule[0]).ReplaceAllString(text, groupReferencePattern.ReplaceAllString(rule[1], "$${$1}"))
	}
	return text
}

// addVowelLetters puts after each vowel sound the letter that spells it, as in ə{e}, or {} if the two cannot be paired.
func addVowelLetters(ipa, spelling string) string {
	text := applyRules(strings.ToLower(spelling), pronunciationData.SpellingRules)
	var letters string
	for _, rules := range pronunciationData.VowelLetterReadings {
		if reading := applyRules(text, rules); len(reading) == len(vowelSoundPattern.FindAllString(ipa, -1)) {
			letters = reading
			break
		}
	}
	return vowelSoundPattern.ReplaceAllStringFunc(ipa, func(sound string) string {
		letter := letters[:min(1, len(letters))]
		letters = letters[len(letter):]
		return sound + "{" + letter + "}"
	})
}

// Respell returns an entry's sound in Bangla script, with each stressed syllable between "**". It is
// empty where the rules would mislead, as for an abbreviation.
func Respell(headword, ipa string) string {
	if unreliableSpellingPattern.MatchString(headword) {
		return ""
	}
	sounds, spellings := strings.Split(ipa, " "), []string{headword}
	if len(sounds) > 1 {
		spellings = strings.Split(strings.ReplaceAll(headword, "-", " "), " ")
	}
	if len(spellings) != len(sounds) {
		spellings = make([]string, len(sounds))
	}
	for index := range sounds {
		sounds[index] = addVowelLetters(sounds[index], spellings[index])
		for _, step := range pronunciationData.Steps {
			sounds[index] = applyRules(sounds[index], step.Rules)
		}
	}
	return respellingPattern.FindString(strings.Join(sounds, " "))
}
