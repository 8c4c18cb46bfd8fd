package media_test

import (
	"bytes"
	"fmt"
	"image"
	"image/gif"
	"image/jpeg"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/testutil"
)

func TestUploadedImageIsServedWithItsDetectedType(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	var encodedJPEG bytes.Buffer
	require.NoError(t, jpeg.Encode(&encodedJPEG, image.NewGray(image.Rect(0, 0, 4, 3)), nil))

	for format, data := range map[string][]byte{"jpeg": encodedJPEG.Bytes(), "png": testutil.EncodePNG(t, 1)} {
		upload := testutil.Decode[openapi.Upload](user.Upload("/photos/"+format, data))
		download := user.Get("/photos/" + upload.RemoteID)

		assert.Equal(t, data, download.Body)
		assert.Equal(t, "image/"+format, download.Header.Get("Content-Type"))
	}
}

func TestOtherContentIsRefused(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	var encodedGIF bytes.Buffer
	require.NoError(t, gif.Encode(&encodedGIF, image.NewGray(image.Rect(0, 0, 4, 3)), nil))

	for _, data := range [][]byte{encodedGIF.Bytes(), []byte("<svg/>"), []byte("\xff\xd8\xff<html>"), {}} {
		user.Upload("/photos/p", data).RequireError(http.StatusUnsupportedMediaType, "unsupported_image")
	}
}

func TestImageIsLimitedTo10MiB(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	padded := make([]byte, 10<<20+1)
	copy(padded, testutil.EncodePNG(t, 1))

	user.Upload("/photos/fits", padded[:10<<20]).RequireSuccess()
	user.Send(http.MethodPut, "/photos/exceeds", io.MultiReader(bytes.NewReader(padded))).
		RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestIDCannotContainPathCharacters(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")

	user.Upload("/photos/a.b", testutil.EncodePNG(t, 1)).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestRepeatedUploadIsStoredAndCountedOnce(t *testing.T) {
	server := testutil.StartServer(t)
	user, data := server.SignInPro("alice"), testutil.EncodePNG(t, 1)

	user.Upload("/photos/p", data).RequireSuccess()
	user.Upload("/photos/p", data).RequireSuccess()

	assert.Equal(t, 1, server.CountObjects())
	assert.EqualValues(t, len(data), user.GetAccount().Storage.UsedBytes)
}

func TestQuotaRefusesAFurtherImage(t *testing.T) {
	data := testutil.EncodePNG(t, 1)
	user := testutil.NewBackend(t).StartInstance(testutil.Environment{"IMAGE_QUOTA_BYTES": fmt.Sprint(len(data))}).SignInPro("alice")
	user.Upload("/photos/first", data).RequireSuccess()

	user.Upload("/postcards/second", data).RequireError(http.StatusRequestEntityTooLarge, "quota_exceeded")
}

func TestConcurrentUploadsCannotExceedTheQuota(t *testing.T) {
	data := testutil.EncodePNG(t, 1)
	server := testutil.NewBackend(t).StartInstance(testutil.Environment{"IMAGE_QUOTA_BYTES": fmt.Sprint(2 * len(data))})
	user := server.SignInPro("alice")

	var uploads sync.WaitGroup
	for index := range 8 {
		uploads.Go(func() { user.Upload(fmt.Sprint("/photos/", index), data) })
	}
	uploads.Wait()
	server.PurgeAfter(2 * time.Hour)

	assert.Equal(t, 2, server.CountObjects())
}

func TestLapsedUserCanDownloadButNotUpload(t *testing.T) {
	user := testutil.StartServer(t).SignInPro("alice")
	user.Upload("/photos/p", testutil.EncodePNG(t, 1)).RequireSuccess()

	user.LapsePro()

	user.Get("/photos/p").RequireSuccess()
	user.Upload("/photos/q", testutil.EncodePNG(t, 1)).RequireError(http.StatusForbidden, "pro_required")
}
