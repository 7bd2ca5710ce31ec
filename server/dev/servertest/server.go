// Package servertest drives the server over HTTP, on real PostgreSQL and Redis. Each test has its own
// database, and every response is checked against openapi.yaml. Use it from a package's external
// tests (package name_test), since it imports every package.
package servertest

import (
	"context"
	"errors"
	"log/slog"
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

// StartInstant is noon in Dhaka on the Wednesday of 2026-W36.
var StartInstant = ParseInstant("2026-09-02T06:00:00Z")

func init() {
	slog.SetLogLoggerLevel(slog.LevelError)
}

// Server is a replica with a manual clock. Its services and DB are fields.
type Server struct {
	*sandbox.Sandbox
	T        *testing.T
	BaseURL  string
	Clock    *sandbox.Clock
	Inbox    *Inbox
	Adapters app.Adapters
	// ReplicaApp is set only on the result of StartReplica.
	ReplicaApp *app.App
}

// Start runs t in parallel, on an empty installation that lasts until t ends.
func Start(t *testing.T) *Server {
	t.Helper()
	t.Parallel()
	server := &Server{T: t, Clock: sandbox.NewClock(StartInstant), Inbox: &Inbox{codes: map[string]string{}}}
	server.Adapters = app.Adapters{Clock: server.Clock.Now, CodeSender: server.Inbox, Stores: standin.NewStores(server.Clock.Now)}
	var err error
	server.Sandbox, err = sandbox.Open(t.Context(), server.Adapters)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Destroy()) })
	server.BaseURL, err = server.Sandbox.StartReplica(server.App)
	require.NoError(t, err)
	return server
}

// StartReplica returns a second server on the same database and Redis namespace.
func (server *Server) StartReplica() *Server {
	application, err := app.Open(server.T.Context(), server.Config, server.Adapters)
	require.NoError(server.T, err)
	server.T.Cleanup(func() { _ = application.Close() })
	replica := *server
	replica.ReplicaApp = application
	replica.BaseURL, err = server.Sandbox.StartReplica(application)
	require.NoError(server.T, err)
	return &replica
}

// ImportContent publishes directory as the whole content.
func (server *Server) ImportContent(directory fstest.MapFS) (changedCount int) {
	source, problems := catalog.Load(directory)
	require.Empty(server.T, problems)
	changedCount, err := server.Content.Import(server.T.Context(), directory, source)
	require.NoError(server.T, err)
	return changedCount
}

// CountRows returns the row count of table.
func (server *Server) CountRows(table string) (rowCount int64) {
	require.NoError(server.T, server.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}

// RunJob runs one of the periodic jobs.
func (server *Server) RunJob(name string) {
	for _, job := range server.ListJobs() {
		if job.Name == name {
			require.NoError(server.T, job.Run(server.T.Context()))
			return
		}
	}
	server.T.Fatalf("no job has name=%s", name)
}

// ConnectAnonymously returns a client without a token.
func (server *Server) ConnectAnonymously() Client {
	return Client{Server: server}
}

// CreateGuest returns a new guest's client.
func (server *Server) CreateGuest() Client {
	return server.ConnectAnonymously().AdoptSession(server.ConnectAnonymously().Send("POST", "/auth/guest", nil))
}

// SignIn returns a client for the account of email.
func (server *Server) SignIn(email string) Client {
	return server.ConnectAnonymously().SignIn(email)
}

// RequestCode returns the code that was mailed.
func (c Client) RequestCode(email string) string {
	c.Send("POST", "/auth/code", Object{"email": email}).RequireStatus(204)
	return c.Server.Inbox.ReadCode(email)
}

// VerifyCode submits a sign-in code.
func (c Client) VerifyCode(email, code string) Response {
	return c.Send("POST", "/auth/verify", Object{"email": email, "code": code})
}

// SignIn returns a client for the account of email.
func (c Client) SignIn(email string) Client {
	return c.AdoptSession(c.VerifyCode(email, c.RequestCode(email)))
}

// AdoptSession returns a client for the session in result.
func (c Client) AdoptSession(result Response) Client {
	session := Decode[api.Session](result, 200)
	return Client{Server: c.Server, Token: session.Token, User: session.User}
}

// Inbox keeps the latest code of each address.
type Inbox struct {
	mutex     sync.Mutex
	codes     map[string]string
	isFailing bool
}

// SendCode implements account.CodeSender.
func (box *Inbox) SendCode(_ context.Context, email, code string) error {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	if box.isFailing {
		return errors.New("SMTP server is down")
	}
	box.codes[email] = code
	return nil
}

// ReadCode returns the latest code of email.
func (box *Inbox) ReadCode(email string) string {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	return box.codes[email]
}

// SetFailing makes every delivery fail or succeed.
func (box *Inbox) SetFailing(isFailing bool) {
	box.mutex.Lock()
	defer box.mutex.Unlock()
	box.isFailing = isFailing
}

// ParseInstant parses RFC 3339 text or panics.
func ParseInstant(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant
}

// RunConcurrently calls run from count goroutines and waits for them.
func RunConcurrently(count int, run func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { run(index) })
	}
	group.Wait()
}
