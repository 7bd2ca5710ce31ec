package devicesync

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
)

type mistake struct {
	api.Mistake
	UserID      uuid.UUID
	SyncVersion int
}

type bookmark struct {
	api.Bookmark
	UserID      uuid.UUID
	SyncVersion int
}

type userBadge struct {
	api.UserBadge
	UserID uuid.UUID
}

// recordTable describes how one kind of record is merged. winCondition is true for an incoming row
// that replaces the stored one.
type recordTable struct {
	name         string
	keyColumns   []string
	valueColumns []string
	winCondition string
	maxRowCount  int64
}

var (
	mistakeTable = recordTable{
		name:         "mistakes",
		keyColumns:   []string{"exercise_id"},
		valueColumns: []string{"chunk_id", "wrong_count", "correct_streak", "due_at", "resolved", "updated_at", "sync_version"},
		winCondition: "excluded.updated_at > mistakes.updated_at",
		maxRowCount:  30_000,
	}
	bookmarkTable = recordTable{
		name:         "bookmarks",
		keyColumns:   []string{"target_type", "target_id"},
		valueColumns: []string{"is_deleted", "updated_at", "sync_version"},
		winCondition: "excluded.updated_at > bookmarks.updated_at",
		maxRowCount:  30_000,
	}
	badgeTable = recordTable{
		name:         "user_badges",
		keyColumns:   []string{"badge_id"},
		valueColumns: []string{"earned_at"},
		winCondition: "excluded.earned_at < user_badges.earned_at",
		maxRowCount:  500,
	}
)

func (m merger) mergeMistakes(records []api.Mistake) ([]api.Mistake, error) {
	slices.SortStableFunc(records, func(a, b api.Mistake) int { return b.UpdatedAt.Compare(a.UpdatedAt) })
	var rows []mistake
	var keys []string
	for _, record := range records {
		if !slices.Contains(keys, record.ExerciseID) {
			record.UpdatedAt, record.DueAt = calendar.Clamp(record.UpdatedAt, m.now), m.clampSchedule(record.DueAt)
			keys = append(keys, record.ExerciseID)
			rows = append(rows, mistake{record, m.userID, m.newVersion})
		}
	}
	return mergeRows[api.Mistake](m, mistakeTable, rows, "sync_version > ? OR exercise_id IN ?", m.cursor, keys)
}

func (m merger) mergeBookmarks(records []api.Bookmark) ([]api.Bookmark, error) {
	slices.SortStableFunc(records, func(a, b api.Bookmark) int { return b.UpdatedAt.Compare(a.UpdatedAt) })
	var rows []bookmark
	var keys []string
	for _, record := range records {
		if key := string(record.TargetType) + ":" + record.TargetID; !slices.Contains(keys, key) {
			record.UpdatedAt = calendar.Clamp(record.UpdatedAt, m.now)
			keys = append(keys, key)
			rows = append(rows, bookmark{record, m.userID, m.newVersion})
		}
	}
	return mergeRows[api.Bookmark](m, bookmarkTable, rows,
		"sync_version > ? OR target_type || ':' || target_id IN ?", m.cursor, keys)
}

func (m merger) mergeBadges(records []api.UserBadge) ([]api.UserBadge, error) {
	slices.SortStableFunc(records, func(a, b api.UserBadge) int { return a.EarnedAt.Compare(b.EarnedAt) })
	var rows []userBadge
	var keys []string
	for _, record := range records {
		if !slices.Contains(keys, record.BadgeID) {
			record.EarnedAt = calendar.Clamp(record.EarnedAt, m.now)
			keys = append(keys, record.BadgeID)
			rows = append(rows, userBadge{record, m.userID})
		}
	}
	return mergeRows[api.UserBadge](m, badgeTable, rows, "true")
}

// mergeRows stores the winners among rows, whose keys are distinct, and returns the user's records
// that match the filter.
func mergeRows[Record, Row any](m merger, table recordTable, rows []Row, filter string, filterValues ...any) ([]Record, error) {
	if len(rows) > 0 {
		if err := m.upsertRows(table, rows); err != nil {
			return nil, fmt.Errorf("write %s: %w", table.name, err)
		}
	}
	records := []Record{}
	err := m.tx.Table(table.name).Where("user_id = ?", m.userID).Where("("+filter+")", filterValues...).
		Order(table.keyColumns[len(table.keyColumns)-1]).Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", table.name, err)
	}
	return records, nil
}

func (m merger) upsertRows(table recordTable, rows any) error {
	conflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns(table.valueColumns),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Expr{SQL: table.winCondition}}},
	}
	for _, column := range table.keyColumns {
		conflict.Columns = append(conflict.Columns, clause.Column{Name: column})
	}
	if err := m.tx.Table(table.name).Clauses(conflict).Create(rows).Error; err != nil {
		return err
	}
	var rowCount int64
	if err := m.tx.Table(table.name).Where("user_id = ?", m.userID).Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount > table.maxRowCount {
		return apperror.New(apperror.InvalidRequest, "the user would have %d %s, expected at most %d",
			rowCount, table.name, table.maxRowCount)
	}
	return nil
}
