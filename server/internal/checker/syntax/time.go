package syntax

// lastFinishedYear is the latest year that "in ..." is taken to put in the past.
const lastFinishedYear = "2026"

// Setting is the time of the passage around a sentence.
type Setting int

// The settings.
const (
	PresentSetting Setting = iota
	// UnclearSetting has past verbs nearby, but too few to call it a story.
	UnclearSetting
	// EndingSetting follows a story, with no past verb after it. It may be a general remark.
	EndingSetting
	PastSetting
)

// findSettings returns the setting of each of a text's sentences, from the tenses of the others.
func findSettings(sentences []*Sentence) []Setting {
	tenses := make([]tense, len(sentences))
	for index, sentence := range sentences {
		tenses[index] = sentence.getTense()
	}
	settings := make([]Setting, len(sentences))
	// pastWeight rises with each past sentence, and falls with each one in the present.
	pastWeight := 0
	// A paragraph that opens in the past may still be there after a sentence such as "They always quarrel".
	opensInPast := false
	for index, current := range tenses {
		if sentences[index].Passage.StartsParagraph {
			pastWeight = min(pastWeight, 1)
		}
		if index == 0 || sentences[index].Passage.StartsParagraph {
			opensInPast = current == markedPastTense
		}
		nextTense := noTense
		for _, following := range tenses[index+1 : min(len(tenses), index+4)] {
			if following != noTense && (nextTense == noTense || following >= pastTense && nextTense == presentTense) {
				nextTense = following
			}
		}
		switch {
		case pastWeight == 0 && current == noTense && index+1 < len(tenses) && tenses[index+1] == pastTense:
			settings[index] = UnclearSetting
		case pastWeight == 0 && current == noTense && opensInPast:
			settings[index] = UnclearSetting
		case pastWeight == 0 && current < pastTense:
		case current == markedPresentTense:
			settings[index] = UnclearSetting
		case current == presentTense && nextTense < pastTense:
			settings[index] = UnclearSetting
		case current == markedPastTense, pastWeight >= 1 && (nextTense >= pastTense || current == pastTense):
			settings[index] = PastSetting
		// One past sentence between present ones is an aside, not a story.
		case pastWeight > tenseWeights[markedPastTense], pastWeight == tenseWeights[markedPastTense] && nextTense == noTense:
			settings[index] = EndingSetting
		default:
			settings[index] = UnclearSetting
		}
		pastWeight = max(0, min(4, pastWeight+tenseWeights[current]))
	}
	return settings
}

// tense is what one sentence shows about the time of its passage.
type tense int

const (
	// noTense includes "we go", which a learner may write for either time.
	noTense tense = iota
	presentTense
	markedPresentTense
	pastTense
	markedPastTense
)

var tenseWeights = map[tense]int{presentTense: -1, markedPresentTense: -3, pastTense: 1, markedPastTense: 3}

func (sentence *Sentence) getTense() tense {
	var hasPast, hasPresent, hasMarker bool
	isQuoted := sentence.Passage.StartsInQuotation
	for index := range sentence.Tokens {
		token := &sentence.Tokens[index]
		isQuoted = isQuoted != token.Is(`"`, "“", "”")
		if isQuoted {
			continue
		}
		hasMarker = hasMarker || token.Is("FINITE") && sentence.hasPresentMarker(index)
		// A date of birth or of founding starts no story.
		isPast := token.Is("CLEAR_PAST", "could") &&
			(token.Is("FINITE") && !token.Is("SUBORDINATE") || sentence.At(index-1).Is("there"))
		hasPast = hasPast || isPast && !sentence.At(index+1).Is("born", "established", "founded", "built")
		hasPresent = hasPresent || token.Is("FINITE") && token.Is("S_VERB", "PRESENT_BE", "can", "@STATE_VERB") &&
			!token.Is("CLEAR_PAST") ||
			token.Is("is", "are")
	}
	opensStory := sentence.At(0).Is("once") &&
		(sentence.At(1).Is("upon", "there", "their", "a", ",") && !sentence.At(2).Is("PERIOD")) ||
		sentence.At(0).Is("yesterday") && sentence.At(1).Is("was") ||
		sentence.At(0).Is("one") && sentence.At(1).Is("day", "DAY_PART") && !sentence.Has("will", "@want", "@hope")
	switch {
	case opensStory, sentence.Has("AT_FINISHED_TIME") && !sentence.Has("YEAR", "now"):
		return markedPastTense
	case hasPast:
		return pastTense
	case hasMarker:
		return markedPresentTense
	case hasPresent:
		return presentTense
	default:
		return noTense
	}
}

func (sentence *Sentence) labelTimes() {
	for index := range sentence.Tokens {
		sentence.Tokens[index].setLabel("FINISHED_TIME", sentence.isFinishedTime(index))
	}
	isQuestion, isQuoted := sentence.At(len(sentence.Tokens)-1).Is("?"), sentence.Passage.StartsInQuotation
	for index := range sentence.Tokens {
		token := &sentence.Tokens[index]
		isQuoted = isQuoted != token.Is(`"`, "“", "”") || token.Is(":")
		if token.Is("FINITE") {
			token.setLabel("AT_FINISHED_TIME", sentence.hasFinishedTime(index))
		}
		if token.Is("FINITE", "BE") && !isQuoted && !isQuestion {
			sentence.labelStoryTime(index)
		}
	}
}

func (sentence *Sentence) labelStoryTime(verbIndex int) {
	verb, setting := &sentence.Tokens[verbIndex], sentence.Passage.Setting
	// "He often shout" fits either time, so only a word for the present settles it.
	verb.setLabel("MAY_BE_PAST", setting != PresentSetting &&
		!sentence.hasBetween(0, len(sentence.Tokens), "now", "nowadays", "today", "will", "should"))
	if sentence.hasPresentMarker(verbIndex) {
		return
	}
	if !verb.Is("FINITE") {
		verb.setLabel("INSIDE_PAST_STORY", setting == PastSetting && sentence.At(verbIndex-1).Is("there"))
		return
	}
	verb.setLabel("INSIDE_PAST_STORY", setting >= EndingSetting && sentence.isPassingState(verbIndex))
	// "People walk barefoot" states a custom as often as an event.
	if verb.Is("@TIMELESS_VERB", "MODAL") ||
		verb.Is("BASE_VERB") && sentence.At(verb.Subject.Start).Is("people") && !sentence.Has("CLEAR_PAST") ||
		verb.Is("say") && sentence.At(verbIndex-1).Is("people") {
		return
	}
	lacksEnding := verb.Is("BASE_VERB") && (verb.Is("DISAGREES") || sentence.At(verb.Subject.Head.End-1).Is("GROUP"))
	isNarrated := setting == PastSetting && (verb.Is("PERSONAL_SUBJECT") || lacksEnding) ||
		setting == EndingSetting && verb.Is("PERSONAL_SUBJECT") && verb.Is("BASE_VERB")
	verb.setLabel("IN_PAST_STORY", isNarrated && !verb.Is("SUBORDINATE"))
	verb.setLabel("BESIDE_PAST", sentence.isBesidePast(verbIndex))
}

// hasPresentMarker looks before the verb, and after it as far as the next verb.
func (sentence *Sentence) hasPresentMarker(verbIndex int) bool {
	end := verbIndex + 1
	for end < len(sentence.Tokens) && !sentence.At(end).Is("FINITE") && (!sentence.At(end).Is("to") || !sentence.At(end+1).Is("VERB")) {
		end++
	}
	return sentence.hasBetween(0, end, "PRESENT_MARKER") ||
		sentence.hasBetween(end, len(sentence.Tokens), "will", "should", "must", "if")
}

// isPassingState finds "we are tired" and "he has no money", but not "he is a doctor".
func (sentence *Sentence) isPassingState(verbIndex int) bool {
	verb, complement := sentence.At(verbIndex), sentence.At(sentence.skip(verbIndex+1, 1, "DEGREE", "not", "all"))
	isWriter := sentence.At(verb.Subject.Start).Is("i", "you")
	switch {
	case verb.Is("@be"):
		return verb.Is("PERSONAL_SUBJECT") && complement.Is("FEELING", "ING_VERB", "PARTICIPLE", "MOSTLY_VERB", "nervous") &&
			(!isWriter || !complement.Is("sorry", "sure", "glad", "proud", "ING_VERB")) ||
			sentence.At(verb.Subject.Start).Is("it") && sentence.hasBetween(verbIndex, verbIndex+5, "DAY_PART", "day", "raining")
	case verb.Is("@have"):
		return verb.Is("PERSONAL_SUBJECT") && (complement.Is("no", "to", "MEAL") || complement.Is("PARTICIPLE") && !isWriter)
	default:
		return verb.Is("PERSONAL_SUBJECT") &&
			(verb.Is("can", "@do", "@want", "@know", "@live") && !isWriter ||
				verb.Is("can") && sentence.At(verbIndex+1).Is("not") && !sentence.Has("@forget") ||
				verb.Is("SUBORDINATE") && !verb.Is("@TIMELESS_VERB", "MODAL", "S_VERB"))
	}
}

func (sentence *Sentence) isFinishedTime(index int) bool {
	token, previous, next := sentence.At(index), sentence.At(index-1), sentence.At(index+1)
	if previous.Is("PREPOSITION", "DETERMINER", "@bring", "@recall", "POSSESSIVE", "than", "as") &&
		(!previous.Is("in", "on", "during") || !token.Is("last")) {
		return false
	}
	return token.Is("yesterday", "ago") || token.Is("last") && next.Is("TIME_NOUN") ||
		token.Is("in") && next.Is("the") && sentence.At(index+2).Is("past") &&
			!sentence.At(index+3).Is("NUMBER", "few", "@PERIOD", "tense") && token.Is("START") ||
		token.Is("at") && next.Is("that") && sentence.At(index+2).Is("time") && sentence.Passage.Setting != PresentSetting ||
		token.Is("in") && next.Is("YEAR") && next.Key <= lastFinishedYear
}

// hasFinishedTime looks in the verb's own clause, and in an introduction to the sentence.
func (sentence *Sentence) hasFinishedTime(verbIndex int) bool {
	verb := sentence.At(verbIndex)
	if sentence.hasBetween(0, len(sentence.Tokens), "since") {
		return false
	}
	start := verb.Subject.Start
	if !verb.Is("SUBORDINATE", "COORDINATED") && sentence.hasBetween(0, start, "FINISHED_TIME") && sentence.isIntroduction(start) {
		return true
	}
	for index := verbIndex + 1; !sentence.At(index).Is("PUNCTUATION", "FINITE", "SUBJECT_START", "WH", "that", "COORDINATOR", "than", "like", "as"); index++ {
		if sentence.At(index).Is("FINISHED_TIME") {
			return true
		}
		// The time may belong to a participle after a noun: "the bridge built last year".
		if sentence.At(index).Is("PARTICIPLE", "ING_VERB") && sentence.At(index-1).Is("NOUN", "PREPOSITION") {
			return false
		}
	}
	return false
}

// isBesidePast looks at the finite verbs just before and after the one at verbIndex.
func (sentence *Sentence) isBesidePast(verbIndex int) bool {
	verb := sentence.At(verbIndex)
	for _, step := range []int{-1, 1} {
		index := verbIndex + step
		for index >= 0 && index < len(sentence.Tokens) && !sentence.At(index).Is("FINITE") {
			index += step
		}
		other := sentence.At(index)
		if !other.Is("FINITE") || !sentence.isNarratedPast(index) {
			continue
		}
		if other.Subject == verb.Subject || sentence.isTimeClause(index) != sentence.isTimeClause(verbIndex) &&
			!verb.Is("S_VERB") && verb.Is("PERSONAL_SUBJECT") {
			return !verb.Is("SUBORDINATE") || sentence.isTimeClause(verbIndex)
		}
		// A correct -s form may state a lasting fact beside a past event.
		isJoined := sentence.hasBetween(min(index, verbIndex), max(index, verbIndex), "and", "but", "so", "then")
		if isJoined && step < 0 && !other.Is("SUBORDINATE") && !verb.Is("SUBORDINATE", "S_VERB") &&
			(verb.Is("PERSONAL_SUBJECT") || verb.Is("DISAGREES")) {
			return true
		}
	}
	return false
}

// isNarratedPast rules out participles, as in "He is tired and bored", and "used to", which
// contrasts the past with the present.
func (sentence *Sentence) isNarratedPast(verbIndex int) bool {
	verb := sentence.At(verbIndex)
	mayBeParticiple := verb.Is("PARTICIPLE") &&
		(verb.Is("COORDINATED") && verb.Is("CAN_BE_ADJECTIVE") ||
			!verb.Is("PERSONAL_SUBJECT") && !sentence.At(verbIndex+1).Is("PHRASE_START"))
	return verb.Is("CLEAR_PAST", "could") && !mayBeParticiple && !verb.Is("used") && !sentence.At(verbIndex+1).Is("born")
}

func (sentence *Sentence) isTimeClause(verbIndex int) bool {
	return sentence.At(sentence.At(verbIndex).Subject.Start-1).Is("when", "while", "after", "before")
}
