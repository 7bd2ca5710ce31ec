package league_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

var nextMonday = servertest.ParseInstant("2026-09-06T18:00:00Z")

func listRanks(learners []servertest.Client) []int {
	ranks := make([]int, len(learners))
	for index, learner := range learners {
		ranks[index] = *servertest.Fetch[api.LeagueWeek](learner, "/league/week").CurrentUser.Rank
	}
	return ranks
}

// runWithBothRankers runs check once on SQL ranks and once on the Redis index.
func runWithBothRankers(t *testing.T, check func(t *testing.T, server *servertest.Server)) {
	t.Parallel()
	t.Run("SQL", func(t *testing.T) { check(t, servertest.Start(t)) })
	t.Run("index", func(t *testing.T) {
		server := servertest.Start(t)
		server.RunJob("league:reconcile")
		check(t, server)
	})
}

func TestEmptyWeekHasNoEntriesAndNoRank(t *testing.T) {
	week := servertest.Fetch[api.LeagueWeek](servertest.Start(t).SignIn(servertest.RinaEmail), "/league/week")

	assert.Equal(t, api.LeagueWeek{WeekID: "2026-W36", EndsAt: nextMonday, Entries: []api.LeagueEntry{}}, week)
}

func TestTiesRankByEarlierTime(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		assert.Equal(t, []int{2, 3, 1, 4}, listRanks(server.AddLearners(10, 10, 20, 10)))
	})
}

func TestSimultaneousTiesAgreeWithTheEntries(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		var learners []servertest.Client
		for index := range 6 {
			learners = append(learners, server.SignIn(fmt.Sprintf("learner-%d@example.com", index)))
			learners[index].EarnXP(10)
		}
		for _, learner := range learners {
			week := servertest.Fetch[api.LeagueWeek](learner, "/league/week")
			assert.True(t, week.Entries[*week.CurrentUser.Rank-1].IsCurrentUser)
		}
	})
}

func TestXPToNextRankPassesTheLearnerAbove(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		learners := server.AddLearners(20, 15, 8)

		assert.Nil(t, servertest.Fetch[api.LeagueWeek](learners[0], "/league/week").CurrentUser.XPToNextRank)
		assert.Equal(t, new(8), servertest.Fetch[api.LeagueWeek](learners[2], "/league/week").CurrentUser.XPToNextRank)
	})
}

func TestWeekResetsAtMondayMidnightWithoutTheJob(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		learners := server.AddLearners(20, 15)
		server.Clock.Set(nextMonday)

		assert.Equal(t, api.LeagueWeek{
			WeekID: "2026-W37", EndsAt: nextMonday.Add(7 * calendar.Day), Entries: []api.LeagueEntry{},
			LastWeek: &api.LeagueResult{Rank: 2, WeeklyXP: 15},
		}, servertest.Fetch[api.LeagueWeek](learners[1], "/league/week"))
	})
}

func TestDeletedUserLeavesTheRanking(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		learners := server.AddLearners(20, 15)

		learners[0].Send("DELETE", "/account", nil).RequireStatus(204)

		assert.Equal(t, []int{1}, listRanks(learners[1:]))
	})
}

func TestLearnerBelowTheTop50HasARank(t *testing.T) {
	server := servertest.Start(t)
	xpValues := make([]int, 52)
	for index := range xpValues {
		xpValues[index] = 10
	}

	week := servertest.Fetch[api.LeagueWeek](server.AddLearners(xpValues...)[51], "/league/week")

	assert.Len(t, week.Entries, 50)
	assert.Equal(t, new(52), week.CurrentUser.Rank)
}

func TestRanksSurviveARedisFlush(t *testing.T) {
	server := servertest.Start(t)
	server.RunJob("league:reconcile")
	learners := server.AddLearners(5, 20)

	require.NoError(t, server.FlushRedis(t.Context()))

	learners = append(learners, server.AddLearners(10)...)
	assert.Equal(t, []int{3, 1, 2}, listRanks(learners))
}

func TestReconcileRebuildsAFlushedIndex(t *testing.T) {
	server := servertest.Start(t)
	learners := server.AddLearners(5, 20, 10)
	server.Clock.Advance(time.Hour)
	require.NoError(t, server.FlushRedis(t.Context()))

	server.RunJob("league:reconcile")

	assert.Equal(t, []int{3, 1, 2}, listRanks(learners))
}

func TestReconcileRepairsALostWrite(t *testing.T) {
	server := servertest.Start(t)
	server.RunJob("league:reconcile")
	learners := server.AddLearners(5, 20)
	server.League.RemoveUser(t.Context(), learners[1].User.ID)

	server.RunJob("league:reconcile")

	assert.Equal(t, []int{2}, listRanks(learners[:1]))
}

func TestReconcileRepairsALostDeletion(t *testing.T) {
	server := servertest.Start(t)
	server.RunJob("league:reconcile")
	learners := server.AddLearners(5, 20)
	require.NoError(t, server.DB.Exec("DELETE FROM users WHERE id = ?", learners[1].User.ID).Error)

	server.RunJob("league:reconcile")

	assert.Equal(t, []int{1}, listRanks(learners[:1]))
}

func TestRollOverKeepsOnlyLastWeek(t *testing.T) {
	server := servertest.Start(t)
	learner := server.AddLearners(5)[0]
	server.Clock.Set(nextMonday)
	learner.EarnXP(7)
	server.Clock.Advance(7 * calendar.Day)

	server.RunJob("league:roll-over")
	server.RunJob("league:roll-over")

	assert.EqualValues(t, 1, server.CountRows("weekly_scores"))
	assert.Equal(t, &api.LeagueResult{Rank: 1, WeeklyXP: 7}, servertest.Fetch[api.LeagueWeek](learner, "/league/week").LastWeek)
}

func TestProgressAndRanksWorkWithoutRedis(t *testing.T) {
	server := servertest.Start(t)
	replica := server.StartReplica()
	require.NoError(t, replica.ReplicaApp.Redis.Close())

	assert.Equal(t, []int{2, 1}, listRanks(replica.AddLearners(5, 20)))
	replica.ConnectAnonymously().Send("GET", "/readyz", nil).RequireStatus(204)
}
