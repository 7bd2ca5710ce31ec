package engine

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/solver"
)

// findArrangement returns the content's statement that has exactly the words to arrange, if they have one order there.
func (engine *Engine) findArrangement(exercise solver.Exercise) (solver.Solution, bool) {
	// maxComparedCount bounds the work where every word is common.
	const maxComparedCount = 1000
	words := slices.Sorted(slices.Values(bangla.SplitWords(exercise.Sentence)))
	if exercise.Task != solver.Arrangement || len(words) == 0 || strings.Contains(exercise.Sentence, "?") {
		return solver.Solution{}, false
	}
	orders := map[string]bool{}
	var sentence string
	for _, index := range takeFirst(engine.sentences.indexesByWord[engine.sentences.findRarestWord(words)], maxComparedCount) {
		text := engine.sentences.examples[index].TextEn
		if strings.Count(text, " ") == len(words)-1 && slices.Equal(slices.Sorted(slices.Values(bangla.SplitWords(text))), words) {
			sentence, orders[bangla.BuildKey(text)] = text, true
		}
	}
	return solver.Solution{Answer: sentence, Steps: []string{solver.ArrangementRule}}, len(orders) == 1
}
