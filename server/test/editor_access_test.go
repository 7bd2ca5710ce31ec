package test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryEditorEndpointRefusesLearners(t *testing.T) {
	server := startServer(t)
	learners := []client{server.createGuest(), server.signIn(rinaEmail)}

	endpointCount := 0
	for path, pathItem := range loadContract().Paths.Map() {
		if !strings.HasPrefix(path, "/editor/") {
			continue
		}
		for method := range pathItem.Operations() {
			endpointCount++
			for _, learner := range learners {
				learner.send(method, path, object{}).assertError(403, "editor_required")
			}
		}
	}
	assert.GreaterOrEqual(t, endpointCount, 20)
}

func TestRevokedEditorIsRefusedAtOnce(t *testing.T) {
	server := startServer(t)
	editor := server.signInAsEditor()

	require.NoError(t, server.Accounts.RevokeEditorRole(t.Context(), editorEmail))

	editor.send("GET", "/editor/dashboard", nil).assertError(403, "editor_required")
}

func TestDeletedEditorLeavesAnonymousPublications(t *testing.T) {
	server := startServerWithContent(t)
	editor := server.signInAsEditor()
	editor.changeBookMeaning("publish", "বই")

	editor.send("DELETE", "/account", nil).requireStatus(204)

	assert.Empty(t, server.listTablesContaining(editor.user.ID.String()))
	assert.Nil(t, server.signInAsEditor().fetchItem("word", "book:noun").Publications[0].EditorEmail)
}

func TestConsoleBuildIsServedWithASecurityPolicy(t *testing.T) {
	server := startServer(t)
	server.Config.HTTP.ConsoleDirectory = t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(server.Config.HTTP.ConsoleDirectory, "index.html"), []byte("<title>Moyna</title>"), 0o600))
	anonymous := server.startReplica().connectAnonymously()

	for _, path := range []string{"/console", "/console/"} {
		page := anonymous.send("GET", path, nil).requireStatus(200)
		assert.Equal(t, "<title>Moyna</title>", string(page.body))
		assert.Contains(t, page.header.Get("Content-Security-Policy"), "default-src 'self'")
	}
}
