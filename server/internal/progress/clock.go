package progress

import (
	"slices"
	"time"

	"moyna/server/internal/calendar"
)

// Times are Unix milliseconds here, since a time.Duration overflows at 292 years.
const (
	// clockToleranceMs is well above the time that a request takes on 2G.
	clockToleranceMs = int64(5 * time.Minute / time.Millisecond)
	// minForwardJumpMs is the shortest gap between attempts that is read as a change of the clock.
	minForwardJumpMs = int64(7 * calendar.Day / time.Millisecond)
)

// A phone whose battery ran flat can restart with a date long before the app existed.
var earliestPlausibleMs = time.Date(2026, time.January, 1, 0, 0, 0, 0, calendar.Dhaka).UnixMilli()

// measureClockOffsetMs returns what to add to the device's clock, or 0 if it is about right.
func measureClockOffsetMs(sentAt, now time.Time) int64 {
	offsetMs := now.UnixMilli() - sentAt.UnixMilli()
	if max(offsetMs, -offsetMs) <= clockToleranceMs {
		return 0
	}
	return offsetMs
}

// correctCompletionTimes converts attempts, in the order played, from the device's clock to the
// server's. It walks back from the upload, and revises the offset wherever the clock was changed.
func correctCompletionTimes(attempts []attempt, sentAt, now time.Time) {
	offsetMs := measureClockOffsetMs(sentAt, now)
	nextDeviceMs, nextServerMs := sentAt.UnixMilli(), now.UnixMilli()
	for index, row := range slices.Backward(attempts) {
		deviceMs := row.CompletedAt.UnixMilli()
		wasMovedBack := deviceMs > nextDeviceMs+clockToleranceMs
		wasMovedForward := offsetMs <= -minForwardJumpMs && deviceMs <= nextServerMs
		if wasMovedBack || wasMovedForward {
			offsetMs = 0
		}
		// An impossible time is moved up to the next attempt. Earlier ones follow, so days stay consecutive.
		if serverMs := deviceMs + offsetMs; serverMs < earliestPlausibleMs || serverMs > now.UnixMilli()+clockToleranceMs {
			offsetMs = nextServerMs - deviceMs
		}
		nextDeviceMs, nextServerMs = deviceMs, deviceMs+offsetMs
		attempts[index].CompletedAt = time.UnixMilli(nextServerMs)
	}
}
