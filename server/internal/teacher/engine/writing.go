package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	otherCategoryFactor = 0.65
	maxOpeningWordCount = 45
)

func (engine *Engine) indexModelAnswers(modelAnswers []catalog.ModelAnswer) {
	var documents []retrieval.Document
	for _, modelAnswer := range modelAnswers {
		phrasings := []string{request.RemoveWritingFrame(modelAnswer.Title), request.RemoveWritingFrame(modelAnswer.TitleBn)}
		documents = append(documents, retrieval.Document{Phrasings: phrasings, Body: modelAnswer.BodyEn})
	}
	engine.modelAnswers, engine.modelAnswerIndex = modelAnswers, retrieval.New(engine.lexicon, documents)
}

// findModelAnswer links to the model answer whose title matches, preferring the category asked for.
func (engine *Engine) findModelAnswer(reading request.Request) (answer, bool) {
	var best *catalog.ModelAnswer
	bestScore := reading.MinScore
	for _, hit := range engine.modelAnswerIndex.Search(reading.Text) {
		candidate := &engine.modelAnswers[hit.Index]
		if reading.Category != "" && candidate.Category != reading.Category {
			hit.Score *= otherCategoryFactor * hit.Score
		}
		if hit.Score > bestScore && !isNarrowerTitle(candidate, reading.Text) && !isUnrequestedForm(candidate, reading.Text) {
			best, bestScore = candidate, hit.Score
		}
	}
	if best == nil {
		return answer{}, false
	}
	result := createAnswer(TypeModelAnswer, fmt.Sprintf(modelAnswerText, best.Category, best.Title, best.TitleBn, extractOpening(best.BodyEn)))
	if bestScore < retrieval.ExactScore {
		result.Text = joinParagraphs(nearestModelText, result.Text)
	}
	result.Links = []Link{{Type: LinkModel, ID: best.ID, Title: best.Title}}
	return result, true
}

// isNarrowerTitle reports whether a one-word topic only qualifies the last word of a title: "My School" is not "A School Library".
func isNarrowerTitle(modelAnswer *catalog.ModelAnswer, topic string) bool {
	isTitledByTopic := modelAnswer.Category == "paragraph" || modelAnswer.Category == "composition"
	titleWords := strings.Fields(request.RemoveWritingFrame(modelAnswer.Title))
	index := slices.Index(titleWords, topic)
	return isTitledByTopic && index >= 0 && index < len(titleWords)-1
}

// isUnrequestedForm is true for "Theme: My Mother's Lamp" when topic asks for no theme.
func isUnrequestedForm(modelAnswer *catalog.ModelAnswer, topic string) bool {
	form, _, _ := strings.Cut(strings.ToLower(modelAnswer.Title), ":")
	return (form == "theme" || form == "summary" || form == "graph" && !strings.Contains(topic, "chart")) && !strings.Contains(topic, form)
}

// guideWriting explains the category's format, for a topic that has no model answer.
func (engine *Engine) guideWriting(reading request.Request) (answer, bool) {
	guide, isFound := engine.answerExplanation(turn{hits: engine.explanationIndex.Search("write " + reading.Text)}, retrieval.AcceptedScore)
	guide.Text = joinParagraphs(fmt.Sprintf(missingModelText, reading.Text), strings.TrimSpace(strings.TrimPrefix(guide.Text, nearestGuideText)))
	return guide, isFound
}

// extractOpening returns the start of the longest paragraph, which skips a letter's address lines.
func extractOpening(body string) string {
	longest := slices.MaxFunc(strings.Split(body, "\n"), func(first, second string) int { return len(first) - len(second) })
	return strings.Join(takeFirst(strings.Fields(strings.ReplaceAll(longest, "*", "")), maxOpeningWordCount), " ")
}
