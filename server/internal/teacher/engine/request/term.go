package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

// grammarTermPattern matches the terms whose "meaning" or "examples" is a lesson, not a dictionary entry.
var grammarTermPattern = bangla.CompilePattern(
	`(noun|pronoun|verb|adjective|adverb|preposition|conjunction|interjection|article|tense|voice|narration|clause|gerund|participle)s?`,
	`(infinitive|modal|determiner|syllable|vowel|conditional|modifier|connector|prefix|suffix)s?|(present|past|future) (perfect|continuous|indefinite|simple)`,
)

var definitionRequestPattern = bangla.CompilePattern(`কাকে বলে|kake bole|(কত|কয়) প্রকার|koto prokar|^parts of speech`)

// banglaNamePattern asks for a term's Bangla, and not for its lesson.
var banglaNamePattern = bangla.CompilePattern(`^\w+ (er|এর) (bangla|বাংলা)( ki| কী| কি)?$`)

var howPattern = bangla.CompilePattern(`কীভাবে|কিভাবে|ki[vb]h?abe|^how (to|(do|can|should) i)`)

var examinationRegexp = regexp.MustCompile(`\b(ssc|hsc|jsc|bcs|admission|exam)\b`)

var writingFormPattern = bangla.CompilePattern(`graph|chart|summary|theme|story|dialogue|report|rearrang\w+`)

// compoundTermPattern names one term whose last word is a frame word: "dangling participle" asks for no form of "dangle".
var compoundTermPattern = bangla.CompilePattern(`^what is (an? )?\w+(ing|ed|ive|al|ct) (participle|verb|noun|sentence|phrase|degree)$`)

var tenseWords = []string{"perfect", "continuous", "indefinite", "future"}

// recogniseGrammarTerm prefers a written answer for a message that looks like a look-up: "noun মানে কী?".
func recogniseGrammarTerm(msg message) []Request {
	switch {
	case msg.end-msg.start == 1 && compoundTermPattern.MatchString(msg.key):
		return []Request{explain(retrieval.NearestScore), {Kind: UnlistedWord, Text: strings.Join(msg.words[msg.start:], " ")}}
	case msg.aspect == AspectNone, banglaNamePattern.MatchString(msg.key):
		return nil
	case strings.Contains(msg.key, "right form"):
		return []Request{explain(retrieval.AcceptedScore), {Kind: Explanation, Text: "right form of verbs", MinScore: retrieval.StrongScore}}
	case msg.getSubject() == "" && strings.HasPrefix(msg.key, "past participle"):
		return []Request{{Kind: Explanation, Text: "the forms v1 v2 v3", MinScore: retrieval.StrongScore}}
	case definitionRequestPattern.MatchString(msg.key), msg.namesGrammarTerm():
		return []Request{explain(retrieval.AcceptedScore)}
	case howPattern.MatchString(msg.key):
		return []Request{explain(retrieval.StrongScore)}
	default:
		return nil
	}
}

func (msg message) namesGrammarTerm() bool {
	text := msg.getSubject()
	if terms := msg.listTerms(); text == "" && terms != nil {
		return grammarTermPattern.MatchString(terms[0])
	}
	// The frame of "go-এর past tense" has a grammar term too, but its subject is the word.
	if text == "" || msg.aspect == AspectExamples || slices.Contains(tenseWords, msg.words[msg.end-1]) {
		text = msg.key
	}
	return grammarTermPattern.MatchString(text)
}

// classifiedWordRegexp captures the word whose part of speech is asked.
var classifiedWordRegexp = regexp.MustCompile(bangla.Normalize(`parts? of speech (?:is|of) (?:the word )?([a-z]+) in |([a-z]+) (?:er |ki |kon |এর |কোন )+parts? of speech`))

// recognisePartOfSpeech reads "what part of speech is fast in He runs fast".
func recognisePartOfSpeech(msg message) []Request {
	parts := classifiedWordRegexp.FindStringSubmatch(msg.key)
	if parts == nil {
		return nil
	}
	word := parts[1] + parts[2]
	if slices.Contains(frameWords, word) || romanisedPattern.MatchString(word) {
		return nil
	}
	return []Request{{Kind: PartOfSpeech, Text: word}}
}
