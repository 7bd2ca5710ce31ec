package test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server"
	"moyna/server/internal/api"
)

type object = map[string]any

var loadContract = sync.OnceValue(func() *openapi3.T {
	contract, err := server.LoadContract()
	if err != nil {
		panic(err)
	}
	return contract
})

// httpClient keeps no idle connection, which would delay each server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

type client struct {
	server *testServer
	token  string
	user   api.User
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

// send encodes body as JSON unless it is a string. headers alternate names and values.
func (c client) send(method, path string, body any, headers ...string) response {
	t := c.server.t
	t.Helper()
	text, isText := body.(string)
	if !isText && body != nil {
		data, err := json.Marshal(body)
		require.NoError(t, err)
		text = string(data)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.baseURL+path, strings.NewReader(text))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	result := response{t: t, status: httpResponse.StatusCode, header: httpResponse.Header}
	result.body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	result.checkContract(method, path)
	return result
}

func (result response) checkContract(method, path string) {
	path, _, _ = strings.Cut(path, "?")
	pathItem := loadContract().Paths.Value(path)
	if pathItem == nil || pathItem.GetOperation(method) == nil {
		return
	}
	responses := pathItem.GetOperation(method).Responses
	declared := responses.Status(result.status)
	if declared == nil {
		declared = responses.Default()
	}
	if mediaType := declared.Value.Content.Get("application/json"); mediaType != nil {
		result.checkSchema(mediaType.Schema.Value)
	}
}

func (result response) checkSchema(schema *openapi3.Schema) {
	var value any
	require.NoError(result.t, json.Unmarshal(result.body, &value), "body: %s", result.body)
	require.NoError(result.t, schema.VisitJSON(value))
}

func (result response) requireStatus(status int) response {
	result.t.Helper()
	require.Equal(result.t, status, result.status, "body: %s", result.body)
	return result
}

func (result response) assertError(status int, code string) {
	result.t.Helper()
	assert.Equal(result.t, code, decode[api.ErrorResponse](result, status).Error.Code)
}

func decode[Value any](result response, status int) Value {
	result.t.Helper()
	var value Value
	require.NoError(result.t, json.Unmarshal(result.requireStatus(status).body, &value))
	return value
}

func fetch[Value any](c client, path string) Value {
	c.server.t.Helper()
	return decode[Value](c.send("GET", path, nil), 200)
}

func (c client) askTeacher(id uuid.UUID, question string) response {
	return c.send("POST", "/chat", api.ChatRequest{ID: id, Question: question, History: []api.ChatTurn{}})
}

func (c client) sendReport(id uuid.UUID, targetType, targetID string) response {
	return c.send("POST", "/reports", object{"id": id, "targetType": targetType, "targetId": targetID, "reason": "wrong"})
}
