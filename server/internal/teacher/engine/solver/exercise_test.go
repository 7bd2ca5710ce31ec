package solver_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher/engine/solver"
)

func TestFirstHalfOfAPairDecidesTheGap(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{
		"No sooner had we sat down ___ the bus left":       "No sooner had we sat down than the bus left.",
		"Scarcely had we sat down ___ the bus left":        "Scarcely had we sat down when the bus left.",
		"She is not only kind ___ brave":                   "She is not only kind but also brave.",
		"Neither Rina ___ Mita came":                       "Neither Rina nor Mita came.",
		"The tea is too hot ___ drink":                     "The tea is too hot to drink.",
		"No sooner had we sat ___ the bench than it broke": "",
		"He is the taller ___ the two":                     "",
	})
}

func TestNounDecidesThePreposition(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{
		"He died ___ cancer":           "He died of cancer.",
		"He died ___ his country":      "He died for his country.",
		"I agreed ___ his proposal":    "I agreed to his proposal.",
		"I agreed ___ my teacher":      "I agreed with my teacher.",
		"The cat is ___ the table":     "",
		"They lack ___ common sense":   "",
		"He died ___ cancer (from/by)": "",
	})
}

func TestOptionIsSelectedByARule(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{
		"It is high time we ___ home. (go/went/have gone)": "It is high time we went home.",
		"Neither he nor his sons ___ here. (is/are)":       "Neither he nor his sons are here.",
		"Bread and butter ___ my breakfast. (is/are)":      "Bread and butter is my breakfast.",
		"How ___ rice do you need? (many/much)":            "How much rice do you need?",
		"The girl ___ sang is my sister. (who/which)":      "The girl who sang is my sister.",
		"I have ___ friends. (few/a few)":                  "",
	})
}

func TestOptionCanLeaveTheGapEmpty(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{"They play ___ football. (a/the/no article)": "They play football."})
}

func TestGapThatMayNeedAnotherWordIsDeclined(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{
		"The house is ___ old.":             "",
		"What is ___ name?":                 "",
		"I am not sure ___ she will come.":  "",
		"How old ___ you? (am/are/is)":      "",
		"Reading stories ___ fun. (is/are)": "",
	})
}

func TestSeveralGapsAreAllFilledOrDeclined(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Gap}, map[string]string{
		"He has been suffering ___ fever ___ Monday.": "He has been suffering from fever since Monday.",
		"He is fond ___ cats. One is ___ the table.":  "",
	})
}

func TestOtherClauseDecidesTheVerbForm(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.VerbForm}, map[string]string{
		"I will wait until he (come).":             "I will wait until he comes.",
		"While I (walk) home, I saw a snake.":      "While I was walking home, I saw a snake.",
		"She said that she (be) ill.":              "She said that she was ill.",
		"He said that the earth (be) round.":       "He said that the earth is round.",
		"Look! The baby (cry).":                    "Look! The baby is crying.",
		"I will ask him when he (leave) the town.": "",
	})
}

func TestWhQuestionAsksForTheLastPart(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.WhQuestion}, map[string]string{
		"He lives in Khulna.":            "Where does he live?",
		"I got up at 6 o'clock.":         "When did you get up?",
		"She has two brothers.":          "How many brothers does she have?",
		"He left because he was ill.":    "Why did he leave?",
		"She takes care of the twins.":   "Who takes care of the twins?",
		"Roads flood and lanes are wet.": "",
		"It is raining.":                 "",
	})
}

func TestWhQuestionUsesTheCue(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.WhQuestion, Cue: "where"}, map[string]string{
		"Rina went to Sylhet last year.": "Where did Rina go last year?",
		"Rina bought a pen.":             "",
	})
}

func TestContinuationHasTheRequiredForm(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Continuation}, map[string]string{
		"If I were a bird, ___":     "If I were a bird, I would fly in the sky.",
		"Had she been rich,":        "Had she been rich, she would have helped the poor.",
		"Unless you work hard, ___": "Unless you work hard, you will not succeed in life.",
		"He talked as if":           "He talked as if he had known everything.",
		"If I won the lottery,":     "If I won the lottery, (subject) would (verb-এর মূল রূপ …).",
		"Though the sky is blue,":   "",
	})
}

func TestContinuationIsCalledOnePossibleAnswer(t *testing.T) {
	solution, _ := loadSolver().Solve(solver.Exercise{Task: solver.Continuation, Sentence: "Walk fast lest"})
	assert.Contains(t, solution.Steps[len(solution.Steps)-1], "একটি সম্ভাব্য উত্তর")
}

func TestArrangementNeedsOneUsualOrder(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Arrangement}, map[string]string{
		"always/truth/the/speak/should/we": "We should always speak the truth.",
		"tea/likes/mother/my":              "My mother likes tea.",
		"in the field/are playing/they":    "They are playing in the field.",
		"old/are/how/you":                  "How old are you?",
		"cat/the/dog/chased/the":           "",
		"is/there/bill/no":                 "",
		"file/the/by/was/clerk/lost/the":   "",
		"go/he/school/to":                  "",
	})
}

func TestPositionDecidesTheWordClass(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.WordClass, Cue: "fast"}, map[string]string{
		"He runs fast.":        "Fast: adverb",
		"He is a fast runner.": "Fast: adjective",
		"He runs slowly.":      "",
	})
}

func TestConnectiveJoinsTwoSentences(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Connective, Cue: "too to"}, map[string]string{
		"He is very weak. He cannot walk.": "He is too weak to walk.",
		"He is poor. He is honest.":        "",
	})
}

func TestStructureIsNamedByItsClauses(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.NameStructure}, map[string]string{
		"The boy plays football.":          "Simple sentence",
		"Though he is poor, he is honest.": "Complex sentence",
		"He came, but I left.":             "Compound sentence",
		"I know he is honest.":             "",
	})
}

func TestPunctuationOfOneSentence(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Punctuation}, map[string]string{
		"he said i am ill":                         `He said, "I am ill."`,
		"where are you going rina said her mother": `"Where are you going, Rina?" said her mother.`,
		"if you come i will go":                    "If you come, I will go.",
		"he said he was ill":                       "",
		"i bought rice fish oil and salt":          "",
		"he lives in the usa":                      "",
	})
}

func TestPunctuationOfSpeakerWithAdjective(t *testing.T) {
	assertAnswers(t, solver.Exercise{Task: solver.Punctuation}, map[string]string{
		"where do you live said the old man":   `"Where do you live?" said the old man.`,
		"the old man said to the boy i am ill": `The old man said to the boy, "I am ill."`,
	})
}
