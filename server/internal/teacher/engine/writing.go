package engine

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	relatedCategoryFactor = 0.9
	otherCategoryFactor   = 0.62
	maxOpeningWordCount   = 45

	otherFormText = "I have this topic only as a %s, so use its ideas in your own %s (বিষয়টি অন্য ধরনের লেখায় আছে; তথ্যগুলো কাজে লাগান)."
	otherPostText = "This model is for another post. Keep its layout, and put in your own post and details (কাঠামো ঠিক রেখে নিজের পদ ও তথ্য বসান)."
	cvOpeningText = "The CV's lines (সিভির ঘরগুলো): %s."
)

// relatedCategories are the pairs that learners name for each other: a "leave letter" is an application.
var relatedCategories = map[string]string{"letter": "application", "application": "letter", "paragraph": "composition", "composition": "paragraph"}

func (engine *Engine) indexModelAnswers(modelAnswers []catalog.ModelAnswer) {
	var documents []retrieval.Document
	for _, modelAnswer := range modelAnswers {
		names := append([]string{modelAnswer.Title, modelAnswer.TitleBn}, listTopicNames(modelAnswer.Title)...)
		if _, moral, hasMoral := strings.Cut(modelAnswer.BodyEn, "Moral: "); hasMoral {
			names = append(names, moral)
		}
		var document retrieval.Document
		for _, name := range names {
			document.Phrasings = append(document.Phrasings, request.RemoveWritingFrame(name))
		}
		if task := modelAnswer.Task; task != nil {
			document.Summary = task.PromptEn + " " + task.PromptBn
			if modelAnswer.Category == "story" {
				document.Summary += " " + task.SourceEn
			}
		}
		documents = append(documents, document)
	}
	engine.modelAnswers, engine.modelAnswerIndex = modelAnswers, retrieval.New(engine.lexicon, documents)
}

// findModelAnswer links to the model answer whose topic the request names, preferring the category asked for.
func (engine *Engine) findModelAnswer(reading request.Request) (answer, bool) {
	var best *catalog.ModelAnswer
	bestHit := retrieval.Hit{Score: reading.MinScore}
	for _, hit := range engine.modelAnswerIndex.SearchNames(reading.Text) {
		candidate := &engine.modelAnswers[hit.Index]
		hit.Score *= getCategoryFactor(candidate, reading.Category)
		if hit.Score > bestHit.Score && fitsForm(candidate, reading, hit) && (hit.IsDirect || !isNarrowerTitle(candidate, reading.Text)) {
			best, bestHit = candidate, hit
		}
	}
	switch {
	case best == nil:
		return answer{}, false
	case !bestHit.IsDirect && reading.Form == request.FormCV:
		return createModelAnswer(best, otherPostText), true
	// The extra term of a letter or an application may only name its recipient.
	case !bestHit.IsDirect, !bestHit.HasEveryTerm && best.Category != "letter" && best.Category != "application":
		return createModelAnswer(best, nearestModelText), true
	case reading.Category != "" && best.Category != reading.Category && best.Category != "application":
		return createModelAnswer(best, fmt.Sprintf(otherFormText, best.Category, reading.Category)), true
	default:
		return createModelAnswer(best, ""), true
	}
}

func getCategoryFactor(modelAnswer *catalog.ModelAnswer, category string) float64 {
	switch {
	case category == "" || category == modelAnswer.Category:
		return 1
	case relatedCategories[category] == modelAnswer.Category:
		return relatedCategoryFactor
	default:
		return otherCategoryFactor
	}
}

func createModelAnswer(modelAnswer *catalog.ModelAnswer, introduction string) answer {
	text := fmt.Sprintf(modelAnswerText, modelAnswer.Category, modelAnswer.Title, modelAnswer.TitleBn, extractOpening(modelAnswer.BodyEn))
	result := createAnswer(TypeModelAnswer, introduction, text, describeCV(modelAnswer.CVEn))
	result.Links = []Link{{Type: LinkModel, ID: modelAnswer.ID, Title: modelAnswer.Title}}
	return result
}

// describeCV lists the labels of cv's lines, and returns "" for a model answer without a CV.
func describeCV(cv string) string {
	var labels []string
	for line := range strings.Lines(cv) {
		if label, _, hasLabel := strings.Cut(line, ":"); hasLabel {
			labels = append(labels, label)
		}
	}
	if labels == nil {
		return ""
	}
	return fmt.Sprintf(cvOpeningText, strings.Join(labels, ", "))
}

// isNarrowerTitle reports whether a one-word topic only qualifies the last word of a title: "My School" is not "A School Library".
func isNarrowerTitle(modelAnswer *catalog.ModelAnswer, topic string) bool {
	titleWords := strings.Fields(request.RemoveWritingFrame(modelAnswer.Title))
	index := slices.Index(titleWords, topic)
	return index >= 0 && index < len(titleWords)-1
}

// fitsForm offers a CV, a graph, a summary or a theme to a request for that form, and to no other.
func fitsForm(modelAnswer *catalog.ModelAnswer, reading request.Request, hit retrieval.Hit) bool {
	if hasCV := modelAnswer.CVEn != ""; hasCV || reading.Form == request.FormCV {
		return hasCV && (reading.Form == request.FormCV || reading.Category == "application" && hit.IsDirect && hit.HasEveryTerm)
	}
	return modelAnswer.Form == reading.Form || !request.IsSourceForm(modelAnswer.Form) && !request.IsSourceForm(reading.Form)
}

// findFormSample returns the first model answer of the reading's category and form, or nil.
func (engine *Engine) findFormSample(reading request.Request) *catalog.ModelAnswer {
	index := slices.IndexFunc(engine.modelAnswers, func(candidate catalog.ModelAnswer) bool {
		return candidate.Category == reading.Category && candidate.Form == reading.Form
	})
	if index < 0 {
		return nil
	}
	return &engine.modelAnswers[index]
}

// guideWriting answers a request that no model answer's topic fits. One CV's layout serves every post, and so does
// any model of a form whose topic is left open. Otherwise it explains the format.
func (engine *Engine) guideWriting(reading request.Request) (answer, bool) {
	sample, hasTopic := engine.findFormSample(reading), engine.modelAnswerIndex.HasTopic(reading.Text)
	switch {
	case sample != nil && !hasTopic:
		return createModelAnswer(sample, ""), true
	case sample != nil && reading.Form == request.FormCV:
		return createModelAnswer(sample, otherPostText), true
	}
	form := cmp.Or(reading.Form, reading.Category)
	hits := engine.explanationIndex.Search("write " + form)
	if len(hits) == 0 || hits[0].Score < retrieval.AcceptedScore {
		return answer{}, false
	}
	result := engine.explanations[hits[0].Index].createAnswer(fmt.Sprintf(missingModelText, form))
	if sample != nil {
		result.Links = append(result.Links, Link{Type: LinkModel, ID: sample.ID, Title: sample.Title})
	}
	return result, true
}

// extractOpening returns the start of the longest paragraph, which skips a letter's address lines.
func extractOpening(body string) string {
	longest := slices.MaxFunc(strings.Split(body, "\n"), func(first, second string) int { return len(first) - len(second) })
	return strings.Join(takeFirst(strings.Fields(strings.ReplaceAll(longest, "*", "")), maxOpeningWordCount), " ")
}
