package workplace

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// numberSlot stands for any whole number, in both languages of a rule.
const numberSlot = "#"

var (
	numberRegexp  = regexp.MustCompile(`^\d+$`)
	digitReplacer = strings.NewReplacer(strings.Split("0,০,1,১,2,২,3,৩,4,৪,5,৫,6,৬,7,৭,8,৮,9,৯", ",")...)
	// referenceRegexp captures a slot of a rule's Bangla, and the form that it takes there.
	referenceRegexp = regexp.MustCompile(`#|\{(\w+)(?::(\w+))?\}`)
	vowelSignRegexp = regexp.MustCompile(`[া-ৌ]$`)
)

// filling is the Bangla of the words that fill a slot.
type filling struct{ className, textBn string }

type match struct {
	textBn  string
	isFound bool
}

// matcher remembers each result for one text, which bounds its work.
type matcher struct {
	classes grammar
	matches map[[2]string]match
}

func newMatcher(classes grammar) *matcher {
	return &matcher{classes: classes, matches: map[[2]string]match{}}
}

// matchClass returns the Bangla of the first wording of the class that accounts for all of words.
func (matcher *matcher) matchClass(className string, words []string) (string, bool) {
	key := strings.Join(words, " ")
	if className == numberSlot {
		return digitReplacer.Replace(key), numberRegexp.MatchString(key)
	}
	class := matcher.classes[className]
	if textBn, isListed := class.banglaByKey[key]; isListed {
		return textBn, true
	}
	matchKey := [2]string{className, key}
	if known, isKnown := matcher.matches[matchKey]; isKnown {
		return known.textBn, known.isFound
	}
	// A rule that starts with its own class must not match the same words again.
	matcher.matches[matchKey] = match{}
	for _, candidate := range class.rules {
		if fillings, isMatched := matcher.matchElements(candidate.elements, words); isMatched {
			textBn := fillSlots(candidate.textBn, fillings)
			matcher.matches[matchKey] = match{textBn, true}
			return textBn, true
		}
	}
	return "", false
}

// matchElements gives each slot the longest run of words that lets the rest match.
func (matcher *matcher) matchElements(elements, words []string) ([]filling, bool) {
	if len(elements) == 0 {
		return nil, len(words) == 0
	}
	if !isSlot(elements[0]) {
		if len(words) == 0 || words[0] != elements[0] {
			return nil, false
		}
		return matcher.matchElements(elements[1:], words[1:])
	}
	className := strings.Trim(elements[0], "{}?")
	for length := len(words); length >= 0; length-- {
		textBn, isFilled := "", strings.HasSuffix(elements[0], "?")
		if length > 0 {
			textBn, isFilled = matcher.matchClass(className, words[:length])
		}
		if !isFilled {
			continue
		}
		if rest, isMatched := matcher.matchElements(elements[1:], words[length:]); isMatched {
			return append([]filling{{className, textBn}}, rest...), true
		}
	}
	return nil, false
}

// fillSlots uses the fillings of one class in their order.
func fillSlots(template string, fillings []filling) string {
	return referenceRegexp.ReplaceAllStringFunc(template, func(reference string) string {
		parts := referenceRegexp.FindStringSubmatch(reference)
		index := slices.IndexFunc(fillings, func(slot filling) bool { return slot.className == parts[1] || slot.className == reference })
		textBn := fillings[index].textBn
		fillings = slices.Delete(fillings, index, index+1)
		return inflectLastWord(textBn, parts[2])
	})
}

// inflectLastWord gives a noun its genitive, or a verb the honorific form of a tense.
func inflectLastWord(textBn, form string) string {
	switch {
	case form == "":
		return textBn
	case form == "gen" && vowelSignRegexp.MatchString(textBn):
		return textBn + "র"
	case form == "gen":
		return textBn + "ের"
	}
	start := strings.LastIndex(textBn, " ") + 1
	for _, verb := range bangla.ListVerbForms(textBn[start:]) {
		if verb.Tense == form && (verb.Person == "honorific" || verb.Person == "") {
			return textBn[:start] + verb.Text
		}
	}
	panic(fmt.Sprintf("%q does not end with a verb that has form=%s", textBn, form))
}
