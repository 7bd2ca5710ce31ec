package account

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"moyna/server/internal/apperror"
)

const (
	maxEmailLength       = 254
	minDisplayNameLength = 2
	maxDisplayNameLength = 30

	zeroWidthNonJoiner = '\u200C'
	zeroWidthJoiner    = '\u200D'
)

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	isASCII := utf8.RuneCountInString(email) == len(email)
	hasDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if err != nil || address.Address != email || !isASCII || !hasDomainName || len(email) > maxEmailLength {
		return "", apperror.New(apperror.InvalidRequest, "email is not a valid address")
	}
	return email, nil
}

// normalizeCode removes spaces and converts Bangla digits.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return -1
		case character >= '০' && character <= '৯':
			return character - '০' + '0'
		default:
			return character
		}
	}, input)
}

func normalizeDisplayName(input string) (string, error) {
	name := norm.NFC.String(strings.TrimSpace(input))
	for _, character := range name {
		// Bangla spelling needs the joiners, which share a category with the bidirectional overrides.
		isJoiner := character == zeroWidthJoiner || character == zeroWidthNonJoiner
		if !isJoiner && unicode.In(character, unicode.Cc, unicode.Cf, unicode.Zl, unicode.Zp) {
			return "", apperror.New(apperror.InvalidRequest, "displayName contains the control character %U", character)
		}
	}
	if length := utf8.RuneCountInString(name); length < minDisplayNameLength || length > maxDisplayNameLength {
		return "", apperror.New(apperror.InvalidRequest, "displayName has %d characters, expected %d to %d",
			length, minDisplayNameLength, maxDisplayNameLength)
	}
	if !strings.ContainsFunc(name, isVisible) {
		return "", apperror.New(apperror.InvalidRequest, "displayName has no visible character")
	}
	return name, nil
}

func isVisible(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Number, unicode.Punct, unicode.Symbol)
}
