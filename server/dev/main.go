// Command dev runs the server for development. It needs only PostgreSQL.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tideleaf/server/dev/localdb"
	"tideleaf/server/dev/stack"
	"tideleaf/server/internal/app"
)

type devSettings struct {
	Port          int        `env:"PORT" envDefault:"8080"`
	DatabaseName  string     `env:"DEV_DATABASE_NAME" envDefault:"tideleaf_dev"`
	DataDirectory string     `env:"DEV_DATA_DIRECTORY"`
	ShouldReset   bool       `env:"DEV_RESET"`
	LogLevel      slog.Level `env:"DEV_LOG_LEVEL" envDefault:"warn"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Tideleaf dev server:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := env.ParseAs[devSettings]()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	app.SetProcessLogger(logger)

	// The default is relative to the module's directory, in which `go -C server run` starts the program.
	dataDirectory := cmp.Or(settings.DataDirectory, filepath.Join("..", ".cache", "server", settings.DatabaseName))
	if settings.ShouldReset {
		if err := errors.Join(localdb.Drop(ctx, settings.DatabaseName), stack.DeleteStandInData(dataDirectory)); err != nil {
			return err
		}
	}
	environment := env.ToMap(os.Environ())
	if environment["DATABASE_URL"], err = localdb.Create(ctx, settings.DatabaseName); err != nil {
		return err
	}
	// Instances that share a Redis must not take each other's jobs.
	environment["REDIS_NAMESPACE"] = settings.DatabaseName

	standIns, err := stack.StartStandIns(dataDirectory)
	if err != nil {
		return err
	}
	instance, err := stack.Start(ctx, stack.Options{
		Port: settings.Port, StandIns: standIns, Environment: environment, Logger: logger, Now: time.Now,
	})
	if err != nil {
		return errors.Join(err, standIns.Close())
	}
	fmt.Printf("Tideleaf dev server listening on %s (database %s)\n", instance.URL, settings.DatabaseName)
	<-ctx.Done()
	return errors.Join(instance.Close(), standIns.Close())
}
