package editor_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

func fetchRequestStatus(c servertest.Client) api.WordRequestStatus {
	return servertest.Fetch[api.WordRequestList](c, "/word-requests")[0].Status
}

func TestRequestsAreGroupedByWordAndSortedByDemand(t *testing.T) {
	editor := startEditor(t)
	editor.Server.CreateGuest().RequestWord("aardvark")
	editor.Server.CreateGuest().RequestWord("Zzyzx")
	editor.Server.CreateGuest().Send("POST", "/word-requests", servertest.Object{"word": "zzyzx", "note": "In my textbook"})

	page := servertest.Fetch[api.RequestedWordPage](editor, "/editor/word-requests?status=pending&"+servertest.FirstPage)

	assert.Equal(t, api.RequestedWordPage{TotalCount: 2, Items: []api.RequestedWord{
		{Word: "zzyzx", RequestCount: 2, Notes: []string{"In my textbook"}, LastRequestedAt: servertest.StartInstant},
		{Word: "aardvark", RequestCount: 1, Notes: []string{}, LastRequestedAt: servertest.StartInstant},
	}}, page)
}

func TestPublishingMarksEveryMatchingRequestAdded(t *testing.T) {
	editor := startEditor(t)
	first, second, other := editor.Server.CreateGuest(), editor.Server.CreateGuest(), editor.Server.CreateGuest()
	first.RequestWord("zzyzx")
	second.RequestWord("ZZYZX")
	other.RequestWord("aardvark")

	publishItem(editor, newWord, buildWord("Zzyzx"))

	assert.EqualValues(t, "added", fetchRequestStatus(first))
	assert.EqualValues(t, "added", fetchRequestStatus(second))
	assert.EqualValues(t, "pending", fetchRequestStatus(other))
}

func TestLearnerSeesARejection(t *testing.T) {
	editor := startEditor(t)
	learner := editor.Server.CreateGuest()
	learner.RequestWord("zzyzx")

	editor.Send("POST", "/editor/word-requests/reject", servertest.Object{"word": "zzyzx"}).RequireStatus(204)

	assert.Equal(t, api.WordRequestStatusRejected, fetchRequestStatus(learner))
}

func TestLearnerListWithoutASearchHasOnlyRankedLearners(t *testing.T) {
	server := servertest.Start(t)
	editor := server.SignInAsEditor()
	for name, xp := range map[string]int{"First": 20, "Second": 5, "Unranked": 0} {
		learner := server.SignIn(strings.ToLower(name) + "@example.com")
		learner.Send("PATCH", "/account", servertest.Object{"displayName": name}).RequireStatus(200)
		learner.EarnXP(xp)
	}

	learners := servertest.Fetch[api.LearnerPage](editor, "/editor/learners?"+servertest.FirstPage).Items

	require.Len(t, learners, 2)
	assert.Equal(t, "First", learners[0].DisplayName)
}

func TestEditorResetsADisplayName(t *testing.T) {
	server := servertest.Start(t)
	editor, rina := server.SignInAsEditor(), server.SignIn(servertest.RinaEmail)
	rina.Send("PATCH", "/account", servertest.Object{"displayName": "Rude Name"}).RequireStatus(200)
	learner := servertest.Fetch[api.LearnerPage](editor, "/editor/learners?q=rude&"+servertest.FirstPage).Items[0]

	editor.Send("POST", "/editor/learners/reset-name", learner).RequireStatus(204)

	assert.Empty(t, servertest.Fetch[api.User](rina, "/account").DisplayName)
}

func TestEditorSetsAFutureWordOfTheDay(t *testing.T) {
	editor := startEditor(t)
	publishItem(editor, newWord, buildWord("Zzyzx"))
	tomorrow := servertest.Fetch[api.DailyWordList](editor, "/editor/daily-words")[1]

	editor.Send("PUT", "/editor/daily-words", api.WordSchedule{Date: "2026-09-03", WordID: "Zzyzx:noun", ReplacedWordID: tomorrow.Word.ID}).
		RequireStatus(204)

	assert.Equal(t, "Zzyzx", servertest.Fetch[api.DailyWordList](editor, "/daily-words")[1].Word.Headword)
}

func TestTodaysWordCannotChange(t *testing.T) {
	startEditor(t).Send("PUT", "/editor/daily-words", api.WordSchedule{Date: "2026-09-02", WordID: "book:noun"}).
		AssertError(400, "invalid_request")
}

func TestDashboardCountsOpenWorkAndActiveLearners(t *testing.T) {
	editor := startEditor(t)
	rina := editor.Server.SignIn(servertest.RinaEmail)
	rina.EarnXP(10)
	rina.RequestWord("zzyzx")
	rina.SendReport(uuid.New(), "word", "book:noun")
	changeBookMeaning(editor, "save", "বই")

	dashboard := servertest.Fetch[api.Dashboard](editor, "/editor/dashboard")

	assert.Equal(t, 1, dashboard.PendingWordCount)
	assert.Equal(t, 1, dashboard.OpenReportCount)
	assert.Equal(t, 1, dashboard.DraftCount)
	assert.Equal(t, []api.DailyCount{{Date: "2026-09-01"}, {Date: "2026-09-02", LearnerCount: 1}}, dashboard.ActiveLearners[28:])
}

func TestRevertReturnsARequestToPending(t *testing.T) {
	editor := startEditor(t)
	learner := editor.Server.CreateGuest()
	learner.RequestWord("zzyzx")

	revertLatestPublication(editor, publishItem(editor, newWord, buildWord("zzyzx"))).RequireStatus(200)

	assert.EqualValues(t, "pending", fetchRequestStatus(learner))
}

func TestRequestCanBeAnsweredByItsBaseWord(t *testing.T) {
	editor := startEditor(t)
	learner := editor.Server.CreateGuest()
	learner.RequestWord("bookish")

	editor.Send("POST", "/editor/word-requests/link", api.WordLink{Word: "bookish", WordID: "book:noun"}).RequireStatus(204)

	assert.EqualValues(t, "added", fetchRequestStatus(learner))
}

func TestRequestCannotBeAnsweredByAMissingEntry(t *testing.T) {
	startEditor(t).Send("POST", "/editor/word-requests/link", api.WordLink{Word: "doxxed", WordID: "dox:verb"}).AssertError(404, "not_found")
}

func TestCampaignResultsSumEveryDate(t *testing.T) {
	editor := startEditor(t)
	require.NoError(t, editor.Server.DB.Exec(`INSERT INTO ad_counts (campaign_id, date, impression_count, click_count)
		VALUES ('book-fair', '2026-09-01', 30, 2), ('book-fair', '2026-09-02', 10, 1)`).Error)

	results := servertest.Fetch[api.CampaignResultList](editor, "/editor/campaign-results")

	assert.Equal(t, api.CampaignResultList{{CampaignID: "book-fair", State: "running", ImpressionCount: 40, ClickCount: 3}}, results)
}

func TestCampaignPastItsEndHasEnded(t *testing.T) {
	editor, campaign := startEditor(t), catalogtest.BuildAdCampaign()
	campaign.ImageURL, campaign.EndsAt = nil, new(servertest.StartInstant)
	publishItem(editor, editor.FetchItem("ad_campaign", "book-fair"), campaign)

	assert.EqualValues(t, "ended", servertest.Fetch[api.CampaignResultList](editor, "/editor/campaign-results")[0].State)
}

func TestLearnerSearchTakesWildcardsAsText(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(servertest.RinaEmail).Send("PATCH", "/account", servertest.Object{"displayName": "রিনা_99"}).RequireStatus(200)
	server.SignIn(servertest.KarimEmail).Send("PATCH", "/account", servertest.Object{"displayName": "রিনা 99"}).RequireStatus(200)

	page := servertest.Fetch[api.LearnerPage](server.SignInAsEditor(), "/editor/learners?q="+url.QueryEscape("রিনা_9")+"&"+servertest.FirstPage)

	require.Len(t, page.Items, 1)
	assert.Equal(t, "রিনা_99", page.Items[0].DisplayName)
}
