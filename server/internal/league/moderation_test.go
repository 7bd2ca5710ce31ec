package league_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

func setExclusion(learner servertest.Client, isExcluded bool) servertest.Response {
	exclusion := api.LeagueExclusion{ID: learner.User.ID, IsExcluded: isExcluded}
	return learner.Server.SignInAsEditor().Send("POST", "/editor/learners/exclusion", exclusion)
}

func TestExcludedLearnerLeavesTheRankingAndStaysOut(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		learners := server.AddLearners(20, 15)

		setExclusion(learners[0], true).RequireStatus(204)
		learners[0].EarnXP(20)

		week := servertest.Fetch[api.LeagueWeek](learners[1], "/league/week")
		assert.Equal(t, []api.LeagueEntry{{Rank: 1, WeeklyXP: 15, IsCurrentUser: true}}, week.Entries)
		assert.Equal(t, new(1), week.CurrentUser.Rank)
	})
}

func TestExcludedLearnerIsTold(t *testing.T) {
	learner := servertest.Start(t).AddLearners(20)[0]

	setExclusion(learner, true).RequireStatus(204)

	assert.Equal(t, api.LeagueStanding{IsExcluded: true}, servertest.Fetch[api.LeagueWeek](learner, "/league/week").CurrentUser)
}

func TestIncludedLearnerReturnsWithTheXPEarnedMeanwhile(t *testing.T) {
	runWithBothRankers(t, func(t *testing.T, server *servertest.Server) {
		learners := server.AddLearners(10, 15)
		setExclusion(learners[0], true).RequireStatus(204)
		learners[0].EarnXP(10)

		setExclusion(learners[0], false).RequireStatus(204)

		assert.Equal(t, []int{2}, listRanks(learners[1:]))
	})
}

func TestEditorsStillSeeAnExcludedLearnerInALaterWeek(t *testing.T) {
	server := servertest.Start(t)
	learner := server.AddLearners(10)[0]
	setExclusion(learner, true).RequireStatus(204)
	server.Clock.Set(nextMonday)

	page := servertest.Fetch[api.LearnerPage](server.SignInAsEditor(), "/editor/learners?offset=0&limit=25")

	assert.Equal(t, []api.Learner{{ID: learner.User.ID, IsExcluded: true, CreatedAt: learner.User.CreatedAt}}, page.Items)
}

func TestExcludingAnUnknownLearnerIsNotFound(t *testing.T) {
	setExclusion(servertest.Start(t).ConnectAnonymously(), true).AssertError(404, "not_found")
}
