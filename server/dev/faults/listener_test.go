package faults

import (
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/standin"
)

// localServer runs in the test's process, and can be stopped and started again on the same address.
type localServer struct {
	t       *testing.T
	address *net.TCPAddr
	// serve starts serving listener, and returns what stops it.
	serve  func(listener net.Listener) io.Closer
	closer io.Closer
}

func startLocalServer(t *testing.T, serve func(listener net.Listener) io.Closer) *localServer {
	server := &localServer{t: t, address: reserveAddress(t), serve: serve}
	server.start()
	t.Cleanup(server.stop)
	return server
}

func (server *localServer) start() {
	waitUntil(server.t, "the address is free", func() error {
		listener, err := net.ListenTCP("tcp", server.address)
		if err == nil {
			server.closer = server.serve(listener)
		}
		return err
	})
}

func (server *localServer) stop() {
	_ = server.closer.Close()
}

func startSMTP(t *testing.T, messages chan<- string) *localServer {
	return startLocalServer(t, func(listener net.Listener) io.Closer {
		go standin.ServeSMTP(listener, messages)
		return listener
	})
}

func startS3(t *testing.T) *localServer {
	handler, err := standin.NewS3Handler(t.TempDir())
	require.NoError(t, err)
	return startLocalServer(t, func(listener net.Listener) io.Closer {
		server := &http.Server{Handler: handler}
		go func() { _ = server.Serve(listener) }()
		return server
	})
}
