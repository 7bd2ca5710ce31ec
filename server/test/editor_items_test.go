package test

import (
	"bytes"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

var newWord = api.EditorItem{Kind: api.ItemKindWord}

func startEditor(t *testing.T) client {
	return startServerWithContent(t).signInAsEditor()
}

func TestDraftNeverReachesTheApp(t *testing.T) {
	editor := startEditor(t)

	changedChunks := editor.server.listChangedChunks(func() {
		editor.changeBookMeaning("save", "বই")
		editor.saveDraft(newWord, buildWord("zzyzx"))
	})

	assert.Empty(t, changedChunks)
	assert.Equal(t, map[string]string{"book": "জিনিস", "colour": "জিনিস"}, editor.fetchMeanings())
	editor.server.createGuest().requestWord("zzyzx").requireStatus(201)
}

func TestPublishingChangesOneChunkAndRecordsTheEditor(t *testing.T) {
	editor := startEditor(t)
	editor.changeBookMeaning("save", "খাতা")
	var item api.EditorItem

	changedChunks := editor.server.listChangedChunks(func() { item = editor.changeBookMeaning("publish", "বই") })

	assert.Equal(t, []string{"words-49"}, changedChunks)
	assert.False(t, item.HasDraft)
	assert.Equal(t, []api.Publication{
		{ID: 1, Action: "publish", EditorEmail: new(editorEmail), HasPreviousVersion: true, CreatedAt: startInstant},
	}, item.Publications)
}

func TestEveryKindCanBeRepublishedUnchanged(t *testing.T) {
	editor := startEditor(t)
	summaries := fetch[api.ItemPage](editor, "/editor/items?"+firstPage).Items
	require.Len(t, summaries, 10)

	changedChunks := editor.server.listChangedChunks(func() {
		for _, summary := range summaries {
			item := editor.fetchItem(string(summary.Kind), summary.ID)
			editor.publishItem(item, item.Body)
		}
	})

	assert.Empty(t, changedChunks)
}

func TestPublishingNamesEachInvalidField(t *testing.T) {
	word := buildWord("zzyzx")
	word.MeaningBn, word.Examples[0].TextEn = "thing", "No headword here."

	result := startEditor(t).sendEdit("publish", newWord, word)

	assert.Equal(t, []string{"meaningBn", "examples.0.textEn"}, result.listProblemFields())
}

func TestExerciseRepeatedFromAnotherUnitIsRefused(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	unit.TestExercises[3] = catalogtest.BuildUnit(2).TestExercises[3]
	unit.TestExercises[3].ID = "copy"

	result := editor.sendEdit("publish", editor.fetchItem("unit", "1"), unit)

	assert.Equal(t, []string{"testExercises.3"}, result.listProblemFields())
}

func TestTypedBanglaIsStoredAsNFC(t *testing.T) {
	editor := startEditor(t)

	editor.changeBookMeaning("publish", " প\u09DCা ")

	assert.Equal(t, "প\u09A1\u09BCা", editor.fetchMeanings()["book"])
}

func TestRevertRestoresThePreviousVersionAndKeepsTheDraft(t *testing.T) {
	editor := startEditor(t)
	editor.changeBookMeaning("publish", "বই")
	item := editor.changeBookMeaning("save", "খাতা")

	item = decode[api.EditorItem](editor.revertLatestPublication(item), 200)

	assert.Equal(t, "জিনিস", editor.fetchMeanings()["book"])
	assert.Contains(t, string(item.Body), "খাতা")
}

func TestRevertingAFirstPublicationUnpublishes(t *testing.T) {
	editor := startEditor(t)

	editor.revertLatestPublication(editor.publishItem(newWord, buildWord("zzyzx"))).requireStatus(200)

	assert.NotContains(t, editor.fetchMeanings(), "zzyzx")
}

func TestUnitCannotBeUnpublished(t *testing.T) {
	editor := startEditor(t)
	unit := editor.publishItem(api.EditorItem{Kind: api.ItemKindUnit}, catalogtest.BuildUnit(3))

	editor.unpublishItem(unit).assertError(400, "invalid_request")
	editor.revertLatestPublication(unit).assertError(400, "invalid_request")
}

func TestUnitCannotLoseItsFullTest(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	unit.TestExercises = unit.TestExercises[:19]

	result := editor.sendEdit("publish", editor.fetchItem("unit", "1"), unit)

	assert.Equal(t, []string{"testExercises"}, result.listProblemFields())
}

func TestOnlyOneOfConcurrentEditsIsSaved(t *testing.T) {
	editor := startEditor(t)
	item := editor.fetchItem("word", "book:noun")
	var conflictCount atomic.Int32

	runConcurrently(5, func(int) {
		if editor.sendEdit("save", item, buildWord("book")).status == 409 {
			conflictCount.Add(1)
		}
	})

	assert.EqualValues(t, 4, conflictCount.Load())
}

func TestEditOfAnItemThatAnImportChangedIsAConflict(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	item := editor.fetchItem("unit", "1")
	unit.TitleEn = "Imported"
	editor.server.importUnit(unit)

	editor.sendEdit("publish", item, item.Body).assertError(409, "conflict")
}

func TestNewItemDoesNotOverwriteAnExistingOne(t *testing.T) {
	assert.Equal(t, []string{"headword"}, startEditor(t).sendEdit("publish", newWord, buildWord("book")).listProblemFields())
}

func TestPublishedHeadwordCannotChange(t *testing.T) {
	editor := startEditor(t)

	result := editor.sendEdit("save", editor.fetchItem("word", "book:noun"), buildWord("books"))

	assert.Equal(t, []string{"headword"}, result.listProblemFields())
}

func TestNeverPublishedDraftCanBeRenamed(t *testing.T) {
	editor := startEditor(t)

	editor.saveDraft(editor.saveDraft(newWord, buildWord("zzyzks")), buildWord("zzyzx"))

	drafts := fetch[api.ItemPage](editor, "/editor/items?status=draft&"+firstPage).Items
	require.Len(t, drafts, 1)
	assert.Equal(t, "zzyzx:noun", drafts[0].ID)
}

func TestDiscardingADraftShowsThePublishedItemAgain(t *testing.T) {
	editor := startEditor(t)
	publishedBody := editor.fetchItem("word", "book:noun").Body

	editor.send("POST", "/editor/item/discard", buildReference(editor.changeBookMeaning("save", "বই"))).requireStatus(204)

	assert.Equal(t, publishedBody, editor.fetchItem("word", "book:noun").Body)
}

func TestImportKeepsWhatAnEditorChangedOrUnpublished(t *testing.T) {
	editor := startEditor(t)
	editor.changeBookMeaning("publish", "বই")
	editor.unpublishItem(editor.fetchItem("word", "colour:noun")).requireStatus(200)
	editor.publishItem(newWord, buildWord("zzyzx"))

	editor.server.importContent(catalogtest.BuildDirectory())

	assert.Equal(t, map[string]string{"book": "বই", "zzyzx": "জিনিস"}, editor.fetchMeanings())
}

func TestNewModelAnswerIDStartsWithItsCategory(t *testing.T) {
	item := startEditor(t).publishItem(api.EditorItem{Kind: api.ItemKindModelAnswer}, catalogtest.BuildModelAnswer())

	assert.Equal(t, "paragraph-a-rainy-day", item.ID)
}

func TestSearchMatchesHeadwordsAndMeaningsButNotExamples(t *testing.T) {
	editor := startEditor(t)
	for query, expectedCount := range map[string]int{"BOO": 1, "জিনিস": 2, "room": 0, "%25": 0} {
		assert.Equal(t, expectedCount, fetch[api.ItemPage](editor, "/editor/items?kind=word&q="+query+"&"+firstPage).TotalCount, query)
	}
}

func TestUploadedClipIsServedWithItsListeningItem(t *testing.T) {
	silentFrame := append([]byte("\xFF\xFB\x90\x00"), make([]byte, 413)...)
	editor, clip := startEditor(t), bytes.Repeat(silentFrame, 2000)
	url := decode[map[string]string](editor.uploadFile("/editor/media", clip, "type", "audio"), 200)["url"]

	editor.publishItem(api.EditorItem{Kind: api.ItemKindListeningItem}, catalog.ListeningItem{
		Contrast: "f-p", Level: 2, AudioURL: url, Options: []string{"fan", "pan", "fin", "pin"}, MeaningBn: "পাখা", ExplanationBn: "ব্যাখ্যা",
	})

	assert.Equal(t, 834_000, fetch[[]catalog.ListeningItem](editor, "/content/listening")[1].AudioByteCount)
	assert.Equal(t, clip, editor.send("GET", url, nil).requireStatus(200).body)
}

func TestUploadTypeIsReadFromItsContent(t *testing.T) {
	editor := startServer(t).signInAsEditor()

	editor.uploadFile("/editor/media", []byte("\x89PNG\r\n\x1a\n"), "type", "audio").assertError(415, "unsupported_media_type")
	editor.uploadFile("/editor/media", []byte("<svg></svg>"), "type", "image").assertError(415, "unsupported_media_type")
}

func TestMP4IsARecordingOnlyWithoutAVideoTrack(t *testing.T) {
	editor := startServer(t).signInAsEditor()
	const header, track = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42", "hdlr\x00\x00\x00\x00\x00\x00\x00\x00"

	editor.uploadFile("/editor/media", []byte(header+track+"soun"), "type", "audio").requireStatus(200)
	editor.uploadFile("/editor/media", []byte(header+track+"soun"+track+"vide"), "type", "audio").requireStatus(415)
}

func TestOversizedUploadIsRefused(t *testing.T) {
	file := make([]byte, catalog.MaxMediaByteCount+1)

	startServer(t).signInAsEditor().uploadFile("/editor/media", file, "type", "audio").assertError(413, "payload_too_large")
}

func TestRecordingMustBeAnUploadedFile(t *testing.T) {
	editor, word := startEditor(t), buildWord("zzyzx")
	for _, url := range []string{"https://example.com/clip.mp3", "/media/absent.mp3"} {
		word.AudioURL = &url
		assert.Equal(t, []string{"audioUrl"}, editor.sendEdit("publish", newWord, word).listProblemFields())
	}
}
