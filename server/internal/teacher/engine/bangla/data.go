package bangla

import (
	"embed"
	"encoding/json"
	"fmt"
)

// The app's dictionary search imports the same files, and both test against data/vectors.json.
//
//go:embed data/endings.json data/pronunciation.json data/romanisation.json data/verbs.json
var dataFiles embed.FS

// mustDecodeData panics on a malformed file, which is a build error that every test reveals.
func mustDecodeData[Data any](fileName string) Data {
	var data Data
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err == nil {
		err = json.Unmarshal(content, &data)
	}
	if err != nil {
		panic(fmt.Errorf("decode embedded file %s: %w", fileName, err))
	}
	return data
}
