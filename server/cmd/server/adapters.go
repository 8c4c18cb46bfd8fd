package main

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"tideleaf/server/internal/app"
	"tideleaf/server/internal/appstore"
	"tideleaf/server/internal/config"
	"tideleaf/server/internal/mailer"
	"tideleaf/server/internal/objectstore"
	"tideleaf/server/internal/playstore"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/signin"
)

// buildOptions creates the production adapters. It opens no connection.
func buildOptions(ctx context.Context, settings config.Release, logger *slog.Logger) (app.Options, error) {
	options := app.Options{
		Config:            settings.Core,
		Logger:            logger,
		Now:               time.Now,
		IsRedirectAllowed: func(uri string) bool { return slices.Contains(settings.AppRedirectURIs, uri) },
	}
	var err error
	smtp := settings.SMTP
	options.Mailer, err = mailer.New(mailer.Config{
		Host: smtp.Host, Port: smtp.Port, Username: smtp.Username, Password: smtp.Password,
		From: smtp.From, Security: mailer.Security(smtp.Security),
	})
	if err != nil {
		return app.Options{}, fmt.Errorf("configure SMTP_*: %w", err)
	}
	if options.Objects, err = objectstore.New(ctx, objectstore.Config(settings.S3)); err != nil {
		return app.Options{}, fmt.Errorf("configure S3_*: %w", err)
	}
	if store := settings.AppStore; store.BundleID != "" {
		options.AppStore, err = appstore.New(appstore.Config{
			BundleID: store.BundleID, AppAppleID: store.AppAppleID,
			IssuerID: store.IssuerID, KeyID: store.KeyID, PrivateKeyPEM: store.PrivateKey,
		})
		if err != nil {
			return app.Options{}, fmt.Errorf("configure APP_STORE_*: %w", err)
		}
	}
	if store := settings.PlayStore; store.ServiceAccountJSON != "" {
		options.PlayStore, err = playstore.New(playstore.Config{
			PackageName: settings.AndroidPackageName, ServiceAccountJSON: store.ServiceAccountJSON,
		})
		if err != nil {
			return app.Options{}, fmt.Errorf("configure PLAY_STORE_*: %w", err)
		}
	}
	options.Providers, err = buildProviders(settings)
	return options, err
}

func buildProviders(settings config.Release) (map[providerauth.Name]signin.Provider, error) {
	providers := map[providerauth.Name]signin.Provider{}
	var err error
	if apple := settings.Apple; apple.ClientID != "" {
		providers[providerauth.Apple], err = providerauth.NewApple(providerauth.AppleConfig{
			ClientID: apple.ClientID, TeamID: apple.TeamID, KeyID: apple.KeyID, PrivateKeyPEM: apple.PrivateKey,
			RedirectURL: settings.PublicURL + "/auth/apple/callback",
		})
		if err != nil {
			return nil, fmt.Errorf("configure APPLE_*: %w", err)
		}
	}
	if google := settings.Google; google.ClientID != "" {
		providers[providerauth.Google], err = providerauth.NewGoogle(providerauth.GoogleConfig{
			ClientID: google.ClientID, ClientSecret: google.ClientSecret,
			RedirectURL: settings.PublicURL + "/auth/google/callback",
		})
		if err != nil {
			return nil, fmt.Errorf("configure GOOGLE_*: %w", err)
		}
	}
	return providers, nil
}
