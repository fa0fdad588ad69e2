// Package httpapi serves the routes of openapi.yaml. It has one handler file a resource.
package httpapi

import (
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/config"
	"tentpole/internal/media"
	"tentpole/internal/realtime"
	"tentpole/internal/session"
)

// Dependencies is everything that the handlers use.
type Dependencies struct {
	Settings config.Server
	// Pool is the application pool. Handlers use their request's transaction instead.
	Pool   *gorm.DB
	Broker *realtime.Broker
	Media  media.Storage
	Now    func() time.Time
}

// server implements api.StrictServerInterface.
type server struct {
	Dependencies
	sessions          *session.Service
	routes            map[string]routeRules
	slots             workSlots
	readAuthenticator *session.BatchAuthenticator
}

// NewHandler returns the handler of the whole API and the browser app.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	routes, err := loadRouteRules()
	if err != nil {
		return nil, err
	}
	settings := dependencies.Settings
	s := &server{
		Dependencies:      dependencies,
		sessions:          &session.Service{Pool: dependencies.Pool, Secret: []byte(settings.TokenSecret), Now: dependencies.Now},
		routes:            routes,
		readAuthenticator: &session.BatchAuthenticator{Pool: dependencies.Pool},
		slots:             newWorkSlots(settings.DatabasePoolSize),
	}

	router := echo.New()
	router.HTTPErrorHandler = handleError
	if router.IPExtractor, err = newIPExtractor(settings.TrustedProxies); err != nil {
		return nil, err
	}
	router.Use(middleware.RequestID(), logRequest, middleware.RecoverWithConfig(recoverConfig), setSecurityHeaders)
	if len(settings.AllowedOrigins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
			AllowOrigins:     settings.AllowedOrigins,
			AllowCredentials: true,
			ExposeHeaders:    []string{echo.HeaderContentDisposition},
			MaxAge:           3600,
		}))
	}
	router.Use(s.admitRequest)

	api.RegisterHandlers(router, api.NewStrictHandler(s, []api.StrictMiddlewareFunc{s.runOperation}))
	registerWebApp(router, settings)
	return router, nil
}

func newIPExtractor(trustedProxies []string) (echo.IPExtractor, error) {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, cidr := range trustedProxies {
		_, addressRange, err := net.ParseCIDR(cidr)
		if err != nil {
			return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
		}
		options = append(options, echo.TrustIPRange(addressRange))
	}
	return echo.ExtractIPFromXFFHeader(options...), nil
}

func setSecurityHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}
