// Package faults interrupts the production binary and its dependencies under load. Each test starts
// its own PostgreSQL, Redis, SMTP and S3 servers on loopback, and ignores DATABASE_URL and REDIS_URL.
package faults

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout only ends a failing test. It covers two runs of a job that is scheduled every minute.
	waitTimeout  = 150 * time.Second
	pollInterval = 200 * time.Millisecond
)

var serverExecutable string

func TestMain(m *testing.M) {
	if err := buildServerAndRunTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func buildServerAndRunTests(m *testing.M) error {
	directory, err := os.MkdirTemp("", "moyna-faults-")
	if err != nil {
		return err
	}
	defer func() { _ = os.RemoveAll(directory) }()
	serverExecutable = filepath.Join(directory, "moyna")
	if output, err := exec.Command("go", "build", "-o", serverExecutable, "moyna/server/cmd/moyna").CombinedOutput(); err != nil {
		return fmt.Errorf("build cmd/moyna: %w\n%s", err, output)
	}
	m.Run()
	return nil
}

// waitUntil polls check until it returns nil, and fails the test with its last error after waitTimeout.
func waitUntil(t *testing.T, description string, check func() error) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	err := check()
	for ; err != nil && time.Now().Before(deadline); err = check() {
		time.Sleep(pollInterval)
	}
	require.NoError(t, err, "timeout waiting until %s", description)
}
