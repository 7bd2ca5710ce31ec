package engine

import (
	"slices"

	"moyna/server/internal/checker"
	"moyna/server/internal/teacher/engine/solver"
)

// selectOption solves a gap with options where the checker finds an error in every option but one.
func selectOption(exercise solver.Exercise) (solver.Solution, bool) {
	var solution solver.Solution
	acceptedCount := 0
	for _, completion := range solver.ListCompletions(exercise) {
		_, findings := listFindings(completion.Sentence)
		index := slices.IndexFunc(findings, func(finding checker.Finding) bool {
			return finding.Replacement != nil && finding.Start < completion.End && finding.End > completion.Start && !isMinor(finding)
		})
		if index < 0 {
			solution.Answer = completion.Sentence
			acceptedCount++
		} else {
			solution.Steps = append(solution.Steps, "**"+completion.Option+"** হবে না। "+findings[index].ReasonBn)
		}
	}
	return solution, acceptedCount == 1 && solution.Steps != nil
}
