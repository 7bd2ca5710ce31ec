// Package sandbox runs a server on a throwaway database, Redis namespace and bucket, for tests and benchmarks.
package sandbox

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"
	"net/url"
	"os"
	"slices"
	"strings"

	"moyna/server/dev/standin"
	"moyna/server/internal/app"
)

// Sandbox is a migrated, empty installation.
type Sandbox struct {
	*app.App
	Config app.Config

	cleanups []func() error
}

// Open creates a sandbox on the servers of DATABASE_URL and REDIS_URL. The caller must call Destroy.
func Open(ctx context.Context, adapters app.Adapters) (*Sandbox, error) {
	sandbox := &Sandbox{}
	if err := sandbox.createResources(ctx, adapters); err != nil {
		return nil, errors.Join(err, sandbox.Destroy())
	}
	return sandbox, nil
}

func (sandbox *Sandbox) createResources(ctx context.Context, adapters app.Adapters) error {
	databaseURL, err := url.Parse(standin.GetDatabaseURL())
	if err != nil {
		return errors.New("DATABASE_URL is not a valid URL")
	}
	databaseURL.Path = "/moyna_sandbox_" + strings.ToLower(rand.Text())
	if err := standin.CreateDatabase(ctx, databaseURL.String()); err != nil {
		return err
	}
	sandbox.addCleanup(func() error { return standin.DropDatabase(context.Background(), databaseURL.String()) })

	directory, err := os.MkdirTemp("", "moyna-s3-")
	if err != nil {
		return err
	}
	sandbox.addCleanup(func() error { return os.RemoveAll(directory) })
	storageConfig, stopS3, err := standin.StartS3(directory)
	if err != nil {
		return err
	}
	sandbox.addCleanup(func() error { stopS3(); return nil })

	sandbox.Config = standin.BuildConfig(databaseURL.String(), storageConfig)
	if sandbox.App, err = app.Open(ctx, sandbox.Config, adapters); err != nil {
		return err
	}
	sandbox.addCleanup(sandbox.Close)
	sandbox.addCleanup(func() error { return sandbox.FlushRedis(context.Background()) })
	return nil
}

// StartReplica serves replica, without jobs, on a loopback port until Destroy. It returns the base URL.
func (sandbox *Sandbox) StartReplica(replica *app.App) (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- replica.Serve(ctx, listener) }()
	sandbox.addCleanup(func() error { cancel(); return <-result })
	return "http://" + listener.Addr().String(), nil
}

// FlushRedis deletes this sandbox's keys, including asynq's, and no others.
func (sandbox *Sandbox) FlushRedis(ctx context.Context) error {
	keys := sandbox.Redis.Scan(ctx, 0, "*"+sandbox.Redis.Namespace+"*", 1000).Iterator()
	for keys.Next(ctx) {
		if err := sandbox.Redis.Unlink(ctx, keys.Val()).Err(); err != nil {
			return fmt.Errorf("delete Redis key=%s: %w", keys.Val(), err)
		}
	}
	return errors.Join(keys.Err(), sandbox.Redis.SRem(ctx, "asynq:queues", sandbox.Redis.Namespace).Err())
}

// Destroy stops the replicas and deletes everything that the sandbox created.
func (sandbox *Sandbox) Destroy() error {
	var errs []error
	for _, cleanup := range slices.Backward(sandbox.cleanups) {
		errs = append(errs, cleanup())
	}
	return errors.Join(errs...)
}

func (sandbox *Sandbox) addCleanup(cleanup func() error) {
	sandbox.cleanups = append(sandbox.cleanups, cleanup)
}
