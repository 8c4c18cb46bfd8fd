package testutil

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards a loopback port to one of the test's services, and can simulate its outage.
type Proxy struct {
	// URL replaces the proxied variable's value.
	URL string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

// StartProxy forwards to the service in the variable DATABASE_URL, REDIS_URL or S3_ENDPOINT.
func (b *Backend) StartProxy(variable string) *Proxy {
	b.t.Helper()
	serviceURL, err := url.Parse(b.Environment[variable])
	require.NoError(b.t, err)
	network, address := "tcp", serviceURL.Host
	if variable == "DATABASE_URL" {
		settings, err := pgconn.ParseConfig(serviceURL.String())
		require.NoError(b.t, err)
		network, address = pgconn.NetworkAddress(settings.Host, settings.Port)
		query := serviceURL.Query()
		query.Del("host")
		query.Del("port")
		serviceURL.RawQuery = query.Encode()
	}

	listener, err := new(net.ListenConfig).Listen(b.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(b.t, err)
	serviceURL.Host = listener.Addr().String()
	p := &Proxy{URL: serviceURL.String()}
	b.t.Cleanup(func() {
		require.NoError(b.t, listener.Close())
		p.Cut()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forward(client, network, address)
		}
	}()
	return p
}

// Cut closes the open connections, and every new one until Restore.
func (p *Proxy) Cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Restore ends the outage.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}

func (p *Proxy) forward(client net.Conn, network, address string) {
	defer client.Close()
	p.mutex.Lock()
	isCut := p.isCut
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if isCut {
		return
	}
	service, err := new(net.Dialer).DialContext(context.Background(), network, address)
	if err != nil {
		return
	}
	go func() {
		defer service.Close()
		_, _ = io.Copy(service, client)
	}()
	_, _ = io.Copy(client, service)
}
