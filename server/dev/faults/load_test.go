package faults

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const (
	learnerCount = 8
	// uploadInterval keeps a learner's two requests per upload under the rate limit.
	uploadInterval = 250 * time.Millisecond
	// maxUploadCount uploads over dateCount dates stay under the league's daily and weekly XP limits.
	maxUploadCount = 850
	dateCount      = 12
)

// load is a set of learners who upload attempts and mistakes until it is stopped.
type load struct {
	*deployment
	weekID    string
	learners  []*learner
	isStopped atomic.Bool
	group     sync.WaitGroup
}

// learner repeats a failed request at the other replica, as the app does behind a load balancer.
type learner struct {
	token        string
	replicaIndex int
	uploadCount  atomic.Int64
	// attempts and mistakes hold what a replica has acknowledged.
	attempts []api.Attempt
	mistakes []api.Mistake
}

// buildDrill returns an attempt that is worth xp.
func buildDrill(xp int, completedAt time.Time) api.Attempt {
	return api.Attempt{ID: uuid.New(), Type: api.AttemptTypeMistakesDrill, Correct: xp, Total: learnerCount, DailyGoalXP: 20, CompletedAt: completedAt}
}

func (user *learner) sumXP() (xp int) {
	for _, attempt := range user.attempts {
		xp += attempt.Correct
	}
	return xp
}

// startLoad returns a new deployment after each of its learners has uploaded.
func startLoad(t *testing.T) *load {
	l := &load{deployment: startDeployment(t), weekID: calendar.GetWeek(time.Now()).ID}
	for index := range learnerCount {
		// Later uploads are worth learnerCount XP, so this one prevents ties in the league.
		attempts := []api.Attempt{buildDrill(index+1, time.Now())}
		user := &learner{token: l.signIn(fmt.Sprintf("learner-%d@moyna.test", index)), replicaIndex: index % replicaCount, attempts: attempts}
		_, err := l.replicas[user.replicaIndex].submitAttempts(user.token, attempts)
		require.NoError(t, err)
		l.learners = append(l.learners, user)
	}
	for _, user := range l.learners {
		l.group.Go(func() { l.uploadUntilStopped(t.Context(), user) })
	}
	t.Cleanup(l.stop)
	l.waitForUploads()
	return l
}

func (l *load) uploadUntilStopped(ctx context.Context, user *learner) {
	cursor := 0
	for index := 0; index < maxUploadCount && !l.isStopped.Load() && ctx.Err() == nil; index++ {
		instant := calendar.ReadSystemClock().AddDate(0, 0, -1-index%dateCount)
		attempts := []api.Attempt{buildDrill(0, instant), buildDrill(learnerCount, instant), buildDrill(0, instant)}
		l.retryUntilAcknowledged(ctx, user, func(server *replica) error {
			_, err := server.submitAttempts(user.token, attempts)
			return err
		})
		mistake := api.Mistake{ExerciseID: fmt.Sprintf("exercise-%04d", index), ChunkID: "unit-1", WrongCount: 1, DueAt: instant, UpdatedAt: instant}
		l.retryUntilAcknowledged(ctx, user, func(server *replica) error {
			response, err := server.syncMistakes(user.token, cursor, mistake)
			cursor = max(cursor, response.Cursor)
			return err
		})
		user.attempts, user.mistakes = append(user.attempts, attempts...), append(user.mistakes, mistake)
		user.uploadCount.Add(1)
		time.Sleep(uploadInterval)
	}
}

// retryUntilAcknowledged accepts a lost connection or a 503 as the only failures. ctx ends with the test.
func (l *load) retryUntilAcknowledged(ctx context.Context, user *learner, send func(server *replica) error) {
	for ctx.Err() == nil {
		err := send(l.replicas[user.replicaIndex])
		if err == nil {
			return
		}
		assert.Contains(l.t, []int{0, http.StatusServiceUnavailable}, getErrorStatus(err), "error: %v", err)
		user.replicaIndex = (user.replicaIndex + 1) % replicaCount
		time.Sleep(uploadInterval)
	}
}

// waitForUploads returns after each learner has begun and completed another upload.
func (l *load) waitForUploads() {
	l.t.Helper()
	expectedCounts := make([]int64, len(l.learners))
	for index, user := range l.learners {
		expectedCounts[index] = user.uploadCount.Load() + 2
	}
	for index, user := range l.learners {
		expectedCount := expectedCounts[index]
		waitUntil(l.t, fmt.Sprintf("learner %d uploads", index), func() error {
			if uploadCount := user.uploadCount.Load(); uploadCount < expectedCount {
				return fmt.Errorf("upload count is %d, expected %d", uploadCount, expectedCount)
			}
			return nil
		})
	}
}

// stop returns after the uploads in progress are acknowledged.
func (l *load) stop() {
	l.isStopped.Store(true)
	l.group.Wait()
}
