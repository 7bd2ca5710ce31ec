// Package test drives the server over HTTP, on real PostgreSQL and Redis. Each test has its own
// database, and every response is checked against openapi.yaml.
package test

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"sync"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/sandbox"
	"moyna/server/dev/standin"
	"moyna/server/internal/api"
	"moyna/server/internal/app"
	"moyna/server/internal/catalog"
)

// startInstant is noon in Dhaka on the Wednesday of 2026-W36.
var startInstant = parseInstant("2026-09-02T06:00:00Z")

func TestMain(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelError)
	os.Exit(m.Run())
}

type testServer struct {
	*sandbox.Sandbox
	t        *testing.T
	baseURL  string
	clock    *sandbox.Clock
	inbox    *inbox
	adapters app.Adapters
	// replicaApp is set only on the result of startReplica.
	replicaApp *app.App
}

func startServer(t *testing.T) *testServer {
	t.Helper()
	t.Parallel()
	server := &testServer{t: t, clock: sandbox.NewClock(startInstant), inbox: &inbox{codes: map[string]string{}}}
	server.adapters = app.Adapters{Clock: server.clock.Now, CodeSender: server.inbox, Stores: standin.NewStores(server.clock.Now)}
	var err error
	server.Sandbox, err = sandbox.Open(t.Context(), server.adapters)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Destroy()) })
	server.baseURL, err = server.StartReplica(server.App)
	require.NoError(t, err)
	return server
}

// startReplica returns a second server on the same database and Redis namespace.
func (server *testServer) startReplica() *testServer {
	application, err := app.Open(server.t.Context(), server.Config, server.adapters)
	require.NoError(server.t, err)
	server.t.Cleanup(func() { _ = application.Close() })
	replica := *server
	replica.replicaApp = application
	replica.baseURL, err = server.StartReplica(application)
	require.NoError(server.t, err)
	return &replica
}

func (server *testServer) importContent(directory fstest.MapFS) (changedCount int) {
	source, problems := catalog.Load(directory)
	require.Empty(server.t, problems)
	changedCount, err := server.Content.Import(server.t.Context(), directory, source)
	require.NoError(server.t, err)
	return changedCount
}

func (server *testServer) countRows(table string) (rowCount int64) {
	require.NoError(server.t, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

func (server *testServer) runJob(name string) {
	for _, job := range server.ListJobs() {
		if job.Name == name {
			require.NoError(server.t, job.Run(server.t.Context()))
			return
		}
	}
	server.t.Fatalf("no job has name=%s", name)
}

func (server *testServer) connectAnonymously() client {
	return client{server: server}
}

func (server *testServer) createGuest() client {
	return server.connectAnonymously().adoptSession(server.connectAnonymously().send("POST", "/auth/guest", nil))
}

func (server *testServer) signIn(email string) client {
	return server.connectAnonymously().signIn(email)
}

func (c client) requestCode(email string) string {
	c.send("POST", "/auth/code", object{"email": email}).requireStatus(204)
	return c.server.inbox.readCode(email)
}

func (c client) verifyCode(email, code string) response {
	return c.send("POST", "/auth/verify", object{"email": email, "code": code})
}

func (c client) signIn(email string) client {
	return c.adoptSession(c.verifyCode(email, c.requestCode(email)))
}

func (c client) adoptSession(result response) client {
	session := decode[api.Session](result, 200)
	return client{server: c.server, token: session.Token, user: session.User}
}

// inbox keeps the latest code of each address.
type inbox struct {
	mutex     sync.Mutex
	codes     map[string]string
	isFailing bool
}

func (box *inbox) SendCode(_ context.Context, email, code string) error {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	if box.isFailing {
		return errors.New("SMTP server is down")
	}
	box.codes[email] = code
	return nil
}

func (box *inbox) readCode(email string) string {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	return box.codes[email]
}

func (box *inbox) setFailing(isFailing bool) {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	box.isFailing = isFailing
}

func parseInstant(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant
}

func runConcurrently(count int, run func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { run(index) })
	}
	group.Wait()
}
