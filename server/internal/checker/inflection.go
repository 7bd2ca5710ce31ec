package checker

import (
	"strings"

	"moyna/server/internal/checker/lexicon"
	"moyna/server/internal/checker/syntax"
)

// fixFunction returns another form of word, or "" if there is none.
type fixFunction func(f *fixer, word string) string

// fixFunctions are the functions that a rule's fix and reason can call.
var fixFunctions = map[string]fixFunction{
	"base":              inflectAs(lexicon.Verb, lexicon.Base),
	"ing":               inflectAs(lexicon.Verb, lexicon.Gerund),
	"participle":        inflectAs(lexicon.Verb, lexicon.Participle),
	"singular":          inflectAs(lexicon.Noun, lexicon.Singular),
	"plural":            inflectAs(lexicon.Noun, lexicon.Plural),
	"positive":          inflectAs(lexicon.Adjective, lexicon.Positive),
	"comparative":       inflectAs(lexicon.Adjective, lexicon.Comparative),
	"superlative":       inflectAs(lexicon.Adjective, lexicon.Superlative),
	"present":           func(f *fixer, word string) string { return f.conjugate(word, false) },
	"past":              (*fixer).conjugateInPast,
	"agree":             (*fixer).conjugateInSameTense,
	"finite":            (*fixer).conjugateInContext,
	"same-form":         (*fixer).inflectLikeReplacedVerb,
	"adverb":            func(_ *fixer, word string) string { return findAdverb(word) },
	"capital":           func(_ *fixer, word string) string { return syntax.Capitalise(word) },
	"lower":             func(_ *fixer, word string) string { return strings.ToLower(word) },
	"owner":             func(_ *fixer, word string) string { return word + "'s" },
	"with-s":            func(_ *fixer, word string) string { return word + "s" },
	"without-s":         func(_ *fixer, word string) string { return removePluralEnding(word) },
	"subject":           translateWith("me I him he her she us we them they"),
	"object":            translateWith("i me he him she her we us they them you you"),
	"possessive":        translateWith("i my me my you your he his him his she her we our us our they their them their"),
	"reflexive":         translateWith("i myself we ourselves he himself she herself they themselves"),
	"other-gender":      translateWith("he she his her him her she he her his"),
	"apostrophe":        func(_ *fixer, word string) string { return restoreApostrophe(word) },
	"irregular":         (*fixer).findIrregularForm,
	"listed":            func(_ *fixer, word string) string { return findListedSpelling(word) },
	"spelling":          (*fixer).findCertainSpelling,
	"confused":          (*fixer).findCertainConfusedWord,
	"confused-guess":    (*fixer).findConfusedWord,
	"usual-preposition": (*fixer).findUsualPreposition,
	"sound-alike": translateWith("week weak right write by buy meat meet sea see see sea no know new knew leave live " +
		"parson person price prize piece peace cloths clothes loose lose quiet quite exiting exciting"),
	"without-ly":    func(_ *fixer, word string) string { return findAdjective(word) },
	"meaning":       func(_ *fixer, word string) string { return meaningsByWord[word] },
	"joined":        (*fixer).joinWithFirstWord,
	"plural-verb":   translateWith("is are was were"),
	"singular-verb": translateWith("are is were was"),
	"written-out": translateWith("u you ur your r are plz please pls please bcz because bcoz because coz because cuz because " +
		"thx thanks gud good ppl people"),
	"by-sound": translateWith("shud should wud would thay they totaly totally wasent wasn't dosent doesn't " +
		"becoz because peple people frend friend"),
	"as-verb": translateWith("advice advise success succeed belief believe choice choose life live breath breathe proof prove " +
		"loss lose weight weigh safe save effect affect effects affects bath bathe complaint complain relief relieve"),
	"as-noun": translateWith("advise advice affect effect affects effects believe belief choose choice breathe breath " +
		"prove proof succeed success lose loss live life complain complaint honest honesty beautiful beauty " +
		"important importance happy happiness successful success healthy health difficult difficulty different difference " +
		"proud pride hungry hunger angry anger"),
	"as-adjective": translateWith("success successful confidence confident beauty beautiful importance important " +
		"danger dangerous health healthy happiness happy difference different honesty honest intelligence intelligent " +
		"peace peaceful patience patient pride proud use useful harm harmful help helpful care careful nature natural"),
	"guess": (*fixer).findLikelySpelling,
}

var pastModals = map[string]string{"can": "could", "will": "would", "shall": "would", "may": "might"}

func findLexeme(word string, class lexicon.Class) *lexicon.Lexeme {
	return syntax.LabelWord(word).FindLexeme(class)
}

func inflectAs(class lexicon.Class, form lexicon.Form) fixFunction {
	return func(_ *fixer, word string) string { return findLexeme(word, class).Inflect(form) }
}

// translateWith maps the first word of each pair to the second.
func translateWith(pairs string) fixFunction {
	words, translations := strings.Fields(pairs), map[string]string{}
	for index := 0; index < len(words); index += 2 {
		translations[words[index]] = words[index+1]
	}
	return func(_ *fixer, word string) string { return translations[strings.ToLower(word)] }
}

func (f *fixer) conjugate(word string, isPast bool) string {
	agreement := syntax.UnknownAgreement
	if subject := f.findSubject(); subject != nil {
		agreement = subject.Agreement
	}
	return syntax.Conjugate(findLexeme(word, lexicon.Verb), agreement, isPast)
}

func (f *fixer) conjugateInPast(word string) string {
	if modal, isModal := pastModals[word]; isModal {
		return modal
	}
	return f.conjugate(word, true)
}

// conjugateInSameTense keeps the tense of the replaced verb.
func (f *fixer) conjugateInSameTense(word string) string {
	return f.conjugate(word, f.sentence.At(f.getSpan().Start).Is("CLEAR_PAST"))
}

// conjugateInContext takes the tense from the replaced verb, or else from the clause and the passage.
func (f *fixer) conjugateInContext(word string) string {
	verb := f.sentence.At(f.getSpan().Start)
	if verb.Is("CLEAR_PAST", "AT_FINISHED_TIME", "BESIDE_PAST", "IN_PAST_STORY") ||
		!verb.Is("FINITE") && f.sentence.Has("FINISHED_TIME") {
		return f.conjugate(word, true)
	}
	f.hasUnclearTense = verb.Is("MAY_BE_PAST") || !verb.Is("FINITE") && f.sentence.Passage.Setting != syntax.PresentSetting
	return f.conjugate(word, false)
}

// inflectLikeReplacedVerb gives word the form of the first verb in brackets.
func (f *fixer) inflectLikeReplacedVerb(word string) string {
	index := f.getSpan().Start
	model, previous := f.sentence.At(index), f.sentence.At(index-1)
	form := lexicon.Base
	switch {
	case model.Is("ING_VERB"):
		form = lexicon.Gerund
	case model.Is("ONLY_PARTICIPLE"), model.Is("PARTICIPLE") && previous.Is("HAVE", "ANY_BE"):
		form = lexicon.Participle
	case model.Is("CLEAR_PAST"):
		form = lexicon.Past
	case model.Is("S_VERB"):
		form = lexicon.ThirdPerson
	}
	return findLexeme(word, lexicon.Verb).Inflect(form)
}

func findAdverb(adjective string) string {
	if adjective == "good" {
		return "well"
	}
	for _, adverb := range []string{adjective + "ly", strings.TrimSuffix(adjective, "y") + "ily", strings.TrimSuffix(adjective, "e") + "y"} {
		if findLexeme(adverb, lexicon.Adverb) != nil {
			return adverb
		}
	}
	return ""
}

func removePluralEnding(word string) string {
	if stem, hasEnding := strings.CutSuffix(word, "ies"); hasEnding {
		return stem + "y"
	}
	return strings.TrimSuffix(word, "s")
}

// findIrregularForm corrects a regular ending on a word that does not take it: "buyed", "childs".
func (f *fixer) findIrregularForm(word string) string {
	pastForm := lexicon.Past
	if f.sentence.At(f.getSpan().Start-1).Is("HAVE", "ANY_BE") {
		pastForm = lexicon.Participle
	}
	for _, ending := range []string{"d", "ed", "s", "es"} {
		stem, hasEnding := strings.CutSuffix(strings.ToLower(word), ending)
		if !hasEnding || len(stem) < 2 || ending == "d" && !strings.HasSuffix(stem, "e") {
			continue
		}
		if last := len(stem) - 1; stem[last] == stem[last-1] && lexicon.Get().Find(stem) == nil {
			stem = stem[:last]
		}
		if form := findLexeme(stem, lexicon.Verb).Inflect(pastForm); strings.HasSuffix(ending, "d") && form != "" &&
			!strings.HasSuffix(form, "ed") {
			return form
		}
		if form := findLexeme(stem, lexicon.Noun).Inflect(lexicon.Plural); strings.HasSuffix(ending, "s") && form != "" &&
			(!strings.HasSuffix(form, "s") || strings.HasSuffix(form, "ves") ||
				strings.HasSuffix(form, "ies") && ending == "s" && strings.HasSuffix(stem, "y")) {
			return form
		}
	}
	return ""
}

// joinWithFirstWord returns the first word in brackets and word as one, if that is a familiar word.
func (f *fixer) joinWithFirstWord(word string) string {
	if joined := f.sentence.At(f.getSpan().Start).Key + word; lexicon.Get().Find(joined).Has(lexicon.Familiar) {
		return joined
	}
	return ""
}

func findAdjective(adverb string) string {
	for _, adjective := range []string{strings.TrimSuffix(adverb, "ly"), strings.TrimSuffix(adverb, "ily") + "y"} {
		if findLexeme(adjective, lexicon.Adjective) != nil {
			return adjective
		}
	}
	return ""
}
