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

// MediaReference is a field that names a file in the content directory. Path points into the catalog.
type MediaReference struct {
	File  string
	Row   string
	Field string
	Path  *string
}

// ListMediaReferences returns every audioUrl and imageUrl that is set.
func (catalog Catalog) ListMediaReferences() []MediaReference {
	var references []MediaReference
	addExercises := func(file string, exercises []Exercise) {
		for _, exercise := range exercises {
			references = append(references, MediaReference{file, exercise.ID, "audioUrl", exercise.AudioURL})
		}
	}
	for _, unit := range catalog.Units {
		addExercises(unit.File, unit.Item.ListExercises())
	}
	for _, topic := range catalog.GrammarTopics {
		addExercises(topic.File, topic.Item.Exercises)
	}
	for index := range catalog.ListeningItems {
		item := &catalog.ListeningItems[index]
		references = append(references, MediaReference{item.File, item.Row, "audioUrl", &item.Item.AudioURL})
	}
	for _, campaign := range catalog.AdCampaigns {
		references = append(references, MediaReference{campaign.File, campaign.Row, "imageUrl", campaign.Item.ImageURL})
	}
	return slices.DeleteFunc(references, func(reference MediaReference) bool { return reference.Path == nil })
}

func findMediaProblems(directory fs.FS, references []MediaReference) []Problem {
	var problems []Problem
	for _, reference := range references {
		if err := checkMediaFile(directory, *reference.Path); err != nil {
			problems = append(problems, Problem{reference.File, reference.Row, reference.Field, err.Error()})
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
