package checker

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"moyna/server/internal/checker/spelling"
	"moyna/server/internal/checker/syntax"
)

const unclearTenseReason = " তবে অতীতের কথা হলে ক্রিয়ার অতীত রূপ লিখুন।"

var (
	callRegexp        = regexp.MustCompile(`^([a-z-]+)\((.+)\)$`)
	placeholderRegexp = regexp.MustCompile(`\{[^}]+\}`)
	contractionFixer  = strings.NewReplacer("cann't", "can't", "willn't", "won't", "shalln't", "shan't", "amn't", "am not")
)

// fixer turns one match into an edit.
type fixer struct {
	rule     *rule
	ruleCase *ruleCase
	sentence *syntax.Sentence
	match    match
	speller  *spelling.Speller
	// hasUnclearTense is set when the fix has a present verb where a past one may be meant.
	hasUnclearTense bool
}

func (f *fixer) getSpan() syntax.Span {
	return f.match.getSpan(f.ruleCase.pattern.brackets)
}

// buildEdit returns false if the fix needs a form that does not exist, or changes nothing.
func (f *fixer) buildEdit() (edit, bool) {
	span, isCertain := f.getSpan(), !slices.Equal(f.ruleCase.fix, []string{uncertainFix})
	words := f.listWords(span)
	if isCertain {
		words = nil
		for _, expression := range f.ruleCase.fix {
			evaluated, isEvaluated := f.evaluate(expression)
			if !isEvaluated {
				return edit{}, false
			}
			words = append(words, evaluated...)
		}
	}
	widened := f.widenSpan(span, words)
	replacement := f.joinWords(slices.Concat(
		f.listWords(syntax.Span{Start: widened.Start, End: span.Start}), words, f.listWords(syntax.Span{Start: span.End, End: widened.End}),
	), widened)
	first := f.sentence.At(widened.Start)
	if first.Is("START") && first.Is("CAPITALISED") {
		replacement = syntax.Capitalise(replacement)
	}
	if strings.Contains(f.sentence.Text, "’") {
		replacement = strings.ReplaceAll(replacement, "'", "’")
	}
	reason, isExplained := f.buildReason(f.joinWords(words, span))
	if f.hasUnclearTense {
		reason += unclearTenseReason
	}
	result := edit{
		Span:        syntax.Span{Start: first.Start, End: f.sentence.At(widened.End - 1).End},
		replacement: replacement, isCertain: isCertain && !f.hasUnclearTense, rule: f.rule, reason: reason,
	}
	return result, isExplained && (!isCertain || replacement != f.sentence.GetText(widened))
}

// widenSpan makes a finding cover whole words, and at least one: an insertion or a deletion takes in
// a neighbour.
func (f *fixer) widenSpan(span syntax.Span, words []string) syntax.Span {
	isInsertion, previous, next := span.Start == span.End, f.sentence.At(span.Start-1), f.sentence.At(span.End)
	switch {
	case len(words) > 0 && syntax.IsPunctuation(words[0]), f.sentence.At(span.Start).Is("PUNCTUATION"):
		span.Start = max(0, span.Start-1)
	case isInsertion, len(words) == 0 && !previous.Is("WORD") && next.Is("WORD"):
		span.End++
	case len(words) == 0:
		span.Start = max(0, span.Start-1)
	}
	for f.sentence.At(span.Start).IsContracted {
		span.Start--
	}
	for f.sentence.At(span.End).IsContracted {
		span.End++
	}
	return span
}

// listWords returns the tokens of span in the form that they take inside a sentence.
func (f *fixer) listWords(span syntax.Span) []string {
	var words []string
	for index := span.Start; index < span.End; index++ {
		switch token := f.sentence.At(index); {
		case token.Key == "":
		case token.IsContracted && token.Key == "not" && !strings.EqualFold(token.Text, "not"):
			words = append(words, "n't")
		case token.IsContracted && token.Key != "not" && index > f.getSpan().End-1:
			words = append(words, token.Text)
		case token.IsContracted, token.Is("MODAL"), token.Is("START") && !token.Is("NAME", "i", "POSSESSIVE"):
			words = append(words, token.Key)
		default:
			words = append(words, token.Text)
		}
	}
	return words
}

// joinWords resolves "a/an" and spaces the words, which replace span.
func (f *fixer) joinWords(words []string, span syntax.Span) string {
	var builder strings.Builder
	for index, word := range words {
		if word == "a/an" {
			word = chooseArticle(slices.Concat(words[index+1:], []string{f.sentence.At(span.End).Text})[0])
		}
		if word == "n't" && (index == 0 || !isAuxiliary(words[index-1])) {
			word = "not"
		}
		isAttached := word == "n't" || strings.ContainsAny(word[:1], ",.?!;:'") || strings.HasPrefix(word, "’") ||
			word == "not" && index > 0 && words[index-1] == "can"
		if index > 0 && !isAttached {
			builder.WriteByte(' ')
		}
		builder.WriteString(word)
	}
	return contractionFixer.Replace(builder.String())
}

func isAuxiliary(word string) bool {
	return syntax.LabelWord(word).Is("AUXILIARY")
}

func chooseArticle(next string) string {
	token := syntax.LabelWord(next)
	if token.Is("VOWEL_SOUND") || !token.Is("CONSONANT_SOUND") && strings.IndexAny(token.Key, "aeio") == 0 {
		return "an"
	}
	return "a"
}

// evaluate returns the words for a literal, for $N (the Nth element in brackets), for an element's
// name in braces, or for a call. A call changes the last word of its argument.
func (f *fixer) evaluate(expression string) ([]string, bool) {
	if parts := callRegexp.FindStringSubmatch(expression); parts != nil {
		words, isEvaluated := f.evaluate(parts[2])
		if !isEvaluated || len(words) == 0 {
			return nil, isEvaluated
		}
		last := len(words) - 1
		words[last] = fixFunctions[parts[1]](f, words[last])
		if words[last] == "" {
			return nil, false
		}
		return words, true
	}
	if number, isCapture := strings.CutPrefix(expression, "$"); isCapture {
		if span, isNamed := f.findNamedSpan(number); isNamed {
			return f.listWords(span), true
		}
		position, err := strconv.Atoi(number)
		if err != nil {
			return nil, false
		}
		return f.listWords(f.match.getElementSpan(f.ruleCase.pattern.brackets.Start + position - 1)), true
	}
	return []string{strings.ReplaceAll(expression, questionMarkName, "?")}, true
}

func (f *fixer) findNamedSpan(name string) (syntax.Span, bool) {
	index := slices.IndexFunc(f.ruleCase.pattern.elements, func(part element) bool { return part.name == name })
	if index < 0 {
		return syntax.Span{}, false
	}
	return f.match.getElementSpan(index), true
}

// buildReason fills each {placeholder} with words of this very sentence, in quotation marks.
func (f *fixer) buildReason(newText string) (string, bool) {
	isComplete := true
	reason := placeholderRegexp.ReplaceAllStringFunc(f.rule.reason, func(placeholder string) string {
		span, text := f.getSpan(), ""
		switch name := strings.Trim(placeholder, "{}"); name {
		case "old":
			text = f.joinWords(f.listWords(span), span)
		case "new":
			text = newText
		case "before":
			text = f.joinWords(f.listWords(syntax.Span{Start: max(0, span.Start-1), End: span.Start}), span)
		case "after":
			text = f.sentence.At(span.End).Text
		case "subject":
			if subject := f.findSubject(); subject != nil {
				text = f.joinWords(f.listWords(subject.Head), subject.Head)
			}
		default:
			words, _ := f.evaluate(name)
			text = f.joinWords(words, span)
		}
		isComplete = isComplete && text != ""
		return "“" + text + "”"
	})
	return reason, isComplete
}

// findSubject returns the first subject in the match, or that of its first finite verb.
func (f *fixer) findSubject() *syntax.Subject {
	if span, isNamed := f.findNamedSpan("subject"); isNamed {
		return &syntax.Subject{Span: span, Head: span, Agreement: f.sentence.GetPhraseAgreement(span.Start)}
	}
	for _, start := range []int{f.getSpan().Start, f.match[0]} {
		if subject := f.sentence.At(start).Subject; subject != nil {
			return subject
		}
	}
	for index := f.match[0]; index < f.match[len(f.match)-1]; index++ {
		if subject := f.sentence.At(index).Subject; subject != nil {
			return subject
		}
	}
	return nil
}
