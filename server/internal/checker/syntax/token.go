// Package syntax splits English text into sentences and tokens, and labels each token with what the
// rules can test: its word class, its form, and its role in the clause.
package syntax

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"moyna/server/internal/checker/lexicon"
)

// maxSentenceTokenCount splits text without punctuation, so that no analysis sees an unbounded sentence.
const maxSentenceTokenCount = 80

// Token is a word, a contracted word such as "n't", or a punctuation mark.
type Token struct {
	Text string
	// Key is the lower-case, uncontracted form: "not" for "n't".
	Key string
	// Start and End are byte offsets.
	Start, End   int
	IsContracted bool
	// Word is nil if the lexicon lacks Key.
	Word *lexicon.Word
	// Lexeme is the reading that fits the context. It is nil for names and most function words.
	Lexeme *lexicon.Lexeme
	// Subject is set on a finite verb, and on the first token of a subject.
	Subject *Subject
	// PhraseEnd is the index after the noun phrase that begins here, or 0.
	PhraseEnd int

	labels LabelSet
}

// Span is a range of bytes or of tokens.
type Span struct{ Start, End int }

var (
	tokenRegexp = regexp.MustCompile(`(?i)(?:https?://|www\.)\S*[\w/]|[\w.+-]+@[\w.-]*\w|` +
		`(?:mrs?|ms|dr|md|mst|prof|st|govt|ltd|tk|etc|vs|e\.g|i\.e|[bm]\.sc|ph\.d)\.|[ap]\.m\b\.?|(?:[a-z]\.){2,}(?:[a-z]\b)?|` +
		`\d+(?:[.,:/]\d+)+|\pL+s['’]\B|[\pL\pM\d]+(?:['’\x{200c}\x{200d}\x{ad}-][\pL\pM\d]+)*|\.{2,}|_+|[^\s\pZ\p{Cf}]`)
	contractedWords  = map[string]string{"n't": "not", "'m": "am", "'re": "are", "'ve": "have", "'ll": "will", "'d": "'d", "'s": "is"}
	negatedModals    = map[string]string{"ca": "can", "wo": "will", "sha": "shall"}
	contractionHosts = strings.Fields("he she it that there here what who where how")
	keyReplacer      = strings.NewReplacer("’", "'", "\u200c", "", "\u200d", "", "\u00ad", "")
)

// Tokenise returns text's tokens, without labels.
func Tokenise(text string) []Token {
	var tokens []Token
	offset := 0
	for field := range strings.SplitSeq(text, " ") {
		// Most fields are one plain word, for which the expression is slow.
		if isPlainWord(field) {
			tokens = appendWord(tokens, text, offset, offset+len(field))
		} else {
			for _, span := range tokenRegexp.FindAllStringIndex(field, -1) {
				tokens = appendWord(tokens, text, offset+span[0], offset+span[1])
			}
		}
		offset += len(field) + 1
	}
	return tokens
}

func isPlainWord(text string) bool {
	return text != "" && !strings.ContainsFunc(text, func(character rune) bool { return !unicode.IsLetter(character) })
}

func createToken(text string, start, end int) Token {
	return Token{Text: text[start:end], Key: keyReplacer.Replace(strings.ToLower(text[start:end])), Start: start, End: end}
}

// appendWord splits "don't" into "do" and "n't". "Rina's" and "let's" stay whole.
func appendWord(tokens []Token, text string, start, end int) []Token {
	word := createToken(text, start, end)
	suffixStart := strings.LastIndexAny(word.Text, "'’")
	if strings.HasSuffix(word.Key, "n't") {
		suffixStart--
	}
	if word.Key == "cannot" {
		suffixStart = len("can")
	}
	if suffixStart <= 0 {
		return append(tokens, word)
	}
	host, suffix := createToken(text, start, start+suffixStart), createToken(text, start+suffixStart, end)
	expansion, isContraction := contractedWords[suffix.Key]
	if !isContraction && word.Key != "cannot" || suffix.Key == "'s" && !slices.Contains(contractionHosts, host.Key) {
		return append(tokens, word)
	}
	if isContraction {
		suffix.Key = expansion
	}
	if modal, isIrregular := negatedModals[host.Key]; isIrregular {
		host.Key = modal
	}
	suffix.IsContracted = true
	return append(tokens, host, suffix)
}

// SplitSentences returns the byte range of each sentence. A line break ends a sentence unless the
// line is wrapped, which shows in a next line that starts in lower case.
func SplitSentences(text string) []Span {
	var sentences []Span
	tokens, first := Tokenise(text), 0
	for index := range tokens {
		isLast := index == len(tokens)-1
		if isLast || isSentenceBreak(text, tokens, index) || index-first+1 >= maxSentenceTokenCount && !tokens[index+1].IsContracted {
			sentences = append(sentences, Span{tokens[first].Start, tokens[index].End})
			first = index + 1
		}
	}
	return sentences
}

func isSentenceBreak(text string, tokens []Token, index int) bool {
	token, next := tokens[index], tokens[index+1]
	gap := text[token.End:next.Start]
	if lineBreakCount := strings.Count(gap, "\n"); lineBreakCount > 0 {
		return lineBreakCount > 1 || !startsInLowerCase(next.Text) || isTerminator(token.Key) || token.Key == ","
	}
	if gap == "" {
		// The rule that adds the missing space needs both sides in one sentence.
		return false
	}
	previous := tokens[max(0, index-1)]
	if strings.ContainsAny(token.Key, `"”’')`) && isTerminator(previous.Key) {
		// "Who are you?" he asked.
		return !startsInLowerCase(next.Text)
	}
	isInitial := token.Key == "." && len(previous.Text) == 1 && IsCapitalised(previous.Text) && previous.Key != "i"
	return isTerminator(token.Key) && !isInitial
}

func isTerminator(key string) bool {
	return key == "." || key == "?" || key == "!" || key == "।"
}

// IsPunctuation reports whether text has no letter or digit.
func IsPunctuation(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsLetter(character) || unicode.IsDigit(character)
	})
}

// IsCapitalised reports whether text starts with a capital.
func IsCapitalised(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}

func startsInLowerCase(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsLower(first)
}

// Capitalise makes text's first character a capital.
func Capitalise(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
