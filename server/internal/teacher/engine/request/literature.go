package request

import (
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

var (
	workRegexp = regexp.MustCompile(bangla.Normalize(`^(?:(?:who wrote|(?:who is the )?(?:author|writer|poet) of) (?:the (?:poem|novel|play) )?(.+)|` +
		`(.+?) (?:kar lekha|ke likh\w+|er (?:lekhok|writer|author|kobi)(?: ke| k)?|কার লেখা|কে লিখেছেন|এর লেখক(?: কে)?))$`))
	plotRegexp      = regexp.MustCompile(bangla.Normalize(`^(?:(?:summary|plot) of (.+)|(.+?) (?:er|এর) (?:summary|kahini|plot|কাহিনি|কাহিনী|সারাংশ)(?: \S+){0,2})$`))
	noteTitleRegexp = regexp.MustCompile(bangla.Normalize(`^(?:(?:who (?:is|was)|tell me about) (.+)|(.+?) (?:ke chilen|somporke|সম্পর্কে|কে ছিলেন)(?: \S+){0,2})$`))
)

// recogniseTitle reads a question that is only about one named work, author or period.
func recogniseTitle(msg message) []Request {
	if parts := workRegexp.FindStringSubmatch(msg.key); parts != nil {
		return []Request{{Kind: Author, Text: strings.Join(parts[1:], "")}}
	}
	if parts := noteTitleRegexp.FindStringSubmatch(msg.key); parts != nil {
		return []Request{{Kind: LiteratureNote, Text: strings.Join(parts[1:], "")}}
	}
	if parts := plotRegexp.FindStringSubmatch(msg.key); parts != nil {
		work := strings.Join(parts[1:], "")
		return []Request{{Kind: LiteratureNote, Text: work}, {Kind: LiteratureMention, Text: work}}
	}
	return nil
}

// recogniseMention reads a question that no written answer matches, such as "When did Keats die?".
func recogniseMention(msg message) []Request {
	if !msg.isInterrogative() || msg.isTranslationRequest() {
		return nil
	}
	return []Request{{Kind: LiteratureMention, Text: msg.key}}
}
