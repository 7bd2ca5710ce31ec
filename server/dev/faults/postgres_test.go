package faults

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// PostgreSQL's shutdown modes. After an immediate shutdown, the next start recovers from the write-ahead log.
const (
	fastShutdownSignal      = syscall.SIGINT
	immediateShutdownSignal = syscall.SIGQUIT
)

type postgresServer struct {
	*process
	url string
}

func startPostgres(t *testing.T) *postgresServer {
	// The postgres user cannot enter t.TempDir.
	directory, err := os.MkdirTemp("", "moyna-faults-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	credential := findPostgresCredential(t)
	if credential != nil {
		require.NoError(t, os.Chown(directory, int(credential.Uid), int(credential.Gid)))
	}
	buildCommand := func(program string, arguments ...string) *exec.Cmd {
		command := exec.Command(findPostgresProgram(program), append([]string{"-D", directory}, arguments...)...)
		command.Dir, command.SysProcAttr = directory, &syscall.SysProcAttr{Credential: credential}
		return command
	}
	output, err := buildCommand("initdb", "--username=moyna", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync").CombinedOutput()
	require.NoError(t, err, "initdb: %s", output)

	address := reserveAddress(t)
	server := &postgresServer{url: fmt.Sprintf("postgres://moyna@%s/postgres?sslmode=disable", address)}
	// fsync matters only when the operating system stops.
	server.process = startProcess(t, immediateShutdownSignal, func() *exec.Cmd {
		return buildCommand("postgres", "-h", address.IP.String(), "-p", strconv.Itoa(address.Port),
			"--unix_socket_directories=", "--fsync=off", "--shared_buffers=16MB")
	}, func() error {
		connection, err := pgx.Connect(t.Context(), server.url)
		if err != nil {
			return err
		}
		return connection.Close(t.Context())
	})
	return server
}

// findPostgresProgram returns name, for a lookup in PATH, unless pg_config knows the program's directory.
func findPostgresProgram(name string) string {
	if directory, err := exec.Command("pg_config", "--bindir").Output(); err == nil {
		if path, err := exec.LookPath(filepath.Join(strings.TrimSpace(string(directory)), name)); err == nil {
			return path
		}
	}
	return name
}

// findPostgresCredential returns nil unless the tests run as root, which PostgreSQL refuses.
func findPostgresCredential(t *testing.T) *syscall.Credential {
	if os.Geteuid() != 0 {
		return nil
	}
	account, err := user.Lookup("postgres")
	require.NoError(t, err)
	userID, userError := strconv.ParseUint(account.Uid, 10, 32)
	groupID, groupError := strconv.ParseUint(account.Gid, 10, 32)
	require.NoError(t, errors.Join(userError, groupError))
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

// runWithBlockedWrites calls injectFault while every learner's request has inserted its attempts and not committed.
func (server *postgresServer) runWithBlockedWrites(injectFault func()) {
	t := server.t
	connection, err := pgx.Connect(t.Context(), server.url)
	require.NoError(t, err)
	defer func() { _ = connection.Close(context.Background()) }()
	_, err = connection.Exec(t.Context(), "BEGIN; LOCK TABLE weekly_scores IN EXCLUSIVE MODE")
	require.NoError(t, err)
	waitUntil(t, "every learner's write is blocked", func() error {
		var blockedCount int
		err := connection.QueryRow(t.Context(),
			"SELECT count(*) FROM pg_locks WHERE relation = 'weekly_scores'::regclass AND NOT granted").Scan(&blockedCount)
		if err == nil && blockedCount < learnerCount {
			err = fmt.Errorf("blocked write count is %d, expected %d", blockedCount, learnerCount)
		}
		return err
	})
	injectFault()
}
