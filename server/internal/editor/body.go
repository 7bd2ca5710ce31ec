package editor

import (
	"encoding/json"
	"fmt"
	"strings"

	"golang.org/x/text/unicode/norm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// itemValue is one of the catalog types that content.NewItem accepts.
type itemValue interface {
	Validate() []catalog.Problem
}

var decodersByKind = map[content.Kind]func(body []byte) (itemValue, error){
	content.KindUnit:          decodeAs[catalog.Unit],
	content.KindWord:          decodeAs[catalog.Word],
	content.KindModelAnswer:   decodeAs[catalog.ModelAnswer],
	content.KindGrammarTopic:  decodeAs[catalog.GrammarTopic],
	content.KindListeningItem: decodeAs[content.ServedListeningItem],
	content.KindTongueTwister: decodeAs[catalog.TongueTwister],
	content.KindAdCampaign:    decodeAs[catalog.AdCampaign],
}

func decodeAs[Value itemValue](body []byte) (itemValue, error) {
	var value Value
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "body: %v", err)
	}
	return value, nil
}

func decodeStoredBody(kind content.Kind, body string) (itemValue, error) {
	return decodersByKind[kind]([]byte(body))
}

// decodeInput trims each text of an editor's body and converts it to NFC, which keyboards do not produce.
func decodeInput(kind content.Kind, body json.RawMessage) (itemValue, error) {
	var tree any
	if err := json.Unmarshal(body, &tree); err != nil {
		return nil, fmt.Errorf("decode body: %w", err)
	}
	body, err := json.Marshal(normalizeTree(tree))
	if err != nil {
		return nil, fmt.Errorf("encode body: %w", err)
	}
	return decodersByKind[kind](body)
}

func normalizeTree(tree any) any {
	switch node := tree.(type) {
	case string:
		return normalizeText(node)
	case []any:
		for index, child := range node {
			node[index] = normalizeTree(child)
		}
	case map[string]any:
		for key, child := range node {
			node[key] = normalizeTree(child)
		}
	}
	return tree
}

// Pasted text has no-break spaces. PostgreSQL stores U+0000 in json but cannot read it back as text.
var characterReplacer = strings.NewReplacer("\u00A0", " ", "\x00", "")

func normalizeText(text string) string {
	return norm.NFC.String(strings.TrimSpace(characterReplacer.Replace(text)))
}

// locatedExercise points into its item. Field is its path there.
type locatedExercise struct {
	*catalog.Exercise
	Field string
}

func listExercises(value itemValue) []locatedExercise {
	var located []locatedExercise
	addExercises := func(field string, exercises []catalog.Exercise) {
		for index := range exercises {
			located = append(located, locatedExercise{&exercises[index], fmt.Sprintf("%s.%d", field, index)})
		}
	}
	switch typed := value.(type) {
	case catalog.Unit:
		for index, lesson := range typed.Lessons {
			addExercises(fmt.Sprintf("lessons.%d.exercises", index), lesson.Exercises)
		}
		addExercises("testExercises", typed.TestExercises)
	case catalog.GrammarTopic:
		addExercises("exercises", typed.Exercises)
	}
	return located
}

func findExercise(value itemValue, exerciseID string) (locatedExercise, bool) {
	for _, exercise := range listExercises(value) {
		if exercise.ID == exerciseID {
			return exercise, true
		}
	}
	return locatedExercise{}, false
}
