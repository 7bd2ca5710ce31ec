package editor

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
)

const maxListedTextCount = 10

type reportedTarget struct {
	TargetType     api.ReportInputTargetType
	TargetID       string
	ReporterCount  int
	LastReportedAt time.Time
}

// ListReportGroups returns the targets of open reports, those with the most reporters first.
func (service *Service) ListReportGroups(ctx context.Context, params api.ListReportGroupsParams) (api.ReportGroupPage, error) {
	db := service.DB.WithContext(ctx)
	query := db.Table("reports").Where("resolved_at IS NULL").
		Select("target_type, target_id, count(DISTINCT user_id) AS reporter_count, max(created_at) AS last_reported_at").
		Group("target_type, target_id").Order("reporter_count DESC, last_reported_at DESC, target_id")
	if params.TargetType != nil {
		query = query.Where("target_type = ?", *params.TargetType)
	}
	targets, totalCount, err := database.ReadPage[reportedTarget](query, params.Offset, params.Limit)
	if err != nil {
		return api.ReportGroupPage{}, err
	}
	page := api.ReportGroupPage{Items: make([]api.ReportGroup, len(targets)), TotalCount: totalCount}
	for index, target := range targets {
		if page.Items[index], err = describeTarget(db, target); err != nil {
			return api.ReportGroupPage{}, fmt.Errorf("read reports of target_id=%s: %w", target.TargetID, err)
		}
	}
	return page, nil
}

// ResolveReports closes the target's open reports.
func (service *Service) ResolveReports(ctx context.Context, target api.ReportTarget) error {
	return selectOpenReports(service.DB.WithContext(ctx), api.ReportInputTargetType(target.TargetType), target.TargetID).
		Update("resolved_at", service.Clock()).Error
}

// AcceptAnswer adds an answer to an exercise in its item's draft, and closes that answer's reports.
func (service *Service) AcceptAnswer(ctx context.Context, editorID uuid.UUID, request api.AnswerAcceptance) (api.EditorItem, error) {
	return service.changeItem(ctx, editorID, func(t transaction) (content.Kind, string, error) {
		owner, err := findExerciseOwner(t.tx, request.ExerciseID)
		if err != nil {
			return "", "", err
		}
		if err := addAnswer(owner, normalizeText(request.AnswerText)); err != nil {
			return "", "", err
		}
		if err := t.saveDraft(owner.state, owner.value); err != nil {
			return "", "", err
		}
		return owner.state.Kind, owner.state.ID, selectOpenReports(t.tx, api.ReportInputTargetTypeExercise, request.ExerciseID).
			Where("answer_text = ?", request.AnswerText).Update("resolved_at", t.now).Error
	})
}

func addAnswer(owner exerciseOwner, answer string) error {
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

func selectOpenReports(db *gorm.DB, targetType api.ReportInputTargetType, targetID string) *gorm.DB {
	return db.Table("reports").Where("target_type = ? AND target_id = ? AND resolved_at IS NULL", targetType, targetID)
}

func countTexts(db *gorm.DB, target reportedTarget, column string) ([]api.TextCount, error) {
	counts := []api.TextCount{}
	err := selectOpenReports(db, target.TargetType, target.TargetID).Select(column + " AS text, count(DISTINCT user_id) AS count").
		Where(column + " <> ''").Group(column).Order("count DESC, text").Limit(maxListedTextCount).Scan(&counts).Error
	return counts, err
}

// describeTarget leaves Item nil if the reported content no longer exists.
func describeTarget(db *gorm.DB, target reportedTarget) (group api.ReportGroup, err error) {
	group = api.ReportGroup{
		TargetType: string(target.TargetType), TargetID: target.TargetID,
		ReporterCount: target.ReporterCount, LastReportedAt: target.LastReportedAt,
	}
	if group.Reasons, err = countTexts(db, target, "reason"); err != nil {
		return group, err
	}
	if group.Answers, err = countTexts(db, target, "answer_text"); err != nil {
		return group, err
	}
	switch target.TargetType {
	case api.ReportInputTargetTypeExercise:
		group.Item, err = describeExercise(db, target.TargetID)
	case api.ReportInputTargetTypeWord:
		group.Item, err = describeItem(db, content.KindWord, target.TargetID)
	case api.ReportInputTargetTypeTeacherReply:
		err = db.Raw("SELECT max(question), max(reply_text) FROM chat_exchanges WHERE reply_id = ?::uuid", target.TargetID).
			Row().Scan(&group.Question, &group.ReplyText)
	}
	if apperror.HasCode(err, apperror.NotFound) {
		return group, nil
	}
	return group, err
}

func describeItem(db *gorm.DB, kind content.Kind, id string) (*api.ReportedItem, error) {
	var summaries []api.ItemSummary
	if err := db.Table("editor_items").Select(summarySQL).Where("kind = ? AND id = ?", kind, id).Scan(&summaries).Error; err != nil {
		return nil, err
	}
	if len(summaries) == 0 {
		return nil, apperror.New(apperror.NotFound, "%s %q does not exist", kind, id)
	}
	return &api.ReportedItem{Kind: api.ItemKind(kind), ID: id, Title: summaries[0].Title + " · " + summaries[0].Subtitle}, nil
}

func describeExercise(db *gorm.DB, exerciseID string) (*api.ReportedItem, error) {
	owner, err := findExerciseOwner(db, exerciseID)
	if err != nil {
		return nil, err
	}
	item, err := describeItem(db, owner.state.Kind, owner.state.ID)
	if err != nil {
		return nil, err
	}
	item.Field = owner.exercise.Field
	item.Exercise, err = json.Marshal(owner.exercise.Exercise)
	return item, err
}

// exerciseOwner is the unit or grammar topic that holds exercise, as its draft if it has one.
type exerciseOwner struct {
	state    itemState
	value    itemValue
	exercise locatedExercise
}

func findExerciseOwner(db *gorm.DB, exerciseID string) (exerciseOwner, error) {
	var states []itemState
	if err := db.Find(&states, "kind IN ? AND strpos(body::text, ?) > 0", exerciseKinds, strconv.Quote(exerciseID)).Error; err != nil {
		return exerciseOwner{}, fmt.Errorf("find exercise_id=%s: %w", exerciseID, err)
	}
	for _, state := range states {
		value, err := decodeStoredBody(state.Kind, state.Body)
		if err != nil {
			return exerciseOwner{}, err
		}
		if exercise, isFound := findExercise(value, exerciseID); isFound {
			return exerciseOwner{state, value, exercise}, nil
		}
	}
	return exerciseOwner{}, apperror.New(apperror.NotFound, "exercise %q no longer exists", exerciseID)
}
