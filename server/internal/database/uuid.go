package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec sends a uuid.UUID parameter as its 16 bytes. By default pgx formats it as text, fails to
// encode that as binary, and parses it again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func registerUUIDCodec(typeMap *pgtype.Map) {
	typeMap.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
}

// PlanEncode implements pgtype.Codec.
func (codec uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidEncodePlan{}
	}
	return codec.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode implements pgtype.EncodePlan.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	id := value.(uuid.UUID)
	return append(buffer, id[:]...), nil
}
