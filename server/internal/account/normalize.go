package account

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/random"
)

const (
	maxEmailBytes        = 254
	maxDisplayNameLength = 30
	islandCodeLength     = 8
	// islandCodeAlphabet omits 0, O, 1, I and L, which are easily confused.
	islandCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

// NormalizeEmail returns input trimmed and in lower case, if it is one bare address.
func NormalizeEmail(input string) (string, error) {
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(input)))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes || !strings.Contains(domain, ".") {
		return "", apperror.New(apperror.InvalidEmail, "email is not a valid address")
	}
	return email, nil
}

func normalizeDisplayName(input string) (string, error) {
	name := norm.NFC.String(strings.Join(strings.Fields(input), " "))
	length := utf8.RuneCountInString(name)
	if length == 0 || length > maxDisplayNameLength || strings.ContainsFunc(name, unicode.IsControl) {
		return "", apperror.New(apperror.InvalidDisplayName,
			"displayName has %d characters, expected 1 to %d and no control characters", length, maxDisplayNameLength)
	}
	return name, nil
}

// NormalizeIslandCode ignores case, character width, whitespace and dashes.
func NormalizeIslandCode(input string) (string, error) {
	code := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, norm.NFKC.String(input))
	if len(code) != islandCodeLength || strings.Trim(code, islandCodeAlphabet) != "" {
		return "", apperror.New(apperror.InvalidIslandCode,
			"islandCode must be %d characters of %s", islandCodeLength, islandCodeAlphabet)
	}
	return code, nil
}

func generateIslandCode() string {
	return random.NewString(islandCodeAlphabet, islandCodeLength)
}
