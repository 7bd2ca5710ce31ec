package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/teacher/engine"
)

func TestShippedContentAnswersTheTextInsideAFrame(t *testing.T) {
	corpus, err := loadCorpus()
	require.NoError(t, err)
	shipped := engine.New(corpus, engine.Options{})

	for _, test := range []struct{ name, question, expectedType, expectedText string }{
		{"listener after the sentence", "amar 2 mash er chuti lagbe boss ke ki bolbo", engine.TypeTranslation, "> I need 2 months off."},
		{"listener before the sentence", "client ke kivabe bolbo kaj ta kalke dibo", engine.TypeTranslation, "> I will deliver the work tomorrow."},
		{"pointer after the sentence", "amar helmet nai eta english e ki bolbo", engine.TypeTranslation, "> I do not have a helmet."},
		{"background is not translated", "ami waiter er kaj kori customer ke ki bolbo", engine.TypeGrammar, ""},
		{"listed sign", "Danger do not touch মানে কি", engine.TypeTranslation, "> বিপদ! হাত দেবেন না।"},
		{"line after its source", "contract e lekha 30 days annual leave er mane ki", engine.TypeTranslation, "> বছরে ৩০ দিন ছুটি।"},
		{"term before its document", "what is deduction in salary slip", engine.TypeDefinition, "কর্তন"},
		{"word has its sense at work", "salary slip e basic mane ki", engine.TypeDefinition, "মূল বেতন"},
		{"dictionary phrase after its speaker", "supervisor bollo hurry up mane ki", engine.TypeDefinition, "**hurry up**"},
		{"short phrase", "heavy load mane ki", engine.TypeTranslation, "**heavy load**, word by word"},
		{"unlisted sentence", "sign e lekha do not feed the camels mane ki", engine.TypeTranslation, "I cannot translate"},
	} {
		t.Run(test.name, func(t *testing.T) {
			reply, err := shipped.Answer(t.Context(), test.question, nil)

			require.NoError(t, err)
			assert.Equal(t, test.expectedType, reply.Type)
			assert.Contains(t, reply.Text, test.expectedText)
		})
	}
}

func TestEnglishBeforeItsSourceIsTranslated(t *testing.T) {
	assertReplies(t, map[string]string{
		"Authorised personnel only lekha board er mane ki":   "শুধু অনুমতি",
		"Authorised personnel only লেখা সাইনবোর্ডের মানে কী": "শুধু অনুমতি",
	})
}
