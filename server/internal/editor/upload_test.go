package editor_test

import (
	"bufio"
	"bytes"
	"fmt"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/spreadsheet"
)

// sendUploadHeader announces a spreadsheet of the largest size and sends none of it.
func sendUploadHeader(c servertest.Client) net.Conn {
	connection, err := net.Dial("tcp", strings.TrimPrefix(c.Server.BaseURL, "http://"))
	require.NoError(c.Server.T, err)
	c.Server.T.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "POST /editor/dictionary/import HTTP/1.1\r\nHost: moyna\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=x\r\nContent-Length: %d\r\n\r\n", c.Token, spreadsheet.MaxByteCount)
	require.NoError(c.Server.T, err)
	return connection
}

func readStatusLine(connection net.Conn) string {
	_ = connection.SetReadDeadline(time.Now().Add(20 * time.Second))
	line, _ := bufio.NewReader(connection).ReadString('\r')
	return strings.TrimSpace(line)
}

func TestTokenlessUploadIsRefusedBeforeItsBody(t *testing.T) {
	connection := sendUploadHeader(servertest.Start(t).ConnectAnonymously())

	assert.Equal(t, "HTTP/1.1 401 Unauthorized", readStatusLine(connection))
}

func TestLearnersUploadIsRefusedBeforeItsBody(t *testing.T) {
	connection := sendUploadHeader(servertest.Start(t).CreateGuest())

	assert.Equal(t, "HTTP/1.1 403 Forbidden", readStatusLine(connection))
}

func TestThirdLargeUploadAtOnceIsRefusedBeforeItsBody(t *testing.T) {
	editor := servertest.Start(t).SignInAsEditor()
	statusLines := make(chan string, 3)

	for range 3 {
		connection := sendUploadHeader(editor)
		go func() { statusLines <- readStatusLine(connection) }()
	}

	assert.Equal(t, "HTTP/1.1 429 Too Many Requests", <-statusLines)
}

func TestFinishedUploadsFreeTheirMemoryBudget(t *testing.T) {
	editor, file := servertest.Start(t).SignInAsEditor(), bytes.Repeat([]byte(","), spreadsheet.MaxByteCount)

	for range 3 {
		sendSpreadsheet(editor, file, "").AssertError(400, "invalid_request")
	}
}
