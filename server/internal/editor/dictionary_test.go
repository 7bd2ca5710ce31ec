package editor_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog/catalogtest"
	"moyna/server/internal/content"
	"moyna/server/internal/editor"
)

var changedBookRow = strings.Replace(catalogtest.BuildWordRow("book", ""), "জিনিস", "বই", 1)

func sendSpreadsheet(c servertest.Client, file []byte, previewHash string) servertest.Response {
	return c.UploadFile("/editor/dictionary/import", file, "previewHash", previewHash)
}

func previewSpreadsheet(c servertest.Client, file []byte) editor.ImportPreview {
	return servertest.Decode[editor.ImportPreview](sendSpreadsheet(c, file, ""), 200)
}

func TestExportImportsWithoutChanges(t *testing.T) {
	c := startEditor(t)
	changeBookMeaning(c, "publish", `=বই, "খাতা"; পুস্তক`)
	for _, format := range []string{"csv", "xlsx"} {
		preview := previewSpreadsheet(c, c.Send("GET", "/editor/dictionary/export?format="+format, nil).RequireStatus(200).Body)

		assert.Equal(t, 2, preview.UnchangedCount, format)
	}
}

func TestPreviewListsChangesAndAppliesNone(t *testing.T) {
	c := startEditor(t)

	preview := previewSpreadsheet(c, catalogtest.BuildDictionary(changedBookRow).Data)

	require.Len(t, preview.Rows[0].Changes, 1)
	change := preview.Rows[0].Changes[0]
	assert.Equal(t, "meaning_bn", change.Column)
	assert.Equal(t, "জিনিস", change.Before)
	assert.Equal(t, "বই", change.After)
	assert.Equal(t, "জিনিস", c.FetchMeanings()["book"])
}

func TestPreviewedChangesArePublished(t *testing.T) {
	c, file := startEditor(t), catalogtest.BuildDictionary(changedBookRow, catalogtest.BuildWordRow("zzyzx", "")).Data

	sendSpreadsheet(c, file, previewSpreadsheet(c, file).Hash).RequireStatus(200)

	assert.Equal(t, map[string]string{"book": "বই", "colour": "জিনিস", "zzyzx": "জিনিস"}, c.FetchMeanings())
}

func TestOneInvalidRowStopsTheImport(t *testing.T) {
	c := startEditor(t)
	file := catalogtest.BuildDictionary(changedBookRow, strings.Replace(catalogtest.BuildWordRow("zzyzx", ""), "জিনিস", "", 1)).Data
	preview := previewSpreadsheet(c, file)

	sendSpreadsheet(c, file, preview.Hash).AssertError(400, "invalid_request")

	assert.Equal(t, 3, preview.Rows[0].RowNumber)
	assert.Equal(t, []apperror.FieldProblem{{Field: "meaning_bn", Message: "is empty"}}, preview.Rows[0].Problems)
	assert.Equal(t, "জিনিস", c.FetchMeanings()["book"])
}

func TestEditAfterThePreviewIsAConflict(t *testing.T) {
	c, file := startEditor(t), catalogtest.BuildDictionary(changedBookRow).Data
	preview := previewSpreadsheet(c, file)
	changeBookMeaning(c, "publish", "খাতা")

	sendSpreadsheet(c, file, preview.Hash).AssertError(409, "conflict")
}

func TestSpreadsheetNeitherReplacesADraftNorRevivesAnEntry(t *testing.T) {
	c := startEditor(t)
	changeBookMeaning(c, "save", "খাতা")
	unpublishItem(c, c.FetchItem("word", "colour:noun")).RequireStatus(200)

	preview := previewSpreadsheet(c, catalogtest.BuildDictionary(changedBookRow, catalogtest.BuildWordRow("colour", "color")).Data)

	assert.Equal(t, 2, preview.InvalidCount)
}

func TestRepeatedRowIsAnError(t *testing.T) {
	preview := previewSpreadsheet(startEditor(t), catalogtest.BuildDictionary(catalogtest.BuildWordRow("book", ""), changedBookRow).Data)

	assert.Equal(t, "row 2 has the same headword and part of speech", preview.Rows[0].Problems[0].Message)
}

func TestWordsThatASpreadsheetSavedAsTruthValuesAreUnchanged(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords("true", "false")
	file := catalogtest.BuildDictionary("TRUE"+catalogtest.BuildWordRow("true", "")[4:], "FALSE"+catalogtest.BuildWordRow("false", "")[5:])

	assert.Equal(t, 2, previewSpreadsheet(server.SignInAsEditor(), file.Data).UnchangedCount)
}

func startImportJob(c servertest.Client, file []byte, previewHash string) api.ImportJob {
	result := c.UploadFile("/editor/dictionary/import", file, "previewHash", previewHash, "Prefer", "respond-async")
	return servertest.Decode[api.ImportJob](result, 202)
}

func waitUntilStage(c servertest.Client, job api.ImportJob, stage api.ImportJobStage) api.ImportJob {
	require.Eventually(c.Server.T, func() bool {
		job = servertest.Fetch[api.ImportJob](c, "/editor/dictionary/import-job?id="+job.ID.String())
		return job.Stage == stage
	}, 20*time.Second, 20*time.Millisecond)
	return job
}

// lockContent holds back every publication until the returned transaction ends.
func lockContent(c servertest.Client) *gorm.DB {
	tx := c.Server.DB.Begin()
	require.NoError(c.Server.T, content.Lock(tx))
	return tx
}

func TestImportJobOutlivesItsRequestAndIsReadFromAnyReplica(t *testing.T) {
	c, file := startEditor(t), catalogtest.BuildDictionary(changedBookRow).Data
	previewHash := previewSpreadsheet(c, file).Hash
	lock := lockContent(c)
	job := waitUntilStage(c, startImportJob(c, file, previewHash), "checking")
	lock.Rollback()
	c.Server = c.Server.StartReplica()

	waitUntilStage(c, job, "done")

	assert.Equal(t, "বই", c.FetchMeanings()["book"])
}

func TestFailedImportJobNamesItsCause(t *testing.T) {
	c := startEditor(t)

	job := waitUntilStage(c, startImportJob(c, []byte("book,বই"), ""), "failed")

	assert.Contains(t, job.Error.Message, "no header row was found")
}

func TestImportJobThatWasDeclaredStoppedPublishesNothing(t *testing.T) {
	c, file := startEditor(t), catalogtest.BuildDictionary(changedBookRow).Data
	previewHash := previewSpreadsheet(c, file).Hash
	lock := lockContent(c)
	job := waitUntilStage(c, startImportJob(c, file, previewHash), "checking")
	c.Server.Clock.Advance(2 * time.Minute)
	waitUntilStage(c, job, "failed")

	lock.Rollback()

	// The next preview starts only after the job has ended.
	assert.Equal(t, 1, previewSpreadsheet(c, file).ChangedCount)
}

func TestFileOfInvalidRowsIsRefusedWithItsFirstError(t *testing.T) {
	row := strings.Replace(changedBookRow, "বই", "boi", 1)

	result := sendSpreadsheet(startEditor(t), catalogtest.BuildDictionary(slices.Repeat([]string{row}, 1001)...).Data, "")

	assert.Equal(t, `more than 1000 rows have errors; the first is row 2: meaning_bn: has no Bangla: "boi"`,
		servertest.Decode[api.ErrorResponse](result, 400).Error.Message)
}

func TestHeadwordWithACurlyApostropheMatchesItsEntry(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords("o'clock")
	file := catalogtest.BuildDictionary(strings.Replace(catalogtest.BuildWordRow("o'clock", ""), "'", "’", 1))

	assert.Equal(t, 1, previewSpreadsheet(server.SignInAsEditor(), file.Data).UnchangedCount)
}
