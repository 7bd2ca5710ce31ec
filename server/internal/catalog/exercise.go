package catalog

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
)

// Exercise types.
const (
	TypeMultipleChoice = "mcq"
	TypeTranslate      = "translate"
	TypeFill           = "fill"
	TypeListen         = "listen"
	TypeMatch          = "match"
)

const (
	gapMarker           = "___"
	maxExplanationCount = 5
	maxOptionCount      = 5
)

// exerciseValidators holds the checks that are particular to each exercise type.
var exerciseValidators = map[string]func(c checker, exercise Exercise){
	TypeMultipleChoice: checkMultipleChoice,
	TypeTranslate:      checkTranslate,
	TypeFill:           checkFill,
	TypeListen:         checkListen,
	TypeMatch:          checkMatch,
}

// Exercise is one scored question. docs/content.md gives each field's meaning per type.
type Exercise struct {
	ID            string   `json:"id"`
	Type          string   `json:"type"`
	PromptEn      string   `json:"promptEn"`
	PromptBn      string   `json:"promptBn"`
	Options       []string `json:"options"`
	Emojis        []string `json:"emojis,omitempty"`
	Answer        Answer   `json:"answer"`
	IsStrict      bool     `json:"isStrict,omitempty"`
	AudioURL      *string  `json:"audioUrl" media:"audio"`
	ExplanationBn string   `json:"explanationBn,omitempty"`
}

// Answer lists the accepted answers, or a match exercise's counterparts in option order.
type Answer []string

// UnmarshalJSON accepts a string or an array of strings.
func (answer *Answer) UnmarshalJSON(data []byte) error {
	var single string
	if json.Unmarshal(data, &single) == nil {
		*answer = Answer{single}
		return nil
	}
	return json.Unmarshal(data, (*[]string)(answer))
}

func (c checker) checkExercises(field string, exercises []Exercise) {
	for index, exercise := range exercises {
		c.enterElement(field, index).checkExercise(exercise)
	}
}

func (c checker) checkMultipleChoiceExercises(field string, exercises []Exercise) {
	c.checkExercises(field, exercises)
	for index, exercise := range exercises {
		c.enterElement(field, index).checkEnum("type", exercise.Type, []string{TypeMultipleChoice})
	}
}

func (c checker) checkExercise(exercise Exercise) {
	c.checkID(exercise.ID)
	c.checkOptionalText("promptEn", exercise.PromptEn)
	c.checkRange("answer", "answer count", len(exercise.Answer), 1, 24)
	c.checkDistinctTexts("answer", exercise.Answer)
	if validate, isKnown := exerciseValidators[exercise.Type]; isKnown {
		validate(c, exercise)
	} else {
		c.checkEnum("type", exercise.Type, slices.Sorted(maps.Keys(exerciseValidators)))
	}
}

func checkMultipleChoice(c checker, exercise Exercise) {
	c.checkBanglaTexts(exercise)
	c.checkChoices(exercise)
}

// checkTranslate accepts an exercise without tiles, whose answer the learner types.
func checkTranslate(c checker, exercise Exercise) {
	c.checkBanglaTexts(exercise)
	c.checkNoEmojis(exercise)
	if len(exercise.Options) > 0 {
		c.checkTiles(exercise)
	}
}

// checkFill accepts an exercise without options, whose answer the learner types.
func checkFill(c checker, exercise Exercise) {
	c.checkBanglaTexts(exercise)
	c.checkRange("promptEn", "count of "+gapMarker, strings.Count(exercise.PromptEn, gapMarker), 1, 1)
	if len(exercise.Options) > 0 {
		c.checkChoices(exercise)
	} else {
		c.checkNoEmojis(exercise)
	}
}

func checkListen(c checker, exercise Exercise) {
	c.checkBanglaTexts(exercise)
	c.checkEnglish("promptEn", exercise.PromptEn)
	c.checkChoices(exercise)
}

func checkMatch(c checker, exercise Exercise) {
	c.checkNoEmojis(exercise)
	c.checkOptionalText("promptBn", exercise.PromptBn)
	c.checkRange("options", "pair count", len(exercise.Options), 3, 6)
	c.checkDistinctTexts("options", exercise.Options)
	if len(exercise.Answer) != len(exercise.Options) {
		c.addProblem("answer", "counterpart count is %d, expected %d", len(exercise.Answer), len(exercise.Options))
	}
}

func (c checker) checkBanglaTexts(exercise Exercise) {
	c.checkBangla("promptBn", exercise.PromptBn)
	c.checkBangla("explanationBn", exercise.ExplanationBn)
}

func (c checker) checkNoEmojis(exercise Exercise) {
	if len(exercise.Emojis) > 0 {
		c.addProblem("emojis", "must be empty, since this exercise has no options to picture")
	}
}

func (c checker) checkChoices(exercise Exercise) {
	c.checkRange("options", "option count", len(exercise.Options), len(exercise.Answer)+1, maxOptionCount)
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

func (c checker) checkTiles(exercise Exercise) {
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
	normalizeTile := func(word string) string {
		if exercise.IsStrict {
			return word
		}
		return strings.ToLower(strings.Trim(word, `.,!?;:"“”`))
	}
	tileCounts := map[string]int{}
	for _, tile := range exercise.Options {
		tileCounts[normalizeTile(tile)]++
	}
	for word := range strings.FieldsSeq(answer) {
		if tileCounts[normalizeTile(word)] == 0 {
			return word, true
		}
		tileCounts[normalizeTile(word)]--
	}
	return "", false
}

// buildExerciseKey is equal for two exercises that ask the same question, whatever their distractors.
func buildExerciseKey(exercise Exercise) string {
	answers := slices.Sorted(slices.Values(exercise.Answer))
	return strings.Join(append([]string{exercise.Type, exercise.PromptEn, exercise.PromptBn}, answers...), "\n")
}
