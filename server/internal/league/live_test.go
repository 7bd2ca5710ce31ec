package league_test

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

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

// socketTimeout only keeps a failing test from hanging.
const socketTimeout = 20 * time.Second

func dialLeague(c servertest.Client, query string, header http.Header) *websocket.Conn {
	connection, result, err := websocket.DefaultDialer.Dial(strings.Replace(c.Server.BaseURL, "http", "ws", 1)+"/league/live"+query, header)
	require.NoError(c.Server.T, err)
	require.NoError(c.Server.T, result.Body.Close())
	c.Server.T.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.Server.T, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	return connection
}

func watchLeague(c servertest.Client) *websocket.Conn {
	return dialLeague(c, "", http.Header{"Authorization": {"Bearer " + c.Token}})
}

func readWeek(t *testing.T, connection *websocket.Conn) (week api.LeagueWeek) {
	t.Helper()
	require.NoError(t, connection.ReadJSON(&week))
	return week
}

func TestFirstPushEqualsTheWeek(t *testing.T) {
	learner := servertest.Start(t).AddLearners(10)[0]

	assert.Equal(t, servertest.Fetch[api.LeagueWeek](learner, "/league/week"), readWeek(t, watchLeague(learner)))
}

func TestBrowserPassesTheTokenAsASubprotocol(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)

	connection := dialLeague(rina, "", http.Header{"Sec-WebSocket-Protocol": {"bearer, " + rina.Token}})

	assert.Equal(t, "bearer", connection.Subprotocol())
}

func TestXPOnOneReplicaReachesAWatcherOnAnother(t *testing.T) {
	server := servertest.Start(t)
	connection := watchLeague(server.AddLearners(10)[0])
	readWeek(t, connection)

	server.StartReplica().AddLearners(20)

	assert.Equal(t, new(2), readWeek(t, connection).CurrentUser.Rank)
}

func TestWatcherReceivesTheNewWeek(t *testing.T) {
	server := servertest.Start(t)
	connection := watchLeague(server.AddLearners(10)[0])
	readWeek(t, connection)

	server.Clock.Set(nextMonday)

	assert.Equal(t, "2026-W37", readWeek(t, connection).WeekID)
}

func TestAccountDeletionClosesTheSocket(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	connection := watchLeague(rina)
	readWeek(t, connection)

	rina.Send("DELETE", "/account", nil).RequireStatus(204)

	_, _, err := connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestSixthSocketOfOneUserIsClosed(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for range 5 {
		readWeek(t, watchLeague(rina))
	}

	_, _, err := watchLeague(rina).ReadMessage()

	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), err)
}

func TestLiveEndpointRefusesAPlainRequest(t *testing.T) {
	servertest.Start(t).SignIn(servertest.RinaEmail).Send("GET", "/league/live", nil).AssertError(400, "invalid_request")
}

func TestShutdownClosesSockets(t *testing.T) {
	server := servertest.Start(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	stopped := make(chan error, 1)
	go func() { stopped <- server.Serve(ctx, listener) }()
	server.BaseURL = "http://" + listener.Addr().String()
	connection := watchLeague(server.SignIn(servertest.RinaEmail))
	readWeek(t, connection)

	shutDown()

	_, _, err = connection.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
	assert.NoError(t, <-stopped)
}

func TestChangeNamesOnlyTheNewEntries(t *testing.T) {
	server := servertest.Start(t)
	learners := server.AddLearners(10, 0)
	learners[0].SetDisplayName("Rina").RequireStatus(200)
	learners[1].SetDisplayName("Karim").RequireStatus(200)
	connection := dialLeague(learners[0], "?format=changes", http.Header{"Authorization": {"Bearer " + learners[0].Token}})
	var change api.LeagueChange
	require.NoError(t, connection.ReadJSON(&change))

	learners[1].EarnXP(20)

	require.NoError(t, connection.ReadJSON(&change))
	assert.Equal(t, api.LeagueChange{
		WeekID: "2026-W36", EndsAt: nextMonday, CurrentUser: api.LeagueStanding{Rank: new(2), WeeklyXP: 10, XPToNextRank: new(11)},
		PreviousRanks: []int{0, 1}, WeeklyXps: []int{20, 10}, NewNames: []string{"Karim"}, OwnEntryRank: 2,
	}, change)
}
