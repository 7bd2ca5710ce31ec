package subscription

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStatusMatchesTheVectorsSharedWithTheApp(t *testing.T) {
	data, err := os.ReadFile("../../testdata/subscription-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		ExpiresAt, Now time.Time
		IsRevoked      bool
		Status         Status
	}
	require.NoError(t, json.Unmarshal(data, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		row := purchase{ExpiresAt: vector.ExpiresAt, IsRevoked: vector.IsRevoked}
		assert.Equal(t, vector.Status, row.deriveStatus(vector.Now), vector)
	}
}
