package testutil

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// RedisProxy forwards to the tests' Redis server, so that one test can have an outage of its own.
type RedisProxy struct {
	URL string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

// StartRedisProxy listens on loopback until the test ends.
func StartRedisProxy(t testing.TB) *RedisProxy {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	address, err := url.Parse(GetRedisURL())
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address.Host = listener.Addr().String()

	proxy := &RedisProxy{URL: address.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.SetReachable(false)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, options.Addr)
		}
	}()
	return proxy
}

// SetReachable with false closes every open connection, and new ones as they arrive.
func (p *RedisProxy) SetReachable(isReachable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = !isReachable
	if p.isCut {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
		p.connections = nil
	}
}

func (p *RedisProxy) forwardConnection(client net.Conn, redisAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		_ = client.Close()
		return
	}
	server, err := net.Dial("tcp", redisAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go func() { _, _ = io.Copy(server, client) }()
	go func() { _, _ = io.Copy(client, server) }()
}
