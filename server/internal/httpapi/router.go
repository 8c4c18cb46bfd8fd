// Package httpapi serves the operations of api/openapi.yaml with Gin.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/config"
	"tideleaf/server/internal/entitlement"
	"tideleaf/server/internal/erasure"
	"tideleaf/server/internal/friend"
	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/letter"
	"tideleaf/server/internal/media"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/signin"
)

// Services holds the use cases that the handlers call.
type Services struct {
	Accounts     *account.Service
	SignIn       *signin.Service
	Erasure      *erasure.Service
	Entitlements *entitlement.Service
	Records      *recordsync.Service
	Media        *media.Service
	Friends      *friend.Service
	Letters      *letter.Service
	Limiter      *ratelimit.Limiter
	Hub          *realtime.Hub
}

// API implements the generated openapi.StrictServerInterface, and the sync and WebSocket routes.
type API struct {
	Services
	Config       config.Core
	Logger       *slog.Logger
	PingDatabase func(context.Context) error
	PingRedis    func(context.Context) error
	// CheckOrigin accepts a WebSocket request. If nil, Origin must be absent or match Host.
	CheckOrigin func(*http.Request) bool
}

// NewRouter returns the handler of every route.
func (a *API) NewRouter() (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	if err := router.SetTrustedProxies(a.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(a.logRequest, gin.CustomRecoveryWithWriter(nil, writePanic), a.newGuard(operations))

	strictHandler := openapi.NewStrictHandlerWithOptions(a, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.RegisterHandlersWithOptions(router, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	router.POST("/sync", a.syncRecords)
	router.GET("/events", a.openEventSocket)
	return router, nil
}
