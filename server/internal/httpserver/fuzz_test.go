package httpserver

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzForwardedByteRangeIsOneNumericRange(f *testing.F) {
	for _, seed := range []string{"bytes=0-3", "bytes=4-", "bytes=-4", "bytes=-", "bytes=0-1,3-4", "bytes=০-৩", "bytes=0-1\n", "bytes=99999999999999999999-"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, header string) {
		byteRange := singleRangePattern.FindString(header)
		if byteRange == "" {
			return
		}
		require.Equal(t, header, byteRange)
		require.NotEqual(t, "bytes=-", byteRange)
		bounds := strings.Split(strings.TrimPrefix(byteRange, "bytes="), "-")
		require.Len(t, bounds, 2)
		for _, bound := range bounds {
			_, err := strconv.ParseInt("0"+bound, 10, 64)
			require.NoError(t, err)
		}
	})
}
