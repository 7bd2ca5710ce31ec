package request

import (
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// The conversation levels. SameLevel and HarderLevel are relative to the last topic.
const (
	HarderLevel = -1
	SameLevel   = 0
	EasyLevel   = 1
	MediumLevel = 2
	HardLevel   = 3
)

var (
	invitationPattern = bangla.CompilePattern(
		`(let'?s|let us|can we|shall we|can i|i want to|i wanna|i would like to|i'd like to) (have an? (\w+ )?(conversation|chat|talk)|talk|chat|do (a |some )?conversation)`,
		`(let'?s|let us|can we|shall we) (speak|practi[sc]e)`, `(talk|speak|chat|practi[sc]e)( \w+){0,3} (to|with) (me|you)`, `^(please )?(start|begin)( a| the)? (conversation|chat)$`,
		`conversation (practi[sc]e|kor\w+|কর\S*)`, `^conversation$`, `(amake|আমাকে) (\S+ ){0,3}(proshno|question|প্রশ্ন) (kor(o|en|un)|কর(ো|েন|ুন))`, `^(please )?ask me (\w+ ){0,3}questions?`, `mock (interview|viva)`, `(take|conduct) my (\w+ )?(interview|viva)`,
		`(interview|viva|speaking|spoken|ইন্টারভিউ|ভাইভা) (\w+ )?(practi[sc]e|প্র্যাকটিস|প্রাকটিস) (kor(te|bo|a[ow]|an)\w*|কর(তে|ব|া)\S*)`, `practi[sc]e (a |an |my |for )?(job )?interview`,
		`(amar|আমার) (\S+ )?(interview|viva|ইন্টারভিউ|ভাইভা) (nao|naw|nin|nen|নাও|নিন|নেন)`,
		`(amar|tomar|apnar|আমার|তোমার|আপনার) (sh?athe|s[oa]nge|সাথে|সঙ্গে) (\S+ ){0,3}(kotha|golpo|কথা|গল্প|practi[sc]e|chat)`,
		`^(cholo|cholen|aso|চলো|চলুন|চলেন|আসুন) (\S+ ){0,3}(kotha|golpo|কথা|গল্প)`, `^(aro |আরও |আরো )?(another|next|new|change( the)?|harder|easier|onno|kothin|sh?ohoj|অন্য|কঠিন|সহজ) (topic|বিষয়)( dao| den| দাও| দিন)?$`,
	)
	// "How do I say: can I talk to you?" and "a conversation between two friends" invite nothing.
	nonInvitationPattern = bangla.CompilePattern(`between|dialogue|banglay|বাংলায়|^how|how (can|do|should) i|manager|kivabe|kibhabe|কীভাবে|কিভাবে|translat\w+|meaning|mane|মানে|অনুবাদ`,
		`(english|ইংরেজি\S*)( e| te)? (ki|কী|কি)|(er|এর) (english|ইংরেজি)`,
		`(kotha|কথা) (bole|bolche|bolse|বলে|বলছে|বলেন না)|(nobody|no ?one|not|\w+n't|dont|doesnt|didnt|wont|never) (\w+ ){0,2}(talk|speak)`)

	// "How do I practise with you?" is answered by starting.
	practiceQuestionPattern = bangla.CompilePattern(`(tomar|apnar|তোমার|আপনার) (sh?athe|s[oa]nge|সাথে|সঙ্গে) (\S+ ){0,3}(practi[sc]e|প্র্যাকটিস|চর্চা)`, `practi[sc]e( \w+){0,2} with you`)

	levelPatterns = []struct {
		level   int
		pattern *bangla.Pattern
	}{
		{HarderLevel, bangla.CompilePattern(`harder`)},
		{HardLevel, bangla.CompilePattern(`hard|difficult|advanced|kothin|কঠিন`)},
		{MediumLevel, bangla.CompilePattern(`medium|intermediate|মাঝারি`)},
		{EasyLevel, bangla.CompilePattern(`easy|easier|simple|beginner|sh?ohoj|সহজ`)},
	}
	// These words of an invitation are also the keywords of a topic.
	invitationWordRemover = strings.NewReplacer(" call ", " ", " way ", " ", " day ", " ", " দিন ", " ")

	stopPattern = bangla.CompilePattern(`^(ok |please )?(stop|enough|finish|quit|exit|thamo|thak|bondho koro|থামো|থামুন|থাক|বন্ধ কর\S*)( \w+){0,2}$`)
	helpPattern = bangla.CompilePattern(`^(help|hint|example|sample)( me| please)?$`, `^(sorry |sir )*(i )?(do not|don't|dont|not|cannot|can't|cant) (know|understand|say|answer|remember)( (the|your|this|it|that|question|answer|sir|sorry))*$`,
		`^(sorry |sir )*((i have )?no idea|(i am |i'm )?not sure|idk|sorry|pardon|what|why|what do you mean|(please |can you )?(repeat|say (it |that )?again)( please)?)( sir)?$`, `what (should|can|do) i (say|answer|write)$`,
		`^(\S+ ){0,2}(ki bolbo|ki likhbo|jani ?na|pari ?na|parchi na|কী বলব\S*|কি বলব\S*|জানি না|পারি না|পারছি না)$`)
	// questionBackPattern has a question's word order, which "When I am free, I read" lacks.
	questionBackPattern = bangla.CompilePattern(`^(what's|(what|who|where|when|why|how|which) (\w+ ){0,2}(is|are|do|does|did|can|will|about) (you|your|it|the|this|that)|why you|(do|did|are|can|have|will|would) you|and you$)`)

	introductionPattern = bangla.CompilePattern(openingWords + `(my name( is)?|myself|my self|i( am|'m) (from|\w+ (and )?(i am |i'm )?from)|i( am|'m) \w+ i (am|live|read|study|work)) \w+`)
	// verbBeforeFromPattern resembles "I am Rina from Feni".
	verbBeforeFromPattern = bangla.CompilePattern(`^i( am|'m) (\w+(ing|ed)|suffer|work|come|far|away|absent|free|back|different) from`)
	englishWordPattern    = bangla.CompilePattern(`i|my|myself|is|am|are|we|the`)
	banglaNameRegexp      = regexp.MustCompile(`^(?:(?:hi|hello|sir) )?(?:amar naa?m|আমার নাম) (\S+)`)
	ownNameRegexp         = regexp.MustCompile(`^(?i:my name is|myself) ([A-Za-z]+)(?:[.,]|$)`)
	nameRegexp            = regexp.MustCompile(`\b(?i:my name is|myself|my self) ((?:(?i:md|mst|mr|mrs)\.? )?[A-Za-z]+)|\bI(?: am|'m) ([A-Z][a-z]+)\b`)
)

// recogniseInvitation reads "Let's have a conversation" and "amar sathe english e kotha bolo".
func recogniseInvitation(msg message) []Request {
	isInvitation := invitationPattern.MatchString(msg.key) && !nonInvitationPattern.MatchString(msg.key)
	isPracticeQuestion := practiceQuestionPattern.MatchString(msg.key) && !msg.isTranslationRequest()
	if !isInvitation && !isPracticeQuestion {
		return nil
	}
	invitation := Request{Kind: ConversationStart, Text: invitationWordRemover.Replace(" " + msg.key + " "), Level: SameLevel}
	for _, candidate := range levelPatterns {
		if candidate.pattern.MatchString(msg.key) {
			invitation.Level = candidate.level
			break
		}
	}
	return []Request{invitation}
}

// recogniseConversationTurn reads what a learner says to the teacher's question, unless it is a request of its own.
func recogniseConversationTurn(msg message) []Request {
	isRequest := msg.isInterrogative() && (msg.isAboutLearning() || msg.aspect != AspectNone) || msg.isTranslationRequest() && !msg.isEnglish ||
		msg.aspect != AspectNone && msg.end-msg.start == 1 && msg.isAboutLearning() || strings.Contains(msg.text, ":") && checkRequestPattern.MatchString(msg.key)
	switch {
	case !msg.context.IsInConversation:
		return nil
	case stopPattern.MatchString(msg.key):
		return []Request{{Kind: SmallTalk, Text: SmallTalkStop}}
	case findSmallTalk(msg) == SmallTalkFarewell:
		return nil
	case helpPattern.MatchString(msg.key), !msg.isEnglish && msg.isFollowUp():
		return []Request{{Kind: ConversationHelp}}
	case isRequest || !msg.isEnglish && msg.isAboutLearning():
		return nil
	case msg.mayBeEnglish() && questionBackPattern.MatchString(msg.key):
		return []Request{{Kind: ConversationQuestion, Text: msg.text}, {Kind: ConversationAnswer, Text: msg.text}}
	case msg.mayBeEnglish():
		return []Request{{Kind: ConversationAnswer, Text: msg.text, Name: findSubmatch(ownNameRegexp, msg.text)}}
	default:
		return []Request{{Kind: ConversationHelp, Text: msg.text}}
	}
}

// recogniseIntroduction reads "My name is Rahim. I am from Cumilla.".
func recogniseIntroduction(msg message) []Request {
	if parts := banglaNameRegexp.FindStringSubmatch(msg.key); parts != nil && !msg.isInterrogative() && !msg.isAboutLearning() {
		return []Request{{Kind: Translation, Text: msg.text}, {Kind: Introduction, Name: parts[1]}}
	}
	if !msg.mayBeEnglish() || !introductionPattern.MatchString(msg.key) || verbBeforeFromPattern.MatchString(msg.key) || checkRequestPattern.MatchString(msg.key) || msg.isTranslationRequest() ||
		msg.isAboutLearning() && msg.isInterrogative() {
		return nil
	}
	introduction := Request{Kind: Introduction, Text: msg.text}
	if parts := nameRegexp.FindStringSubmatch(msg.text); parts != nil {
		introduction.Name = parts[1] + parts[2]
	}
	return []Request{introduction}
}

func findSubmatch(pattern *regexp.Regexp, text string) string {
	if parts := pattern.FindStringSubmatch(text); parts != nil {
		return parts[1]
	}
	return ""
}

// mayBeEnglish is more lenient than isEnglish, for text in which names and places are expected.
func (msg message) mayBeEnglish() bool {
	return msg.isEnglish || !bangla.HasLetter(msg.text) && !romanisedPattern.MatchString(msg.key) && englishWordPattern.MatchString(msg.key)
}
