package content

import (
	"time"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

// A summary chunk is alone in a collection of the same name.
const (
	outlineChunkID      = "outline"
	grammarIndexChunkID = "grammar-index"
)

type unitOutline struct {
	ID      int             `json:"id"`
	TitleEn string          `json:"titleEn"`
	TitleBn string          `json:"titleBn"`
	CEFR    string          `json:"cefr"`
	Lessons []lessonOutline `json:"lessons"`
}

type lessonOutline struct {
	ID            string `json:"id"`
	Order         int    `json:"order"`
	Kind          string `json:"kind"`
	TitleEn       string `json:"titleEn"`
	TitleBn       string `json:"titleBn"`
	ExerciseCount int    `json:"exerciseCount"`
}

type grammarSummary struct {
	ID            string   `json:"id"`
	Order         int      `json:"order"`
	TitleEn       string   `json:"titleEn"`
	TitleBn       string   `json:"titleBn"`
	Exams         []string `json:"exams"`
	ExerciseCount int      `json:"exerciseCount"`
}

func summarizeUnit(unit catalog.Unit) any {
	outline := unitOutline{ID: unit.ID, TitleEn: unit.TitleEn, TitleBn: unit.TitleBn, CEFR: unit.CEFR}
	for _, lesson := range unit.Lessons {
		outline.Lessons = append(outline.Lessons,
			lessonOutline{lesson.ID, lesson.Order, lesson.Kind, lesson.TitleEn, lesson.TitleBn, len(lesson.Exercises)})
	}
	return outline
}

func summarizeGrammarTopic(topic catalog.GrammarTopic) any {
	return grammarSummary{topic.ID, topic.Order, topic.TitleEn, topic.TitleBn, topic.Exams, len(topic.Exercises)}
}

func rebuildSummaryChunk[Value any](tx *gorm.DB, kind Kind, chunkID string, summarize func(Value) any, now time.Time) error {
	values, err := ListPublished[Value](tx, kind)
	if err != nil {
		return err
	}
	summaries := make([]any, len(values))
	for index, value := range values {
		summaries[index] = summarize(value)
	}
	body, err := encodeJSON(summaries)
	if err != nil {
		return err
	}
	return replaceChunk(tx, chunkID, chunkID, body, now)
}
