// Package random generates codes that people type.
package random

import (
	"crypto/rand"
	"math/big"
)

// NewString returns length characters drawn uniformly and securely from the ASCII alphabet.
func NewString(alphabet string, length int) string {
	characters := make([]byte, length)
	for position := range characters {
		// crypto/rand's default reader never returns an error.
		index, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		characters[position] = alphabet[index.Int64()]
	}
	return string(characters)
}
