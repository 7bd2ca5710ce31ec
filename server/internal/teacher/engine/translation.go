package engine

import (
	"fmt"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
)

const (
	maxGlossCount       = 12
	maxPhraseWordCount  = 4
	maxGlossChoiceCount = 2
	// Among romanised Bangla, a word this short is Bangla even if English has it too: "am", "pore".
	maxAmbiguousLength = 4
)

func (engine *Engine) translateSentence(text string) (answer, bool) {
	example, isFound := engine.sentences.findTranslation(text)
	reply := Reply{Type: TypeTranslation, Text: fmt.Sprintf(translationText, example.TextEn, example.TextBn)}
	return answer{Reply: reply}, isFound
}

func (engine *Engine) findGloss(phrase string) (string, *catalog.Word) {
	if !bangla.HasLetter(phrase) {
		if words := engine.lexicon.FindEnglish(phrase); len(words) > 0 {
			return fmt.Sprintf("- **%s**: %s", phrase, words[0].MeaningBn), words[0]
		}
		return "", nil
	}
	if words, _ := engine.lexicon.FindBangla(phrase); len(words) > 0 {
		return fmt.Sprintf("- %s: %s", phrase, formatBoldList(takeFirst(listHeadwords(words), maxGlossChoiceCount))), words[0]
	}
	return "", nil
}

// glossWords lists the meaning of each word of text, taking the longest known phrase first. It
// fails if the dictionary knows fewer than half of the words.
func (engine *Engine) glossWords(text string) (answer, bool) {
	words := bangla.SplitWords(text)
	if !bangla.HasLetter(text) && request.IsRomanised(engine.lexicon, words) {
		for index, word := range words {
			if _, meaning := engine.lexicon.FindRomanised(word); meaning != "" && (len(word) <= maxAmbiguousLength || engine.lexicon.FindEnglish(word) == nil) {
				words[index] = meaning
			}
		}
	}
	var glosses []string
	var links []Link
	glossedCount := 0
	for start := 0; start < len(words); start++ {
		for end := min(start+maxPhraseWordCount, len(words)); end > start; end-- {
			if gloss, word := engine.findGloss(strings.Join(words[start:end], " ")); word != nil {
				glosses, links = append(glosses, gloss), append(links, createWordLink(word))
				glossedCount += end - start
				start = end - 1
				break
			}
		}
	}
	text = joinParagraphs(glossText, strings.Join(takeFirst(glosses, maxGlossCount), "\n"), glossAdviceText)
	reply := Reply{Type: TypeTranslation, Text: text, Links: takeFirst(links, maxEntryCount)}
	return answer{Reply: reply}, glossedCount > 0 && 2*glossedCount >= len(words)
}
