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

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/catalog"
)

const (
	lessonBaseXP         = 10
	perfectLessonBonusXP = 5
	unitTestXP           = 20
	unitTestPassPercent  = 80

	maxLessonExerciseCount   = 15
	maxDrillExerciseCount    = 20
	maxPracticeExerciseCount = 200
)

var (
	dailyGoals           = []int{10, 20, 30, 50}
	lessonIDPattern      = regexp.MustCompile(`^[a-z0-9-]{1,120}$`)
	practiceLabelPattern = regexp.MustCompile(`^\PC{1,120}$`)
	unitTestIDPattern    = regexp.MustCompile(`^unit-([1-9]\d*)-test$`)
)

type attempt struct {
	api.Attempt
	UserID   uuid.UUID
	XPEarned int
}

// CalculateXP returns the XP of one attempt.
func CalculateXP(attemptType api.AttemptType, correctCount, totalCount int) int {
	switch attemptType {
	case api.AttemptTypeLesson:
		if correctCount == totalCount {
			return lessonBaseXP + correctCount + perfectLessonBonusXP
		}
		return lessonBaseXP + correctCount
	case api.AttemptTypeUnitTest:
		if correctCount*100 >= totalCount*unitTestPassPercent {
			return unitTestXP
		}
		return 0
	default:
		return correctCount
	}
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
func parseAttempt(item json.RawMessage, userID uuid.UUID, now time.Time) (attempt, error) {
	// The negative default makes a missing "correct" fail validation.
	input := api.Attempt{Correct: -1}
	if err := json.Unmarshal(item, &input); err != nil {
		return attempt{}, fmt.Errorf("attempt is malformed: %w", err)
	}
	if err := validateAttempt(input); err != nil {
		return attempt{}, err
	}
	input.CompletedAt = calendar.Clamp(input.CompletedAt, now)
	return attempt{Attempt: input, UserID: userID, XPEarned: CalculateXP(input.Type, input.Correct, input.Total)}, nil
}

func validateAttempt(input api.Attempt) error {
	minTotal, maxTotal := getTotalRange(input.Type)
	switch {
	case input.ID == uuid.Nil:
		return errors.New("id is missing")
	case !input.Type.Valid():
		return fmt.Errorf("type %q is unknown", input.Type)
	case input.Total < minTotal || input.Total > maxTotal:
		return fmt.Errorf("total is %d, expected %d to %d", input.Total, minTotal, maxTotal)
	case input.Correct < 0 || input.Correct > input.Total:
		return fmt.Errorf("correct is missing or outside 0 to %d", input.Total)
	case !slices.Contains(dailyGoals, input.DailyGoalXP):
		return fmt.Errorf("dailyGoalXp is %d, expected one of %v", input.DailyGoalXP, dailyGoals)
	case input.CompletedAt.IsZero():
		return errors.New("completedAt is missing")
	case !isLessonIDValid(input.Type, input.LessonID):
		return fmt.Errorf("lessonId is not valid for type %q", input.Type)
	}
	return nil
}

func getTotalRange(attemptType api.AttemptType) (minTotal, maxTotal int) {
	switch attemptType {
	case api.AttemptTypePractice:
		return 0, maxPracticeExerciseCount
	case api.AttemptTypeMistakesDrill:
		return 1, maxDrillExerciseCount
	default:
		return 1, maxLessonExerciseCount
	}
}

func isLessonIDValid(attemptType api.AttemptType, lessonID *string) bool {
	if attemptType == api.AttemptTypePractice {
		return lessonID == nil || practiceLabelPattern.MatchString(*lessonID)
	}
	if attemptType == api.AttemptTypeMistakesDrill || lessonID == nil {
		return attemptType == api.AttemptTypeMistakesDrill && lessonID == nil
	}
	match := unitTestIDPattern.FindStringSubmatch(*lessonID)
	if attemptType == api.AttemptTypeLesson {
		return match == nil && lessonIDPattern.MatchString(*lessonID)
	}
	if match == nil {
		return false
	}
	unitID, err := strconv.Atoi(match[1])
	return err == nil && unitID <= catalog.UnitCount
}
