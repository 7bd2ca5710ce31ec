package catalog_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"path"
	"slices"
	"testing"
	"testing/fstest"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

func FuzzLoadAcceptsOnlyWellFormedFiles(f *testing.F) {
	validDirectory := catalogtest.BuildDirectory()
	names := slices.DeleteFunc(slices.Sorted(maps.Keys(validDirectory)), func(name string) bool {
		return catalog.MediaTypes[path.Ext(name)] != ""
	})
	for index, name := range names {
		f.Add(uint8(index), validDirectory[name].Data)
		f.Add(uint8(index), append(slices.Clone(validDirectory[name].Data), ']'))
		f.Add(uint8(index), bytes.Replace(validDirectory[name].Data, []byte("া"), []byte("া\xff"), 1))
	}
	f.Fuzz(func(t *testing.T, nameIndex uint8, data []byte) {
		name := names[int(nameIndex)%len(names)]
		directory := fstest.MapFS{
			name: {Data: data}, "audio/ship.mp3": validDirectory["audio/ship.mp3"], "images/fair.png": validDirectory["images/fair.png"],
		}
		if _, problems := catalog.Load(directory); len(problems) > 0 {
			return
		}
		require.True(t, utf8.Valid(data), "%s is not UTF-8", name)
		require.True(t, path.Ext(name) != ".json" || json.Valid(bytes.TrimPrefix(data, []byte("\uFEFF"))), "%s is not JSON", name)
	})
}
