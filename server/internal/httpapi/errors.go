package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tideleaf/server/internal/apperror"
	"tideleaf/server/internal/database"
	"tideleaf/server/internal/httpapi/openapi"
)

// classifyError hides the text of an error that has no code.
func classifyError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	if database.IsUnavailable(err) || errors.Is(err, context.Canceled) {
		return apperror.Wrap(err, apperror.Unavailable, "the database is unreachable or the request timed out")
	}
	return apperror.Wrap(err, apperror.Internal, "internal server error")
}

func writeError(c *gin.Context, err error) {
	_ = c.Error(err) // Read by logRequest.
	c.Abort()
	if c.Writer.Written() {
		return
	}
	coded := classifyError(err)
	body := openapi.Error{Code: openapi.ErrorCode(coded.Code.Name), Message: coded.Message}
	if coded.RetryAfter > 0 {
		body.RetryAfterSec = new(int(math.Ceil(coded.RetryAfter.Seconds())))
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterSec))
	}
	c.JSON(coded.Code.Status, body)
}

func writeRequestError(c *gin.Context, err error) {
	writeError(c, convertRequestError(err))
}

// convertRequestError names the invalid part of a request. It drops err, whose text can quote user content.
func convertRequestError(err error) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.PayloadTooLarge, "the body exceeds %d bytes", tooLarge.Limit)
	}
	if invalid, ok := errors.AsType[*openapi3filter.RequestError](err); ok && invalid.Parameter != nil {
		return apperror.New(apperror.InvalidRequest, "parameter %s is missing or invalid", invalid.Parameter.Name)
	}
	if invalid, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return apperror.New(apperror.InvalidRequest, "body property /%s violates the schema keyword %q",
			strings.Join(invalid.JSONPointer(), "/"), invalid.SchemaField)
	}
	return apperror.New(apperror.InvalidRequest, "the request is malformed")
}

func writeUnknownOperation(c *gin.Context) {
	writeError(c, apperror.New(apperror.NotFound, "no operation has this method and path"))
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// logRequest logs the route's pattern, never its URL, headers or body, which hold codes, tokens and text.
func (a *API) logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()

	ctx, session := unwrapContext(c)
	level := slog.LevelInfo
	attributes := []any{
		"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
		"durationMs", time.Since(startTime).Milliseconds(),
	}
	if session.UserID != uuid.Nil {
		attributes = append(attributes, "userId", session.UserID)
	}
	if failure := c.Errors.Last(); failure != nil {
		code := classifyError(failure.Err).Code
		attributes = append(attributes, "code", code.Name)
		if code.Status >= http.StatusInternalServerError && !errors.Is(failure.Err, context.Canceled) {
			level, attributes = slog.LevelError, append(attributes, "error", failure.Err)
		}
	}
	a.Logger.Log(ctx, level, "request", attributes...)
}
