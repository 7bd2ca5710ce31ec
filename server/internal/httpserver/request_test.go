package httpserver_test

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

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

func TestContractIsValid(t *testing.T) {
	assert.NoError(t, servertest.LoadContract().Validate(t.Context()))
}

func TestHealthEndpointsSucceed(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()

	anonymous.Send("GET", "/healthz", nil).RequireStatus(204)
	anonymous.Send("GET", "/readyz", nil).RequireStatus(204)
}

func TestEveryJSONEndpointRefusesMalformedBodies(t *testing.T) {
	editor := servertest.Start(t).SignInAsEditor()
	for path, pathItem := range servertest.LoadContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.RequestBody == nil || operation.RequestBody.Value.Content.Get("application/json") == nil {
				continue
			}
			for _, body := range []string{"", "{", "null", "[]", "{}", "1e999", strings.Repeat("[", 20_000)} {
				editor.Send(method, path, body).AssertError(400, "invalid_request")
			}
			editor.Send(method, path, "a=b", "Content-Type", "text/plain").AssertError(415, "unsupported_media_type")
		}
	}
}

func TestValidationErrorNamesTheField(t *testing.T) {
	result := servertest.Start(t).CreateGuest().AskTeacher(uuid.New(), strings.Repeat("ক", 501))

	assert.Equal(t, "body.question: maximum string length is 500", servertest.Decode[api.ErrorResponse](result, 400).Error.Message)
}

func TestLengthsCountCodePoints(t *testing.T) {
	servertest.Start(t).CreateGuest().AskTeacher(uuid.New(), strings.Repeat("🙂", 500)).RequireStatus(200)
}

func TestMalformedUUIDIsRefused(t *testing.T) {
	body := servertest.Object{"id": "1", "question": "Hello", "history": []any{}}

	servertest.Start(t).CreateGuest().Send("POST", "/chat", body).AssertError(400, "invalid_request")
}

func TestNULCharacterIsRefused(t *testing.T) {
	anonymous := servertest.Start(t).CreateGuest()

	anonymous.AskTeacher(uuid.New(), "a\x00b").AssertError(400, "invalid_request")
	anonymous.Send("POST", "/word-requests", servertest.Object{"word": "zzyzx", "note": "\x00"}).AssertError(400, "invalid_request")
	anonymous.Send("POST", "/ads/events", servertest.Object{"events": []api.AdEvent{{CampaignID: "\x00"}}}).AssertError(400, "invalid_request")
}

func TestCaseVariantKeyDoesNotBypassValidation(t *testing.T) {
	body := fmt.Sprintf(`{"word": "zzyzx", "note": "short", "NOTE": %q}`, strings.Repeat("x", 300))

	request := servertest.Decode[api.WordRequest](servertest.Start(t).CreateGuest().Send("POST", "/word-requests", body), 201)

	assert.Equal(t, "short", request.Note)
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(servertest.Start(t).BaseURL, "http://"))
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
	anonymous := servertest.Start(t).ConnectAnonymously()

	anonymous.Send("GET", "/nothing", nil).AssertError(404, "not_found")
	anonymous.Send("PUT", "/account", nil).AssertError(405, "method_not_allowed")
}
