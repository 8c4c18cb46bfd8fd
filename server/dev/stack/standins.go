// Package stack runs the real application against in-process stand-ins, for
// the dev entry, tests and benchmarks. Everything listens on loopback only.
package stack

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/alicebob/miniredis/v2"

	"tideleaf/server/dev/fake"
)

const (
	objectsDirectory   = "objects"
	purchasesDirectory = "purchases"
)

// StandIns holds the external services, which several instances can share.
type StandIns struct {
	Redis     *miniredis.Miniredis
	SMTP      *fake.SMTP
	S3        *fake.S3
	Purchases *fake.Purchases
}

// StartStandIns keeps objects and purchases in dataDirectory.
func StartStandIns(dataDirectory string) (*StandIns, error) {
	s := &StandIns{}
	var err error
	if s.Purchases, err = fake.NewPurchases(filepath.Join(dataDirectory, purchasesDirectory)); err != nil {
		return nil, err
	}
	if s.S3, err = fake.StartS3(filepath.Join(dataDirectory, objectsDirectory)); err != nil {
		return nil, err
	}
	if s.SMTP, err = fake.StartSMTP(); err != nil {
		return nil, errors.Join(err, s.S3.Close())
	}
	if s.Redis, err = miniredis.Run(); err != nil {
		return nil, errors.Join(fmt.Errorf("start in-process Redis: %w", err), s.SMTP.Close(), s.S3.Close())
	}
	s.Redis.ClockTTL(true) // Otherwise asynq's locks never expire.
	return s, nil
}

// Close stops the stand-ins.
func (s *StandIns) Close() error {
	s.Redis.Close()
	return errors.Join(s.SMTP.Close(), s.S3.Close())
}

// DeleteStandInData removes what the stand-ins keep in dataDirectory, and nothing else there.
func DeleteStandInData(dataDirectory string) error {
	return errors.Join(
		os.RemoveAll(filepath.Join(dataDirectory, objectsDirectory)),
		os.RemoveAll(filepath.Join(dataDirectory, purchasesDirectory)),
	)
}
