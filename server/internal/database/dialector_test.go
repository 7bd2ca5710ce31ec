package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
)

// runBeforeUserInsert makes PostgreSQL run statement whenever a user is created.
func runBeforeUserInsert(server *servertest.Server, statement string) {
	require.NoError(server.T, server.DB.Exec(`
		CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN `+statement+`; RETURN NEW; END $$;
		CREATE TRIGGER inject_fault BEFORE INSERT ON users FOR EACH ROW EXECUTE FUNCTION inject_fault()`).Error)
}

func TestFullDiskIsUnavailable(t *testing.T) {
	server := servertest.Start(t)
	runBeforeUserInsert(server, "RAISE disk_full")

	server.ConnectAnonymously().Send("POST", "/auth/guest", nil).AssertError(503, "unavailable")
}

func TestConnectionLostInATransactionIsUnavailable(t *testing.T) {
	server := servertest.Start(t)
	runBeforeUserInsert(server, "PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(1)")

	server.ConnectAnonymously().Send("POST", "/auth/guest", nil).AssertError(503, "unavailable")
}
