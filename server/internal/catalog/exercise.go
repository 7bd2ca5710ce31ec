package catalog

import (
	"slices"
	"strings"
)

const gapMarker = "___"

var exerciseTypes = []string{TypeMultipleChoice, TypeTranslate, TypeFill, TypeListen, TypeMatch}

func (c checker) checkExercises(field string, exercises []Exercise) {
	for index, exercise := range exercises {
		c.enterElement(field, index).checkExercise(exercise)
	}
}

func (c checker) checkExercise(exercise Exercise) {
	c.checkID(exercise.ID)
	c.checkEnum("type", exercise.Type, exerciseTypes)
	c.checkOptionalText("promptEn", exercise.PromptEn)
	c.checkRange("answer", "answer count", len(exercise.Answer), 1, 24)
	c.checkDistinctTexts("answer", exercise.Answer)
	if exercise.Type == TypeMatch {
		c.checkPairs(exercise)
		return
	}
	c.checkBangla("promptBn", exercise.PromptBn)
	c.checkBangla("explanationBn", exercise.ExplanationBn)

	switch exercise.Type {
	case TypeTranslate:
		c.checkTiles(exercise)
	case TypeFill:
		c.checkRange("promptEn", "count of "+gapMarker, strings.Count(exercise.PromptEn, gapMarker), 1, 1)
		if len(exercise.Options) > 0 {
			c.checkChoices(exercise)
		}
	case TypeListen:
		c.checkEnglish("promptEn", exercise.PromptEn)
		c.checkChoices(exercise)
	case TypeMultipleChoice:
		c.checkChoices(exercise)
	}
}

func (c checker) checkChoices(exercise Exercise) {
	c.checkRange("options", "option count", len(exercise.Options), len(exercise.Answer)+1, 5)
	c.checkDistinctTexts("options", exercise.Options)
	for _, answer := range exercise.Answer {
		if !slices.Contains(exercise.Options, answer) {
			c.addProblem("answer", "%q is not among the options", answer)
		}
	}
	if len(exercise.Emojis) > 0 && len(exercise.Emojis) != len(exercise.Options) {
		c.addProblem("emojis", "emoji count is %d, expected %d", len(exercise.Emojis), len(exercise.Options))
	}
}

func (c checker) checkPairs(exercise Exercise) {
	c.checkOptionalText("promptBn", exercise.PromptBn)
	c.checkRange("options", "pair count", len(exercise.Options), 3, 6)
	c.checkDistinctTexts("options", exercise.Options)
	if len(exercise.Answer) != len(exercise.Options) {
		c.addProblem("answer", "counterpart count is %d, expected %d", len(exercise.Answer), len(exercise.Options))
	}
}

// checkTiles accepts an exercise without tiles, whose answer the learner types.
func (c checker) checkTiles(exercise Exercise) {
	if len(exercise.Options) == 0 {
		return
	}
	c.checkRange("options", "tile count", len(exercise.Options), 2, 20)
	for _, tile := range exercise.Options {
		c.checkEnglish("options", tile)
	}
	for _, answer := range exercise.Answer {
		if word, isMissing := findMissingTile(exercise, answer); isMissing {
			c.addProblem("answer", "the tiles cannot produce %q: no tile for %q", answer, word)
		}
	}
}

func findMissingTile(exercise Exercise, answer string) (string, bool) {
	normalise := func(word string) string {
		if exercise.IsStrict {
			return word
		}
		return strings.ToLower(strings.Trim(word, `.,!?;:"“”`))
	}
	tileCounts := map[string]int{}
	for _, tile := range exercise.Options {
		tileCounts[normalise(tile)]++
	}
	for word := range strings.FieldsSeq(answer) {
		if tileCounts[normalise(word)] == 0 {
			return word, true
		}
		tileCounts[normalise(word)]--
	}
	return "", false
}

// buildExerciseKey is equal for two exercises that ask the same question, whatever their distractors.
func buildExerciseKey(exercise Exercise) string {
	answers := slices.Sorted(slices.Values(exercise.Answer))
	return strings.Join(append([]string{exercise.Type, exercise.PromptEn, exercise.PromptBn}, answers...), "\n")
}
