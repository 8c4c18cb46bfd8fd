package recordsync

import (
	"regexp"
	"slices"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

var photoIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,100}$`)

// entryContent is the part of an entry or conflict payload that the server reads.
type entryContent struct {
	Title      string       `json:"title"`
	Body       string       `json:"body"`
	TemplateID *string      `json:"templateId"`
	Photos     []entryPhoto `json:"photos"`
}

type entryPhoto struct {
	ID     string  `json:"id"`
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
}

func parseEntryContent(payload jsontext.Value) (entryContent, error) {
	var content entryContent
	err := json.Unmarshal(payload, &content, jsonOptions)
	return content, err
}

// listPhotoIDs omits any ID that the upload route would refuse, since no photo can have it.
func (c entryContent) listPhotoIDs() []string {
	var photoIDs []string
	for _, photo := range c.Photos {
		if photoIDPattern.MatchString(photo.ID) {
			photoIDs = append(photoIDs, photo.ID)
		}
	}
	return photoIDs
}

// contains reports whether c has the text and every photo of other.
func (c entryContent) contains(other entryContent) bool {
	photoIDs := c.listPhotoIDs()
	isMissing := func(photoID string) bool { return !slices.Contains(photoIDs, photoID) }
	return c.Title == other.Title && c.Body == other.Body && !slices.ContainsFunc(other.listPhotoIDs(), isMissing)
}
