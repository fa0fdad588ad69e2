package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"tentpole/internal/config"
)

// registerWebApp serves the browser build under /app/.
func registerWebApp(router *echo.Echo, settings config.Server) {
	if settings.WebDirectory == "" {
		return
	}
	router.Group("/app", middleware.StaticWithConfig(middleware.StaticConfig{
		Filesystem: http.Dir(settings.WebDirectory),
		HTML5:      true,
	}))
}
