package storage_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/standin"
	"moyna/server/internal/apperror"
	"moyna/server/internal/storage"
)

func TestFailedUploadHasTheCodeUnavailable(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	defer server.Close()

	err := storage.New(standin.BuildStorageConfig(server.URL)).PutObject(t.Context(), "clip.mp3", "audio/mpeg", []byte("ID3"))

	assert.True(t, apperror.HasCode(err, apperror.Unavailable), "error: %v", err)
}
