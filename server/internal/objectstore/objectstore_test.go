package objectstore_test

import (
	"fmt"
	"io"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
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

func TestDeletePrefixRemovesOnlyMatchingKeys(t *testing.T) {
	store := openStore(t, startServer(t, t.TempDir()), "users/1/a", "users/1/photos/b", "users/10/a")

	require.NoError(t, store.DeletePrefix(t.Context(), "users/1/"))

	assert.False(t, hasObject(t, store, "users/1/a"))
	assert.False(t, hasObject(t, store, "users/1/photos/b"))
	assert.True(t, hasObject(t, store, "users/10/a"))
}

func TestDeletePrefixAcceptsPrefixWithoutObjects(t *testing.T) {
	store := openStore(t, startServer(t, t.TempDir()))

	assert.NoError(t, store.DeletePrefix(t.Context(), "users/1/"))
}

func TestDeletePrefixRejectsPrefixWithoutSlash(t *testing.T) {
	store := openStore(t, startServer(t, t.TempDir()), "users/10/a")

	require.Error(t, store.DeletePrefix(t.Context(), ""))
	require.Error(t, store.DeletePrefix(t.Context(), "users/1"))

	assert.True(t, hasObject(t, store, "users/10/a"))
}

// The in-memory backend is used here because the disk backend does not paginate.
func TestDeletePrefixRemovesEveryPage(t *testing.T) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	for index := range 1001 {
		_, err := backend.PutObject("photos", fmt.Sprintf("users/1/%d", index), nil, strings.NewReader("x"), 1, nil)
		require.NoError(t, err)
	}
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	store := openStore(t, objectstore.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "photos",
		AccessKeyID: "test", SecretAccessKey: "test", UsePathStyle: true,
	})

	require.NoError(t, store.DeletePrefix(t.Context(), "users/1/"))

	remaining, err := backend.ListBucket("photos", nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	assert.Empty(t, remaining.Contents)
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
