package catalog

import (
	"fmt"
	"io/fs"
	"maps"
	"path"
	"slices"
)

// MaxMediaByteCount is the size limit of a clip or image.
const MaxMediaByteCount = 2 << 20

// MediaTypes maps each allowed file extension to its media type.
var MediaTypes = map[string]string{
	".mp3": "audio/mpeg", ".m4a": "audio/mp4", ".png": "image/png", ".jpg": "image/jpeg", ".webp": "image/webp",
}

func findMediaProblems(directory fs.FS, item Item) []Problem {
	var problems []Problem
	for _, field := range ListMediaFields(item) {
		if err := checkMediaFile(directory, *field.URL); err != nil {
			problems = append(problems, Problem{Field: field.Path, Message: err.Error()})
		}
	}
	return problems
}

func checkMediaFile(directory fs.FS, file string) error {
	if MediaTypes[path.Ext(file)] == "" {
		return fmt.Errorf("%q must end in one of %v", file, slices.Sorted(maps.Keys(MediaTypes)))
	}
	info, err := fs.Stat(directory, file)
	if err != nil {
		return err
	}
	if info.Size() == 0 || info.Size() > MaxMediaByteCount {
		return fmt.Errorf("%q has %d bytes, expected 1 to %d", file, info.Size(), MaxMediaByteCount)
	}
	return nil
}
