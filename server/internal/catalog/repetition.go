package catalog

import (
	"fmt"
	"strconv"
	"strings"
)

// repetitionLimits gives the number of times that one value of each kind may occur in a catalog.
var repetitionLimits = map[string]int{
	"unit id":           1,
	"lesson id":         1,
	"exercise id":       1,
	"exercise":          1,
	"explanation":       5,
	"word id":           1,
	"example":           1,
	"sentence frame":    10,
	"model answer id":   1,
	"grammar topic id":  1,
	"listening item id": 1,
	"tongue twister id": 1,
	"teacher answer id": 1,
	"ad campaign id":    1,
}

type repetitionCounter struct {
	locations map[[2]string][]string
	problems  []Problem
}

func (counter *repetitionCounter) countValue(kind, value, file, row string) {
	key := [2]string{kind, value}
	earlierLocations := counter.locations[key]
	if limit := repetitionLimits[kind]; len(earlierLocations) >= limit {
		message := fmt.Sprintf("%s %q exceeds its limit of %d; it also occurs in %s",
			kind, value, limit, strings.Join(earlierLocations, ", "))
		counter.problems = append(counter.problems, Problem{File: file, Row: row, Message: message})
		return
	}
	counter.locations[key] = append(earlierLocations, strings.TrimSpace(file+" "+row))
}

func (counter *repetitionCounter) countExercises(exercises []Exercise, file string) {
	for _, exercise := range exercises {
		counter.countValue("exercise id", exercise.ID, file, exercise.ID)
		counter.countValue("exercise", buildExerciseKey(exercise), file, exercise.ID)
		if exercise.ExplanationBn != "" {
			counter.countValue("explanation", exercise.ExplanationBn, file, exercise.ID)
		}
	}
}

func (counter *repetitionCounter) countWord(word Sourced[Word]) {
	counter.countValue("word id", word.Item.ID, word.File, word.Row)
	for _, example := range word.Item.Examples {
		counter.countValue("example", strings.Join(splitTokens(example.TextEn), " "), word.File, word.Row)
		if frame, hasHeadword := buildSentenceFrame(word.Item, example.TextEn); hasHeadword {
			counter.countValue("sentence frame", frame, word.File, word.Row)
		}
	}
}

// FindRepetitions returns the problems that involve several items: duplicate ids and repeated text.
// A repetition is reported at its later occurrence, in the order of catalogs.
func FindRepetitions(catalogs ...Catalog) []Problem {
	counter := repetitionCounter{locations: map[[2]string][]string{}}
	for _, catalog := range catalogs {
		counter.countCatalog(catalog)
	}
	return counter.problems
}

func (counter *repetitionCounter) countCatalog(catalog Catalog) {
	for _, unit := range catalog.Units {
		counter.countValue("unit id", strconv.Itoa(unit.Item.ID), unit.File, unit.Row)
		for _, lesson := range unit.Item.Lessons {
			counter.countValue("lesson id", lesson.ID, unit.File, lesson.ID)
		}
		counter.countExercises(unit.Item.ListExercises(), unit.File)
	}
	for _, topic := range catalog.GrammarTopics {
		counter.countValue("grammar topic id", topic.Item.ID, topic.File, topic.Row)
		counter.countExercises(topic.Item.Exercises, topic.File)
	}
	for _, word := range catalog.Words {
		counter.countWord(word)
	}
	for _, answer := range catalog.ModelAnswers {
		counter.countValue("model answer id", answer.Item.ID, answer.File, answer.Row)
	}
	for _, item := range catalog.ListeningItems {
		counter.countValue("listening item id", item.Item.ID, item.File, item.Row)
	}
	for _, twister := range catalog.TongueTwisters {
		counter.countValue("tongue twister id", twister.Item.ID, twister.File, twister.Row)
	}
	for _, answer := range catalog.TeacherAnswers {
		counter.countValue("teacher answer id", answer.Item.ID, answer.File, answer.Row)
	}
	for _, campaign := range catalog.AdCampaigns {
		counter.countValue("ad campaign id", campaign.Item.ID, campaign.File, campaign.Row)
	}
}
