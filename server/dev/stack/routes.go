package stack

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/httpapi"
)

// newRouter serves the /dev routes and passes every other request to the application.
func (i *Instance) newRouter() http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: isLoopbackURL,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		MaxAge:          time.Hour,
	}))
	router.Any("/dev/idp/*path", gin.WrapH(i.IdentityProvider))
	router.GET("/dev/mailbox", i.listMessages)
	router.GET("/dev/logins", listLogins)
	router.POST("/dev/login", handleJSON(func(c *gin.Context, login Login) (any, error) {
		return i.SignInAs(c.Request.Context(), login)
	}))
	router.POST("/dev/pro", handleJSON(i.updatePro))
	router.POST("/dev/purge", handleJSON(i.purgeData))
	router.NoRoute(func(c *gin.Context) {
		c.Status(http.StatusOK) // NoRoute presets 404.
		i.Handler.ServeHTTP(c.Writer, c.Request)
		c.Writer.WriteHeaderNow()
	})
	return router
}

func (i *Instance) listMessages(c *gin.Context) {
	recipient := strings.TrimSpace(c.Query("to"))
	messages := []fake.Message{}
	for _, message := range i.standIns.SMTP.ListMessages() {
		if recipient == "" || strings.EqualFold(message.To, recipient) {
			messages = append(messages, message)
		}
	}
	c.JSON(http.StatusOK, gin.H{"messages": messages})
}

// listLogins suggests Pro for all but the last test login.
func listLogins(c *gin.Context) {
	logins := make([]Login, len(fake.TestLogins))
	for index, login := range fake.TestLogins {
		logins[index] = Login{Email: login.Email, DisplayName: &login.Name, IsPro: new(index < len(logins)-1)}
	}
	c.JSON(http.StatusOK, gin.H{"logins": logins})
}

func (i *Instance) updatePro(c *gin.Context, login Login) (any, error) {
	user, err := i.applyLogin(c.Request.Context(), login)
	if err != nil {
		return nil, err
	}
	current, err := i.Entitlements.GetEntitlement(c.Request.Context(), user.ID)
	return httpapi.ConvertEntitlement(current), err
}

type purgeRequest struct {
	AdvanceDays int `json:"advanceDays"`
}

func (i *Instance) purgeData(c *gin.Context, request purgeRequest) (any, error) {
	return nil, i.PurgeExpiredData(c.Request.Context(), i.now().AddDate(0, 0, request.AdvanceDays))
}

// handleJSON answers 204 for a nil result, and 400 with the error's text for any failure.
func handleJSON[Request any](handle func(*gin.Context, Request) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		var result any
		err := c.ShouldBindJSON(&request)
		if err == nil {
			result, err = handle(c, request)
		}
		switch {
		case err != nil:
			c.JSON(http.StatusBadRequest, gin.H{"code": "invalid_request", "message": err.Error()})
		case result == nil:
			c.Status(http.StatusNoContent)
		default:
			c.JSON(http.StatusOK, result)
		}
	}
}
