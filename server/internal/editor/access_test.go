package editor_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
)

func TestEveryEditorEndpointRefusesLearners(t *testing.T) {
	server := servertest.Start(t)
	learners := []servertest.Client{server.CreateGuest(), server.SignIn(servertest.RinaEmail)}

	endpointCount := 0
	for path, pathItem := range servertest.LoadContract().Paths.Map() {
		if !strings.HasPrefix(path, "/editor/") {
			continue
		}
		for method := range pathItem.Operations() {
			endpointCount++
			for _, learner := range learners {
				learner.Send(method, path, servertest.Object{}).AssertError(403, "editor_required")
			}
		}
	}
	assert.GreaterOrEqual(t, endpointCount, 20)
}

func TestRevokedEditorIsRefusedAtOnce(t *testing.T) {
	server := servertest.Start(t)
	editor := server.SignInAsEditor()

	require.NoError(t, server.Accounts.RevokeEditorRole(t.Context(), servertest.EditorEmail))

	editor.Send("GET", "/editor/dashboard", nil).AssertError(403, "editor_required")
}

func TestDeletedEditorLeavesAnonymousPublications(t *testing.T) {
	server := servertest.StartWithContent(t)
	editor := server.SignInAsEditor()
	changeBookMeaning(editor, "publish", "বই")

	editor.Send("DELETE", "/account", nil).RequireStatus(204)

	assert.Empty(t, server.ListTablesContaining(editor.User.ID.String()))
	assert.Nil(t, server.SignInAsEditor().FetchItem("word", "book:noun").Publications[0].EditorEmail)
}

func TestConsoleBuildIsServedWithASecurityPolicy(t *testing.T) {
	server := servertest.Start(t)
	server.Config.HTTP.ConsoleDirectory = t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(server.Config.HTTP.ConsoleDirectory, "index.html"), []byte("<title>Moyna</title>"), 0o600))
	anonymous := server.StartReplica().ConnectAnonymously()

	for _, path := range []string{"/console", "/console/"} {
		page := anonymous.Send("GET", path, nil).RequireStatus(200)
		assert.Equal(t, "<title>Moyna</title>", string(page.Body))
		assert.Contains(t, page.Header.Get("Content-Security-Policy"), "default-src 'self'")
	}
}
