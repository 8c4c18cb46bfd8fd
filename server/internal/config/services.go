package config

import (
	"errors"
	"fmt"
	"slices"
)

// S3 locates the bucket for photos and postcards.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION,notEmpty"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
	UsePathStyle    bool   `env:"USE_PATH_STYLE"`
}

// SMTP locates the mail server for sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// AppStore holds the App Store Server API credentials.
type AppStore struct {
	BundleID   string `env:"BUNDLE_ID"`
	AppAppleID int64  `env:"APP_APPLE_ID"`
	IssuerID   string `env:"ISSUER_ID"`
	KeyID      string `env:"KEY_ID"`
	PrivateKey string `env:"PRIVATE_KEY"`
}

// PlayStore holds the Google Play Developer API credentials.
type PlayStore struct {
	ServiceAccountJSON string `env:"SERVICE_ACCOUNT_JSON"`
}

// Apple holds the Sign in with Apple credentials.
type Apple struct {
	ClientID   string `env:"CLIENT_ID"`
	TeamID     string `env:"TEAM_ID"`
	KeyID      string `env:"KEY_ID"`
	PrivateKey string `env:"PRIVATE_KEY"`
}

// Google holds the Google sign-in credentials.
type Google struct {
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
}

// variableGroups lists the optional features. Setting any member of a group
// makes its other members and its dependencies required.
var variableGroups = []struct{ members, dependencies []string }{
	{members: []string{"S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"}},
	{members: []string{"SMTP_USERNAME", "SMTP_PASSWORD"}},
	{members: []string{
		"APP_STORE_BUNDLE_ID", "APP_STORE_APP_APPLE_ID", "APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY",
	}},
	{members: []string{"PLAY_STORE_SERVICE_ACCOUNT_JSON"}, dependencies: []string{"ANDROID_PACKAGE_NAME"}},
	{members: []string{"ANDROID_CERT_FINGERPRINTS"}, dependencies: []string{"ANDROID_PACKAGE_NAME"}},
	{
		members:      []string{"APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"},
		dependencies: []string{"APP_REDIRECT_URIS"},
	},
	{members: []string{"GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"}, dependencies: []string{"APP_REDIRECT_URIS"}},
}

func validateVariableGroups(environment map[string]string) error {
	isSet := func(name string) bool { return environment[name] != "" }
	var errs []error
	for _, group := range variableGroups {
		setIndex := slices.IndexFunc(group.members, isSet)
		if setIndex < 0 {
			continue
		}
		for _, name := range slices.Concat(group.members, group.dependencies) {
			if !isSet(name) {
				errs = append(errs, fmt.Errorf("%s is required because %s is set", name, group.members[setIndex]))
			}
		}
	}
	return errors.Join(errs...)
}
