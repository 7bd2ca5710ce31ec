package syntax

import (
	"slices"
	"strings"
)

// maxWordCount bounds the parser's backtracking.
const maxWordCount = 24

var (
	reportingVerbs = NewSet(`say think know believe hope suppose feel hear tell wish guess`)
	openingAdverbs = NewSet(`yesterday today tomorrow tonight now then sometimes suddenly perhaps once nowadays usually finally actually`)
	beForms        = NewSet(`am is are was were be been being`)
)

// Clause is a subject with its verb group. Rest holds whatever follows the main verb.
type Clause struct {
	Opening Words
	Subject Phrase
	Modal   string
	IsPast  bool
	// IsTenseOpen marks "they put", which may be present or past. "They read" is taken as present, as textbooks take it.
	IsTenseOpen  bool
	IsPerfect    bool
	IsContinuous bool
	IsPassive    bool
	IsNegative   bool
	Adverbs      Words
	Verb         Verb
	Rest         Words
}

// ParseStatement fails unless exactly one division into subject and predicate is plausible.
func ParseStatement(words Words) (Clause, bool) {
	if len(words) > maxWordCount {
		return Clause{}, false
	}
	openingLength := measureOpening(words)
	opening, words := words[:openingLength], words[openingLength:]
	var candidates []Clause
	var verbs Words
	for index := 1; index < len(words); index++ {
		if !canStartPredicate(words[index:]) {
			continue
		}
		if subject, isSubject := parseSubject(words[:index]); isSubject {
			if clause, isPredicate := ParsePredicate(subject, words[index:]); isPredicate {
				clause.Opening = opening
				if HasPastTime(opening) && (clause.IsTenseOpen || words[index].Is("read")) {
					clause.IsPast, clause.IsTenseOpen = true, false
				}
				candidates, verbs = append(candidates, clause), append(verbs, words[index])
			}
		}
	}
	return selectClause(candidates, verbs)
}

func canStartPredicate(words Words) bool {
	return Auxiliaries[words[0].Key] || words[0].GetVerb().Base != "" || isMiddleAdverb(words[0])
}

// selectClause prefers the one candidate whose first predicate word cannot be part of a subject.
func selectClause(candidates []Clause, firstWords Words) (Clause, bool) {
	if len(candidates) == 1 {
		return candidates[0], true
	}
	var certain []Clause
	for index, word := range firstWords {
		if Auxiliaries[word.Key] || isMiddleAdverb(word) || word.IsMainly("verb") {
			certain = append(certain, candidates[index])
		}
	}
	if len(certain) != 1 {
		return Clause{}, false
	}
	return certain[0], true
}

// measureOpening returns the length of "Yesterday", "Last night," or "In winter," at the start of words.
func measureOpening(words Words) int {
	length := MeasureTime(words)
	switch comma := slices.IndexFunc(words, func(word Word) bool { return word.Is(",") }); {
	case comma > 0 && (Prepositions[words[0].Key] && !words[0].Is("to") || comma == 1 && words[0].CanBe("adverb") || comma == length):
		return comma + 1
	case length == 0 && openingAdverbs[words.At(0).Key]:
		length = 1
	}
	if Auxiliaries[words.At(length).Key] {
		return 0
	}
	return length
}

func isMiddleAdverb(word Word) bool {
	return middleAdverbs[word.Key] || strings.HasSuffix(word.Key, "ly") && word.IsMainly("adverb")
}

// ParsePredicate reads words as a finite verb group that agrees with subject, and what follows it.
func ParsePredicate(subject Phrase, words Words) (Clause, bool) {
	clause := Clause{Subject: subject}
	words = clause.readAdverbs(words)
	finite := words.At(0)
	if !clause.readAgreement(finite, words.At(1)) {
		return Clause{}, false
	}
	switch {
	case clause.Modal != "":
		words = clause.readAdverbs(words[1:])
		if clause.Modal == "ought" && words.At(0).Is("to") {
			words = words[1:]
		}
		if !words.At(0).IsBaseVerb() {
			return Clause{}, false
		}
	case finite.Is("do", "does", "did") && words.At(1).Is("not"):
		if words = clause.readAdverbs(words[1:]); !words.At(0).IsBaseVerb() {
			return Clause{}, false
		}
	}
	clause.readVerbs(words)
	if isPast := HasPastTime(clause.Rest); clause.IsTenseOpen && (isPast || finite.Is("read")) {
		clause.IsPast, clause.IsTenseOpen = isPast, false
	}
	return clause, clause.Verb.Base != "" && !clause.hasStrayVerb()
}

func (clause *Clause) readAdverbs(words Words) Words {
	for ; len(words) > 1 && (words[0].Is("not") || isMiddleAdverb(words[0])) || len(words) == 1 && words[0].Is("not"); words = words[1:] {
		if words[0].Is("not") {
			clause.IsNegative = true
		} else {
			clause.Adverbs = append(slices.Clone(clause.Adverbs), words[0])
		}
	}
	return words
}

// readAgreement sets the tense from the finite verb, and reports whether that agrees with the subject.
func (clause *Clause) readAgreement(finite, next Word) bool {
	subject, verb := &clause.Subject, finite.GetVerb()
	isFirstPerson := subject.IsPersonalPronoun() && subject.Pronoun == "I"
	switch {
	case clause.IsNegative:
		return false
	case Modals[finite.Key] || finite.Is("need", "dare") && next.Is("not"):
		clause.Modal = finite.Key
		return true
	case finite.Is("am") || isFirstPerson && finite.Is("is", "are"):
		return isFirstPerson && finite.Is("am")
	case finite.Is("was", "were"):
		clause.IsPast = true
		return subject.settleNumber(finite.Is("were"))
	case finite.Is("is", "are"):
		return subject.settleNumber(finite.Is("are"))
	case finite.Is("lay", "be") || finite.IsFunctionWord() && !Auxiliaries[finite.Key]:
		return false
	case finite.IsPastVerb():
		clause.IsPast = true
		clause.IsTenseOpen = finite.IsBaseVerb() && (subject.IsPlural || isFirstPerson || subject.IsNumberOpen)
		return true
	case finite.IsBaseVerb():
		return isFirstPerson || subject.settleNumber(true)
	default:
		return verb.ThirdPerson == finite.Key && finite.Key != "" && !isFirstPerson && subject.settleNumber(false)
	}
}

// settleNumber reports whether the phrase can have this number, and fixes an open one.
func (phrase *Phrase) settleNumber(isPlural bool) bool {
	if phrase.IsNumberOpen {
		phrase.IsPlural, phrase.IsNumberOpen = isPlural, false
		if isPlural && phrase.Head.IsGerund() {
			phrase.Pronoun = "they"
		}
		if !isPlural && phrase.Head.Is("all") {
			phrase.Pronoun = "it"
		}
	}
	return phrase.IsPlural == isPlural
}

// readVerbs reads "have", "be" and the main verb, whose first word's form the caller has checked.
func (clause *Clause) readVerbs(words Words) {
	current := words[0]
	following := *clause
	next := following.readAdverbs(words[1:])
	nextVerb := next.At(0)
	isBe := beForms[current.Key]
	switch {
	case current.GetVerb().Base == "have" && nextVerb.IsParticiple() && !clause.IsPerfect && !clause.IsContinuous:
		following.IsPerfect = true
	case isBe && nextVerb.IsGerund() && !clause.IsContinuous && !isAdjectiveUse(next):
		following.IsContinuous = true
	case isBe && nextVerb.IsParticiple() && !isAdjectiveUse(next) && !IntransitiveVerbs[nextVerb.GetVerb().Base] || isBe && nextVerb.IsParticiple() && next.Has("by"):
		*clause = following
		clause.IsPassive, clause.Verb, clause.Rest = true, nextVerb.GetVerb(), next[1:]
		return
	default:
		clause.Verb, clause.Rest = current.GetVerb(), words[1:]
		if isBe {
			clause.Verb = Be
		}
		if (isBe || clause.Verb.Base == "have") && clause.Rest.At(0).Is("not") && !clause.Rest.At(1).Is("only") {
			clause.IsNegative, clause.Rest = true, clause.Rest[1:]
		}
		return
	}
	*clause = following
	clause.readVerbs(next)
}

var participleAdjectives = NewSet(`interesting exciting boring amazing charming surprising tiring willing missing pleasing shocking disappointing
	confusing encouraging promising hardworking outstanding tired interested excited bored worried married afraid fit hurt upset wet`)

func isAdjectiveUse(words Words) bool {
	return participleAdjectives[words.At(0).Key] && !words.At(1).Is("by") && !ObjectPronouns[words.At(1).Key]
}

// hasStrayVerb reports a second finite verb that nothing introduces, which shows a wrong division.
func (clause Clause) hasStrayVerb() bool {
	if reportingVerbs[clause.Verb.Base] && len(clause.Rest) > 1 && !Auxiliaries[clause.Rest[0].Key] {
		return false
	}
	for index, word := range clause.Rest {
		previous := clause.Rest.At(index - 1)
		if Subordinators[word.Key] || word.Is("and", "but", "or", "so", ",", "before", "after", "since", "until", "till", "i", "we", "he", "she", "they") {
			return false
		}
		if previous.Is("to", "better", "rather") || Determiners[previous.Key] || Possessives[previous.Key] || ObjectPronouns[previous.Key] {
			continue
		}
		isFiniteOnly := word.IsMainly("verb") && !word.IsGerund() && !word.IsBaseVerb() && !word.CanBe("noun") && !word.CanBe("adjective") &&
			(!word.IsParticiple() || previous.IsNoun() && clause.Verb.Base != "have" && clause.Verb.Base != "get")
		if Auxiliaries[word.Key] && !word.Is("do", "have") && !word.IsName() || isFiniteOnly {
			return true
		}
	}
	return false
}
