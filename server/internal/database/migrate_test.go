package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tideleaf/server/internal/database"
	"tideleaf/server/internal/testutil"
)

func TestInstancesThatStartTogetherMigrateOnce(t *testing.T) {
	databaseURL := testutil.CreateDatabase(t)

	var starts errgroup.Group
	for range 3 {
		starts.Go(func() error {
			opened, err := database.Open(t.Context(), databaseURL, 2)
			if err != nil {
				return err
			}
			return opened.Pool.Close()
		})
	}

	assert.NoError(t, starts.Wait())
}

func TestFailedMigrationChangesNothing(t *testing.T) {
	databaseURL := testutil.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "CREATE TABLE letters (id int)")
	require.NoError(t, err)

	_, err = database.Open(t.Context(), databaseURL, 2)

	require.ErrorContains(t, err, "already exists")
	var hasUsersTable bool
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT to_regclass('users') IS NOT NULL").Scan(&hasUsersTable))
	assert.False(t, hasUsersTable)
}

func TestUnreachableDatabaseErrorNamesTheVariable(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres:///tideleaf?host="+t.TempDir(), 2)

	assert.ErrorContains(t, err, "DATABASE_URL")
}
