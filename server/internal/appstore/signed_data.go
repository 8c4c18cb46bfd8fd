package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	// chainLength counts the leaf, the intermediate and the root.
	chainLength = 3
	// maxSignedDataBytes fits a notification, which nests two signed payloads of about 6 KB each.
	maxSignedDataBytes = 64 << 10
)

// Apple's root also issues certificates for other purposes; these extensions mark App Store signing.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

type signedPayload interface {
	jwt.Claims
	getSignedDate() time.Time
}

// signedFields is embedded in every signed payload. Apple sets none of the
// registered claims; they only satisfy jwt.Claims.
type signedFields struct {
	jwt.RegisteredClaims
	SignedDateMs int64 `json:"signedDate"`
}

func (f *signedFields) getSignedDate() time.Time {
	return time.UnixMilli(f.SignedDateMs)
}

// parseSignedData verifies a JWS against its x5c certificate chain and decodes it into payload.
func (c *Client) parseSignedData(signedData string, payload signedPayload) error {
	if len(signedData) > maxSignedDataBytes {
		return fmt.Errorf("signed data has %d bytes, the limit is %d", len(signedData), maxSignedDataBytes)
	}
	getSigningKey := func(token *jwt.Token) (any, error) {
		leaf, err := c.verifyChain(token.Header["x5c"], payload.getSignedDate())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	allowedMethods := jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()})
	if _, err := jwt.ParseWithClaims(signedData, payload, getSigningKey, allowedMethods); err != nil {
		return fmt.Errorf("verify signed data: %w", err)
	}
	return nil
}

// verifyChain returns the leaf of x5c. It ignores the sender's copy of the root,
// and checks validity at signedDate because a receipt outlives its certificate.
func (c *Client) verifyChain(x5c any, signedDate time.Time) (*x509.Certificate, error) {
	entries, _ := x5c.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	leaf, err := parseCertificate(entries[0], leafExtensionID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(entries[1], intermediateExtensionID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         c.config.Roots,
		Intermediates: intermediates,
		CurrentTime:   signedDate,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify certificate chain: %w", err)
	}
	if len(chains[0]) != chainLength {
		return nil, errors.New("leaf certificate was not issued by the intermediate")
	}
	return leaf, nil
}

func parseCertificate(x5cEntry any, requiredExtensionID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, _ := x5cEntry.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, fmt.Errorf("decode base64: %w", err)
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, fmt.Errorf("parse DER: %w", err)
	}
	isRequired := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredExtensionID) }
	if !slices.ContainsFunc(certificate.Extensions, isRequired) {
		return nil, fmt.Errorf("missing extension %s", requiredExtensionID)
	}
	return certificate, nil
}
