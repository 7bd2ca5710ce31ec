package editor

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"moyna/server/internal/account"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
)

const maxListedTextCount = 10

// These target types are not the name of a content kind. Any other is.
const (
	targetExercise     = "exercise"
	targetTeacherReply = "teacher_reply"
	targetAd           = "ad"
	targetDisplayName  = "display_name"
)

// ReportTarget is what a report is about. For a content kind, TargetID is the item's id, which "#"
// and the id of a part of the item may follow.
type ReportTarget struct {
	TargetType string
	TargetID   string
}

// ReportQuery selects one page of open or closed reports. An empty TargetType selects all.
type ReportQuery struct {
	TargetType string
	IsClosed   bool
	Offset     int
	Limit      int
}

// ReportGroup holds the reports of one target. Item is nil if the target is no item or no longer exists.
type ReportGroup struct {
	ReportTarget
	ReporterCount  int
	LastReportedAt time.Time
	Reasons        []TextCount   `gorm:"-"`
	Answers        []TextCount   `gorm:"-"`
	Item           *ReportedItem `gorm:"-"`
	Question       *string
	ReplyText      *string
}

// TextCount is the number of learners who gave one text.
type TextCount struct {
	Text  string
	Count int
}

// ReportedItem is the item that holds a target, as its draft if it has one. Field is the target's path in it.
type ReportedItem struct {
	ItemSummary
	Field    string
	Exercise *catalog.Exercise
}

// ListReportGroups returns a page of the reported targets, and their total count. Open ones with the
// most signed-in reporters come first, and closed ones that were closed last.
func (service *Service) ListReportGroups(ctx context.Context, reportQuery ReportQuery) ([]ReportGroup, int, error) {
	db := service.DB.WithContext(ctx)
	query := selectReports(db, reportQuery.IsClosed).
		Select("target_type, target_id, count(DISTINCT user_id) AS reporter_count, max(created_at) AS last_reported_at").
		Group("target_type, target_id").
		Order("max(resolved_at) DESC, " + account.SignedInUserCountSQL + " DESC, reporter_count DESC, last_reported_at DESC, target_id")
	if reportQuery.TargetType != "" {
		query = query.Where("target_type = ?", reportQuery.TargetType)
	}
	groups, totalCount, err := database.ReadPage[ReportGroup](query, reportQuery.Offset, reportQuery.Limit)
	if err != nil {
		return nil, 0, err
	}
	for index := range groups {
		if err := groups[index].loadDetails(db, reportQuery.IsClosed); err != nil {
			return nil, 0, fmt.Errorf("read reports of target_id=%s: %w", groups[index].TargetID, err)
		}
	}
	return groups, totalCount, nil
}

// CloseReports closes the open reports that an editor saw in a group with lastReportedAt, which is
// nil for the current group. Later reports stay open, as do texts beyond the listed ones.
func (service *Service) CloseReports(ctx context.Context, target ReportTarget, lastReportedAt *time.Time) error {
	now := service.Clock()
	if lastReportedAt == nil {
		lastReportedAt = &now
	}
	reports := target.selectReports(service.DB.WithContext(ctx), false).Where("created_at <= ?", lastReportedAt).Session(&gorm.Session{})
	return reports.Where("reason IN (?)", selectListedTexts(reports, "reason").Select("reason")).
		Where("coalesce(answer_text, '') = '' OR answer_text IN (?)", selectListedTexts(reports, "answer_text").Select("answer_text")).
		Update("resolved_at", now).Error
}

// ReopenReports opens the target's closed reports again.
func (service *Service) ReopenReports(ctx context.Context, target ReportTarget) error {
	return target.selectReports(service.DB.WithContext(ctx), true).Update("resolved_at", nil).Error
}

func selectReports(db *gorm.DB, isClosed bool) *gorm.DB {
	if isClosed {
		return db.Table("reports").Where("resolved_at IS NOT NULL")
	}
	return db.Table("reports").Where("resolved_at IS NULL")
}

func (target ReportTarget) selectReports(db *gorm.DB, isClosed bool) *gorm.DB {
	return selectReports(db, isClosed).Where("target_type = ? AND target_id = ?", target.TargetType, target.TargetID).Session(&gorm.Session{})
}

// selectListedTexts selects the most frequent values of column among reports.
func selectListedTexts(reports *gorm.DB, column string) *gorm.DB {
	return reports.Select(column + " AS text, count(DISTINCT user_id) AS count").Where(column + " <> ''").
		Group(column).Order("count(DISTINCT user_id) DESC, " + column).Limit(maxListedTextCount)
}

func (group *ReportGroup) loadDetails(db *gorm.DB, isClosed bool) (err error) {
	reports := group.selectReports(db, isClosed).Where("created_at <= ?", group.LastReportedAt).Session(&gorm.Session{})
	if err := selectListedTexts(reports, "reason").Scan(&group.Reasons).Error; err != nil {
		return err
	}
	if err := selectListedTexts(reports, "answer_text").Scan(&group.Answers).Error; err != nil {
		return err
	}
	switch group.TargetType {
	case targetDisplayName:
		// The target's id is the name itself.
	case targetTeacherReply:
		err = db.Table("chat_exchanges").Select("max(question), max(reply_text)").Where("reply_id = ?::uuid", group.TargetID).
			Row().Scan(&group.Question, &group.ReplyText)
	case targetExercise:
		group.Item, err = describeExercise(db, group.TargetID)
	case targetAd:
		group.Item, err = describeItem(db, catalog.KindAdCampaign, group.TargetID)
	default:
		group.Item, err = describeItem(db, group.TargetType, group.TargetID)
	}
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	return err
}

func describeItem(db *gorm.DB, kindName, targetID string) (*ReportedItem, error) {
	itemID, partID, hasPart := strings.Cut(targetID, "#")
	state, err := readState(db, kindName, itemID)
	if err != nil {
		return nil, err
	}
	item := &ReportedItem{ItemSummary: state.summarize()}
	if hasPart {
		value, err := content.DecodeBody(state.Kind, state.Body)
		if err != nil {
			return nil, err
		}
		item.Field = catalog.FindPartPath(value, partID)
	}
	return item, nil
}

func describeExercise(db *gorm.DB, exerciseID string) (*ReportedItem, error) {
	owner, err := findExerciseOwner(db, exerciseID)
	if err != nil {
		return nil, err
	}
	return &ReportedItem{ItemSummary: owner.state.summarize(), Field: owner.exercise.Path, Exercise: owner.exercise.Exercise}, nil
}
