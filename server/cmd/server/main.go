// Command server runs the Tideleaf API. docs/server.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tideleaf/server/internal/app"
	"tideleaf/server/internal/config"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	app.SetProcessLogger(logger)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	settings, err := config.ParseRelease(environment)
	if err != nil {
		return err
	}
	options, err := buildOptions(ctx, settings, logger)
	if err != nil {
		return err
	}
	instance, err := app.Start(ctx, options)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return errors.Join(fmt.Errorf("listen on PORT %d: %w", settings.Port, err), instance.Close())
	}
	logger.InfoContext(ctx, "server listening", "address", listener.Addr().String())
	return errors.Join(app.Serve(ctx, listener, instance.Handler, logger), instance.Close())
}
