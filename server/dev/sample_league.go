package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/account"
	"moyna/server/internal/app"
	"moyna/server/internal/calendar"
	"moyna/server/internal/league"
)

var sampleNames = []string{
	"Nusrat Jahan", "তানভীর আহমেদ", "Farhana Akter", "Sabbir Hossain", "মিতু রানী", "Arif Chowdhury",
	"সুমাইয়া ইসলাম", "Rakib Hasan", "Priya Das", "মেহেদী হাসান", "Tahmina Khatun", "Joy Barua",
	"লামিয়া", "Imran Kabir", "Sadia Afrin", "অনিক সাহা", "Mong Marma", "Ritu Chakma",
}

// addSampleLeague gives each sample member XP in this week, unless the member already has some.
func addSampleLeague(ctx context.Context, application *app.App) error {
	now := calendar.ReadSystemClock()
	return application.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for index, name := range sampleNames {
			email := fmt.Sprintf("sample-%d@moyna.test", index+1)
			user := account.User{ID: uuid.NewSHA1(uuid.NameSpaceURL, []byte(email)), Email: &email, DisplayName: name, CreatedAt: now}
			remainingCount := len(sampleNames) - index
			score := league.WeeklyScore{
				UserID: user.ID, WeekID: calendar.GetWeek(now).ID, ReachedAt: now,
				Score: league.EncodeScore(2*remainingCount*remainingCount+10, now),
			}
			for _, row := range []any{&user, &score} {
				if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row).Error; err != nil {
					return fmt.Errorf("add sample league member email=%s: %w", email, err)
				}
			}
		}
		return nil
	})
}
