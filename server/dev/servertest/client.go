package servertest

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server"
	"moyna/server/internal/api"
)

// Object is a JSON object.
type Object = map[string]any

// LoadContract returns the parsed openapi.yaml.
var LoadContract = sync.OnceValue(func() *openapi3.T {
	contract, err := server.LoadContract()
	if err != nil {
		panic(err)
	}
	return contract
})

// httpClient keeps no idle connection, which would delay each server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client sends requests as one user.
type Client struct {
	Server *Server
	Token  string
	User   api.User
}

// Response is a fully read HTTP response.
type Response struct {
	T      *testing.T
	Status int
	Header http.Header
	Body   []byte
}

// Send encodes body as JSON unless it is a string. headers alternate names and values.
func (c Client) Send(method, path string, body any, headers ...string) Response {
	t := c.Server.T
	t.Helper()
	text, isText := body.(string)
	if !isText && body != nil {
		data, err := json.Marshal(body)
		require.NoError(t, err)
		text = string(data)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.BaseURL+path, strings.NewReader(text))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	result := Response{T: t, Status: httpResponse.StatusCode, Header: httpResponse.Header}
	result.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	result.checkContract(method, path)
	return result
}

func (result Response) checkContract(method, path string) {
	path, _, _ = strings.Cut(path, "?")
	pathItem := LoadContract().Paths.Value(path)
	if pathItem == nil || pathItem.GetOperation(method) == nil {
		return
	}
	responses := pathItem.GetOperation(method).Responses
	declared := responses.Status(result.Status)
	if declared == nil {
		declared = responses.Default()
	}
	if mediaType := declared.Value.Content.Get("application/json"); mediaType != nil {
		result.CheckSchema(mediaType.Schema.Value)
	}
}

// CheckSchema fails the test unless the body matches schema.
func (result Response) CheckSchema(schema *openapi3.Schema) {
	var value any
	require.NoError(result.T, json.Unmarshal(result.Body, &value), "body: %s", result.Body)
	require.NoError(result.T, schema.VisitJSON(value))
}

// RequireStatus stops the test on any other status.
func (result Response) RequireStatus(status int) Response {
	result.T.Helper()
	require.Equal(result.T, status, result.Status, "body: %s", result.Body)
	return result
}

// AssertError checks the status and the error code.
func (result Response) AssertError(status int, code string) {
	result.T.Helper()
	assert.Equal(result.T, code, Decode[api.ErrorResponse](result, status).Error.Code)
}

// Decode requires status and returns the JSON body.
func Decode[Value any](result Response, status int) Value {
	result.T.Helper()
	var value Value
	require.NoError(result.T, json.Unmarshal(result.RequireStatus(status).Body, &value))
	return value
}

// Fetch returns the JSON body of a successful GET.
func Fetch[Value any](c Client, path string) Value {
	c.Server.T.Helper()
	return Decode[Value](c.Send("GET", path, nil), 200)
}
