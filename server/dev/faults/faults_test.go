package faults

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
)

func TestFlushedRedisIsRebuiltUnderLoad(t *testing.T) {
	l := startLoad(t)

	require.NoError(t, l.redis.client.FlushAll(t.Context()).Err())

	l.redis.waitForLeagueIndex()
	l.verifyRecovery()
}

func TestReplicasServeWithoutRedisAndRecoverFromItsOldSnapshot(t *testing.T) {
	l := startLoad(t)
	require.NoError(t, l.redis.client.Save(t.Context()).Err())

	l.redis.stop(syscall.SIGKILL)

	l.waitForUploads()
	l.stop()
	assert.NoError(t, l.replicas[0].checkReadiness())
	l.verifyRanks(l.replicas[0])
	l.redis.start()
	l.verifyState()
}

func TestReplicasServeWhileRedisDoesNotRespond(t *testing.T) {
	l := startLoad(t)

	require.NoError(t, l.redis.command.Process.Signal(syscall.SIGSTOP))

	l.waitForUploads()
	_, err := l.replicas[0].fetchLeague(l.learners[0].token)
	assert.NoError(t, err)
	require.NoError(t, l.redis.command.Process.Signal(syscall.SIGCONT))
	l.verifyRecovery()
}

func TestKilledReplicaLosesNothing(t *testing.T) {
	l := startLoad(t)

	l.postgres.runWithBlockedWrites(func() { l.replicas[0].stop(syscall.SIGKILL) })

	l.waitForUploads()
	l.replicas[0].start()
	l.verifyRecovery()
}

func TestRestartedPostgresLosesNothing(t *testing.T) {
	l := startLoad(t)

	l.postgres.runWithBlockedWrites(func() { l.postgres.stop(fastShutdownSignal) })

	assert.Equal(t, http.StatusServiceUnavailable, getErrorStatus(l.replicas[0].checkReadiness()))
	l.postgres.start()
	l.verifyRecovery()
}

func TestCrashedPostgresLosesNothing(t *testing.T) {
	l := startLoad(t)

	l.postgres.runWithBlockedWrites(func() { l.postgres.stop(immediateShutdownSignal) })

	l.postgres.start()
	l.verifyRecovery()
}

func TestStoppedSMTPInterruptsOnlySignIn(t *testing.T) {
	const email = "rina@moyna.test"
	l := startLoad(t)

	l.smtp.stop()

	assert.Equal(t, http.StatusServiceUnavailable, getErrorStatus(l.replicas[0].requestCode(email)))
	l.waitForUploads()
	l.smtp.start()
	assert.NotEmpty(t, l.signIn(email))
	l.verifyRecovery()
}

func TestStoppedS3InterruptsOnlyMedia(t *testing.T) {
	l := startLoad(t)

	l.s3.stop()

	var items []catalog.ListeningItem
	require.NoError(t, l.replicas[0].sendRequest("GET", "/content/listening", "", nil, &items))
	fetchClip := func() error { return l.replicas[0].sendRequest("GET", items[0].AudioURL, "", nil, nil) }
	assert.Equal(t, http.StatusServiceUnavailable, getErrorStatus(fetchClip()))
	l.waitForUploads()
	l.s3.start()
	assert.NoError(t, fetchClip())
	l.verifyRecovery()
}
