package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
)

// Aspect is what a message asks about a word or sentence.
type Aspect int

// The aspects.
const (
	AspectNone Aspect = iota
	AspectForms
	AspectSynonyms
	AspectAntonyms
	AspectPronunciation
	AspectFormPronunciation
	AspectExamples
	AspectMeaning
)

const soundWords = `(prono?u?nced?|pron\w+tion|উচ্চারণ\S*|uc+h*aron\w*)`

// aspectPatterns is ordered from the most specific aspect to the least.
var aspectPatterns = []struct {
	aspect  Aspect
	pattern *bangla.Pattern
}{
	{AspectFormPronunciation, bangla.CompilePattern(`(past|participle|plural|v[23]) (\S+ ){0,2}`+soundWords, soundWords+` (of )?(the )?(past|plural)`)},
	{AspectForms, bangla.CompilePattern(`past|participle|plural|singular|comparative|superlative|forms?|v[123]|রূপ\S*|বহুবচন|অতীত|পাস্ট|প্লুরাল`)},
	{AspectSynonyms, bangla.CompilePattern(`synonyms?|similar|(another|other) words?|সমার্থক|প্রতিশব্দ|সিনোনিম|somarthok`)},
	{AspectAntonyms, bangla.CompilePattern(`antonyms?|opposite|বিপরীত\S*|উল্টো|biporit\w*|ulta`)},
	{AspectPronunciation, bangla.CompilePattern(soundWords, `^(kivabe|kibhabe) (bolbo|porbo|bole|pore)$`)},
	{AspectExamples, bangla.CompilePattern(
		`examples?|উদাহরণ\S*|udah[oa]ron|(make|write|give|show|use|in)( \S+){0,3} sentences?|sentences? (with|using|making|বানা\S*|তৈরি|bana\w+)`,
		`(দিয়ে|diye)( \S+)? (বাক্য|sentence|bakk?y?o)|বাক্যে|বাক্য (রচনা|তৈরি|বানা\S*)`,
	)},
	{AspectMeaning, bangla.CompilePattern(
		`mean(s|ing|ings)?|understand the word|define|definition|translat\w+|spell(ing)?|(in|into|to|er) (english|bangla|bengali)|(english|bangla|bengali) (of|for|word|ki|e|te|কী|কি)`,
		`parts? of speech|মানে\S*|অর্থ\S*|বোঝায়|বুঝায়|অনুবাদ|ট্রান্সলেট|বানান|ইংরে?া?জ[িী]\S*|ইংলিশ\S*|বাংলা|বাংলায়|এর (english|bangla)`,
		`maa?ne|orth?o|b[ou]jhay|onubad|banan|[ie]ngre[jz]i\w*|banglay|englishe`,
	)},
}

// frameWords surround the word or sentence that a question is about.
var frameWords = bangla.SplitWords(`what what's whats is are the a an of for does do did you i we can could please plz pls tell me give
	show how to say said call called in into by with this that it its word words phrase idiom verb noun make use using write some one
	two three more another other and sir mean means meant meaning meanings define definition translate translation spell spelling english
	bangla bengali past tense simple participle plural singular comparative superlative degree form forms v1 v2 v3 present synonym synonyms similar
	antonym antonyms opposite pronounce pronounced pronunciation example examples sentence sentences part parts speech correct know want explain
	hello hi teacher need don't understand exactly actually irregular all
	কী কি এর র কে টা টি এ তে এই এটা এটার এটির ওটার শব্দ শব্দের শব্দটা শব্দটি শব্দটার শব্দটির কথাটার কথাটির কথার মানে মানেটা অর্থ অর্থটা বোঝায় বুঝায় বলতে
	অনুবাদ ট্রান্সলেট বানান ইংরেজি ইংরেজী ইংরাজি ইংরেজিতে ইংরেজীতে ইংরেজিটা ইংলিশ ইংলিশে বাংলা বাংলায় হবে হয় বলে বলব বলবো বলা যায় বলুন বলো বলেন বলবেন করুন করো
	করে করব করবো কর দিন দাও দেন দিয়ে একটা একটি কয়েকটি কিছু দুটি একটু আমাকে জানতে চাই কীভাবে কিভাবে কেমন কোন রূপ রূপগুলো তিনটি বহুবচন অতীত পাস্ট ফর্ম প্লুরাল
	সমার্থক প্রতিশব্দ বিপরীত বিপরীতার্থক উচ্চারণ উদাহরণ উদাহরণসহ বাক্য বাক্যে বাক্যটি বাক্যটির বাক্যটার বাক্যের রচনা তৈরি বানাও বানিয়ে গঠন ব্যবহার লিখুন লিখে সঠিক আর ও এবং সহ স্যার প্লিজ
	বুঝিয়ে বোঝান দয়া জানি জানাবেন বলবে পারবেন পারেন দিবেন দেবেন আসলে আচ্ছা ভাই ম্যাম দরকার লাগবে হলো গুলো কোনটি কোনটা লেখে লিখব লিখতে লিখি বাগধারা প্রবাদ প্রবাদটির বাগধারাটির
	ki kii er ar r ke ta ti e te ei eta etar shobdo shobder sobder shobdotar mane maane ortho orto onubad banan ingreji engreji ingrejite banglay englishe
	hobe hoy bole bolbo bolte bolun bolo bolen koro korun kore korbo din dao den diye ekta kichu kivabe kibhabe kon uccharon ucharon udahoron bakko
	জিনিস 3 ৩ ৩টা ৩টি sobdo koyekta koyta কয়টি কয়টা jinis jinish koren kre sob shob banao porbo banaw daw dau deo dio bolo bolen kore koren mam madam apu vaiya bhaiya hoi hbe eita ata aita etar plzz banie baniye biporit somarthok bojhay bujhay vai bhai bolben jante chai bujhiye accha dorkar lagbe gulo tinta likhe jay bola banan korte`)

// selfQuestion asks what to say or how to learn, often without its auxiliary: "how i ask my boss".
const selfQuestion = `^(sir |please )?((how|what|why|when|which \w+) (i|we)( can| should| will)?|(do|can|should) (i|we)) ` +
	`(ask|say|tell|talk|speak|write|learn|answer|reply|use|improve|practi[sc]e|introduce|explain|remember|start an? \w+|do (for|to))`

const agreementQuestion = `(is|are) (na|naki|না|নাকি|or) (is|are)`

var (
	// learningPattern matches words that make a question one about English, even without an answer.
	learningPattern = bangla.CompilePattern(
		`english|grammar|tenses?|verbs?|nouns?|pronouns?|adjectives?|adverbs?|prepositions?|articles?|sentences?|words?|phrases?|clauses?`,
		`idioms?|voice|narration|plural|vocabulary|spelling|pronunciation|mean(s|ing)?|difference|vs|rules?|usage|(to|i|we) use|use of|explain|ielts|ssc|hsc|bcs`,
		`confus\w+|say|summary|passage|writing|exams?|toefl|pte|full form|(gerund|participle|infinitive|modal|vowel|conjunction|conditional)s?|paragraph|essay|composition|dialogue|synonyms?|antonyms?|speaking|(ইংরে?া?জ|ইংলিশ|গ্রামার|ব্যাকরণ|শব্দ|বাক্য|উচ্চারণ|বানান|পার্থক্য|নিয়ম|ব্যবহার|অনুচ্ছেদ|রচনা)\S*`,
		`(er|এর) (bodole|poriborte|বদলে|পরিবর্তে)`, `keno (were|was|is|are|ha(s|ve|d)|do(es)?|did|the|an?|to|ing) (hoy|holo|hobe|bos\w+)`,
		`(ekhane|এখানে) (were|was|is|are|ha(s|ve|d)|do(es)?|did|the|an|ing|will|would) (\S+ ){0,2}(keno|কেন)`,
		selfQuestion, agreementQuestion, `sonnets?|(jog|যোগ) (kor|কর|ho|হ)\S+|introduce`,
		`how (do|can|should|to)( i| we)? (ask|tell|answer|reply|greet|talk|speak|introduce|order|request|describe|write|read|learn|apolog\w+|thank|call)`,
		`বলব\S*|বলতে হয়|জিজ্ঞ\S*|শিখ\S*|শেখ\S*|bolbo|bolte (hoy|hobe)|jigg?esh?|sh?ikh\w+|interview|viva|rearrang\w+|degree|parts? of speech|shakespeare|uc+h*aron|resume|cv|strengths?|weakness\w*|answer|reply|ইন্টারভিউ\S*|literature|poe(m|t|try)s?|letter|application`,
		`opposite|feminine|masculine|passive|biporit\w*|somarthok|ortho|বিপরীত\S*|সমার্থক`,
		`মানে|অর্থ|কাকে বলে|[ie]ngre[jz]i\w*|mane|niy?om|parth?okk?y?o|b[ae]bohar|kake bole`,
	)
	// In "dula bhai english ki", bhai ends the subject and addresses nobody.
	compoundEndingPattern = bangla.CompilePattern(`^(bhai|vai|ভাই) (er|ke|english|এর|কে|ইংরেজি\S*)`)
	// In "bhai er bou", bhai starts the subject.
	ownerPattern         = bangla.CompilePattern(`^(bhai|vai|ভাই) (er|এর)`)
	interrogativePattern = bangla.CompilePattern(
		`^(what|what's|who|whom|where|when|why|how|which|tell me|give me|show me|write|solve|recommend|suggest|can you|could you|do you|will you|are you|is it)`,
		selfQuestion, `koyt[ai]|কয়ট[াি]`,
		`কী|কি|কে|কেন|কখন|কবে|কোথায়|কত\S*|কেমন|কোন\S*|কার|কীভাবে|কিভাবে|বলো|বলুন|দাও|দিন|শোনাও`,
		`ki|ke|kar|keno|kokhon|kobe|kothay|koto|kemon|kon|konta|ki[vb]h?abe|kemne|bolo|bolun|dao|sh?[uo]na[ow]`,
	)
	romanisedPattern = bangla.CompilePattern(
		`ki|er|ami|amar|amake|amra|tumi|tomar|apni|apnar|ke|keno|kokhon|kobe|kothay|koto|kemon|kon|konta|ki[vb]h?abe|kemne|hobe|hoy`,
		`kor(bo|te|e|o|un|ar|en|i|le|lam|chi|ben)|bolo|bolen|bolbo|dao|naki|niy?om|ekta|lagbe|chai|jonno|niye|diye|mane|kake|ekhane|eta|bujh\w+|likh\w+|dekh\w+`,
		`kar|kara|ortho|banglay|ukti|manush|boli|tai|vul|bhul|uttor|dibo|debo|thak(le|be|e)|bose|thik|kichu|kisu|jodi|kintu|onek|khub|valo|bhalo|ekhon|ajke?|jabo|pabo|sathe|theke|achi|nai|hoi|hbe|sh?ikh\w+|parth?okk?y?o|jante|por[ae]r`,
		`\w+cch(e|i|o|en)|\w+[yrhl]ech(e|i|o|en)|ge(ch|s)e|acho|achen|chilo|chilam|aj|kal|kalke|ek|ektu|nei|bondho|amader|tomake|apnake|jaben?|e (nao|naw|nin|nen|lekho)|bols[oe]n?|kors[oe]n?`,
	)
)

// countedAspectRegexp matches the count in "big er 5 ta synonym", which is no part of the subject.
var countedAspectRegexp = regexp.MustCompile(`(?i)[\d০-৯]+ ?(?:ta|ti|টা|টি)? (synonym|antonym|opposite|সমার্থক|বিপরীত)|((?:synonym|antonym)s?(?: \S+)?) [\d০-৯]+ ?(?:ta|ti|টা|টি)$`)

// message is what a learner typed. Its subject is words[start:end], what remains inside the frame.
type message struct {
	text                string
	key                 string
	words               []string
	aspect              Aspect
	isEnglish           bool
	start, end          int
	hasLearningWord     bool
	hasLaterQuestion    bool
	englishRuns         []string
	sentenceToTranslate string
	context             Context
}

func parseMessage(dictionary *lexicon.Lexicon, text string) message {
	if stem := letterOptionRegexp.Split(text, -1); len(stem) > 2 && !spellingPattern.MatchString(bangla.BuildKey(text)) && wordQuestionPattern.MatchString(bangla.BuildKey(stem[0])) {
		text = stem[0]
	}
	text = countedAspectRegexp.ReplaceAllString(text, "$1$2")
	if isBareEnglishRequest(dictionary, bangla.SplitWords(text)) {
		text += " ki"
	}
	msg := message{text: strings.TrimSpace(bangla.Normalize(text)), key: bangla.BuildKey(text), words: bangla.SplitWords(text)}
	msg.end = len(msg.words)
	for msg.start < msg.end && slices.Contains(frameWords, msg.words[msg.start]) &&
		!ownerPattern.MatchString(strings.Join(msg.words[msg.start:min(msg.start+2, msg.end)], " ")) {
		msg.start++
	}
	for msg.start < msg.end && slices.Contains(frameWords, msg.words[msg.end-1]) {
		msg.end--
	}
	if msg.start < msg.end && compoundEndingPattern.MatchString(strings.Join(msg.words[msg.end:], " ")) {
		msg.end++
	}
	if !msg.asksHowToStudy() {
		msg.aspect = msg.findAspect(msg.start, msg.end)
	}
	msg.isEnglish = !bangla.HasLetter(msg.text) && !IsRomanised(dictionary, msg.words)
	// Without its subject, "I want to learn English" would read "… to English".
	if msg.aspect == AspectMeaning && learningWishPattern.MatchString(msg.key) && msg.findAspect(0, 0) == AspectNone {
		msg.aspect = AspectNone
	}
	if !msg.isEnglish {
		msg.englishRuns = listEnglishRuns(dictionary, msg.words)
	}
	msg.hasLearningWord = learningPattern.MatchString(msg.key)
	msg.hasLaterQuestion = HasLaterQuestion(msg.text)
	msg.sentenceToTranslate = msg.extractSentenceToTranslate()
	return msg
}

// loanwords are in the English dictionary, but are Bangla in "pan supari english".
var loanwords = bangla.SplitWords("taka pan paan dal vat mama chal ban gal tel bat")

// isBareEnglishRequest is true for "kacha morich english", which leaves out its question word.
func isBareEnglishRequest(dictionary *lexicon.Lexicon, words []string) bool {
	const maxWordCount = 4
	if len(words) < 2 || len(words) > maxWordCount || words[len(words)-1] != "english" {
		return false
	}
	return !slices.ContainsFunc(words[:len(words)-1], func(word string) bool {
		isEnglish := dictionary.FindEnglish(word) != nil && !slices.Contains(romanisedHomographs, word) && !slices.Contains(loanwords, word)
		return isEnglish || romanisedPattern.MatchString(word) && word != "er"
	})
}

var (
	studyMethodPattern = bangla.CompilePattern(`(way|how) to (learn|remember|memori[sz]e) \w+`, `^i (always )?forget the`, `^what (\w+ )?i (\w+ )?do (for|to)`,
		`^how many \w+ (\w+ )*in english$`, `(durbol|দুর্বল|কাঁচা) (\S+ )?(ki korbo|(কী|কি) করবো?)$`,
		`(ki[vb]h?abe|koyta|কীভাবে|কিভাবে|কয়টা) (sh?ikhbo|mukhosto|mone rakh\w+|শিখব\S*|মুখস্থ|মনে রাখ\S*)`)
	learningWishPattern      = bangla.CompilePattern(`to \w+ english`)
	finalQuestionWordPattern = bangla.CompilePattern(`(ki|কী|কি)( hobe| হবে)?$`)
)

// asksHowToStudy is true for "past form kivabe mukhosto korbo", which names an aspect but looks up no word.
func (msg message) asksHowToStudy() bool {
	return studyMethodPattern.MatchString(msg.key) && !finalQuestionWordPattern.MatchString(msg.key) && !strings.Contains(msg.key, "translate")
}

// findAspect returns what the words outside words[start:end] ask for.
func (msg message) findAspect(start, end int) Aspect {
	frame := strings.Join(slices.Concat(msg.words[:start], msg.words[end:]), " ")
	for _, candidate := range aspectPatterns {
		if candidate.pattern.MatchString(frame) {
			return candidate.aspect
		}
	}
	return AspectNone
}

func (msg message) getSubject() string {
	return strings.Join(msg.words[msg.start:msg.end], " ")
}

// listSubjects returns the subject with each number of neighbouring frame words, the longest
// first, because a phrase or sentence can itself begin or end with one: "a piece of cake".
func (msg message) listSubjects() []string {
	const maxQuestionWordCount, maxAddedWordCount = 40, 5
	if msg.start == msg.end || len(msg.words) > maxQuestionWordCount {
		return nil
	}
	var subjects []string
	for length := msg.end - msg.start + maxAddedWordCount; length >= msg.end-msg.start; length-- {
		for start := max(0, msg.end-length); start <= msg.start && start+length <= len(msg.words); start++ {
			if msg.findAspect(start, start+length) != AspectNone {
				subjects = append(subjects, strings.Join(msg.words[start:start+length], " "))
			}
		}
	}
	return subjects
}

func (msg message) isAboutLearning() bool {
	return msg.hasLearningWord || msg.isInterrogative() && quotedRegexp.MatchString(msg.text)
}

func (msg message) isInterrogative() bool {
	return strings.HasSuffix(msg.text, "?") || interrogativePattern.MatchString(msg.key) || msg.hasLaterQuestion
}

// IsRomanised reports whether words have a common Bangla word or are mostly not English.
func IsRomanised(dictionary *lexicon.Lexicon, words []string) bool {
	const minUnknownCount = 3
	unknownCount := len(slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		return dictionary.FindEnglish(word) != nil || slices.Contains(frameWords, word)
	}))
	hasNoEnglish := len(words) > 1 && unknownCount == len(words)
	return romanisedPattern.MatchString(strings.Join(words, " ")) || hasNoEnglish || unknownCount >= minUnknownCount && 2*unknownCount >= len(words)
}

// MentionsLearning reports whether text has a word about English or its translation.
func MentionsLearning(text string) bool {
	key := bangla.BuildKey(text)
	return learningPattern.MatchString(key) || translationRequestPattern.MatchString(key) || strings.HasSuffix(key, " bangla") ||
		quotedRegexp.MatchString(text) && checkRequestPattern.MatchString(key)
}

// IsQuestion reports whether text has a question word or a question mark.
func IsQuestion(text string) bool {
	return message{text: strings.TrimSpace(text), key: bangla.BuildKey(text), hasLaterQuestion: HasLaterQuestion(text)}.isInterrogative()
}

// IsComparison reports whether text asks how things differ.
func IsComparison(text string) bool {
	return comparisonPattern.MatchString(bangla.BuildKey(text))
}

var orderPattern = bangla.CompilePattern(`^(give|show|tell|write|find|make) \S+`, `(d[ae][ow]|den|din|bol(o|en)|sh?[uo]na[ow]|দাও|দিন|দেন|বলো|বলুন|শোনাও)$`)

// IsOrder reports whether text tells the teacher to produce something.
func IsOrder(text string) bool {
	return orderPattern.MatchString(bangla.BuildKey(text))
}
