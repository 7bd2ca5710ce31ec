package editor

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// findConflicts returns the problems that candidates of one kind would have with each other and with
// the published items.
func findConflicts(db *gorm.DB, kind *catalog.Kind, candidates []catalog.Item) (map[string][]apperror.FieldProblem, error) {
	problemsByID := map[string][]apperror.FieldProblem{}
	addProblems := func(id string, problems ...catalog.Problem) {
		for _, problem := range problems {
			problemsByID[id] = append(problemsByID[id], apperror.FieldProblem{Field: problem.Field, Message: problem.Message})
		}
	}
	idsByLabel := map[string]string{}
	var candidateEntries catalog.Catalog
	for _, candidate := range candidates {
		id := candidate.Locate().ID
		idsByLabel[buildLabel(kind.Name, id)] = id
		candidateEntries = append(candidateEntries, catalog.Entry{Source: buildLabel(kind.Name, id), Item: candidate})
	}
	publishedEntries, err := readComparedEntries(db, kind, candidates, idsByLabel)
	if err != nil {
		return nil, err
	}
	for _, problem := range catalog.FindRepetitions(append(publishedEntries, candidateEntries...)) {
		if id, isCandidate := idsByLabel[problem.Source]; isCandidate {
			addProblems(id, problem)
		}
	}
	if kind.Name != catalog.KindWord {
		return problemsByID, nil
	}
	words := catalog.List[catalog.Word](candidateEntries)
	isHeadword, err := readLinkTargets(db, words)
	if err != nil {
		return nil, err
	}
	for _, word := range words {
		addProblems(word.ID, word.FindUnknownLinks(isHeadword)...)
	}
	caseProblemsByID, err := findLetterCaseProblems(db, words)
	for id, problem := range caseProblemsByID {
		addProblems(id, problem)
	}
	return problemsByID, err
}

// readComparedEntries returns the other published items whose texts the candidates may repeat.
func readComparedEntries(
	db *gorm.DB, kind *catalog.Kind, candidates []catalog.Item, idsByLabel map[string]string,
) (catalog.Catalog, error) {
	kindNames := []string{kind.Name}
	if kind.HasExercises() {
		kindNames = listExerciseKindNames()
	}
	query := db.Select("kind", "id", "body").Where("kind IN ? AND is_published", kindNames)
	if len(candidates) == 1 && kind.Name == catalog.KindWord {
		query = selectSimilarWords(query, candidates[0].(*catalog.Word))
	}
	var items []content.Item
	if err := query.Find(&items).Error; err != nil {
		return nil, fmt.Errorf("read items to compare with kind=%s: %w", kind.Name, err)
	}
	var entries catalog.Catalog
	for _, item := range items {
		label := buildLabel(item.Kind, item.ID)
		if _, isReplaced := idsByLabel[label]; isReplaced {
			continue
		}
		value, err := content.DecodeBody(item.Kind, item.Body)
		if err != nil {
			return nil, err
		}
		entries = append(entries, catalog.Entry{Source: label, Item: value})
	}
	return entries, nil
}

func listExerciseKindNames() []string {
	var names []string
	for _, kind := range catalog.ListKinds() {
		if kind.HasExercises() {
			names = append(names, kind.Name)
		}
	}
	return names
}

func buildLabel(kindName, id string) string {
	return strings.ReplaceAll(kindName, "_", " ") + " " + id
}

// checkMedia finds the fields that name no uploaded file, and gives a MeasuredItem its files' size.
func (t transaction) checkMedia(ctx context.Context, value catalog.Item) ([]apperror.FieldProblem, error) {
	var problems []apperror.FieldProblem
	totalByteCount := 0
	for _, field := range catalog.ListMediaFields(value) {
		byteCount, err := t.content.MeasureMedia(ctx, field.Class, *field.URL)
		if apperror.HasCode(err, apperror.NotFound) {
			problems = append(problems, apperror.FieldProblem{Field: field.Path, Message: err.Error()})
		} else if err != nil {
			return nil, err
		}
		totalByteCount += byteCount
	}
	if measured, isMeasured := value.(catalog.MeasuredItem); isMeasured {
		measured.SetMediaByteCount(totalByteCount)
	}
	return problems, nil
}
