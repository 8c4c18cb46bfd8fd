package fake

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
	"time"

	"tideleaf/server/internal/purchase"
)

// Purchases is the state of a fake app store. It is saved to a file because a
// real store also remembers its purchases when the server restarts.
type Purchases struct {
	path string

	mutex       sync.Mutex
	records     map[string]purchaseRecord
	unavailable bool
}

type purchaseRecord struct {
	// Receipt is the receipt with the latest expiry seen so far.
	Receipt Receipt `json:"receipt"`
	// ExpiresAt starts as the receipt's expiry; Lapse and Renew change it.
	ExpiresAt    time.Time `json:"expiresAt"`
	Acknowledged bool      `json:"acknowledged"`
}

// NewPurchases loads purchases.json from directory, which it creates if necessary.
func NewPurchases(directory string) (*Purchases, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create purchases directory: %w", err)
	}
	p := &Purchases{path: filepath.Join(directory, "purchases.json"), records: map[string]purchaseRecord{}}
	content, err := os.ReadFile(p.path)
	if errors.Is(err, fs.ErrNotExist) {
		return p, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read purchases: %w", err)
	}
	if err := json.Unmarshal(content, &p.records); err != nil {
		return nil, fmt.Errorf("decode %s: %w", p.path, err)
	}
	return p, nil
}

// Lapse makes the purchase expire now.
func (p *Purchases) Lapse(id string) error {
	return p.Renew(id, time.Now())
}

// Renew sets the purchase's expiry to expiresAt.
func (p *Purchases) Renew(id string, expiresAt time.Time) error {
	return p.updateRecord(id, func(record *purchaseRecord) { record.ExpiresAt = expiresAt })
}

// SetUnavailable selects whether verifiers fail with purchase.ErrStoreUnavailable.
func (p *Purchases) SetUnavailable(unavailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.unavailable = unavailable
}

func (p *Purchases) checkAvailability() error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.unavailable {
		return purchase.ErrStoreUnavailable
	}
	return nil
}

// registerReceipt ignores a receipt that is no newer than the stored one, so
// that replaying it cannot undo Lapse.
func (p *Purchases) registerReceipt(receipt Receipt) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !receipt.ExpiresAt.After(p.records[receipt.PurchaseID].Receipt.ExpiresAt) {
		return nil
	}
	p.records[receipt.PurchaseID] = purchaseRecord{Receipt: receipt, ExpiresAt: receipt.ExpiresAt}
	return p.saveRecordsLocked()
}

func (p *Purchases) getRecord(id string) (purchaseRecord, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.getRecordLocked(id)
}

func (p *Purchases) updateRecord(id string, update func(*purchaseRecord)) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	record, err := p.getRecordLocked(id)
	if err != nil {
		return err
	}
	update(&record)
	p.records[id] = record
	return p.saveRecordsLocked()
}

func (p *Purchases) getRecordLocked(id string) (purchaseRecord, error) {
	record, exists := p.records[id]
	if !exists {
		return purchaseRecord{}, fmt.Errorf("%w: unknown purchase ID %q", purchase.ErrInvalidReceipt, id)
	}
	return record, nil
}

// saveRecordsLocked renames a temporary file so that a killed process leaves no partial state.
func (p *Purchases) saveRecordsLocked() error {
	content, err := json.Marshal(p.records)
	if err != nil {
		return fmt.Errorf("encode %d purchases: %w", len(p.records), err)
	}
	temporaryPath := p.path + ".tmp"
	if err := os.WriteFile(temporaryPath, content, 0o600); err != nil {
		return fmt.Errorf("write purchases: %w", err)
	}
	if err := os.Rename(temporaryPath, p.path); err != nil {
		return fmt.Errorf("replace purchases: %w", err)
	}
	return nil
}
