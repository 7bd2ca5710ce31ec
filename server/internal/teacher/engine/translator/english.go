package translator

import (
	"regexp"
	"slices"
	"strings"
)

// Each verb has its past tense and, where that differs, its past participle.
var irregularVerbs = parseIrregularVerbs(`be:was:been bite:bit:bitten hang:hung hit:hit blow:blew:blown become:became:become break:broke:broken bring:brought build:built buy:bought
	catch:caught come:came:come cost:cost cut:cut do:did:done draw:drew:drawn drink:drank:drunk drive:drove:driven eat:ate:eaten
	fall:fell:fallen feed:fed feel:felt find:found fly:flew:flown forget:forgot:forgotten forgive:forgave:forgiven get:got
	give:gave:given go:went:gone grow:grew:grown have:had hear:heard hold:held hurt:hurt keep:kept know:knew:known learn:learnt leave:left
	lend:lent let:let lie:lay:lain lose:lost make:made meet:met pay:paid put:put read:read ride:rode:ridden rise:rose:risen run:ran:run
	say:said see:saw:seen sell:sold send:sent set:set sew:sewed:sewn show:showed:shown sing:sang:sung sit:sat sleep:slept speak:spoke:spoken
	spend:spent stand:stood sweep:swept swim:swam:swum take:took:taken teach:taught tell:told think:thought throw:threw:thrown
	understand:understood misunderstand:misunderstood wake:woke:woken wear:wore:worn win:won withdraw:withdrew:withdrawn write:wrote:written`)

var (
	doublingVerbs     = strings.Fields("cancel chat cut drop forget get hit let plan put quarrel run set sit stop swim travel win")
	consonantYRegexp  = regexp.MustCompile(`[^aeiou]y$`)
	vowelSoundRegexp  = regexp.MustCompile(`\ba ([aeioAEIO]|u[^nst]|un[^i]|hour|honest|NGO|SSC|HSC)`)
	negativeShortener = strings.NewReplacer("cannot", "can't", "will not", "won't", "am not", "aren't", " not", "n't")
)

func parseIrregularVerbs(text string) map[string][]string {
	formsByVerb := map[string][]string{}
	for item := range strings.FieldsSeq(text) {
		forms := strings.Split(item, ":")
		formsByVerb[forms[0]] = forms[1:]
	}
	return formsByVerb
}

func hasAnySuffix(text string, suffixes ...string) bool {
	return slices.ContainsFunc(suffixes, func(suffix string) bool { return strings.HasSuffix(text, suffix) })
}

func capitalise(text string) string {
	return strings.ToUpper(text[:1]) + text[1:]
}

func addSuffixS(word string) string {
	switch {
	case consonantYRegexp.MatchString(word):
		return word[:len(word)-1] + "ies"
	case hasAnySuffix(word, "s", "x", "ch", "sh"), word == "go", word == "do":
		return word + "es"
	default:
		return word + "s"
	}
}

// getSuffixStem returns verb as it is spelt before -ed and -ing.
func getSuffixStem(verb string) string {
	if slices.Contains(doublingVerbs, verb) {
		return verb + verb[len(verb)-1:]
	}
	return strings.TrimSuffix(verb, "e")
}

func formatPast(verb string) string {
	if forms, isIrregular := irregularVerbs[verb]; isIrregular {
		return forms[0]
	}
	if consonantYRegexp.MatchString(verb) {
		return verb[:len(verb)-1] + "ied"
	}
	return getSuffixStem(verb) + "ed"
}

func formatPastParticiple(verb string) string {
	if forms, isIrregular := irregularVerbs[verb]; isIrregular {
		return forms[len(forms)-1]
	}
	return formatPast(verb)
}

func formatPresentParticiple(verb string) string {
	switch {
	case strings.HasSuffix(verb, "ie"):
		return strings.TrimSuffix(verb, "ie") + "ying"
	case verb == "be", strings.HasSuffix(verb, "ee"):
		return verb + "ing"
	default:
		return getSuffixStem(verb) + "ing"
	}
}

// agreement is the person and number of an English subject.
type agreement int

const (
	agreementFirst agreement = iota
	agreementSingular
	agreementPlural
)

func conjugatePresent(verb string, subject agreement) string {
	switch {
	case verb == "be":
		return [...]string{"am", "is", "are"}[subject]
	case subject != agreementSingular:
		return verb
	case verb == "have":
		return "has"
	default:
		return addSuffixS(verb)
	}
}

func conjugatePast(verb string, subject agreement) string {
	if verb == "be" && subject == agreementPlural {
		return "were"
	}
	return formatPast(verb)
}

// englishTense is a form of the English verb group.
type englishTense int

const (
	presentSimple englishTense = iota
	presentContinuous
	presentPerfect
	presentPerfectContinuous
	pastSimple
	pastContinuous
	usedTo
	future
	shall
	should
	imperative
)

// buildVerbGroup returns the auxiliary, which a question moves, and the verbs after it. A simple
// tense has "do" only if needsAuxiliary is true.
func buildVerbGroup(verb string, tense englishTense, subject agreement, needsAuxiliary bool) (auxiliary, rest string) {
	conjugate := conjugatePresent
	if tense == pastSimple || tense == pastContinuous || tense == usedTo {
		conjugate = conjugatePast
	}
	switch {
	case verb == "can" && tense == pastSimple:
		return "could", ""
	case verb == "can", verb == "should", verb == "may", verb == "must":
		return verb, ""
	case tense == presentContinuous, tense == pastContinuous:
		return conjugate("be", subject), formatPresentParticiple(verb)
	case tense == presentPerfect:
		return conjugate("have", subject), formatPastParticiple(verb)
	case tense == presentPerfectContinuous:
		return conjugate("have", subject), "been " + formatPresentParticiple(verb)
	case tense == future:
		return "will", verb
	case tense == shall:
		return "shall", verb
	case tense == should:
		return "should", verb
	case tense == usedTo && !needsAuxiliary:
		return "", "used to " + verb
	case verb == "be":
		return conjugate(verb, subject), ""
	case needsAuxiliary:
		return conjugate("do", subject), verb
	default:
		return "", conjugate(verb, subject)
	}
}

func negateAuxiliary(auxiliary string, isQuestion bool) string {
	negative := strings.Replace(auxiliary+" not", "can not", "cannot", 1)
	if isQuestion {
		return negativeShortener.Replace(negative)
	}
	return negative
}

// finishSentence fixes "a" before a vowel sound, and adds the capital and the final mark.
func finishSentence(text string, isQuestion bool) string {
	text = capitalise(vowelSoundRegexp.ReplaceAllString(text, "an $1"))
	if isQuestion {
		return text + "?"
	}
	return text + "."
}
