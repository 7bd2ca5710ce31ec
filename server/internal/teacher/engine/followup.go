package engine

import (
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

var (
	followUpWords = bangla.SplitWords(`again detail details further simply simpler easier understand not don't didn't still few them why thanks ok
		আরও আরো আরেকটা আরেকটি আরেকটু আরেকবার আবার বুঝিনি বুঝলাম বুঝিয়ে বোঝান বুঝতে পারিনি পারছি না সহজ সহজে বিস্তারিত ব্যাখ্যা কয়েকটা আমি কেন দেখান
		aro arekta arektu abar bujhini bujhlam bujhi bujhiye na nai sohoj koyekta ami keno`)
	morePattern        = bangla.CompilePattern(`more|another|আরও|আরো|আরেকটা|আরেকটি|aro|arekta`)
	explanationPattern = bangla.CompilePattern(
		`again|details?|explain|simpler?|easier|understand|why|bangla\w*|bengali|আবার|আরেকবার|বু[ঝজ]\S*|বোঝান|সহজ\S*|বিস্তারিত|ব্যাখ্যা|বাংলা\S*|কেন|abar|bujh\w+|keno`,
	)
	referencePattern = bangla.CompilePattern(`it|its|this|that|^(এর|er|and|আর)|এটা\S*|এটি\S*|ওটার|শব্দট\S*|eta\w*`)
)

// isFollowUp reports whether the question asks for something but names no subject of its own.
func (asked question) isFollowUp() bool {
	hasSubject := slices.ContainsFunc(asked.words, func(word string) bool {
		return !slices.Contains(frameWords, word) && !slices.Contains(followUpWords, word)
	})
	if hasSubject || grammarTermPattern.MatchString(asked.key) && !referencePattern.MatchString(asked.key) {
		return false
	}
	isShortRequest := asked.aspect != aspectNone && (referencePattern.MatchString(asked.key) || len(asked.listTerms()) == 0 && len(asked.words) <= 3)
	return isShortRequest || asked.wantsExamples() || explanationPattern.MatchString(asked.key) && !frameTermRegexp.MatchString(asked.key)
}

func (asked question) wantsExamples() bool {
	return examplePattern.MatchString(asked.key) || morePattern.MatchString(asked.key) && !explanationPattern.MatchString(asked.key)
}

var examplePattern = bangla.CompilePattern(`examples?|উদাহরণ\S*|udah[oa]ron|(in|make|another|more) (a )?sentences?|বাক্য (বানা|তৈরি|দি|দা)\S*`)

// findPreviousAnswer answers again the latest question in history that named a subject.
func (engine *Engine) findPreviousAnswer(history []Message) answer {
	for _, message := range slices.Backward(history) {
		if message.Role != RoleUser {
			continue
		}
		if earlier := engine.parseQuestion(message.Text); !earlier.isFollowUp() && !thanksPattern.MatchString(earlier.key) {
			return engine.answerWithRules(earlier, nil)
		}
	}
	return answer{}
}

func (engine *Engine) answerFollowUp(asked question, history []Message) (answer, bool) {
	if !asked.isFollowUp() {
		return answer{}, false
	}
	previous := engine.findPreviousAnswer(history)
	switch {
	case previous.words == nil && previous.topic == nil:
		isAnswerable := previous.Type == "" && !asked.wantsExamples() && engine.findExplanation(asked, strongScore) != nil
		return answer{Reply: Reply{Type: TypeUnknown, Text: missingSubjectText}}, !isAnswerable
	case asked.wantsExamples():
		return engine.addExamples(previous, history), true
	case previous.words != nil:
		return engine.describeWords(previous.words[0].Headword, previous.words, asked.aspect), true
	default:
		previous.Type = TypeGrammar
		previous.Text = joinParagraphs("**"+previous.topic.TitleBn+"**", extractProse(previous.topic.ExplanationBn), openTopicText)
		return previous, true
	}
}

// addExamples replaces previous's text with examples that the conversation has not shown yet.
func (engine *Engine) addExamples(previous answer, history []Message) answer {
	var title string
	var candidates []catalog.Example
	if previous.words != nil {
		title, candidates = previous.words[0].Headword, engine.sentences.listExamples(previous.words[0])
	} else {
		title, candidates = previous.topic.TitleEn, listQuotedExamples(previous.topic.ExplanationBn)
		previous.Type = TypeGrammar
	}
	shownText := previous.Text
	for _, message := range history {
		shownText += message.Text
	}
	var examples []catalog.Example
	for _, candidate := range candidates {
		if len(examples) < maxExampleCount && !strings.Contains(shownText, candidate.TextEn) {
			examples = append(examples, candidate)
			shownText += candidate.TextEn
		}
	}
	previous.Text = joinParagraphs("More examples (আরও উদাহরণ) of **"+title+"**:", formatExamples(examples))
	if examples == nil {
		previous.Text = "I have no more examples of **" + title + "**. " + writeOwnExampleText
	}
	return previous
}

// extractProse returns the first paragraphs of markdown that are not headings or tables.
func extractProse(markdown string) string {
	const maxProseLength = 800
	var prose string
	for paragraph := range strings.SplitSeq(markdown, "\n\n") {
		lines := slices.DeleteFunc(strings.Split(paragraph, "\n"), func(line string) bool {
			return strings.HasPrefix(line, "#") || strings.HasPrefix(line, "|")
		})
		extended := joinParagraphs(prose, strings.Join(lines, "\n"))
		if prose != "" && len([]rune(extended)) > maxProseLength {
			break
		}
		prose = extended
	}
	return prose
}
