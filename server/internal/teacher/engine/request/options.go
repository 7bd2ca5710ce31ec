package request

import (
	"regexp"
	"slices"
	"strings"
)

const optionExpression = `(?:[a-z']+ ){0,3}[a-z']+`

var (
	typedGapRegexp       = regexp.MustCompile(`_|-{2,}|[—…]| \.{3,} [a-z ]+\.`)
	unspacedOptionRegexp = regexp.MustCompile(` ([a-d])\.([a-z]{2})`)
	letterOptionRegexp   = regexp.MustCompile(`[\s,]*(?:\(?\b(?:[a-dA-D]|i{1,3}|iv)\)\s*|(?:^|\s)[a-dA-D]\.\s+|\(?[কখগঘ][).]\s*)`)
	optionLabelRegexp    = regexp.MustCompile(`(?i)\s*\boptions? ?[:\-]? *$`)
	// Only after the sentence's final mark can an option have several words.
	listedOptionsRegexp = regexp.MustCompile(`^(.*[\w ][.?!]) +(?:(?i:options?) ?:? *)?(` + optionExpression + `(?:(?: ?[/,] ?| (?:na|naki|or|না|নাকি) )` + optionExpression + `)+)(.*)$`)
	slashOptionsRegexp  = regexp.MustCompile(`^(.*?) ([a-z']+(?: ?/ ?[a-z']+)+|[a-z']+ (?:na|naki|নাকি) [a-z']+)(.*)$`)
	optionBreakRegexp   = regexp.MustCompile(` ?[/,] ?| (?:na|naki|or|না|নাকি) `)
)

// joinOptions rewrites the options after a gap, "a) to b) than" or "to/than", as "(to/than)".
func joinOptions(text string) string {
	if parts := letterOptionRegexp.Split(unspacedOptionRegexp.ReplaceAllString(text, " $1) $2"), -1); len(parts) > 2 && parts[0] != "" {
		return appendOptions(optionLabelRegexp.ReplaceAllString(parts[0], ""), parts[1:], "")
	}
	for _, pattern := range []*regexp.Regexp{listedOptionsRegexp, slashOptionsRegexp} {
		if parts := pattern.FindStringSubmatch(text); parts != nil && typedGapRegexp.MatchString(parts[1]) && !typedGapRegexp.MatchString(parts[3]) && !strings.Contains(text, "(") {
			return appendOptions(parts[1], optionBreakRegexp.Split(parts[2], -1), parts[3])
		}
	}
	return text
}

// appendOptions moves an instruction that follows the last option, such as "konta hobe", out of the brackets.
func appendOptions(sentence string, options []string, remainder string) string {
	last := len(options) - 1
	tokens := splitTokens(options[last])
	end := min(1, len(tokens))
	for end < len(tokens) && !tokens[end-1].endsPart() && tokens[end].isOwnWord() && !tokens[end].isEdge() {
		end++
	}
	options = append(slices.Clone(options[:last]), strings.TrimRight(joinTokens(tokens[:end]), ".?"))
	remainder = strings.TrimLeft(joinTokens(tokens[end:])+remainder, "?. ")
	if optionQuestionRegexp.MatchString(remainder) {
		remainder = ""
	}
	return strings.TrimSpace(sentence + " (" + strings.Join(options, "/") + ") " + remainder)
}

var optionQuestionRegexp = regexp.MustCompile(`(?i)^(which|kon\w*|answer|ans|right|correct|uttor)\b`)
