package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

const onePixelWebP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="

func encodeSampleImage(t *testing.T, format string) []byte {
	var content bytes.Buffer
	picture := image.NewGray(image.Rect(0, 0, 4, 4))
	switch format {
	case "jpeg":
		require.NoError(t, jpeg.Encode(&content, picture, nil))
	case "gif":
		require.NoError(t, gif.Encode(&content, picture, nil))
	case "png":
		require.NoError(t, png.Encode(&content, picture))
	default:
		webP, err := base64.StdEncoding.DecodeString(onePixelWebP)
		require.NoError(t, err)
		return webP
	}
	return content.Bytes()
}

// encodePNGWithSize returns a small file whose IHDR chunk declares width and height.
func encodePNGWithSize(t *testing.T, width, height uint32) []byte {
	content := encodeSampleImage(t, "png")
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func (f syncFixture) postMedia(t *testing.T, uploader *testutil.Client, purpose string, content []byte) testutil.Response {
	return uploader.Upload(t, "/media", map[string]string{"project_id": f.Project.ID.String(), "purpose": purpose}, "photo.jpg", content)
}

func (f syncFixture) uploadMedia(t *testing.T, uploader *testutil.Client, purpose, format string) (key string) {
	response := f.postMedia(t, uploader, purpose, encodeSampleImage(t, format))
	return testutil.Decode[api.UploadMedia201JSONResponse](t, response, http.StatusCreated).Key
}

func TestGetMedia_ReturnsTheImageWithTheTypeOfItsContent(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	for _, format := range []string{"jpeg", "png", "webp"} {
		response := f.CrewA.Get(t, "/media/"+f.uploadMedia(t, f.CrewA, model.PurposeClockPhoto, format))

		assert.Equal(t, "image/"+format, response.Header.Get("Content-Type"))
		assert.Equal(t, encodeSampleImage(t, format), response.Body)
	}
}

func TestUploadMedia_OtherContentIsRefused(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	for _, content := range [][]byte{encodeSampleImage(t, "gif"), []byte("<svg/>"), {}} {
		testutil.RequireError(t, f.postMedia(t, f.CrewA, model.PurposeClockPhoto, content), http.StatusUnprocessableEntity, "unsupported_image")
	}
}

func TestUploadMedia_RefusalNamesTheExceededLimit(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	contentByLimit := map[string][]byte{
		"15 MB":         append(encodeSampleImage(t, "png"), make([]byte, 15<<20)...),
		"50 megapixels": encodePNGWithSize(t, 10_000, 5_001),
	}
	for limit, content := range contentByLimit {
		response := f.postMedia(t, f.Planner, model.PurposeSiteMap, content)

		assert.Contains(t, testutil.RequireError(t, response, http.StatusRequestEntityTooLarge, "too_large").Message, limit)
	}
}

func TestUploadMedia_CrewCannotUploadASiteMap(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	testutil.RequireStatus(t, f.postMedia(t, f.CrewA, model.PurposeSiteMap, encodeSampleImage(t, "png")), http.StatusForbidden)
}

func TestUploadMedia_ToAnotherOrganizationsProjectIsNotFound(t *testing.T) {
	t.Parallel()
	f, otherFixture := newSyncFixture(t), newSyncFixture(t)

	testutil.RequireStatus(t, f.postMedia(t, otherFixture.Admin, model.PurposeSiteMap, encodeSampleImage(t, "png")), http.StatusNotFound)
}

func TestGetMedia_SiteMapIsForProjectMembers(t *testing.T) {
	t.Parallel()
	f, otherFixture := newSyncFixture(t), newSyncFixture(t)
	path := "/media/" + f.uploadMedia(t, f.Planner, model.PurposeSiteMap, "png")

	assert.Equal(t, http.StatusOK, f.CrewB.Get(t, path).Status)
	assert.Equal(t, http.StatusNotFound, otherFixture.Admin.Get(t, path).Status)
}

func TestGetMedia_ClockPhotoIsForThoseWhoSeeItsEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	key := f.uploadMedia(t, f.KioskA, model.PurposeClockPhoto, "jpeg")
	f.sendRecord(t, f.KioskA, extendClockRecord(f.createClockIn("18:00"), testutil.JSON{"source": "kiosk", "photo_key": key}))

	for _, viewer := range []*testutil.Client{f.CrewA, f.ManagerA, f.Checker} {
		assert.Equal(t, http.StatusOK, viewer.Get(t, "/media/"+key).Status, viewer.User.DisplayName)
	}
	for _, viewer := range []*testutil.Client{f.CrewB, f.ManagerB, f.LeadA} {
		assert.Equal(t, http.StatusNotFound, viewer.Get(t, "/media/"+key).Status, viewer.User.DisplayName)
	}
}

func TestSync_PhotoOfAnotherUploaderIsInvalid(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	key := f.uploadMedia(t, f.CrewB, model.PurposeClockPhoto, "jpeg")

	result := f.sendRecord(t, f.CrewA, extendClockRecord(f.createClockIn("18:00"), testutil.JSON{"photo_key": key}))

	assert.Equal(t, api.ClockRecordOutcomeInvalid, result.Outcome)
}

func TestSync_LatePhotoIsAddedToAnApprovedEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	entry := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", ClockOut: "2027-07-09 17:00", Status: model.EntryApproved})
	entry.PhotoKey = new(f.uploadMedia(t, f.CrewA, model.PurposeClockPhoto, "jpeg"))
	record := extendClockRecord(f.createEntryRecord(entry), testutil.JSON{"photo_key": entry.PhotoKey, "updated_at": f.Now()})

	f.sendRecord(t, f.CrewA, record)

	assert.Equal(t, entry, f.loadEntry(t, record))
}

func TestSync_WorksWhileStorageIsDown(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	key := f.uploadMedia(t, f.CrewA, model.PurposeClockPhoto, "jpeg")
	f.Media.IsDown.Store(true)

	result := f.sendRecord(t, f.CrewA, extendClockRecord(f.createClockIn("18:00"), testutil.JSON{"photo_key": key}))

	assert.Equal(t, api.ClockRecordOutcomeApplied, result.Outcome)
}

func TestUploadMedia_WhileStorageIsDownAsksForARetry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.Media.IsDown.Store(true)

	response := f.postMedia(t, f.CrewA, model.PurposeClockPhoto, encodeSampleImage(t, "jpeg"))

	testutil.RequireError(t, response, http.StatusServiceUnavailable, "unavailable")
}
