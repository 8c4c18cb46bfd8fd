package account

import (
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/apperror"
)

func TestNormalizeEmailIgnoresCaseAndSurroundingSpace(t *testing.T) {
	email, err := NormalizeEmail(" \tAlice+Sea@Example.COM\n")

	require.NoError(t, err)
	assert.Equal(t, "alice+sea@example.com", email)
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "alice", "alice@", "alice@example", "a b@example.com", "Alice <alice@example.com>", "a@example.com, b@example.com",
		"a@example.com\r\nBcc: b@example.com", "a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := NormalizeEmail(input)

		assert.True(t, apperror.HasCode(err, apperror.InvalidEmail), "%q", input)
	}
}

func TestNormalizeDisplayNameCollapsesSpaceAndComposesAccents(t *testing.T) {
	name, err := normalizeDisplayName("  Ame\u0301lie \n Rose ")

	require.NoError(t, err)
	assert.Equal(t, "Amélie Rose", name)
}

func TestNormalizeDisplayNameAllows1To30CodePoints(t *testing.T) {
	for input, isValid := range map[string]bool{strings.Repeat("🌊", 30): true, strings.Repeat("a", 31): false, "  ": false, "a\x00": false} {
		_, err := normalizeDisplayName(input)

		assert.Equal(t, isValid, err == nil, "%q", input)
	}
}

func TestNormalizeIslandCodeAcceptsAnyCaseSpacingAndDashes(t *testing.T) {
	source := rand.New(rand.NewPCG(1, 1))
	separators := []string{"", "", " ", "-", "–", "\u00a0"}
	for range 200 {
		var expected, typed strings.Builder
		for range islandCodeLength {
			character := string(islandCodeAlphabet[source.IntN(len(islandCodeAlphabet))])
			expected.WriteString(character)
			if source.IntN(2) == 0 {
				character = strings.ToLower(character)
			}
			typed.WriteString(character + separators[source.IntN(len(separators))])
		}

		code, err := NormalizeIslandCode(typed.String())

		require.NoError(t, err, typed.String())
		assert.Equal(t, expected.String(), code)
	}
}

func TestNormalizeIslandCodeRefusesOtherText(t *testing.T) {
	for _, input := range []string{"", "ABCDEFG", "ABCDEFGHJ", "ABC0EFGH", "ABCIEFGH", "https://example.com"} {
		_, err := NormalizeIslandCode(input)

		assert.True(t, apperror.HasCode(err, apperror.InvalidIslandCode), "%q", input)
	}
}

func TestGeneratedIslandCodesAvoidLookAlikeCharacters(t *testing.T) {
	for range 200 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, generateIslandCode())
	}
}
