package content

import (
	"context"
	"fmt"
	"io/fs"
	"path"

	"moyna/server/internal/catalog"
)

const mediaURLPrefix = "/media/"

// uploadMedia stores each referenced file under its hash and replaces the reference with its URL.
// It returns the file sizes by URL.
func (service *Service) uploadMedia(
	ctx context.Context, directory fs.FS, references []catalog.MediaReference,
) (map[string]int, error) {
	storedKeys, err := service.Bucket.ListKeys(ctx)
	if err != nil {
		return nil, err
	}
	byteCounts := map[string]int{}
	for _, reference := range references {
		body, err := fs.ReadFile(directory, *reference.Path)
		if err != nil {
			return nil, fmt.Errorf("%s: %s: %w", reference.File, reference.Row, err)
		}
		extension := path.Ext(*reference.Path)
		key := hashBytes(body) + extension
		if !storedKeys[key] {
			if err := service.Bucket.PutObject(ctx, key, catalog.MediaTypes[extension], body); err != nil {
				return nil, err
			}
			storedKeys[key] = true
		}
		*reference.Path = mediaURLPrefix + key
		byteCounts[*reference.Path] = len(body)
	}
	return byteCounts, nil
}
