package solver_test

import (
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/solver"
)

// The solver depends on the real dictionary's ambiguities, such as "water" as a verb.
var loadSolver = sync.OnceValue(func() *solver.Solver {
	content, _ := catalog.Load(os.DirFS("../../../../../content"))
	return solver.New(lexicon.New(catalog.List[catalog.Word](content)))
})

// assertAnswers solves each sentence. An empty answer means that the solver declines.
func assertAnswers(t *testing.T, exercise solver.Exercise, answersBySentence map[string]string) {
	t.Helper()
	for sentence, expected := range answersBySentence {
		exercise.Sentence = sentence
		solution, _ := loadSolver().Solve(exercise)
		assert.Equal(t, expected, solution.Answer, sentence)
	}
}

func TestTag(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Tag}, map[string]string{
		"I am late.":                     "I am late, aren't I?",
		"Everybody wants peace.":         "Everybody wants peace, don't they?",
		"Few people know this.":          "Few people know this, do they?",
		"A little oil is left.":          "A little oil is left, isn't it?",
		"She'd already paid.":            "She'd already paid, hadn't she?",
		"None of us knew.":               "None of us knew, did we?",
		"The midwife came at once.":      "The midwife came at once, didn't she?",
		"All that glitters is not gold.": "All that glitters is not gold, is it?",
		"The mother rose in her.":        "The mother rose in her, didn't it?",
		"Let's go.":                      "Let's go, shall we?",
		"Don't waste water.":             "Don't waste water, will you?",
		"They put the money there.":      "",
	})
}

func TestPassive(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Passive}, map[string]string{
		"Who broke the glass?":            "By whom was the glass broken?",
		"She is drawing two maps.":        "Two maps are being drawn by her.",
		"Someone has stolen my umbrella.": "My umbrella has been stolen.",
		"My aunt gave me a watch.":        "I was given a watch by my aunt.",
		"I know him.":                     "He is known to me.",
		"A nurse looks after the twins.":  "The twins are looked after by a nurse.",
		"Did Rina lock the door?":         "Was the door locked by Rina?",
		"Do not pluck the flowers.":       "Let not the flowers be plucked.",
		"The baby slept for hours.":       "",
		"He has a car.":                   "",
		"He gave her flowers.":            "",
	})
}

func TestActive(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Active}, map[string]string{
		"The songs have been chosen by Mithila.": "Mithila has chosen the songs.",
		"By whom was the window broken?":         "Who broke the window?",
		"Let the bell be rung.":                  "Ring the bell.",
		"The letter was sent by post.":           "",
	})
}

func TestNarration(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Narration}, map[string]string{
		`She said, "I will return tomorrow."`:           "She said that she would return the next day.",
		`The teacher said, "The sun is a star."`:        "The teacher said that the sun is a star.",
		`Nasima says, "I love my job."`:                 "Nasima says that she loves her job.",
		`Father said to me, "Did you feed the ducks?"`:  "Father asked me if I had fed the ducks.",
		`Keya said to me, "Please lend me your atlas."`: "Keya requested me to lend her my atlas.",
		"Habib asked me if I could swim.":               `Habib said to me, "Can you swim?"`,
		`He said, "I like your shirt."`:                 "",
	})
}

func TestNegativeThatKeepsTheMeaning(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Negative, KeepsMeaning: true}, map[string]string{
		"Only members can borrow books.":            "None but members can borrow books.",
		"I will always remember you.":               "I will never forget you.",
		"He is an honest man.":                      "He is not a dishonest man.",
		"As soon as the rain stopped, we went out.": "No sooner had the rain stopped than we went out.",
		"He goes to school.":                        "",
	})
}

func TestPlainNegative(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Negative}, map[string]string{"He bought some eggs.": "He did not buy any eggs."})
}

func TestInterrogativeAndExclamatoryForms(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Interrogative}, map[string]string{
		"They worked hard.":     "Didn't they work hard?",
		"Nobody can stop time.": "Who can stop time?",
	})
	assertAnswers(t, solver.Exercise{Task: solver.Exclamatory}, map[string]string{"It was a very exciting journey.": "What an exciting journey it was!"})
	assertAnswers(t, solver.Exercise{Task: solver.Assertive}, map[string]string{"How cold the water is!": "The water is very cold."})
}

func TestDegree(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Positive}, map[string]string{
		"Iron is one of the most useful metals.": "Very few metals are as useful as iron.",
		"He is stronger than me.":                "I am not as strong as he.",
		"This is the best book I have read.":     "",
	})
}

func TestTense(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.ChangeTense, Tense: "present perfect"}, map[string]string{
		"She does not write.":  "She has not written.",
		"She wrote yesterday.": "",
	})
}

func TestSimpleComplexAndCompound(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Simple}, map[string]string{
		"As Jalil was hungry, he ate quickly.":      "Being hungry, Jalil ate quickly.",
		"The tea is so hot that I cannot drink it.": "The tea is too hot for me to drink.",
		"When the sun set, the birds returned.":     "",
	})
	assertAnswers(t, solver.Exercise{Task: solver.Complex}, map[string]string{"The fruit looks dull but tastes sweet.": "Though the fruit looks dull, it tastes sweet."})
	assertAnswers(t, solver.Exercise{Task: solver.Compound}, map[string]string{"Unless you read, you will fail.": "Read or you will fail."})
}

func TestGap(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{
		"He is senior ___ me.":                        "He is senior to me.",
		"We waited for ___ hour.":                     "We waited for an hour.",
		"He is ___ European.":                         "He is a European.",
		"They play ___ football.":                     "They play football.",
		"It (rain) since morning.":                    "It has been raining since morning.",
		"The school (establish) in 1990.":             "The school was established in 1990.",
		"Neither of the boys ___ present. (was/were)": "Neither of the boys was present.",
		"The poet and singer ___ here. (is/are)":      "",
		"The cat is ___ the table.":                   "",
		"He is senior ___ me. (than/from)":            "",
		"He (go) to school.":                          "",
	})
}

func TestStepsNameTheWordsOfTheSentence(t *testing.T) {
	solution, _ := loadSolver().Solve(solver.Exercise{Task: solver.Tag, Sentence: "Rina never lies."})

	assert.Contains(t, solution.Steps, "**Rina**-এর বদলে pronoun **she** বসে।")
}

func FuzzSolveNeverPanics(f *testing.F) {
	tasks := []solver.Task{
		solver.Tag, solver.Voice, solver.Narration, solver.Negative, solver.Affirmative, solver.Interrogative, solver.Assertive, solver.Exclamatory,
		solver.Imperative, solver.Degree, solver.ChangeTense, solver.NameTense, solver.Simple, solver.Complex, solver.Compound, solver.Gap,
	}
	for _, seed := range []string{
		"let me", "who is", "please ,", `he said, "?"`, `he said to me, "let us"`, "by whom", "what a", "___ ___", "(go) to", "how , ___", "do not",
		"no other is as as", "if , (be)", "being, he", "only ,", "I request you", "alas ,", "Émile éats ৩ eggs",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, sentence string) {
		for _, task := range tasks {
			assert.NotPanics(t, func() { loadSolver().Solve(solver.Exercise{Task: task, Sentence: sentence, Tense: "past"}) }, task)
		}
	})
}
