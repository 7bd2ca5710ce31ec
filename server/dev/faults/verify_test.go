package faults

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const maxAttemptsPerRequest = 100

// verifyRecovery stops the load once it is served again, and verifies the state.
func (l *load) verifyRecovery() {
	l.waitForUploads()
	l.stop()
	l.verifyState()
}

// verifyState compares each replica with what was acknowledged. The load must be stopped.
func (l *load) verifyState() {
	for _, server := range l.replicas {
		waitUntil(l.t, "the replica is ready", server.checkReadiness)
		l.verifyRanks(server)
		for _, user := range l.learners {
			l.verifyAttempts(server, user)
			l.verifyMistakes(server, user)
		}
	}
}

// verifyAttempts sends every acknowledged attempt again. A lost one would be accepted.
func (l *load) verifyAttempts(server *replica, user *learner) {
	for batch := range slices.Chunk(user.attempts, maxAttemptsPerRequest) {
		response, err := server.submitAttempts(user.token, batch)
		require.NoError(l.t, err)
		for _, result := range response.Results {
			require.Equal(l.t, api.AttemptResultStatusDuplicate, result.Status)
		}
		require.Equal(l.t, user.sumXP(), response.Progress.TotalXP)
	}
}

func (l *load) verifyMistakes(server *replica, user *learner) {
	response, err := server.syncMistakes(user.token, 0)
	require.NoError(l.t, err)
	assert.Equal(l.t, user.mistakes, response.Mistakes)
}

// verifyRanks reads the lowest rank first, because a read repairs the reader's own index entry.
func (l *load) verifyRanks(server *replica) {
	ascending := slices.SortedFunc(slices.Values(l.learners), func(a, b *learner) int { return a.sumXP() - b.sumXP() })
	for index, user := range ascending {
		expected := api.LeagueStanding{Rank: new(learnerCount - index), WeeklyXP: user.sumXP()}
		if index+1 < learnerCount {
			expected.XPToNextRank = new(ascending[index+1].sumXP() - user.sumXP() + 1)
		}
		waitUntil(l.t, fmt.Sprintf("rank %d is correct", *expected.Rank), func() error {
			week, err := server.fetchLeague(user.token)
			if calendar.GetWeek(time.Now()).ID != l.weekID {
				l.t.Skip("the league week ended during the test")
			}
			if err == nil && !assert.ObjectsAreEqual(expected, week.CurrentUser) {
				err = fmt.Errorf("standing is %s, expected %s", formatStanding(week.CurrentUser), formatStanding(expected))
			}
			return err
		})
	}
}

func formatStanding(standing api.LeagueStanding) []byte {
	// The type has only integers, so encoding cannot fail.
	text, _ := json.Marshal(standing)
	return text
}
