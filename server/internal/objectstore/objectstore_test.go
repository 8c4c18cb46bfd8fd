package objectstore_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/objectstore"
)

func startServer(t *testing.T, directory string) objectstore.Config {
	t.Helper()
	server, err := fake.StartS3(directory)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return server.Config()
}

func openStore(t *testing.T, config objectstore.Config, keys ...string) *objectstore.Store {
	t.Helper()
	store, err := objectstore.New(t.Context(), config)
	require.NoError(t, err)
	for _, key := range keys {
		require.NoError(t, store.Put(t.Context(), key, "image/png", []byte("pixels")))
	}
	return store
}

func hasObject(t *testing.T, store *objectstore.Store, key string) bool {
	t.Helper()
	object, err := store.Get(t.Context(), key)
	if err != nil {
		require.ErrorIs(t, err, objectstore.ErrNotFound)
		return false
	}
	require.NoError(t, object.Body.Close())
	return true
}

func TestGetReturnsStoredObject(t *testing.T) {
	store := openStore(t, startServer(t, t.TempDir()), "users/1/a")

	object, err := store.Get(t.Context(), "users/1/a")
	require.NoError(t, err)
	content, err := io.ReadAll(object.Body)
	require.NoError(t, err)
	require.NoError(t, object.Body.Close())

	assert.Equal(t, "pixels", string(content))
	assert.Equal(t, "image/png", object.ContentType)
	assert.Equal(t, int64(6), object.Size)
}

func TestObjectsPersistAcrossServers(t *testing.T) {
	directory := t.TempDir()
	openStore(t, startServer(t, directory), "users/1/a")

	assert.True(t, hasObject(t, openStore(t, startServer(t, directory)), "users/1/a"))
}

func TestGetDoesNotReportMissingBucketAsNotFound(t *testing.T) {
	config := startServer(t, t.TempDir())
	config.Bucket = "missing"

	_, err := openStore(t, config).Get(t.Context(), "users/1/a")

	require.Error(t, err)
	assert.NotErrorIs(t, err, objectstore.ErrNotFound)
}

func TestDeleteIsIdempotent(t *testing.T) {
	store := openStore(t, startServer(t, t.TempDir()), "users/1/a")

	require.NoError(t, store.Delete(t.Context(), "users/1/a"))
	require.NoError(t, store.Delete(t.Context(), "users/1/a"))

	assert.False(t, hasObject(t, store, "users/1/a"))
}

func TestNewRejectsIncompleteConfig(t *testing.T) {
	for name, config := range map[string]objectstore.Config{
		"no bucket":     {Region: "us-east-1", AccessKeyID: "id", SecretAccessKey: "key"},
		"no region":     {Bucket: "photos", AccessKeyID: "id", SecretAccessKey: "key"},
		"no secret key": {Bucket: "photos", Region: "us-east-1", AccessKeyID: "id"},
	} {
		_, err := objectstore.New(t.Context(), config)
		assert.Error(t, err, name)
	}
}
