package httpapi

import (
	"context"
	"time"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/httpapi/openapi"
)

const healthTimeout = 2 * time.Second

// GetHealth stays successful without Redis, because sync and media still work.
func (a *API) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	if err := a.PingDatabase(ctx); err != nil {
		return nil, apperror.Wrap(err, apperror.Unavailable, "the database is unreachable")
	}
	status := openapi.HealthStatusOk
	if a.PingRedis(ctx) != nil {
		status = openapi.HealthStatusDegraded
	}
	return openapi.GetHealth200JSONResponse{Status: status}, nil
}
