package httpserver

import (
	"bytes"
	"encoding/json"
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
)

// liveRequest is what the upgraded connection needs from its HTTP request.
type liveRequest struct {
	caller      account.Identity
	initialWeek api.LeagueWeek
}

type liveRequestKey struct{}

func (h handlers) watchLeague() fiber.Handler {
	upgrade := websocket.New(h.serveLeagueSocket, websocket.Config{Subprotocols: []string{bearerSubprotocol}})
	return func(c fiber.Ctx) error {
		caller := getCaller(c.Context())
		week, err := h.League.GetWeek(c.Context(), caller.User.ID)
		if err != nil {
			return err
		}
		c.Locals(liveRequestKey{}, liveRequest{caller: *caller, initialWeek: week})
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
	if pushUpdates(connection, request.initialWeek, watcher.Updates) == nil {
		writeCloseFrame(connection, websocket.CloseGoingAway, "")
	}
}

// pushUpdates sends week, then each different update. It returns nil when updates is closed.
func pushUpdates(connection *websocket.Conn, week api.LeagueWeek, updates <-chan api.LeagueWeek) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	var lastPayload []byte
	for isOpen := true; isOpen; {
		payload, err := json.Marshal(week)
		if err != nil {
			return err
		}
		if !bytes.Equal(payload, lastPayload) {
			if err := writeMessage(connection, websocket.TextMessage, payload); err != nil {
				return err
			}
			lastPayload = payload
			time.Sleep(league.PushInterval)
		}
		select {
		case week, isOpen = <-updates:
		case <-pingTicker.C:
			if err := writeMessage(connection, websocket.PingMessage, nil); err != nil {
				return err
			}
		}
	}
	return nil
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
