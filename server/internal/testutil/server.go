// Package testutil runs the whole server for a test, on its own PostgreSQL
// database and port. Redis is in-process unless TEST_REDIS_URL is set.
package testutil

import (
	"bytes"
	"context"
	"crypto/rand"
	"io/fs"
	"log/slog"
	"maps"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/localdb"
	"tideleaf/server/dev/stack"
)

// Day is for advancing the clock.
const Day = 24 * time.Hour

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Environment holds configuration variables by name.
type Environment = map[string]string

// Backend holds the database, stand-ins, clock and log that a test's instances share.
type Backend struct {
	t             *testing.T
	Environment   Environment
	StandIns      *stack.StandIns
	dataDirectory string
	clockOffset   atomic.Int64
	logMutex      sync.Mutex
	log           bytes.Buffer
}

// Server is one instance.
type Server struct {
	*stack.Instance
	*Backend
	// Guest sends requests without a token.
	Guest *Client
}

// StartServer starts one instance on a new Backend.
func StartServer(t *testing.T) *Server {
	t.Helper()
	return NewBackend(t).StartInstance(nil)
}

// CreateDatabase returns the URL of an empty database that is dropped after the test.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	name := generateName()
	databaseURL, err := localdb.Create(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, localdb.Drop(context.Background(), name)) })
	return databaseURL
}

// NewBackend creates a database and stand-ins that last until the end of the test.
func NewBackend(t *testing.T) *Backend {
	t.Helper()
	b := &Backend{t: t, dataDirectory: t.TempDir()}
	var err error
	b.StandIns, err = stack.StartStandIns(b.dataDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, b.StandIns.Close()) })
	b.Environment = Environment{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "4",
		"REDIS_URL":                "redis://" + b.StandIns.Redis.Addr(),
		"REDIS_NAMESPACE":          generateName(),
		"S3_ENDPOINT":              b.StandIns.S3.Config().Endpoint,
	}
	if redisURL := os.Getenv("TEST_REDIS_URL"); redisURL != "" {
		b.Environment["REDIS_URL"] = redisURL
		t.Cleanup(func() { deleteRedisNamespace(t, redisURL, b.Environment["REDIS_NAMESPACE"]) })
	}
	return b
}

// StartInstance starts a server whose configuration is the Backend's with overrides.
func (b *Backend) StartInstance(overrides Environment) *Server {
	b.t.Helper()
	environment := maps.Clone(b.Environment)
	maps.Copy(environment, overrides)
	instance, err := stack.Start(b.t.Context(), stack.Options{
		StandIns:    b.StandIns,
		Environment: environment,
		Logger:      slog.New(slog.NewJSONHandler(logWriter{b}, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Now:         b.Now,
	})
	require.NoError(b.t, err)
	s := &Server{Instance: instance, Backend: b}
	s.Guest = s.NewClient("")
	b.t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		require.NoError(b.t, instance.Close())
	})
	return s
}

// Now returns the instances' time.
func (b *Backend) Now() time.Time {
	return time.Now().Add(time.Duration(b.clockOffset.Load()))
}

// AdvanceClock moves the instances' time forward.
func (b *Backend) AdvanceClock(duration time.Duration) {
	b.clockOffset.Add(int64(duration))
}

// GetLog returns everything that the instances have logged.
func (b *Backend) GetLog() string {
	b.logMutex.Lock()
	defer b.logMutex.Unlock()
	return b.log.String()
}

// CountObjects returns the number of objects in the S3 stand-in.
func (b *Backend) CountObjects() int {
	objectCount := 0
	// A directory can disappear during the walk while a job deletes objects.
	_ = filepath.WalkDir(filepath.Join(b.dataDirectory, "objects", "buckets"), func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			objectCount++
		}
		return nil
	})
	return objectCount
}

// WaitUntil fails the test unless isSatisfied returns true within the timeout.
func (b *Backend) WaitUntil(description string, isSatisfied func() bool) {
	b.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(b.t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// PurgeAfter advances the clock and runs the purge job.
func (s *Server) PurgeAfter(duration time.Duration) {
	s.t.Helper()
	s.AdvanceClock(duration)
	require.NoError(s.t, s.PurgeExpiredData(s.t.Context(), s.Now()))
}

// DumpDatabase returns the text of every row of every table.
func (s *Server) DumpDatabase() string {
	s.t.Helper()
	tables, err := s.Database.ORM.Migrator().GetTables()
	require.NoError(s.t, err)
	var dump strings.Builder
	for _, table := range tables {
		var rows []string
		require.NoError(s.t, s.Database.ORM.Raw("SELECT stored::text FROM "+table+" AS stored").Find(&rows).Error)
		dump.WriteString(table + ": " + strings.Join(rows, "\n") + "\n")
	}
	return dump.String()
}

type logWriter struct{ backend *Backend }

func (w logWriter) Write(line []byte) (int, error) {
	w.backend.logMutex.Lock()
	defer w.backend.logMutex.Unlock()
	return w.backend.log.Write(line)
}

func generateName() string {
	return "tideleaf_test_" + strings.ToLower(rand.Text())
}

// deleteRedisNamespace removes only this test's keys, since others may use the same Redis.
func deleteRedisNamespace(t *testing.T, redisURL, namespace string) {
	t.Helper()
	ctx := context.Background()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	keys, err := client.Keys(ctx, "asynq:{"+namespace+"}:*").Result()
	require.NoError(t, err)
	for _, key := range keys {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	require.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
}
