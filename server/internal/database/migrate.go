package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"
)

// migrations is append-only: the migration at index i has version i+1.
var migrations = []func(*gorm.DB) error{
	createInitialSchema,
}

// migrate runs each pending migration in its own transaction. A session lock
// serializes instances that start together.
func migrate(ctx context.Context, pool *sql.DB) error {
	versioned := make([]*goose.Migration, len(migrations))
	for index, apply := range migrations {
		run := func(ctx context.Context, tx *sql.Tx) error {
			orm, err := openORM(tx)
			if err != nil {
				return err
			}
			return apply(orm.WithContext(ctx))
		}
		versioned[index] = goose.NewGoMigration(int64(index+1), &goose.GoFunc{RunTx: run}, nil)
	}

	const lockPollSeconds, lockPollCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockPollSeconds, lockPollCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, nil,
		goose.WithGoMigrations(versioned...), goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load %d migrations: %w", len(migrations), err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate to version %d: %w", len(migrations), err)
	}
	return nil
}
