package catalog

import (
	"cmp"
	"fmt"
	"strings"
)

// limitedValue is a text that may occur limit times under its name in a catalog. field is its path,
// and partID is the id of the lesson or exercise that holds it, if any.
type limitedValue struct {
	name   string
	text   string
	limit  int
	field  string
	partID string
}

// limitedItem is an item with limited values besides its id and its exercises.
type limitedItem interface {
	listLimitedValues() []limitedValue
}

// FindRepetitions returns the problems that involve several items: duplicate ids and repeated text.
// A repetition is reported at its later occurrence.
func FindRepetitions(content Catalog) []Problem {
	var problems []Problem
	locationsByValue := map[[2]string][]string{}
	for _, entry := range content {
		for _, value := range listLimitedValues(entry.Item) {
			key := [2]string{value.name, value.text}
			earlierLocations := locationsByValue[key]
			if len(earlierLocations) < value.limit {
				locationsByValue[key] = append(earlierLocations, strings.TrimSpace(entry.Source+" "+cmp.Or(value.partID, entry.Row)))
				continue
			}
			message := fmt.Sprintf("%s %q exceeds its limit of %d; it also occurs in %s",
				value.name, value.text, value.limit, strings.Join(earlierLocations, ", "))
			problems = append(problems, Problem{Source: entry.Source, Row: entry.Row, Field: value.field, Message: message})
		}
	}
	return problems
}

func listLimitedValues(item Item) []limitedValue {
	values := []limitedValue{{name: strings.ReplaceAll(GetKind(item).Name, "_", " ") + " id", text: item.Locate().ID, limit: 1}}
	if limited, isLimited := item.(limitedItem); isLimited {
		values = append(values, limited.listLimitedValues()...)
	}
	for _, exercise := range ListExercises(item) {
		addValue := func(name, text string, limit int) {
			values = append(values, limitedValue{name: name, text: text, limit: limit, field: exercise.Path, partID: exercise.ID})
		}
		addValue("exercise id", exercise.ID, 1)
		addValue("exercise", buildExerciseKey(*exercise.Exercise), 1)
		if exercise.ExplanationBn != "" {
			addValue("explanation", exercise.ExplanationBn, maxExplanationCount)
		}
	}
	return values
}
