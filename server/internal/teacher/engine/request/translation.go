package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	languageWords  = `(?:english|bangla|bengali|[ie]ngre[jz]i|ইংরে?া?জ[িী]|ইংলিশ|বাংলা)(?:\s?-?(?:te|e|a|y|তে|ে|এ|য়))?`
	translateWords = `(?:translat(?:e|ion)|onubad|অনুবাদ|ট্রান্সলে(?:ট|শন))`
	meaningWords   = `(?:meaning|maa?ne|ortho|মানে|অর্থ)`
	askWords       = `(?:ki|kii|hobe|hbe|hoy|ki[vb]h?abe|kemne|bol\w+|likh\w+|kor\w+|d[ae]o|daw|din|den|jay|ta|please|plz|` +
		`কী|কি|হবে|হয়|কীভাবে|কিভাবে|বল\p{Bengali}*|লিখ\p{Bengali}*|কর\p{Bengali}*|দাও|দিন|দেন|যায়|প্লিজ)`
	referenceWords = `(?:er|ar|ke|eta|etar|eita|eitar|etake|ei \w+|এর|এটা|এটার|এটাকে|এটি|এটির|কে|এই \p{Bengali}+|কথা\p{Bengali}+|বাক্য\p{Bengali}+)`
	howToSayWords  = `(?:ki[vb]h?abe|kemne|কীভাবে|কিভাবে) (?:bolbo|bole|বলবো?|বলে)`
	addressPrefix  = `^(?:(?:please|plz|sir|mam|vai|bhai|স্যার|ভাই|can you|could you)[\s,]+)*`
)

var (
	translationRequestPattern = bangla.CompilePattern(
		`translat\w+|অনুবাদ|ট্রান্সলেট|onubad|মানে\S*|অর্থ\S*|mane|mean(s|ing)?|(english|ইংরে?া?জ[িী]|ইংলিশ) (কী|কি|ki|করুন|করো|করে)|in (english|bangla|bengali)|বাংলা(য়)? (কী|কি|করুন|করো|করে)|bangla ki|এর (english|ইংরে?া?জ\S*)`,
		`(ইংরে?া?জ[িী]তে|ইংলিশে|english (e|এ)) (কী|কি|ki|(কীভাবে|কিভাবে|kivabe) (বল\S*|bol\w*|লিখ\S*))`,
	)

	purposePattern = bangla.CompilePattern(`(jonno|জন্য)$`)

	// Each of these captures the sentence, as it was typed.
	translationFrameRegexps = []*regexp.Regexp{
		compileFrame(addressPrefix + `(?:how (?:do|can|to|should)(?: i| you| we)? say|what is the english (?:of|for))[\s:]+(.+?)(?:\s+in ` + languageWords + `)?[\s?]*$`),
		compileFrame(addressPrefix + `(?:` + languageWords + `\s+)?` + translateWords + `(?: this| it| the)?(?: sentence)?(?: (?:in|into|to) ` + languageWords + `)?(?:\s+` + askWords + `)*` +
			`[\s:,\-–]+(.+?)(?:\s+(?:in|into|to) ` + languageWords + `[\s?.]*)?$`),
		compileFrame(addressPrefix + `(?:in )?` + languageWords + `(?:\s+` + askWords + `)*\s*[:\-–?]+\s*(.+)$`),
		compileFrame(addressPrefix + `(.+?)[\s,\-–]+(?:` + referenceWords + `\s+)?(?:(?:in|into) ` + languageWords + `|` +
			`(?:` + languageWords + `\s+)?(?:` + translateWords + `|` + meaningWords + `)(?: (?:in|into|to) ` + languageWords + `)?|` + languageWords + `)(?:\s+` + askWords + `)*[\s?.।]*$`),
		compileFrame(`(?:^|\s)` + howToSayWords + `(?: je| যে)?[\s:,\-?]+(.+ .+)$`),
		compileFrame(addressPrefix + `(.+ .+?)[\s,\-–]+(?:` + referenceWords + `\s+)?` + howToSayWords + `[\s?.।]*$`),
	}

	// "What do I say to the doctor?" may have a written answer even where a sentence cannot be translated.
	situationPattern = bangla.CompilePattern(howToSayWords, `(ki|কী|কি) (bolbo|bolte|বলব\S*|বলতে)`)
)

func compileFrame(expression string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)` + bangla.Normalize(expression))
}

// toBanglaRegexps capture the English of a request for its Bangla.
var toBanglaRegexps = []*regexp.Regexp{
	compileFrame(addressPrefix + `(?:translate(?: this| it)?(?: sentence)?(?: (?:in|into|to) (?:bangla|bengali))?|(?:what is |tell me )?(?:the )?(?:bangla|bengali) (?:meaning|translation)(?: of)?)[\s:,\-–]+` +
		`(.+?)(?: (?:in|into|to) (?:bangla|bengali))?[\s?]*$`),
	compileFrame(`^(.+?)[\s,\-–]+(?:translate(?: it| this)? (?:in|into|to) (?:bangla|bengali)|(?:idiom |phrase |bangla )?meaning(?: in bangla)?|idiom|bangla)[\s?.]*$`),
}

// languageObjectPattern ends a sentence that is about the language: "I speak Bangla".
var languageObjectPattern = bangla.CompilePattern(`((speak|like|love|read|learn|know|stud|teach|understand|writ|talk)\w*|is|in|and|or|of|to|from|the|an?|no|its) (bangla|meaning)$`, `^(how|why|when|can i)`)

// addressedEndingPattern ends a sentence before its request: "How can I help you bangla".
var addressedEndingPattern = bangla.CompilePattern(`^how .* (you|it|this|there) (bangla|meaning)$`, `^how (much|far) .* (bangla|meaning)$`)

// recogniseEnglishToBangla reads "translate into Bangla: …", which must not be corrected as a sentence.
func recogniseEnglishToBangla(msg message) []Request {
	isOwnSentence := languageObjectPattern.MatchString(msg.key) && !translationRequestPattern.MatchString(strings.TrimSuffix(msg.key, "in bangla"))
	isHowQuestion := howPattern.MatchString(msg.key) && !addressedEndingPattern.MatchString(msg.key)
	if !msg.isEnglish || msg.asksHowToStudy() || isOwnSentence && !addressedEndingPattern.MatchString(msg.key) || isHowQuestion || comparisonPattern.MatchString(msg.key) && !msg.isTranslationRequest() {
		return nil
	}
	for _, frame := range toBanglaRegexps {
		sentence := strings.Trim(findSubmatch(frame, msg.text), ` "“”'`)
		if strings.Contains(sentence, " ") && !toEnglishPattern.MatchString(bangla.BuildKey(sentence)) && !grammarTermPattern.MatchString(bangla.BuildKey(sentence)) {
			return []Request{{Kind: Lookup, Text: sentence, Aspect: AspectMeaning}, {Kind: Translation, Text: sentence}, {Kind: Gloss, Text: sentence}, {Kind: Untranslated}}
		}
	}
	return nil
}

// isTranslationRequest is false for other questions that mention English: "how can I learn English?".
func (msg message) isTranslationRequest() bool {
	key := msg.key
	if msg.isEnglish {
		key = strings.ReplaceAll(key, "in english", "")
	}
	return msg.aspect == AspectMeaning && translationRequestPattern.MatchString(key)
}

// extractSentenceToTranslate returns "" unless the message is a request around one sentence or word.
func (msg message) extractSentenceToTranslate() string {
	if msg.findAspect(0, 0) == AspectNone && msg.isEnglish {
		return ""
	}
	for _, frame := range translationFrameRegexps {
		parts := frame.FindStringSubmatch(msg.text)
		if parts == nil {
			continue
		}
		if quotations := listQuotations(parts[1]); len(quotations) == 1 {
			return quotations[0]
		}
		// "Nurse der jonno english" names a need, and no sentence.
		if purposePattern.MatchString(bangla.BuildKey(parts[1])) {
			return ""
		}
		// "How do I ask the price in English?" has the frame, but nothing to translate.
		if msg.isEnglish && !msg.isTranslationRequest() && !strings.Contains(msg.key, "in bangla") {
			return ""
		}
		return strings.Trim(parts[1], ` "“”',-`)
	}
	return ""
}

// removeRepeatedTranslations drops each translation that earlier asks for too, since a refusal is costly.
func removeRepeatedTranslations(requests, earlier []Request) []Request {
	return slices.DeleteFunc(requests, func(reading Request) bool {
		return reading.Kind == Translation && slices.ContainsFunc(earlier, func(other Request) bool { return other.Kind == Translation && other.Text == reading.Text })
	})
}
