package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	maxComparedTermCount = 3
	minWordyLookupLength = 5
)

var (
	// These capture a term that is itself a frame word, as in "what does explain mean".
	frameTermRegexp = regexp.MustCompile(bangla.Normalize(
		`^(?:what does |what is the meaning of |meaning of |define )?(\S+)(?: (?:এর|শব্দের|er))? (?:means?|meaning|মানে|অর্থ|mane|ortho|past|বাংলা|ইংরেজি)(?: |$)|` +
			`(?:meaning|forms?|tense|participle|plural|synonyms?|opposite|antonyms?|pronunciation|sentence) (?:of|with|for|using) (\S+)$|^([a-z]+) (?:এর|er|দিয়ে|diye|শব্দ\S*) `,
	))
	embeddedTermRegexp = regexp.MustCompile(bangla.Normalize(
		`the word ([a-z]+)|(\S+) (?:শব্দ(?:ের|টির|টার|টা|টি)|word (?:er|এর|tar|টার)|s?h?obd(?:er|otar))(?: |$)|(?:^|chai |na |pari )([a-z]+) er (?:mane|ortho|meaning|past|plural)|^([a-z]+) (?:mane|মানে) (?:ki|কী|কি) `,
	))
	termInSentenceRegexp  = regexp.MustCompile(`^(?:what does (?:the word )?|(?:what is the )?meaning of )(\w+(?: \w+)??)(?: means? (?:in|here)| (?:in|here) \w+) \w+`)
	usageTermRegexp       = regexp.MustCompile(bangla.Normalize(`^([a-z ]+?) (?:er|এর) (?:use|b[ae]bohar|ব্যবহার)`))
	pronounSentenceRegexp = regexp.MustCompile(`(?i)^((i|you|we) \S+|(what|how|where|when|why) (do|are|can|did) (you|i)|(can|do|are) you|it|it's|what's|don'?t|do not) \S+`)
	toEnglishPattern      = bangla.CompilePattern(`english\w*|[ie]ngre[jz]i\w*|ইংরে?া?জ[িী]\S*|ইংলিশ\S*`)
	// listRequestPattern asks for a set of names or for a reply, and not for the English of its own words.
	listRequestPattern = bangla.CompilePattern(`^(\d+|[০-৯]+|sob|সব) (ta |টা |টি )?\S+ (nam|নাম)\S*`, `(er|r|এর) (reply|uttor|answer|উত্তর)`, `(\d+|[০-৯]+) ?(ta|ti|টা|টি) (line|sentence|লাইন|বাক্য)`, `singular (naki|na|or) plural`)
	whatIsPattern      = bangla.CompilePattern(`^(what is|what's|whats)`, `(কী|কি|ki)( জিনিস| jinish?)?$`)
	comparisonPattern  = bangla.CompilePattern(`differences?|different|vs|versus|পার্থক্য\S*|তফা[তৎ]|parth?okk?y?o|(ki|কি) (same|ek|এক|একই)`)
	listPattern        = bangla.CompilePattern(`^\w+ (and|or|আর|ও|এবং|ar|o) \w+$`)
	comparisonWords    = bangla.SplitWords(`difference differences different between vs versus or পার্থক্য তফাত তফাৎ মধ্যে মাঝে কোথায়
		same ek এক একই parthokko partokko parthokyo moddhe modhe majhe o`)
)

func (msg message) listTerms() []string {
	// A quoted phrase is asked about whole: "clock in" is not "clock".
	if quotations := listQuotations(msg.text); len(quotations) == 1 && strings.Contains(quotations[0], " ") {
		return []string{bangla.BuildKey(quotations[0])}
	}
	if msg.start < msg.end {
		return msg.listSubjects()
	}
	if runs := englishRunRegexp.FindAllString(msg.text, -1); len(runs) == 1 && bangla.HasLetter(msg.text) && msg.aspect == AspectMeaning {
		return []string{bangla.BuildKey(runs[0])}
	}
	if parts := frameTermRegexp.FindStringSubmatch(msg.key); parts != nil {
		return []string{strings.Join(parts[1:], "")}
	}
	return nil
}

// phraseRegexp captures a phrase that starts or ends with a frame word, which is then part of its meaning.
var phraseRegexp = regexp.MustCompile(bangla.Normalize(`^([a-z]+ (?:of|all|for|in|with|by|into)|(?:you|for|in|by|with|all|(?:give|make)(?: me)? an?) [a-z]+) ` +
	`(?:er |এর )?(?:maa?ne|meaning|ortho|মানে|অর্থ)(?: (?:ki|কী|কি))?$`))

// recognisePhrase reads "kind of mane ki", which the entry for "kind" does not answer.
func recognisePhrase(msg message) []Request {
	phrase := findSubmatch(phraseRegexp, msg.key)
	if phrase == "" {
		return nil
	}
	return []Request{{Kind: Lookup, Text: phrase, Aspect: AspectMeaning}, {Kind: Translation, Text: phrase}, {Kind: Gloss, Text: phrase}, {Kind: Untranslated}}
}

// recogniseLookup reads a question about a word, phrase or sentence: "honest মানে কী?".
func recogniseLookup(msg message) []Request {
	var requests []Request
	if listRequestPattern.MatchString(msg.key) {
		requests = append(requests, explain(retrieval.AcceptedScore))
	}
	switch sentence := msg.sentenceToTranslate; {
	case strings.Contains(sentence, " ") && bangla.HasLetter(sentence):
		requests = append(requests, Request{Kind: Translation, Text: sentence}, Request{Kind: Lookup, Text: sentence, Aspect: AspectMeaning})
	case strings.Contains(sentence, " "):
		requests = append(requests, Request{Kind: Lookup, Text: sentence, Aspect: AspectMeaning}, Request{Kind: Translation, Text: sentence})
	case bangla.HasLetter(sentence):
		requests = append(requests, Request{Kind: Lookup, Text: sentence, Aspect: AspectMeaning})
	}
	// "I miss you bangla ki" is not about the word "miss".
	if msg.hasSentenceToTranslate() {
		if msg.isTranslationRequest() && !situationPattern.MatchString(msg.key) && !listRequestPattern.MatchString(msg.key) {
			return append(requests, msg.createGloss(msg.sentenceToTranslate), Request{Kind: Untranslated})
		}
		return requests
	}
	// "Did not er por past form hoy na keno" asks for a rule, and not for the forms of "not".
	if msg.aspect == AspectForms && followingWordPattern.MatchString(msg.key) {
		return requests
	}
	// The frame of "I want to learn English." reads "… to English".
	if msg.aspect == AspectNone || msg.isEnglish && ownSentencePattern.MatchString(msg.key) && msg.aspect == AspectMeaning && !msg.isTranslationRequest() && !strings.Contains(msg.key, "word") {
		return requests
	}
	// "Daily use er kichu sentence dao" is not about the word "daily".
	if len(msg.words) >= minWordyLookupLength && msg.aspect == AspectExamples {
		requests = append(requests, explain(retrieval.StrongScore))
	}
	isRomanisedTerm := msg.aspect == AspectMeaning && toEnglishPattern.MatchString(msg.key) && !msg.isEnglish && !bangla.HasLetter(msg.text)
	for _, term := range msg.listTerms() {
		if isRomanisedTerm && term == msg.getSubject() {
			requests = append(requests, Request{Kind: RomanisedLookup, Text: term})
		}
		if pos := msg.findInflectedClass(); pos != "" {
			requests = append(requests, Request{Kind: Inflection, Text: term, Category: pos})
		}
		requests = append(requests, Request{Kind: Lookup, Text: term, Aspect: msg.aspect})
		if msg.isTranslationRequest() && strings.Contains(term, " ") && msg.sentenceToTranslate == "" {
			if msg.end-msg.start > 1 {
				requests = append(requests, explain(retrieval.StrongScore))
			}
			requests = append(requests, Request{Kind: Translation, Text: term})
		}
	}
	return requests
}

var classesByFormName = map[string]string{
	"plural": "noun", "বহুবচন": "noun", "comparative": "adjective", "superlative": "adjective", "past": "verb", "v2": "verb", "v3": "verb",
}

// findInflectedClass returns the part of speech that has the form which is asked for, or "".
func (msg message) findInflectedClass() string {
	index := slices.IndexFunc(msg.words, func(word string) bool { return classesByFormName[word] != "" })
	if msg.aspect != AspectForms || index < 0 {
		return ""
	}
	return classesByFormName[msg.words[index]]
}

// hasSentenceToTranslate is true for an English sentence inside a Bangla request, however few of its words are outside the frame.
func (msg message) hasSentenceToTranslate() bool {
	return !msg.isEnglish && pronounSentenceRegexp.MatchString(msg.sentenceToTranslate)
}

// recogniseEmbeddedLookup finds the term of a look-up that has other words around it, as in
// "I read the word "ancient" today. What does it mean?".
func recogniseEmbeddedLookup(msg message) []Request {
	aspect := msg.findAspect(0, 0)
	terms := listQuotations(msg.text)
	// The entry lists every sense, since nothing here can tell which one the sentence has.
	if term := findSubmatch(termInSentenceRegexp, msg.key); term != "" {
		return []Request{{Kind: Lookup, Text: term, Aspect: AspectMeaning}}
	}
	if aspect == AspectNone || msg.hasSentenceToTranslate() || followingWordPattern.MatchString(msg.key) || comparisonPattern.MatchString(msg.key) || len(terms) > 1 {
		return nil
	}
	if parts := embeddedTermRegexp.FindStringSubmatch(msg.key); parts != nil {
		terms = append(terms, strings.Join(parts[1:], ""))
	}
	runs := englishRunRegexp.FindAllString(msg.text, -1)
	if len(runs) == 1 && !msg.isEnglish && !toEnglishPattern.MatchString(msg.key) && !slices.Contains(frameWords, bangla.BuildKey(runs[0])) {
		terms = append(terms, runs[0])
	}
	var requests []Request
	for _, term := range terms {
		if !grammarTermPattern.MatchString(term) {
			requests = append(requests, Request{Kind: Lookup, Text: bangla.BuildKey(term), Aspect: aspect})
		}
	}
	return requests
}

// recogniseUnlistedLookup reads a look-up whose subject the content lacks in that spelling.
func recogniseUnlistedLookup(msg message) []Request {
	subject := msg.getSubject()
	isOneWord := msg.end-msg.start == 1
	if term := findSubmatch(usageTermRegexp, msg.key); term != "" {
		return []Request{{Kind: Lookup, Text: term, Aspect: AspectExamples}}
	}
	switch {
	case subject == "", isOneWord && msg.aspect == AspectForms && romanisedPattern.MatchString(subject), followingWordPattern.MatchString(msg.key) && msg.aspect == AspectForms, howPattern.MatchString(msg.key) && romanisedPattern.MatchString(subject):
		return nil
	case msg.aspect == AspectNone && (whatIsPattern.MatchString(msg.key) || strings.HasSuffix(msg.key, " bangla")):
		return []Request{{Kind: Lookup, Text: subject, Aspect: AspectMeaning}}
	case msg.aspect == AspectNone && (msg.isEnglish || !strings.HasSuffix(msg.key, "english")):
		return nil
	case isOneWord && !msg.hasSentenceToTranslate():
		return append(msg.listApproximateLookups(subject), Request{Kind: UnlistedWord, Text: subject})
	case msg.hasSentenceToTranslate():
		return []Request{msg.createGloss(msg.sentenceToTranslate), {Kind: Untranslated}}
	case msg.sentenceToTranslate != "":
		return append(msg.listApproximateLookups(subject), msg.createGloss(msg.sentenceToTranslate), Request{Kind: Untranslated})
	case msg.isTranslationRequest():
		return append(msg.listApproximateLookups(subject), msg.createGloss(subject))
	default:
		return nil
	}
}

// createGloss takes text for Bangla if its English is asked for: in "vat khaiso english ki", vat is rice.
func (msg message) createGloss(text string) Request {
	return Request{Kind: Gloss, Text: text, IsBangla: !msg.isEnglish && toEnglishPattern.MatchString(msg.key) && !strings.Contains(msg.key, "bangla")}
}

func (msg message) listApproximateLookups(term string) []Request {
	romanised := Request{Kind: RomanisedLookup, Text: term}
	if bangla.HasLetter(term) || toEnglishPattern.MatchString(msg.key) {
		return []Request{romanised}
	}
	misspelt := Request{Kind: MisspeltLookup, Text: term, Aspect: msg.aspect}
	// "kafala mane ki" asks about a foreign word, however much it sounds like কপাল.
	if msg.aspect != AspectNone {
		return []Request{misspelt}
	}
	return []Request{misspelt, romanised}
}

// recogniseComparison reads a pair of words that has no written answer.
func recogniseComparison(msg message) []Request {
	isList := comparisonPattern.MatchString(msg.key) || msg.aspect == AspectMeaning && listPattern.MatchString(msg.getSubject())
	terms := slices.DeleteFunc(slices.Clone(msg.words), func(word string) bool {
		return slices.Contains(frameWords, word) || slices.Contains(comparisonWords, word)
	})
	// "Had to" is not "had".
	if !isList || slices.Contains(msg.words, "to") || len(terms) < 2 || len(terms) > maxComparedTermCount {
		return nil
	}
	return []Request{{Kind: Comparison, Terms: terms}}
}
