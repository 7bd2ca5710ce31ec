package engine

import (
	"fmt"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/workplace"
)

const workplaceTermText = "**%s**, at work (কাজের ক্ষেত্রে): %s"

// explainWorkplaceEnglish translates a listed sign, order or contract line, or explains a listed term.
// The dictionary's entry follows a term, which may have other senses.
func (engine *Engine) explainWorkplaceEnglish(text string) (answer, bool) {
	if textBn, isListed := workplace.TranslateLine(text); isListed {
		return createAnswer(TypeTranslation, formatTranslation(textBn), text), true
	}
	meaningBn, isListed := workplace.ExplainTerm(text)
	return createWordAnswer(fmt.Sprintf(workplaceTermText, text, meaningBn), takeFirst(engine.lexicon.FindEnglish(bangla.BuildKey(text)), 1)), isListed
}
