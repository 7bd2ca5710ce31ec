package main

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine"
)

var punctuationRemover = strings.NewReplacer(",", "", `"`, "")

func buildAnswerKey(sentence string) string {
	return strings.ToLower(buildCorrectionKey(punctuationRemover.Replace(sentence)))
}

// printExerciseScores sends each row's message. A solution's first quoted line must equal an accepted
// answer, apart from case, commas, contractions and the final mark; a tag must end it.
func (run *evaluation) printExerciseScores(rows [][]string, isVerbose bool) {
	scoresByKind := map[string]*score{}
	var precision score
	for _, row := range rows {
		kind, message := row[0], row[1]
		reply := run.askTeacher(message)
		var answer string
		if parts := quoteLineRegexp.FindStringSubmatch(reply.Text); parts != nil && reply.Type == engine.TypeSolution {
			answer = parts[1]
		}
		isRight := slices.ContainsFunc(strings.Split(row[2], " / "), func(accepted string) bool {
			return buildAnswerKey(answer) == buildAnswerKey(accepted) || kind == "tag" && strings.HasSuffix(answer, ", "+accepted+"?")
		})
		if scoresByKind[kind] == nil {
			scoresByKind[kind] = &score{}
		}
		scoresByKind[kind].addOutcome(isRight, fmt.Sprintf("%s => %s: %s", message, reply.Type, answer))
		if answer != "" {
			precision.addOutcome(isRight, "")
		}
	}
	for _, kind := range slices.Sorted(maps.Keys(scoresByKind)) {
		scoresByKind[kind].print("Exercises solved, "+kind, isVerbose)
	}
	precision.print("Solutions that are right (target 97% or more)", false)
}
