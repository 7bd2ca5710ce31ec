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

// uploadMedia stores each file that source names under its hash, and replaces the name with its URL.
func (service *Service) uploadMedia(ctx context.Context, directory fs.FS, source catalog.Catalog) error {
	storedKeys, err := service.Bucket.ListKeys(ctx)
	if err != nil {
		return err
	}
	for _, entry := range source {
		byteCount := 0
		for _, field := range catalog.ListMediaFields(entry.Item) {
			body, err := fs.ReadFile(directory, *field.URL)
			if err != nil {
				return fmt.Errorf("%s: %s: %w", entry.Source, field.Path, err)
			}
			extension := path.Ext(*field.URL)
			key := hashBytes(body) + extension
			if !storedKeys[key] {
				if err := service.Bucket.PutObject(ctx, key, catalog.MediaTypes[extension], body); err != nil {
					return err
				}
				storedKeys[key] = true
			}
			*field.URL, byteCount = mediaURLPrefix+key, byteCount+len(body)
		}
		if measured, isMeasured := entry.Item.(catalog.MeasuredItem); isMeasured {
			measured.SetMediaByteCount(byteCount)
		}
	}
	return nil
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
