package faults

import (
	"errors"
	"os/exec"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"

	"moyna/server/internal/calendar"
)

type redisServer struct {
	*process
	client *redis.Client
	url    string
}

// startRedis starts a server that writes a snapshot only on SAVE, and loads it at each start.
func startRedis(t *testing.T) *redisServer {
	address, directory := reserveAddress(t), t.TempDir()
	server := &redisServer{client: redis.NewClient(&redis.Options{Addr: address.String()}), url: "redis://" + address.String()}
	t.Cleanup(func() { _ = server.client.Close() })
	server.process = startProcess(t, syscall.SIGKILL, func() *exec.Cmd {
		return exec.Command("redis-server", "--bind", address.IP.String(), "--port", strconv.Itoa(address.Port), "--dir", directory, "--save", "")
	}, func() error { return server.client.Ping(t.Context()).Err() })
	return server
}

// waitForLeagueIndex returns once the reconciliation job has marked this week's index complete.
func (server *redisServer) waitForLeagueIndex() {
	ctx := server.t.Context()
	waitUntil(server.t, "the league index is complete", func() error {
		keys, err := server.client.Keys(ctx, "moyna-*:league:"+calendar.GetWeek(time.Now()).ID).Result()
		if len(keys) == 0 {
			return errors.Join(err, errors.New("the index does not exist"))
		}
		return server.client.ZScore(ctx, keys[0], "complete").Err()
	})
}
