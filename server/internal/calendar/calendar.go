// Package calendar computes days and ISO weeks in Asia/Dhaka time.
package calendar

import (
	"fmt"
	"time"
)

// Day is the length of every Dhaka day, since Bangladesh has no daylight saving time.
const Day = 24 * time.Hour

// Dhaka is UTC+6.
var Dhaka = time.FixedZone("Asia/Dhaka", 6*60*60)

// Clock returns the current instant.
type Clock func() time.Time

// ReadSystemClock returns the time in UTC at millisecond precision, as the app represents it.
func ReadSystemClock() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}

// FormatDate returns the Dhaka date of instant as YYYY-MM-DD.
func FormatDate(instant time.Time) string {
	return instant.In(Dhaka).Format(time.DateOnly)
}

// GetDayStart returns the Dhaka midnight at or before instant.
func GetDayStart(instant time.Time) time.Time {
	year, month, day := instant.In(Dhaka).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Dhaka).UTC()
}

// Clamp limits an instant from a device's clock to the range from the Unix epoch to latest.
func Clamp(instant, latest time.Time) time.Time {
	return time.UnixMilli(min(max(instant.UnixMilli(), 0), latest.UnixMilli())).UTC()
}

// Week runs from Monday 00:00 in Dhaka until the next.
type Week struct {
	ID    string
	Start time.Time
	End   time.Time
}

// GetWeek returns the week that contains instant.
func GetWeek(instant time.Time) Week {
	localTime := instant.In(Dhaka)
	year, number := localTime.ISOWeek()
	daysSinceMonday := (int(localTime.Weekday()) + 6) % 7
	start := GetDayStart(instant).AddDate(0, 0, -daysSinceMonday)
	return Week{ID: fmt.Sprintf("%d-W%02d", year, number), Start: start, End: start.Add(7 * Day)}
}

// GetPrevious returns the week before this one.
func (week Week) GetPrevious() Week {
	return GetWeek(week.Start.Add(-Day))
}
