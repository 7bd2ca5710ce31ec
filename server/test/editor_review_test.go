package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
)

const fillExerciseID = "unit-1-lesson-1-3"

func (c client) reportAnswer(exerciseID, answerText string) {
	c.send("POST", "/reports", object{
		"id": uuid.New(), "targetType": "exercise", "targetId": exerciseID, "reason": "answer_was_right", "answerText": answerText,
	}).requireStatus(204)
}

func (c client) fetchReportGroups() []api.ReportGroup {
	return fetch[api.ReportGroupPage](c, "/editor/reports?"+firstPage).Items
}

func (c client) acceptAnswer(exerciseID, answerText string) response {
	return c.send("POST", "/editor/reports/accept-answer", api.AnswerAcceptance{ExerciseID: exerciseID, AnswerText: answerText})
}

func (c client) fetchRequestStatus() api.WordRequestStatus {
	return fetch[api.WordRequestList](c, "/word-requests")[0].Status
}

func TestRequestsAreGroupedByWordAndSortedByDemand(t *testing.T) {
	editor := startEditor(t)
	editor.server.createGuest().requestWord("aardvark")
	editor.server.createGuest().requestWord("Zzyzx")
	editor.server.createGuest().send("POST", "/word-requests", object{"word": "zzyzx", "note": "In my textbook"})

	page := fetch[api.RequestedWordPage](editor, "/editor/word-requests?status=pending&"+firstPage)

	assert.Equal(t, api.RequestedWordPage{TotalCount: 2, Items: []api.RequestedWord{
		{Word: "zzyzx", RequestCount: 2, Notes: []string{"In my textbook"}, LastRequestedAt: startInstant},
		{Word: "aardvark", RequestCount: 1, Notes: []string{}, LastRequestedAt: startInstant},
	}}, page)
}

func TestPublishingMarksEveryMatchingRequestAdded(t *testing.T) {
	editor := startEditor(t)
	first, second, other := editor.server.createGuest(), editor.server.createGuest(), editor.server.createGuest()
	first.requestWord("zzyzx")
	second.requestWord("ZZYZX")
	other.requestWord("aardvark")

	editor.publishItem(newWord, buildWord("Zzyzx"))

	assert.Equal(t, []api.WordRequestStatus{"added", "added", "pending"},
		[]api.WordRequestStatus{first.fetchRequestStatus(), second.fetchRequestStatus(), other.fetchRequestStatus()})
}

func TestLearnerSeesARejection(t *testing.T) {
	editor := startEditor(t)
	learner := editor.server.createGuest()
	learner.requestWord("zzyzx")

	editor.send("POST", "/editor/word-requests/reject", object{"word": "zzyzx"}).requireStatus(204)

	assert.Equal(t, api.WordRequestStatusRejected, learner.fetchRequestStatus())
}

func TestReportsAreOrderedByReporterCountAndLinkedToTheirItem(t *testing.T) {
	editor := startEditor(t)
	repeatingLearner := editor.server.createGuest()
	for range 3 {
		repeatingLearner.sendReport(uuid.New(), "word", "book:noun")
	}
	editor.server.createGuest().reportAnswer(fillExerciseID, "feel")
	editor.server.createGuest().reportAnswer(fillExerciseID, "feel")

	groups := editor.fetchReportGroups()

	require.Len(t, groups, 2)
	assert.Equal(t, []api.TextCount{{Text: "feel", Count: 2}}, groups[0].Answers)
	assert.Equal(t, []string{"1", "lessons.0.exercises.2", "book:noun"}, []string{groups[0].Item.ID, groups[0].Item.Field, groups[1].Item.ID})
}

func TestReportedTeacherReplyComesWithItsQuestion(t *testing.T) {
	editor := startEditor(t)
	learner := editor.server.createGuest()
	reply := decode[api.ChatResponse](learner.askTeacher(uuid.New(), "What is a noun?"), 200).Reply
	learner.sendReport(uuid.New(), "teacher_reply", reply.ID.String())

	group := editor.fetchReportGroups()[0]

	assert.Equal(t, []string{"What is a noun?", reply.Text}, []string{*group.Question, *group.ReplyText})
}

func TestReportOfRemovedContentCanBeResolved(t *testing.T) {
	editor := startEditor(t)
	editor.server.createGuest().reportAnswer("removed", "anything")
	require.Nil(t, editor.fetchReportGroups()[0].Item)

	editor.send("POST", "/editor/reports/resolve", api.ReportTarget{TargetType: "exercise", TargetID: "removed"}).requireStatus(204)

	assert.Empty(t, editor.fetchReportGroups())
}

func TestAcceptedAnswerGoesToTheDraftOnly(t *testing.T) {
	editor := startEditor(t)
	editor.server.createGuest().reportAnswer(fillExerciseID, "feel")

	item := decode[api.EditorItem](editor.acceptAnswer(fillExerciseID, "feel"), 200)

	assert.Contains(t, string(item.Body), `"answer":["am","feel"]`)
	assert.Equal(t, catalog.Answer{"am"}, fetch[[]catalog.Unit](editor, "/content/units")[0].Lessons[0].Exercises[2].Answer)
	assert.Len(t, editor.fetchReportGroups(), 1)
}

func TestAnswerThatWouldLeaveNoWrongOptionIsRefused(t *testing.T) {
	startEditor(t).acceptAnswer("unit-1-lesson-1-1", "rice").assertError(400, "invalid_request")
}

func TestLearnerListWithoutASearchHasOnlyRankedLearners(t *testing.T) {
	server := startServer(t)
	editor, rankedLearners := server.signInAsEditor(), server.addLearners(5, 20)
	for index, learner := range append(rankedLearners, server.signIn(rinaEmail)) {
		learner.send("PATCH", "/account", object{"displayName": []string{"Second", "First", "Unranked"}[index]}).requireStatus(200)
	}

	learners := fetch[api.LearnerPage](editor, "/editor/learners?"+firstPage).Items

	require.Len(t, learners, 2)
	assert.Equal(t, "First", learners[0].DisplayName)
}

func TestEditorResetsADisplayName(t *testing.T) {
	server := startServer(t)
	editor, rina := server.signInAsEditor(), server.signIn(rinaEmail)
	rina.send("PATCH", "/account", object{"displayName": "Rude Name"}).requireStatus(200)
	learner := fetch[api.LearnerPage](editor, "/editor/learners?q=rude&"+firstPage).Items[0]

	editor.send("POST", "/editor/learners/reset-name", learner).requireStatus(204)

	assert.Empty(t, fetch[api.User](rina, "/account").DisplayName)
}

func TestEditorSetsAFutureWordOfTheDay(t *testing.T) {
	editor := startEditor(t)
	editor.publishItem(newWord, buildWord("Zzyzx"))
	tomorrow := fetch[api.DailyWordList](editor, "/editor/daily-words")[1]

	editor.send("PUT", "/editor/daily-words", api.WordSchedule{Date: "2026-09-03", WordID: "Zzyzx:noun", ReplacedWordID: tomorrow.Word.ID}).
		requireStatus(204)

	assert.Equal(t, "Zzyzx", fetch[api.DailyWordList](editor, "/daily-words")[1].Word.Headword)
}

func TestTodaysWordCannotChange(t *testing.T) {
	startEditor(t).send("PUT", "/editor/daily-words", api.WordSchedule{Date: "2026-09-02", WordID: "book:noun"}).
		assertError(400, "invalid_request")
}

func TestDashboardCountsOpenWorkAndActiveLearners(t *testing.T) {
	editor := startEditor(t)
	editor.server.signIn(rinaEmail).createAccountRecords()
	editor.changeBookMeaning("save", "বই")

	dashboard := fetch[api.Dashboard](editor, "/editor/dashboard")

	assert.Equal(t, []int{1, 1, 1}, []int{dashboard.PendingWordCount, dashboard.OpenReportCount, dashboard.DraftCount})
	assert.Equal(t, []api.DailyCount{{Date: "2026-09-01"}, {Date: "2026-09-02", LearnerCount: 1}}, dashboard.ActiveLearners[28:])
}
