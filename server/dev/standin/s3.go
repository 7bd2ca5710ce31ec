package standin

import (
	"errors"
	"fmt"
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
	if directory, err = filepath.Abs(directory); err != nil {
		return storage.Config{}, nil, err
	}
	objectPath, metadataPath := filepath.Join(directory, "objects"), filepath.Join(directory, "metadata")
	if err := errors.Join(os.MkdirAll(objectPath, 0o750), os.MkdirAll(metadataPath, 0o750)); err != nil {
		return storage.Config{}, nil, err
	}
	backend, err := s3afero.SingleBucket(bucketName,
		afero.NewBasePathFs(afero.NewOsFs(), objectPath), afero.NewBasePathFs(afero.NewOsFs(), metadataPath))
	if err != nil {
		return storage.Config{}, nil, fmt.Errorf("open S3 stand-in in directory=%s: %w", directory, err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	return storage.Config{
		Endpoint: server.URL, Region: "local", Bucket: bucketName, AccessKeyID: "local", SecretAccessKey: "local",
	}, server.Close, nil
}
