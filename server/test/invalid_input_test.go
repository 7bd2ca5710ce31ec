package test

import (
	"bufio"
	"fmt"
	"maps"
	"net"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/calendar"
)

var invalidTexts = []string{
	"", " ", "a\x00b", "a\xff\xc0b", "'\"%_\\?@a{}", "../..", "-1", "0.5", "2147483648", "9223372036854775808", "1e999",
	"1970-01-01T00:00:00Z", "9999-12-31T23:59:59Z", strings.Repeat("[", 900), strings.Repeat("a", 5000),
}

// endpoint is an operation of the contract with a caller who may use it.
type endpoint struct {
	*openapi3.Operation
	method, pathTemplate string
	caller               servertest.Client
}

// forEachEndpoint signs in again for each operation, since some end the session.
func forEachEndpoint(t *testing.T, check func(target endpoint)) {
	server := servertest.StartWithContent(t)
	paths := servertest.LoadContract().Paths.Map()
	for _, path := range slices.Sorted(maps.Keys(paths)) {
		for method, operation := range paths[path].Operations() {
			server.Clock.Advance(calendar.Day)
			check(endpoint{Operation: operation, method: method, pathTemplate: path, caller: server.SignInAsEditor()})
		}
	}
}

// buildURL gives each parameter a valid value, unless overrides has its name.
func (target endpoint) buildURL(overrides map[string]string) string {
	path, query := target.pathTemplate, url.Values{}
	for _, reference := range target.Parameters {
		parameter := reference.Value
		text, isOverridden := overrides[parameter.Name]
		if !isOverridden {
			text = fmt.Sprint(buildExample(parameter.Name, parameter.Schema.Value))
		}
		path = strings.ReplaceAll(path, "{"+parameter.Name+"}", url.PathEscape(text))
		if parameter.In == openapi3.ParameterInQuery {
			query.Set(parameter.Name, text)
		}
	}
	return strings.TrimSuffix(path+"?"+query.Encode(), "?")
}

// findBodySchema returns nil unless the operation takes a body of mediaType.
func (target endpoint) findBodySchema(mediaType string) *openapi3.Schema {
	if target.RequestBody == nil || target.RequestBody.Value.Content[mediaType] == nil {
		return nil
	}
	return target.RequestBody.Value.Content[mediaType].Schema.Value
}

// assertNoServerError resets the quotas and rate limits first, so that no refusal hides a failure.
func assertNoServerError(c servertest.Client, description any, method, path, body string, headers ...string) servertest.Response {
	t := c.Server.T
	t.Helper()
	c.Server.Clock.Advance(time.Second)
	require.NoError(t, c.Server.DB.Exec("DELETE FROM quota_usages").Error)
	result := c.Send(method, path, strings.ReplaceAll(body, uniqueMarker, uuid.NewString()), headers...)
	if result.Status >= 500 || result.Status == http.StatusTooManyRequests {
		t.Errorf("%s %.80s with %v: status is %d, body is %s", method, path, description, result.Status, result.Body)
	}
	return result
}

func TestInvalidJSONMembersCauseNoServerError(t *testing.T) {
	forEachEndpoint(t, func(target endpoint) {
		if schema := target.findBodySchema("application/json"); schema != nil {
			for _, body := range listMutations(buildExample("", schema)) {
				assertNoServerError(target.caller, body, target.method, target.buildURL(nil), body.document)
			}
		}
	})
}

func TestInvalidParametersCauseNoServerError(t *testing.T) {
	forEachEndpoint(t, func(target endpoint) {
		for _, parameter := range target.Parameters {
			for _, text := range invalidTexts {
				path := target.buildURL(map[string]string{parameter.Value.Name: text})
				assertNoServerError(target.caller, parameter.Value.Name, target.method, path, "")
			}
		}
	})
}

func TestInvalidHeadersCauseNoServerError(t *testing.T) {
	forEachEndpoint(t, func(target endpoint) {
		for _, name := range []string{
			"Authorization", "Content-Type", "Content-Encoding", "Accept-Encoding", "If-None-Match", "Range",
			"X-Forwarded-For", "X-Request-ID", "Sec-WebSocket-Protocol",
		} {
			for _, value := range []string{"Bearer a\xff.\xc0.b", "bytes=9-1", ",;=q=1e999", strings.Repeat("a", 5000)} {
				assertNoServerError(target.caller, name, target.method, target.buildURL(nil), "{}", name, value)
			}
		}
	})
}

func TestInvalidFormFieldsCauseNoServerError(t *testing.T) {
	const mediaType = "application/x-www-form-urlencoded"
	forEachEndpoint(t, func(target endpoint) {
		schema := target.findBodySchema(mediaType)
		if schema == nil {
			return
		}
		for invalidName := range schema.Properties {
			for _, text := range invalidTexts {
				form := url.Values{}
				for name, property := range schema.Properties {
					form.Set(name, fmt.Sprint(buildExample(name, property.Value)))
				}
				form.Set(invalidName, text)
				assertNoServerError(target.caller, invalidName, target.method, target.buildURL(nil), form.Encode(), "Content-Type", mediaType)
			}
		}
	})
}

func TestInvalidUploadsAreRefused(t *testing.T) {
	forEachEndpoint(t, func(target endpoint) {
		if target.findBodySchema("multipart/form-data") == nil {
			return
		}
		for _, text := range append([]string{"PK\x03\x04", "\xff\xfe\x00", "\"\n", "--a\r\n\r\n"}, invalidTexts...) {
			asFile := target.caller.UploadFile(target.pathTemplate, []byte(text), "type", "audio")
			asForm := target.caller.Send(target.method, target.pathTemplate, text, "Content-Type", "multipart/form-data; boundary=a")
			assert.Equal(t, []int{4, 4}, []int{asFile.Status / 100, asForm.Status / 100}, "%s with %.40q", target.pathTemplate, text)
		}
	})
}

func TestOversizedBodyIsRefusedByEveryOperation(t *testing.T) {
	forEachEndpoint(t, func(target endpoint) {
		connection, err := net.Dial("tcp", strings.TrimPrefix(target.caller.Server.BaseURL, "http://"))
		require.NoError(t, err)
		defer func() { _ = connection.Close() }()

		_, err = fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: moyna.test\r\nContent-Length: 100000000\r\n\r\n", target.method, target.buildURL(nil))
		require.NoError(t, err)

		result, err := http.ReadResponse(bufio.NewReader(connection), nil)
		require.NoError(t, err)
		defer func() { _ = result.Body.Close() }()
		assert.Equal(t, http.StatusRequestEntityTooLarge, result.StatusCode, target.OperationID)
	})
}
