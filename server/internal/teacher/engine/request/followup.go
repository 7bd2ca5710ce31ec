package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

const defaultExampleCount = 3

var (
	followUpWords = bangla.SplitWords(`again detail details further simply simpler easier easy easily understand not don't dont didn't didnt can't cannot
		still few them why thanks ok get clear clearly confused sorry way but it's many types kinds first second third last prokar koto প্রকার কত
		আরও আরো আরেকটা আরেকটি আরেকটু আরেকবার আবার বুঝিনি বুঝলাম বুঝি বুঝিয়ে বোঝান বোঝাও বুঝান বুঝাও বুঝাই বুঝতে বুঝছি বুঝতেছি বুঝতেসি পারিনি পারছি পারলাম না নাই
		সহজ সহজে ভাবে সহজভাবে বিস্তারিত ব্যাখ্যা কয়েকটা আমি কেন দেখান দেখাও কিছুই ঠিক ভালো এখনো তো
		aro arekta arektu arekbar abar bujhini bujlam bujhlam bujhi buji bujhte bujte bujhiye bujhai bujhao bujhan bujhaw bujhay parlam parchi parini
		na nai ni sohoj shohoj sohoje vabe bhabe koyekta ami keno kichui kisu kisui valo bhalo ekhono dekhao bistarito`)
	exampleCounts = map[string]int{
		"1": 1, "১": 1, "one": 1, "another": 1, "arekta": 1, "আরেকটা": 1, "আরেকটি": 1,
		"2": 2, "২": 2, "two": 2, "duita": 2, "duto": 2, "দুটি": 2, "দুটো": 2, "দুইটা": 2,
		"3": 3, "৩": 3, "three": 3, "tinta": 3, "তিনটি": 3, "তিনটা": 3,
		"4": 4, "৪": 4, "four": 4, "charta": 4, "চারটি": 4, "চারটা": 4,
		"5": 5, "৫": 5, "five": 5, "pachta": 5, "পাঁচটি": 5, "পাঁচটা": 5, "10": 5, "১০": 5,
	}
	counterRemover = strings.NewReplacer("ta", "", "ti", "", "টা", "", "টি", "")

	morePattern        = bangla.CompilePattern(`more|another|আরও|আরো|আরেকটা|আরেকটি|aro|arekta`)
	examplePattern     = bangla.CompilePattern(`examples?|উদাহরণ\S*|udah[oa]ron|(in|make|another|more) (a )?sentences?|(বাক্য|sentence) (বানা|তৈরি|দি|দা|দে|bana|dao|daw|den|din)\S*`)
	explanationPattern = bangla.CompilePattern(
		`again|details?|explain|simpl(er?|y)|easier|understand|get it|clear|confused|why|types|kinds|prokar|প্রকার|bangla\w*|bengali`,
		`আবার|আরেকবার|(বু|বো)[ঝজ]\S*|সহজ\S*|বিস্তারিত|ব্যাখ্যা|বাংলা\S*|কেন|abar|buj\w+|sh?ohoj\w*|bistarito|keno`,
	)
	lastWordClassRegexp  = regexp.MustCompile(`^(?:er|ei?tar|atar|its|এর|এটার) (noun|verb|adjective|adverb)(?: form)?(?: (?:ki|hobe|কী|কি|হবে))*$`)
	banglaMeaningPattern = bangla.CompilePattern(`^((er|ei?tar|এর|এটার) )?(bangla|বাংলা)( (ortho|mane|meaning|onubad|অর্থ|মানে|অনুবাদ|ta|ki|hobe|কী|কি|হবে|d[ae][ow]|den|din|kore|koro|bolo|bolen|দাও|দিন|বলুন))+$`)
	reasonPattern        = bangla.CompilePattern(`^(ekhane |এখানে )?((keno|কেন) \S+|\S+ (keno|কেন))( (holo|hobe|hoy|bosbe|boslo|হলো?|হবে|বসলো?|বসবে))?$`, `^why (not )?\S+( here)?$`,
		`^(tahole|তাহলে) (sh?othik|thik|সঠিক|ঠিক)\S* (\S+ )?(ki|konta|কী|কি)( \S+)?$`)
	doubtPattern          = bangla.CompilePattern(`^(are you |tumi |apni )?sure$`)
	englishQuestionRegexp = regexp.MustCompile(`(?i)^(what|how|can|do|did|are) (\w+ )?(you|i|we) \w+`)
	referencePattern      = bangla.CompilePattern(`it|its|this|that|^(এর|er|and|আর|ar)|এটা\S*|এটি\S*|ওটার|শব্দট\S*|ei?ta\w*`)
)

// parseCount reads "3", "৩টা" and "tinta", and returns 0 for any other word.
func parseCount(word string) int {
	return max(exampleCounts[word], exampleCounts[counterRemover.Replace(word)])
}

// isFollowUp reports whether the message asks for something but names no subject of its own.
func (msg message) isFollowUp() bool {
	hasSubject := slices.ContainsFunc(msg.words, func(word string) bool {
		return !slices.Contains(frameWords, word) && !slices.Contains(followUpWords, word) && parseCount(word) == 0
	})
	sentence := msg.sentenceToTranslate
	// "What do you do এর বাংলা কী" has only frame words.
	isTranslation := toEnglishPattern.MatchString(msg.key) && strings.Contains(sentence, " ") || !msg.isEnglish && englishQuestionRegexp.MatchString(sentence)
	if hasSubject || isTranslation || grammarTermPattern.MatchString(msg.key) && !referencePattern.MatchString(msg.key) {
		return false
	}
	isShortRequest := msg.aspect != AspectNone && (referencePattern.MatchString(msg.key) || len(msg.listTerms()) == 0 && len(msg.words) <= 3)
	return isShortRequest || msg.wantsExamples() || explanationPattern.MatchString(msg.key) && !frameTermRegexp.MatchString(msg.key)
}

func (msg message) wantsExamples() bool {
	return examplePattern.MatchString(msg.key) || morePattern.MatchString(msg.key) && !explanationPattern.MatchString(msg.key) && msg.aspect == AspectNone
}

// recogniseReference reads a follow-up whose words could also be a subject of their own: "bangla ortho dao".
func recogniseReference(msg message) []Request {
	switch wordClass := findSubmatch(lastWordClassRegexp, msg.key); {
	case msg.context.PreviousMessage == "":
		return nil
	case wordClass != "":
		return []Request{{Kind: RelatedForm, Category: wordClass}}
	case banglaMeaningPattern.MatchString(msg.key):
		return []Request{{Kind: SentenceMeaning}, {Kind: Clarification}, {Kind: NothingToAdd}}
	case doubtPattern.MatchString(msg.key):
		return []Request{{Kind: Reason}, {Kind: SmallTalk, Text: SmallTalkComplaint}}
	case reasonPattern.MatchString(msg.key):
		return []Request{{Kind: Reason}}
	default:
		return nil
	}
}

func recogniseFollowUp(msg message) []Request {
	if !msg.isFollowUp() {
		return nil
	}
	reading := Request{Kind: Clarification, Aspect: msg.aspect}
	if msg.wantsExamples() {
		reading = Request{Kind: MoreExamples, Count: msg.findExampleCount()}
	}
	switch {
	case msg.context.PreviousMessage != "":
		return []Request{reading, {Kind: NothingToAdd}}
	case reading.Kind == Clarification:
		return []Request{explain(retrieval.StrongScore), {Kind: MissingSubject}}
	default:
		return []Request{{Kind: MissingSubject}}
	}
}

func (msg message) findExampleCount() int {
	count := defaultExampleCount
	for _, word := range msg.words {
		if parsed := parseCount(word); parsed > 0 {
			count = parsed
		}
	}
	return count
}

// ExtractSentence returns the English sentence of an exercise, a check or a remark, or "".
func ExtractSentence(text string) string {
	text = bangla.Normalize(text)
	if exercise := parseExercise(text); exercise.Task != "" {
		return exercise.Sentence
	}
	if sentences := listSentences(message{text: text, key: bangla.BuildKey(text)}); len(sentences) == 1 {
		return sentences[0]
	}
	return ""
}

var instructionPattern = bangla.CompilePattern(`^(ebar|ekhon|now|এবার|এখন|make it|change it)`, `^\S+( \S+)? (kor(o|en|un)|banao|কর(ো|েন|ুন)|বানাও)$`)
