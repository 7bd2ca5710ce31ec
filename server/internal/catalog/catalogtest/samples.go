package catalogtest

import (
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
)

// LoadSamples returns the project's content directory and the first item of each kind in it.
func LoadSamples(t *testing.T) (directory fs.FS, samples catalog.Catalog) {
	_, sourcePath, _, _ := runtime.Caller(0)
	directory = os.DirFS(filepath.Join(filepath.Dir(sourcePath), "../../../../content"))
	for _, kind := range catalog.ListKinds() {
		files, err := fs.Glob(directory, kind.FilePattern)
		require.NoError(t, err)
		require.NotEmpty(t, files, "the content directory has no file of kind=%s", kind.Name)
		data, err := fs.ReadFile(directory, files[0])
		require.NoError(t, err)
		entries, err := kind.ParseFile(kind, files[0], data)
		require.NoError(t, err)
		samples = append(samples, entries[0])
	}
	return directory, samples
}
