package test

import (
	"crypto/sha256"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/dev/standin"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

const (
	fixturePath      = "../testdata/database-00005.sql"
	fixtureUserID    = "2aea5c30-e4de-4b54-af56-8cf989b77562"
	fixtureSessionID = "236075fb-8004-42f4-8a06-2beaf9f4f3a6"
	fixtureAttemptID = "11111111-1111-4111-8111-111111111111"
)

// startServerFromFixture replaces a new database with the fixture, and starts a replica, which migrates it.
func startServerFromFixture(t *testing.T) *servertest.Server {
	server := servertest.Start(t)
	dump, err := os.ReadFile(fixturePath)
	require.NoError(t, err)
	connection, err := pgx.Connect(t.Context(), server.Config.DatabaseURL)
	require.NoError(t, err)
	defer func() { _ = connection.Close(t.Context()) }()
	_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;\n"+string(dump))
	require.NoError(t, err)
	// The installation id selects the Redis namespace, which must remain this test's own.
	_, err = connection.Exec(t.Context(), "UPDATE public.installation SET id = $1", strings.TrimPrefix(server.Redis.Namespace, "moyna-"))
	require.NoError(t, err)
	return server.StartReplica()
}

const firstPage = "offset=0&limit=25"

func TestMigratedDatabaseKeepsSessions(t *testing.T) {
	server := startServerFromFixture(t)
	claims := jwt.RegisteredClaims{
		Issuer: "moyna", Subject: fixtureUserID, ID: fixtureSessionID, ExpiresAt: jwt.NewNumericDate(servertest.StartInstant.AddDate(0, 0, 1)),
	}
	rina := servertest.Client{Server: server, Token: signToken(t, claims, jwt.SigningMethodHS256, []byte(standin.TokenSecret))}

	assert.Equal(t, api.User{
		ID: uuid.MustParse(fixtureUserID), Email: new(servertest.RinaEmail), DisplayName: "রিনা", CreatedAt: servertest.StartInstant.AddDate(0, 0, -7),
	}, servertest.Fetch[api.User](rina, "/account"))
}

func TestMigratedDatabaseKeepsAttempts(t *testing.T) {
	result := startServerFromFixture(t).SignIn(servertest.RinaEmail).SubmitAttempts(servertest.BuildAttempt(servertest.Object{"id": fixtureAttemptID}))

	assert.EqualValues(t, "duplicate", result.Results[0].Status)
	assert.Equal(t, api.Progress{
		TotalXP: 45, WeeklyXP: 20,
		DailyTotals: []api.DailyTotal{{Date: "2026-08-26", XP: 25, DailyGoalXP: 20}, {Date: "2026-09-02", XP: 20, DailyGoalXP: 30}},
		BestResults: []api.BestResult{
			{LessonID: "unit-1-lesson-1", Correct: 10, Total: 10, AttemptCount: 1},
			{LessonID: "unit-1-test", Correct: 12, Total: 15, AttemptCount: 1},
		},
	}, result.Progress)
}

func TestMigratedDatabaseKeepsSyncedRecords(t *testing.T) {
	restored := sync(startServerFromFixture(t).SignIn(servertest.RinaEmail), api.SyncRequest{})

	state := buildDeviceState(2, earlierInstant)
	assert.Equal(t, api.SyncResponse{
		Cursor: 7, Mistakes: state.Mistakes, Bookmarks: state.Bookmarks, Hearts: state.Hearts, Settings: state.Settings,
		Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earlierInstant}},
	}, restored)
}

func TestMigratedDatabaseKeepsTheLeague(t *testing.T) {
	week := servertest.Fetch[api.LeagueWeek](startServerFromFixture(t).SignIn(servertest.RinaEmail), "/league/week")

	assert.Equal(t, []api.LeagueEntry{
		{Rank: 1, DisplayName: "Karim", WeeklyXP: 25}, {Rank: 2, DisplayName: "রিনা", WeeklyXP: 20, IsCurrentUser: true},
	}, week.Entries)
	assert.Equal(t, &api.LeagueResult{Rank: 1, WeeklyXP: 25}, week.LastWeek)
}

func TestMigratedDatabaseKeepsTheSubscription(t *testing.T) {
	assert.Equal(t, "active", startServerFromFixture(t).SignIn(servertest.RinaEmail).FetchStatus())
}

func TestMigratedDatabaseKeepsTheChatAndItsQuota(t *testing.T) {
	history := servertest.Fetch[api.ChatHistory](startServerFromFixture(t).SignIn(servertest.RinaEmail), "/chat")

	require.Len(t, history.Messages, 2)
	assert.Equal(t, "What is a noun?", history.Messages[0].Text)
	assert.Equal(t, 99, history.RemainingMessageCount)
}

func TestMigratedDatabaseKeepsWordRequests(t *testing.T) {
	requests := servertest.Fetch[api.WordRequestList](startServerFromFixture(t).SignIn(servertest.RinaEmail), "/word-requests")

	require.Len(t, requests, 1)
	assert.Equal(t, "zzyzx", requests[0].Word)
	assert.EqualValues(t, "pending", requests[0].Status)
}

func TestMigratedDatabaseKeepsChunksThatMatchTheirHashes(t *testing.T) {
	server := startServerFromFixture(t)

	chunks := server.FetchChunks()

	assert.Len(t, chunks, 11)
	for _, chunk := range chunks {
		body := server.ConnectAnonymously().Send("GET", chunk.URL, nil).RequireStatus(200).Body
		assert.Equal(t, chunk.Hash, fmt.Sprintf("%x", sha256.Sum256(body)), chunk.ID)
	}
}

func TestMigratedDatabaseKeepsADraftApartFromItsPublishedItem(t *testing.T) {
	editor := startServerFromFixture(t).SignIn(servertest.EditorEmail)

	item := editor.FetchItem("word", "book:noun")

	assert.Contains(t, string(item.Body), "পুস্তক")
	assert.Len(t, item.Publications, 1)
	assert.Equal(t, "বই", editor.FetchMeanings()["book"])
}

func TestMigratedDatabaseKeepsReports(t *testing.T) {
	groups := startServerFromFixture(t).SignIn(servertest.EditorEmail).FetchReportGroups()

	require.Len(t, groups, 1)
	assert.Equal(t, 2, groups[0].ReporterCount)
}

func TestMigratedDatabaseCanBeSearchedByEditors(t *testing.T) {
	editor := startServerFromFixture(t).SignIn(servertest.EditorEmail)

	items := servertest.Fetch[api.ItemPage](editor, "/editor/items?q=color&"+firstPage).Items

	require.Len(t, items, 1)
	assert.Equal(t, "colour", items[0].Title)
}

func TestMigratedDatabaseGainsNewFieldsAndKeepsAnEditorsChange(t *testing.T) {
	server, directory := startServerFromFixture(t), catalogtest.BuildDirectory()
	directory["dictionary/001.tsv"] = catalogtest.BuildDictionary(catalogtest.BuildWordRow("book", "buk"))

	server.ImportContent(directory)

	book := servertest.Fetch[[]catalog.Word](server.ConnectAnonymously(), "/content/words")[0]
	assert.Equal(t, "buk", book.AmericanSpelling)
	assert.Equal(t, "বই", book.MeaningBn)
}
