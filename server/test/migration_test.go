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
	fixtureUserID    = "2aea5c30-e4de-4b54-af56-8cf989b77562"
	fixtureSessionID = "236075fb-8004-42f4-8a06-2beaf9f4f3a6"
	fixtureAttemptID = "11111111-1111-4111-8111-111111111111"
)

// startServerFromFixture replaces a new database with the fixture, and starts a replica, which migrates it.
func startServerFromFixture(t *testing.T, fixtureName string) *servertest.Server {
	server := servertest.Start(t)
	dump, err := os.ReadFile("../testdata/" + fixtureName)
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

// forEachFixture runs test on a database as each release left it.
func forEachFixture(t *testing.T, test func(t *testing.T, server *servertest.Server)) {
	for _, fixtureName := range []string{"database-00005.sql", "database-00010.sql", "database-00011.sql"} {
		t.Run(fixtureName, func(t *testing.T) { test(t, startServerFromFixture(t, fixtureName)) })
	}
}

const firstPage = "offset=0&limit=25"

func TestMigratedDatabaseKeepsSessions(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		claims := jwt.RegisteredClaims{
			Issuer: "moyna", Subject: fixtureUserID, ID: fixtureSessionID, ExpiresAt: jwt.NewNumericDate(servertest.StartInstant.AddDate(0, 0, 1)),
		}
		rina := servertest.Client{Server: server, Token: signToken(t, claims, jwt.SigningMethodHS256, []byte(standin.TokenSecret))}

		assert.Equal(t, api.User{
			ID: uuid.MustParse(fixtureUserID), Email: new(servertest.RinaEmail), DisplayName: "রিনা", CreatedAt: servertest.StartInstant.AddDate(0, 0, -7),
		}, servertest.Fetch[api.User](rina, "/account"))
	})
}

func TestMigratedDatabaseKeepsAttempts(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		result := server.SignIn(servertest.RinaEmail).SubmitAttempts(servertest.BuildAttempt(servertest.Object{"id": fixtureAttemptID}))

		assert.EqualValues(t, "duplicate", result.Results[0].Status)
		assert.Equal(t, api.Progress{
			TotalXP: 45, WeeklyXP: 20,
			DailyTotals: []api.DailyTotal{{Date: "2026-08-26", XP: 25, DailyGoalXP: 20}, {Date: "2026-09-02", XP: 20, DailyGoalXP: 30}},
			BestResults: []api.BestResult{
				{LessonID: "unit-1-lesson-1", Correct: 10, Total: 10, AttemptCount: 1},
				{LessonID: "unit-1-test", Correct: 12, Total: 15, AttemptCount: 1},
			},
		}, result.Progress)
	})
}

func TestMigratedDatabaseKeepsSyncedRecords(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		restored := servertest.SyncRecords(server.SignIn(servertest.RinaEmail), api.SyncRequest{})

		state := servertest.BuildDeviceState(2, earlierInstant)
		assert.Equal(t, api.SyncResponse{
			Cursor: 7, Mistakes: state.Mistakes, Bookmarks: state.Bookmarks, Hearts: state.Hearts, Settings: state.Settings,
			Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earlierInstant}},
		}, restored)
	})
}

func TestMigratedDatabaseKeepsTheLeague(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		week := servertest.Fetch[api.LeagueWeek](server.SignIn(servertest.RinaEmail), "/league/week")

		assert.Equal(t, []api.LeagueEntry{
			{Rank: 1, DisplayName: "Karim", WeeklyXP: 25}, {Rank: 2, DisplayName: "রিনা", WeeklyXP: 20, IsCurrentUser: true},
		}, week.Entries)
		assert.Equal(t, &api.LeagueResult{Rank: 1, WeeklyXP: 25}, week.LastWeek)
	})
}

func TestMigratedDatabaseKeepsTheSubscription(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		assert.Equal(t, "active", server.SignIn(servertest.RinaEmail).FetchStatus())
	})
}

func TestMigratedDatabaseKeepsTheChatAndItsQuota(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		history := servertest.Fetch[api.ChatHistory](server.SignIn(servertest.RinaEmail), "/chat")

		require.Len(t, history.Messages, 2)
		assert.Equal(t, "What is a noun?", history.Messages[0].Text)
		assert.Equal(t, 99, history.RemainingMessageCount)
	})
}

func TestMigratedDatabaseKeepsWordRequests(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		requests := servertest.Fetch[api.WordRequestList](server.SignIn(servertest.RinaEmail), "/word-requests")

		require.Len(t, requests, 1)
		assert.Equal(t, "zzyzx", requests[0].Word)
		assert.EqualValues(t, "pending", requests[0].Status)
	})
}

func TestMigratedDatabaseKeepsChunksThatMatchTheirHashes(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		chunks := server.FetchChunks()

		assert.Len(t, chunks, 11)
		for _, chunk := range chunks {
			body := server.ConnectAnonymously().Send("GET", chunk.URL, nil).RequireStatus(200).Body
			assert.Equal(t, chunk.Hash, fmt.Sprintf("%x", sha256.Sum256(body)), chunk.ID)
		}
	})
}

func TestMigratedDatabaseKeepsADraftApartFromItsPublishedItem(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		editor := server.SignIn(servertest.EditorEmail)

		item := editor.FetchItem("word", "book:noun")

		assert.Contains(t, string(item.Body), "পুস্তক")
		assert.Len(t, item.Publications, 1)
		assert.Equal(t, "বই", editor.FetchMeanings()["book"])
	})
}

func TestMigratedDatabaseKeepsReports(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		groups := server.SignIn(servertest.EditorEmail).FetchReportGroups()

		require.Len(t, groups, 1)
		assert.Equal(t, 2, groups[0].ReporterCount)
	})
}

func TestMigratedDatabaseCanBeSearchedByEditors(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		editor := server.SignIn(servertest.EditorEmail)

		items := servertest.Fetch[api.ItemPage](editor, "/editor/items?q=color&"+firstPage).Items

		require.Len(t, items, 1)
		assert.Equal(t, "colour", items[0].Title)
	})
}

func TestMigratedDatabaseGainsNewFieldsAndKeepsAnEditorsChange(t *testing.T) {
	forEachFixture(t, func(t *testing.T, server *servertest.Server) {
		directory := catalogtest.BuildDirectory()
		directory["dictionary/001.tsv"] = catalogtest.BuildDictionary(catalogtest.BuildWordRow("book", "buk"))

		server.ImportContent(directory)

		book := servertest.Fetch[[]catalog.Word](server.ConnectAnonymously(), "/content/words")[0]
		assert.Equal(t, "buk", book.AmericanSpelling)
		assert.Equal(t, "বই", book.MeaningBn)
	})
}

func TestMigratedDatabaseKeepsADeclaredCollection(t *testing.T) {
	learner := startServerFromFixture(t, "database-00010.sql").SignIn("mitu@example.com")

	result := learner.Send("POST", "/records", servertest.Object{"deviceId": uuid.New(), "cursor": 0})

	records := servertest.Decode[api.RecordsResponse](result, 200).Records
	require.Len(t, records, 1)
	assert.JSONEq(t, `{"reviews": [43]}`, string(records[0].Value))
}
