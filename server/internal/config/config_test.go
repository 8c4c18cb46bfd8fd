package config

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":  "postgres://database.test/tideleaf",
		"REDIS_URL":     "redis://redis.test",
		"SERVER_SECRET": "k3Jx9PqLm27VbZt0RwYc5NdHs8UaEf41",
		"PUBLIC_URL":    "https://api.tideleaf.test/",
		"S3_REGION":     "eu-west-1",
		"S3_BUCKET":     "tideleaf",
		"SMTP_HOST":     "smtp.test",
		"SMTP_FROM":     "no-reply@tideleaf.test",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestMinimalEnvironmentGetsSafeDefaults(t *testing.T) {
	settings, err := ParseRelease(buildEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, "https://api.tideleaf.test", settings.PublicURL)
	assert.Equal(t, "starttls", settings.SMTP.Security)
	assert.Empty(t, settings.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range buildEnvironment(nil) {
		_, err := ParseRelease(buildEnvironment(map[string]string{name: ""}))

		assert.ErrorContains(t, err, name)
	}
}

func TestWeakSecretIsRefusedWithoutBeingQuoted(t *testing.T) {
	for _, secret := range []string{"k3Jx9PqLm27VbZt0", strings.Repeat("changeme", 8)} {
		_, err := ParseRelease(buildEnvironment(map[string]string{"SERVER_SECRET": secret}))

		require.ErrorContains(t, err, "SERVER_SECRET is weak")
		assert.NotContains(t, err.Error(), secret)
	}
}

func TestUnencryptedTransportIsRefused(t *testing.T) {
	for name, value := range map[string]string{"SMTP_SECURITY": "none", "PUBLIC_URL": "http://api.tideleaf.test"} {
		_, err := ParseRelease(buildEnvironment(map[string]string{name: value}))

		assert.ErrorContains(t, err, name)
	}
}

func TestPartlyConfiguredFeatureNamesWhatIsMissing(t *testing.T) {
	_, err := ParseRelease(buildEnvironment(map[string]string{"GOOGLE_CLIENT_ID": "client"}))

	require.ErrorContains(t, err, "GOOGLE_CLIENT_SECRET is required because GOOGLE_CLIENT_ID is set")
	assert.ErrorContains(t, err, "APP_REDIRECT_URIS is required")
}
