package database_test

import (
	"cmp"
	"io"
	"math"
	"net"
	"net/url"
	"sync/atomic"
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

// cuttingProxy forwards to PostgreSQL. It closes a connection, as a crash does, once it has
// delivered remainingByteCount more bytes of responses.
type cuttingProxy struct {
	remainingByteCount atomic.Int64
}

func (proxy *cuttingProxy) forward(client net.Conn, postgresAddress string) {
	defer func() { _ = client.Close() }()
	postgres, err := net.Dial("tcp", postgresAddress)
	if err != nil {
		return
	}
	defer func() { _ = postgres.Close() }()
	go func() { _, _ = io.Copy(postgres, client) }()
	for buffer := make([]byte, 16); ; {
		byteCount, err := postgres.Read(buffer)
		if err != nil || proxy.remainingByteCount.Add(-int64(byteCount)) < 0 {
			return
		}
		_, _ = client.Write(buffer[:byteCount])
	}
}

func startReplicaBehindProxy(server *servertest.Server) (*servertest.Server, *cuttingProxy) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(server.T, err)
	server.T.Cleanup(func() { _ = listener.Close() })
	databaseURL, err := url.Parse(server.Config.DatabaseURL)
	require.NoError(server.T, err)
	postgresAddress := net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "5432"))
	proxy := &cuttingProxy{}
	proxy.remainingByteCount.Store(math.MaxInt32)
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forward(client, postgresAddress)
		}
	}()
	query := databaseURL.Query()
	query.Set("sslmode", "disable")
	databaseURL.Host, databaseURL.RawQuery = listener.Addr().String(), query.Encode()
	server.Config.DatabaseURL = databaseURL.String()
	return server.StartReplica(), proxy
}

func TestCrashAtAnyPointOfARequestIsUnavailable(t *testing.T) {
	replica, proxy := startReplicaBehindProxy(servertest.Start(t))
	learner := replica.AddLearners(10)[0]
	for name, send := range map[string]func() servertest.Response{
		"read": func() servertest.Response { return learner.Send("GET", "/league/week", nil) },
		"transaction": func() servertest.Response {
			return learner.Send("POST", "/attempts", servertest.Object{"attempts": []any{servertest.BuildAttempt(nil)}})
		},
	} {
		for byteCount, status := int64(0), 0; status != 200; byteCount += 48 {
			proxy.remainingByteCount.Store(math.MaxInt32)
			send().RequireStatus(200)
			proxy.remainingByteCount.Store(byteCount)

			status = send().Status

			require.Contains(t, []int{200, 503}, status, "%s, cut after byteCount=%d", name, byteCount)
		}
	}
}
