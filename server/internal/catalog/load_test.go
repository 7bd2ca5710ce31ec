package catalog_test

import (
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

func TestFilesSavedWithAByteOrderMarkAndCRLFLoadUnchanged(t *testing.T) {
	expected, _ := catalog.Load(catalogtest.BuildDirectory())
	directory := catalogtest.BuildDirectory()
	for name, file := range directory {
		if catalog.MediaTypes[path.Ext(name)] == "" {
			file.Data = []byte("\uFEFF" + strings.ReplaceAll(string(file.Data), "\n", "\r\n"))
		}
	}

	actual, problems := catalog.Load(directory)

	assert.Empty(t, problems)
	assert.Equal(t, expected, actual)
}
