package engine

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// aspect is what a question asks about a word or sentence.
type aspect int

const (
	aspectNone aspect = iota
	aspectForms
	aspectSynonyms
	aspectAntonyms
	aspectPronunciation
	aspectExamples
	aspectMeaning
)

// aspectPatterns is ordered from the most specific aspect to the least.
var aspectPatterns = []struct {
	aspect  aspect
	pattern *regexp.Regexp
}{
	{aspectForms, bangla.CompilePattern(`past|participle|plural|singular|comparative|superlative|forms?|v[123]|রূপ\S*|বহুবচন|অতীত|পাস্ট|প্লুরাল`)},
	{aspectSynonyms, bangla.CompilePattern(`synonyms?|similar|(another|other) words?|সমার্থক|প্রতিশব্দ|সিনোনিম|somarthok`)},
	{aspectAntonyms, bangla.CompilePattern(`antonyms?|opposite|বিপরীত\S*|biporit`)},
	{aspectPronunciation, bangla.CompilePattern(`pronounced?|pronunciation|উচ্চারণ\S*|uc+h?aron`)},
	{aspectExamples, bangla.CompilePattern(
		`examples?|উদাহরণ\S*|udah[oa]ron|(make|write|give|show|use|in)( \S+){0,3} sentences?|sentences? (with|using|making|বানা\S*|তৈরি|bana\w+)`,
		`(দিয়ে|diye)( \S+)? (বাক্য|sentence|bakk?y?o)|বাক্যে|বাক্য (রচনা|তৈরি|বানা\S*)`,
	)},
	{aspectMeaning, bangla.CompilePattern(
		`mean(s|ing|ings)?|define|definition|translat\w+|spell(ing)?|(in|into|to|er) (english|bangla|bengali)|(english|bangla|bengali) (of|for|word|ki|e|te|কী|কি)`,
		`parts? of speech|মানে\S*|অর্থ\S*|বোঝায়|বুঝায়|অনুবাদ|ট্রান্সলেট|বানান|ইংরে?া?জ[িী]\S*|ইংলিশ\S*|বাংলা|বাংলায়|এর (english|bangla)`,
		`maa?ne|orth?o|onubad|banan|[ie]ngre[jz]i\w*|banglay|englishe`,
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
	banao biporit somarthok bojhay bujhay vai bhai bolben jante chai bujhiye accha dorkar lagbe gulo tinta likhe jay bola banan korte`)

var (
	// learningPattern matches words that make a question one about English, even without an answer.
	learningPattern = bangla.CompilePattern(
		`english|grammar|tenses?|verbs?|nouns?|pronouns?|adjectives?|adverbs?|prepositions?|articles?|sentences?|words?|phrases?|clauses?`,
		`idioms?|voice|narration|plural|vocabulary|spelling|pronunciation|mean(s|ing)?|difference|vs|rules?|usage|(to|i|we) use|use of|explain|ielts|ssc|hsc|bcs`,
		`confus\w+|say|(gerund|participle|infinitive|modal|vowel|conjunction|conditional)s?|paragraph|essay|composition|dialogue|synonyms?|antonyms?|speaking|(ইংরে?া?জ|ইংলিশ|গ্রামার|ব্যাকরণ|শব্দ|বাক্য|উচ্চারণ|বানান|পার্থক্য|নিয়ম|ব্যবহার|অনুচ্ছেদ|রচনা)\S*`,
		`মানে|অর্থ|কাকে বলে|[ie]ngre[jz]i\w*|mane|niy?om|parth?okk?y?o|b[ae]bohar|kake bole`,
	)
	interrogativePattern = bangla.CompilePattern(
		`^(what|what's|who|whom|where|when|why|how|which|tell me|give me|show me|write|solve|recommend|suggest|can you|could you|do you|will you|are you)`,
		`কী|কি|কে|কেন|কখন|কবে|কোথায়|কত\S*|কেমন|কোন\S*|কার|কীভাবে|কিভাবে|বলো|বলুন|দাও|দিন|শোনাও`,
		`ki|ke|keno|kokhon|kobe|kothay|koto|kemon|kon|konta|ki[vb]h?abe|kemne|bolo|bolun|dao`,
	)
	romanisedPattern = bangla.CompilePattern(
		`ki|er|ami|amar|tumi|tomar|apni|apnar|ke|keno|kokhon|kobe|kothay|koto|kemon|kon|konta|ki[vb]h?abe|kemne|hobe|hoy|kor(bo|te|e|o|un|ar)|bolo|dao|naki|niy?om`,
	)
)

// question is a learner's message. Its subject is words[start:end], what remains inside the frame.
type question struct {
	text       string
	key        string
	words      []string
	aspect     aspect
	isEnglish  bool
	start, end int
}

func (engine *Engine) parseQuestion(text string) question {
	asked := question{text: strings.TrimSpace(bangla.Normalise(text)), key: bangla.BuildKey(text), words: bangla.SplitWords(text)}
	asked.end = len(asked.words)
	for asked.start < asked.end && slices.Contains(frameWords, asked.words[asked.start]) {
		asked.start++
	}
	for asked.start < asked.end && slices.Contains(frameWords, asked.words[asked.end-1]) {
		asked.end--
	}
	asked.aspect = asked.findAspect(asked.start, asked.end)
	asked.isEnglish = !bangla.HasLetter(asked.text) && !engine.isRomanised(asked.words)
	return asked
}

// findAspect returns what the words outside words[start:end] ask for.
func (asked question) findAspect(start, end int) aspect {
	frame := strings.Join(slices.Concat(asked.words[:start], asked.words[end:]), " ")
	for _, candidate := range aspectPatterns {
		if candidate.pattern.MatchString(frame) {
			return candidate.aspect
		}
	}
	return aspectNone
}

func (asked question) getSubject() string {
	return strings.Join(asked.words[asked.start:asked.end], " ")
}

// listSubjects returns the subject with each number of neighbouring frame words, the longest
// first, because a phrase or sentence can itself begin or end with one: "a piece of cake".
func (asked question) listSubjects() []string {
	const maxQuestionWordCount, maxAddedWordCount = 40, 5
	if asked.start == asked.end || len(asked.words) > maxQuestionWordCount {
		return nil
	}
	var subjects []string
	for length := asked.end - asked.start + maxAddedWordCount; length >= asked.end-asked.start; length-- {
		for start := max(0, asked.end-length); start <= asked.start && start+length <= len(asked.words); start++ {
			if asked.findAspect(start, start+length) != aspectNone {
				subjects = append(subjects, strings.Join(asked.words[start:start+length], " "))
			}
		}
	}
	return subjects
}

func (asked question) isAboutLearning() bool {
	return learningPattern.MatchString(asked.key)
}

func (asked question) isInterrogative() bool {
	return strings.HasSuffix(asked.text, "?") || interrogativePattern.MatchString(asked.key)
}

// isRomanised reports whether words have a common Bangla word or are mostly not English.
func (engine *Engine) isRomanised(words []string) bool {
	const minUnknownCount = 3
	unknownCount := len(slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		return engine.lexicon.FindEnglish(word) != nil || slices.Contains(frameWords, word)
	}))
	return romanisedPattern.MatchString(strings.Join(words, " ")) || unknownCount >= minUnknownCount && 2*unknownCount >= len(words)
}
