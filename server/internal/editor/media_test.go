package editor_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
)

func TestUploadedClipIsServedWithItsListeningItem(t *testing.T) {
	silentFrame := append([]byte("\xFF\xFB\x90\x00"), make([]byte, 413)...)
	editor, clip := startEditor(t), bytes.Repeat(silentFrame, 2000)
	url := servertest.Decode[map[string]string](editor.UploadFile("/editor/media", clip, "type", "audio"), 200)["url"]

	publishItem(editor, api.EditorItem{Kind: api.ItemKindListeningItem}, catalog.ListeningItem{
		Contrast: "f-p", Level: 2, AudioURL: url, Options: []string{"fan", "pan", "fin", "pin"}, MeaningBn: "পাখা", ExplanationBn: "ব্যাখ্যা",
	})

	assert.Equal(t, 834_000, servertest.Fetch[[]catalog.ListeningItem](editor, "/content/listening")[1].AudioByteCount)
	assert.Equal(t, clip, editor.Send("GET", url, nil).RequireStatus(200).Body)
}

func TestUploadTypeIsReadFromItsContent(t *testing.T) {
	editor := servertest.Start(t).SignInAsEditor()

	editor.UploadFile("/editor/media", []byte("\x89PNG\r\n\x1a\n"), "type", "audio").AssertError(415, "unsupported_media_type")
	editor.UploadFile("/editor/media", []byte("<svg></svg>"), "type", "image").AssertError(415, "unsupported_media_type")
}

func TestMP4IsARecordingOnlyWithoutAVideoTrack(t *testing.T) {
	editor := servertest.Start(t).SignInAsEditor()
	const header, track = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42", "hdlr\x00\x00\x00\x00\x00\x00\x00\x00"

	editor.UploadFile("/editor/media", []byte(header+track+"soun"), "type", "audio").RequireStatus(200)
	editor.UploadFile("/editor/media", []byte(header+track+"soun"+track+"vide"), "type", "audio").RequireStatus(415)
}

func TestOversizedUploadIsRefused(t *testing.T) {
	file := make([]byte, catalog.MaxMediaByteCount+1)

	servertest.Start(t).SignInAsEditor().UploadFile("/editor/media", file, "type", "audio").AssertError(413, "payload_too_large")
}

func TestRecordingMustBeAnUploadedFile(t *testing.T) {
	editor, word := startEditor(t), buildWord("zzyzx")
	for _, url := range []string{"https://example.com/clip.mp3", "/media/absent.mp3"} {
		word.AudioURL = &url
		assert.Equal(t, []string{"audioUrl"}, listProblemFields(sendEdit(editor, "publish", newWord, word)))
	}
}
