package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/jobs"
)

func TestEveryJobRunsThroughTheQueueAtStartUp(t *testing.T) {
	server := servertest.StartWithContent(t)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Second)
	defer cancel()
	allJobs := server.ListJobs()
	results := make(chan error, 10*len(allJobs))
	for index, job := range allJobs {
		allJobs[index].Run = func(ctx context.Context) error {
			results <- job.Run(ctx)
			return nil
		}
	}
	stopped := make(chan error, 1)

	go func() { stopped <- jobs.Run(ctx, server.Redis, allJobs) }()

	for range allJobs {
		select {
		case err := <-results:
			require.NoError(t, err)
		case err := <-stopped:
			t.Fatalf("jobs.Run returned before every job ran: %v", err)
		}
	}
	cancel()
	require.NoError(t, <-stopped)
}
