package httpserver

import (
	"fmt"
	"io"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"moyna/server/internal/apperror"
)

func TestUntranslatedOutageIsUnavailable(t *testing.T) {
	for name, cause := range map[string]error{"crash": io.ErrUnexpectedEOF, "full disk": &pgconn.PgError{Code: "53100"}} {
		assert.Equal(t, apperror.Unavailable, convertError(fmt.Errorf("read rows: %w", cause)).Code, name)
	}
}

func TestPauseHoldsAFullTableUnder200BytesASecond(t *testing.T) {
	assert.Equal(t, 36*time.Second, calculatePause(5270))
}
