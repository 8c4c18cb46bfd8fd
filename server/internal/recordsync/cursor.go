package recordsync

import "fmt"

const cursorFormat = "%36s.%d.%d.%d.%d"

// versionRange is an inclusive range of versions. The zero value contains none.
type versionRange struct{ first, last int64 }

// cursor is a device's download position.
type cursor struct {
	epoch string
	// version is the highest version up to which the device has every change.
	version int64
	// pushed holds later versions that the device wrote and need not download. Keeping them
	// here, instead of filtering by device ID, stays correct when a phone is restored from a backup.
	pushed versionRange
	// remainingCount saves counting the backlog again for each page.
	remainingCount int64
}

func parseCursor(text string) (cursor, error) {
	var c cursor
	_, err := fmt.Sscanf(text, cursorFormat, &c.epoch, &c.version, &c.pushed.first, &c.pushed.last, &c.remainingCount)
	return c, err
}

func (c *cursor) String() string {
	return fmt.Sprintf(cursorFormat, c.epoch, c.version, c.pushed.first, c.pushed.last, c.remainingCount)
}

// skip records that the device has the versions in pushed. A range that is not
// adjacent replaces the previous one, which at worst is then downloaded.
func (c *cursor) skip(pushed versionRange) {
	if c.pushed.last > 0 && c.pushed.last+1 == pushed.first {
		pushed.first = c.pushed.first
	}
	c.pushed = pushed
	c.advance(c.version)
}

// advance moves to version, and past the pushed range if nothing precedes it.
func (c *cursor) advance(version int64) {
	c.version = version
	if c.pushed.first <= version+1 {
		c.version, c.pushed = max(version, c.pushed.last), versionRange{}
	}
}
