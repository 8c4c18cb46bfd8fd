// Package database connects GORM to PostgreSQL and migrates the schema.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionIdleTime = time.Minute
)

// Database is a migrated connection pool.
type Database struct {
	ORM  *gorm.DB
	Pool *sql.DB
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string, maxConnections int) (*Database, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	orm, err := openORM(pool)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	if err := migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &Database{ORM: orm, Pool: pool}, nil
}

// openORM discards GORM's log, which would contain parameter values such as journal text.
func openORM(connection gorm.ConnPool) (*gorm.DB, error) {
	return gorm.Open(postgres.New(postgres.Config{Conn: connection}), &gorm.Config{
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
}

// NewArray binds elements as one PostgreSQL array; GORM would expand a slice into a parameter list.
func NewArray[T any](elements []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1} //nolint:gosec // Batches are far smaller than MaxInt32.
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable or overloaded.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		return slices.Contains([]string{"08", "53", "57"}, serverError.Code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isNetworkError || isConnectError || pgconn.SafeToRetry(err) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}
