package progress

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/calendar"
)

func parseNoon(date string) time.Time {
	day, err := time.ParseInLocation(time.DateOnly, date, calendar.Dhaka)
	if err != nil {
		panic(err)
	}
	return day.Add(12 * time.Hour)
}

func TestCompletionTimesAreCorrected(t *testing.T) {
	now := parseNoon("2026-09-03")
	trueDates := []string{"2026-09-01", "2026-09-02", "2026-09-03"}
	for _, testCase := range []struct {
		name        string
		deviceDates []string
		sentDate    string
	}{
		{"right clock", trueDates, "2026-09-03"},
		{"30 days ahead", []string{"2026-10-01", "2026-10-02", "2026-10-03"}, "2026-10-03"},
		{"30 days behind", []string{"2026-08-02", "2026-08-03", "2026-08-04"}, "2026-08-04"},
		{"one day ahead", []string{"2026-09-02", "2026-09-03", "2026-09-04"}, "2026-09-04"},
		{"in 1970 throughout", []string{"1970-01-02", "1970-01-03", "1970-01-04"}, "1970-01-04"},
		{"30 days ahead, and set right before the upload", []string{"2026-10-01", "2026-10-02", "2026-10-03"}, "2026-09-03"},
		{"in 1970, and set right before the upload", []string{"1970-01-02", "1970-01-03", "1970-01-04"}, "2026-09-03"},
		{"reset to 1970 before the upload", trueDates, "1970-01-01"},
		{"reset to 1970 before the last attempt", []string{"2026-09-01", "2026-09-02", "1970-01-02"}, "1970-01-02"},
		{"moved back a day before the upload", trueDates, "2026-09-02"},
		{"moved a year ahead before the upload", trueDates, "2027-09-03"},
		{"moved a year ahead before the last attempt, and back", []string{"2026-09-01", "2026-09-02", "2027-09-03"}, "2026-09-03"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			var attempts []attempt
			for _, date := range testCase.deviceDates {
				attempts = append(attempts, attempt{CompletedAt: parseNoon(date)})
			}

			correctCompletionTimes(attempts, parseNoon(testCase.sentDate), now)

			var dates []string
			for _, row := range attempts {
				dates = append(dates, calendar.FormatDate(row.CompletedAt))
			}
			assert.Equal(t, trueDates, dates)
		})
	}
}

func TestSlowUploadDoesNotMoveAnAttemptPastMidnight(t *testing.T) {
	completedAt := time.Date(2026, time.September, 2, 23, 59, 55, 0, calendar.Dhaka)
	attempts := []attempt{{CompletedAt: completedAt}}

	correctCompletionTimes(attempts, completedAt, completedAt.Add(14*time.Second))

	assert.Equal(t, "2026-09-02", calendar.FormatDate(attempts[0].CompletedAt))
}
