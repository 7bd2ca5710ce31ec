package editor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHeadwordThatDiffersOnlyInCapitalsIsRefused(t *testing.T) {
	word := buildWord("Book")
	word.MeaningBn, word.Examples[0].TextEn = "পুস্তক", "I read a book at night."
	word.Examples[1].TextEn = "This book has a blue cover."

	result := sendEdit(startEditor(t), "publish", newWord, word)

	assert.Equal(t, []string{"headword"}, listProblemFields(result))
}

func TestProperNounCanStandBesideItsCommonNoun(t *testing.T) {
	editor, country := startEditor(t), buildWord("Turkey")
	publishItem(editor, newWord, buildWord("turkey"))
	country.MeaningBn, country.Examples[0].TextEn = "তুরস্ক", "My uncle works in Turkey."
	country.Examples[1].TextEn = "Ankara is the capital of Turkey."

	assert.Equal(t, "Turkey:noun", publishItem(editor, newWord, country).ID)
}

func TestCurlyApostropheInAHeadwordIsStraightened(t *testing.T) {
	assert.Equal(t, "o'clock:noun", saveDraft(startEditor(t), newWord, buildWord("o’clock")).ID)
}
