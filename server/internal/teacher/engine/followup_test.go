package engine_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/teacher/engine"
)

const (
	moreExamples  = "aro example dao"
	notUnderstood = "বুঝলাম না"
	makeNegative  = "ebar negative koro"
)

func askShippedInOrder(t *testing.T, questions ...string) engine.Reply {
	t.Helper()
	shipped, err := loadShippedEngine()
	require.NoError(t, err)
	return askTeacherInOrder(t, shipped, questions)
}

func TestFollowUpFitsTheLastReply(t *testing.T) {
	for name, test := range map[string]struct {
		messages                   []string
		expectedType, expectedText string
	}{
		"examples of a correction's topic":     {[]string{"He go to school.", moreExamples}, engine.TypeGrammar, "of **Subject-Verb Agreement**"},
		"examples of a choice's topic":         {[]string{"he go na he goes", moreExamples}, engine.TypeGrammar, "of **Subject-Verb Agreement**"},
		"examples like a translation":          {[]string{"আমি ভাত খাই", moreExamples}, engine.TypeTranslation, "> They eat rice."},
		"reason for a correction":              {[]string{"He go to school.", "why?"}, engine.TypeGrammar, "~~go~~ → **goes**"},
		"steps of a solution":                  {[]string{"He died ___ cholera", notUnderstood}, engine.TypeGrammar, "**die of**"},
		"reason for one word of a solution":    {[]string{"Add a tag: He can swim.", "keno can't holo"}, engine.TypeGrammar, "> He can swim, can't he?"},
		"words of a translation":               {[]string{"আমি ভাত খাই", notUnderstood}, engine.TypeTranslation, "- **eat**: খাওয়া"},
		"Bangla of a corrected sentence":       {[]string{"I am agree with you", "bangla ki"}, engine.TypeTranslation, "একমত"},
		"noun from the last word":              {[]string{"generous meaning", "er noun ki"}, engine.TypeDefinition, "**generosity**"},
		"no definition of a model's title":     {[]string{"traffic jam paragraph", notUnderstood}, engine.TypeUnknown, "I cannot add more"},
		"no definition of a work's title":      {[]string{"Hamlet er summary", notUnderstood}, engine.TypeUnknown, "I cannot add more"},
		"doubt about an answer with no reason": {[]string{"honest mane ki", "are you sure?"}, engine.TypeRedirect, "I can make mistakes"},
	} {
		t.Run(name, func(t *testing.T) {
			assertReply(t, askShippedInOrder(t, test.messages...), test.expectedType, test.expectedText)
		})
	}
}

func TestBareInstructionChangesTheLastSentence(t *testing.T) {
	for name, test := range map[string]struct {
		messages     []string
		expectedText string
	}{
		"after a correction":        {[]string{"He go to school."}, "> He does not go to school."},
		"after a check":             {[]string{"Check: I eat rice."}, "> I do not eat rice."},
		"after a translation":       {[]string{"আমি ভাত খাই"}, "> I do not eat rice."},
		"after a filled gap":        {[]string{"He died ___ cholera"}, "> He did not die of cholera."},
		"after another instruction": {[]string{"passive: I eat rice.", "ebar interrogative koro"}, "> I do not eat rice."},
		"after a request for steps": {[]string{"passive: I eat rice.", "why?"}, "> I do not eat rice."},
	} {
		t.Run(name, func(t *testing.T) {
			assertReply(t, askShippedInOrder(t, append(test.messages, makeNegative)...), engine.TypeSolution, test.expectedText)
		})
	}
}

func TestBareInstructionAsksForASentenceWhereThereIsNone(t *testing.T) {
	for _, message := range []string{"traffic jam paragraph", "honest mane ki", "They are play football."} {
		assertReply(t, askShippedInOrder(t, message, makeNegative), engine.TypeUnknown, "Which sentence do you mean?")
	}
}
