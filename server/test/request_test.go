package test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
)

func TestContractIsValid(t *testing.T) {
	assert.NoError(t, loadContract().Validate(t.Context()))
}

func TestHealthEndpointsSucceed(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()

	anonymous.send("GET", "/healthz", nil).requireStatus(204)
	anonymous.send("GET", "/readyz", nil).requireStatus(204)
}

func TestEveryJSONEndpointRefusesMalformedBodies(t *testing.T) {
	editor := startServer(t).signInAsEditor()
	for path, pathItem := range loadContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.RequestBody == nil || operation.RequestBody.Value.Content.Get("application/json") == nil {
				continue
			}
			for _, body := range []string{"", "{", "null", "[]", "{}", "1e999", strings.Repeat("[", 20_000)} {
				editor.send(method, path, body).assertError(400, "invalid_request")
			}
			editor.send(method, path, "a=b", "Content-Type", "text/plain").assertError(415, "unsupported_media_type")
		}
	}
}

func TestValidationErrorNamesTheField(t *testing.T) {
	result := startServer(t).createGuest().askTeacher(uuid.New(), strings.Repeat("ক", 501))

	assert.Equal(t, "body.question: maximum string length is 500", decode[api.ErrorResponse](result, 400).Error.Message)
}

func TestLengthsCountCodePoints(t *testing.T) {
	startServer(t).createGuest().askTeacher(uuid.New(), strings.Repeat("🙂", 500)).requireStatus(200)
}

func TestMalformedUUIDIsRefused(t *testing.T) {
	body := object{"id": "1", "question": "Hello", "history": []any{}}

	startServer(t).createGuest().send("POST", "/chat", body).assertError(400, "invalid_request")
}

func TestNULCharacterIsRefused(t *testing.T) {
	anonymous := startServer(t).createGuest()

	anonymous.askTeacher(uuid.New(), "a\x00b").assertError(400, "invalid_request")
	anonymous.send("POST", "/word-requests", object{"word": "zzyzx", "note": "\x00"}).assertError(400, "invalid_request")
	anonymous.send("POST", "/ads/events", object{"events": []api.AdEvent{{CampaignID: "\x00"}}}).assertError(400, "invalid_request")
}

func TestCaseVariantKeyDoesNotBypassValidation(t *testing.T) {
	body := fmt.Sprintf(`{"word": "zzyzx", "note": "short", "NOTE": %q}`, strings.Repeat("x", 300))

	request := decode[api.WordRequest](startServer(t).createGuest().send("POST", "/word-requests", body), 201)

	assert.Equal(t, "short", request.Note)
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(startServer(t).baseURL, "http://"))
	require.NoError(t, err)
	defer func() { _ = connection.Close() }()

	_, err = fmt.Fprint(connection, "POST /auth/code HTTP/1.1\r\nHost: moyna.test\r\nContent-Length: 600000\r\n\r\n")
	require.NoError(t, err)

	result, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer func() { _ = result.Body.Close() }()
	assert.Equal(t, 413, result.StatusCode)
}

func TestUnknownRouteHasTheErrorFormat(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()

	anonymous.send("GET", "/nothing", nil).assertError(404, "not_found")
	anonymous.send("PUT", "/account", nil).assertError(405, "method_not_allowed")
}
