package media

import (
	"image"
	_ "image/jpeg" // Each decoder registers its format with image.DecodeConfig.
	_ "image/png"
	"io"
	"slices"

	_ "golang.org/x/image/webp" // Registers WebP in the same way.

	"tentpole/internal/apperror"
)

const (
	maxByteCount  = 15 << 20
	maxPixelCount = 50_000_000
)

var allowedFormats = []string{"jpeg", "png", "webp"}

// ErrTooManyBytes refuses an image past maxByteCount.
var ErrTooManyBytes = apperror.TooLarge("The image is larger than the limit of 15 MB.")

// InspectImage returns the media type of an image within the limits, and rewinds content. It reads
// only the header, so a small file that declares a huge picture costs nothing.
func InspectImage(content io.ReadSeeker, byteCount int64) (string, error) {
	if byteCount > maxByteCount {
		return "", ErrTooManyBytes
	}
	config, format, err := image.DecodeConfig(content)
	if err != nil || !slices.Contains(allowedFormats, format) {
		return "", apperror.Invalid("unsupported_image", "Use a JPEG, PNG or WebP image.")
	}
	if int64(config.Width)*int64(config.Height) > maxPixelCount {
		return "", apperror.TooLarge("The image is larger than the limit of 50 megapixels.")
	}
	_, err = content.Seek(0, io.SeekStart)
	return "image/" + format, err
}
