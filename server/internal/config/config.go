// Package config declares the server's settings, which come from the environment.
package config

import (
	"errors"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Database holds the setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of a serving process.
type Server struct {
	Database
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	ListenAddress    string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TokenSecret      string `env:"TOKEN_SECRET,notEmpty"`
	// PublicURL is the address at which users reach this server, without a trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	// WebDirectory holds the browser build. When it is empty, /app/ is not served.
	WebDirectory string `env:"WEB_DIRECTORY"`
	// TrustedProxies lists the CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// AllowedOrigins lists other origins from which a browser build may call the API.
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
}

// ParseServer reads the settings from environment, a map of variable names to values.
func ParseServer(environment map[string]string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return settings, err
	}
	if len(settings.TokenSecret) < minTokenSecretLength {
		return settings, errors.New("TOKEN_SECRET must have at least 32 characters")
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, nil
}
