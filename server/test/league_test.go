package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

var nextMonday = parseInstant("2026-09-06T18:00:00Z")

// addLearners signs in one learner per XP value, a second apart.
func (server *testServer) addLearners(xpValues ...int) []client {
	learners := make([]client, len(xpValues))
	for index, xp := range xpValues {
		server.clock.Advance(time.Second)
		learners[index] = server.signIn(fmt.Sprintf("learner-%d@example.com", server.clock.Now().Unix()))
		learners[index].earnXP(xp)
	}
	return learners
}

func listRanks(learners []client) []int {
	ranks := make([]int, len(learners))
	for index, learner := range learners {
		ranks[index] = *fetch[api.LeagueWeek](learner, "/league/week").CurrentUser.Rank
	}
	return ranks
}

// runWithBothRankers runs check once on SQL ranks and once on the Redis index.
func runWithBothRankers(t *testing.T, check func(t *testing.T, server *testServer)) {
	t.Parallel()
	t.Run("SQL", func(t *testing.T) { check(t, startServer(t)) })
	t.Run("index", func(t *testing.T) {
		server := startServer(t)
		server.runJob("league:reconcile")
		check(t, server)
	})
}

func TestEmptyWeekHasNoEntriesAndNoRank(t *testing.T) {
	week := fetch[api.LeagueWeek](startServer(t).signIn(rinaEmail), "/league/week")

	assert.Equal(t, api.LeagueWeek{WeekID: "2026-W36", EndsAt: nextMonday, Entries: []api.LeagueEntry{}}, week)
}

func TestTiesRankByEarlierTime(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *testServer) {
		assert.Equal(t, []int{2, 3, 1, 4}, listRanks(server.addLearners(10, 10, 20, 10)))
	})
}

func TestSimultaneousTiesAgreeWithTheEntries(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *testServer) {
		var learners []client
		for index := range 6 {
			learners = append(learners, server.signIn(fmt.Sprintf("learner-%d@example.com", index)))
			learners[index].earnXP(10)
		}
		for _, learner := range learners {
			week := fetch[api.LeagueWeek](learner, "/league/week")
			assert.True(t, week.Entries[*week.CurrentUser.Rank-1].IsCurrentUser)
		}
	})
}

func TestXPToNextRankPassesTheLearnerAbove(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *testServer) {
		learners := server.addLearners(20, 15, 8)

		assert.Nil(t, fetch[api.LeagueWeek](learners[0], "/league/week").CurrentUser.XPToNextRank)
		assert.Equal(t, new(8), fetch[api.LeagueWeek](learners[2], "/league/week").CurrentUser.XPToNextRank)
	})
}

func TestWeekResetsAtMondayMidnightWithoutTheJob(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *testServer) {
		learners := server.addLearners(20, 15)
		server.clock.Set(nextMonday)

		assert.Equal(t, api.LeagueWeek{
			WeekID: "2026-W37", EndsAt: nextMonday.Add(7 * calendar.Day), Entries: []api.LeagueEntry{},
			LastWeek: &api.LeagueResult{Rank: 2, WeeklyXP: 15},
		}, fetch[api.LeagueWeek](learners[1], "/league/week"))
	})
}

func TestDeletedUserLeavesTheRanking(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *testServer) {
		learners := server.addLearners(20, 15)

		learners[0].send("DELETE", "/account", nil).requireStatus(204)

		assert.Equal(t, []int{1}, listRanks(learners[1:]))
	})
}

func TestLearnerBelowTheTop50HasARank(t *testing.T) {
	server := startServer(t)
	xpValues := make([]int, 52)
	for index := range xpValues {
		xpValues[index] = 10
	}

	week := fetch[api.LeagueWeek](server.addLearners(xpValues...)[51], "/league/week")

	assert.Len(t, week.Entries, 50)
	assert.Equal(t, new(52), week.CurrentUser.Rank)
}

func TestRanksSurviveARedisFlush(t *testing.T) {
	server := startServer(t)
	server.runJob("league:reconcile")
	learners := server.addLearners(5, 20)

	require.NoError(t, server.FlushRedis(t.Context()))

	learners = append(learners, server.addLearners(10)...)
	assert.Equal(t, []int{3, 1, 2}, listRanks(learners))
}

func TestReconcileRebuildsAFlushedIndex(t *testing.T) {
	server := startServer(t)
	learners := server.addLearners(5, 20, 10)
	server.clock.Advance(time.Hour)
	require.NoError(t, server.FlushRedis(t.Context()))

	server.runJob("league:reconcile")

	assert.Equal(t, []int{3, 1, 2}, listRanks(learners))
}

func TestReconcileRepairsALostWrite(t *testing.T) {
	server := startServer(t)
	server.runJob("league:reconcile")
	learners := server.addLearners(5, 20)
	server.League.RemoveUser(t.Context(), learners[1].user.ID)

	server.runJob("league:reconcile")

	assert.Equal(t, []int{2}, listRanks(learners[:1]))
}

func TestReconcileRepairsALostDeletion(t *testing.T) {
	server := startServer(t)
	server.runJob("league:reconcile")
	learners := server.addLearners(5, 20)
	require.NoError(t, server.DB.Exec("DELETE FROM users WHERE id = ?", learners[1].user.ID).Error)

	server.runJob("league:reconcile")

	assert.Equal(t, []int{1}, listRanks(learners[:1]))
}

func TestRollOverKeepsOnlyLastWeek(t *testing.T) {
	server := startServer(t)
	learner := server.addLearners(5)[0]
	server.clock.Set(nextMonday)
	learner.earnXP(7)
	server.clock.Advance(7 * calendar.Day)

	server.runJob("league:roll-over")
	server.runJob("league:roll-over")

	assert.EqualValues(t, 1, server.countRows("weekly_scores"))
	assert.Equal(t, &api.LeagueResult{Rank: 1, WeeklyXP: 7}, fetch[api.LeagueWeek](learner, "/league/week").LastWeek)
}

func TestProgressAndRanksWorkWithoutRedis(t *testing.T) {
	server := startServer(t)
	replica := server.startReplica()
	require.NoError(t, replica.replicaApp.Redis.Close())

	assert.Equal(t, []int{2, 1}, listRanks(replica.addLearners(5, 20)))
	replica.connectAnonymously().send("GET", "/readyz", nil).requireStatus(204)
}
