package account

import (
	"bytes"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
)

type codeLimit struct {
	codeCount int
	window    time.Duration
}

// Past floodLimit, each network may still request a few codes, so that the mailbox's owner can sign
// in during a flood. mailboxLimit bounds the mails and the guesses of any number of networks.
var (
	networkBurstLimit = codeLimit{5, codeLifetime}
	floodLimit        = codeLimit{20, calendar.Day}
	networkFloodLimit = codeLimit{2, calendar.Day}
	mailboxLimit      = codeLimit{100, calendar.Day}
)

// getDelay returns how long the limit stays reached. creationTimes is in descending order.
func (limit codeLimit) getDelay(creationTimes []time.Time, now time.Time) time.Duration {
	if len(creationTimes) < limit.codeCount {
		return 0
	}
	return creationTimes[limit.codeCount-1].Add(limit.window).Sub(now)
}

func checkCodeRateLimits(tx *gorm.DB, newCode signInCode) error {
	var rows []signInCode
	if err := tx.Order("created_at DESC").Find(&rows, "mailbox = ?", newCode.Mailbox).Error; err != nil {
		return fmt.Errorf("read sign-in codes: %w", err)
	}
	var mailboxTimes, networkTimes []time.Time
	for _, row := range rows {
		mailboxTimes = append(mailboxTimes, row.CreatedAt)
		if bytes.Equal(row.NetworkHash, newCode.NetworkHash) {
			networkTimes = append(networkTimes, row.CreatedAt)
		}
	}
	now := newCode.CreatedAt
	floodDelay := min(floodLimit.getDelay(mailboxTimes, now), networkFloodLimit.getDelay(networkTimes, now))
	delay := max(networkBurstLimit.getDelay(networkTimes, now), floodDelay, mailboxLimit.getDelay(mailboxTimes, now))
	if delay > 0 {
		return apperror.New(apperror.RateLimited, "too many codes were requested for email").WithRetryAfter(delay)
	}
	return nil
}

// getMailbox returns one value for the spellings of a normalized address that reach the same inbox.
func getMailbox(email string) string {
	localPart, domain, _ := strings.Cut(email, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	if domain == "gmail.com" || domain == "googlemail.com" {
		localPart, domain = strings.ReplaceAll(localPart, ".", ""), "gmail.com"
	}
	return localPart + "@" + domain
}
