// Package app assembles the server from the adapters that an entry point supplies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"

	"tideleaf/server/internal/config"
	"tideleaf/server/internal/database"
	"tideleaf/server/internal/entitlement"
	"tideleaf/server/internal/httpapi"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/keyring"
	"tideleaf/server/internal/media"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/realtime"
	"tideleaf/server/internal/signin"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Options holds everything that differs between the release binary, the dev entry and tests.
type Options struct {
	Config    config.Core
	Logger    *slog.Logger
	Now       func() time.Time
	Mailer    signin.Mailer
	Objects   media.ObjectStore
	AppStore  entitlement.AppStore
	PlayStore entitlement.PlayStore
	Providers map[providerauth.Name]signin.Provider
	// IsRedirectAllowed reports whether provider sign-in may end at uri.
	IsRedirectAllowed func(uri string) bool
	// CheckOrigin accepts a WebSocket request. If nil, Origin must be absent or match Host.
	CheckOrigin func(*http.Request) bool
}

// App is a running server instance without its listener.
type App struct {
	httpapi.Services
	Database *database.Database
	Handler  http.Handler
	closers  []func() error
}

// Start connects to PostgreSQL and Redis, migrates the schema and starts the background jobs.
func Start(ctx context.Context, options Options) (*App, error) {
	a := &App{}
	if err := a.start(ctx, options); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) start(ctx context.Context, options Options) error {
	settings := options.Config
	keys, err := keyring.New(settings.Secret)
	if err != nil {
		return err
	}
	if a.Database, err = database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections); err != nil {
		return err
	}
	a.closers = append(a.closers, a.Database.Pool.Close)

	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return errors.New("REDIS_URL is not a valid Redis URL") // The cause would quote the password.
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)
	a.closers = append(a.closers, redisClient.Close)
	hub, err := realtime.StartHub(ctx, redisClient, settings.RedisNamespace+":events", options.Logger)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, hub.Stop)

	jobs := job.NewQueue(redisClient, settings.RedisNamespace, settings.JobPollInterval, options.Logger)
	a.Services = newServices(options, a.Database.ORM, keys, hub, jobs)
	api := &httpapi.API{
		Services:     a.Services,
		Config:       settings,
		Logger:       options.Logger,
		PingDatabase: a.Database.Pool.PingContext,
		PingRedis:    func(ctx context.Context) error { return redisClient.Ping(ctx).Err() },
		CheckOrigin:  options.CheckOrigin,
	}
	if a.Handler, err = api.NewRouter(); err != nil {
		return err
	}
	if err := a.registerJobs(jobs, options.Now); err != nil {
		return err
	}
	a.closers = append(a.closers, func() error { jobs.Stop(); return nil })
	if err := jobs.Start(); err != nil {
		return fmt.Errorf("start jobs: %w", err)
	}
	return nil
}

// Close finishes the running jobs, closes the sockets and disconnects.
func (a *App) Close() error {
	var errs []error
	for _, closeResource := range slices.Backward(a.closers) {
		errs = append(errs, closeResource())
	}
	a.closers = nil
	return errors.Join(errs...)
}
