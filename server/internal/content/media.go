package content

import (
	"bytes"
	"context"
	"fmt"
	"io/fs"
	"path"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"moyna/server/internal/apperror"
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

// StoreMedia stores a file whose content is of mediaClass, "audio" or "image", and returns its URL.
func (service *Service) StoreMedia(ctx context.Context, mediaClass string, body []byte) (string, error) {
	detected := mimetype.Detect(body)
	extension := detected.Extension()
	// Android's recorders write M4A files whose header is that of an MP4 video.
	if extension == ".mp4" && hasTrack(body, "soun") && !hasTrack(body, "vide") {
		extension = ".m4a"
	}
	if !isMediaClass(extension, mediaClass) {
		return "", apperror.New(apperror.UnsupportedMediaType,
			"the file's content is %s, expected MP3 or M4A for a recording and PNG, JPEG or WebP for an image", detected)
	}
	key := hashBytes(body) + extension
	return mediaURLPrefix + key, service.Bucket.PutObject(ctx, key, catalog.MediaTypes[extension], body)
}

// MeasureMedia returns the size of the file at url. The code is NotFound unless it is a stored file of mediaClass.
func (service *Service) MeasureMedia(ctx context.Context, mediaClass, url string) (byteCount int, err error) {
	key, hasPrefix := strings.CutPrefix(url, mediaURLPrefix)
	if !hasPrefix || path.Base(key) != key || !isMediaClass(path.Ext(key), mediaClass) {
		return 0, apperror.New(apperror.NotFound, "%q is not an uploaded %s file", url, mediaClass)
	}
	object, err := service.Bucket.GetObject(ctx, key, "")
	return len(object.Body), err
}

// hasTrack reports whether an MP4 file has a handler box of handlerType.
func hasTrack(body []byte, handlerType string) bool {
	return bytes.Contains(body, []byte("hdlr\x00\x00\x00\x00\x00\x00\x00\x00"+handlerType))
}

func isMediaClass(extension, mediaClass string) bool {
	return strings.HasPrefix(catalog.MediaTypes[extension], mediaClass+"/")
}
