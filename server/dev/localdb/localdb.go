// Package localdb creates and drops the databases of the dev entry, tests and benchmarks.
package localdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// defaultServerURL selects the local socket and the current user.
	defaultServerURL      = "postgres:///postgres"
	connectTimeout        = 5 * time.Second
	duplicateDatabaseCode = "42P04"
)

// Create creates the database name, unless it exists, on the server at DATABASE_URL and returns its URL.
func Create(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a URL, such as postgres://user:password@localhost:5432/postgres")
	}
	err = execute(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	if failure, ok := errors.AsType[*pgconn.PgError](err); err != nil && (!ok || failure.Code != duplicateDatabaseCode) {
		return "", err
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// Drop removes the database name, if it exists, and disconnects its clients.
func Drop(ctx context.Context, name string) error {
	return execute(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
}

func getServerURL() string {
	if serverURL := os.Getenv("DATABASE_URL"); serverURL != "" {
		return serverURL
	}
	return defaultServerURL
}

func execute(ctx context.Context, statement string) error {
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, getServerURL())
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL; start it, or set DATABASE_URL to its address: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("execute %s as the role in DATABASE_URL: %w", statement, err)
	}
	return nil
}
