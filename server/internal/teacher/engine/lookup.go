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
		`^(?:what does |what is the meaning of |meaning of |define )?(\S+)(?: (?:এর|শব্দের|er))? (?:means?|meaning|মানে|অর্থ|mane|ortho|past|বাংলা|ইংরেজি)(?: |$)|(?:meaning|form|tense|participle|plural) of (\S+)$`,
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
	if parts := frameTermRegexp.FindStringSubmatch(asked.key); parts != nil {
		return []string{parts[1] + parts[2]}
	}
	return nil
}

// answerLookup answers a question about a word, phrase or sentence that the content has.
func (engine *Engine) answerLookup(asked question) (answer, bool) {
	if asked.aspect == aspectNone || engine.isGrammarTerm(asked) {
		return answer{}, false
	}
	wantsEnglish := toEnglishPattern.MatchString(asked.key)
	for _, term := range asked.listTerms() {
		if wantsEnglish && !asked.isEnglish() && !bangla.HasLetter(asked.text) {
			if found, isFound := engine.defineRomanised(term, asked.aspect); isFound && term == asked.getSubject() {
				return found, true
			}
		}
		if found, isFound := engine.defineTerm(term, asked.aspect); isFound {
			return found, true
		}
		if found, isFound := engine.translateSentence(term); isFound && strings.Contains(term, " ") {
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
	if asked.aspect != aspectMeaning || !bangla.HasLetter(subject) || !asked.hasOpenQuestion() {
		return engine.glossWords(subject)
	}
	return answer{}, false
}

// hasOpenQuestion tells "how can I learn English?" from a request to translate "I can learn".
func (asked question) hasOpenQuestion() bool {
	return !translationRequestPattern.MatchString(asked.key)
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
