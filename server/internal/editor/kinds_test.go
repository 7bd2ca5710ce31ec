package editor_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
)

// runForEveryKind calls test with an editor and the first item of each kind in the content directory.
func runForEveryKind(t *testing.T, test func(t *testing.T, editor servertest.Client, item api.EditorItem)) {
	server := servertest.Start(t)
	server.ImportSamples()
	editor := server.SignInAsEditor()
	for _, kind := range catalog.ListKinds() {
		t.Run(kind.Name, func(t *testing.T) {
			summaries := servertest.Fetch[api.ItemPage](editor, "/editor/items?kind="+kind.Name+"&"+servertest.FirstPage).Items
			require.Len(t, summaries, 1)
			test(t, editor, editor.FetchItem(kind.Name, summaries[0].ID))
		})
	}
}

func TestEveryKindCanBeRepublishedUnchanged(t *testing.T) {
	runForEveryKind(t, func(t *testing.T, editor servertest.Client, item api.EditorItem) {
		assert.JSONEq(t, string(item.Body), string(publishItem(editor, item, item.Body).Body))
	})
}

func TestEveryKindIsFoundByItsTitle(t *testing.T) {
	runForEveryKind(t, func(t *testing.T, editor servertest.Client, item api.EditorItem) {
		titleWords := strings.Fields(item.Title)
		assert.Contains(t, searchIDs(editor, string(item.Kind), titleWords[len(titleWords)-1]), item.ID)
	})
}

func TestEveryKindCanBeReported(t *testing.T) {
	runForEveryKind(t, func(t *testing.T, editor servertest.Client, item api.EditorItem) {
		editor.SendReport(uuid.New(), string(item.Kind), item.ID).RequireStatus(204)

		groups := servertest.Fetch[api.ReportGroupPage](editor, "/editor/reports?targetType="+string(item.Kind)+"&"+servertest.FirstPage).Items

		assert.Equal(t, item.ID, groups[0].Item.ID)
	})
}

func TestEveryKindServesChunksThatMatchTheContract(t *testing.T) {
	server := servertest.Start(t)
	server.ImportSamples()
	response := servertest.LoadContract().Paths.Value("/content/{collection}").Get.Responses.Status(200).Value

	for _, chunk := range server.FetchChunks() {
		server.ConnectAnonymously().Send("GET", chunk.URL, nil).RequireStatus(200).CheckSchema(response.Content["application/json"].Schema.Value)
	}
}

func TestEveryKindIsInTheContract(t *testing.T) {
	var names []string
	for _, kind := range catalog.ListKinds() {
		names = append(names, kind.Name)
	}

	assert.ElementsMatch(t, names, servertest.LoadContract().Components.Schemas["ItemKind"].Value.Enum)
}

func TestUnknownKindIsAnError(t *testing.T) {
	server := servertest.Start(t)

	_, err := server.Editor.GetItem(t.Context(), "proverb", "1")

	assert.EqualError(t, err, `content kind "proverb" is unknown`)
}

func TestChoicesComeFromTheKind(t *testing.T) {
	choices := servertest.Fetch[api.ChoicesByKind](servertest.Start(t).SignInAsEditor(), "/editor/choices")

	assert.Equal(t, []string{"A1", "A2", "B1", "B2", "C1", "C2"}, choices["word"]["cefr"])
}
