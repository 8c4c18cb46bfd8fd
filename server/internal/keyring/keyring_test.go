package keyring

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newKeyring(t *testing.T, secret string) *Keyring {
	t.Helper()
	keys, err := New(secret)
	require.NoError(t, err)
	return keys
}

func TestAnotherInstanceDecrypts(t *testing.T) {
	plaintext, err := newKeyring(t, "secret").Decrypt(newKeyring(t, "secret").Encrypt("token"))

	require.NoError(t, err)
	assert.Equal(t, "token", plaintext)
}

func TestAnotherSecretCannotDecrypt(t *testing.T) {
	_, err := newKeyring(t, "another").Decrypt(newKeyring(t, "secret").Encrypt("token"))

	assert.Error(t, err)
}

func TestDigestDependsOnTheSecretAndOnPartBoundaries(t *testing.T) {
	digest := newKeyring(t, "secret").ComputeDigest("ab", "c")

	assert.NotEqual(t, digest, newKeyring(t, "another").ComputeDigest("ab", "c"))
	assert.NotEqual(t, digest, newKeyring(t, "secret").ComputeDigest("a", "bc"))
}
