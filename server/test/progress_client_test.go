package test

import (
	"time"

	"moyna/server/dev/servertest"
)

var earlierInstant = servertest.StartInstant.Add(-2 * time.Hour)
