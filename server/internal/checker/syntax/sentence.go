package syntax

import (
	"iter"
	"maps"
	"strings"
)

// Sentence is an analysed sentence. Its last token is always punctuation, which is empty if the
// text has none.
type Sentence struct {
	Text    string
	Tokens  []Token
	Passage Passage

	labels LabelSet
}

// Analyse labels one of the sentences that SplitSentences found.
func Analyse(text string, passage Passage) *Sentence {
	sentence := &Sentence{Text: text, Tokens: Tokenise(text), Passage: passage, labels: make(LabelSet, 2*typicalLabelCount)}
	if count := len(sentence.Tokens); count == 0 || !IsPunctuation(sentence.Tokens[count-1].Text) {
		sentence.Tokens = append(sentence.Tokens, Token{Start: len(text), End: len(text)})
	}
	for index := range sentence.Tokens {
		sentence.Tokens[index].labelSpelling()
		sentence.Tokens[index].setLabel("START", sentence.isStart(index))
	}
	sentence.chooseClasses()
	sentence.findPhrases()
	sentence.findSubjects()
	sentence.labelTimes()
	for index := range sentence.Tokens {
		token := &sentence.Tokens[index]
		token.setLabel("ATTACHED", index > 0 && sentence.At(index-1).End == token.Start)
		token.setLabel("DETACHED", index > 0 && sentence.At(index-1).End != token.Start)
		token.setLabel("NO_PUNCTUATION", token.Key == "" && !passage.IsUnfinished)
		token.setLabel("TERMINATOR", token.Is("TERMINATOR", "NO_PUNCTUATION"))
		token.setLabel("WRONG_GENDER", passage.Gender == "FEMALE" && token.Is("he", "his", "him") ||
			passage.Gender == "MALE" && token.Is("she", "her"))
		for label, isSet := range token.labels {
			if isSet {
				sentence.labels[label] = true
			}
		}
	}
	return sentence
}

// At returns a token without labels for an index outside the sentence.
func (sentence *Sentence) At(index int) *Token {
	if index < 0 || index >= len(sentence.Tokens) {
		return &outsideToken
	}
	return &sentence.Tokens[index]
}

var outsideToken Token

// Has reports whether any token has any of labels.
func (sentence *Sentence) Has(labels ...string) bool {
	return (&Token{labels: sentence.labels}).Is(labels...)
}

// AllLabels returns the labels that any token has.
func (sentence *Sentence) AllLabels() iter.Seq[string] {
	return maps.Keys(sentence.labels)
}

// GetText returns the tokens of span as they were typed.
func (sentence *Sentence) GetText(span Span) string {
	if span.Start == span.End {
		return ""
	}
	return sentence.Text[sentence.Tokens[span.Start].Start:sentence.Tokens[span.End-1].End]
}

func (sentence *Sentence) isStart(index int) bool {
	token, previous := sentence.At(index), sentence.At(index-1)
	opensQuotation := strings.ContainsAny(previous.Key, `"“‘'`) && previous.Is("PUNCTUATION") && previous.End == token.Start
	return index == 0 && !sentence.Passage.IsContinuation || previous.Is("TERMINATOR") && token.Is("WORD") ||
		(opensQuotation || previous.Is(":")) && token.Is("CAPITALISED")
}

// skip returns the first index from index on, in steps of step, whose token has none of labels.
func (sentence *Sentence) skip(index, step int, labels ...string) int {
	for sentence.At(index).Is(labels...) {
		index += step
	}
	return index
}

// hasBetween reports whether a token from start up to end has any of labels.
func (sentence *Sentence) hasBetween(start, end int, labels ...string) bool {
	for index := start; index < end; index++ {
		if sentence.At(index).Is(labels...) {
			return true
		}
	}
	return false
}
