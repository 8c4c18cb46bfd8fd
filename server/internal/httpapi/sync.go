package httpapi

import (
	"github.com/gin-gonic/gin"

	"tideleaf/server/internal/recordsync"
)

// syncRecords is not generated, because generated types would decode every payload into maps.
func (a *API) syncRecords(c *gin.Context) {
	ctx, session := unwrapContext(c)
	request, err := recordsync.DecodeRequest(c.Request.Body)
	if err != nil {
		writeRequestError(c, err)
		return
	}
	response, err := a.Records.Sync(ctx, session.UserID, request)
	if err == nil {
		c.Header("Content-Type", gin.MIMEJSON)
		err = recordsync.EncodeResponse(c.Writer, response)
	}
	if err != nil {
		writeError(c, err)
	}
}
