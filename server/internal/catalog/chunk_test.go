package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNewKindCannotUseAChunkPrefixThatInstalledAppsKnow(t *testing.T) {
	err := checkChunkID(&Kind{Collection: "readings"}, "unit-1-reading")

	assert.EqualError(t, err, `gives a chunk id that starts with "unit-", which is reserved for units`)
}
