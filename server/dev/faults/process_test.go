package faults

import (
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// The ports are below the ephemeral range, so no outgoing connection takes one while its server is stopped.
const (
	firstPort = 20_000
	portCount = 12_000
)

const maxLoggedByteCount = 4000

var reservedPorts sync.Map

// reserveAddress returns a loopback address that is free and that no other test has received.
func reserveAddress(t *testing.T) *net.TCPAddr {
	for range 100 {
		address := &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: firstPort + rand.IntN(portCount)}
		if _, isReserved := reservedPorts.LoadOrStore(address.Port, true); isReserved {
			continue
		}
		if listener, err := net.ListenTCP("tcp", address); err == nil {
			require.NoError(t, listener.Close())
			return address
		}
	}
	t.Fatalf("no free port from %d to %d", firstPort, firstPort+portCount)
	return nil
}

// process is a child process that can be stopped and started again on the same address.
type process struct {
	t            *testing.T
	buildCommand func() *exec.Cmd
	checkReady   func() error
	log          *os.File
	command      *exec.Cmd
}

// startProcess stops the process with cleanupSignal when the test ends, and logs its output on failure.
func startProcess(t *testing.T, cleanupSignal syscall.Signal, buildCommand func() *exec.Cmd, checkReady func() error) *process {
	log, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	child := &process{t: t, buildCommand: buildCommand, checkReady: checkReady, log: log}
	t.Cleanup(func() {
		child.stop(cleanupSignal)
		_ = log.Close()
		if output, err := os.ReadFile(log.Name()); err == nil && t.Failed() {
			t.Logf("output of %s:\n%s", buildCommand(), output[max(len(output)-maxLoggedByteCount, 0):])
		}
	})
	child.start()
	return child
}

func (child *process) start() {
	command := child.buildCommand()
	command.Stdout, command.Stderr = child.log, child.log
	require.NoError(child.t, command.Start())
	child.command = command
	waitUntil(child.t, fmt.Sprintf("%s is ready", command.Path), child.checkReady)
}

// stop returns after the process has exited.
func (child *process) stop(signal syscall.Signal) {
	if child.command == nil {
		return
	}
	require.NoError(child.t, child.command.Process.Signal(signal))
	// The exit status only reflects the signal.
	_ = child.command.Wait()
	child.command = nil
}
