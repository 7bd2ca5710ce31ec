package recordsync_test

import (
	"compress/zlib"
	"strings"
	"testing"

	"moyna/server/dev/servertest"
)

const emptyRequest = `{"deviceId": "00000000-0000-4000-8000-000000000001", "cursor": 0}`

func deflateText(text string) string {
	var body strings.Builder
	writer := zlib.NewWriter(&body)
	_, _ = writer.Write([]byte(text))
	_ = writer.Close()
	return body.String()
}

func sendDeflated(t *testing.T, method, path, body string) servertest.Response {
	return servertest.Start(t).SignIn(servertest.RinaEmail).Send(method, path, body, "Body-Encoding", "deflate")
}

func TestDeflatedBodyIsAccepted(t *testing.T) {
	sendDeflated(t, "POST", "/records", deflateText(emptyRequest)).RequireStatus(200)
}

func TestBodyThatInflatesBeyondTheLimitIsRefused(t *testing.T) {
	sendDeflated(t, "POST", "/records", deflateText(emptyRequest+strings.Repeat(" ", 600_000))).AssertError(400, "invalid_request")
}

func TestBodyThatIsNotDeflatedIsRefused(t *testing.T) {
	sendDeflated(t, "POST", "/records", emptyRequest).AssertError(400, "invalid_request")
}

func TestOtherOperationsRefuseADeflatedBody(t *testing.T) {
	sendDeflated(t, "PATCH", "/account", deflateText(`{"displayName": "Rina"}`)).AssertError(415, "unsupported_media_type")
}
