package appstore

import (
	"encoding/base64"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/purchase"
)

func TestVerifyRejectsUntrustedChain(t *testing.T) {
	store := startStore(t)
	leaf, intermediate, root := store.signer[0], store.signer[1], store.signer[2]
	untrusted := newSigner(t)
	unmarkedIntermediate := issueCertificate(t, root, true, nil)

	for name, testCase := range map[string]struct {
		signer        signer
		expectedError string
	}{
		"other root":              {untrusted, "unknown authority"},
		"trusted root appended":   {signer{untrusted[0], untrusted[1], root}, "unknown authority"},
		"two certificates":        {signer{leaf, intermediate}, "x5c has 2 certificates"},
		"four certificates":       {signer{leaf, intermediate, root, root}, "x5c has 4 certificates"},
		"leaf issued by the root": {signer{issueCertificate(t, root, false, leafExtensionID), intermediate, root}, "not issued by the intermediate"},
		"leaf without extension":  {signer{issueCertificate(t, intermediate, false, nil), intermediate, root}, "leaf certificate: missing extension"},
		"intermediate without extension": {
			signer{issueCertificate(t, unmarkedIntermediate, false, leafExtensionID), unmarkedIntermediate, root},
			"intermediate certificate: missing extension",
		},
		"key of another leaf": {signer{{certificate: leaf.certificate, key: untrusted[0].key}, intermediate, root}, "signature is invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := store.client.Verify(t.Context(), testCase.signer.signTransaction(t, nil))

			require.ErrorIs(t, err, purchase.ErrInvalidReceipt)
			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestVerifyRejectsSignedDateOutsideCertificateValidity(t *testing.T) {
	store := startStore(t)

	for _, signedDateMs := range []any{certificatesNotAfter.Add(time.Hour).UnixMilli(), nil} {
		_, err := store.client.Verify(t.Context(), store.signer.signTransaction(t, jwt.MapClaims{"signedDate": signedDateMs}))
		assert.ErrorContains(t, err, "expired or is not yet valid", "signedDate %v", signedDateMs)
	}
}

func TestVerifyRejectsOtherAlgorithms(t *testing.T) {
	store := startStore(t)
	_, payloadAndSignature, _ := strings.Cut(store.signer.signTransaction(t, nil), ".")

	for _, algorithm := range []string{"none", "HS256", "ES384"} {
		header := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"` + algorithm + `"}`))
		_, err := store.client.Verify(t.Context(), header+"."+payloadAndSignature)
		assert.ErrorContains(t, err, "signing method "+algorithm+" is invalid")
	}
}

func TestVerifyRejectsOversizedReceipt(t *testing.T) {
	_, err := startStore(t).client.Verify(t.Context(), strings.Repeat("a", 65537))

	assert.ErrorContains(t, err, "the limit is 65536")
}
