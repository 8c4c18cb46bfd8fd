// Package keyring derives one key per purpose from the server secret.
package keyring

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"
)

// Keyring signs, hashes and encrypts with keys that every server instance derives alike.
type Keyring struct {
	// SessionKey signs session tokens.
	SessionKey []byte
	digestKey  []byte
	aead       cipher.AEAD
}

// New derives the keys from secret.
func New(secret string) (*Keyring, error) {
	block, err := aes.NewCipher(computeHMAC([]byte(secret), "encryption"))
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Keyring{
		SessionKey: computeHMAC([]byte(secret), "session"),
		digestKey:  computeHMAC([]byte(secret), "digest"),
		aead:       aead,
	}, nil
}

// ComputeDigest returns the HMAC of parts, for values that are compared but never read back.
func (k *Keyring) ComputeDigest(parts ...string) []byte {
	return computeHMAC(k.digestKey, strings.Join(parts, "\x00"))
}

// Encrypt returns the authenticated ciphertext of plaintext, or nil if plaintext is empty.
func (k *Keyring) Encrypt(plaintext string) []byte {
	if plaintext == "" {
		return nil
	}
	return k.aead.Seal(nil, nil, []byte(plaintext), nil) //nolint:gosec // This AEAD generates the nonce itself.
}

// Decrypt reverses Encrypt for a non-empty plaintext.
func (k *Keyring) Decrypt(ciphertext []byte) (string, error) {
	plaintext, err := k.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return "", fmt.Errorf("decrypt %d bytes: %w", len(ciphertext), err)
	}
	return string(plaintext), nil
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
