package engine

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

// A shorter text can be part of a quotation by chance.
const minQuotationWordCount = 3

var quotationRegexp = regexp.MustCompile(`“([^”\p{Bengali}]+)”`)

// quotation is a line of a revision note that quotes a work.
type quotation struct {
	key, noteTitle, line string
}

func listQuotations(topics []catalog.BankTopic) []quotation {
	index := slices.IndexFunc(topics, func(topic catalog.BankTopic) bool { return topic.ID == "characters-and-quotations" })
	if index < 0 {
		return nil
	}
	var quotations []quotation
	for _, note := range topics[index].Notes {
		for line := range strings.SplitSeq(note.BodyBn, "\n") {
			for _, parts := range quotationRegexp.FindAllStringSubmatch(line, -1) {
				quotations = append(quotations, quotation{bangla.BuildKey(parts[1]), note.TitleEn, line})
			}
		}
	}
	return quotations
}

// findQuotationSource answers with the note whose quotation has text whole.
func (engine *Engine) findQuotationSource(text string) (answer, bool) {
	key := bangla.BuildKey(text)
	index := slices.IndexFunc(engine.quotations, func(candidate quotation) bool { return strings.Contains(" "+candidate.key+" ", " "+key+" ") })
	if index < 0 || len(strings.Fields(key)) < minQuotationWordCount {
		return answer{}, false
	}
	return createAnswer(TypeGrammar, formatTitle(engine.quotations[index].noteTitle), engine.quotations[index].line), true
}
