package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	// A longer message is no request around one sentence.
	maxFramedWordCount = 30

	// listenerWords name who is spoken to, or where: "amar boss ke", "ডাক্তারকে", "interview te".
	listenerWords = `(?:(?:(?:amar|আমার|taxi|ট্যাক্সি|bus|security|immigration|new|notun) )?(?:\S+ (?:ke|k|re|কে)|(?:boss|sir|malik|kofil|kafil|manager|supervisor|client|doctor|daktar|driver|take|oke)(?:ke|re)?|\p{Bengali}{2,}কে)` +
		`|(?:interview|viva|airport|immigration|bank|dokan) ?(?:e|te)|ইন্টারভিউতে)`
	sayWords = `(?:(?:ki|kii|ki[vb]h?abe|ki [vb]h?abe|kemne|ki kore|কী|কি|কীভাবে|কিভাবে|কী করে|কি করে|কেমনে) (?:` + languageWords + ` )?` +
		`(?:bolbo|bolb|bole|boli|koi|komu|bolmu|bolte hoy|bolte hobe|bola jay|b[ou]jhabo|janabo|likhbo|jigg?esh? korbo|বলবো?|বলে|বলতে হয়|বলতে হবে|বলা যায়|বোঝাবো?|বুঝাবো?|জানাবো?|লিখবো?|জিজ্ঞেস করবো?)` +
		`|(?:bolte|janate|বলতে|জানাতে) (?:chai|hobe|চাই|হবে)|bolbo je|বলবো? যে)`
	// speechFrame is the whole request, without its sentence: "eta boss ke english e kivabe bolbo".
	speechFrame = `(?:(?:eta|eita|ata|aita|ei kotha(?: ?ta)?|kotha ?ta|এটা|এটি|এইটা|এই কথা\p{Bengali}*|কথাট[াি]) )?(?:` + languageWords + ` )?(?:` + listenerWords + ` )?(?:(?:eta|এটা) )?(?:` + languageWords + ` )?` +
		sayWords + `(?: ` + languageWords + `)?`
	englishFrame = `(?:(?:` + referenceWords + `|ata|atar) )?(?:in )?(?:english|[ie]ngre[jz]i|ইংরে?া?জ[িী]|ইংলিশ)(?:\s?-?(?:te|e|a|তে|ে|এ))?(?: ` + translateWords + `)?(?: ` + askWords + `)*`
	separator    = `[\s,:;\-–?।."“”']+`
	closing      = `[\s?.।!]*(?:(?:sir|vai|bhai|please|plz|স্যার|ভাই)[\s?.।!]*)?$`
)

// spokenSentenceRegexps capture the Bangla sentence that a learner wants to say in English.
var spokenSentenceRegexps = []*regexp.Regexp{
	compileFrame(addressPrefix + `(?:(?:ami|আমি) )?` + speechFrame + `(?: (?:je|যে))?` + separator + `(.+?)(?:` + separator + englishFrame + `)?[\s।]*$`),
	compileFrame(addressPrefix + `(.+?\??)` + separator + speechFrame + closing),
	compileFrame(addressPrefix + `how (?:do |can |to |should )?(?:i )?(?:say|tell|ask)(?: (?:to )?(?:my |the )?(?:boss|manager|supervisor|doctor|client|him|her))?(?: that)?` + separator + `(.+?)(?: in english)?[\s?]*$`),
}

var (
	listenerPattern = bangla.CompilePattern(listenerWords)
	pointingPattern = bangla.CompilePattern(`eta|eita|ata|aita|kotha\w*|এটা|এটি|এইটা|কথা\S*`, languageWords)
	publicPattern   = bangla.CompilePattern(`(customer|guest|passenger|interview|viva|airport|immigration|কাস্টমার|ইন্টারভিউ)\S*`)
)

// recogniseSpokenSentence reads "amar chuti lagbe boss ke ki bolbo". The translator declines any text
// that is not a sentence, so a guide still answers "boss er sathe kivabe kotha bolbo".
func recogniseSpokenSentence(msg message) []Request {
	if msg.isEnglish || len(msg.words) > maxFramedWordCount {
		return nil
	}
	for _, frame := range spokenSentenceRegexps {
		sentence := strings.Trim(findSubmatch(frame, msg.text), ` "“”',-`)
		words := bangla.SplitWords(sentence)
		if len(words) > 1 && !msg.isBackground(sentence) && !slices.Contains(msg.englishRuns, strings.Join(words, " ")) {
			return []Request{{Kind: Translation, Text: sentence}}
		}
	}
	return nil
}

// isBackground is true where sentence may only lead up to the question: "kal amar interview ki bolbo",
// "ami waiter customer ke ki bolbo".
func (msg message) isBackground(sentence string) bool {
	frame := bangla.BuildKey(strings.Replace(msg.text, sentence, "", 1))
	return !strings.HasSuffix(strings.TrimRight(msg.text, ` "”'।`), sentence) && !pointingPattern.MatchString(frame) &&
		(!listenerPattern.MatchString(frame) || publicPattern.MatchString(frame))
}

const (
	// sourceWords end the words that say where the English was met: "sign e lekha", "boss bollo".
	sourceWords = `(?:(?:le|li)kha(?: (?:ache|ase|chilo|silo|thake|dekhlam))?|likh[es]\w+|bol(?:lo|len|se|sen|che|chen|eche|echen|e|en)|dekhlam|dekhacche|dekhay|(?:sms|message|msg) (?:ash?(?:che|lo)|esh?eche|aise)` +
		`|লেখা(?: (?:আছে|ছিল|থাকে))?|লিখেছে|বল(?:ল|লো|লেন|ছে|েছে|েছেন|ে|েন)|দেখলাম|দেখাচ্ছে|says?|said|told me|written)`
	// documentWords name a paper or a place whose English has a sense of its own.
	documentWords = `(?:(?:salary|pay) ?(?:slip|sheet)|(?:job |work )?(?:contract|agreement)(?: paper)?|(?:offer|appointment) letter|(?:job )?circular|visa|passport|form|ticket|airport|sign ?board|sign|notice|site|factory|company|office|job|work|duty|bank)`
	// surfaceWords name what the English is written on.
	surfaceWords = `(?:(?:sign ?)?board|sign|notice|poster|sticker|label|banner|kagoj|(?:সাইন ?)?বোর্ড|নোটিশ|কাগজ)(?:er|ের| ?tar|টার)?`
	englishText  = `([a-z0-9][a-z0-9 ,.!?'’/-]*?)`
	meaningFrame = `(?:(?:` + referenceWords + `|ata|atar|ei kothar|kotha ?tar) )?(?:(?:(?:bangla|বাংলা)(?:y|য়| te)? )?(?:` + meaningWords + `|` + translateWords + `)|bangla|বাংলা|(?:(?:bolte|বলতে|diye|দিয়ে) )?(?:ki|কী|কি) (?:b[ou]jhay|বোঝায়|বুঝায়)` +
		`|what (?:does|is) (?:it|this|that)(?: means?)?|what (?:is )?(?:the |its )?meaning)(?: ` + askWords + `)*`
)

var (
	// Each of these captures the English that is asked about, without the words on where it was met.
	quotedEnglishRegexps = []*regexp.Regexp{
		// In "no entry lekha board er mane ki", the English precedes its source. Its last word is no case ending.
		compileFrame(addressPrefix + `["“']?([a-z0-9][a-z0-9 ,.!'’/-]*?[a-z0-9]{3})` + separator + `(?:(?:le|li)kha|লেখা) ` + surfaceWords + separator + meaningFrame + closing),
		compileFrame(`^(?:.* )?` + sourceWords + `(?: (?:je|যে))?` + separator + englishText + separator + meaningFrame + closing),
		compileFrame(`^(?:\S+ ){0,2}?(?:` + documentWords + ` ?(?:e|te|a|এ|তে)|\p{Bengali}+ে)` + separator + englishText + `(?: (?:le|li)kha(?: ache| ase)?| লেখা(?: আছে)?)?` + separator + meaningFrame + closing),
		compileFrame(`^(?:\S+ ){1,3}(?:(?:le|li)kha|লেখা)(?: (?:ache|ase|আছে))?` + separator + englishText + `["”']?` + closing),
		compileFrame(addressPrefix + `(?:what is|what's|what does|what do|what)?\s*(?:the )?(?:meaning of |mean by |means? )?["“']?` + englishText + `["”']?(?: means?| meaning)? (?:in|on|at) (?:my |the |a |an |our )?` + documentWords + `(?: means?| meaning| ` + meaningFrame + `)?` + closing),
	}
	workContextPattern = bangla.CompilePattern(documentWords+`(e|te)?`, `boss|supervisor|foreman|manager|malik|kofil|beton\w*|(বেতন|চুক্তি|কন্ট্রাক্ট|ভিসা|পাসপোর্ট|বস|সুপারভাইজার|কোম্পানি|অফিস|স্যালারি|এয়ারপোর্ট)\S*`)
	// plainEnglishRegexps capture English that is asked about with no such words.
	plainEnglishRegexps = []*regexp.Regexp{
		compileFrame(addressPrefix + `["“']?` + englishText + separator + meaningFrame + closing),
		compileFrame(addressPrefix + `(?:what is|what's|what does|what)?\s*(?:the )?(?:meaning of |mean by |means? )?["“']?` + englishText + `["”']?(?: means?)?(?: in bangla)?` + closing),
	}
	paperEndingPattern   = bangla.CompilePattern(`^what is \S+ \S+ (in|on) (my |the )?((salary |pay )?slip|payslip|contract|offer letter)$`)
	askingOpeningPattern = bangla.CompilePattern(`^(sir |please )?(what|what's|meaning)`, `mean(s|ing)?`, `(le|li)kha`)
)

// recogniseQuotedEnglish reads "contract e lekha probation mane ki" and "what is deduction in salary slip".
func recogniseQuotedEnglish(msg message) []Request {
	if len(msg.words) > maxFramedWordCount || msg.isEnglish && !askingOpeningPattern.MatchString(msg.key) {
		return nil
	}
	for _, frame := range quotedEnglishRegexps {
		if text := findSubmatch(frame, msg.text); text != "" && !romanisedPattern.MatchString(bangla.BuildKey(text)) && !grammarTermPattern.MatchString(bangla.BuildKey(text)) {
			return msg.listQuotedEnglishRequests(text)
		}
	}
	for _, frame := range plainEnglishRegexps {
		if text := findSubmatch(frame, msg.text); strings.Contains(text, " ") && !comparisonPattern.MatchString(msg.key) {
			return []Request{{Kind: WorkplaceEnglish, Text: text}}
		}
	}
	return nil
}

func (msg message) listQuotedEnglishRequests(text string) []Request {
	var requests []Request
	if workContextPattern.MatchString(msg.key) || strings.Contains(text, " ") {
		requests = append(requests, Request{Kind: WorkplaceEnglish, Text: text})
	}
	// "What is your weakness in a job" has the frame, but asks for no meaning.
	if msg.isEnglish && !msg.isTranslationRequest() && strings.Contains(text, " ") && !paperEndingPattern.MatchString(msg.key) {
		return requests
	}
	requests = append(requests, Request{Kind: Lookup, Text: bangla.BuildKey(text), Aspect: AspectMeaning})
	if strings.Contains(text, " ") {
		requests = append(requests, Request{Kind: Translation, Text: text}, Request{Kind: Gloss, Text: text})
	}
	return requests
}
