package httpserver

import (
	"encoding/json"
	"reflect"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"moyna/server/internal/account"
	"moyna/server/internal/api"
	"moyna/server/internal/league"
)

const (
	pingInterval       = 25 * time.Second
	pongTimeout        = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
	// Clients send only control frames.
	maxIncomingByteCount = 256

	// Each push is followed by a pause that holds the connection to this rate, since mobile data is costly.
	pushBytesPerSecond = 150
	// pushOverheadByteCount covers the websocket, TLS, TCP and IP headers of a push and its acknowledgement.
	pushOverheadByteCount = 130
)

// liveRequest is what the upgraded connection needs from its HTTP request.
type liveRequest struct {
	caller account.Identity
	// initialWeek lives as long as the connection, and takes a third of the memory of its league.Table.
	initialWeek  api.LeagueWeek
	sendsChanges bool
}

type liveRequestKey struct{}

func (h handlers) watchLeague() fiber.Handler {
	upgrade := websocket.New(h.serveLeagueSocket, websocket.Config{Subprotocols: []string{bearerSubprotocol}})
	return func(c fiber.Ctx) error {
		caller := getCaller(c.Context())
		table, err := h.League.GetTable(c.Context(), caller.User.ID)
		if err != nil {
			return err
		}
		c.Locals(liveRequestKey{}, liveRequest{caller: *caller, initialWeek: convertLeagueTable(table), sendsChanges: c.Query("format") == "changes"})
		return upgrade(c)
	}
}

func (h handlers) serveLeagueSocket(connection *websocket.Conn) {
	defer func() { _ = connection.Close() }()
	request := connection.Locals(liveRequestKey{}).(liveRequest)
	watcher, err := h.LeagueHub.AddWatcher(request.caller.User.ID, request.caller.SessionID)
	if err != nil {
		writeCloseFrame(connection, websocket.CloseTryAgainLater, err.Error())
		return
	}
	defer h.LeagueHub.RemoveWatcher(watcher)
	go func() {
		readUntilClosed(connection)
		h.LeagueHub.RemoveWatcher(watcher)
	}()
	if pushUpdates(connection, request, watcher.Updates) == nil {
		writeCloseFrame(connection, websocket.CloseGoingAway, "")
	}
}

// pushUpdates sends the initial table, then the latest different one after each pause. A new week
// ends the pause. It returns nil when updates is closed.
func pushUpdates(connection *websocket.Conn, request liveRequest, updates <-chan league.Table) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	sentWeek := request.initialWeek
	pause, err := request.pushWeek(connection, api.LeagueWeek{}, sentWeek)
	pauseEnd := time.After(pause)
	var pendingTable *league.Table
	for err == nil {
		if pendingTable != nil && (pauseEnd == nil || pendingTable.Week.ID != sentWeek.WeekID) {
			week := convertLeagueTable(*pendingTable)
			pendingTable = nil
			if !reflect.DeepEqual(week, sentWeek) {
				pause, err = request.pushWeek(connection, sentWeek, week)
				sentWeek, pauseEnd = week, time.After(pause)
				continue
			}
		}
		select {
		case table, isOpen := <-updates:
			if !isOpen {
				return nil
			}
			pendingTable = &table
		case <-pauseEnd:
			pauseEnd = nil
		case <-pingTicker.C:
			err = writeMessage(connection, websocket.PingMessage, nil)
		}
	}
	return err
}

// pushWeek returns the pause that must follow the push.
func (request liveRequest) pushWeek(connection *websocket.Conn, sentWeek, week api.LeagueWeek) (time.Duration, error) {
	var message any = week
	if request.sendsChanges {
		message = buildLeagueChange(sentWeek, week)
	}
	payload, err := json.Marshal(message)
	if err != nil {
		return 0, err
	}
	return calculatePause(len(payload)), writeMessage(connection, websocket.TextMessage, payload)
}

func calculatePause(payloadByteCount int) time.Duration {
	return time.Duration(payloadByteCount+pushOverheadByteCount) * time.Second / pushBytesPerSecond
}

func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxIncomingByteCount)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}

func writeMessage(connection *websocket.Conn, messageType int, payload []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, payload)
}

// writeCloseFrame ignores a failure, since the connection is closed next.
func writeCloseFrame(connection *websocket.Conn, code int, reason string) {
	_ = writeMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(code, reason))
}
