package test

import (
	"context"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
)

// socketTimeout only keeps a failing test from hanging.
const socketTimeout = 20 * time.Second

func (c client) dialLeague(header http.Header) *websocket.Conn {
	connection, result, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.baseURL, "http", "ws", 1)+"/league/live", header)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, result.Body.Close())
	c.server.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.server.t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	return connection
}

func (c client) watchLeague() *websocket.Conn {
	return c.dialLeague(http.Header{"Authorization": {"Bearer " + c.token}})
}

func readWeek(t *testing.T, connection *websocket.Conn) (week api.LeagueWeek) {
	t.Helper()
	require.NoError(t, connection.ReadJSON(&week))
	return week
}

func TestFirstPushEqualsTheWeek(t *testing.T) {
	learner := startServer(t).addLearners(10)[0]

	assert.Equal(t, fetch[api.LeagueWeek](learner, "/league/week"), readWeek(t, learner.watchLeague()))
}

func TestBrowserPassesTheTokenAsASubprotocol(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)

	connection := rina.dialLeague(http.Header{"Sec-WebSocket-Protocol": {"bearer, " + rina.token}})

	assert.Equal(t, "bearer", connection.Subprotocol())
}

func TestXPOnOneReplicaReachesAWatcherOnAnother(t *testing.T) {
	server := startServer(t)
	connection := server.addLearners(10)[0].watchLeague()
	readWeek(t, connection)

	server.startReplica().addLearners(20)

	assert.Equal(t, new(2), readWeek(t, connection).CurrentUser.Rank)
}

func TestWatcherReceivesTheNewWeek(t *testing.T) {
	server := startServer(t)
	connection := server.addLearners(10)[0].watchLeague()
	readWeek(t, connection)

	server.clock.Set(nextMonday)

	assert.Equal(t, "2026-W37", readWeek(t, connection).WeekID)
}

func TestAccountDeletionClosesTheSocket(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	connection := rina.watchLeague()
	readWeek(t, connection)

	rina.send("DELETE", "/account", nil).requireStatus(204)

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestSixthSocketOfOneUserIsClosed(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	for range 5 {
		readWeek(t, rina.watchLeague())
	}

	_, _, err := rina.watchLeague().ReadMessage()

	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), err)
}

func TestLiveEndpointRefusesAPlainRequest(t *testing.T) {
	startServer(t).signIn(rinaEmail).send("GET", "/league/live", nil).assertError(400, "invalid_request")
}

func TestShutdownClosesSockets(t *testing.T) {
	server := startServer(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	stopped := make(chan error, 1)
	go func() { stopped <- server.Serve(ctx, listener) }()
	server.baseURL = "http://" + listener.Addr().String()
	connection := server.signIn(rinaEmail).watchLeague()
	readWeek(t, connection)

	shutDown()

	_, _, err = connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
	assert.NoError(t, <-stopped)
}
