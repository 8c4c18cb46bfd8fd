package entitlement

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tideleaf/server/internal/purchase"
)

func TestNextCheckTime(t *testing.T) {
	const day = 24 * time.Hour
	now := time.Date(2026, time.March, 1, 0, 0, 0, 0, time.UTC)
	cases := map[string]struct {
		untilExpiry time.Duration
		expected    *time.Time
	}{
		"daily while far from expiry": {20 * day, new(now.Add(day))},
		"an hour before expiry":       {5 * time.Hour, new(now.Add(4 * time.Hour))},
		"at expiry":                   {time.Hour, new(now.Add(time.Hour))},
		"soon after a lapse":          {0, new(now.Add(5 * time.Minute))},
		"doubling after a lapse":      {-2 * time.Hour, new(now.Add(2 * time.Hour))},
		"daily during billing retry":  {-20 * day, new(now.Add(day))},
		"never after 60 days":         {-60 * day, nil},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, getNextCheckTime(purchase.Subscription{ExpiresAt: now.Add(testCase.untilExpiry)}, now), name)
	}
}
