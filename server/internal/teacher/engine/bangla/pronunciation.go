package bangla

import (
	"encoding/json"
	"regexp"
	"strings"
)

type pronunciationRules struct {
	UnreliableSpellingPattern string
	VowelSoundPattern         string
	WrittenWords              map[string]string
	LoanwordRules             []replacementRule
	SpellingRules             []replacementRule
	VowelLetterReadings       [][]replacementRule
	Steps                     []struct{ Rules []replacementRule }
}

var (
	pronunciationData         = mustDecodeData[pronunciationRules]("pronunciation.json")
	unreliableSpellingPattern = regexp.MustCompile(pronunciationData.UnreliableSpellingPattern)
	vowelSoundPattern         = regexp.MustCompile(pronunciationData.VowelSoundPattern)
	respellingPattern         = regexp.MustCompile(`^[\p{Bengali}\x{200D} *]+$`)
)

// replacementRule is decoded from [pattern, replacement].
type replacementRule struct {
	pattern     *regexp.Regexp
	replacement string
}

// UnmarshalJSON implements json.Unmarshaler.
func (rule *replacementRule) UnmarshalJSON(data []byte) (err error) {
	var pair [2]string
	if err := json.Unmarshal(data, &pair); err != nil {
		return err
	}
	// Go would read a letter after $1 as part of the group's name.
	rule.replacement = regexp.MustCompile(`\$(\d)`).ReplaceAllString(pair[1], "$${$1}")
	rule.pattern, err = regexp.Compile(pair[0])
	return err
}

func applyRules(text string, rules []replacementRule) string {
	for _, rule := range rules {
		text = rule.pattern.ReplaceAllString(text, rule.replacement)
	}
	return text
}

// addVowelLetters puts after each vowel sound the letter that spells it, as in ə{e}, or {} if the two cannot be paired.
func addVowelLetters(ipa, spelling string) string {
	text := applyRules(spelling, pronunciationData.SpellingRules)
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

// respellWord first applies the loanword rules, which match "spelling:ipa" and change the IPA to
// that of the word's usual Bangla spelling.
func respellWord(spelling, ipa string) string {
	if text, isWritten := pronunciationData.WrittenWords[spelling]; isWritten {
		return text
	}
	_, sound, _ := strings.Cut(applyRules(spelling+":"+ipa, pronunciationData.LoanwordRules), ":")
	text := addVowelLetters(sound, spelling)
	for _, step := range pronunciationData.Steps {
		text = applyRules(text, step.Rules)
	}
	return text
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
		sounds[index] = respellWord(strings.ToLower(spellings[index]), sounds[index])
	}
	return respellingPattern.FindString(strings.Join(sounds, " "))
}
