package database

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/stretchr/testify/require"
)

func TestUUIDParameterIsEncodedWithoutAllocation(t *testing.T) {
	typeMap := pgtype.NewMap()
	registerUUIDCodec(typeMap)
	id := uuid.New()
	var parameter any = id
	buffer := make([]byte, 0, len(id))
	var err error

	allocationCount := testing.AllocsPerRun(10, func() {
		buffer, err = typeMap.Encode(pgtype.UUIDOID, pgtype.BinaryFormatCode, parameter, buffer[:0])
	})

	require.NoError(t, err)
	require.Equal(t, id[:], buffer)
	require.Zero(t, allocationCount)
}
