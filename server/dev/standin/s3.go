package standin

import (
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/spf13/afero"

	"moyna/server/internal/storage"
)

const bucketName = "moyna"

// StartS3 serves one bucket from directory on a loopback port, until stop is called.
func StartS3(directory string) (config storage.Config, stop func(), err error) {
	handler, err := NewS3Handler(directory)
	if err != nil {
		return storage.Config{}, nil, err
	}
	server := httptest.NewServer(handler)
	return BuildStorageConfig(server.URL), server.Close, nil
}

// NewS3Handler returns an S3 API with one bucket, which is stored in directory.
func NewS3Handler(directory string) (http.Handler, error) {
	directory, err := filepath.Abs(directory)
	if err != nil {
		return nil, err
	}
	objectPath, metadataPath := filepath.Join(directory, "objects"), filepath.Join(directory, "metadata")
	if err := errors.Join(os.MkdirAll(objectPath, 0o750), os.MkdirAll(metadataPath, 0o750)); err != nil {
		return nil, err
	}
	backend, err := s3afero.SingleBucket(bucketName,
		afero.NewBasePathFs(afero.NewOsFs(), objectPath), afero.NewBasePathFs(afero.NewOsFs(), metadataPath))
	if err != nil {
		return nil, fmt.Errorf("open S3 stand-in in directory=%s: %w", directory, err)
	}
	return gofakes3.New(backend).Server(), nil
}

// BuildStorageConfig returns the settings for an S3 handler that is served at endpoint.
func BuildStorageConfig(endpoint string) storage.Config {
	return storage.Config{Endpoint: endpoint, Region: "local", Bucket: bucketName, AccessKeyID: "local", SecretAccessKey: "local"}
}
