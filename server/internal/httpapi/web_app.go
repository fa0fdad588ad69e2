package httpapi

import (
	"io/fs"
	"net/http"
	"os"
	"path"
	"regexp"
	"strings"

	"github.com/klauspost/compress/gzhttp"
	"github.com/labstack/echo/v4"

	"tentpole/internal/config"
)

const webAppPath = "/app/"

// webAppHeaders allow inline styles, which react-native-web needs, and nothing from another host.
var webAppHeaders = map[string]string{
	"Content-Security-Policy": "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; " +
		"connect-src 'self' data: blob:; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
	"Cross-Origin-Opener-Policy": "same-origin",
	"Permissions-Policy":         "camera=(self), geolocation=(), microphone=()",
	"Referrer-Policy":            "no-referrer",
}

var contentHashPattern = regexp.MustCompile(`[.-][0-9a-f]{32}[.@]`)

// registerWebApp serves the browser build under /app/.
func registerWebApp(router *echo.Echo, settings config.Server) {
	if settings.WebDirectory == "" {
		return
	}
	redirectToApp := func(c echo.Context) error { return c.Redirect(http.StatusFound, webAppPath) }
	router.GET("/", redirectToApp)
	router.GET("/app", redirectToApp)

	files := os.DirFS(settings.WebDirectory)
	serveFile := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		setWebAppHeaders(writer.Header(), settings)
		serveWebFile(writer, request, files)
	})
	router.Match([]string{http.MethodGet, http.MethodHead}, webAppPath+"*", echo.WrapHandler(gzhttp.GzipHandler(serveFile)))
}

func setWebAppHeaders(header http.Header, settings config.Server) {
	for name, value := range webAppHeaders {
		header.Set(name, value)
	}
	if strings.HasPrefix(settings.PublicURL, "https://") {
		header.Set(echo.HeaderStrictTransportSecurity, "max-age=31536000")
	}
}

// serveWebFile answers a screen's address, which has no file extension, with index.html.
func serveWebFile(writer http.ResponseWriter, request *http.Request, files fs.FS) {
	name := strings.TrimPrefix(request.URL.Path, webAppPath)
	if path.Ext(name) == "" {
		name = "index.html"
	}
	if info, err := fs.Stat(files, name); err != nil || info.IsDir() {
		http.NotFound(writer, request)
		return
	}

	cacheControl := "no-cache"
	if contentHashPattern.MatchString(name) {
		cacheControl = "public, max-age=31536000, immutable"
	}
	writer.Header().Set(echo.HeaderCacheControl, cacheControl)
	http.ServeFileFS(writer, request, files, name)
}
