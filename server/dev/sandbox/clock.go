package sandbox

import (
	"sync/atomic"
	"time"
)

// Clock is a manual clock that is safe for concurrent use.
type Clock struct {
	unixMilliseconds atomic.Int64
}

// NewClock returns a clock that is stopped at instant.
func NewClock(instant time.Time) *Clock {
	clock := &Clock{}
	clock.Set(instant)
	return clock
}

// Now is a calendar.Clock.
func (clock *Clock) Now() time.Time {
	return time.UnixMilli(clock.unixMilliseconds.Load()).UTC()
}

// Set moves the clock to instant.
func (clock *Clock) Set(instant time.Time) {
	clock.unixMilliseconds.Store(instant.UnixMilli())
}

// Advance moves the clock forward.
func (clock *Clock) Advance(duration time.Duration) {
	clock.unixMilliseconds.Add(duration.Milliseconds())
}
