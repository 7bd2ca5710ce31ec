package engine

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const maxTermWordCount = 3

var (
	// These capture a term that is itself a frame word, as in "what does explain mean".
	frameTermRegexp = regexp.MustCompile(bangla.Normalise(
		`^(?:what does |what is the meaning of |meaning of |define )?(\S+)(?: (?:এর|শব্দের|er))? (?:means?|meaning|মানে|অর্থ|mane|ortho|past|বাংলা|ইংরেজি)(?: |$)|` +
			`(?:meaning|forms?|tense|participle|plural|synonyms?|opposite|antonyms?|pronunciation|sentence) (?:of|with|for|using) (\S+)$|^([a-z]+) (?:এর|er|দিয়ে|diye|শব্দ\S*) `,
	))
	embeddedTermRegexp = regexp.MustCompile(bangla.Normalise(
		`the word ([a-z]+)|(\S+) (?:শব্দ(?:ের|টির|টার|টা|টি)|word (?:er|এর|tar|টার)|s?h?obd(?:er|otar))(?: |$)|(?:^|chai |na |pari )([a-z]+) er (?:mane|ortho|meaning|past|plural)`,
	))
	toEnglishPattern  = bangla.CompilePattern(`english\w*|[ie]ngre[jz]i\w*|ইংরে?া?জ[িী]\S*|ইংলিশ\S*`)
	whatIsPattern     = bangla.CompilePattern(`^(what is|what's|whats)`, `(কী|কি|ki)$`)
	comparisonPattern = bangla.CompilePattern(`differences?|different|vs|versus|পার্থক্য\S*|তফা[তৎ]|parth?okk?y?o`)
	comparisonWords   = bangla.SplitWords(`difference differences different between vs versus or পার্থক্য তফাত তফাৎ মধ্যে মাঝে কোথায়
		parthokko partokko parthokyo moddhe modhe majhe o`)
)

func (asked question) listTerms() []string {
	if asked.start < asked.end {
		return asked.listSubjects()
	}
	if runs := englishRunRegexp.FindAllString(asked.text, -1); len(runs) == 1 && bangla.HasLetter(asked.text) && asked.aspect == aspectMeaning {
		return []string{bangla.BuildKey(runs[0])}
	}
	if parts := frameTermRegexp.FindStringSubmatch(asked.key); parts != nil {
		return []string{strings.Join(parts[1:], "")}
	}
	return nil
}

// answerLookup answers a question about a word, phrase or sentence that the content has.
func (engine *Engine) answerLookup(asked question) (answer, bool) {
	if asked.aspect == aspectNone || engine.asksForExplanation(asked) {
		return answer{}, false
	}
	wantsEnglish := toEnglishPattern.MatchString(asked.key)
	for _, term := range asked.listTerms() {
		if wantsEnglish && !asked.isEnglish && !bangla.HasLetter(asked.text) {
			if found, isFound := engine.defineRomanised(term, asked.aspect); isFound && term == asked.getSubject() {
				return found, true
			}
		}
		if found, isFound := engine.defineTerm(term, asked.aspect); isFound {
			return found, true
		}
		if found, isFound := engine.translateSentence(term); isFound && strings.Contains(term, " ") && asked.aspect == aspectMeaning {
			return found, bangla.HasLetter(term) || engine.findExplanation(asked, exactScore) == nil
		}
	}
	return answer{}, false
}

// answerEmbeddedLookup finds the term of a look-up that has other words around it, as in
// "I read the word "ancient" today. What does it mean?".
func (engine *Engine) answerEmbeddedLookup(asked question) (answer, bool) {
	askedAspect := asked.findAspect(0, 0)
	if askedAspect == aspectNone || comparisonPattern.MatchString(asked.key) || len(listQuotations(asked.text)) > 1 || engine.asksForExplanation(asked) {
		return answer{}, false
	}
	terms := listQuotations(asked.text)
	if parts := embeddedTermRegexp.FindStringSubmatch(asked.key); parts != nil {
		terms = append(terms, strings.Join(parts[1:], ""))
	}
	if runs := englishRunRegexp.FindAllString(asked.text, -1); len(runs) == 1 && !asked.isEnglish && !toEnglishPattern.MatchString(asked.key) && !slices.Contains(frameWords, bangla.BuildKey(runs[0])) {
		terms = append(terms, runs[0])
	}
	for _, term := range terms {
		if found, isFound := engine.defineTerm(bangla.BuildKey(term), askedAspect); isFound && !grammarTermPattern.MatchString(term) {
			return found, true
		}
	}
	return answer{}, false
}

// answerUnlistedLookup answers a look-up whose subject the content lacks in that spelling.
func (engine *Engine) answerUnlistedLookup(asked question) (answer, bool) {
	subject := asked.getSubject()
	if subject == "" || asked.aspect == aspectNone && !whatIsPattern.MatchString(asked.key) {
		return answer{}, false
	}
	if asked.aspect == aspectNone {
		if asked.end-asked.start > 1 || bangla.HasLetter(subject) {
			return answer{}, false
		}
		return engine.defineTerm(subject, aspectMeaning)
	}
	if found, isFound := engine.defineApproximately(subject, asked); isFound {
		return found, true
	}
	if asked.end-asked.start == 1 {
		return answer{Reply: Reply{Type: TypeUnknown, Text: fmt.Sprintf(unlistedWordText, subject)}}, true
	}
	if !asked.isTranslationRequest() {
		return answer{}, false
	}
	return engine.glossWords(subject)
}

func (engine *Engine) defineTerm(term string, askedAspect aspect) (answer, bool) {
	if bangla.HasLetter(term) {
		words, meaning := engine.lexicon.FindBangla(term)
		return describeTranslations(meaning, words), len(words) > 0
	}
	words := engine.lexicon.FindEnglish(term)
	if len(words) == 0 {
		return answer{}, false
	}
	return engine.describeWords(term, words, askedAspect), true
}

func (engine *Engine) defineRomanised(term string, askedAspect aspect) (answer, bool) {
	words, meaning := engine.lexicon.FindRomanised(term)
	if len(words) == 0 || askedAspect != aspectMeaning {
		return answer{}, false
	}
	found := describeTranslations(meaning, words)
	found.Text = fmt.Sprintf(assumedWordText, term, meaning) + found.Text
	return found, true
}

func (engine *Engine) defineApproximately(term string, asked question) (answer, bool) {
	if bangla.HasLetter(term) || toEnglishPattern.MatchString(asked.key) {
		return engine.defineRomanised(term, aspectMeaning)
	}
	words := engine.lexicon.FindMisspelt(term)
	if len(words) == 0 {
		return engine.defineRomanised(term, aspectMeaning)
	}
	found := engine.describeWords(words[0].Headword, words, asked.aspect)
	found.Text = fmt.Sprintf(assumedWordText, term, words[0].Headword) + found.Text
	return found, true
}

// answerComparison defines each word of a pair that has no written answer.
func (engine *Engine) answerComparison(asked question) (answer, bool) {
	if !comparisonPattern.MatchString(asked.key) && asked.aspect != aspectMeaning {
		return answer{}, false
	}
	terms := slices.DeleteFunc(slices.Clone(asked.words), func(word string) bool {
		return slices.Contains(frameWords, word) || slices.Contains(comparisonWords, word)
	})
	isList := comparisonPattern.MatchString(asked.key) || listPattern.MatchString(asked.getSubject())
	if !isList || len(terms) < 2 || len(terms) > maxTermWordCount {
		return answer{}, false
	}
	var words []*catalog.Word
	for _, term := range terms {
		entries := engine.lexicon.FindEnglish(term)
		if len(entries) == 0 {
			return answer{}, false
		}
		words = append(words, entries[0])
	}
	return createWordAnswer(comparisonText, words), true
}

var listPattern = bangla.CompilePattern(`^\w+ (and|or|আর|ও|এবং|ar|o) \w+$`)
