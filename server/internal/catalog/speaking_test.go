package catalog_test

import (
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

func readShippedItem[Value catalog.Item](t *testing.T, kindName, file string) Value {
	body, err := os.ReadFile("../../../content/" + file)
	require.NoError(t, err)
	item, err := catalog.Decode(kindName, body)
	require.NoError(t, err)
	value, isValue := item.(Value)
	require.True(t, isValue)
	return value
}

func readPack(t *testing.T) *catalog.PhrasePack {
	return readShippedItem[*catalog.PhrasePack](t, "phrase_pack", "phrasebook/immigration.json")
}

func encodeWithoutClips(item any, recordings *catalog.Recordings) *fstest.MapFile {
	recordings.Clips = nil
	return catalogtest.EncodeFile(item)
}

func TestPhrasePackProblemNamesItsField(t *testing.T) {
	changes := map[string]func(pack *catalog.PhrasePack){
		"phrases":                   func(pack *catalog.PhrasePack) { pack.Phrases = pack.Phrases[:14] },
		"phrases.0.pronunciationBn": func(pack *catalog.PhrasePack) { pack.Phrases[0].PronunciationBn = "হিয়ার" },
		"dialogue.roles.0.cast":     func(pack *catalog.PhrasePack) { pack.Dialogue.Roles[0].Cast = "pilot" },
		"dialogue.lines.0.speaker":  func(pack *catalog.PhrasePack) { pack.Dialogue.Lines[0].Speaker = "Pilot" },
		"dialogue.lines.1.cueBn":    func(pack *catalog.PhrasePack) { pack.Dialogue.Lines[1].CueBn = "" },
		"listening":                 func(pack *catalog.PhrasePack) { pack.Listening[1].MeaningBn = pack.Listening[0].MeaningBn },
		"listening.0.replyId":       func(pack *catalog.PhrasePack) { pack.Listening[0].ReplyID = "clinic-01" },
		"scene":                     func(pack *catalog.PhrasePack) { pack.Scene = 9 },
	}
	for expectedField, change := range changes {
		t.Run(expectedField, func(t *testing.T) {
			pack := readPack(t)

			change(pack)

			problems := pack.Validate()
			require.Len(t, problems, 1)
			assert.Equal(t, expectedField, problems[0].Field)
		})
	}
}

func TestPronunciationProblemNamesItsCause(t *testing.T) {
	cases := map[string]struct{ pronunciationBn, stressedBn, expectedMessage string }{
		"a missing word":           {"ডক্টর", "**ড**ক্টর", "has 1 words, expected 2"},
		"an English word":          {"আ doctor", "", `has the English word "doctor"`},
		"marks in the plain field": {"আ **ড**ক্টর", "", "has a stray *"},
		"an outdated stress":       {"আ ডক্টর", "আ **টি**চার", "before and after each stressed syllable"},
		"an unclosed mark":         {"আ ডক্টর", "আ **ডক্টর", "before and after each stressed syllable"},
		"a split conjunct":         {"আ ডক্টর", "আ **ডক্**টর", "inside a conjunct"},
		"a split vowel sign":       {"আ ডাক্টর", "আ **ড**াক্টর", "before a vowel sign"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			pack := readPack(t)
			phrase := &pack.Phrases[0]
			phrase.TextEn, phrase.PronunciationBn, phrase.StressedPronunciationBn = "A doctor.", testCase.pronunciationBn, testCase.stressedBn

			problems := pack.Validate()

			require.Len(t, problems, 1)
			assert.Contains(t, problems[0].Message, testCase.expectedMessage)
		})
	}
}

func TestEditedPhraseLosesItsClip(t *testing.T) {
	pack := readPack(t)
	clipCount := len(pack.Clips)
	pack.Phrases[1].TextEn = "I come from Bangladesh."

	require.NoError(t, pack.DeriveFields(pack.ID))

	assert.Len(t, pack.Clips, clipCount-1)
}

func TestShippedPackNeedsItsClips(t *testing.T) {
	pack := readPack(t)

	problems := loadWithFile("phrasebook/immigration.json", encodeWithoutClips(pack, &pack.Recordings))

	assert.Contains(t, problems, `have no clip, such as "May I see your passport?"`)
}

func TestRolePlayMustMatchItsUnit(t *testing.T) {
	play := readShippedItem[*catalog.RolePlay](t, "role_play", "role-plays/course-05.json")
	play.UnitID = 1

	problems := loadWithFile("role-plays/course-05.json", encodeWithoutClips(play, &play.Recordings))

	assert.Contains(t, problems, "dialogue.lines: differ from the dialogue of the unit")
}

func TestLetterPartsMustSpellTheCard(t *testing.T) {
	lesson := readShippedItem[*catalog.LetterLesson](t, "letter_lesson", "letters/a-to-e.json")
	lesson.Cards[0].Parts[0].Letters = "b"

	assert.Equal(t, []catalog.Problem{{Field: "cards.0.parts", Message: `spell "b", expected "A"`}}, lesson.Validate())
}
