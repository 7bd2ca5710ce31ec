package engine

import (
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const addressWords = `( (sir|teacher|madam|moyna|vai|bhai|স্যার|ভাই|ময়না|আপনাকে|so much|very much|a lot|there))*$`

var (
	greetingPattern = bangla.CompilePattern(
		`^(hi+|hello|hey|good (morning|afternoon|evening)|as+alamu? ?[ao]?laikum|salam|হাই|হ্যালো|আসসালামু আলাইকুম|সালাম|নমস্কার)`+addressWords,
		`^(who are you|what can you do|help|তুমি কে|আপনি কে|tumi ke)`+addressWords,
	)
	thanksPattern   = bangla.CompilePattern(`^(ok |okay |অনেক )?(thanks|thank you|ok|okay|bye|ধন্যবাদ|আচ্ছা|ঠিক আছে|বুঝেছি|dhonnobad)` + addressWords)
	offTopicPattern = bangla.CompilePattern(
		`cricket|football|match|score|world cup|weather|election|vote|politic\w*|minister|president|movie|song|joke|recipe|biryani|bitcoin|price`,
		`^\d+ \d+|girlfriend|boyfriend|python|javascript|code|maths?|physics|chemistry|equation|capital of|medicine|horoscope|free fire|pubg|facebook|tiktok`,
		`(ক্রিকেট|ফুটবল|খেলা|আবহাওয়া|নির্বাচন|ভোট|রাজনী|প্রধানমন্ত্রী|সিনেমা|নাটক|কৌতুক|জোকস|রান্না|রেসিপি|বিরিয়ানি|প্রেম|অঙ্ক|অংক|গণিত|রাজধানী|ওষুধ|ফেসবুক)\S*`,
		`গান|দাম|আয়|khela\w*|ranna|dam|prem|gaan`,
	)
)

func answerSmallTalk(asked question) (answer, bool) {
	if thanksPattern.MatchString(asked.key) {
		return answer{Reply: Reply{Type: TypeRedirect, Text: thanksText}}, true
	}
	return answer{Reply: Reply{Type: TypeRedirect, Text: joinParagraphs(greetingText, suggestionText)}}, greetingPattern.MatchString(asked.key)
}

// answerBareText infers the request from text that names none: a word, a sentence, or a question
// about something other than English.
func (engine *Engine) answerBareText(asked question) (answer, bool) {
	if found, isFound := engine.defineTerm(asked.key, aspectMeaning); isFound {
		return found, true
	}
	isOffTopic := asked.isInterrogative() && offTopicPattern.MatchString(asked.key)
	if found, isFound := engine.translateSentence(asked.key); isFound && !asked.isEnglish && !isOffTopic {
		return found, true
	}
	switch {
	case asked.key == "":
		return answer{}, false
	case len(asked.words) == 1:
		return engine.defineApproximately(asked.key, asked)
	case asked.isInterrogative() || strings.ContainsAny(asked.text, "+=×"):
		reply := Reply{Type: TypeRedirect, Text: joinParagraphs(offTopicText, suggestionText)}
		// English words inside a Bangla question are usually its topic.
		hasEnglishTerm := bangla.HasLetter(asked.text) && englishRunRegexp.MatchString(asked.text)
		return answer{Reply: reply}, !asked.isAboutLearning() && (isOffTopic || !hasEnglishTerm && engine.findExplanation(asked, relatedScore) == nil)
	case asked.isEnglish:
		return answer{Reply: Reply{Type: TypeNoErrorFound, Text: noErrorText}}, engine.checker.HasVerb(asked.text) && len(asked.words) > 2
	case asked.isAboutLearning() || !bangla.HasLetter(asked.text):
		return answer{}, false
	default:
		return engine.glossWords(asked.key)
	}
}
