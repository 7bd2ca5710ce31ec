package editor_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
)

const fillExerciseID = "unit-1-lesson-1-3"

func reportAnswer(c servertest.Client, exerciseID, answerText string) {
	c.Send("POST", "/reports", servertest.Object{
		"id": uuid.New(), "targetType": "exercise", "targetId": exerciseID, "reason": "answer_was_right", "answerText": answerText,
	}).RequireStatus(204)
}

func acceptAnswer(c servertest.Client, exerciseID, answerText string) servertest.Response {
	return c.Send("POST", "/editor/reports/accept-answer", api.AnswerAcceptance{ExerciseID: exerciseID, AnswerText: answerText})
}

func closeReports(editor servertest.Client, group api.ReportGroup) {
	target := api.ReportTarget{TargetType: group.TargetType, TargetID: group.TargetID, LastReportedAt: &group.LastReportedAt}
	editor.Send("POST", "/editor/reports/resolve", target).RequireStatus(204)
}

func publishAcceptedAnswer(editor servertest.Client, answerText string) api.EditorItem {
	item := servertest.Decode[api.EditorItem](acceptAnswer(editor, fillExerciseID, answerText), 200)
	return publishItem(editor, item, item.Body)
}

func TestReportsAreOrderedByReporterCountAndLinkedToTheirItem(t *testing.T) {
	editor := startEditor(t)
	repeatingLearner := editor.Server.CreateGuest()
	for range 3 {
		repeatingLearner.SendReport(uuid.New(), "word", "book:noun")
	}
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "feel")
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "feel")

	groups := editor.FetchReportGroups()

	require.Len(t, groups, 2)
	assert.Equal(t, []api.TextCount{{Text: "feel", Count: 2}}, groups[0].Answers)
	assert.Equal(t, "1", groups[0].Item.ID)
	assert.Equal(t, "lessons.0.exercises.2", groups[0].Item.Field)
	assert.Equal(t, "book:noun", groups[1].Item.ID)
}

func TestReportedTeacherReplyComesWithItsQuestion(t *testing.T) {
	editor := startEditor(t)
	learner := editor.Server.CreateGuest()
	reply := servertest.Decode[api.ChatResponse](learner.AskTeacher(uuid.New(), "What is a noun?"), 200).Reply
	learner.SendReport(uuid.New(), "teacher_reply", reply.ID.String())

	group := editor.FetchReportGroups()[0]

	assert.Equal(t, "What is a noun?", *group.Question)
	assert.Equal(t, reply.Text, *group.ReplyText)
}

func TestReportOfRemovedContentCanBeResolved(t *testing.T) {
	editor := startEditor(t)
	reportAnswer(editor.Server.CreateGuest(), "removed", "anything")
	require.Nil(t, editor.FetchReportGroups()[0].Item)

	editor.Send("POST", "/editor/reports/resolve", api.ReportTarget{TargetType: "exercise", TargetID: "removed"}).RequireStatus(204)

	assert.Empty(t, editor.FetchReportGroups())
}

func TestAcceptedAnswerGoesToTheDraftOnly(t *testing.T) {
	editor := startEditor(t)
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "feel")

	item := servertest.Decode[api.EditorItem](acceptAnswer(editor, fillExerciseID, "feel"), 200)

	assert.Contains(t, string(item.Body), `"answer":["am","feel"]`)
	assert.Equal(t, catalog.Answer{"am"}, servertest.Fetch[[]catalog.Unit](editor, "/content/units")[0].Lessons[0].Exercises[2].Answer)
	assert.Len(t, editor.FetchReportGroups(), 1)
}

func TestAnswerThatWouldLeaveNoWrongOptionIsRefused(t *testing.T) {
	acceptAnswer(startEditor(t), "unit-1-lesson-1-1", "rice").AssertError(400, "invalid_request")
}

func TestPublishingAnAcceptedAnswerClosesOnlyItsReports(t *testing.T) {
	editor := startEditor(t)
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "feel ")
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "is")

	publishAcceptedAnswer(editor, "feel ")

	assert.Equal(t, []api.TextCount{{Text: "is", Count: 1}}, editor.FetchReportGroups()[0].Answers)
}

func TestRevertingAnAcceptedAnswerReopensItsReports(t *testing.T) {
	editor := startEditor(t)
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "feel")

	revertLatestPublication(editor, publishAcceptedAnswer(editor, "feel")).RequireStatus(200)

	assert.Len(t, editor.FetchReportGroups(), 1)
}

func TestClosingLeavesALaterReportOpen(t *testing.T) {
	editor := startEditor(t)
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "feel")
	seenGroup := editor.FetchReportGroups()[0]
	editor.Server.Clock.Advance(time.Second)
	reportAnswer(editor.Server.CreateGuest(), fillExerciseID, "look")

	closeReports(editor, seenGroup)

	assert.Equal(t, []api.TextCount{{Text: "look", Count: 1}}, editor.FetchReportGroups()[0].Answers)
}

func TestClosingLeavesAnUnlistedAnswerOpen(t *testing.T) {
	editor := startEditor(t)
	for _, answerText := range strings.Fields("a b c d e f g h i j k") {
		reportAnswer(editor, fillExerciseID, answerText)
	}

	closeReports(editor, editor.FetchReportGroups()[0])

	assert.Equal(t, []api.TextCount{{Text: "k", Count: 1}}, editor.FetchReportGroups()[0].Answers)
}

func TestClosedReportsCanBeReopened(t *testing.T) {
	editor := startEditor(t)
	reportAnswer(editor, fillExerciseID, "feel")
	closeReports(editor, editor.FetchReportGroups()[0])
	closedGroup := servertest.Fetch[api.ReportGroupPage](editor, "/editor/reports?status=closed&"+servertest.FirstPage).Items[0]

	editor.Send("POST", "/editor/reports/reopen", closedGroup).RequireStatus(204)

	assert.Len(t, editor.FetchReportGroups(), 1)
}

func TestGuestsReportsRankBelowASignedInLearners(t *testing.T) {
	editor := startEditor(t)
	editor.Server.SignIn(servertest.RinaEmail).SendReport(uuid.New(), "word", "colour:noun")
	for range 3 {
		editor.Server.CreateGuest().SendReport(uuid.New(), "word", "book:noun")
	}

	assert.Equal(t, "colour:noun", editor.FetchReportGroups()[0].TargetID)
}

func TestReportedPartIsLocatedInItsItem(t *testing.T) {
	editor := startEditor(t)

	editor.SendReport(uuid.New(), "unit", "2#unit-2-lesson-1").RequireStatus(204)

	assert.Equal(t, "lessons.0", editor.FetchReportGroups()[0].Item.Field)
}

func TestReportedAdLinksToItsCampaign(t *testing.T) {
	editor := startEditor(t)

	editor.SendReport(uuid.New(), "ad", "book-fair").RequireStatus(204)

	assert.Equal(t, api.ItemKindAdCampaign, editor.FetchReportGroups()[0].Item.Kind)
}
