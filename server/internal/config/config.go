// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 12
)

// Core holds the settings that every entry point needs.
type Core struct {
	DatabaseURL             string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections  int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL                string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace          string        `env:"REDIS_NAMESPACE" envDefault:"tideleaf"`
	Secret                  string        `env:"SERVER_SECRET,notEmpty"`
	TrustedProxies          []string      `env:"TRUSTED_PROXIES"`
	RequestsPerIPPerHour    int           `env:"SIGN_IN_REQUESTS_PER_IP_PER_HOUR" envDefault:"60"`
	ImageQuotaBytes         int64         `env:"IMAGE_QUOTA_BYTES" envDefault:"5368709120"`
	RecordQuotaBytes        int64         `env:"RECORD_QUOTA_BYTES" envDefault:"536870912"`
	JobPollInterval         time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"100ms"`
	AndroidPackageName      string        `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertFingerprints []string      `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Release adds the addresses and credentials of the external services.
type Release struct {
	Core
	Port            int       `env:"PORT" envDefault:"8080"`
	PublicURL       string    `env:"PUBLIC_URL,notEmpty"`
	AppRedirectURIs []string  `env:"APP_REDIRECT_URIS"`
	S3              S3        `envPrefix:"S3_"`
	SMTP            SMTP      `envPrefix:"SMTP_"`
	AppStore        AppStore  `envPrefix:"APP_STORE_"`
	PlayStore       PlayStore `envPrefix:"PLAY_STORE_"`
	Apple           Apple     `envPrefix:"APPLE_"`
	Google          Google    `envPrefix:"GOOGLE_"`
}

// ParseCore reads Core from environment, a map of variable names to values.
func ParseCore(environment map[string]string) (Core, error) {
	core, err := env.ParseAsWithOptions[Core](env.Options{Environment: environment})
	if err != nil {
		return Core{}, err
	}
	return core, core.validate()
}

// ParseRelease reads Release from environment and reports every invalid variable.
func ParseRelease(environment map[string]string) (Release, error) {
	release, err := env.ParseAsWithOptions[Release](env.Options{Environment: environment})
	if err != nil {
		return Release{}, err
	}
	release.PublicURL = strings.TrimSuffix(release.PublicURL, "/")
	return release, errors.Join(
		release.validate(),
		validatePublicURL(release.PublicURL),
		validateSMTPSecurity(release.SMTP.Security),
		validateVariableGroups(environment),
	)
}

func (c Core) validate() error {
	distinctCharacters := map[rune]bool{}
	for _, character := range c.Secret {
		distinctCharacters[character] = true
	}
	if len(c.Secret) < minSecretLength || len(distinctCharacters) < minSecretDistinctCharacters {
		return fmt.Errorf("SERVER_SECRET is weak: it needs %d characters, %d of them distinct; use `openssl rand -base64 48`",
			minSecretLength, minSecretDistinctCharacters)
	}
	if c.DatabaseMaxConnections < 2 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected at least 2", c.DatabaseMaxConnections)
	}
	return nil
}

func validatePublicURL(publicURL string) error {
	parsed, err := url.Parse(publicURL)
	if err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("PUBLIC_URL is %q, expected an https URL", publicURL)
	}
	return nil
}

func validateSMTPSecurity(security string) error {
	if security != "starttls" && security != "tls" {
		return fmt.Errorf("SMTP_SECURITY is %q, expected starttls or tls", security)
	}
	return nil
}
