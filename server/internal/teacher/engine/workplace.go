package engine

import (
	"fmt"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/workplace"
)

const workplaceTermText = "**%s**, at work (কাজের ক্ষেত্রে): %s"

// explainWorkplaceEnglish translates a listed sign, order or contract line, or explains a listed term.
// The dictionary's entry follows a term, which may have other senses, and replaces a line.
func (engine *Engine) explainWorkplaceEnglish(text string) (answer, bool) {
	entries := takeFirst(engine.lexicon.FindEnglish(bangla.BuildKey(text)), 1)
	if meaningBn, isListed := workplace.ExplainTerm(text); isListed {
		return createWordAnswer(fmt.Sprintf(workplaceTermText, text, meaningBn), entries), true
	}
	textBn, isListed := workplace.TranslateLine(text)
	return createAnswer(TypeTranslation, formatTranslation(textBn), text), isListed && len(entries) == 0
}
