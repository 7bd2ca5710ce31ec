package checker_test

import (
	"testing"

	"moyna/server/internal/teacher/engine/checker"
	"moyna/server/internal/teacher/engine/enginetest"
	"moyna/server/internal/teacher/engine/lexicon"
)

var sentenceChecker = checker.New(lexicon.New(enginetest.ListWords()))

func TestCheckCorrectsTypicalErrors(t *testing.T) {
	for name, test := range map[string]struct{ sentence, expected string }{
		"missing article":       {"My father is farmer.", "My father is a farmer."},
		"article by sound":      {"He is a honest man.", "He is an honest man."},
		"superlative":           {"She is best student.", "She is the best student."},
		"missing copula":        {"My village very big.", "My village is very big."},
		"agreement":             {"My mother cook rice.", "My mother cooks rice."},
		"agreement past a noun": {"One of my friend live here.", "One of my friends lives here."},
		"contracted negative":   {"He don't like rice.", "He doesn't like rice."},
		"redundant copula":      {"I am agree.", "I agree."},
		"preposition":           {"We discussed about the book.", "We discussed the book."},
		"form after did":        {"He did not went.", "He did not go."},
		"form after a modal":    {"She can to cook.", "She can cook."},
		"regularised past":      {"I buyed a book.", "I bought a book."},
		"finished time":         {"I have come yesterday.", "I came yesterday."},
		"conditional":           {"If it will rain, I will cook.", "If it rains, I will cook."},
		"stative verb":          {"I am knowing him.", "I know him."},
		"duration":              {"I am living here from two years.", "I have been living here for two years."},
		"plural after a number": {"I have three book.", "I have three books."},
		"irregular plural":      {"The childs are here.", "The children are here."},
		"uncountable noun":      {"He gave me an advice.", "He gave me some advice."},
		"direct question":       {"Where you live?", "Where do you live?"},
		"embedded question":     {"Tell me where does he live.", "Tell me where he lives."},
		"question tag":          {"They came, isn't it?", "They came, didn't they?"},
		"verb last":             {"I rice eat.", "I eat rice."},
		"collocation":           {"I did a mistake.", "I made a mistake."},
		"double comparative":    {"It is more bigger.", "It is bigger."},
		"double connector":      {"Although it rained, but we went.", "Although it rained, we went."},
		"capitals":              {"i live in dhaka", "I live in Dhaka."},
		"second sentence":       {"I like rice. He like rice.", "I like rice. He likes rice."},
	} {
		t.Run(name, func(t *testing.T) {
			if actual := sentenceChecker.Check(test.sentence).Text; actual != test.expected {
				t.Errorf("Check(%q) = %q, expected %q", test.sentence, actual, test.expected)
			}
		})
	}
}

func TestCheckFindsNoErrorInCorrectText(t *testing.T) {
	for _, text := range []string{
		"Does he go?", "Rina and Mita are students.", "I don't know if it will rain.", "If I were you, I would go.",
		"He's gone.", "Let him come.", "What you like is here.", "I have lived here since 2020.", "It may rain.",
		"The man who came is my father.", "He zorbs quuxly.", "", "?", `"`, "'s", "আমি ভাত খাই।",
	} {
		if result := sentenceChecker.Check(text); result.Reasons != nil {
			t.Errorf("Check(%q) = %q, expected no error", text, result.Text)
		}
	}
}

func TestCheckGivesOneReasonForEachKindOfError(t *testing.T) {
	reasons := sentenceChecker.Check("He have three book.").Reasons

	if len(reasons) != 2 || reasons[0].TopicID != "number-and-gender" || reasons[1].TopicID != "subject-verb-agreement" {
		t.Errorf("reasons = %v, expected number-and-gender and subject-verb-agreement", reasons)
	}
}
