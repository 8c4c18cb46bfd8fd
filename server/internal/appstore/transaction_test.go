package appstore

import (
	"crypto/x509"
	"encoding/base64"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzParseTransaction checks that the parser never panics and accepts only what
// was signed. It mutates decoded segments, so that inputs reach the JSON and
// certificate parsers. The seed is a file because all fuzzing processes must trust
// the same root; its format is that of signer.signTransaction.
func FuzzParseTransaction(f *testing.F) {
	rootPEM, err := os.ReadFile("testdata/root.crt")
	require.NoError(f, err)
	seed, err := os.ReadFile("testdata/transaction.jws")
	require.NoError(f, err)
	client := &Client{config: Config{BundleID: "test.tideleaf", Roots: x509.NewCertPool()}}
	client.config.Roots.AppendCertsFromPEM(rootPEM)
	_, err = client.parseTransaction(string(seed))
	require.NoError(f, err)

	var segments [3][]byte
	for index, segment := range strings.Split(string(seed), ".") {
		segments[index], err = base64.RawURLEncoding.DecodeString(segment)
		require.NoError(f, err)
	}
	f.Add(segments[0], segments[1], segments[2])
	f.Add([]byte(`{"alg":"ES256","x5c":[1,null,{}]}`), []byte(`null`), []byte{})

	f.Fuzz(func(t *testing.T, header, payload, signature []byte) {
		encode := base64.RawURLEncoding.EncodeToString
		if _, err := client.parseTransaction(encode(header) + "." + encode(payload) + "." + encode(signature)); err == nil {
			require.Equal(t, segments[0], header)
			require.Equal(t, segments[1], payload)
		}
	})
}
