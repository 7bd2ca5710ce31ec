// Package catalogtest builds small valid content for tests.
package catalogtest

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing/fstest"

	"moyna/server/internal/catalog"
)

// Clip is the content of the listening item's audio file.
const Clip = "ID3-0123456789"

// BuildExercises returns count distinct exercises that cycle through the five types.
func BuildExercises(idPrefix string, count int) []catalog.Exercise {
	templates := []catalog.Exercise{
		{Type: "mcq", PromptEn: "Choose", Options: []string{"tea", "rice"}, Answer: catalog.Answer{"tea"}},
		{Type: "translate", PromptEn: "Translate", Options: []string{"I", "am", "fine"}, Answer: catalog.Answer{"I am fine."}},
		{Type: "fill", PromptEn: "I ___ fine", Answer: catalog.Answer{"am"}},
		{Type: "listen", PromptEn: "ship", Options: []string{"ship", "sheep"}, Answer: catalog.Answer{"ship"}},
		{Type: "match", PromptEn: "Match", Options: []string{"a", "b", "c"}, Answer: catalog.Answer{"ক", "খ", "গ"}},
	}
	exercises := make([]catalog.Exercise, count)
	for index := range exercises {
		exercise := templates[index%len(templates)]
		exercise.ID = fmt.Sprintf("%s-%d", idPrefix, index+1)
		exercise.PromptBn, exercise.ExplanationBn = "প্রশ্ন "+exercise.ID, "কারণ "+exercise.ID
		exercises[index] = exercise
	}
	return exercises
}

// BuildUnit returns a unit with one lesson.
func BuildUnit(id int) catalog.Unit {
	lessonID := fmt.Sprintf("unit-%d-lesson-1", id)
	return catalog.Unit{
		ID: id, TitleEn: "Greetings", TitleBn: "শুভেচ্ছা", CEFR: "A1", ExplanationBn: strings.Repeat("কথা ", 149) + "কথা",
		Lessons: []catalog.Lesson{{
			ID: lessonID, Order: 1, Kind: "vocabulary", TitleEn: "Hello", TitleBn: "সালাম", Exercises: BuildExercises(lessonID, 8),
		}},
		TestExercises: BuildExercises(fmt.Sprintf("unit-%d-test", id), 20),
	}
}

// BuildWordRow returns the dictionary row of a B1 noun, which can be a Word of the Day.
func BuildWordRow(headword, americanSpelling string) string {
	example := fmt.Sprintf("The %s is in room%s.", headword, headword)
	secondExample := fmt.Sprintf("A %s is on shelf%s.", headword, headword)
	return strings.Join([]string{
		headword, "noun", "B1", "/x/", "জিনিস", example, "এটি ঘরে আছে।", secondExample, "এটি তাকে আছে।", "", americanSpelling,
	}, "\t")
}

// BuildDictionary returns a dictionary file with the given rows, which have only the required columns.
func BuildDictionary(rows ...string) *fstest.MapFile {
	return buildTable(catalog.DictionaryColumns[:catalog.RequiredDictionaryColumnCount], rows)
}

// BuildLinkedWordRow returns BuildWordRow with every column.
func BuildLinkedWordRow(headword, synonyms, antonyms, relatedWords string) string {
	return strings.Join([]string{BuildWordRow(headword, ""), synonyms, antonyms, relatedWords}, "\t")
}

// BuildLinkedDictionary returns a dictionary file with the given rows, which have every column.
func BuildLinkedDictionary(rows ...string) *fstest.MapFile {
	return buildTable(catalog.DictionaryColumns, rows)
}

func buildTable(columns, rows []string) *fstest.MapFile {
	return &fstest.MapFile{Data: []byte(strings.Join(columns, "\t") + "\n" + strings.Join(rows, "\n"))}
}

// BuildModelAnswer returns a paragraph.
func BuildModelAnswer() catalog.ModelAnswer {
	return catalog.ModelAnswer{
		ID: "paragraph-rain", Category: "paragraph", Title: "A Rainy Day", TitleBn: "বৃষ্টির দিন", Exams: []string{"ssc"},
		BodyEn: strings.Repeat("rain ", 149) + "rain", NoteBn: "টীকা",
	}
}

// BuildAdCampaign returns a sponsor's campaign.
func BuildAdCampaign() catalog.AdCampaign {
	return catalog.AdCampaign{
		ID: "book-fair", SponsorName: "Book Fair", TitleEn: "Books", TitleBn: "বই", BodyEn: "Read", BodyBn: "শিখুন",
		ActionEn: "Open", ActionBn: "খুলুন", ImageURL: new("images/fair.png"), LinkURL: new("https://example.com"), Weight: 1,
	}
}

// EncodeFile returns value as a JSON file.
func EncodeFile(value any) *fstest.MapFile {
	data, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return &fstest.MapFile{Data: data}
}

// BuildDirectory returns a content directory with every kind of item.
func BuildDirectory() fstest.MapFS {
	return fstest.MapFS{
		"units/01.json":                EncodeFile(BuildUnit(1)),
		"units/02.json":                EncodeFile(BuildUnit(2)),
		"dictionary/001.tsv":           BuildDictionary(BuildWordRow("book", ""), BuildWordRow("colour", "color")),
		"model-answers/paragraph.json": EncodeFile([]catalog.ModelAnswer{BuildModelAnswer()}),
		"grammar/articles.json": EncodeFile(catalog.GrammarTopic{
			ID: "articles", Order: 1, TitleEn: "Articles", TitleBn: "আর্টিকেল", Exams: []string{"ssc"},
			SummaryEn: "Use a or an.", ExplanationBn: "ব্যাখ্যা", Exercises: BuildExercises("articles", 25),
		}),
		"listening.json": EncodeFile([]catalog.ListeningItem{{
			ID: "ship", Contrast: "s-sh", Level: 1, AudioURL: "audio/ship.mp3", Options: []string{"ship", "sip", "sheep", "seep"},
			MeaningBn: "জাহাজ", ExplanationBn: "ব্যাখ্যা",
		}}),
		"tongue-twisters.json": EncodeFile([]catalog.TongueTwister{{
			ID: "shells", Lines: []string{"She sells", "sea shells"}, Level: 1, Sound: "sh", TipBn: "পরামর্শ",
		}}),
		"teacher/basics.json": EncodeFile([]catalog.TeacherAnswer{{
			ID: "study", Title: "Study", Questions: []string{"How to study?", "Study tips"}, Text: strings.Repeat("Read daily. শিখুন। ", 6),
		}}),
		"ads.json":        EncodeFile([]catalog.AdCampaign{BuildAdCampaign()}),
		"audio/ship.mp3":  {Data: []byte(Clip)},
		"images/fair.png": {Data: []byte("PNG")},
	}
}
