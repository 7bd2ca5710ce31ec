package request

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// token is a run of text between spaces.
type token struct {
	text  string
	words []string
}

func splitTokens(text string) []token {
	var tokens []token
	for field := range strings.FieldsSeq(tokenBreakRegexp.ReplaceAllString(text, "$1$3 $2$4")) {
		tokens = append(tokens, token{field, bangla.SplitWords(field)})
	}
	return tokens
}

func joinTokens(tokens []token) string {
	texts := make([]string, len(tokens))
	for index, current := range tokens {
		texts[index] = current.text
	}
	return strings.Join(texts, " ")
}

func (current token) isKeyword() bool {
	return slices.ContainsFunc(current.words, func(word string) bool { return tasksByKeyword[word] != "" })
}

func (current token) isEdge() bool {
	return bangla.HasLetter(current.text) || current.isKeyword() || len(current.words) == 1 && edgeWordRegexp.MatchString(current.words[0])
}

func (current token) isInstruction() bool {
	if strings.ContainsAny(current.text, `"“”_/`) {
		return false
	}
	return current.isEdge() || len(current.words) == 0 || slices.Contains(instructionWords, current.words[0])
}

func (current token) isOwnWord() bool {
	return !bangla.HasLetter(current.text) && !strings.HasPrefix(current.text, "(") && !romanisedPattern.MatchString(strings.Join(current.words, " "))
}

// endsPart reports whether punctuation separates the token from the next.
func (current token) endsPart() bool {
	return strings.ContainsAny(current.text[len(current.text)-1:], `:.?!-,;"')>`) || strings.HasSuffix(current.text, "”") ||
		strings.HasSuffix(current.text, "।") || strings.HasSuffix(current.text, "–") || strings.HasSuffix(current.text, "—")
}
