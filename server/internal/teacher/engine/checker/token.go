package checker

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

// token is a word or punctuation mark. Its labels are everything that a pattern can test: its
// lower-case form, "@" and each lemma, each "$class" and each tag.
type token struct {
	text        string
	lower       string
	contraction string
	isAttached  bool
	labels      map[string]bool
	entries     []*catalog.Word
}

var (
	tokenRegexp       = regexp.MustCompile(`(?i)\b(?:mrs?|ms|dr|md|[ap]\.m)\.|\d+(?:[.,:]\d+)+|\pL+s'\B|[\pL\pM\d]+(?:['-][\pL\pM\d]+)*|\S`)
	sentenceEndRegexp = regexp.MustCompile(`[a-z]{3}[.?!]\s+[A-Z]`)
	titleRegexp       = regexp.MustCompile(`\bMrs\.$`)
	contractionRegexp = regexp.MustCompile(`(?i)^(.+?)(n't|'m|'re|'ve|'ll|'d|'s)$`)
	contractedWords   = map[string]string{
		"n't": "not", "'m": "am", "'re": "are", "'ve": "have", "'ll": "will", "'d": "'d", "'s": "is",
	}
	negatedAuxiliaries  = map[string]string{"ca": "can", "wo": "will", "sha": "shall"}
	apostropheRestorer  = regexp.MustCompile(`(?i)\b(do|does|did|is|are|was|were|have|has|could|should|would|ca)nt\b`)
	irregularNegations  = strings.NewReplacer("cann't", "can't", "willn't", "won't", "shalln't", "shan't", "amn't", "am not")
	irregularUppercased = strings.NewReplacer("Cann't", "Can't", "Willn't", "Won't", "Amn't", "Aren't")
)

func (word token) hasAny(labels ...string) bool {
	return slices.ContainsFunc(labels, func(label string) bool { return word.labels[label] })
}

func splitSentences(text string) []string {
	var sentences []string
	start := 0
	for _, span := range sentenceEndRegexp.FindAllStringIndex(text, -1) {
		if sentence := strings.TrimSpace(text[start : span[1]-1]); !titleRegexp.MatchString(sentence) {
			sentences = append(sentences, sentence)
			start = span[1] - 1
		}
	}
	return append(sentences, text[start:])
}

func newToken(text string) token {
	return token{text: text, lower: strings.ToLower(text)}
}

// splitContraction turns "don't" into "do" and "not". "Rina's" and "let's" stay whole.
func splitContraction(text string) []token {
	if strings.EqualFold(text, "cannot") {
		return []token{newToken(text[:len("can")]), {text: "not", lower: "not", contraction: "not"}}
	}
	parts := contractionRegexp.FindStringSubmatch(text)
	if parts == nil {
		return []token{newToken(text)}
	}
	host, suffix := newToken(parts[1]), strings.ToLower(parts[2])
	if suffix == "'s" && !slices.Contains(classesByWord[host.lower], "$contractionHost") {
		return []token{newToken(text)}
	}
	if auxiliary, isIrregular := negatedAuxiliaries[host.lower]; isIrregular {
		host = newToken(auxiliary)
	}
	return []token{host, {text: contractedWords[suffix], lower: contractedWords[suffix], contraction: suffix}}
}

// tokenise always ends with a punctuation token, which is empty if the sentence has none.
func tokenise(sentence string) []token {
	sentence = apostropheRestorer.ReplaceAllString(bangla.Normalise(sentence), "${1}n't")
	var tokens []token
	for _, span := range tokenRegexp.FindAllStringIndex(sentence, -1) {
		parts := splitContraction(sentence[span[0]:span[1]])
		parts[0].isAttached = span[0] > 0 && sentence[span[0]-1] != ' '
		tokens = append(tokens, parts...)
	}
	if len(tokens) == 0 || !isPunctuation(tokens[len(tokens)-1].text) {
		tokens = append(tokens, token{isAttached: true})
	}
	return tokens
}

func isPunctuation(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsLetter(character) || unicode.IsDigit(character)
	})
}

func isCapitalised(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}

func capitalise(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}

// canContract reports whether word, which was typed as a contraction, can still be one after previous.
func canContract(previous, word token) bool {
	switch word.contraction {
	case "":
		return false
	case "not":
		return previous.lower == "can"
	case "n't":
		return slices.Contains(classesByWord[previous.lower], "$aux")
	default:
		return previous.lower != "" && !slices.Contains(classesByWord[previous.lower], "$aux")
	}
}

func renderSentence(tokens []token) string {
	var builder strings.Builder
	for index, word := range tokens {
		switch {
		case index == 0:
			builder.WriteString(capitalise(word.text))
		case canContract(tokens[index-1], word):
			builder.WriteString(word.contraction)
		case word.text == "" && tokens[0].hasAny("$wh", "$aux") && !tokens[1].hasAny("not", "a", "an"):
			builder.WriteString("?")
		case word.text == "":
			builder.WriteString(".")
		case word.isAttached:
			builder.WriteString(word.text)
		default:
			builder.WriteString(" " + word.text)
		}
	}
	return irregularUppercased.Replace(irregularNegations.Replace(builder.String()))
}
