package editor

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// exerciseOwner is the item that holds exercise, as its draft if it has one.
type exerciseOwner struct {
	state    itemState
	value    catalog.Item
	exercise catalog.LocatedExercise
}

// acceptedAnswer is one answer of one exercise. Its fields are columns of a report.
type acceptedAnswer struct {
	TargetID   string
	AnswerText string
}

// AcceptAnswer adds an answer to an exercise in its item's draft. Publishing closes that answer's reports.
func (service *Service) AcceptAnswer(ctx context.Context, editorID uuid.UUID, exerciseID, answerText string) (Item, error) {
	return service.changeItem(ctx, Change{EditorID: editorID}, func(t transaction) (itemState, error) {
		owner, err := findExerciseOwner(t.tx, exerciseID)
		if err != nil {
			return itemState{}, err
		}
		if err := owner.addAnswer(normalizeText(answerText)); err != nil {
			return itemState{}, err
		}
		return owner.state, t.saveDraft(owner.state, owner.value)
	})
}

func (owner exerciseOwner) addAnswer(answer string) error {
	exercise := owner.exercise
	if exercise.Type == catalog.TypeMatch {
		return apperror.New(apperror.InvalidRequest, "a match exercise has pairs, not accepted answers")
	}
	if slices.Contains(exercise.Answer, answer) {
		return nil
	}
	earlierProblems := owner.value.Validate()
	exercise.Answer = append(exercise.Answer, answer)
	for _, problem := range owner.value.Validate() {
		if !slices.Contains(earlierProblems, problem) {
			return apperror.New(apperror.InvalidRequest, "accepting %q would make the exercise invalid: %s", answer, problem.Message)
		}
	}
	return nil
}

func findExerciseOwner(db *gorm.DB, exerciseID string) (exerciseOwner, error) {
	var states []itemState
	err := db.Find(&states, "kind IN ? AND strpos(body::text, ?) > 0", listExerciseKindNames(), strconv.Quote(exerciseID)).Error
	if err != nil {
		return exerciseOwner{}, fmt.Errorf("find exercise_id=%s: %w", exerciseID, err)
	}
	for _, state := range states {
		value, err := content.DecodeBody(state.Kind, state.Body)
		if err != nil {
			return exerciseOwner{}, err
		}
		for _, exercise := range catalog.ListExercises(value) {
			if exercise.ID == exerciseID {
				return exerciseOwner{state, value, exercise}, nil
			}
		}
	}
	return exerciseOwner{}, apperror.New(apperror.NotFound, "exercise %q no longer exists", exerciseID)
}

// updateAnswerReports closes the reports of each answer that next starts to accept, and reopens
// those of each answer that it stops accepting.
func (t transaction) updateAnswerReports(next replacement) error {
	if !next.state.WasPublished {
		return nil
	}
	previousAnswers, _, err := listAcceptedAnswers(next.item.Kind, next.state.StoredBody)
	if err != nil {
		return err
	}
	nextAnswers, exerciseIDs, err := listAcceptedAnswers(next.item.Kind, next.item.Body)
	if err != nil || len(exerciseIDs) == 0 {
		return err
	}
	reports := t.tx.Table("reports").Where("target_type = ?", targetExercise).Session(&gorm.Session{})
	var reportedAnswers []acceptedAnswer
	err = reports.Distinct("target_id", "answer_text").Where("target_id IN ? AND answer_text <> ''", exerciseIDs).Scan(&reportedAnswers).Error
	if err != nil {
		return fmt.Errorf("read reported answers of %s id=%s: %w", next.item.Kind, next.item.ID, err)
	}
	for _, reported := range reportedAnswers {
		answer := acceptedAnswer{reported.TargetID, normalizeText(reported.AnswerText)}
		if previousAnswers[answer] == nextAnswers[answer] {
			continue
		}
		var resolvedAt *time.Time
		if nextAnswers[answer] {
			resolvedAt = &t.now
		}
		err := reports.Where("target_id = ? AND answer_text = ?", reported.TargetID, reported.AnswerText).Update("resolved_at", resolvedAt).Error
		if err != nil {
			return fmt.Errorf("update reports of exercise_id=%s: %w", reported.TargetID, err)
		}
	}
	return nil
}

func listAcceptedAnswers(kindName, body string) (isAccepted map[acceptedAnswer]bool, exerciseIDs []string, err error) {
	value, err := content.DecodeBody(kindName, body)
	if err != nil {
		return nil, nil, err
	}
	isAccepted = map[acceptedAnswer]bool{}
	for _, exercise := range catalog.ListExercises(value) {
		exerciseIDs = append(exerciseIDs, exercise.ID)
		for _, answer := range exercise.Answer {
			isAccepted[acceptedAnswer{exercise.ID, answer}] = true
		}
	}
	return isAccepted, exerciseIDs, nil
}
