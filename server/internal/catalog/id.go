package catalog

import (
	"errors"
	"regexp"
	"strings"
)

const maxSlugLength = 60

var slugTokenPattern = regexp.MustCompile(`[a-z0-9]+`)

// deriveID returns publishedID if it is set, and otherwise prefix and a slug of text.
func deriveID(publishedID, prefix, text string) (string, error) {
	if publishedID != "" {
		return publishedID, nil
	}
	slug := strings.Join(slugTokenPattern.FindAllString(strings.ToLower(text), -1), "-")
	if slug == "" {
		return "", errors.New("needs English text before the item can be saved")
	}
	return prefix + strings.TrimSuffix(slug[:min(len(slug), maxSlugLength)], "-"), nil
}
