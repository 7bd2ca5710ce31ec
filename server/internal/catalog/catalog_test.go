package catalog_test

import (
	"fmt"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

func loadWithFile(name string, file *fstest.MapFile) string {
	directory := catalogtest.BuildDirectory()
	directory[name] = file
	if file == nil {
		delete(directory, name)
	}
	_, problems := catalog.Load(directory)
	return fmt.Sprint(problems)
}

func TestValidDirectoryHasNoProblems(t *testing.T) {
	content, problems := catalog.Load(catalogtest.BuildDirectory())

	require.Empty(t, problems)
	assert.Equal(t, "colour:noun", catalog.List[catalog.Word](content)[1].ID)
}

func TestUnitProblemsNameFileFieldAndCause(t *testing.T) {
	const exercises = "units/01.json: lessons.0.exercises"
	changes := map[string]func(unit *catalog.Unit, exercises []catalog.Exercise){
		"id: id is 65, expected 1 to 64":                        func(u *catalog.Unit, _ []catalog.Exercise) { u.ID = 65 },
		"titleBn: has no Bangla":                                func(u *catalog.Unit, _ []catalog.Exercise) { u.TitleBn = "Hello" },
		"titleBn: text is not NFC":                              func(u *catalog.Unit, _ []catalog.Exercise) { u.TitleBn = "বা\u09DCি" },
		"a letter of another Indic script":                      func(u *catalog.Unit, _ []catalog.Exercise) { u.TitleBn = "বই \u0915" },
		"titleEn: has Bangla in an English field":               func(u *catalog.Unit, _ []catalog.Exercise) { u.TitleEn = "বই" },
		exercises + ": exercise count is 7":                     func(u *catalog.Unit, e []catalog.Exercise) { u.Lessons[0].Exercises = e[:7] },
		exercises + `.0.answer: "jam" is not among the options`: func(_ *catalog.Unit, e []catalog.Exercise) { e[0].Answer = catalog.Answer{"jam"} },
		exercises + ".1.answer: the tiles cannot produce":       func(_ *catalog.Unit, e []catalog.Exercise) { e[1].Answer = catalog.Answer{"I am am"} },
		exercises + ".2.promptEn: count of ___ is 0":            func(_ *catalog.Unit, e []catalog.Exercise) { e[2].PromptEn = "I am" },
		exercises + ".4.answer: counterpart count is 2":         func(_ *catalog.Unit, e []catalog.Exercise) { e[4].Answer = catalog.Answer{"ক", "খ"} },
		`exercise id "unit-2-test-1" exceeds its limit of 1`:    func(_ *catalog.Unit, e []catalog.Exercise) { e[0].ID = "unit-2-test-1" },
	}
	for expected, change := range changes {
		t.Run(expected, func(t *testing.T) {
			unit := catalogtest.BuildUnit(1)
			change(&unit, unit.Lessons[0].Exercises)

			assert.Contains(t, loadWithFile("units/01.json", catalogtest.EncodeFile(unit)), expected)
		})
	}
}

func TestDictionaryProblemsNameTheRow(t *testing.T) {
	row := catalogtest.BuildWordRow("pen", "")
	var sameFrameRows []string
	for letter := 'a'; letter <= 'k'; letter++ {
		headword := "pen" + string(letter)
		sameFrameRows = append(sameFrameRows, strings.Replace(catalogtest.BuildWordRow(headword, ""), "room"+headword, "here", 1))
	}
	cases := map[string][]string{
		"row 2: column count is 2, expected 11":               {"pen\tnoun"},
		"row 2: meaningBn: is empty":                          {strings.Replace(row, "জিনিস", "", 1)},
		`lacks "pen" and its inflected forms`:                 {strings.Replace(row, "The pen", "The cup", 1)},
		"row 2: examples: example count is 1":                 {strings.Replace(row, "A pen is on shelfpen.\tএটি তাকে আছে।", "\t", 1)},
		`row 3: word id "pen:noun" exceeds`:                   {row, row},
		`row 3: examples: example "the pen is in roompen"`:    {row, strings.Replace(row, "noun", "verb", 1)},
		`row 12: examples: sentence frame "the _ is in here"`: sameFrameRows,
	}
	for expected, rows := range cases {
		t.Run(expected, func(t *testing.T) {
			assert.Contains(t, loadWithFile("dictionary/002.tsv", catalogtest.BuildDictionary(rows...)), expected)
		})
	}
}

func TestShortModelAnswerIsAProblem(t *testing.T) {
	answer := catalogtest.BuildModelAnswer()
	answer.BodyEn = "Too short."

	assert.Contains(t, fmt.Sprint(answer.Validate()), "bodyEn: word count is 2, expected 150 to 250")
}

func TestAdLinkMustBeHTTPS(t *testing.T) {
	campaign := catalogtest.BuildAdCampaign()
	campaign.LinkURL = new("http://example.com")

	assert.Contains(t, fmt.Sprint(campaign.Validate()), `linkUrl: "http://example.com" is not an https URL`)
}

func TestMissingClipIsAProblem(t *testing.T) {
	assert.Contains(t, loadWithFile("audio/ship.mp3", nil), "listening.json: item 1: audioUrl")
}

func TestUnknownJSONFieldIsAProblem(t *testing.T) {
	problems := loadWithFile("units/03.json", &fstest.MapFile{Data: []byte(`{"titel": "x"}`)})

	assert.Contains(t, problems, `units/03.json: json: unknown field "titel"`)
}

func TestEmojisWithoutOptionsAreAProblem(t *testing.T) {
	unit := catalogtest.BuildUnit(1)
	unit.TestExercises[1].Emojis = []string{"🍵", "🍚", "🐟"}

	assert.Contains(t, fmt.Sprint(unit.Validate()), "testExercises.1.emojis: must be empty")
}

func TestTopicCannotTakeTheChunkOfItsIndex(t *testing.T) {
	content, _ := catalog.Load(catalogtest.BuildDirectory())
	topic := catalog.List[catalog.GrammarTopic](content)[0]
	topic.ID = "index"

	assert.Contains(t, fmt.Sprint(catalog.Validate(&topic)), `"grammar-index", which is reserved`)
}

func TestOversizedChunkIsAProblem(t *testing.T) {
	answer := catalogtest.BuildModelAnswer()
	answer.NoteBn = strings.Repeat("ক", 90_000)

	problems := loadWithFile("model-answers/paragraph.json", catalogtest.EncodeFile([]catalog.ModelAnswer{answer}))

	assert.Contains(t, problems, `chunk "models-paragraph" reaches its limit`)
}
