// Package fake holds in-process stand-ins for the server's external systems.
// The dev entry and tests use them; the release binary does not import them.
package fake

import (
	"context"
	"fmt"
	"net"
)

const loopbackHost = "127.0.0.1"

func listenOnLoopback() (net.Listener, error) {
	var config net.ListenConfig
	listener, err := config.Listen(context.Background(), "tcp", net.JoinHostPort(loopbackHost, "0"))
	if err != nil {
		return nil, fmt.Errorf("listen on %s: %w", loopbackHost, err)
	}
	return listener, nil
}
