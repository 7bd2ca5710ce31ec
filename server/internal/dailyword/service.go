// Package dailyword schedules one dictionary entry per Dhaka date.
package dailyword

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/calendar"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/database"
)

const (
	scheduledDayCount = 30
	scheduleLockKey   = "daily words"
)

// Service schedules and reads the Word of the Day.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

// DailyWord is the entry of one Dhaka date.
type DailyWord struct {
	Date string
	Word catalog.Word
}

type scheduleRow struct {
	Date     string
	WordID   string
	Headword string
}

func (scheduleRow) TableName() string {
	return "daily_words"
}

// ListUpcoming returns the words of today and the next 29 days. It first fills each date that has
// no word, or whose word was unpublished.
func (service *Service) ListUpcoming(ctx context.Context) ([]DailyWord, error) {
	db, dates := service.DB.WithContext(ctx), listDates(service.Clock(), scheduledDayCount)
	words, err := readSchedule(db, dates)
	if err != nil || len(words) == len(dates) {
		return words, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, scheduleLockKey); err != nil {
			return err
		}
		return fillSchedule(tx, dates)
	})
	if err != nil {
		return nil, fmt.Errorf("fill daily words from date=%s: %w", dates[0], err)
	}
	return readSchedule(db, dates)
}

func listDates(now time.Time, dayCount int) []string {
	dates := make([]string, dayCount)
	for index := range dates {
		dates[index] = calendar.FormatDate(now.AddDate(0, 0, index))
	}
	return dates
}

func readSchedule(db *gorm.DB, dates []string) ([]DailyWord, error) {
	var rows []struct {
		Date string
		Body catalog.Word `gorm:"serializer:json"`
	}
	err := content.SelectPublished(db, catalog.KindWord).Select("date, body").
		Joins("JOIN daily_words ON word_id = content_items.id").Where("date IN ?", dates).Order("date").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read daily words: %w", err)
	}
	words := make([]DailyWord, len(rows))
	for index, row := range rows {
		words[index] = DailyWord{Date: row.Date, Word: row.Body}
	}
	return words, nil
}

func fillSchedule(tx *gorm.DB, dates []string) error {
	scheduledWords, err := readSchedule(tx, dates)
	if err != nil || len(scheduledWords) == len(dates) {
		return err
	}
	candidates, err := listCandidates(tx)
	if err != nil || len(candidates) == 0 {
		return err
	}
	var rows []scheduleRow
	for _, date := range dates {
		if !slices.ContainsFunc(scheduledWords, func(word DailyWord) bool { return word.Date == date }) {
			word := candidates[len(rows)%len(candidates)]
			rows = append(rows, scheduleRow{Date: date, WordID: word.ID, Headword: word.Headword})
		}
	}
	return writeSchedule(tx, rows)
}

func writeSchedule(tx *gorm.DB, rows []scheduleRow) error {
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "date"}},
		DoUpdates: clause.AssignmentColumns([]string{"word_id", "headword"}),
	}).Create(rows).Error
}

// listCandidates returns one eligible entry per headword: the unused ones in random order, then the
// least recently used. A headword therefore repeats only after every other has been used.
func listCandidates(tx *gorm.DB) ([]catalog.Word, error) {
	words, err := content.ListPublished[catalog.Word](tx, catalog.KindWord)
	if err != nil {
		return nil, err
	}
	var history []scheduleRow
	if err := tx.Order("date").Find(&history).Error; err != nil {
		return nil, err
	}
	lastDates := map[string]string{}
	for _, row := range history {
		lastDates[row.Headword] = row.Date
	}
	words = slices.DeleteFunc(words, func(word catalog.Word) bool { return !IsEligible(word) })
	// Entries are in id order, so those of one headword are adjacent.
	words = slices.CompactFunc(words, func(a, b catalog.Word) bool { return a.Headword == b.Headword })
	rand.Shuffle(len(words), func(i, j int) { words[i], words[j] = words[j], words[i] })
	slices.SortStableFunc(words, func(a, b catalog.Word) int {
		return strings.Compare(lastDates[a.Headword], lastDates[b.Headword])
	})
	return words, nil
}
