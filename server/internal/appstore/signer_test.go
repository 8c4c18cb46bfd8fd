package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// The test certificates expired long ago, so every passing test also shows
// that validity is checked at signedDate.
var (
	certificatesNotBefore = time.Date(2020, 1, 1, 0, 0, 0, 0, time.UTC)
	certificatesNotAfter  = time.Date(2021, 1, 1, 0, 0, 0, 0, time.UTC)
	signedDate            = time.Date(2020, 6, 1, 0, 0, 0, 0, time.UTC)
	futureDate            = time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC)
)

type keyPair struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// issueCertificate returns a self-signed certificate if issuer is nil.
func issueCertificate(tb testing.TB, issuer *keyPair, isCA bool, extensionID asn1.ObjectIdentifier) *keyPair {
	tb.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(tb, err)
	template := &x509.Certificate{
		Subject:   pkix.Name{CommonName: rand.Text()},
		NotBefore: certificatesNotBefore, NotAfter: certificatesNotAfter,
		IsCA: isCA, BasicConstraintsValid: true,
	}
	if extensionID != nil {
		template.ExtraExtensions = []pkix.Extension{{Id: extensionID, Value: asn1.NullBytes}}
	}
	if issuer == nil {
		issuer = &keyPair{certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(tb, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(tb, err)
	return &keyPair{certificate: certificate, key: key}
}

// signer is an x5c chain, leaf first, that signs payloads as the App Store does.
type signer []*keyPair

func newSigner(tb testing.TB) signer {
	tb.Helper()
	root := issueCertificate(tb, nil, true, nil)
	intermediate := issueCertificate(tb, root, true, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1})
	leaf := issueCertificate(tb, intermediate, false, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1})
	return signer{leaf, intermediate, root}
}

func (s signer) signPayload(tb testing.TB, fields ...jwt.MapClaims) string {
	tb.Helper()
	claims := jwt.MapClaims{"signedDate": signedDate.UnixMilli()}
	for _, overrides := range fields {
		maps.Copy(claims, overrides)
	}
	x5c := make([]string, len(s))
	for index, pair := range s {
		x5c[index] = base64.StdEncoding.EncodeToString(pair.certificate.Raw)
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = x5c
	signedData, err := token.SignedString(s[0].key)
	require.NoError(tb, err)
	return signedData
}

func (s signer) signTransaction(tb testing.TB, overrides jwt.MapClaims) string {
	tb.Helper()
	return s.signPayload(tb, jwt.MapClaims{
		"bundleId": "test.tideleaf", "environment": "Production", "productId": "pro_monthly",
		"originalTransactionId": "1000", "transactionId": "1001",
		"expiresDate": futureDate.UnixMilli(), "appAccountToken": "7E3FB20B-4CDB-47CC-936D-99D65F608138",
	}, overrides)
}
