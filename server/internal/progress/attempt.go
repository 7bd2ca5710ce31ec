package progress

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/catalog"
)

type attemptType string

const (
	typeLesson        attemptType = "lesson"
	typeUnitTest      attemptType = "unit_test"
	typeMistakesDrill attemptType = "mistakes_drill"
	typePractice      attemptType = "practice"
)

const (
	lessonBaseXP         = 10
	perfectLessonBonusXP = 5
	unitTestXP           = 20
	unitTestPassPercent  = 80
)

// A practice attempt with a total of 0 records only the day's goal.
var totalRangesByType = map[attemptType]struct{ min, max int }{
	typeLesson:        {1, 15},
	typeUnitTest:      {1, 15},
	typeMistakesDrill: {1, 20},
	typePractice:      {0, 200},
}

var (
	dailyGoals           = []int{10, 20, 30, 50}
	lessonIDPattern      = regexp.MustCompile(`^[a-z0-9-]{1,120}$`)
	practiceLabelPattern = regexp.MustCompile(`^\PC{1,120}$`)
	unitTestIDPattern    = regexp.MustCompile(`^unit-([1-9]\d*)-test$`)
)

type attempt struct {
	ID          uuid.UUID   `json:"id"`
	Type        attemptType `json:"type"`
	LessonID    *string     `json:"lessonId"`
	Correct     int         `json:"correct"`
	Total       int         `json:"total"`
	DailyGoalXP int         `json:"dailyGoalXp"`
	CompletedAt time.Time   `json:"completedAt"`
}

func (row attempt) calculateXP() int {
	switch row.Type {
	case typeLesson:
		if row.Correct == row.Total {
			return lessonBaseXP + row.Correct + perfectLessonBonusXP
		}
		return lessonBaseXP + row.Correct
	case typeUnitTest:
		if row.Correct*100 >= row.Total*unitTestPassPercent {
			return unitTestXP
		}
		return 0
	default:
		return row.Correct
	}
}

func (row attempt) isInCourse() bool {
	return row.Type == typeLesson || row.Type == typeUnitTest
}

// readAttemptID returns the id as the client wrote it, or "" if the item has no string id.
func readAttemptID(item json.RawMessage) string {
	var fields struct{ ID string }
	if json.Unmarshal(item, &fields) != nil {
		return ""
	}
	return fields.ID
}

// parseAttempt does not look the lesson up: it may have been unpublished since it was played.
func parseAttempt(item json.RawMessage) (attempt, error) {
	// The negative defaults make a missing "correct" or "total" fail validation.
	input := attempt{Correct: -1, Total: -1}
	if err := json.Unmarshal(item, &input); err != nil {
		return attempt{}, fmt.Errorf("attempt is malformed: %w", err)
	}
	return input, validateAttempt(input)
}

func validateAttempt(input attempt) error {
	totalRange, isTypeKnown := totalRangesByType[input.Type]
	switch {
	case input.ID == uuid.Nil:
		return errors.New("id is missing")
	case !isTypeKnown:
		return fmt.Errorf("type %q is unknown", input.Type)
	case input.Total < totalRange.min || input.Total > totalRange.max:
		return fmt.Errorf("total is missing or outside %d to %d", totalRange.min, totalRange.max)
	case input.Correct < 0 || input.Correct > input.Total:
		return fmt.Errorf("correct is missing or outside 0 to %d", input.Total)
	case !slices.Contains(dailyGoals, input.DailyGoalXP):
		return fmt.Errorf("dailyGoalXp is %d, expected one of %v", input.DailyGoalXP, dailyGoals)
	case input.CompletedAt.IsZero():
		return errors.New("completedAt is missing")
	case !isLessonIDValid(input):
		return fmt.Errorf("lessonId is not valid for type %q", input.Type)
	}
	return nil
}

func isLessonIDValid(input attempt) bool {
	if input.LessonID == nil {
		return !input.isInCourse()
	}
	lessonID := *input.LessonID
	switch input.Type {
	case typeLesson:
		return lessonIDPattern.MatchString(lessonID) && !unitTestIDPattern.MatchString(lessonID)
	case typeUnitTest:
		match := unitTestIDPattern.FindStringSubmatch(lessonID)
		if match == nil {
			return false
		}
		unitID, err := strconv.Atoi(match[1])
		return err == nil && unitID <= catalog.UnitCount
	case typePractice:
		return practiceLabelPattern.MatchString(lessonID)
	default:
		return false
	}
}
