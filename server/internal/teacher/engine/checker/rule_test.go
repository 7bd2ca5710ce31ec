package checker

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"moyna/server/internal/teacher/engine/lexicon"
)

func listElements(tested rule) []element {
	elements := slices.Clone(tested.pattern)
	for _, guard := range tested.conditions {
		elements = append(elements, guard.pattern...)
	}
	return elements
}

func TestRulesUseOnlyDefinedClasses(t *testing.T) {
	isDefined := map[string]bool{}
	for _, classes := range classesByWord {
		for _, class := range classes {
			isDefined[class] = true
		}
	}
	for _, tested := range rules {
		for _, part := range listElements(tested) {
			for _, test := range part.tests {
				for _, label := range test.labels {
					if class := strings.TrimPrefix(label, "@"); strings.HasPrefix(class, "$") && !isDefined[class] {
						t.Errorf("class=%s is not in classes.txt", class)
					}
				}
			}
		}
	}
}

func countCaptures(pattern []element) int {
	start := slices.IndexFunc(pattern, func(part element) bool { return part.symbol == "[" })
	end := slices.IndexFunc(pattern, func(part element) bool { return part.symbol == "]" })
	return len(slices.DeleteFunc(slices.Clone(pattern[start+1:end]), func(part element) bool { return part.prefix != 0 }))
}

func TestReplacementsReferOnlyToCaptures(t *testing.T) {
	for _, tested := range rules {
		for _, part := range strings.Split(strings.Join(tested.replacement, ":"), ":") {
			if number, err := strconv.Atoi(part); err == nil && number > countCaptures(tested.pattern) {
				t.Errorf("replacement=%v refers to capture %d of %d", tested.replacement, number, countCaptures(tested.pattern))
			}
		}
	}
}

func TestRulesUseOnlyKnownSymbolsAndOperations(t *testing.T) {
	sentenceChecker := New(lexicon.New(nil))
	tokens := sentenceChecker.analyse("he")
	defer func() {
		if message := recover(); message != nil {
			t.Error(message)
		}
	}()
	for _, tested := range rules {
		for _, part := range listElements(tested) {
			part.listEnds(tokens, 0)
		}
		for _, item := range tested.replacement {
			for _, operation := range strings.Split(item, ":")[1:] {
				if _, err := strconv.Atoi(operation); err != nil {
					sentenceChecker.applyOperation(operation, tokens[0], agreementSingular)
				}
			}
		}
	}
}
