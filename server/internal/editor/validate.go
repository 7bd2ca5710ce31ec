package editor

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

var exerciseKinds = []content.Kind{content.KindUnit, content.KindGrammarTopic}

// comparedKinds gives the kinds whose texts may repeat those of a kind.
var comparedKinds = map[content.Kind][]content.Kind{
	content.KindUnit:         exerciseKinds,
	content.KindGrammarTopic: exerciseKinds,
	content.KindWord:         {content.KindWord},
}

// candidate is a value that an editor wants to publish.
type candidate struct {
	id    string
	value itemValue
}

// findProblems runs the catalog's checks on candidates of one kind, as if they were published.
func findProblems(db *gorm.DB, kind content.Kind, candidates []candidate) (map[string][]api.FieldProblem, error) {
	problemsByID := map[string][]api.FieldProblem{}
	candidatesByLabel := map[string]candidate{}
	for _, next := range candidates {
		candidatesByLabel[buildLabel(kind, next.id)] = next
		for _, problem := range next.value.Validate() {
			problemsByID[next.id] = append(problemsByID[next.id], api.FieldProblem{Field: problem.Field, Message: problem.Message})
		}
	}
	var published []content.Item
	if err := selectComparedItems(db, kind, candidates).Find(&published).Error; err != nil {
		return nil, fmt.Errorf("read items to compare with kind=%s: %w", kind, err)
	}
	var others, edited catalog.Catalog
	for _, item := range published {
		label := buildLabel(item.Kind, item.ID)
		if _, isReplaced := candidatesByLabel[label]; isReplaced {
			continue
		}
		value, err := decodeStoredBody(item.Kind, item.Body)
		if err != nil {
			return nil, err
		}
		addToCatalog(&others, label, value)
	}
	for _, next := range candidates {
		addToCatalog(&edited, buildLabel(kind, next.id), next.value)
	}
	for _, problem := range catalog.FindRepetitions(others, edited) {
		if next, isCandidate := candidatesByLabel[problem.File]; isCandidate {
			problemsByID[next.id] = append(problemsByID[next.id],
				api.FieldProblem{Field: locateRepetition(next.value, problem), Message: problem.Message})
		}
	}
	return problemsByID, nil
}

// selectComparedItems compares a single word only with the entries that can repeat its examples.
func selectComparedItems(db *gorm.DB, kind content.Kind, candidates []candidate) *gorm.DB {
	query := db.Where("kind IN ? AND is_published", comparedKinds[kind])
	if len(candidates) != 1 {
		return query
	}
	if word, isWord := candidates[0].value.(catalog.Word); isWord {
		// The C collation lower-cases only ASCII, which is faster.
		return query.Where(`lower(body::text COLLATE "C") ~ ?`, strings.Join(word.ListRepetitionTokens(), "|"))
	}
	return query
}

func buildLabel(kind content.Kind, id string) string {
	return strings.ReplaceAll(string(kind), "_", " ") + " " + id
}

func addToCatalog(target *catalog.Catalog, label string, value itemValue) {
	switch typed := value.(type) {
	case catalog.Unit:
		target.Units = append(target.Units, catalog.Sourced[catalog.Unit]{File: label, Item: typed})
	case catalog.GrammarTopic:
		target.GrammarTopics = append(target.GrammarTopics, catalog.Sourced[catalog.GrammarTopic]{File: label, Item: typed})
	case catalog.Word:
		target.Words = append(target.Words, catalog.Sourced[catalog.Word]{File: label, Item: typed})
	}
}

func locateRepetition(value itemValue, problem catalog.Problem) string {
	if exercise, isFound := findExercise(value, problem.Row); isFound {
		return exercise.Field
	}
	if _, isWord := value.(catalog.Word); isWord {
		return "examples"
	}
	return ""
}

// mediaField is a field that may name an uploaded file.
type mediaField struct {
	name       string
	mediaClass string
	url        *string
}

func listMediaFields(value itemValue) []mediaField {
	var fields []mediaField
	for _, exercise := range listExercises(value) {
		fields = append(fields, mediaField{exercise.Field + ".audioUrl", "audio", exercise.AudioURL})
	}
	switch typed := value.(type) {
	case catalog.Word:
		fields = append(fields, mediaField{"audioUrl", "audio", typed.AudioURL})
	case catalog.AdCampaign:
		fields = append(fields, mediaField{"imageUrl", "image", typed.ImageURL})
	case content.ServedListeningItem:
		if typed.AudioURL != "" {
			fields = append(fields, mediaField{"audioUrl", "audio", &typed.AudioURL})
		}
	}
	return fields
}

// checkMedia finds the fields that name no uploaded file. It returns a listening item with its clip's size.
func (t transaction) checkMedia(ctx context.Context, value itemValue) (itemValue, []api.FieldProblem, error) {
	var problems []api.FieldProblem
	for _, field := range listMediaFields(value) {
		if field.url == nil {
			continue
		}
		byteCount, err := t.content.MeasureMedia(ctx, field.mediaClass, *field.url)
		if apperror.HasCode(err, apperror.NotFound) {
			problems = append(problems, api.FieldProblem{Field: field.name, Message: err.Error()})
		} else if err != nil {
			return nil, nil, err
		}
		if item, isListeningItem := value.(content.ServedListeningItem); isListeningItem {
			item.AudioByteCount = byteCount
			value = item
		}
	}
	return value, problems, nil
}
