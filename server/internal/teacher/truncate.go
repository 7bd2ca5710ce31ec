package teacher

import (
	"strings"
	"unicode"
)

const maxReplyLength = 1200

// TruncateReply limits text to 1,200 code points. It cuts at whitespace, so that no Bangla conjunct is split.
func TruncateReply(text string) string {
	characters := []rune(text)
	if len(characters) <= maxReplyLength {
		return text
	}
	prefix := string(characters[:maxReplyLength])
	if index := strings.LastIndexFunc(prefix, unicode.IsSpace); index > 0 {
		return strings.TrimSpace(prefix[:index]) + "…"
	}
	return string(characters[:maxReplyLength-1]) + "…"
}
